"""Builds replies. An invoice past its deadline reads as expired before the job records that."""

from collections.abc import Mapping
from datetime import datetime
from typing import Any

from tamiu.bookings.enums import InvoiceStatus, PaymentStatus
from tamiu.bookings.invoices.transitions import is_past_due
from tamiu.bookings.models import BookingEvent, Invoice, TravelBooking
from tamiu.bookings.schemas import (
    BookingEventReply,
    BookingProviderReply,
    BookingReply,
    BookingSummaryReply,
    InvoiceReply,
)
from tamiu.core.clock import get_now
from tamiu.service_requests.replies import RATING_WINDOW

SUMMARY_COLUMN_NAMES = [name for name in BookingSummaryReply.model_fields if name != "guest_name"]


def apply_payment_deadline(values: Mapping[Any, Any]) -> Mapping[Any, Any]:
    due_at = values["payment_due_at"]
    if due_at is None or due_at > get_now():
        return values
    return {**values, "payment_status": PaymentStatus.EXPIRED, "payment_due_at": None}


def build_summary_reply(values: Mapping[Any, Any]) -> BookingSummaryReply:
    return BookingSummaryReply.model_validate(apply_payment_deadline(values))


def build_invoice_reply(invoice: Invoice) -> InvoiceReply:
    reply = InvoiceReply.model_validate(invoice)
    if is_past_due(invoice):
        reply.status = InvoiceStatus.EXPIRED
    return reply


def build_event_reply(event: BookingEvent) -> BookingEventReply:
    return BookingEventReply(
        sequence=event.sequence,
        kind=event.kind,
        actor_name=event.actor.name if event.actor else None,
        amount_idr=event.amount_idr,
        reason=event.reason,
        created_at=event.created_at,
    )


def build_provider_reply(booking: TravelBooking) -> BookingProviderReply | None:
    if booking.provider is None:
        return None
    return BookingProviderReply(
        id=booking.provider.id,
        name=booking.provider.name,
        is_vetted=booking.provider.verified_at is not None,
        is_certified=booking.provider.has_verified_certificate,
        contact_name=booking.contact_name,
        contact_phone=booking.contact_phone,
        plate=booking.plate,
    )


def compute_rating_deadline(booking: TravelBooking) -> datetime | None:
    if booking.completed_at is None or booking.rating_stars is not None:
        return None
    return booking.completed_at + RATING_WINDOW


def build_booking_reply(booking: TravelBooking) -> BookingReply:
    summary = {name: getattr(booking, name) for name in SUMMARY_COLUMN_NAMES}
    return BookingReply.model_validate(
        {
            **apply_payment_deadline(summary),
            "guest_name": booking.guest.name,
            "stay_id": booking.stay_id,
            "note": booking.note,
            "estimate": booking.estimate,
            "provider": build_provider_reply(booking),
            "invoices": [build_invoice_reply(invoice) for invoice in booking.invoices],
            "events": [build_event_reply(event) for event in booking.events],
            "rateable_until": compute_rating_deadline(booking),
            "rating_stars": booking.rating_stars,
        }
    )
