"""Loads, locks and saves whole bookings."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, select, true
from sqlalchemy.orm import joinedload, selectinload

from tamiu.access.caller import Caller
from tamiu.bookings.invoices.transitions import expire_invoice_if_due
from tamiu.bookings.models import BookingEvent, TravelBooking
from tamiu.bookings.notifications import notify_about_booking
from tamiu.bookings.replies import build_booking_reply
from tamiu.bookings.schemas import BookingReply
from tamiu.context import Context
from tamiu.core.errors import NotFoundError
from tamiu.core.rooms import AGENTS_ROOM, get_user_room


def select_bookings() -> Select[TravelBooking]:
    return (
        select(TravelBooking)
        .options(
            joinedload(TravelBooking.guest, innerjoin=True),
            joinedload(TravelBooking.provider),
            selectinload(TravelBooking.invoices),
            selectinload(TravelBooking.events).joinedload(BookingEvent.actor),
        )
        .execution_options(populate_existing=True)
    )


def is_visible_to(caller: Caller) -> ColumnElement[bool]:
    """Bookings are personal: neither other members of the stay nor its staff see them."""
    return true() if caller.is_agent else TravelBooking.user_id == caller.user_id


async def load_booking(context: Context, *conditions: ColumnElement[bool]) -> TravelBooking:
    booking = await context.db.scalar(select_bookings().where(*conditions))
    if booking is None:
        raise NotFoundError
    return booking


async def lock_booking(context: Context, *conditions: ColumnElement[bool]) -> TravelBooking:
    """Every writer starts here, so changes to one booking and its invoices never interleave."""
    booking_id: UUID | None = await context.db.scalar(
        select(TravelBooking.id).where(*conditions).with_for_update(key_share=True)
    )
    # A second statement, so that it sees all that the lock's previous holder committed.
    booking = await load_booking(context, TravelBooking.id == booking_id)
    expire_invoice_if_due(booking)
    return booking


async def save_booking(context: Context, booking: TravelBooking) -> BookingReply:
    """Write `booking`, and tell its guest and the agents about its new events."""
    new_events = booking.events[booking.version :]
    booking.version = len(booking.events)
    await context.db.flush()
    await notify_about_booking(context, booking, new_events)
    reply = build_booking_reply(await load_booking(context, TravelBooking.id == booking.id))
    context.emit("booking:updated", reply, get_user_room(booking.user_id), AGENTS_ROOM)
    return reply
