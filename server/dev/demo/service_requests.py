"""Today's requests at the demo properties, in every status."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from dev.demo.people import DemoPeople
from tamiu.accounts.models import User
from tamiu.catalog.models import CatalogItem, ServiceCategory
from tamiu.context import Context
from tamiu.core.clock import get_now
from tamiu.properties.models import DEFAULT_SLA_MINUTES
from tamiu.ratings.follow_ups import MAX_FOLLOW_UP_STARS
from tamiu.ratings.models import FollowUpStatus, Rating, RatingTag
from tamiu.service_requests.models import (
    AlertKind,
    RequestChannel,
    RequestStatus,
    RequestStatusEvent,
    ServiceRequest,
)
from tamiu.service_requests.reject_reasons import REJECT_PRESET_TEXTS, RejectPreset
from tamiu.service_requests.schemas import RequestLineReply
from tamiu.stays.models import Stay

NEW, ACCEPTED, IN_PROGRESS, COMPLETED, REJECTED, CANCELLED = RequestStatus

# The minutes after creation at which a request reached each status on the way to its own.
STATUS_HISTORIES = {
    NEW: {NEW: 0},
    ACCEPTED: {NEW: 0, ACCEPTED: 2},
    IN_PROGRESS: {NEW: 0, ACCEPTED: 2, IN_PROGRESS: 6},
    COMPLETED: {NEW: 0, ACCEPTED: 2, IN_PROGRESS: 6, COMPLETED: 28},
    REJECTED: {NEW: 0, REJECTED: 3},
    CANCELLED: {NEW: 0, CANCELLED: 1},
}
PROMISED_DELAY = timedelta(minutes=32)


@dataclass(frozen=True)
class DemoRequest:
    guest_name: str
    status: RequestStatus
    age_minutes: int
    # Quantities by English item name. Without items, the request is for maintenance.
    items: dict[str, int] = field(default_factory=dict)
    note: str = ""
    channel: RequestChannel = RequestChannel.APP
    staff_index: int = 0
    stars: int | None = None
    comment: str = ""


DEMO_REQUESTS = [
    DemoRequest(
        "Hiro Tanaka", NEW, 34, note="Air conditioner is not cooling", channel=RequestChannel.PHONE
    ),
    DemoRequest("Sofia Marin", NEW, 6, {"Fresh towels": 2}, channel=RequestChannel.DESK),
    DemoRequest("Priya Raman", NEW, 1, {"Gado-Gado": 1, "Young coconut": 2}, "No egg, please."),
    DemoRequest("Daniel Okafor", ACCEPTED, 5, {"Laundry": 1}, staff_index=1),
    DemoRequest(
        "Emma Larsen",
        IN_PROGRESS,
        13,
        {"Nasi Goreng": 2, "Sate Lilit": 1},
        "One without chilli, please.",
    ),
    DemoRequest("Priya Raman", IN_PROGRESS, 16, {"Clean my room": 1}, staff_index=2),
    DemoRequest("Daniel Okafor", IN_PROGRESS, 11, {"Light or power": 1}, staff_index=1),
    DemoRequest("Emma Larsen", COMPLETED, 190, {"Smoothie bowl": 1, "Bali coffee": 2}),
    DemoRequest("Emma Larsen", COMPLETED, 620, {"Balinese massage": 1}, staff_index=2, stars=5),
    DemoRequest("Emma Larsen", COMPLETED, 1100, {"Fresh towels": 2}, staff_index=1, stars=5),
    DemoRequest("Emma Larsen", REJECTED, 900, {"Ayam Betutu": 1}),
    DemoRequest("Emma Larsen", CANCELLED, 1000, {"Water": 1}),
    DemoRequest(
        "Sofia Marin",
        COMPLETED,
        300,
        {"Pizza Margherita": 1, "Fresh juice": 1},
        stars=2,
        comment="The pizza was cold when it arrived.",
    ),
    DemoRequest("Hiro Tanaka", COMPLETED, 420, {"Mie Goreng": 2}, stars=4, comment="Very tasty."),
    DemoRequest("Noah Fischer", NEW, 4, {"Club sandwich": 1, "Fresh juice": 2}),
    DemoRequest("Noah Fischer", COMPLETED, 240, {"Clean my room": 1}, staff_index=1, stars=5),
    DemoRequest("Amelia Hart", ACCEPTED, 7, {"Jimbaran grilled fish": 2}, staff_index=2),
]


async def seed_service_requests(context: Context, people: DemoPeople) -> None:
    stays = {stay.guest_name: stay for stay in await context.db.scalars(select(Stay))}
    catalog = {
        (item.property_id, item.name.en): item
        for item in await context.db.scalars(select(CatalogItem))
    }
    staff = [people.staff, *people.colleagues]
    for demo in DEMO_REQUESTS:
        stay = stays[demo.guest_name]
        items = [catalog[stay.property_id, name] for name in demo.items]
        await add_request(context, demo, stay, items, staff[demo.staff_index])


def build_line(item: CatalogItem, qty: int) -> RequestLineReply:
    return RequestLineReply(
        item_id=item.id,
        qty=qty,
        price_idr=item.price_idr,
        name=item.name,
        photo=None,
        artwork=item.artwork,
        icon=item.icon,
    )


async def add_request(
    context: Context, demo: DemoRequest, stay: Stay, items: list[CatalogItem], staff: User
) -> None:
    created_at = get_now() - timedelta(minutes=demo.age_minutes)
    times = {
        status: created_at + timedelta(minutes=minutes)
        for status, minutes in STATUS_HISTORIES[demo.status].items()
    }
    lines = [build_line(item, demo.items[item.name.en]) for item in items]
    request = ServiceRequest(
        property_id=stay.property_id,
        stay_id=stay.id,
        created_by=stay.guest_user_id if demo.channel is RequestChannel.APP else staff.id,
        client_id=uuid4(),
        room=stay.room,
        room_name=stay.room_name,
        guest_name=stay.guest_name,
        category=items[0].category if items else ServiceCategory.MAINTENANCE,
        channel=demo.channel,
        items=[line.model_dump(mode="json") for line in lines],
        total_idr=sum(line.qty * line.price_idr for line in lines),
        note=demo.note,
        status=demo.status,
        rating_stars=demo.stars,
    )
    apply_history(request, times, staff.id)
    context.db.add(request)
    await context.db.flush()
    for status, time in times.items():
        actor_id = request.created_by if status in (NEW, CANCELLED) else staff.id
        context.db.add(
            RequestStatusEvent(
                request_id=request.id, status=status, actor_id=actor_id, created_at=time
            )
        )
    if demo.stars:
        needs_follow_up = demo.stars <= MAX_FOLLOW_UP_STARS
        context.db.add(
            Rating(
                request_id=request.id,
                property_id=stay.property_id,
                user_id=stay.guest_user_id,
                stars=demo.stars,
                comment=demo.comment,
                tags=[RatingTag.QUALITY if needs_follow_up else RatingTag.FRIENDLINESS],
                follow_up_status=FollowUpStatus.OPEN if needs_follow_up else None,
                created_at=times[COMPLETED] + timedelta(minutes=20),
            )
        )


def apply_history(
    request: ServiceRequest, times: dict[RequestStatus, datetime], staff_id: UUID
) -> None:
    request.created_at = times[NEW]
    request.overdue_at = times[NEW] + timedelta(minutes=DEFAULT_SLA_MINUTES)
    request.accepted_at = times.get(ACCEPTED)
    request.started_at = times.get(IN_PROGRESS)
    request.completed_at = times.get(COMPLETED)
    request.closed_at = times.get(COMPLETED) or times.get(REJECTED) or times.get(CANCELLED)
    if request.accepted_at:
        request.assigned_to = request.accepted_by = staff_id
        request.promised_at = times[NEW] + PROMISED_DELAY
    if request.status is REJECTED:
        request.reject_reason = REJECT_PRESET_TEXTS[RejectPreset.UNAVAILABLE]
    if request.closed_at is None:
        is_new = request.status is NEW
        request.alert_kind = AlertKind.OVERDUE if is_new else AlertKind.PAST_PROMISED_AT
        request.alert_due_at = request.promised_at or request.overdue_at
