"""The real app on a real, temporary database, with recording adapters."""

from contextlib import contextmanager
from dataclasses import dataclass, replace

import httpx
import pytest
import time_machine
from sqlalchemy import event, select

from dev.databases import create_temporary_database
from dev.fakes.push import FakePushSender
from dev.fakes.sms import FakeSmsSender
from dev.fakes.smtp import SmtpCatcher
from dev.settings import DevSettings, find_free_port
from tamiu.adapters.realtime import Realtime
from tamiu.app import create_app
from tamiu.context import Runtime
from tamiu.core.clock import get_now
from tamiu.core.database import Base
from tamiu.core.routing import API_PREFIX
from tamiu.main import build_adapters


@dataclass(frozen=True)
class EmittedEvent:
    name: str
    payload: dict
    rooms: tuple


class RecordingRealtime(Realtime):
    def __init__(self, settings):
        super().__init__(settings)
        self.events = []

    async def emit(self, event, payload, rooms):
        self.events.append(EmittedEvent(event, payload.model_dump(mode="json"), tuple(rooms)))
        await super().emit(event, payload, rooms)


@pytest.fixture(scope="session")
async def runtime(tmp_path_factory):
    async with create_temporary_database() as database_url:
        settings = DevSettings(
            database_url=database_url,
            database_pool_size=6,
            media_directory=tmp_path_factory.mktemp("media"),
            port=find_free_port(),
        )
        adapters = replace(
            build_adapters(settings),
            realtime=RecordingRealtime(settings),
            push_sender=FakePushSender(),
            sms_sender=FakeSmsSender(),
        )
        runtime = Runtime(settings, adapters)
        yield runtime
        await runtime.engine.dispose()


@pytest.fixture(scope="session")
def app(runtime):
    return create_app(runtime)


@pytest.fixture(autouse=True)
async def reset_state(runtime):
    # One statement, so that foreign keys are checked only after every table is empty.
    deletions = [table.delete().cte() for table in Base.metadata.tables.values()]
    async with runtime.engine.begin() as connection:
        await connection.execute(select(1).add_cte(*deletions))
    runtime.adapters.realtime.events.clear()
    runtime.adapters.push_sender.messages.clear()
    runtime.adapters.sms_sender.messages.clear()


@pytest.fixture
def create_client(app):
    """Return a function that makes an HTTP client whose paths are relative to the API prefix."""

    def create_client(token=None):
        return httpx.AsyncClient(
            transport=httpx.ASGITransport(app),
            base_url=f"http://localhost{API_PREFIX}",
            headers={"Authorization": f"Bearer {token}"} if token else {},
        )

    return create_client


@pytest.fixture
def anonymous(create_client):
    return create_client()


@pytest.fixture
def emitted_events(runtime):
    return runtime.adapters.realtime.events


@pytest.fixture
def sent_pushes(runtime):
    return runtime.adapters.push_sender.messages


@pytest.fixture
def sent_sms(runtime):
    return runtime.adapters.sms_sender.messages


@pytest.fixture
def sent_emails(runtime):
    """What the SMTP catcher received. Run `send_due_emails` to deliver the queue."""
    catcher = SmtpCatcher()
    with catcher.listen(runtime.settings):
        yield catcher.messages


@pytest.fixture
def run_job(runtime):
    async def run_job(job):
        async with runtime.begin() as context:
            await job(context)

    return run_job


@pytest.fixture
def clock():
    """A running clock: `clock.shift(timedelta(...))` or `clock.move_to(datetime)`."""
    with time_machine.travel(get_now()) as traveller:
        yield traveller


@pytest.fixture
def record_statements(runtime):
    """`with record_statements() as statements:` collects the SQL that the block runs."""

    @contextmanager
    def record_statements():
        statements = []

        def record_statement(_connection, _cursor, statement, *_rest):
            statements.append(statement)

        event.listen(runtime.engine.sync_engine, "before_cursor_execute", record_statement)
        try:
            yield statements
        finally:
            event.remove(runtime.engine.sync_engine, "before_cursor_execute", record_statement)

    return record_statements
