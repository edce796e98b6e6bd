from fastapi import APIRouter

from tamiu.access.dependencies import PropertyId, PropertyManager
from tamiu.context import RequestContext
from tamiu.property_settings import service
from tamiu.property_settings.schemas import PropertySettingsInput, PropertySettingsReply

router = APIRouter(prefix="/properties/{propertyId}/settings", tags=["properties"])


@router.get("")
async def get_property_settings(
    context: RequestContext, _caller: PropertyManager, property_id: PropertyId
) -> PropertySettingsReply:
    return await service.get_settings(context, property_id)


@router.put("")
async def update_property_settings(
    context: RequestContext,
    caller: PropertyManager,
    property_id: PropertyId,
    body: PropertySettingsInput,
) -> PropertySettingsReply:
    return await service.update_settings(context, caller, property_id, body)
