from sqlalchemy import select

from tamiu.accounts.models import User
from tamiu.bookings.enums import PaymentStatus
from tamiu.bookings.errors import OpenPaidBookingError
from tamiu.bookings.models import TravelBooking
from tamiu.bookings.repository import lock_booking, save_booking
from tamiu.bookings.transitions import CLOSED_STATUSES, cancel_booking
from tamiu.context import Context


async def erase_bookings(context: Context, user: User) -> None:
    """Refuse while money is unsettled. Otherwise cancel what is open and keep only the amounts."""
    booking_ids = await context.db.scalars(
        select(TravelBooking.id).where(TravelBooking.user_id == user.id).order_by(TravelBooking.id)
    )
    for booking_id in booking_ids.all():
        booking = await lock_booking(context, TravelBooking.id == booking_id)
        is_open = booking.status not in CLOSED_STATUSES
        is_paid = booking.payment_status is PaymentStatus.PAID
        if (is_open and is_paid) or booking.is_payment_reported or booking.refund_due_idr:
            raise OpenPaidBookingError
        if is_open:
            cancel_booking(booking, user.id, "")
        booking.details = booking.estimate = None
        booking.note = booking.body_hash = ""
        for event in booking.events:
            event.reason = ""
        await save_booking(context, booking)
