from datetime import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tamiu.core.database import Entity
from tamiu.core.i18n import LocalizedText
from tamiu.media.models import PhotoReference


class Recurrence(StrEnum):
    NONE = "none"
    DAILY = "daily"
    # Every 210 days, before and after the stored dates.
    PAWUKON = "pawukon"


class Event(Entity):
    """A recurring event stores one occurrence, from which the others are computed."""

    __tablename__ = "events"
    __table_args__ = (
        CheckConstraint("end_at > start_at", name="ends_after_start"),
        CheckConstraint("(lat IS NULL) = (lng IS NULL)", name="whole_location"),
    )

    title: Mapped[LocalizedText]
    description: Mapped[LocalizedText]
    start_at: Mapped[datetime]
    end_at: Mapped[datetime] = mapped_column(index=True)
    recurrence: Mapped[Recurrence]
    location_name: Mapped[LocalizedText]
    # Null for an event that is observed across the island.
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    dress: Mapped[LocalizedText]
    behaviour: Mapped[LocalizedText]
    photography: Mapped[LocalizedText]
    # The illustration that the app shows while there is no photo.
    artwork: Mapped[str]
    photo_id: Mapped[PhotoReference]
    is_hidden: Mapped[bool] = mapped_column(default=False)
    # Set on rows that come from the reference data.
    import_key: Mapped[str | None] = mapped_column(unique=True)
