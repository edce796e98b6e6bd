from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from tamiu.access.dependencies import Agent, PropertyId, PropertyManager
from tamiu.context import RequestContext
from tamiu.properties.models import StaffRole
from tamiu.teams import service
from tamiu.teams.schemas import StaffRoleInput, TeamReply

router = APIRouter(tags=["teams"])

UserId = Annotated[UUID, Path(alias="userId")]


@router.get("/properties/{propertyId}/team")
async def get_property_team(
    context: RequestContext, _caller: PropertyManager, property_id: PropertyId
) -> TeamReply:
    return await service.get_property_team(context, property_id, list(StaffRole))


@router.put("/properties/{propertyId}/team/{userId}/role", status_code=204)
async def set_staff_role(
    context: RequestContext,
    _caller: PropertyManager,
    property_id: PropertyId,
    user_id: UserId,
    body: StaffRoleInput,
) -> None:
    await service.set_staff_role(context, property_id, user_id, body.role)


@router.get("/partners/{propertyId}/managers")
async def get_partner_managers(
    context: RequestContext, _caller: Agent, property_id: PropertyId
) -> TeamReply:
    return await service.get_property_team(context, property_id, [StaffRole.MANAGER])


@router.get("/agents")
async def get_agent_team(context: RequestContext, _caller: Agent) -> TeamReply:
    return await service.get_agent_team(context)
