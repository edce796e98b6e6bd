from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from tamiu.context import Context
from tamiu.core.clock import get_now
from tamiu.notifications.service import alert_users, notify_users
from tamiu.properties.recipients import select_manager_ids, select_staff_ids
from tamiu.service_requests.messages import describe_for_staff
from tamiu.service_requests.models import AlertKind, ServiceRequest
from tamiu.service_requests.replies import update_requests

BATCH_SIZE = 100
ESCALATION_DELAY = timedelta(minutes=10)


async def send_due_request_alerts(context: Context) -> None:
    due_alerts = await context.db.execute(
        select(ServiceRequest.id, ServiceRequest.alert_kind)
        .where(ServiceRequest.alert_due_at <= get_now())
        .order_by(ServiceRequest.alert_due_at)
        .limit(BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    )
    for request_id, kind in due_alerts:
        if kind is AlertKind.PAST_PROMISED_AT:
            await alert_assignee(context, request_id)
        else:
            await alert_managers(context, request_id)


async def alert_assignee(context: Context, request_id: UUID) -> None:
    [request] = await update_requests(
        context,
        ServiceRequest.id == request_id,
        alert_kind=AlertKind.ESCALATION,
        alert_due_at=ServiceRequest.promised_at + ESCALATION_DELAY,
    )
    # A request that has lost its assignee is everyone's.
    recipients = (
        [request.assigned_to] if request.assigned_to else select_staff_ids(request.property_id)
    )
    await notify_users(context, recipients, describe_for_staff("request_running_late", request))


async def alert_managers(context: Context, request_id: UUID) -> None:
    [request] = await update_requests(
        context, ServiceRequest.id == request_id, alert_kind=None, alert_due_at=None
    )
    managers = select_manager_ids(request.property_id)
    if request.is_overdue:
        await alert_users(context, managers, describe_for_staff("request_overdue", request))
    else:
        await notify_users(context, managers, describe_for_staff("request_running_late", request))
