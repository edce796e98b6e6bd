from functools import lru_cache
from typing import Any
from uuid import UUID

from sqlalchemy import Select, and_, bindparam

from tamiu.context import Context
from tamiu.core.clock import get_now
from tamiu.core.pagination import Page, paginate
from tamiu.service_requests.models import OPEN_STATUSES, RequestStatus
from tamiu.service_requests.replies import SELECT_REQUESTS, build_request_page, requests
from tamiu.service_requests.schemas import QueueQuery, QueueScope, ServiceRequestReply

IS_OVERDUE = (requests.status == RequestStatus.NEW) & (requests.overdue_at <= bindparam("now"))


# Every phone asks for the same few first pages, and building one costs a tenth of the call.
@lru_cache
def build_queue_statement(query: QueueQuery) -> Select[*tuple[Any, ...]]:
    """The statement takes the parameters `property_id` and `now`."""
    is_open = query.status in OPEN_STATUSES if query.status else query.scope is QueueScope.OPEN
    statement = SELECT_REQUESTS.where(
        requests.property_id == bindparam("property_id"),
        requests.closed_at.is_(None) if is_open else requests.closed_at.is_not(None),
    )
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
        statement = statement.where(and_(*filters) | IS_OVERDUE)
    descending = query.sort == "newest" if query.sort else not is_open
    return paginate(statement, query, requests.created_at, requests.id, descending=descending)


async def list_queue(
    context: Context, property_id: UUID, query: QueueQuery
) -> Page[ServiceRequestReply]:
    result = await context.db.execute(
        build_queue_statement(query), {"property_id": property_id, "now": get_now()}
    )
    page = build_request_page(result.all(), query)
    page.items.sort(key=lambda request: not request.is_overdue)
    return page
