from uuid import UUID

from sqlalchemy import ColumnElement, and_, select

from tamiu.access.caller import Caller
from tamiu.context import Context
from tamiu.core.clock import get_now
from tamiu.core.errors import NotFoundError
from tamiu.core.pagination import Page, PageQuery, build_page, paginate
from tamiu.service_requests.models import IS_OPEN, OPEN_STATUSES, RequestStatus
from tamiu.service_requests.replies import SELECT_REQUESTS, build_request_reply, requests
from tamiu.service_requests.schemas import (
    QueueQuery,
    QueueScope,
    ServiceRequestReply,
    StatementEntryReply,
    StatementReply,
)


async def find_request(
    context: Context, condition: ColumnElement[bool]
) -> ServiceRequestReply | None:
    result = await context.db.execute(SELECT_REQUESTS.where(condition))
    row = result.one_or_none()
    return build_request_reply(row) if row else None


async def get_visible_request(
    context: Context, caller: Caller, request_id: UUID
) -> ServiceRequestReply:
    """Return the request to the members of its stay and to the staff of its property."""
    request = await find_request(context, requests.id == request_id)
    if request is None or not (
        request.stay_id in caller.stay_ids or request.property_id in caller.staff_roles
    ):
        raise NotFoundError
    return request


async def fetch_page(
    context: Context, query: PageQuery, *conditions: ColumnElement[bool], descending: bool
) -> Page[ServiceRequestReply]:
    statement = SELECT_REQUESTS.where(*conditions)
    result = await context.db.execute(
        paginate(statement, query, requests.created_at, requests.id, descending=descending)
    )
    replies = [build_request_reply(row) for row in result.all()]
    return build_page(replies, query, lambda reply: (reply.created_at, reply.id))


async def list_stay_requests(
    context: Context, stay_id: UUID, query: PageQuery
) -> Page[ServiceRequestReply]:
    return await fetch_page(context, query, requests.stay_id == stay_id, descending=True)


async def list_queue(
    context: Context, property_id: UUID, query: QueueQuery
) -> Page[ServiceRequestReply]:
    is_open = query.status in OPEN_STATUSES if query.status else query.scope is QueueScope.OPEN
    conditions = [
        requests.property_id == property_id,
        requests.closed_at.is_(None) if is_open else requests.closed_at.is_not(None),
    ]
    filters = [
        column == value
        for column, value in (
            (requests.status, query.status),
            (requests.category, query.category),
            (requests.channel, query.channel),
            (requests.assigned_to, query.assignee_id),
        )
        if value
    ]
    if filters:
        # No filter hides an overdue request.
        is_overdue = (requests.status == RequestStatus.NEW) & (requests.overdue_at <= get_now())
        conditions.append(and_(*filters) | is_overdue)
    descending = query.sort == "newest" if query.sort else not is_open
    page = await fetch_page(context, query, *conditions, descending=descending)
    page.items.sort(key=lambda request: not request.is_overdue)
    return page


async def get_statement(context: Context, stay_id: UUID) -> StatementReply:
    # One statement, so that a request that is completed meanwhile counts exactly once.
    result = await context.db.execute(
        select(
            requests.id.label("request_id"),
            requests.category,
            requests["items"],
            requests.total_idr,
            requests.completed_at,
        )
        .where(
            requests.stay_id == stay_id,
            IS_OPEN | ((requests.status == RequestStatus.COMPLETED) & (requests.total_idr > 0)),
        )
        .order_by(requests.completed_at)
    )
    rows = result.mappings().all()
    entries = [StatementEntryReply(**row) for row in rows if row["completed_at"]]
    open_totals = [row["total_idr"] for row in rows if not row["completed_at"]]
    return StatementReply(
        entries=entries,
        total_idr=sum(entry.total_idr for entry in entries),
        open_request_count=len(open_totals),
        open_total_idr=sum(open_totals),
    )
