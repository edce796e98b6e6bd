"""The rating trend and what guests wrote. Booking ratings have no property, so none is here."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select

from tamiu.analytics.periods import Period
from tamiu.analytics.schemas import AnalyticsRange, RatingCommentReply, RatingTrendPointReply
from tamiu.context import Context
from tamiu.core.clock import get_wita_date
from tamiu.ratings.models import Rating
from tamiu.service_requests.models import ServiceRequest

COMMENT_COUNT = 10
TREND_INTERVALS = {
    AnalyticsRange.WEEK: timedelta(days=1),
    AnalyticsRange.MONTH: timedelta(days=3),
    AnalyticsRange.QUARTER: timedelta(days=9),
}


async def compute_rating_trend(
    context: Context, property_id: UUID, period: Period, interval: timedelta
) -> list[RatingTrendPointReply]:
    interval_start = func.date_bin(interval, Rating.created_at, period.start_at).label("start_at")
    rows = await context.db.execute(
        select(interval_start, func.avg(Rating.stars), func.count())
        .where(Rating.property_id == property_id, period.contains(Rating.created_at))
        .group_by(interval_start)
        .order_by(interval_start)
    )
    return [
        RatingTrendPointReply(
            first_day=get_wita_date(start_at),
            last_day=get_wita_date(start_at + interval) - timedelta(days=1),
            average_rating=average_rating,
            rating_count=rating_count,
        )
        for start_at, average_rating, rating_count in rows
    ]


async def list_recent_comments(
    context: Context, property_id: UUID, period: Period
) -> list[RatingCommentReply]:
    rows = await context.db.execute(
        select(
            Rating.id,
            Rating.stars,
            Rating.comment,
            Rating.created_at,
            ServiceRequest.room,
            ServiceRequest.category,
        )
        .join_from(Rating, ServiceRequest)
        .where(
            Rating.property_id == property_id,
            period.contains(Rating.created_at),
            Rating.comment != "",
        )
        .order_by(Rating.created_at.desc())
        .limit(COMMENT_COUNT)
    )
    return list(map(RatingCommentReply.model_validate, rows))
