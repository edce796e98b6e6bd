"""Pages a team's threads: the urgent ones, then the waiting ones, then the rest."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, func

from tamiu.access.caller import Caller
from tamiu.chat.models import ChatThread
from tamiu.chat.schemas import ChatThreadReply, ThreadQuery, ThreadSection, split_thread_cursor
from tamiu.chat.summaries import GUEST_NAME, SummarySelect, load_summaries, select_summaries
from tamiu.context import Context
from tamiu.core.pagination import Page, PageQuery, SortKey, build_page, paginate
from tamiu.core.search import match_words
from tamiu.stays.models import Stay
from tamiu.stays.schemas import normalize_room

HAS_MESSAGES = ChatThread.last_message_at.is_not(None)
SECTION_CONDITIONS = {
    ThreadSection.URGENT: ChatThread.urgent.expression,
    ThreadSection.WAITING: ~ChatThread.urgent & ChatThread.waiting_since.is_not(None),
    ThreadSection.ANSWERED: ~ChatThread.urgent & ChatThread.waiting_since.is_(None),
}
# Sorts an urgent thread that has an answer after those that wait for one.
NOT_WAITING = datetime(2099, 1, 1, tzinfo=UTC)


async def list_team_threads(
    context: Context, caller: Caller, query: ThreadQuery, *conditions: ColumnElement[bool]
) -> Page[ChatThreadReply]:
    """A page runs on into the next section whenever it has reached the end of one."""
    matches_search = match_words(normalize_room(query.search), GUEST_NAME, Stay.room)
    statement = select_summaries(caller).where(HAS_MESSAGES, matches_search, *conditions)
    sections, cursor = list(ThreadSection), None
    if query.cursor:
        first_section, cursor = split_thread_cursor(query.cursor)
        sections = sections[sections.index(first_section) :]

    # By id, because a thread that is answered between two statements is in both results.
    threads: dict[UUID, ChatThreadReply] = {}
    for section in sections:
        section_query = PageQuery(cursor=cursor, limit=query.limit)
        page = await load_section(context, caller, statement, section, section_query)
        threads |= {thread.id: thread for thread in page.items if thread.id not in threads}
        if page.next_cursor:
            return Page(items=list(threads.values()), next_cursor=section + page.next_cursor)
        cursor = None
    return Page(items=list(threads.values()), next_cursor=None)


async def load_section(
    context: Context,
    caller: Caller,
    statement: SummarySelect,
    section: ThreadSection,
    query: PageQuery,
) -> Page[ChatThreadReply]:
    """Answered threads come newest first, and the others longest waiting first."""
    statement = statement.where(SECTION_CONDITIONS[section])
    if section is ThreadSection.ANSWERED:
        statement = paginate(statement, query, ChatThread.last_message_at, ChatThread.id)
        get_sort_key = get_last_message_key
    else:
        waiting_since = func.coalesce(ChatThread.waiting_since, NOT_WAITING)
        statement = paginate(statement, query, waiting_since, ChatThread.id, descending=False)
        get_sort_key = get_waiting_key
    return build_page(await load_summaries(context, caller, statement), query, get_sort_key)


def get_waiting_key(thread: ChatThreadReply) -> SortKey:
    return thread.waiting_since or NOT_WAITING, thread.id


def get_last_message_key(thread: ChatThreadReply) -> SortKey:
    assert thread.last_message is not None
    return thread.last_message.sent_at, thread.id
