from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from tamiu.access.dependencies import PropertyId, PropertyManager, SignedIn
from tamiu.context import RequestContext
from tamiu.core.pagination import Page
from tamiu.ratings import follow_ups, service
from tamiu.ratings.schemas import (
    CloseFollowUpInput,
    FollowUpQuery,
    FollowUpReply,
    RatingInput,
    RatingReply,
)

router = APIRouter(tags=["ratings"])


@router.post("/ratings", status_code=201)
async def create_rating(
    context: RequestContext, caller: SignedIn, body: RatingInput
) -> RatingReply:
    return RatingReply.model_validate(await service.create_rating(context, caller, body))


@router.get("/properties/{propertyId}/follow-ups")
async def list_follow_ups(
    context: RequestContext,
    _caller: PropertyManager,
    property_id: PropertyId,
    query: Annotated[FollowUpQuery, Query()],
) -> Page[FollowUpReply]:
    return await follow_ups.list_follow_ups(context, property_id, query)


@router.post("/follow-ups/{ratingId}/close")
async def close_follow_up(
    context: RequestContext,
    caller: SignedIn,
    rating_id: Annotated[UUID, Path(alias="ratingId")],
    body: CloseFollowUpInput,
) -> FollowUpReply:
    return await follow_ups.close_follow_up(context, caller, rating_id, body.note)
