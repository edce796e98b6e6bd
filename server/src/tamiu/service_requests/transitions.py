"""The status machine."""

from datetime import datetime, timedelta
from uuid import UUID

from tamiu.access.caller import Caller
from tamiu.context import Context
from tamiu.core.clock import get_now
from tamiu.core.errors import ForbiddenError, InvalidFieldsError
from tamiu.core.i18n import LocalizedText
from tamiu.notifications.service import notify_users
from tamiu.service_requests.activity import add_note
from tamiu.service_requests.assignment import notify_assignee, require_assignable
from tamiu.service_requests.errors import StatusConflictError
from tamiu.service_requests.messages import describe_status_change
from tamiu.service_requests.models import (
    AlertKind,
    RequestStatus,
    RequestStatusEvent,
    ServiceRequest,
)
from tamiu.service_requests.queries import get_visible_request
from tamiu.service_requests.reject_reasons import REJECT_PRESET_TEXTS
from tamiu.service_requests.replies import update_requests
from tamiu.service_requests.schemas import ServiceRequestReply, TransitionInput
from tamiu.stays.access import select_member_ids
from tamiu.stays.models import StayMember

DEFAULT_PROMISED_MINUTES = 20

# The statuses that each allowed move passes through, by (current, requested) status.
STATUS_PATHS = {
    (RequestStatus.NEW, RequestStatus.ACCEPTED): [RequestStatus.ACCEPTED],
    (RequestStatus.NEW, RequestStatus.REJECTED): [RequestStatus.REJECTED],
    (RequestStatus.NEW, RequestStatus.CANCELLED): [RequestStatus.CANCELLED],
    (RequestStatus.ACCEPTED, RequestStatus.IN_PROGRESS): [RequestStatus.IN_PROGRESS],
    (RequestStatus.ACCEPTED, RequestStatus.REJECTED): [RequestStatus.REJECTED],
    (RequestStatus.ACCEPTED, RequestStatus.COMPLETED): [
        RequestStatus.IN_PROGRESS,
        RequestStatus.COMPLETED,
    ],
    (RequestStatus.IN_PROGRESS, RequestStatus.COMPLETED): [RequestStatus.COMPLETED],
}


async def transition_request(
    context: Context, caller: Caller, request_id: UUID, body: TransitionInput
) -> ServiceRequestReply:
    previous = await get_visible_request(context, caller, request_id)
    require_permission(caller, previous, body)
    path = STATUS_PATHS.get((previous.status, body.status))
    if path is None:
        raise StatusConflictError(previous)

    now = get_now()
    values = build_values(caller, previous, body, now)
    if body.status is RequestStatus.ACCEPTED:
        await require_assignable(context, previous.property_id, body.assignee_id or caller.user_id)
    is_unchanged = (ServiceRequest.id == request_id) & (ServiceRequest.status == previous.status)
    updated = await update_requests(context, is_unchanged, status=body.status, **values)
    if not updated:
        raise StatusConflictError(await get_visible_request(context, caller, request_id))
    request = updated[0]

    context.db.add_all(
        RequestStatusEvent(
            request_id=request_id, status=status, actor_id=caller.user_id, created_at=now
        )
        for status in path
    )
    if body.internal_note:
        await add_note(context, caller, request, body.internal_note)
    if request.assigned_to != previous.assigned_to:
        await notify_assignee(context, caller, request)
    if request.stay_id:
        guests = select_member_ids(request.stay_id).where(StayMember.user_id != caller.user_id)
        await notify_users(context, guests, describe_status_change(request, request.stay_id))
    return request


def require_permission(caller: Caller, request: ServiceRequestReply, body: TransitionInput) -> None:
    """Only a guest cancels. Every other move, and an internal note, is for staff."""
    is_cancellation = body.status is RequestStatus.CANCELLED
    if is_cancellation and request.stay_id not in caller.stay_ids:
        raise ForbiddenError
    needs_staff = not is_cancellation or body.internal_note
    if needs_staff and request.property_id not in caller.staff_roles:
        raise ForbiddenError


def build_values(
    caller: Caller, request: ServiceRequestReply, body: TransitionInput, now: datetime
) -> dict[str, object]:
    closing = {"closed_at": now, "alert_kind": None, "alert_due_at": None}
    match body.status:
        case RequestStatus.ACCEPTED:
            promised_at = compute_promised_at(request, body, now)
            return {
                "accepted_at": now,
                "accepted_by": caller.user_id,
                "assigned_to": body.assignee_id or caller.user_id,
                "promised_at": promised_at,
                "alert_kind": AlertKind.PAST_PROMISED_AT,
                "alert_due_at": promised_at,
            }
        case RequestStatus.IN_PROGRESS:
            return {"started_at": now}
        case RequestStatus.COMPLETED:
            return {**closing, "started_at": request.started_at or now, "completed_at": now}
        case RequestStatus.REJECTED:
            return {**closing, "reject_reason": build_reject_reason(body)}
        case _:
            return {**closing}


def compute_promised_at(
    request: ServiceRequestReply, body: TransitionInput, now: datetime
) -> datetime:
    if body.promised_minutes is None and request.preferred_at and request.preferred_at > now:
        return request.preferred_at
    return now + timedelta(minutes=body.promised_minutes or DEFAULT_PROMISED_MINUTES)


def build_reject_reason(body: TransitionInput) -> LocalizedText:
    if body.reject_preset:
        preset = REJECT_PRESET_TEXTS[body.reject_preset]
        suffix = f". {body.reject_reason}" if body.reject_reason else ""
        return LocalizedText(en=preset.en + suffix, id=preset.id + suffix)
    if not body.reject_reason:
        message = LocalizedText(en="Give the guest a reason.", id="Berikan alasan kepada tamu.")
        raise InvalidFieldsError({"rejectReason": message})
    return LocalizedText(en=body.reject_reason, id=body.reject_reason)
