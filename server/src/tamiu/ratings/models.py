from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from tamiu.core.database import Entity


class RatingTag(StrEnum):
    SPEED = "speed"
    FRIENDLINESS = "friendliness"
    QUALITY = "quality"


class FollowUpStatus(StrEnum):
    OPEN = "open"
    CLOSED = "closed"


class Rating(Entity):
    __tablename__ = "ratings"
    __table_args__ = (
        CheckConstraint("num_nonnulls(request_id, booking_id) = 1", name="one_subject"),
        CheckConstraint("stars BETWEEN 1 AND 5", name="stars_range"),
        Index(None, "property_id", "created_at"),
        Index(
            "ix_ratings_follow_ups",
            "property_id",
            "follow_up_status",
            "created_at",
            "id",
            postgresql_where=text("follow_up_status IS NOT NULL"),
        ),
    )

    request_id: Mapped[UUID | None] = mapped_column(ForeignKey("service_requests.id"), unique=True)
    booking_id: Mapped[UUID | None] = mapped_column(ForeignKey("travel_bookings.id"), unique=True)
    # Null for a booking, whose rating counts for the provider.
    property_id: Mapped[UUID | None] = mapped_column(ForeignKey("properties.id"))
    # Null once the author has deleted their account.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    stars: Mapped[int]
    comment: Mapped[str] = mapped_column(server_default="")
    tags: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)

    # Null unless the rating is low enough for a manager to follow up.
    follow_up_status: Mapped[FollowUpStatus | None]
    follow_up_note: Mapped[str] = mapped_column(server_default="")
    follow_up_closed_at: Mapped[datetime | None]
