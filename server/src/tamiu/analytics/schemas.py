from datetime import date, datetime
from enum import IntEnum
from uuid import UUID

from tamiu.catalog.models import ServiceCategory
from tamiu.core.schemas import ApiModel
from tamiu.ratings.models import RatingTag
from tamiu.service_requests.models import RequestChannel
from tamiu.service_requests.schemas import RequestLineReply


class AnalyticsRange(IntEnum):
    WEEK = 7
    MONTH = 30
    QUARTER = 90


class AnalyticsQuery(ApiModel):
    days: AnalyticsRange = AnalyticsRange.MONTH


class ServiceMetricsReply(ApiModel):
    """A median, rate or average is null when the period has nothing to measure."""

    request_count: int
    median_response_seconds: float | None
    # Not accepted within the SLA, whatever happened afterwards.
    overdue_count: int
    # What the median leaves out, except requests that the guest cancelled within the SLA.
    never_accepted_count: int
    # The share of completed requests that met their promised time, from 0 to 1.
    on_time_rate: float | None
    average_rating: float | None
    rating_count: int


class ComparedCountReply(ApiModel):
    count: int
    previous_count: int


class CategoryCountReply(ComparedCountReply):
    category: ServiceCategory


class ChannelCountReply(ComparedCountReply):
    channel: RequestChannel


class HourCountReply(ComparedCountReply):
    hour: int


class TagCountReply(ComparedCountReply):
    tag: RatingTag


class TopItemReply(ComparedCountReply):
    """The counts are of requests. `line` is the item as it was last ordered."""

    line: RequestLineReply


class RatingTrendPointReply(ApiModel):
    first_day: date
    last_day: date
    average_rating: float
    rating_count: int


class RatingCommentReply(ApiModel):
    id: UUID
    stars: int
    comment: str
    room: str
    category: ServiceCategory
    created_at: datetime


class AnalyticsReply(ApiModel):
    first_day: date
    last_day: date
    current: ServiceMetricsReply
    previous: ServiceMetricsReply
    categories: list[CategoryCountReply]
    channels: list[ChannelCountReply]
    # The 24 hours of the WITA day, in order.
    hours: list[HourCountReply]
    top_items: list[TopItemReply]
    # Leaves out the intervals that have no rating.
    rating_trend: list[RatingTrendPointReply]
    tags: list[TagCountReply]
    comments: list[RatingCommentReply]
