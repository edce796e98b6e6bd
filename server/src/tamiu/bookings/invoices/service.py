import hmac
from uuid import UUID

from sqlalchemy import ColumnElement, select

from tamiu.access.caller import Caller
from tamiu.bookings.invoices import transitions
from tamiu.bookings.models import Invoice, TravelBooking
from tamiu.bookings.repository import load_booking, lock_booking, save_booking
from tamiu.bookings.schemas import BookingReply, PaymentLinkReply
from tamiu.context import Context
from tamiu.core.errors import NotFoundError
from tamiu.core.hashing import hash_secret
from tamiu.core.settings import Settings

INVOICE_ID_LENGTH = 32


def build_payment_token(settings: Settings, invoice_id: UUID) -> str:
    """The invoice's id and a signature of it, so that no token has to be stored."""
    return invoice_id.hex + hash_secret(settings, f"invoice:{invoice_id}")


def parse_payment_token(settings: Settings, token: str) -> UUID:
    try:
        invoice_id = UUID(token[:INVOICE_ID_LENGTH])
    except ValueError as error:
        raise NotFoundError from error
    if not hmac.compare_digest(token.encode(), build_payment_token(settings, invoice_id).encode()):
        raise NotFoundError
    return invoice_id


def has_invoice(invoice_id: UUID) -> ColumnElement[bool]:
    booking_id = select(Invoice.booking_id).where(Invoice.id == invoice_id).scalar_subquery()
    return TravelBooking.id == booking_id


def get_invoice(booking: TravelBooking, invoice_id: UUID) -> Invoice:
    return next(invoice for invoice in booking.invoices if invoice.id == invoice_id)


async def load_invoice(context: Context, invoice_id: UUID) -> tuple[TravelBooking, Invoice]:
    booking = await load_booking(context, has_invoice(invoice_id))
    return booking, get_invoice(booking, invoice_id)


async def lock_invoice(context: Context, invoice_id: UUID) -> tuple[TravelBooking, Invoice]:
    booking = await lock_booking(context, has_invoice(invoice_id))
    return booking, get_invoice(booking, invoice_id)


async def start_payment(context: Context, caller: Caller, booking_id: UUID) -> PaymentLinkReply:
    booking = await lock_booking(
        context, TravelBooking.id == booking_id, TravelBooking.user_id == caller.user_id
    )
    invoice = transitions.ensure_payable_invoice(booking, caller.user_id)
    token = build_payment_token(context.settings, invoice.id)
    return PaymentLinkReply(
        invoice_id=invoice.id,
        path=context.adapters.payment_page.build_path(token),
        booking=await save_booking(context, booking),
    )


async def report_payment(context: Context, invoice_id: UUID) -> None:
    booking, invoice = await lock_invoice(context, invoice_id)
    transitions.report_payment(booking, invoice)
    await save_booking(context, booking)


async def record_receipt(context: Context, agent: Caller, invoice_id: UUID) -> BookingReply:
    booking, invoice = await lock_invoice(context, invoice_id)
    transitions.record_receipt(booking, invoice, agent.user_id)
    return await save_booking(context, booking)


async def reject_payment(
    context: Context, agent: Caller, invoice_id: UUID, reason: str
) -> BookingReply:
    booking, invoice = await lock_invoice(context, invoice_id)
    transitions.reject_payment(booking, invoice, agent.user_id, reason)
    return await save_booking(context, booking)


async def record_refund(context: Context, agent: Caller, invoice_id: UUID) -> BookingReply:
    booking, invoice = await lock_invoice(context, invoice_id)
    transitions.record_refund(booking, invoice, agent.user_id)
    return await save_booking(context, booking)
