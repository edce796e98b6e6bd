"""The headline figures of one period, which compliance reports also quote."""

from uuid import UUID

from sqlalchemy import Integer, cast, func, select, true

from tamiu.analytics.periods import Period
from tamiu.analytics.schemas import ServiceMetricsReply
from tamiu.context import Context
from tamiu.core.clock import get_now
from tamiu.ratings.models import Rating
from tamiu.service_requests.models import RequestStatus, ServiceRequest


async def measure_service(
    context: Context, property_id: UUID, period: Period
) -> ServiceMetricsReply:
    """A request counts in the period of its creation, and a rating in that of its submission."""
    response_seconds = func.date_part(
        "epoch", ServiceRequest.accepted_at - ServiceRequest.created_at
    )
    wait_ended_at = func.coalesce(ServiceRequest.accepted_at, ServiceRequest.closed_at, get_now())
    is_overdue = wait_ended_at > ServiceRequest.overdue_at
    is_never_accepted = ServiceRequest.accepted_at.is_(None) & (
        (ServiceRequest.status != RequestStatus.CANCELLED) | is_overdue
    )
    # Null until completion, and the average skips nulls.
    is_on_time = ServiceRequest.completed_at <= ServiceRequest.promised_at

    request_metrics = (
        select(
            func.count().label("request_count"),
            func.percentile_cont(0.5)
            .within_group(response_seconds)
            .label("median_response_seconds"),
            func.count().filter(is_overdue).label("overdue_count"),
            func.count().filter(is_never_accepted).label("never_accepted_count"),
            func.avg(cast(is_on_time, Integer)).label("on_time_rate"),
        )
        .where(
            ServiceRequest.property_id == property_id, period.contains(ServiceRequest.created_at)
        )
        .subquery()
    )
    rating_metrics = (
        select(func.avg(Rating.stars).label("average_rating"), func.count().label("rating_count"))
        .where(Rating.property_id == property_id, period.contains(Rating.created_at))
        .subquery()
    )
    result = await context.db.execute(
        select(request_metrics, rating_metrics).join_from(request_metrics, rating_metrics, true())
    )
    return ServiceMetricsReply.model_validate(result.one())
