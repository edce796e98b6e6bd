from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tamiu.catalog.models import ServiceCategory
from tamiu.core.database import Base, Entity
from tamiu.core.i18n import LocalizedText
from tamiu.core.idempotency import IdempotentEntity
from tamiu.media.models import PhotoReference


class RequestStatus(StrEnum):
    NEW = "new"
    ACCEPTED = "accepted"
    IN_PROGRESS = "in_progress"
    COMPLETED = "completed"
    REJECTED = "rejected"
    CANCELLED = "cancelled"


class RequestChannel(StrEnum):
    APP = "app"
    PHONE = "phone"
    DESK = "desk"
    WALK_IN = "walk_in"


class AlertKind(StrEnum):
    OVERDUE = "overdue"
    PAST_PROMISED_AT = "past_promised_at"
    ESCALATION = "escalation"


OPEN_STATUSES = (RequestStatus.NEW, RequestStatus.ACCEPTED, RequestStatus.IN_PROGRESS)


class ServiceRequest(IdempotentEntity):
    """Guests can read every column, so staff-only text belongs in `RequestNote`."""

    __tablename__ = "service_requests"
    __table_args__ = (
        UniqueConstraint("created_by", "client_id"),
        Index(None, "property_id", "created_at", "id"),
        Index(None, "stay_id", "created_at", "id"),
        Index(
            "ix_service_requests_open",
            "property_id",
            "created_at",
            "id",
            postgresql_where=text("closed_at IS NULL"),
        ),
        Index(None, "alert_due_at", postgresql_where=text("alert_due_at IS NOT NULL")),
    )

    property_id: Mapped[UUID] = mapped_column(ForeignKey("properties.id"))
    # Null for a manual request for an empty room.
    stay_id: Mapped[UUID | None] = mapped_column(ForeignKey("stays.id"))
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # Raised by every change, so that clients can discard a late event.
    version: Mapped[int] = mapped_column(server_default="1")

    # Copied from the stay, so that a finished request keeps the room that it was for.
    room: Mapped[str]
    room_name: Mapped[str] = mapped_column(server_default="")
    guest_name: Mapped[str] = mapped_column(server_default="")

    category: Mapped[ServiceCategory]
    channel: Mapped[RequestChannel]
    # `RequestLineReply` objects, in their JSON form.
    items: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    total_idr: Mapped[int] = mapped_column(BigInteger)
    note: Mapped[str] = mapped_column(server_default="")
    photo_id: Mapped[PhotoReference]
    preferred_at: Mapped[datetime | None]

    status: Mapped[RequestStatus]
    assigned_to: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    accepted_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    reject_reason: Mapped[LocalizedText | None]
    rating_stars: Mapped[int | None]

    # `created_at` plus the property's SLA at that time.
    overdue_at: Mapped[datetime]
    promised_at: Mapped[datetime | None]
    accepted_at: Mapped[datetime | None]
    started_at: Mapped[datetime | None]
    completed_at: Mapped[datetime | None]
    # Set on completion, rejection and cancellation. Null exactly while the request is open.
    closed_at: Mapped[datetime | None]

    # The next alert, unless a status change replaces it first.
    alert_kind: Mapped[AlertKind | None]
    alert_due_at: Mapped[datetime | None]


IS_OPEN = ServiceRequest.closed_at.is_(None)


class RequestStatusEvent(Base):
    __tablename__ = "request_status_events"

    # Orders the two events of a completion that skips the start, which share their time.
    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    request_id: Mapped[UUID] = mapped_column(ForeignKey(ServiceRequest.id), index=True)
    status: Mapped[RequestStatus]
    actor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime]


class RequestNote(Entity):
    """An internal note, which only staff can read."""

    __tablename__ = "request_notes"

    request_id: Mapped[UUID] = mapped_column(ForeignKey(ServiceRequest.id), index=True)
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    body: Mapped[str]
