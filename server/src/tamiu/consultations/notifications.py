from uuid import UUID

from sqlalchemy import select

from tamiu.accounts.models import User
from tamiu.consultations.models import ConsultationStatus
from tamiu.consultations.schemas import ConsultationReply
from tamiu.context import Context
from tamiu.core.clock import get_wita_date
from tamiu.core.i18n import LocalizedText, format_date, format_wita_time
from tamiu.notifications.service import NotificationContent, notify_users
from tamiu.properties.recipients import select_manager_ids

TITLES = {
    ConsultationStatus.REQUESTED: LocalizedText(
        en="Consultation requested", id="Konsultasi diminta"
    ),
    ConsultationStatus.SCHEDULED: LocalizedText(
        en="Consultation scheduled", id="Konsultasi dijadwalkan"
    ),
    ConsultationStatus.DONE: LocalizedText(en="Consultation completed", id="Konsultasi selesai"),
    ConsultationStatus.CANCELLED: LocalizedText(
        en="Consultation cancelled", id="Konsultasi dibatalkan"
    ),
}


async def notify_both_sides(
    context: Context, actor_id: UUID, consultation: ConsultationReply
) -> None:
    """Tell the property's managers and the agents, except the one who made the change."""
    slot = consultation.scheduled_at or consultation.requested_slot
    day, time_of_day = format_date(get_wita_date(slot)), format_wita_time(slot)
    recipients = select(User.id).where(
        User.is_agent | User.id.in_(select_manager_ids(consultation.property_id)),
        User.id != actor_id,
    )
    content = NotificationContent(
        kind="consultation_updated",
        title=TITLES[consultation.status],
        body=LocalizedText(
            en=f"{consultation.property_name} · {day.en}, {time_of_day}",
            id=f"{consultation.property_name} · {day.id}, {time_of_day}",
        ),
        data={"consultationId": consultation.id, "propertyId": consultation.property_id},
    )
    await notify_users(context, recipients, content)
