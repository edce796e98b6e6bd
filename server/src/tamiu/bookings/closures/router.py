from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from tamiu.access.dependencies import Agent, SignedIn
from tamiu.bookings.closures import service
from tamiu.bookings.closures.schemas import ServiceClosureInput, ServiceClosureReply
from tamiu.context import RequestContext
from tamiu.core.pagination import Page, build_single_page

router = APIRouter(prefix="/service-closures", tags=["closures"])

ClosureId = Annotated[UUID, Path(alias="closureId")]


@router.get("")
async def list_service_closures(
    context: RequestContext, caller: SignedIn
) -> Page[ServiceClosureReply]:
    return build_single_page(await service.list_closures(context, caller))


@router.post("", status_code=201)
async def create_service_closure(
    context: RequestContext, _agent: Agent, body: ServiceClosureInput
) -> ServiceClosureReply:
    return await service.create_closure(context, body)


@router.put("/{closureId}")
async def update_service_closure(
    context: RequestContext, _agent: Agent, closure_id: ClosureId, body: ServiceClosureInput
) -> ServiceClosureReply:
    return await service.update_closure(context, closure_id, body)
