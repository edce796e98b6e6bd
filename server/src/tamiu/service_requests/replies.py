"""Reads, updates and publishes requests, all in their one reply shape."""

from collections.abc import Iterable
from datetime import timedelta
from typing import Any

from sqlalchemy import ColumnElement, select, update

from tamiu.accounts.models import User
from tamiu.context import Context
from tamiu.core.clock import get_now
from tamiu.core.pagination import Page, PageQuery, build_page
from tamiu.core.rooms import get_property_room, get_stay_room
from tamiu.media.schemas import build_photo_reply
from tamiu.service_requests.models import RequestStatus, ServiceRequest
from tamiu.service_requests.schemas import ServiceRequestReply

RATING_WINDOW = timedelta(days=14)

requests = ServiceRequest.__table__.columns
users = User.__table__.columns

# Table columns rather than mapped attributes: the queue is read often, and this skips the ORM.
REPLY_COLUMNS = [
    *(column for column in requests if column.key in ServiceRequestReply.model_fields),
    requests.photo_id,
    select(users.name).where(users.id == requests.assigned_to).label("assignee_name"),
    select(users.name).where(users.id == requests.accepted_by).label("accepted_by_name"),
]
SELECT_REQUESTS = select(*REPLY_COLUMNS)
REPLY_KEYS = SELECT_REQUESTS.selected_columns.keys()


def build_request_reply(row: Iterable[Any]) -> ServiceRequestReply:
    """`row` holds the values of `REPLY_COLUMNS`, in order."""
    now = get_now()
    fields = dict(zip(REPLY_KEYS, row, strict=True))
    photo_id, promised_at = fields["photo_id"], fields["promised_at"]
    is_rateable = fields["completed_at"] and fields["rating_stars"] is None
    fields.update(
        photo=photo_id and build_photo_reply(f"/service-requests/{fields['id']}/photo", photo_id),
        is_overdue=fields["status"] is RequestStatus.NEW and fields["overdue_at"] <= now,
        is_past_promised_at=bool(promised_at and promised_at <= now and not fields["closed_at"]),
        rateable_until=fields["completed_at"] + RATING_WINDOW if is_rateable else None,
    )
    return ServiceRequestReply.model_validate(fields)


def build_request_page(
    rows: Iterable[Iterable[Any]], query: PageQuery
) -> Page[ServiceRequestReply]:
    replies = [build_request_reply(row) for row in rows]
    return build_page(replies, query, lambda reply: (reply.created_at, reply.id))


async def update_requests(
    context: Context, condition: ColumnElement[bool], **values: object
) -> list[ServiceRequestReply]:
    """Every change to a request goes through here, which raises its version and publishes it."""
    result = await context.db.execute(
        update(ServiceRequest)
        .where(condition)
        .values(version=ServiceRequest.version + 1, **values)
        .returning(*REPLY_COLUMNS)
        .execution_options(synchronize_session=False)
    )
    replies = [build_request_reply(row) for row in result]
    for reply in replies:
        emit_request(context, "request:updated", reply)
    return replies


def emit_request(context: Context, event: str, request: ServiceRequestReply) -> None:
    stay_rooms = [get_stay_room(request.stay_id)] if request.stay_id else []
    context.emit(event, request, get_property_room(request.property_id), *stay_rooms)
