from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query, Response
from fastapi.responses import FileResponse

from tamiu.access.dependencies import Agent, SignedIn
from tamiu.context import RequestContext
from tamiu.core.etags import (
    NOT_MODIFIED_RESPONSES,
    IfNoneMatch,
    build_tagged_response,
    compute_etag,
    matches_etag,
)
from tamiu.core.pagination import Page, build_single_page
from tamiu.events import service
from tamiu.events.models import Event
from tamiu.events.schemas import EventInput, EventRangeQuery, EventReply
from tamiu.media.schemas import PhotoSize
from tamiu.media.service import serve_photo

router = APIRouter(tags=["events"])

EventId = Annotated[UUID, Path(alias="eventId")]


@router.get("/events", response_model=Page[EventReply], responses=NOT_MODIFIED_RESPONSES)
async def list_events(
    context: RequestContext,
    caller: SignedIn,
    query: Annotated[EventRangeQuery, Query()],
    if_none_match: IfNoneMatch = "",
) -> Response:
    """The occurrences that overlap the range, by start. A daily event is listed once."""
    json_body = build_single_page(await service.list_occurrences(context, query)).model_dump_json()
    etag = compute_etag(json_body)
    return build_tagged_response(etag, None if matches_etag(if_none_match, etag) else json_body)


@router.get("/events/all")
async def list_all_events(context: RequestContext, caller: Agent) -> Page[EventReply]:
    """Each event once, hidden and ended ones too, for the editor."""
    return build_single_page(await service.list_all_events(context))


@router.post("/events", status_code=201)
async def create_event(context: RequestContext, caller: Agent, values: EventInput) -> EventReply:
    return await service.save_event(context, caller, Event(), values)


@router.put("/events/{eventId}")
async def update_event(
    context: RequestContext, caller: Agent, event_id: EventId, values: EventInput
) -> EventReply:
    event = await service.get_event(context, caller, event_id)
    return await service.save_event(context, caller, event, values)


@router.get("/events/{eventId}/photo", response_class=FileResponse)
async def get_event_photo(
    context: RequestContext, caller: SignedIn, event_id: EventId, size: PhotoSize = PhotoSize.FULL
) -> FileResponse:
    event = await service.get_event(context, caller, event_id)
    return serve_photo(context, event.photo_id, size)
