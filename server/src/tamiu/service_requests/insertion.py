"""Stores a new request, its first status event and the staff's notifications in one statement."""

from collections.abc import Mapping

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert

from tamiu.context import Context
from tamiu.core.errors import ClientIdReusedError
from tamiu.notifications.service import build_notification_insert, build_notification_parameters
from tamiu.properties.models import StaffMembership
from tamiu.service_requests.messages import describe_for_staff
from tamiu.service_requests.models import RequestStatusEvent, ServiceRequest
from tamiu.service_requests.replies import REPLY_KEYS, build_request_reply, emit_request, requests
from tamiu.service_requests.schemas import ServiceRequestReply

NULL_VALUES = dict.fromkeys([*requests.keys(), *REPLY_KEYS])

# Empty when the client id is taken, and then the two inserts that read it add nothing either.
new_request = (
    insert(ServiceRequest)
    .values({column.key: bindparam(column.key, type_=column.type) for column in requests})
    .on_conflict_do_nothing(index_elements=[requests.created_by, requests.client_id])
    .returning(
        requests.id, requests.property_id, requests.status, requests.created_by, requests.created_at
    )
    .cte("new_request")
    .columns
)
INSERT_STATUS_EVENT = insert(RequestStatusEvent).from_select(
    ["request_id", "status", "actor_id", "created_at"],
    select(new_request.id, new_request.status, new_request.created_by, new_request.created_at),
)
INSERT_NOTIFICATIONS = build_notification_insert(
    select(StaffMembership.user_id).where(
        StaffMembership.property_id == new_request.property_id,
        StaffMembership.active,
        StaffMembership.user_id != new_request.created_by,
    )
)
INSERT_REQUEST = select(new_request.id).add_cte(
    INSERT_STATUS_EVENT.cte("new_status_event"), INSERT_NOTIFICATIONS.cte("new_notifications")
)


async def insert_request(context: Context, values: Mapping[str, object]) -> ServiceRequestReply:
    """`values` holds columns of `ServiceRequest`. Those that it omits are null."""
    row = {**NULL_VALUES, **values}
    request = build_request_reply(row[key] for key in REPLY_KEYS)
    notification = build_notification_parameters(describe_for_staff("request_created", request))
    if await context.db.scalar(INSERT_REQUEST, row | notification) is None:
        raise ClientIdReusedError
    emit_request(context, "request:created", request)
    return request
