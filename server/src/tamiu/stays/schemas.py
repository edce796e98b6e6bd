import re
from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, StrictBool, ValidationInfo, field_validator

from tamiu.core.codes import normalize_code
from tamiu.core.i18n import LocalizedText
from tamiu.core.pagination import PageQuery
from tamiu.core.schemas import ApiModel, InvalidValueError, Name, PlainDate, TextLimits, TimeOfDay
from tamiu.core.search import SearchText
from tamiu.media.schemas import PhotoReply
from tamiu.properties.models import PropertyType
from tamiu.stays.models import CHECKOUT_TIME, StayStatus

MAX_NIGHTS = 366
ROOM_PREFIX = re.compile(r"^(?:(?:room|kamar|no)(?![a-z])\.? ?|# ?)+(?=\w)", re.IGNORECASE)


def normalize_room(typed_room: str) -> str:
    """Drop a typed "Room" or "Kamar", which the app adds in the reader's language."""
    return ROOM_PREFIX.sub("", " ".join(typed_room.split()))


Room = Annotated[str, TextLimits(30, min_length=1), AfterValidator(normalize_room)]


class StayInput(ApiModel):
    room: Room
    room_name: Annotated[str, TextLimits(60)] = ""
    guest_name: Name
    check_in: PlainDate
    check_out: PlainDate
    # Send it again with true after a `room_overlap` refusal.
    confirm_overlap: StrictBool = False

    @field_validator("check_out")
    @classmethod
    def validate_night_count(cls, check_out: date, info: ValidationInfo) -> date:
        night_count = (check_out - info.data.get("check_in", check_out)).days
        if night_count < 0:
            raise InvalidValueError(
                LocalizedText(
                    en="Check-out cannot be before check-in.",
                    id="Check-out tidak boleh sebelum check-in.",
                )
            )
        if night_count > MAX_NIGHTS:
            raise InvalidValueError(
                LocalizedText(
                    en=f"A stay lasts at most {MAX_NIGHTS} nights.",
                    id=f"Masa inap paling lama {MAX_NIGHTS} malam.",
                )
            )
        return check_out


class CheckoutTimeInput(ApiModel):
    """The WITA time on the check-out date. 12:00 withdraws a late checkout."""

    time: TimeOfDay

    @field_validator("time")
    @classmethod
    def reject_early_time(cls, time: TimeOfDay) -> TimeOfDay:
        if time < CHECKOUT_TIME:
            raise InvalidValueError(
                LocalizedText(en="Choose 12:00 or later.", id="Pilih pukul 12:00 atau setelahnya.")
            )
        return time


class StayCodeInput(ApiModel):
    code: Annotated[str, TextLimits(40), AfterValidator(normalize_code)]


class StayListQuery(PageQuery):
    status: StayStatus | None = None
    # Matches the room, the room name, the guest name or the code.
    search: SearchText = ""


class StayMemberReply(ApiModel):
    user_id: UUID
    name: str
    is_first_guest: bool


class StayReply(ApiModel):
    id: UUID
    property_id: UUID
    room: str
    room_name: str
    guest_name: str
    check_in: date
    check_out: date
    scheduled_end_at: datetime
    ended_at: datetime | None
    status: StayStatus
    code: str
    join_url: str
    members: list[StayMemberReply]


class PropertyCardReply(ApiModel):
    id: UUID
    name: str
    type: PropertyType
    area: str
    lat: float
    lng: float
    photo: PhotoReply | None
    phone: str | None
    address: str


class StayGuideReply(ApiModel):
    wifi_name: str
    # Empty once the stay has ended.
    wifi_password: str
    house_notes: LocalizedText


class GuestStayReply(StayReply):
    property: PropertyCardReply
    guide: StayGuideReply


class StayPreviewReply(ApiModel):
    """What a guest confirms before joining. It names nobody."""

    property: PropertyCardReply
    room: str
    room_name: str
    check_in: date
    check_out: date
    status: StayStatus


class StayChangedEvent(ApiModel):
    """The payload of `stay:updated`, which asks clients to fetch the stay again."""

    stay_id: UUID
    property_id: UUID
