from uuid import UUID

from tamiu.access.caller import Caller
from tamiu.context import Context
from tamiu.core.errors import InvalidFieldsError
from tamiu.core.i18n import LocalizedText
from tamiu.notifications.service import notify_users
from tamiu.properties.models import StaffMembership
from tamiu.properties.recipients import select_staff_ids
from tamiu.service_requests.errors import StatusConflictError
from tamiu.service_requests.messages import describe_for_staff
from tamiu.service_requests.models import IS_OPEN, ServiceRequest
from tamiu.service_requests.queries import get_visible_request
from tamiu.service_requests.replies import update_requests
from tamiu.service_requests.schemas import ServiceRequestReply


async def assign_request(
    context: Context, caller: Caller, previous: ServiceRequestReply, assignee_id: UUID | None
) -> ServiceRequestReply:
    """Assigning does not accept the request, so the SLA timer keeps running."""
    if assignee_id:
        await require_assignable(context, previous.property_id, assignee_id)
    updated = await update_requests(
        context, (ServiceRequest.id == previous.id) & IS_OPEN, assigned_to=assignee_id
    )
    if not updated:
        raise StatusConflictError(await get_visible_request(context, caller, previous.id))
    if assignee_id != previous.assigned_to:
        await notify_assignee(context, caller, updated[0])
    return updated[0]


async def require_assignable(context: Context, property_id: UUID, user_id: UUID) -> None:
    # The lock makes a concurrent deactivation wait, and then see this assignment.
    statement = select_staff_ids(property_id).where(StaffMembership.user_id == user_id)
    if await context.db.scalar(statement.with_for_update(read=True)) is None:
        message = LocalizedText(
            en="This person no longer works here. Choose someone else.",
            id="Orang ini tidak lagi bekerja di sini. Pilih orang lain.",
        )
        raise InvalidFieldsError({"assigneeId": message})


async def notify_assignee(context: Context, caller: Caller, request: ServiceRequestReply) -> None:
    if request.assigned_to and request.assigned_to != caller.user_id:
        content = describe_for_staff("request_assigned", request)
        await notify_users(context, [request.assigned_to], content)


async def unassign_open_requests(context: Context, user_id: UUID, property_id: UUID) -> None:
    is_assigned = (ServiceRequest.property_id == property_id) & (
        ServiceRequest.assigned_to == user_id
    )
    await update_requests(context, IS_OPEN & is_assigned, assigned_to=None)
