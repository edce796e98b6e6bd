"""A low rating of a request stays on the managers' list until one of them closes it."""

from uuid import UUID

from sqlalchemy import select

from tamiu.access.caller import Caller
from tamiu.context import Context
from tamiu.core.clock import get_now
from tamiu.core.errors import NotFoundError
from tamiu.core.i18n import LocalizedText
from tamiu.core.pagination import Page, build_page, paginate
from tamiu.core.rows import get_row
from tamiu.notifications.service import NotificationContent, notify_users
from tamiu.properties.recipients import select_manager_ids
from tamiu.ratings.errors import FollowUpClosedError
from tamiu.ratings.models import FollowUpStatus, Rating
from tamiu.ratings.schemas import FollowUpQuery, FollowUpReply
from tamiu.service_requests.messages import summarize_request
from tamiu.service_requests.models import ServiceRequest
from tamiu.service_requests.schemas import ServiceRequestReply

MAX_FOLLOW_UP_STARS = 2

SELECT_FOLLOW_UPS = select(
    Rating.id.label("rating_id"),
    Rating.request_id,
    ServiceRequest.stay_id,
    ServiceRequest.room,
    ServiceRequest.guest_name,
    ServiceRequest.category,
    Rating.stars,
    Rating.comment,
    Rating.tags,
    Rating.follow_up_status.label("status"),
    Rating.follow_up_note.label("note"),
    Rating.created_at,
    Rating.follow_up_closed_at.label("closed_at"),
).join_from(Rating, ServiceRequest)


async def open_follow_up(context: Context, rating: Rating, request: ServiceRequestReply) -> None:
    rating.follow_up_status = FollowUpStatus.OPEN
    content = NotificationContent(
        kind="rating_follow_up",
        title=LocalizedText(
            en=f"{rating.stars}-star rating: room {request.room}",
            id=f"Nilai {rating.stars} bintang: kamar {request.room}",
        ),
        body=summarize_request(request),
        data={"ratingId": rating.id, "requestId": request.id, "propertyId": request.property_id},
    )
    await notify_users(context, select_manager_ids(request.property_id), content)


async def list_follow_ups(
    context: Context, property_id: UUID, query: FollowUpQuery
) -> Page[FollowUpReply]:
    statement = SELECT_FOLLOW_UPS.where(
        Rating.property_id == property_id, Rating.follow_up_status == query.status
    )
    rows = await context.db.execute(paginate(statement, query, Rating.created_at, Rating.id))
    replies = [FollowUpReply.model_validate(row) for row in rows]
    return build_page(replies, query, lambda reply: (reply.created_at, reply.rating_id))


async def close_follow_up(
    context: Context, caller: Caller, rating_id: UUID, note: str
) -> FollowUpReply:
    rating = await get_row(context.db, Rating, rating_id, lock=True)
    if rating.property_id is None or rating.follow_up_status is None:
        raise NotFoundError
    caller.require_manager(rating.property_id)
    if rating.follow_up_status is FollowUpStatus.CLOSED:
        raise FollowUpClosedError
    rating.follow_up_status = FollowUpStatus.CLOSED
    rating.follow_up_note = note
    rating.follow_up_closed_at = get_now()
    result = await context.db.execute(SELECT_FOLLOW_UPS.where(Rating.id == rating_id))
    return FollowUpReply.model_validate(result.one())
