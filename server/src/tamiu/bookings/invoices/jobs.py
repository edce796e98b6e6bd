from sqlalchemy import select

from tamiu.bookings.models import TravelBooking
from tamiu.bookings.repository import lock_booking, save_booking
from tamiu.context import Context
from tamiu.core.clock import get_now

BATCH_SIZE = 50


async def expire_due_invoices(context: Context) -> None:
    booking_ids = await context.db.scalars(
        select(TravelBooking.id)
        .where(TravelBooking.payment_due_at <= get_now())
        .order_by(TravelBooking.payment_due_at)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True, key_share=True)
    )
    for booking_id in booking_ids.all():
        # Locking a booking expires its due invoice.
        await save_booking(context, await lock_booking(context, TravelBooking.id == booking_id))
