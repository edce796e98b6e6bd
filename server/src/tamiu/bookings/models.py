from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tamiu.accounts.models import User
from tamiu.bookings.enums import (
    BookingEventKind,
    BookingQueue,
    BookingStatus,
    BookingType,
    InvoiceStatus,
    PaymentStatus,
)
from tamiu.core.database import Entity
from tamiu.core.i18n import LocalizedText
from tamiu.core.idempotency import IdempotentEntity
from tamiu.providers.models import Provider

# Literal SQL, because PostgreSQL does not match a bound parameter to a partial index.
QUEUE_PREDICATES = {
    BookingQueue.QUOTE: "status = 'requested'",
    BookingQueue.PAYMENT: "is_payment_reported",
    BookingQueue.CONFIRM: "status = 'quoted' AND (payment_status = 'paid' OR quote_idr = 0)",
    BookingQueue.REFUND: "refund_due_idr > 0",
    BookingQueue.UNPAID: (
        "status = 'quoted' AND payment_status NOT IN ('none', 'paid') AND NOT is_payment_reported"
    ),
    BookingQueue.UPCOMING: "status = 'confirmed'",
    BookingQueue.CLOSED: "status IN ('done', 'cancelled')",
}


class TravelBooking(IdempotentEntity):
    __tablename__ = "travel_bookings"
    __table_args__ = (
        UniqueConstraint("user_id", "client_id"),
        Index(None, "user_id", "created_at", "id"),
        Index(None, "payment_due_at", postgresql_where=text("payment_due_at IS NOT NULL")),
        Index(
            None, "provider_id", "rating_stars", postgresql_where=text("rating_stars IS NOT NULL")
        ),
        *(
            Index(f"ix_travel_bookings_{queue}_queue", "start_at", "id", postgresql_where=text(sql))
            for queue, sql in QUEUE_PREDICATES.items()
        ),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    # Null for medical help, which needs no stay.
    stay_id: Mapped[UUID | None] = mapped_column(ForeignKey("stays.id"))
    # What a guest quotes to support and writes on a bank transfer.
    reference: Mapped[str] = mapped_column(unique=True)
    # The number of events that have been saved and announced.
    version: Mapped[int]

    type: Mapped[BookingType]
    # Null once the guest's account is deleted.
    details: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    estimate: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    # A copy of the tariff's name, so that editing the tariff does not change the booking.
    product_name: Mapped[LocalizedText | None]
    start_at: Mapped[datetime]
    party_size: Mapped[int]
    note: Mapped[str]

    status: Mapped[BookingStatus]
    quote_idr: Mapped[int | None] = mapped_column(BigInteger)
    completed_at: Mapped[datetime | None]
    rating_stars: Mapped[int | None]

    # These four summarise `invoices`, for the queue's indexes. See `refresh_payment_summary`.
    payment_status: Mapped[PaymentStatus] = mapped_column(default=PaymentStatus.NONE)
    payment_due_at: Mapped[datetime | None]
    is_payment_reported: Mapped[bool] = mapped_column(default=False)
    refund_due_idr: Mapped[int] = mapped_column(BigInteger, default=0)

    provider_id: Mapped[UUID | None] = mapped_column(ForeignKey(Provider.id))
    contact_name: Mapped[str] = mapped_column(default="")
    contact_phone: Mapped[str] = mapped_column(default="")
    plate: Mapped[str] = mapped_column(default="")

    guest: Mapped[User] = relationship(lazy="raise", viewonly=True)
    provider: Mapped[Provider | None] = relationship(lazy="raise", viewonly=True)
    invoices: Mapped[list["Invoice"]] = relationship(lazy="raise", order_by="Invoice.sequence")
    events: Mapped[list["BookingEvent"]] = relationship(
        lazy="raise", order_by="BookingEvent.sequence"
    )


class Invoice(Entity):
    __tablename__ = "invoices"
    __table_args__ = (
        UniqueConstraint("booking_id", "sequence"),
        Index(
            "uq_invoices_live",
            "booking_id",
            unique=True,
            postgresql_where=text("status IN ('open', 'reported', 'paid')"),
        ),
    )

    booking_id: Mapped[UUID] = mapped_column(ForeignKey(TravelBooking.id))
    sequence: Mapped[int]
    number: Mapped[str]
    amount_idr: Mapped[int] = mapped_column(BigInteger)
    status: Mapped[InvoiceStatus]
    expires_at: Mapped[datetime]


class BookingEvent(Entity):
    """Who changed a booking or its money, and when."""

    __tablename__ = "booking_events"
    __table_args__ = (UniqueConstraint("booking_id", "sequence"),)

    booking_id: Mapped[UUID] = mapped_column(ForeignKey(TravelBooking.id))
    sequence: Mapped[int]
    kind: Mapped[BookingEventKind]
    # Null when the server acted alone: an expiry, or a quote from a tariff.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id))
    amount_idr: Mapped[int | None] = mapped_column(BigInteger)
    reason: Mapped[str]

    actor: Mapped[User | None] = relationship(lazy="raise", viewonly=True)
