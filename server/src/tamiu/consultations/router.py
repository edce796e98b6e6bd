from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from tamiu.access.dependencies import Agent, PropertyId, PropertyManager, SignedIn
from tamiu.consultations import service
from tamiu.consultations.schemas import (
    ConsultationInput,
    ConsultationQuery,
    ConsultationReply,
    ConsultationTransitionInput,
)
from tamiu.context import RequestContext
from tamiu.core.pagination import Page

router = APIRouter(tags=["consultations"])


@router.get("/consultations")
async def list_all_consultations(
    context: RequestContext, _caller: Agent, query: Annotated[ConsultationQuery, Query()]
) -> Page[ConsultationReply]:
    return await service.list_consultations(context, query)


@router.get("/properties/{propertyId}/consultations")
async def list_property_consultations(
    context: RequestContext,
    _caller: PropertyManager,
    property_id: PropertyId,
    query: Annotated[ConsultationQuery, Query()],
) -> Page[ConsultationReply]:
    return await service.list_consultations(context, query, property_id)


@router.post("/properties/{propertyId}/consultations", status_code=201)
async def request_consultation(
    context: RequestContext,
    caller: PropertyManager,
    property_id: PropertyId,
    body: ConsultationInput,
) -> ConsultationReply:
    return await service.request_consultation(context, caller, property_id, body)


@router.post("/consultations/{consultationId}/transitions")
async def transition_consultation(
    context: RequestContext,
    caller: SignedIn,
    consultation_id: Annotated[UUID, Path(alias="consultationId")],
    body: ConsultationTransitionInput,
) -> ConsultationReply:
    return await service.transition_consultation(context, caller, consultation_id, body)
