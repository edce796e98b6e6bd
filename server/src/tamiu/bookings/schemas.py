from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from tamiu.bookings.details import TravelDetails
from tamiu.bookings.enums import (
    BookingEventKind,
    BookingQueue,
    BookingStatus,
    BookingType,
    InvoiceStatus,
    PaymentStatus,
)
from tamiu.core.geography import BaliCoordinates
from tamiu.core.i18n import LocalizedText
from tamiu.core.pagination import PageQuery
from tamiu.core.schemas import ApiModel, Instant, Name, Phone, Rupiah, TextLimits

PartySize = Annotated[int, Field(strict=True, ge=1, le=40)]
BookingNote = Annotated[str, TextLimits(500)]


class TransferEstimateInput(ApiModel):
    pickup: BaliCoordinates
    drop_off: BaliCoordinates


class TransferEstimateReply(ApiModel):
    # By road, or in a straight line when the route needs a boat.
    distance_km: float
    min_duration_minutes: int | None
    max_duration_minutes: int | None
    is_approximate: bool
    needs_boat: bool


class BookingQuoteInput(ApiModel):
    """Without `startAt` the price is given before a time is chosen."""

    start_at: Instant | None = None
    party_size: PartySize
    details: TravelDetails


class BookingQuoteReply(ApiModel):
    # Null when no tariff applies and an agent will quote.
    quote_idr: int | None
    product_name: LocalizedText | None
    estimate: TransferEstimateReply | None


class BookingPlanInput(BookingQuoteInput):
    start_at: Instant
    note: BookingNote = ""


class BookingInput(BookingPlanInput):
    client_id: UUID
    stay_id: UUID
    # The price that the guest saw. A higher price is refused.
    expected_quote_idr: Rupiah | None = None


class MedicalBookingInput(ApiModel):
    client_id: UUID
    thread_id: UUID
    # Null means now.
    start_at: Instant | None = None
    party_size: PartySize = 1
    note: BookingNote = ""


class BookingPriceInput(ApiModel):
    quote_idr: Rupiah


class BookingConfirmationInput(ApiModel):
    provider_id: UUID
    contact_name: Name
    contact_phone: Phone
    plate: Annotated[str, TextLimits(16), AfterValidator(str.upper)] = ""


class BookingCancellationInput(ApiModel):
    reason: BookingNote = ""


class PaymentRejectionInput(ApiModel):
    reason: Annotated[str, TextLimits(500, min_length=1)]


class BookingQueueQuery(PageQuery):
    queue: BookingQueue = BookingQueue.QUOTE
    # A booking reference or an invoice number. It is searched across every queue.
    reference: Annotated[str, TextLimits(40)] = ""


class BookingQueueCountsReply(ApiModel):
    """Each count stops at 100."""

    quote: int
    payment: int
    confirm: int
    refund: int


class ProviderRatingReply(ApiModel):
    provider_id: UUID
    average_stars: float
    rating_count: int


class InvoiceReply(ApiModel):
    id: UUID
    number: str
    amount_idr: int
    status: InvoiceStatus
    expires_at: datetime


class BookingEventReply(ApiModel):
    sequence: int
    kind: BookingEventKind
    actor_name: str | None
    amount_idr: int | None
    reason: str
    created_at: datetime


class BookingProviderReply(ApiModel):
    id: UUID
    name: str
    is_vetted: bool
    is_certified: bool
    contact_name: str
    contact_phone: str
    plate: str


class BookingSummaryReply(ApiModel):
    id: UUID
    version: int
    reference: str
    type: BookingType
    user_id: UUID
    guest_name: str
    # Null for medical help, and once the guest's account is deleted.
    details: TravelDetails | None
    product_name: LocalizedText | None
    start_at: datetime
    party_size: int
    status: BookingStatus
    quote_idr: int | None
    payment_status: PaymentStatus
    payment_due_at: datetime | None
    is_payment_reported: bool
    refund_due_idr: int
    created_at: datetime


class BookingReply(BookingSummaryReply):
    stay_id: UUID | None
    note: str
    estimate: TransferEstimateReply | None
    provider: BookingProviderReply | None
    invoices: list[InvoiceReply]
    events: list[BookingEventReply]
    rating_stars: int | None
    # Set while the booking is done and has no rating.
    rateable_until: datetime | None


class PaymentLinkReply(ApiModel):
    invoice_id: UUID
    # A path on this server. Whoever holds it can open the payment page.
    path: str
    booking: BookingReply
