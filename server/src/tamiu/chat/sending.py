"""Stores a message exactly once, and updates what its thread is waiting for."""

from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select

from tamiu.access.caller import Caller
from tamiu.chat import alerts, workflow
from tamiu.chat.errors import ThreadReadOnlyError
from tamiu.chat.membership import is_stay_writable, list_thread_rooms, load_thread
from tamiu.chat.messages import build_message_reply, get_location
from tamiu.chat.models import ChatSide, ChatThread, Message, ThreadKind
from tamiu.chat.schemas import MessageInput, MessageReply
from tamiu.context import Context
from tamiu.core.clock import get_now
from tamiu.core.errors import ClientIdReusedError, ForbiddenError
from tamiu.media.service import require_own_photo
from tamiu.properties.models import Property
from tamiu.stays.models import Stay
from tamiu.throttling.service import RateLimit, count_attempt

MESSAGE_LIMIT = RateLimit("chat_message", max_attempts=60, window=timedelta(minutes=1))


async def send_message(context: Context, caller: Caller, values: MessageInput) -> MessageReply:
    await count_attempt(context, MESSAGE_LIMIT, caller.user_id)
    thread, side = await load_thread(context, caller, values.thread_id, lock=True)
    if original := await find_original(context, caller, values):
        return build_message_reply(original, caller.name)
    if values.translations and side is not ChatSide.TEAM:
        raise ForbiddenError
    await require_writable(context, thread)
    await require_own_photo(context, caller.user_id, values.photo_id)

    message = build_message(caller, side, thread.last_sequence + 1, values)
    context.db.add(message)
    thread.last_sequence, thread.last_message_at = message.sequence, message.created_at
    was_urgent = thread.urgent
    if side is ChatSide.TEAM:
        workflow.record_answer(thread, caller)
    else:
        workflow.record_guest_message(thread, message, urgent=values.urgent)

    reply = build_message_reply(message, caller.name)
    context.emit("message:new", reply, *list_thread_rooms(thread))
    if thread.urgent and not was_urgent:
        await alerts.alert_team(context, thread)
    else:
        await alerts.notify_participants(context, thread, reply)
    return reply


def build_message(caller: Caller, side: ChatSide, sequence: int, values: MessageInput) -> Message:
    location = values.location
    return Message(
        id=uuid4(),
        created_at=get_now(),
        thread_id=values.thread_id,
        sequence=sequence,
        client_id=values.client_id,
        sender_id=caller.user_id,
        side=side,
        body=values.body,
        translations=values.translations,
        photo_id=values.photo_id,
        lat=location.lat if location else None,
        lng=location.lng if location else None,
        location_source=location.source if location else None,
    )


async def find_original(context: Context, caller: Caller, values: MessageInput) -> Message | None:
    """Return the stored message if `values` is a replay of it."""
    message = await context.db.scalar(
        select(Message).where(
            Message.sender_id == caller.user_id, Message.client_id == values.client_id
        )
    )
    if message is None:
        return None
    stored = (message.thread_id, message.body, message.photo_id, get_location(message))
    if stored != (values.thread_id, values.body, values.photo_id, values.location):
        raise ClientIdReusedError
    return message


async def require_writable(context: Context, thread: ChatThread) -> None:
    if thread.kind is ThreadKind.SUPPORT:
        return
    result = await context.db.execute(
        select(Stay, Property).join_from(Stay, Property).where(Stay.id == thread.stay_id)
    )
    if not is_stay_writable(*result.one()):
        raise ThreadReadOnlyError
