"""Reads a thread's messages, and reports who has read them and who is typing."""

from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert

from tamiu.access.caller import Caller
from tamiu.accounts.models import User
from tamiu.chat.membership import list_thread_rooms, load_thread
from tamiu.chat.models import ChatSide, Message, ReadCursor
from tamiu.chat.schemas import (
    MessageQuery,
    MessageReply,
    MessagesReadEvent,
    ReadMessagesInput,
    SharedLocation,
    ThreadReference,
    TypingEvent,
)
from tamiu.context import Context
from tamiu.core.clock import get_now
from tamiu.core.pagination import Page
from tamiu.core.rows import get_row
from tamiu.media.schemas import build_photo_reply
from tamiu.notifications.inbox import mark_notifications_read
from tamiu.notifications.models import Notification


def get_location(message: Message) -> SharedLocation | None:
    if message.lat is None or message.lng is None or message.location_source is None:
        return None
    return SharedLocation(lat=message.lat, lng=message.lng, source=message.location_source)


def build_message_reply(message: Message, sender_name: str) -> MessageReply:
    photo_path = f"/messages/{message.id}/photo"
    return MessageReply(
        id=message.id,
        thread_id=message.thread_id,
        sequence=message.sequence,
        client_id=message.client_id,
        sender_id=message.sender_id,
        sender_name=sender_name,
        side=message.side,
        body=message.body,
        translations=message.translations,
        photo=build_photo_reply(photo_path, message.photo_id) if message.photo_id else None,
        location=get_location(message),
        sent_at=message.created_at,
        read_at=message.read_at,
    )


async def list_messages(
    context: Context, caller: Caller, thread_id: UUID, query: MessageQuery
) -> Page[MessageReply]:
    thread, _ = await load_thread(context, caller, thread_id)
    # Sequence numbers have no gaps, so a page is a range and costs the same in any thread.
    newest = min(thread.last_sequence, query.cursor - 1)
    oldest = max(newest - query.limit, query.after_sequence) + 1
    if oldest > newest:
        return Page(items=[], next_cursor=None)
    rows = await context.db.execute(
        select(Message, User.name)
        .join(User, User.id == Message.sender_id)
        .where(Message.thread_id == thread_id, Message.sequence.between(oldest, newest))
        .order_by(Message.sequence.desc())
    )
    return Page(
        items=[build_message_reply(message, sender_name) for message, sender_name in rows],
        next_cursor=str(oldest) if oldest > query.after_sequence + 1 else None,
    )


async def get_photo_id(context: Context, caller: Caller, message_id: UUID) -> UUID | None:
    message = await get_row(context.db, Message, message_id)
    await load_thread(context, caller, message.thread_id)
    return message.photo_id


async def mark_messages_read(context: Context, caller: Caller, read: ReadMessagesInput) -> None:
    # The lock keeps two readers from updating the same messages in a different order.
    thread, side = await load_thread(context, caller, read.thread_id, lock=True)
    sequence, now = min(read.sequence, thread.last_sequence), get_now()
    await context.db.execute(
        insert(ReadCursor)
        .values(thread_id=thread.id, user_id=caller.user_id, sequence=sequence)
        .on_conflict_do_update(
            index_elements=[ReadCursor.thread_id, ReadCursor.user_id],
            set_={"sequence": func.greatest(ReadCursor.sequence, sequence)},
        )
    )
    await context.db.execute(
        update(Message)
        .where(
            Message.thread_id == thread.id,
            Message.side == (ChatSide.TEAM if side is ChatSide.GUEST else ChatSide.GUEST),
            Message.sequence <= sequence,
            Message.read_at.is_(None),
        )
        .values(read_at=now)
    )
    if sequence == thread.last_sequence:
        # This also cancels the push for a message that arrived while the thread was open.
        await mark_notifications_read(
            context, caller, Notification.data.contains({"threadId": str(thread.id)})
        )
    event = MessagesReadEvent(
        thread_id=thread.id,
        sequence=sequence,
        reader_id=caller.user_id,
        reader_side=side,
        read_at=now,
    )
    context.emit("message:read", event, *list_thread_rooms(thread))


async def announce_typing(context: Context, caller: Caller, reference: ThreadReference) -> None:
    thread, _ = await load_thread(context, caller, reference.thread_id)
    event = TypingEvent(thread_id=thread.id, user_id=caller.user_id, name=caller.name)
    context.emit("typing", event, *list_thread_rooms(thread))
