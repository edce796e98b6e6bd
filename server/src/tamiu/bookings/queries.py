"""The guest's list of bookings and the agents' queues."""

from uuid import UUID

from sqlalchemy import func, select, text

from tamiu.access.caller import Caller
from tamiu.accounts.models import User
from tamiu.bookings.creation import REFERENCE_LENGTH
from tamiu.bookings.enums import BookingQueue
from tamiu.bookings.models import QUEUE_PREDICATES, TravelBooking
from tamiu.bookings.replies import SUMMARY_COLUMN_NAMES, build_booking_reply, build_summary_reply
from tamiu.bookings.repository import is_visible_to, load_booking, select_bookings
from tamiu.bookings.schemas import (
    BookingQueueCountsReply,
    BookingQueueQuery,
    BookingReply,
    BookingSummaryReply,
    ProviderRatingReply,
)
from tamiu.context import Context
from tamiu.core.codes import normalize_code
from tamiu.core.pagination import Page, PageQuery, build_page, paginate

# Counting stops here, so that its cost does not grow with the backlog.
MAX_QUEUE_COUNT = 100

SELECT_SUMMARIES = select(
    *(TravelBooking.__table__.columns[name] for name in SUMMARY_COLUMN_NAMES),
    select(User.name).where(User.id == TravelBooking.user_id).scalar_subquery().label("guest_name"),
)
SELECT_QUEUE_COUNTS = select(
    *(
        select(func.count())
        .select_from(
            select(TravelBooking.id)
            .where(text(QUEUE_PREDICATES[BookingQueue(queue)]))
            .order_by(TravelBooking.start_at)
            .limit(MAX_QUEUE_COUNT)
            .subquery()
        )
        .scalar_subquery()
        .label(queue)
        for queue in BookingQueueCountsReply.model_fields
    )
)


async def get_booking(context: Context, caller: Caller, booking_id: UUID) -> BookingReply:
    booking = await load_booking(context, TravelBooking.id == booking_id, is_visible_to(caller))
    return build_booking_reply(booking)


async def list_own_bookings(
    context: Context, caller: Caller, query: PageQuery
) -> Page[BookingReply]:
    statement = select_bookings().where(TravelBooking.user_id == caller.user_id)
    bookings = await context.db.scalars(
        paginate(statement, query, TravelBooking.created_at, TravelBooking.id)
    )
    replies = [build_booking_reply(booking) for booking in bookings]
    return build_page(replies, query, lambda reply: (reply.created_at, reply.id))


def parse_reference(search_text: str) -> str:
    """Accept a reference or an invoice number, in any case and with any spacing."""
    return normalize_code(search_text)[:REFERENCE_LENGTH]


async def list_queue(context: Context, query: BookingQueueQuery) -> Page[BookingSummaryReply]:
    """The soonest booking comes first; among closed ones, the latest."""
    if query.reference:
        matches = SELECT_SUMMARIES.where(
            TravelBooking.reference == parse_reference(query.reference)
        )
    else:
        matches = SELECT_SUMMARIES.where(text(QUEUE_PREDICATES[query.queue]))
    is_closed = query.queue is BookingQueue.CLOSED
    rows = await context.db.execute(
        paginate(matches, query, TravelBooking.start_at, TravelBooking.id, descending=is_closed)
    )
    replies = [build_summary_reply(row._asdict()) for row in rows]
    return build_page(replies, query, lambda reply: (reply.start_at, reply.id))


async def count_queues(context: Context) -> BookingQueueCountsReply:
    return BookingQueueCountsReply.model_validate(
        (await context.db.execute(SELECT_QUEUE_COUNTS)).one()
    )


async def list_provider_ratings(context: Context) -> list[ProviderRatingReply]:
    rows = await context.db.execute(
        select(
            TravelBooking.provider_id,
            func.avg(TravelBooking.rating_stars).label("average_stars"),
            func.count().label("rating_count"),
        )
        .where(TravelBooking.rating_stars.is_not(None))
        .group_by(TravelBooking.provider_id)
    )
    return [ProviderRatingReply.model_validate(row) for row in rows]
