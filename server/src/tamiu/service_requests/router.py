from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query
from fastapi.responses import FileResponse

from tamiu.access.dependencies import PropertyId, PropertyStaff, SignedIn
from tamiu.context import RequestContext
from tamiu.core.pagination import Page, PageQuery, build_single_page
from tamiu.media.schemas import PhotoSize
from tamiu.media.service import serve_photo
from tamiu.service_requests import activity, assignment, creation, queries, queue, transitions
from tamiu.service_requests.reject_reasons import REJECT_PRESET_TEXTS
from tamiu.service_requests.schemas import (
    AssignmentInput,
    ManualRequestInput,
    QueueQuery,
    RejectReasonReply,
    RequestActivityReply,
    RequestNoteInput,
    RequestNoteReply,
    ServiceRequestInput,
    ServiceRequestReply,
    StatementReply,
    TransitionInput,
)
from tamiu.stays.access import get_visible_stay
from tamiu.stays.router import StayId

router = APIRouter(tags=["service requests"])

RequestId = Annotated[UUID, Path(alias="requestId")]


@router.post("/service-requests", status_code=201)
async def create_service_request(
    context: RequestContext, caller: SignedIn, body: ServiceRequestInput
) -> ServiceRequestReply:
    """A replay of `clientId` returns the original request in its current state."""
    attempt = creation.create_guest_request(context, caller, body)
    return await creation.replay_on_refusal(context, caller, body, attempt)


@router.post("/properties/{propertyId}/service-requests", status_code=201)
async def create_manual_request(
    context: RequestContext,
    caller: PropertyStaff,
    property_id: PropertyId,
    body: ManualRequestInput,
) -> ServiceRequestReply:
    attempt = creation.create_manual_request(context, caller, property_id, body)
    return await creation.replay_on_refusal(context, caller, body, attempt)


@router.get("/properties/{propertyId}/service-requests")
async def list_request_queue(
    context: RequestContext,
    _caller: PropertyStaff,
    property_id: PropertyId,
    query: Annotated[QueueQuery, Query()],
) -> Page[ServiceRequestReply]:
    """Overdue requests pass every filter of the open queue, and come first on their page."""
    return await queue.list_queue(context, property_id, query)


@router.get("/stays/{stayId}/service-requests")
async def list_stay_requests(
    context: RequestContext, caller: SignedIn, stay_id: StayId, query: Annotated[PageQuery, Query()]
) -> Page[ServiceRequestReply]:
    await get_visible_stay(context, caller, stay_id)
    return await queries.list_stay_requests(context, stay_id, query)


@router.get("/stays/{stayId}/statement")
async def get_stay_statement(
    context: RequestContext, caller: SignedIn, stay_id: StayId
) -> StatementReply:
    await get_visible_stay(context, caller, stay_id)
    return await queries.get_statement(context, stay_id)


@router.get("/service-requests/{requestId}")
async def get_service_request(
    context: RequestContext, caller: SignedIn, request_id: RequestId
) -> ServiceRequestReply:
    return await queries.get_visible_request(context, caller, request_id)


@router.get("/service-requests/{requestId}/photo", response_class=FileResponse)
async def get_service_request_photo(
    context: RequestContext,
    caller: SignedIn,
    request_id: RequestId,
    size: PhotoSize = PhotoSize.FULL,
) -> FileResponse:
    request = await queries.get_visible_request(context, caller, request_id)
    return serve_photo(context, request.photo.id if request.photo else None, size)


@router.post("/service-requests/{requestId}/transitions")
async def transition_service_request(
    context: RequestContext, caller: SignedIn, request_id: RequestId, body: TransitionInput
) -> ServiceRequestReply:
    """A move that the status no longer allows is 409, with the request in `current`."""
    return await transitions.transition_request(context, caller, request_id, body)


@router.put("/service-requests/{requestId}/assignee")
async def assign_service_request(
    context: RequestContext, caller: SignedIn, request_id: RequestId, body: AssignmentInput
) -> ServiceRequestReply:
    request = await queries.get_visible_request(context, caller, request_id)
    caller.require_staff(request.property_id)
    return await assignment.assign_request(context, caller, request, body.assignee_id)


@router.get("/service-requests/{requestId}/activity")
async def get_request_activity(
    context: RequestContext, caller: SignedIn, request_id: RequestId
) -> RequestActivityReply:
    request = await queries.get_visible_request(context, caller, request_id)
    caller.require_staff(request.property_id)
    return await activity.get_activity(context, request_id)


@router.post("/service-requests/{requestId}/notes", status_code=201)
async def add_request_note(
    context: RequestContext, caller: SignedIn, request_id: RequestId, body: RequestNoteInput
) -> RequestNoteReply:
    request = await queries.get_visible_request(context, caller, request_id)
    caller.require_staff(request.property_id)
    return await activity.add_note(context, caller, request, body.body)


@router.get("/reject-reasons")
async def list_reject_reasons(_caller: SignedIn) -> Page[RejectReasonReply]:
    return build_single_page(
        [RejectReasonReply(preset=key, text=text) for key, text in REJECT_PRESET_TEXTS.items()]
    )
