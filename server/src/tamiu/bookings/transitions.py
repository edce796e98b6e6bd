"""Every change of a booking's status. Callers hold its row lock; nothing here does I/O."""

from uuid import UUID

from tamiu.bookings.enums import (
    BookingEventKind,
    BookingStatus,
    BookingType,
    InvoiceStatus,
    PaymentStatus,
)
from tamiu.bookings.errors import (
    BookingClosedError,
    BookingConfirmedError,
    BookingNotConfirmedError,
    BookingUnpaidError,
    PaymentReportedError,
    QuoteLockedError,
)
from tamiu.bookings.history import record_event
from tamiu.bookings.invoices.transitions import (
    find_invoice,
    issue_invoice,
    refresh_payment_summary,
    set_invoice_status,
    void_open_invoice,
)
from tamiu.bookings.models import TravelBooking
from tamiu.core.clock import get_now

CLOSED_STATUSES = (BookingStatus.DONE, BookingStatus.CANCELLED)


def require_open(booking: TravelBooking) -> None:
    if booking.status in CLOSED_STATUSES:
        raise BookingClosedError


def require_unpaid(booking: TravelBooking) -> None:
    require_open(booking)
    if booking.is_payment_reported:
        raise PaymentReportedError
    if (
        booking.status is BookingStatus.CONFIRMED
        or booking.payment_status is PaymentStatus.PAID
        or booking.type is BookingType.MEDICAL
    ):
        raise QuoteLockedError


def set_quote(booking: TravelBooking, quote_idr: int | None, actor_id: UUID | None) -> None:
    """Replace the quote and its invoice. Without a price the booking waits for an agent."""
    void_open_invoice(booking, actor_id)
    booking.quote_idr = quote_idr
    if quote_idr is None:
        booking.status = BookingStatus.REQUESTED
        record_event(booking, BookingEventKind.REQUESTED, actor_id)
    else:
        booking.status = BookingStatus.QUOTED
        record_event(booking, BookingEventKind.QUOTED, actor_id, amount_idr=quote_idr)
    if quote_idr:
        issue_invoice(booking, quote_idr, actor_id)
    refresh_payment_summary(booking)


def requote_booking(booking: TravelBooking, quote_idr: int | None, actor_id: UUID) -> None:
    require_unpaid(booking)
    set_quote(booking, quote_idr, actor_id)


def confirm_booking(booking: TravelBooking, actor_id: UUID) -> None:
    """Confirming again records a change of provider or driver."""
    require_open(booking)
    if booking.quote_idr != 0 and booking.payment_status is not PaymentStatus.PAID:
        raise BookingUnpaidError
    booking.status = BookingStatus.CONFIRMED
    record_event(booking, BookingEventKind.CONFIRMED, actor_id)


def complete_booking(booking: TravelBooking, actor_id: UUID) -> None:
    require_open(booking)
    if booking.status is not BookingStatus.CONFIRMED:
        raise BookingNotConfirmedError
    booking.status = BookingStatus.DONE
    booking.completed_at = get_now()
    record_event(booking, BookingEventKind.DONE, actor_id)


def cancel_booking(booking: TravelBooking, actor_id: UUID, reason: str) -> None:
    """A reported transfer stays reported: an agent must still check whether money arrived."""
    require_open(booking)
    booking.status = BookingStatus.CANCELLED
    record_event(booking, BookingEventKind.CANCELLED, actor_id, reason=reason)
    void_open_invoice(booking, actor_id)
    if paid_invoice := find_invoice(booking, InvoiceStatus.PAID):
        set_invoice_status(booking, paid_invoice, InvoiceStatus.REFUND_DUE, actor_id)
    refresh_payment_summary(booking)


def cancel_own_booking(booking: TravelBooking, reason: str) -> None:
    if booking.status is BookingStatus.CONFIRMED:
        raise BookingConfirmedError
    cancel_booking(booking, booking.user_id, reason)
