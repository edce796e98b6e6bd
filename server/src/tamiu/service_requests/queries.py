from uuid import UUID

from sqlalchemy import ColumnElement, select

from tamiu.access.caller import Caller
from tamiu.context import Context
from tamiu.core.errors import NotFoundError
from tamiu.core.pagination import Page, PageQuery, paginate
from tamiu.service_requests.models import IS_OPEN, RequestStatus
from tamiu.service_requests.replies import (
    SELECT_REQUESTS,
    build_request_page,
    build_request_reply,
    requests,
)
from tamiu.service_requests.schemas import (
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


async def list_stay_requests(
    context: Context, stay_id: UUID, query: PageQuery
) -> Page[ServiceRequestReply]:
    statement = SELECT_REQUESTS.where(requests.stay_id == stay_id)
    result = await context.db.execute(paginate(statement, query, requests.created_at, requests.id))
    return build_request_page(result.all(), query)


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
