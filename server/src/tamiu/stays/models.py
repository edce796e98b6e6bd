from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tamiu.core.database import Entity


class StayStatus(StrEnum):
    PENDING = "pending"
    ACTIVE = "active"
    ENDED = "ended"


class Stay(Entity):
    __tablename__ = "stays"

    property_id: Mapped[UUID] = mapped_column(ForeignKey("properties.id"), index=True)
    room: Mapped[str]
    guest_name: Mapped[str]
    guest_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    code: Mapped[str] = mapped_column(unique=True)
    check_in: Mapped[date]
    check_out: Mapped[date]
    scheduled_end_at: Mapped[datetime]
    ended_at: Mapped[datetime | None]
    status: Mapped[StayStatus]


class StayMember(Entity):
    __tablename__ = "stay_members"
    __table_args__ = (UniqueConstraint("user_id", "stay_id"),)

    stay_id: Mapped[UUID] = mapped_column(ForeignKey(Stay.id), index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
