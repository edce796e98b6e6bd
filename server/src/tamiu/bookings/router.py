from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from tamiu.access.dependencies import Agent, SignedIn
from tamiu.bookings import creation, queries, service
from tamiu.bookings.estimates import estimate_route
from tamiu.bookings.quotes import compute_quote
from tamiu.bookings.schemas import (
    BookingCancellationInput,
    BookingConfirmationInput,
    BookingInput,
    BookingPlanInput,
    BookingPriceInput,
    BookingQueueCountsReply,
    BookingQueueQuery,
    BookingQuoteInput,
    BookingQuoteReply,
    BookingReply,
    BookingSummaryReply,
    MedicalBookingInput,
    ProviderRatingReply,
    TransferEstimateInput,
    TransferEstimateReply,
)
from tamiu.context import RequestContext
from tamiu.core.pagination import Page, PageQuery, build_single_page

router = APIRouter(tags=["bookings"])

BookingId = Annotated[UUID, Path(alias="bookingId")]


@router.post("/transfer-estimates")
async def estimate_transfer(
    context: RequestContext, _caller: SignedIn, body: TransferEstimateInput
) -> TransferEstimateReply:
    return (await estimate_route(context, body.pickup, body.drop_off)).estimate


@router.post("/booking-quotes")
async def quote_booking(
    context: RequestContext, _caller: SignedIn, body: BookingQuoteInput
) -> BookingQuoteReply:
    return await compute_quote(context, body)


@router.post("/bookings", status_code=201)
async def create_booking(
    context: RequestContext, caller: SignedIn, body: BookingInput
) -> BookingReply:
    return await creation.create_booking(context, caller, body)


@router.post("/medical-bookings", status_code=201)
async def create_medical_booking(
    context: RequestContext, agent: Agent, body: MedicalBookingInput
) -> BookingReply:
    return await creation.create_medical_booking(context, agent, body)


@router.get("/bookings")
async def list_own_bookings(
    context: RequestContext, caller: SignedIn, query: Annotated[PageQuery, Query()]
) -> Page[BookingReply]:
    return await queries.list_own_bookings(context, caller, query)


@router.get("/booking-queue")
async def list_booking_queue(
    context: RequestContext, _agent: Agent, query: Annotated[BookingQueueQuery, Query()]
) -> Page[BookingSummaryReply]:
    return await queries.list_queue(context, query)


@router.get("/booking-queue/counts")
async def count_booking_queues(context: RequestContext, _agent: Agent) -> BookingQueueCountsReply:
    return await queries.count_queues(context)


@router.get("/provider-ratings")
async def list_provider_ratings(
    context: RequestContext, _agent: Agent
) -> Page[ProviderRatingReply]:
    return build_single_page(await queries.list_provider_ratings(context))


@router.get("/bookings/{bookingId}")
async def get_booking(
    context: RequestContext, caller: SignedIn, booking_id: BookingId
) -> BookingReply:
    return await queries.get_booking(context, caller, booking_id)


@router.put("/bookings/{bookingId}")
async def edit_booking(
    context: RequestContext, agent: Agent, booking_id: BookingId, body: BookingPlanInput
) -> BookingReply:
    return await service.edit_booking(context, agent, booking_id, body)


@router.post("/bookings/{bookingId}/quote")
async def requote_booking(
    context: RequestContext, agent: Agent, booking_id: BookingId, body: BookingPriceInput
) -> BookingReply:
    return await service.requote_booking(context, agent, booking_id, body.quote_idr)


@router.post("/bookings/{bookingId}/confirmation")
async def confirm_booking(
    context: RequestContext, agent: Agent, booking_id: BookingId, body: BookingConfirmationInput
) -> BookingReply:
    return await service.confirm_booking(context, agent, booking_id, body)


@router.post("/bookings/{bookingId}/completion")
async def complete_booking(
    context: RequestContext, agent: Agent, booking_id: BookingId
) -> BookingReply:
    return await service.complete_booking(context, agent, booking_id)


@router.post("/bookings/{bookingId}/cancellation")
async def cancel_booking(
    context: RequestContext, caller: SignedIn, booking_id: BookingId, body: BookingCancellationInput
) -> BookingReply:
    return await service.cancel_booking(context, caller, booking_id, body.reason)
