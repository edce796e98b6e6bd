from fastapi import APIRouter

from tamiu.access.dependencies import Agent, PropertyId, SignedIn
from tamiu.context import RequestContext
from tamiu.teams.router import UserId
from tamiu.use_cases.deactivation import service

router = APIRouter(tags=["teams"])


@router.post("/properties/{propertyId}/team/{userId}/deactivate", status_code=204)
async def deactivate_team_member(
    context: RequestContext, caller: SignedIn, property_id: PropertyId, user_id: UserId
) -> None:
    """A manager deactivates anyone at the property; an agent, only its managers."""
    await service.deactivate_team_member(context, caller, property_id, user_id)


@router.post("/agents/{userId}/deactivate", status_code=204)
async def deactivate_agent(context: RequestContext, _caller: Agent, user_id: UserId) -> None:
    await service.deactivate_agent(context, user_id)


@router.post("/partners/{propertyId}/deactivate", status_code=204)
async def deactivate_partner(
    context: RequestContext, _caller: Agent, property_id: PropertyId
) -> None:
    await service.deactivate_property(context, property_id)


@router.post("/partners/{propertyId}/reactivate", status_code=204)
async def reactivate_partner(
    context: RequestContext, _caller: Agent, property_id: PropertyId
) -> None:
    await service.reactivate_property(context, property_id)
