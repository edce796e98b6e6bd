"""Every change of money state. Callers hold the booking's row lock; nothing here does I/O."""

from datetime import timedelta
from uuid import UUID, uuid4

from tamiu.bookings.enums import BookingEventKind, BookingStatus, InvoiceStatus, PaymentStatus
from tamiu.bookings.errors import BookingStartPassedError, InvoiceStatusError, NothingToPayError
from tamiu.bookings.history import record_event
from tamiu.bookings.models import Invoice, TravelBooking
from tamiu.core.clock import get_now

INVOICE_LIFETIME = timedelta(hours=24)

PAYABLE_STATUSES = (InvoiceStatus.OPEN, InvoiceStatus.REPORTED)
CLOSED_UNPAID_STATUSES = (InvoiceStatus.FAILED, InvoiceStatus.EXPIRED, InvoiceStatus.VOID)

EVENT_KIND_BY_STATUS = {
    InvoiceStatus.OPEN: BookingEventKind.INVOICE_ISSUED,
    InvoiceStatus.REPORTED: BookingEventKind.PAYMENT_REPORTED,
    InvoiceStatus.PAID: BookingEventKind.PAYMENT_RECEIVED,
    InvoiceStatus.FAILED: BookingEventKind.PAYMENT_FAILED,
    InvoiceStatus.EXPIRED: BookingEventKind.INVOICE_EXPIRED,
    InvoiceStatus.VOID: BookingEventKind.INVOICE_VOIDED,
    InvoiceStatus.REFUND_DUE: BookingEventKind.REFUND_DUE,
    InvoiceStatus.REFUNDED: BookingEventKind.REFUNDED,
}
PAYMENT_STATUS_BY_STATUS = {
    InvoiceStatus.OPEN: PaymentStatus.PENDING,
    InvoiceStatus.REPORTED: PaymentStatus.PENDING,
    InvoiceStatus.PAID: PaymentStatus.PAID,
    InvoiceStatus.FAILED: PaymentStatus.FAILED,
    InvoiceStatus.EXPIRED: PaymentStatus.EXPIRED,
    InvoiceStatus.VOID: PaymentStatus.NONE,
    InvoiceStatus.REFUNDED: PaymentStatus.REFUNDED,
    InvoiceStatus.REFUND_DUE: PaymentStatus.PAID,
}


def find_invoice(booking: TravelBooking, *statuses: InvoiceStatus) -> Invoice | None:
    return next((invoice for invoice in booking.invoices if invoice.status in statuses), None)


def derive_payment_status(booking: TravelBooking) -> PaymentStatus:
    is_cancelled = booking.status is BookingStatus.CANCELLED
    if not booking.invoices or not (booking.quote_idr or is_cancelled):
        return PaymentStatus.NONE
    status = booking.invoices[-1].status
    if status in (InvoiceStatus.REFUND_DUE, InvoiceStatus.REFUNDED) and not is_cancelled:
        # The money came after the invoice had closed, so it does not pay for the booking.
        return PaymentStatus.EXPIRED
    return PAYMENT_STATUS_BY_STATUS[status]


def refresh_payment_summary(booking: TravelBooking) -> None:
    open_invoice = find_invoice(booking, InvoiceStatus.OPEN)
    booking.payment_status = derive_payment_status(booking)
    booking.payment_due_at = open_invoice.expires_at if open_invoice else None
    booking.is_payment_reported = find_invoice(booking, InvoiceStatus.REPORTED) is not None
    booking.refund_due_idr = sum(
        invoice.amount_idr
        for invoice in booking.invoices
        if invoice.status is InvoiceStatus.REFUND_DUE
    )


def set_invoice_status(
    booking: TravelBooking,
    invoice: Invoice,
    status: InvoiceStatus,
    actor_id: UUID | None,
    reason: str = "",
) -> None:
    invoice.status = status
    kind = EVENT_KIND_BY_STATUS[status]
    record_event(booking, kind, actor_id, amount_idr=invoice.amount_idr, reason=reason)
    refresh_payment_summary(booking)


def require_status(invoice: Invoice, *statuses: InvoiceStatus) -> None:
    if invoice.status not in statuses:
        raise InvoiceStatusError


def issue_invoice(booking: TravelBooking, amount_idr: int, actor_id: UUID | None) -> Invoice:
    sequence = len(booking.invoices) + 1
    invoice = Invoice(
        id=uuid4(),
        sequence=sequence,
        number=f"{booking.reference}-{sequence}",
        amount_idr=amount_idr,
        expires_at=get_now() + INVOICE_LIFETIME,
    )
    booking.invoices.append(invoice)
    set_invoice_status(booking, invoice, InvoiceStatus.OPEN, actor_id)
    return invoice


def ensure_payable_invoice(booking: TravelBooking, actor_id: UUID) -> Invoice:
    """Return the invoice that awaits payment, or replace one that failed or expired."""
    is_paid = booking.payment_status is PaymentStatus.PAID
    if booking.status is not BookingStatus.QUOTED or not booking.quote_idr or is_paid:
        raise NothingToPayError
    if invoice := find_invoice(booking, *PAYABLE_STATUSES):
        return invoice
    if booking.start_at <= get_now():
        raise BookingStartPassedError
    return issue_invoice(booking, booking.quote_idr, actor_id)


def is_past_due(invoice: Invoice) -> bool:
    return invoice.status is InvoiceStatus.OPEN and invoice.expires_at <= get_now()


def expire_invoice_if_due(booking: TravelBooking) -> None:
    for invoice in filter(is_past_due, booking.invoices):
        set_invoice_status(booking, invoice, InvoiceStatus.EXPIRED, None)


def void_open_invoice(booking: TravelBooking, actor_id: UUID | None) -> None:
    if invoice := find_invoice(booking, InvoiceStatus.OPEN):
        set_invoice_status(booking, invoice, InvoiceStatus.VOID, actor_id)


def report_payment(booking: TravelBooking, invoice: Invoice) -> None:
    require_status(invoice, InvoiceStatus.OPEN)
    set_invoice_status(booking, invoice, InvoiceStatus.REPORTED, booking.user_id)


def record_receipt(booking: TravelBooking, invoice: Invoice, actor_id: UUID | None) -> None:
    """Money for a closed invoice or a cancelled booking is owed back to the guest."""
    require_status(invoice, *PAYABLE_STATUSES, *CLOSED_UNPAID_STATUSES)
    is_payable = invoice.status in PAYABLE_STATUSES and booking.status is BookingStatus.QUOTED
    status = InvoiceStatus.PAID if is_payable else InvoiceStatus.REFUND_DUE
    set_invoice_status(booking, invoice, status, actor_id)


def reject_payment(
    booking: TravelBooking, invoice: Invoice, actor_id: UUID | None, reason: str
) -> None:
    require_status(invoice, InvoiceStatus.REPORTED)
    set_invoice_status(booking, invoice, InvoiceStatus.FAILED, actor_id, reason)


def record_refund(booking: TravelBooking, invoice: Invoice, actor_id: UUID) -> None:
    require_status(invoice, InvoiceStatus.REFUND_DUE)
    set_invoice_status(booking, invoice, InvoiceStatus.REFUNDED, actor_id)
