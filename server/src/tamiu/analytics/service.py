from uuid import UUID

from sqlalchemy import Integer, cast, func

from tamiu.analytics.breakdowns import count_by_key, list_top_items, select_compared_counts
from tamiu.analytics.metrics import measure_service
from tamiu.analytics.periods import build_comparison, convert_to_wita
from tamiu.analytics.satisfaction import TREND_INTERVALS, compute_rating_trend, list_recent_comments
from tamiu.analytics.schemas import (
    AnalyticsRange,
    AnalyticsReply,
    CategoryCountReply,
    ChannelCountReply,
    HourCountReply,
    TagCountReply,
)
from tamiu.catalog.models import ServiceCategory
from tamiu.context import Context
from tamiu.ratings.models import Rating, RatingTag
from tamiu.service_requests.models import RequestChannel, ServiceRequest

HOURS_OF_DAY = range(24)
HOUR = cast(func.date_part("hour", convert_to_wita(ServiceRequest.created_at)), Integer).label(
    "hour"
)
TAG = func.unnest(Rating.tags).label("tag")


async def compute_analytics(
    context: Context, property_id: UUID, days: AnalyticsRange
) -> AnalyticsReply:
    comparison = build_comparison(days)
    current = comparison.current
    requests = select_compared_counts(ServiceRequest, property_id, comparison)
    ratings = select_compared_counts(Rating, property_id, comparison)
    return AnalyticsReply(
        first_day=comparison.first_day,
        last_day=comparison.last_day,
        current=await measure_service(context, property_id, current),
        previous=await measure_service(context, property_id, comparison.previous),
        categories=await count_by_key(
            context, requests, CategoryCountReply, ServiceRequest.category, ServiceCategory
        ),
        channels=await count_by_key(
            context, requests, ChannelCountReply, ServiceRequest.channel, RequestChannel
        ),
        hours=await count_by_key(context, requests, HourCountReply, HOUR, HOURS_OF_DAY),
        top_items=await list_top_items(context, property_id, comparison),
        rating_trend=await compute_rating_trend(
            context, property_id, current, TREND_INTERVALS[days]
        ),
        tags=await count_by_key(context, ratings, TagCountReply, TAG, RatingTag),
        comments=await list_recent_comments(context, property_id, current),
    )
