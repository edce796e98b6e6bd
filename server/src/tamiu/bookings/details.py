"""What each type of booking holds beside its time and party size."""

from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from tamiu.bookings.enums import VehicleClass
from tamiu.core.geography import BaliCoordinates
from tamiu.core.schemas import ApiModel, TextLimits

DayCount = Annotated[int, Field(strict=True, ge=1, le=30)]


class BookingLocationKind(StrEnum):
    PROPERTY = "property"
    AIRPORT = "airport"
    PLACE = "place"
    PIN = "pin"


class GuideLanguage(StrEnum):
    ENGLISH = "en"
    INDONESIAN = "id"
    MANDARIN = "zh"
    JAPANESE = "ja"
    KOREAN = "ko"
    FRENCH = "fr"
    GERMAN = "de"
    RUSSIAN = "ru"


class BookingLocation(BaliCoordinates):
    kind: BookingLocationKind
    label: Annotated[str, TextLimits(200, min_length=1)]


class TransferDetails(ApiModel):
    type: Literal["transfer"]
    pickup: BookingLocation
    drop_off: BookingLocation
    vehicle_class: VehicleClass
    luggage_count: Annotated[int, Field(strict=True, ge=0, le=40)]
    flight_number: Annotated[str, TextLimits(12), AfterValidator(str.upper)]


class ProductDetails(ApiModel):
    # Null asks for something that has no tariff, which the booking's note describes.
    tariff_id: UUID | None


class DailyDetails(ProductDetails):
    pickup: BookingLocation
    day_count: DayCount


class VehicleDetails(DailyDetails):
    type: Literal["vehicle"]


class TicketDetails(ProductDetails):
    type: Literal["ticket"]


class GuideDetails(DailyDetails):
    type: Literal["guide"]
    language: GuideLanguage


class AdminDetails(ProductDetails):
    type: Literal["admin"]


TravelDetails = Annotated[
    TransferDetails | VehicleDetails | TicketDetails | GuideDetails | AdminDetails,
    Field(discriminator="type"),
]
