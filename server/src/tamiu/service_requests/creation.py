"""Creates a request exactly once for each client id."""

from collections.abc import Awaitable, Sequence
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from tamiu.access.caller import Caller
from tamiu.catalog.hours import require_within_hours
from tamiu.catalog.models import ServiceCategory
from tamiu.context import Context
from tamiu.core.clock import get_now
from tamiu.core.errors import (
    ApiError,
    InvalidFieldsError,
    NotFoundError,
)
from tamiu.core.i18n import LocalizedText
from tamiu.core.idempotency import find_original_id, hash_body
from tamiu.core.messages import TIME_IN_PAST
from tamiu.media.service import require_own_photo
from tamiu.properties.errors import PropertyInactiveError
from tamiu.service_requests.errors import PriceChangedError
from tamiu.service_requests.insertion import insert_request
from tamiu.service_requests.models import (
    AlertKind,
    RequestChannel,
    RequestStatus,
    ServiceRequest,
)
from tamiu.service_requests.pricing import (
    SELECT_PROPERTY_ORDER_ROWS,
    SELECT_STAY_ORDER_ROWS,
    OrderRow,
    price_lines,
)
from tamiu.service_requests.queries import get_visible_request
from tamiu.service_requests.schemas import (
    ManualRequestInput,
    OrderInput,
    ServiceRequestInput,
    ServiceRequestReply,
)
from tamiu.stays.access import require_active_status
from tamiu.stays.models import compute_stay_status

CATEGORIES_WITHOUT_ITEMS = (ServiceCategory.CLEANING, ServiceCategory.MAINTENANCE)
# An order can wait this long in the app's outbox without the app asking again.
PREFERRED_TIME_TOLERANCE = timedelta(minutes=30)
REQUESTS_ENDED = LocalizedText(
    en="This property no longer takes requests in Tamiu. Please call the front desk.",
    id="Properti ini tidak lagi menerima permintaan lewat Tamiu. Silakan telepon resepsionis.",
)


async def replay_on_refusal(
    context: Context, caller: Caller, body: OrderInput, creation: Awaitable[ServiceRequestReply]
) -> ServiceRequestReply:
    """A replay is always refused, by the unique index if by nothing else, so look only then."""
    try:
        return await creation
    except ApiError:
        is_creator = ServiceRequest.created_by == caller.user_id
        original_id = await find_original_id(
            context.db, ServiceRequest, is_creator, body.client_id, hash_body(body)
        )
        if original_id is None:
            raise
        return await get_visible_request(context, caller, original_id)


async def create_guest_request(
    context: Context, caller: Caller, body: ServiceRequestInput
) -> ServiceRequestReply:
    if body.stay_id not in caller.stay_ids:
        raise NotFoundError
    if not body.items and body.category not in CATEGORIES_WITHOUT_ITEMS:
        message = LocalizedText(en="Add at least one item.", id="Tambahkan setidaknya satu item.")
        raise InvalidFieldsError({"items": message})
    rows = await load_order_rows(context, body, stay_id=body.stay_id)
    row = rows[0]
    if not row.is_property_active:
        raise PropertyInactiveError(REQUESTS_ENDED)
    require_active_stay(row, body)
    if row.opens_at is not None:
        due_at = max(body.preferred_at or get_now(), get_now())
        require_within_hours(row.opens_at, row.closes_at, due_at)
    recipient = describe_stay(body.stay_id, row)
    return await create_request(context, caller, body, rows, RequestChannel.APP, recipient)


async def create_manual_request(
    context: Context, caller: Caller, property_id: UUID, body: ManualRequestInput
) -> ServiceRequestReply:
    """Service hours do not apply: the staff member who logs it has already said yes."""
    if body.stay_id:
        rows = await load_order_rows(context, body, stay_id=body.stay_id)
        if not rows or rows[0].property_id != property_id:
            raise NotFoundError
        require_active_stay(rows[0], body)
        recipient = describe_stay(body.stay_id, rows[0])
    elif body.room:
        rows = await load_order_rows(context, body, property_id=property_id)
        require_preferred_time(body.preferred_at, end_at=None)
        recipient = {"stay_id": None, "room": body.room, "room_name": "", "guest_name": ""}
    else:
        message = LocalizedText(en="Choose a room.", id="Pilih kamar.")
        raise InvalidFieldsError({"room": message})
    return await create_request(context, caller, body, rows, body.channel, recipient)


async def load_order_rows(context: Context, body: OrderInput, **scope: UUID) -> Sequence[OrderRow]:
    """`scope` is `stay_id` or `property_id`."""
    statement = SELECT_STAY_ORDER_ROWS if "stay_id" in scope else SELECT_PROPERTY_ORDER_ROWS
    item_ids = [line.item_id for line in body.items]
    parameters = {**scope, "category": body.category, "item_ids": item_ids}
    return (await context.db.execute(statement, parameters)).all()


def describe_stay(stay_id: UUID, row: OrderRow) -> dict[str, object]:
    return {
        "stay_id": stay_id,
        "room": row.room,
        "room_name": row.room_name,
        "guest_name": row.guest_name,
    }


def require_active_stay(row: OrderRow, body: OrderInput) -> None:
    end_at = row.ended_at or row.scheduled_end_at
    require_active_status(compute_stay_status(row.check_in, end_at))
    require_preferred_time(body.preferred_at, end_at)


def require_preferred_time(preferred_at: datetime | None, end_at: datetime | None) -> None:
    if preferred_at and preferred_at < get_now() - PREFERRED_TIME_TOLERANCE:
        raise InvalidFieldsError({"preferredAt": TIME_IN_PAST})
    if preferred_at and end_at and preferred_at > end_at:
        message = LocalizedText(
            en="Choose a time before checkout.", id="Pilih waktu sebelum check-out."
        )
        raise InvalidFieldsError({"preferredAt": message})


async def create_request(
    context: Context,
    caller: Caller,
    body: OrderInput,
    rows: Sequence[OrderRow],
    channel: RequestChannel,
    recipient: dict[str, object],
) -> ServiceRequestReply:
    if not (body.items or body.note or body.photo_id):
        message = LocalizedText(
            en="Choose an item, or describe what is needed.",
            id="Pilih item, atau jelaskan yang dibutuhkan.",
        )
        raise InvalidFieldsError({"note": message})
    lines = price_lines(body.items, rows)
    total_idr = sum(line.qty * line.price_idr for line in lines)
    if body.expected_total_idr is not None and total_idr > body.expected_total_idr:
        raise PriceChangedError(total_idr)
    await require_own_photo(context, caller.user_id, body.photo_id)

    now = get_now()
    overdue_at = now + timedelta(minutes=rows[0].sla_minutes)
    values = {
        **recipient,
        "id": uuid4(),
        "version": 1,
        "property_id": rows[0].property_id,
        "created_by": caller.user_id,
        "client_id": body.client_id,
        "body_hash": hash_body(body),
        "category": body.category,
        "channel": channel,
        "items": [line.model_dump(mode="json") for line in lines],
        "total_idr": total_idr,
        "note": body.note,
        "photo_id": body.photo_id,
        "preferred_at": body.preferred_at and body.preferred_at.astimezone(UTC),
        "status": RequestStatus.NEW,
        "created_at": now,
        "overdue_at": overdue_at,
        "alert_kind": AlertKind.OVERDUE,
        "alert_due_at": overdue_at,
    }
    return await insert_request(context, values)
