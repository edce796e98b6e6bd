from datetime import datetime
from uuid import UUID

from pydantic import ValidationInfo, field_validator

from tamiu.core.i18n import LocalizedText
from tamiu.core.messages import END_BEFORE_START
from tamiu.core.schemas import (
    ApiModel,
    Instant,
    InvalidValueError,
    LocalizedDescriptionInput,
    LocalizedNameInput,
)


class ServiceClosureInput(ApiModel):
    name: LocalizedNameInput
    description: LocalizedDescriptionInput
    start_at: Instant
    end_at: Instant
    active: bool

    @field_validator("end_at")
    @classmethod
    def require_end_after_start(cls, value: datetime, info: ValidationInfo) -> datetime:
        if "start_at" in info.data and value <= info.data["start_at"]:
            raise InvalidValueError(END_BEFORE_START)
        return value


class ServiceClosureReply(ApiModel):
    id: UUID
    name: LocalizedText
    description: LocalizedText
    start_at: datetime
    end_at: datetime
    active: bool
