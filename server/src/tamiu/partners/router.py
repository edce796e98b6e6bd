from typing import Annotated

from fastapi import APIRouter, Query

from tamiu.access.dependencies import Agent, PropertyId
from tamiu.context import RequestContext
from tamiu.core.pagination import Page
from tamiu.core.rows import get_row
from tamiu.partners import service
from tamiu.partners.schemas import PartnerInput, PartnerQuery, PartnerReply
from tamiu.properties.models import Property

router = APIRouter(prefix="/partners", tags=["partners"])


@router.get("")
async def list_partners(
    context: RequestContext, _caller: Agent, query: Annotated[PartnerQuery, Query()]
) -> Page[PartnerReply]:
    return await service.list_partners(context, query)


@router.post("", status_code=201)
async def create_partner(
    context: RequestContext, _caller: Agent, body: PartnerInput
) -> PartnerReply:
    return await service.save_partner(context, Property(), body)


@router.get("/{propertyId}")
async def get_partner(
    context: RequestContext, _caller: Agent, property_id: PropertyId
) -> PartnerReply:
    return await service.get_partner(context, property_id)


@router.put("/{propertyId}")
async def update_partner(
    context: RequestContext, _caller: Agent, property_id: PropertyId, body: PartnerInput
) -> PartnerReply:
    partner = await get_row(context.db, Property, property_id)
    return await service.save_partner(context, partner, body)
