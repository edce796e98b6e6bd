"""A write that runs at the same time as an account's deletion leaves nothing behind."""

import asyncio
from contextlib import asynccontextmanager

import pytest
from sqlalchemy import func, select, text

from tamiu.access.account_lock import lock_account_exclusively
from tamiu.accounts.models import User
from tamiu.accounts.sessions import create_session
from tamiu.chat.models import ChatThread
from tamiu.media import service as media_service
from tamiu.media.models import Photo
from tamiu.notifications.models import Notification
from tests.chat.factories import build_message, list_messages, post_message, send_message
from tests.notifications.factories import notify_user
from tests.service_requests.factories import post_order
from tests.support.factory import encode_image
from tests.support.sockets import TIMEOUT_SECONDS

COUNT_BLOCKED_CONNECTIONS = text(
    "SELECT count(*) FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def fetch_scalar(runtime, statement):
    async with runtime.begin() as context:
        return await context.db.scalar(statement)


async def start_blocked_task(runtime, call, blocked_count=1):
    """Start `call`, and return once it waits for a lock or has finished without one."""
    task = asyncio.create_task(call)
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not task.done():
            if await fetch_scalar(runtime, COUNT_BLOCKED_CONNECTIONS) >= blocked_count:
                break
    return task


@pytest.fixture
def run_during_deletion(runtime, guest):
    """Return a function that starts a call while the guest's deletion has not committed yet."""

    async def run_during_deletion(call):
        async with runtime.begin() as context:
            user = await lock_account_exclusively(context, guest.id)
            task = await start_blocked_task(runtime, call)
            user.name, user.auth_id = "", None
        return await task

    return run_during_deletion


async def test_order_during_the_deletion_gets_401(guest, stay, run_during_deletion):
    response = await run_during_deletion(post_order(guest, stay))

    assert response.status_code == 401


async def test_socket_message_during_the_deletion_gets_401(
    guest, stay, connect_socket, run_during_deletion
):
    socket = await connect_socket(guest.token)

    ack = await run_during_deletion(socket.call("message:send", build_message(stay.id)))

    assert ack.get("status") == 401


async def test_profile_edit_during_the_deletion_restores_no_name(
    runtime, guest, run_during_deletion
):
    await run_during_deletion(guest.client.patch("/me", json={"name": "Emma"}))

    assert await fetch_scalar(runtime, select(User.name)) == ""


async def test_notification_during_the_deletion_is_not_stored(runtime, guest, run_during_deletion):
    await run_during_deletion(notify_user(runtime, guest))

    assert await fetch_scalar(runtime, select(func.count(Notification.id))) == 0


async def test_agent_message_during_the_deletion_creates_no_thread(
    runtime, guest, agent, run_during_deletion
):
    await run_during_deletion(post_message(agent, guest.id))

    assert await fetch_scalar(runtime, select(func.count(ChatThread.id))) == 0


@asynccontextmanager
async def lock_row(runtime, model, row_id):
    async with runtime.begin() as context:
        await context.db.get(model, row_id, with_for_update=True)
        yield


async def test_deletion_waits_for_a_message_in_flight_and_erases_it(runtime, guest, stay, staff):
    await list_messages(staff, stay.id)

    async with lock_row(runtime, ChatThread, stay.id):
        sending = await start_blocked_task(runtime, send_message(guest, stay.id, "I am Emma"))
        deletion = await start_blocked_task(runtime, guest.client.delete("/me"), blocked_count=2)
    await asyncio.gather(sending, deletion)

    assert [message["body"] for message in await list_messages(staff, stay.id)] == [""]


@pytest.fixture
async def deadlocked_message(runtime, guest, stay, staff):
    """Return the body and the response of a staff message that lost a deadlock to a deletion."""
    await list_messages(staff, stay.id)
    body = build_message(stay.id)
    async with runtime.begin() as context:
        await lock_account_exclusively(context, guest.id)
        # The message locks the thread, and then waits for the guest's row to notify them.
        sending = await start_blocked_task(runtime, staff.client.post("/messages", json=body))
        # PostgreSQL aborts the transaction that has waited longest, which is the message's.
        await context.db.get(ChatThread, stay.id, with_for_update=True)
    return body, await sending


async def test_message_that_loses_a_deadlock_gets_503(deadlocked_message):
    _, response = deadlocked_message

    assert response.status_code == 503


async def test_message_that_loses_a_deadlock_can_be_retried(deadlocked_message, staff, stay):
    body, _ = deadlocked_message

    await staff.client.post("/messages", json=body)

    assert [message["body"] for message in await list_messages(staff, stay.id)] == [body["body"]]


async def test_upload_that_ends_after_the_deletion_leaves_no_photo(runtime, guest, monkeypatch):
    store_photo = media_service.store_photo
    earlier_files = set(runtime.settings.media_directory.rglob("*.jpg"))

    async def delete_account_and_store_photo(*arguments):
        await guest.client.delete("/me")
        return await store_photo(*arguments)

    monkeypatch.setattr(media_service, "store_photo", delete_account_and_store_photo)

    await guest.client.post("/photos", files={"file": ("photo.jpg", encode_image())})

    assert await fetch_scalar(runtime, select(func.count(Photo.id))) == 0
    assert set(runtime.settings.media_directory.rglob("*.jpg")) == earlier_files


async def test_session_that_starts_after_the_deletion_is_refused(runtime, guest, create_client):
    await guest.client.delete("/me")

    async with runtime.begin() as context:
        session = create_session(context, guest.id)

    assert (await create_client(session.token).get("/me")).status_code == 401


async def test_second_of_two_concurrent_deletions_gets_401(guest):
    responses = await asyncio.gather(guest.client.delete("/me"), guest.client.delete("/me"))

    assert sorted(response.status_code for response in responses) == [204, 401]


async def test_sending_a_message_locks_the_account_with_no_extra_statement(
    guest, stay, record_statements
):
    await send_message(guest, stay.id)

    with record_statements() as statements:
        await send_message(guest, stay.id)

    assert [sql for sql in statements if sql.startswith("SELECT") and "KEY SHARE" in sql] == [
        statements[0]
    ]
