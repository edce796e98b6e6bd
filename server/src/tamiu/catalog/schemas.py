from datetime import time
from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictBool, ValidationInfo, field_validator

from tamiu.catalog.models import DietaryTag, ItemArtwork, ItemIcon, ServiceCategory
from tamiu.core.i18n import LocalizedText
from tamiu.core.schemas import (
    ApiModel,
    InvalidValueError,
    LocalizedDescriptionInput,
    LocalizedNameInput,
    Rupiah,
    TextLimits,
    TimeOfDay,
)
from tamiu.media.schemas import PhotoReply

MAX_ITEM_COUNT = 1000


class MenuSectionInput(LocalizedText):
    en: Annotated[str, TextLimits(40)] = ""
    id: Annotated[str, TextLimits(40)] = ""


class CatalogItemInput(ApiModel):
    category: ServiceCategory
    name: LocalizedNameInput
    price_idr: Rupiah
    description: LocalizedDescriptionInput = Field(default_factory=LocalizedDescriptionInput)
    section: MenuSectionInput = Field(default_factory=MenuSectionInput)
    dietary_tags: list[DietaryTag] = Field(default_factory=list, max_length=len(DietaryTag))
    photo_id: UUID | None = None
    artwork: ItemArtwork | None = None
    icon: ItemIcon | None = None
    quick_request: StrictBool = False
    hidden: StrictBool = False

    @field_validator("dietary_tags")
    @classmethod
    def normalize_tags(cls, tags: list[DietaryTag]) -> list[DietaryTag]:
        return [tag for tag in DietaryTag if tag in tags]

    @field_validator("quick_request")
    @classmethod
    def require_free_item(cls, quick_request: bool, info: ValidationInfo) -> bool:
        if quick_request and info.data.get("price_idr"):
            raise InvalidValueError(
                LocalizedText(
                    en="Only a free item can be a one-touch request.",
                    id="Hanya item gratis yang dapat menjadi permintaan sekali sentuh.",
                )
            )
        return quick_request


class ItemAvailabilityInput(ApiModel):
    available: StrictBool


class CatalogOrderInput(ApiModel):
    """These items trade positions among themselves. All others keep theirs."""

    item_ids: list[UUID] = Field(max_length=MAX_ITEM_COUNT)


class ServiceHoursInput(ApiModel):
    """WITA times. A `closesAt` before `opensAt` is on the next day."""

    opens_at: TimeOfDay
    closes_at: TimeOfDay

    @field_validator("closes_at")
    @classmethod
    def reject_empty_range(cls, closes_at: time, info: ValidationInfo) -> time:
        if closes_at == info.data.get("opens_at"):
            raise InvalidValueError(
                LocalizedText(
                    en="The closing time must differ from the opening time.",
                    id="Jam tutup harus berbeda dari jam buka.",
                )
            )
        return closes_at


class CatalogQuery(ApiModel):
    # Has no effect for a guest.
    include_hidden: bool = False


class CatalogItemReply(ApiModel):
    id: UUID
    property_id: UUID
    category: ServiceCategory
    name: LocalizedText
    description: LocalizedText
    section: LocalizedText
    price_idr: int
    dietary_tags: list[DietaryTag]
    photo: PhotoReply | None
    artwork: ItemArtwork | None
    icon: ItemIcon | None
    quick_request: bool
    available: bool
    hidden: bool


class ServiceHoursReply(ApiModel):
    category: ServiceCategory
    opens_at: TimeOfDay
    closes_at: TimeOfDay


class CatalogReply(ApiModel):
    """`items` is in menu order. A category that is absent from `serviceHours` is always open."""

    items: list[CatalogItemReply]
    service_hours: list[ServiceHoursReply]


class CatalogChangedEvent(ApiModel):
    """The payload of `catalog:updated`, which asks clients to fetch the catalogue again."""

    property_id: UUID
