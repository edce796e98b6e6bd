from fastapi import APIRouter

from tamiu.access.dependencies import PropertyId, PropertyManager
from tamiu.context import RequestContext
from tamiu.overview import service
from tamiu.overview.schemas import OverviewReply

router = APIRouter(tags=["properties"])


@router.get("/properties/{propertyId}/overview")
async def get_overview(
    context: RequestContext, _caller: PropertyManager, property_id: PropertyId
) -> OverviewReply:
    return await service.get_overview(context, property_id)
