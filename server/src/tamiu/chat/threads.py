"""The thread lists of a guest, of a property and of the agents' Inbox."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from tamiu.access.caller import Caller
from tamiu.chat.membership import create_missing_threads, load_thread
from tamiu.chat.models import ChatThread
from tamiu.chat.schemas import ChatThreadReply, InboxCountsReply, InboxQuery, InboxView, ThreadQuery
from tamiu.chat.summaries import GUEST_NAME, load_summaries, select_summaries
from tamiu.context import Context
from tamiu.core.pagination import Page, SortKey, build_page, paginate
from tamiu.core.search import match_words
from tamiu.stays.models import Stay
from tamiu.stays.schemas import normalize_room

MAX_PINNED_THREADS = 200

IS_SUPPORT = ChatThread.property_id.is_(None)
HAS_MESSAGES = ChatThread.last_message_at.is_not(None)
IS_PINNED = ChatThread.urgent | ChatThread.waiting_since.is_not(None)


async def get_thread(context: Context, caller: Caller, thread_id: UUID) -> ChatThreadReply:
    await load_thread(context, caller, thread_id)
    statement = select_summaries(caller).where(ChatThread.id == thread_id)
    return (await load_summaries(context, caller, statement))[0]


async def list_own_threads(context: Context, caller: Caller) -> list[ChatThreadReply]:
    """List the threads of the caller's stays, latest stay first, and then the support thread."""
    thread_ids = [caller.user_id, *caller.stay_ids]
    statement = (
        select_summaries(caller)
        .where(ChatThread.id.in_(thread_ids))
        .order_by(IS_SUPPORT, Stay.scheduled_end_at.desc())
    )
    threads = await load_summaries(context, caller, statement)
    if len(threads) < len(thread_ids):
        await create_missing_threads(context, thread_ids)
        threads = await load_summaries(context, caller, statement)
    return [thread for thread in threads if thread.is_writable or thread.last_message]


async def list_property_threads(
    context: Context, caller: Caller, property_id: UUID, query: ThreadQuery
) -> Page[ChatThreadReply]:
    conditions = (ChatThread.property_id == property_id, ~ChatThread.is_closed)
    return await list_team_threads(context, caller, query, *conditions)


async def list_support_threads(
    context: Context, caller: Caller, query: InboxQuery
) -> Page[ChatThreadReply]:
    view_condition = {
        InboxView.OPEN: ~ChatThread.is_closed,
        InboxView.MINE: ChatThread.assignee_id == caller.user_id,
        InboxView.CLOSED: ChatThread.is_closed.expression,
    }[query.view]
    return await list_team_threads(context, caller, query, IS_SUPPORT, view_condition)


async def list_team_threads(
    context: Context, caller: Caller, query: ThreadQuery, *conditions: ColumnElement[bool]
) -> Page[ChatThreadReply]:
    """The first page starts with the urgent and the waiting threads; the rest is newest first."""
    statement = select_summaries(caller).where(HAS_MESSAGES, *conditions)
    if query.search:
        statement = statement.where(
            match_words(normalize_room(query.search), GUEST_NAME, Stay.room)
        )
    answered = paginate(
        statement.where(~IS_PINNED), query, ChatThread.last_message_at, ChatThread.id
    )
    page = build_page(await load_summaries(context, caller, answered), query, get_sort_key)
    if query.cursor is None:
        pinned = (
            statement.where(IS_PINNED)
            .order_by(ChatThread.urgent.desc(), ChatThread.waiting_since.asc().nulls_last())
            .limit(MAX_PINNED_THREADS)
        )
        pinned_threads = await load_summaries(context, caller, pinned)
        # A message that arrives between the two statements puts its thread in both results.
        pinned_ids = {thread.id for thread in pinned_threads}
        page.items = pinned_threads + [item for item in page.items if item.id not in pinned_ids]
    return page


def get_sort_key(thread: ChatThreadReply) -> SortKey:
    assert thread.last_message is not None
    return thread.last_message.sent_at, thread.id


async def count_support_threads(context: Context, caller: Caller) -> InboxCountsReply:
    result = await context.db.execute(
        select(
            func.count().label("open_count"),
            func.count().filter(ChatThread.assignee_id == caller.user_id).label("mine_count"),
            func.count(ChatThread.waiting_since).label("waiting_count"),
        ).where(IS_SUPPORT, HAS_MESSAGES, ~ChatThread.is_closed)
    )
    return InboxCountsReply.model_validate(result.one())
