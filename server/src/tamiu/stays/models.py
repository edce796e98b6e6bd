from datetime import date, datetime, time
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from tamiu.core.clock import get_now, get_wita_date
from tamiu.core.database import Base, Entity

CHECKOUT_TIME = time(12)


class StayStatus(StrEnum):
    PENDING = "pending"
    ACTIVE = "active"
    ENDED = "ended"


def compute_stay_status(check_in: date, end_at: datetime) -> StayStatus:
    now = get_now()
    if now >= end_at:
        return StayStatus.ENDED
    return StayStatus.PENDING if get_wita_date(now) < check_in else StayStatus.ACTIVE


class Stay(Entity):
    __tablename__ = "stays"
    __table_args__ = (
        Index(None, "property_id", "scheduled_end_at", "id"),
        Index(None, "check_in", postgresql_where=text("status = 'pending'")),
        Index(None, "scheduled_end_at", postgresql_where=text("status <> 'ended'")),
    )

    property_id: Mapped[UUID] = mapped_column(ForeignKey("properties.id"))
    room: Mapped[str]
    room_name: Mapped[str] = mapped_column(server_default="")
    # Empty once the first guest has deleted their account.
    guest_name: Mapped[str]
    guest_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    code: Mapped[str] = mapped_column(unique=True)
    check_in: Mapped[date]
    check_out: Mapped[date]
    scheduled_end_at: Mapped[datetime]
    ended_at: Mapped[datetime | None]
    # Follows the clock with the delay of a job. Rules and replies read `current_status`.
    status: Mapped[StayStatus]

    @property
    def end_at(self) -> datetime:
        return self.ended_at or self.scheduled_end_at

    @property
    def current_status(self) -> StayStatus:
        return compute_stay_status(self.check_in, self.end_at)


class StayMember(Entity):
    __tablename__ = "stay_members"
    __table_args__ = (UniqueConstraint("user_id", "stay_id"),)

    stay_id: Mapped[UUID] = mapped_column(ForeignKey(Stay.id), index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))


class IssuedStayCode(Base):
    """Every code ever issued, so that a rotated one never opens another stay."""

    __tablename__ = "issued_stay_codes"

    code: Mapped[str] = mapped_column(primary_key=True)
