from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from tamiu.access.dependencies import Agent, SignedIn
from tamiu.bookings.invoices import service
from tamiu.bookings.router import BookingId
from tamiu.bookings.schemas import BookingReply, PaymentLinkReply, PaymentRejectionInput
from tamiu.context import RequestContext

router = APIRouter(tags=["invoices"])

InvoiceId = Annotated[UUID, Path(alias="invoiceId")]


@router.post("/bookings/{bookingId}/payment")
async def start_payment(
    context: RequestContext, caller: SignedIn, booking_id: BookingId
) -> PaymentLinkReply:
    return await service.start_payment(context, caller, booking_id)


@router.post("/invoices/{invoiceId}/receipt")
async def record_invoice_receipt(
    context: RequestContext, agent: Agent, invoice_id: InvoiceId
) -> BookingReply:
    return await service.record_receipt(context, agent, invoice_id)


@router.post("/invoices/{invoiceId}/rejection")
async def reject_invoice_payment(
    context: RequestContext, agent: Agent, invoice_id: InvoiceId, body: PaymentRejectionInput
) -> BookingReply:
    return await service.reject_payment(context, agent, invoice_id, body.reason)


@router.post("/invoices/{invoiceId}/refund")
async def record_invoice_refund(
    context: RequestContext, agent: Agent, invoice_id: InvoiceId
) -> BookingReply:
    return await service.record_refund(context, agent, invoice_id)
