from datetime import datetime
from uuid import UUID

from pydantic import Field, StrictBool, ValidationInfo, field_validator

from tamiu.core.geography import BaliCoordinates, Coordinates
from tamiu.core.i18n import LocalizedText
from tamiu.core.messages import END_BEFORE_START
from tamiu.core.schemas import (
    ApiModel,
    Instant,
    InvalidValueError,
    LocalizedDescriptionInput,
    LocalizedNameInput,
    PlainDate,
)
from tamiu.events.models import Recurrence
from tamiu.events.recurrence import PERIOD_BY_RECURRENCE
from tamiu.media.schemas import PhotoReply
from tamiu.places.schemas import ArtworkName

OVERLAPS_REPEAT = LocalizedText(
    en="A repeating event must end before it starts again.",
    id="Acara berulang harus selesai sebelum dimulai lagi.",
)


class EventRangeQuery(ApiModel):
    """WITA dates, both included. The default is from now until a year later."""

    from_date: PlainDate | None = Field(default=None, alias="from")
    to_date: PlainDate | None = Field(default=None, alias="to")


class EventInput(ApiModel):
    title: LocalizedNameInput
    description: LocalizedDescriptionInput
    recurrence: Recurrence
    start_at: Instant
    end_at: Instant
    location_name: LocalizedNameInput
    location: BaliCoordinates | None
    dress: LocalizedDescriptionInput
    behaviour: LocalizedDescriptionInput
    photography: LocalizedDescriptionInput
    artwork: ArtworkName
    photo_id: UUID | None
    is_hidden: StrictBool

    @field_validator("end_at")
    @classmethod
    def validate_duration(cls, end_at: datetime, info: ValidationInfo) -> datetime:
        # `info.data` lacks a field that failed its own validation.
        if "start_at" not in info.data or "recurrence" not in info.data:
            return end_at
        if end_at <= info.data["start_at"]:
            raise InvalidValueError(END_BEFORE_START)
        period = PERIOD_BY_RECURRENCE.get(info.data["recurrence"])
        if period and end_at - info.data["start_at"] > period:
            raise InvalidValueError(OVERLAPS_REPEAT)
        return end_at


class EventReply(ApiModel):
    """One occurrence. The occurrences of a recurring event share their `id`."""

    id: UUID
    title: LocalizedText
    description: LocalizedText
    recurrence: Recurrence
    start_at: datetime
    end_at: datetime
    location_name: LocalizedText
    location: Coordinates | None
    dress: LocalizedText
    behaviour: LocalizedText
    photography: LocalizedText
    artwork: str
    photo: PhotoReply | None
    is_hidden: bool
