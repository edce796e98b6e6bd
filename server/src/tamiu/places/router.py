from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Response
from fastapi.responses import FileResponse

from tamiu.access.dependencies import Agent, SignedIn
from tamiu.context import RequestContext
from tamiu.core.etags import (
    NOT_MODIFIED_RESPONSES,
    IfNoneMatch,
    build_tagged_response,
    matches_etag,
)
from tamiu.core.pagination import Page, build_single_page
from tamiu.media.schemas import PhotoSize
from tamiu.media.service import serve_photo
from tamiu.places import service
from tamiu.places.models import Place
from tamiu.places.schemas import PlaceInput, PlaceReply

router = APIRouter(tags=["places"])

PlaceId = Annotated[UUID, Path(alias="placeId")]


@router.get("/places", response_model=Page[PlaceReply], responses=NOT_MODIFIED_RESPONSES)
async def list_places(
    context: RequestContext, caller: SignedIn, if_none_match: IfNoneMatch = ""
) -> Response:
    """Every visible place in one reply, since the app searches and sorts them offline."""
    # Read before the list: a concurrent edit then costs one more download, never a stale cache.
    etag = await service.get_list_etag(context)
    if matches_etag(if_none_match, etag):
        return build_tagged_response(etag, None)
    return build_tagged_response(etag, await service.get_list_json(context, etag))


@router.get("/places/all")
async def list_all_places(context: RequestContext, caller: Agent) -> Page[PlaceReply]:
    """Hidden places too, for the editor."""
    return build_single_page(await service.list_places(context, include_hidden=True))


@router.post("/places", status_code=201)
async def create_place(context: RequestContext, caller: Agent, values: PlaceInput) -> PlaceReply:
    return await service.save_place(context, caller, Place(), values)


@router.put("/places/{placeId}")
async def update_place(
    context: RequestContext, caller: Agent, place_id: PlaceId, values: PlaceInput
) -> PlaceReply:
    place = await service.get_place(context, caller, place_id)
    return await service.save_place(context, caller, place, values)


@router.get("/places/{placeId}/photo", response_class=FileResponse)
async def get_place_photo(
    context: RequestContext, caller: SignedIn, place_id: PlaceId, size: PhotoSize = PhotoSize.FULL
) -> FileResponse:
    place = await service.get_place(context, caller, place_id)
    return serve_photo(context, place.photo_id, size)
