"""This domain's part of account deletion. It must run before the user leaves their stays."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, select, union, update

from tamiu.accounts.models import User
from tamiu.chat.erasure_counters import record_erasure
from tamiu.chat.models import ChatSide, ChatThread, Message
from tamiu.context import Context
from tamiu.notifications.erasure import delete_notifications_about
from tamiu.properties.models import StaffMembership
from tamiu.stays.models import StayMember

ERASED_ATTACHMENTS = {
    "photo_id": None,
    "lat": None,
    "lng": None,
    "location_source": None,
    "body_hash": "",
}


async def erase_chat_data(context: Context, user: User) -> None:
    """Erase what the user wrote as a guest, and what a team wrote to them alone.

    What the user answered for a team stays, with no name. So does what others wrote in a thread
    that another guest still shares.
    """
    guest_thread_ids = await list_guest_thread_ids(context, user)
    threads = await lock_affected_threads(context, user, guest_thread_ids)
    await record_erasure(context, threads)

    is_own = Message.sender_id == user.id
    await context.db.execute(update(Message).where(is_own).values(ERASED_ATTACHMENTS))
    await erase_messages(context, is_own & (Message.side == ChatSide.GUEST))

    is_shared = exists().where(
        StayMember.stay_id == Message.thread_id, StayMember.user_id != user.id
    )
    await erase_messages(
        context,
        Message.thread_id.in_(guest_thread_ids) & (Message.side == ChatSide.TEAM) & ~is_shared,
    )
    await context.db.execute(delete(ChatThread).where(ChatThread.id == user.id))
    await delete_message_previews(context, guest_thread_ids)


async def list_guest_thread_ids(context: Context, user: User) -> Sequence[UUID]:
    """List the threads of the user's stays, and any other in which they wrote as a guest."""
    thread_ids = await context.db.scalars(
        union(
            select(StayMember.stay_id).where(StayMember.user_id == user.id),
            select(Message.thread_id).filter_by(sender_id=user.id, side=ChatSide.GUEST),
        )
    )
    return thread_ids.all()


async def lock_affected_threads(
    context: Context, user: User, guest_thread_ids: Sequence[UUID]
) -> Sequence[ChatThread]:
    thread_ids = union(
        select(ChatThread.id).where(ChatThread.id.in_([user.id, *guest_thread_ids])),
        select(Message.thread_id).where(Message.sender_id == user.id),
    )
    threads = await context.db.scalars(
        select(ChatThread)
        .where(ChatThread.id.in_(thread_ids), ChatThread.last_sequence > 0)
        .order_by(ChatThread.id)
        .with_for_update(key_share=True)
    )
    return threads.all()


async def erase_messages(context: Context, condition: ColumnElement[bool]) -> None:
    """The rows stay, because sequence numbers have no gaps."""
    await context.db.execute(
        update(Message).where(condition).values(body="", translations=None, **ERASED_ATTACHMENTS)
    )


async def delete_message_previews(context: Context, thread_ids: Sequence[UUID]) -> None:
    """Anyone's message can name the user, and each participant's notification quotes it."""
    participant_ids = await context.db.scalars(
        union(
            select(StayMember.user_id).where(StayMember.stay_id.in_(thread_ids)),
            select(StaffMembership.user_id)
            .join(ChatThread, ChatThread.property_id == StaffMembership.property_id)
            .where(ChatThread.id.in_(thread_ids)),
        )
    )
    await delete_notifications_about(
        context, participant_ids.all(), "chat_message", "threadId", thread_ids
    )
