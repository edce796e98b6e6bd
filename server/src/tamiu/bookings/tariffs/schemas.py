from typing import Annotated
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from tamiu.bookings.schemas import PartySize
from tamiu.bookings.tariffs.models import TariffType
from tamiu.core.geography import BaliCoordinates
from tamiu.core.i18n import LocalizedText
from tamiu.core.schemas import (
    ApiModel,
    InvalidValueError,
    LocalizedDescriptionInput,
    LocalizedNameInput,
    Name,
    Rupiah,
)

DurationMinutes = Annotated[int, Field(strict=True, ge=1, le=720)]


class TariffInput(ApiModel):
    type: TariffType
    name: LocalizedNameInput
    description: LocalizedDescriptionInput
    price_idr: Rupiah | None
    capacity: PartySize | None
    active: bool


class TariffReply(ApiModel):
    id: UUID
    type: TariffType
    name: LocalizedText
    description: LocalizedText
    price_idr: int | None
    capacity: int | None
    active: bool


class TransferZoneInput(BaliCoordinates):
    name: Name
    road_km: Annotated[int, Field(strict=True, ge=1, le=300)]
    min_duration_minutes: DurationMinutes
    max_duration_minutes: DurationMinutes
    car_price_idr: Rupiah | None
    van_price_idr: Rupiah | None
    active: bool

    @field_validator("max_duration_minutes")
    @classmethod
    def require_ordered_durations(cls, value: int, info: ValidationInfo) -> int:
        if value < info.data.get("min_duration_minutes", value):
            raise InvalidValueError(
                LocalizedText(
                    en="The longest time cannot be below the shortest.",
                    id="Waktu terlama tidak boleh kurang dari waktu tercepat.",
                )
            )
        return value


class TransferZoneReply(ApiModel):
    id: UUID
    name: str
    lat: float
    lng: float
    road_km: int
    min_duration_minutes: int
    max_duration_minutes: int
    car_price_idr: int | None
    van_price_idr: int | None
    active: bool
