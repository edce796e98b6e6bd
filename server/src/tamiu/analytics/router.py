from typing import Annotated

from fastapi import APIRouter, Query

from tamiu.access.dependencies import PropertyId, PropertyManager
from tamiu.analytics.schemas import AnalyticsQuery, AnalyticsReply
from tamiu.analytics.service import compute_analytics
from tamiu.context import RequestContext

router = APIRouter(tags=["analytics"])


@router.get("/properties/{propertyId}/analytics")
async def get_analytics(
    context: RequestContext,
    _caller: PropertyManager,
    property_id: PropertyId,
    query: Annotated[AnalyticsQuery, Query()],
) -> AnalyticsReply:
    return await compute_analytics(context, property_id, query.days)
