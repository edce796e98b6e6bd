"""The unit of work that every route, socket event and job runs in."""

import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request
from pydantic import BaseModel
from sqlalchemy.ext.asyncio import AsyncSession

from tamiu.adapters.email import EmailSender
from tamiu.adapters.media_storage import MediaStorage
from tamiu.adapters.payment_page import PaymentPage
from tamiu.adapters.push import PushSender
from tamiu.adapters.realtime import Realtime
from tamiu.adapters.sms import SmsSender
from tamiu.core.database import create_engine
from tamiu.core.settings import Settings

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Adapters:
    """The outside world, built by an entry point."""

    realtime: Realtime
    push_sender: PushSender
    sms_sender: SmsSender | None
    email_sender: EmailSender
    media_storage: MediaStorage
    payment_page: PaymentPage


class Context:
    """One transaction, and the side effects that wait for its commit."""

    def __init__(self, db: AsyncSession, settings: Settings, adapters: Adapters) -> None:
        self.db = db
        self.settings = settings
        self.adapters = adapters
        self._pending_actions: list[Callable[[], Awaitable[None]]] = []

    def run_after_commit(self, action: Callable[[], Awaitable[None]]) -> None:
        self._pending_actions.append(action)

    def emit(self, event: str, payload: BaseModel, *rooms: str) -> None:
        """Send a socket event to `rooms` once the transaction has committed."""
        self.run_after_commit(lambda: self.adapters.realtime.emit(event, payload, rooms))

    async def commit(self) -> None:
        """Commit, return the connection to the pool and run the pending actions."""
        await self.db.commit()
        actions, self._pending_actions = self._pending_actions, []
        for action in actions:
            try:
                await action()
            except Exception:
                # The write is durable, so the caller must still get its acknowledgement.
                logger.exception("An action failed after the commit")


class Runtime:
    """What one server process shares between its units of work."""

    def __init__(self, settings: Settings, adapters: Adapters) -> None:
        self.settings = settings
        self.adapters = adapters
        self.engine = create_engine(settings)

    @asynccontextmanager
    async def begin(self) -> AsyncIterator[Context]:
        """Commit when the block ends, or roll back when it raises."""
        async with AsyncSession(self.engine, expire_on_commit=False) as db:
            context = Context(db, self.settings, self.adapters)
            yield context
            await context.commit()


async def provide_context(request: Request) -> AsyncIterator[Context]:
    runtime: Runtime = request.app.state.runtime
    async with runtime.begin() as context:
        yield context


# With function scope the commit precedes the reply, so a failed commit is never acknowledged.
RequestContext = Annotated[Context, Depends(provide_context, scope="function")]
