"""Who takes part in a thread, on which side, and in which socket rooms."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, literal, select
from sqlalchemy.dialects.postgresql import insert

from tamiu.access.account_lock import add_account_lock
from tamiu.access.caller import Caller
from tamiu.accounts.models import User
from tamiu.chat.errors import ThreadNotFoundError
from tamiu.chat.models import ChatSide, ChatThread, ThreadKind
from tamiu.context import Context
from tamiu.core.clock import get_now
from tamiu.core.rooms import AGENTS_ROOM, get_property_room, get_stay_room, get_user_room
from tamiu.properties.models import Property
from tamiu.stays.models import Stay

WRITABLE_AFTER_STAY = timedelta(days=14)


def get_side(caller: Caller, thread: ChatThread) -> ChatSide:
    if thread.user_id == caller.user_id or thread.stay_id in caller.stay_ids:
        return ChatSide.GUEST
    if thread.kind is ThreadKind.SUPPORT and caller.is_agent:
        return ChatSide.TEAM
    if thread.property_id in caller.staff_roles:
        return ChatSide.TEAM
    raise ThreadNotFoundError


def list_thread_rooms(thread: ChatThread) -> list[str]:
    if thread.property_id is None:
        return [get_user_room(thread.id), AGENTS_ROOM]
    return [get_stay_room(thread.id), get_property_room(thread.property_id)]


def is_stay_writable(stay: Stay, stay_property: Property) -> bool:
    return stay_property.active and get_now() < stay.end_at + WRITABLE_AFTER_STAY


async def create_missing_threads(context: Context, thread_ids: list[UUID]) -> None:
    """Create the thread of each stay and each user in `thread_ids` that has none yet."""

    def select_kind(kind: ThreadKind) -> ColumnElement[ThreadKind]:
        return literal(kind, ChatThread.kind.type)

    stays = select(Stay.id, select_kind(ThreadKind.PROPERTY), Stay.id, Stay.property_id).where(
        Stay.id.in_(thread_ids)
    )
    users = add_account_lock(
        select(User.id, select_kind(ThreadKind.SUPPORT), User.id).where(User.id.in_(thread_ids))
    )
    for columns, rows in (
        (["id", "kind", "stay_id", "property_id"], stays),
        (["id", "kind", "user_id"], users),
    ):
        await context.db.execute(
            insert(ChatThread).from_select(columns, rows).on_conflict_do_nothing()
        )


async def load_thread(
    context: Context, caller: Caller, thread_id: UUID, *, lock: bool = False
) -> tuple[ChatThread, ChatSide]:
    """Return the thread and the caller's side. `lock` serializes the writers of one thread."""
    statement = select(ChatThread).where(ChatThread.id == thread_id)
    if lock:
        statement = statement.with_for_update(key_share=True)
    thread = await context.db.scalar(statement)
    if thread is None:
        # If the caller turns out to have no access, the refusal rolls this back.
        await create_missing_threads(context, [thread_id])
        thread = await context.db.scalar(statement)
    if thread is None:
        raise ThreadNotFoundError
    return thread, get_side(caller, thread)
