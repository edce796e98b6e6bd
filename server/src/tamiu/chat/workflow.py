"""A thread's waiting time, urgency, assignee and open or closed state."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from tamiu.access.caller import Caller
from tamiu.chat.errors import ThreadAlreadyClaimedError, ThreadNotFoundError, UnseenMessageError
from tamiu.chat.membership import list_thread_rooms, load_thread
from tamiu.chat.models import ChatSide, ChatThread, Message, ThreadKind
from tamiu.chat.schemas import ThreadReference
from tamiu.context import Context
from tamiu.core.clock import get_now
from tamiu.core.errors import ForbiddenError

UNANSWERED_ALERT_DELAY = timedelta(minutes=5)
# An urgent thread can stay open for days. After this silence, an urgent message is a new emergency.
EMERGENCY_IDLE_TIMEOUT = timedelta(hours=1)


def starts_emergency(thread: ChatThread, side: ChatSide, *, urgent: bool) -> bool:
    """Call this before the message is recorded, while `last_message_at` is the previous one's."""
    if not (urgent and side is ChatSide.GUEST and thread.kind is ThreadKind.SUPPORT):
        return False
    if not thread.urgent or thread.last_message_at is None:
        return True
    return get_now() - thread.last_message_at >= EMERGENCY_IDLE_TIMEOUT


def record_guest_message(thread: ChatThread, message: Message, *, is_new_emergency: bool) -> None:
    if thread.waiting_since is None:
        thread.waiting_since = message.created_at
        thread.alert_due_at = thread.alert_due_at or message.created_at + UNANSWERED_ALERT_DELAY
    if thread.kind is not ThreadKind.SUPPORT:
        return
    thread.is_closed = False
    thread.has_shared_location |= message.location_source is not None
    if is_new_emergency:
        # The agent who handled the earlier question may be off duty.
        thread.urgent, thread.assignee_id = True, None


def record_answer(thread: ChatThread, caller: Caller) -> None:
    stop_waiting(thread)
    if thread.kind is ThreadKind.SUPPORT:
        thread.is_closed = False
        thread.assignee_id = thread.assignee_id or caller.user_id


def stop_waiting(thread: ChatThread) -> None:
    thread.answered_sequence = thread.last_sequence
    thread.waiting_since = thread.alert_due_at = None


def emit_thread_update(context: Context, thread: ChatThread) -> None:
    context.emit("thread:updated", ThreadReference(thread_id=thread.id), *list_thread_rooms(thread))


async def lock_team_thread(context: Context, caller: Caller, thread_id: UUID) -> ChatThread:
    thread, side = await load_thread(context, caller, thread_id, lock=True)
    if side is not ChatSide.TEAM:
        raise ForbiddenError
    return thread


async def claim_thread(
    context: Context, caller: Caller, thread_id: UUID, expected_assignee_id: UUID | None
) -> None:
    """Assign a support thread to the caller, and reopen it if it is closed."""
    thread = await lock_team_thread(context, caller, thread_id)
    if thread.kind is not ThreadKind.SUPPORT:
        raise ThreadNotFoundError
    if thread.assignee_id not in (None, caller.user_id, expected_assignee_id):
        raise ThreadAlreadyClaimedError
    if thread.is_unclaimed_emergency:
        # The repeating alert stops, but a claim is not yet an answer.
        thread.alert_due_at = get_now() + UNANSWERED_ALERT_DELAY if thread.waiting_since else None
    thread.assignee_id, thread.is_closed = caller.user_id, False
    emit_thread_update(context, thread)


async def resolve_thread(
    context: Context, caller: Caller, thread_id: UUID, last_sequence: int
) -> None:
    """Record that the thread needs no further answer. A support thread also closes."""
    thread = await lock_team_thread(context, caller, thread_id)
    if last_sequence < thread.last_sequence and thread.waiting_since:
        raise UnseenMessageError
    stop_waiting(thread)
    if thread.kind is ThreadKind.SUPPORT:
        thread.is_closed, thread.assignee_id = True, None
        thread.urgent = thread.has_shared_location = False
    emit_thread_update(context, thread)


async def unassign_threads(context: Context, agent_id: UUID) -> None:
    """Return the threads of an agent who leaves to all the other agents."""
    threads = await context.db.scalars(
        select(ChatThread).where(ChatThread.assignee_id == agent_id).with_for_update(key_share=True)
    )
    for thread in threads:
        thread.assignee_id = None
        if thread.urgent:
            thread.alert_due_at = get_now()
        emit_thread_update(context, thread)
