from enum import StrEnum


class BookingType(StrEnum):
    TRANSFER = "transfer"
    VEHICLE = "vehicle"
    TICKET = "ticket"
    GUIDE = "guide"
    ADMIN = "admin"
    MEDICAL = "medical"


class BookingStatus(StrEnum):
    REQUESTED = "requested"
    QUOTED = "quoted"
    CONFIRMED = "confirmed"
    DONE = "done"
    CANCELLED = "cancelled"


class PaymentStatus(StrEnum):
    NONE = "none"
    PENDING = "pending"
    PAID = "paid"
    FAILED = "failed"
    EXPIRED = "expired"
    REFUNDED = "refunded"


class InvoiceStatus(StrEnum):
    OPEN = "open"
    # The guest says that the money was sent, and no agent has checked yet.
    REPORTED = "reported"
    PAID = "paid"
    FAILED = "failed"
    EXPIRED = "expired"
    # Replaced by a new quote, or its booking was cancelled.
    VOID = "void"
    REFUND_DUE = "refund_due"
    REFUNDED = "refunded"


class BookingEventKind(StrEnum):
    REQUESTED = "requested"
    QUOTED = "quoted"
    CONFIRMED = "confirmed"
    DONE = "done"
    CANCELLED = "cancelled"
    RATED = "rated"
    INVOICE_ISSUED = "invoice_issued"
    INVOICE_VOIDED = "invoice_voided"
    INVOICE_EXPIRED = "invoice_expired"
    PAYMENT_REPORTED = "payment_reported"
    PAYMENT_RECEIVED = "payment_received"
    PAYMENT_FAILED = "payment_failed"
    REFUND_DUE = "refund_due"
    REFUNDED = "refunded"


class BookingQueue(StrEnum):
    QUOTE = "quote"
    PAYMENT = "payment"
    CONFIRM = "confirm"
    REFUND = "refund"
    UNPAID = "unpaid"
    UPCOMING = "upcoming"
    CLOSED = "closed"


class VehicleClass(StrEnum):
    CAR = "car"
    VAN = "van"
