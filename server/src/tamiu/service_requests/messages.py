"""The text of every notification about a request."""

from uuid import UUID

from tamiu.catalog.models import CATEGORY_NAMES
from tamiu.core.i18n import Locale, LocalizedText, format_wita_time
from tamiu.notifications.service import NotificationContent
from tamiu.service_requests.models import RequestStatus
from tamiu.service_requests.schemas import ServiceRequestReply

MAX_SUMMARY_LINE_COUNT = 3

STAFF_TITLES = {
    "request_created": ("New request", "Permintaan baru"),
    "request_assigned": ("Assigned to you", "Ditugaskan kepada Anda"),
    "request_overdue": ("Overdue, not accepted", "Lewat batas, belum diterima"),
    "request_running_late": ("Running late", "Terlambat"),
}

GUEST_TITLES = {
    RequestStatus.ACCEPTED: LocalizedText(en="Request accepted", id="Permintaan diterima"),
    RequestStatus.IN_PROGRESS: LocalizedText(en="We are on it", id="Sedang kami kerjakan"),
    RequestStatus.COMPLETED: LocalizedText(en="Request completed", id="Permintaan selesai"),
    RequestStatus.REJECTED: LocalizedText(
        en="Sorry, we cannot do this one", id="Maaf, permintaan tidak dapat dipenuhi"
    ),
    RequestStatus.CANCELLED: LocalizedText(en="Request cancelled", id="Permintaan dibatalkan"),
}


def summarize_request(request: ServiceRequestReply) -> LocalizedText:
    """Omits the note and the guest's name, because the text shows on lock screens."""
    if not request.items:
        return CATEGORY_NAMES[request.category]
    lines = request.items[:MAX_SUMMARY_LINE_COUNT]
    suffix = ", …" if len(request.items) > len(lines) else ""
    english, indonesian = (
        ", ".join(f"{line.qty} × {line.name.translate(locale)}" for line in lines) + suffix
        for locale in (Locale.EN, Locale.ID)
    )
    return LocalizedText(en=english, id=indonesian)


def describe_for_staff(kind: str, request: ServiceRequestReply) -> NotificationContent:
    english, indonesian = STAFF_TITLES[kind]
    return NotificationContent(
        kind=kind,
        title=LocalizedText(
            en=f"{english}: room {request.room}", id=f"{indonesian}: kamar {request.room}"
        ),
        body=summarize_request(request),
        data={"requestId": request.id, "propertyId": request.property_id},
    )


def describe_status_change(request: ServiceRequestReply, stay_id: UUID) -> NotificationContent:
    body = summarize_request(request)
    if reason := request.reject_reason:
        body = LocalizedText(en=f"{body.en}: {reason.en}", id=f"{body.id}: {reason.id}")
    elif request.status is RequestStatus.ACCEPTED and request.promised_at:
        time = format_wita_time(request.promised_at)
        body = LocalizedText(
            en=f"{body.en}. Promised by {time}.", id=f"{body.id}. Paling lambat {time}."
        )
    return NotificationContent(
        kind="request_status_changed",
        title=GUEST_TITLES[request.status],
        body=body,
        data={"requestId": request.id, "stayId": stay_id, "status": request.status},
    )
