from uuid import UUID

from tamiu.bookings.enums import BookingEventKind
from tamiu.bookings.models import BookingEvent, TravelBooking
from tamiu.core.clock import get_now


def record_event(
    booking: TravelBooking,
    kind: BookingEventKind,
    actor_id: UUID | None,
    *,
    amount_idr: int | None = None,
    reason: str = "",
) -> None:
    booking.events.append(
        BookingEvent(
            sequence=len(booking.events) + 1,
            kind=kind,
            actor_id=actor_id,
            amount_idr=amount_idr,
            reason=reason,
            created_at=get_now(),
        )
    )
