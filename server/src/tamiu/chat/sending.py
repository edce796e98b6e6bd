"""Stores a message exactly once, and updates what its thread is waiting for."""

from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select

from tamiu.access.caller import Caller
from tamiu.chat import alerts, workflow
from tamiu.chat.errors import ThreadReadOnlyError
from tamiu.chat.membership import is_stay_writable, list_thread_rooms, load_thread
from tamiu.chat.messages import build_message_reply
from tamiu.chat.models import ChatSide, ChatThread, Message, ThreadKind
from tamiu.chat.notifications import notify_participants
from tamiu.chat.schemas import MessageInput, MessageReply
from tamiu.context import Context
from tamiu.core.clock import get_now
from tamiu.core.errors import ForbiddenError
from tamiu.core.idempotency import find_original_id, hash_body
from tamiu.media.service import require_own_photo
from tamiu.properties.models import Property
from tamiu.stays.models import Stay
from tamiu.throttling.service import RateLimit, count_write

MESSAGE_LIMIT = RateLimit("chat_message", max_attempts=60, window=timedelta(minutes=1))


async def send_message(context: Context, caller: Caller, values: MessageInput) -> MessageReply:
    await count_write(context, MESSAGE_LIMIT, caller.user_id)
    thread, side = await load_thread(context, caller, values.thread_id, lock=True)
    is_creator = Message.sender_id == caller.user_id
    if original_id := await find_original_id(
        context.db, Message, is_creator, values.client_id, hash_body(values)
    ):
        return build_message_reply(await context.db.get_one(Message, original_id), caller.name)
    if values.translations and side is not ChatSide.TEAM:
        raise ForbiddenError
    await require_writable(context, thread)
    await require_own_photo(context, caller.user_id, values.photo_id)

    is_new_emergency = workflow.starts_emergency(thread, side, urgent=values.urgent)
    message = build_message(caller, side, thread.last_sequence + 1, values)
    context.db.add(message)
    thread.last_sequence, thread.last_message_at = message.sequence, message.created_at
    if side is ChatSide.TEAM:
        workflow.record_answer(thread, caller)
    else:
        workflow.record_guest_message(thread, message, is_new_emergency=is_new_emergency)

    reply = build_message_reply(message, caller.name)
    context.emit("message:new", reply, *list_thread_rooms(thread))
    if is_new_emergency:
        await alerts.alert_team(context, thread)
    else:
        await notify_participants(context, thread, reply)
    return reply


def build_message(caller: Caller, side: ChatSide, sequence: int, values: MessageInput) -> Message:
    location = values.location
    return Message(
        id=uuid4(),
        created_at=get_now(),
        thread_id=values.thread_id,
        sequence=sequence,
        client_id=values.client_id,
        body_hash=hash_body(values),
        sender_id=caller.user_id,
        side=side,
        body=values.body,
        translations=values.translations,
        photo_id=values.photo_id,
        lat=location.lat if location else None,
        lng=location.lng if location else None,
        location_source=location.source if location else None,
    )


async def require_writable(context: Context, thread: ChatThread) -> None:
    if thread.kind is ThreadKind.SUPPORT:
        return
    result = await context.db.execute(
        select(Stay, Property).join_from(Stay, Property).where(Stay.id == thread.stay_id)
    )
    if not is_stay_writable(*result.one()):
        raise ThreadReadOnlyError
