from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from tamiu.access.caller import Caller
from tamiu.bookings.enums import BookingEventKind
from tamiu.bookings.history import record_event
from tamiu.bookings.models import TravelBooking
from tamiu.bookings.repository import lock_booking, save_booking
from tamiu.context import Context
from tamiu.core.clock import get_now
from tamiu.core.errors import ForbiddenError
from tamiu.ratings.errors import AlreadyRatedError, NotCompletedError, RatingWindowClosedError
from tamiu.ratings.follow_ups import MAX_FOLLOW_UP_STARS, open_follow_up
from tamiu.ratings.models import Rating
from tamiu.ratings.schemas import RatingInput
from tamiu.service_requests.models import ServiceRequest
from tamiu.service_requests.queries import get_visible_request
from tamiu.service_requests.replies import RATING_WINDOW, update_requests


async def create_rating(context: Context, caller: Caller, body: RatingInput) -> Rating:
    if body.request_id:
        return await rate_request(context, caller, body.request_id, body)
    return await rate_booking(context, caller, body)


async def rate_booking(context: Context, caller: Caller, body: RatingInput) -> Rating:
    booking = await lock_booking(
        context, TravelBooking.id == body.booking_id, TravelBooking.user_id == caller.user_id
    )
    rating = await insert_rating(context, caller, body, booking.completed_at)
    booking.rating_stars = body.stars
    record_event(booking, BookingEventKind.RATED, caller.user_id)
    await save_booking(context, booking)
    return rating


async def rate_request(
    context: Context, caller: Caller, request_id: UUID, body: RatingInput
) -> Rating:
    request = await get_visible_request(context, caller, request_id)
    if request.stay_id not in caller.stay_ids:
        raise ForbiddenError
    rating = await insert_rating(context, caller, body, request.completed_at, request.property_id)
    await update_requests(context, ServiceRequest.id == request_id, rating_stars=body.stars)
    if body.stars <= MAX_FOLLOW_UP_STARS:
        await open_follow_up(context, rating, request)
    return rating


async def insert_rating(
    context: Context,
    caller: Caller,
    body: RatingInput,
    completed_at: datetime | None,
    property_id: UUID | None = None,
) -> Rating:
    if completed_at is None:
        raise NotCompletedError
    if get_now() > completed_at + RATING_WINDOW:
        raise RatingWindowClosedError
    rating = await context.db.scalar(
        insert(Rating)
        .values(user_id=caller.user_id, property_id=property_id, **dict(body))
        .on_conflict_do_nothing()
        .returning(Rating)
    )
    if rating is None:
        raise AlreadyRatedError
    return rating
