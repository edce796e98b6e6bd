from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tamiu.core.idempotency import IdempotentEntity


class ConsultationStatus(StrEnum):
    REQUESTED = "requested"
    SCHEDULED = "scheduled"
    DONE = "done"
    CANCELLED = "cancelled"


class Consultation(IdempotentEntity):
    __tablename__ = "consultations"
    __table_args__ = (
        Index(None, "property_id", "created_at", "id"),
        Index(None, "status", "created_at", "id"),
        UniqueConstraint("requester_id", "client_id"),
    )

    property_id: Mapped[UUID] = mapped_column(ForeignKey("properties.id"))
    requester_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    topic: Mapped[str]
    requested_slot: Mapped[datetime]
    status: Mapped[ConsultationStatus] = mapped_column(default=ConsultationStatus.REQUESTED)
    scheduled_at: Mapped[datetime | None]
    agent_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # From the agent to the property, such as how the call will be made.
    note: Mapped[str] = mapped_column(default="")
