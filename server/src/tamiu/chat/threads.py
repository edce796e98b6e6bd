"""The thread lists of a guest, of a property and of the agents' Inbox."""

from uuid import UUID

from sqlalchemy import func, select

from tamiu.access.caller import Caller
from tamiu.chat.membership import create_missing_threads, load_thread
from tamiu.chat.models import ChatThread
from tamiu.chat.schemas import ChatThreadReply, InboxCountsReply, InboxQuery, InboxView, ThreadQuery
from tamiu.chat.summaries import load_summaries, select_summaries
from tamiu.chat.team_list import HAS_MESSAGES, list_team_threads
from tamiu.context import Context
from tamiu.core.pagination import Page
from tamiu.stays.models import Stay

IS_SUPPORT = ChatThread.property_id.is_(None)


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


async def count_support_threads(context: Context, caller: Caller) -> InboxCountsReply:
    result = await context.db.execute(
        select(
            func.count().label("open_count"),
            func.count().filter(ChatThread.assignee_id == caller.user_id).label("mine_count"),
            func.count(ChatThread.waiting_since).label("waiting_count"),
        ).where(IS_SUPPORT, HAS_MESSAGES, ~ChatThread.is_closed)
    )
    return InboxCountsReply.model_validate(result.one())
