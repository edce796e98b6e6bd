from typing import Annotated
from uuid import UUID

from pydantic import Field

from tamiu.core.i18n import LocalizedText
from tamiu.core.schemas import ApiModel, LocalizedDescriptionInput, Name, Phone, TextLimits
from tamiu.media.schemas import PhotoReply


class PropertySettingsInput(ApiModel):
    name: Name
    phone: Phone | None
    address: Annotated[str, TextLimits(300)]
    photo_id: UUID | None
    sla_minutes: Annotated[int, Field(strict=True, ge=1, le=240)]
    wifi_name: Annotated[str, TextLimits(64)]
    wifi_password: Annotated[str, TextLimits(64)]
    house_notes: LocalizedDescriptionInput


class PropertySettingsReply(ApiModel):
    name: str
    phone: str | None
    address: str
    photo: PhotoReply | None
    sla_minutes: int
    wifi_name: str
    wifi_password: str
    house_notes: LocalizedText
