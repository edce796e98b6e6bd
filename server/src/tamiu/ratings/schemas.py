from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, field_validator, model_validator

from tamiu.catalog.models import ServiceCategory
from tamiu.core.i18n import LocalizedText
from tamiu.core.pagination import PageQuery
from tamiu.core.schemas import ApiModel, InvalidValueError, TextLimits
from tamiu.ratings.models import FollowUpStatus, RatingTag


class RatingInput(ApiModel):
    request_id: UUID | None = None
    booking_id: UUID | None = None
    stars: Annotated[int, Field(strict=True, ge=1, le=5)]
    comment: Annotated[str, TextLimits(1000)] = ""
    tags: list[RatingTag] = Field(default_factory=list, max_length=len(RatingTag))

    @field_validator("tags")
    @classmethod
    def normalize_tags(cls, tags: list[RatingTag]) -> list[RatingTag]:
        return [tag for tag in RatingTag if tag in tags]

    @model_validator(mode="after")
    def require_one_subject(self) -> Self:
        if (self.request_id is None) == (self.booking_id is None):
            raise InvalidValueError(
                LocalizedText(
                    en="Rate one request or one booking.",
                    id="Nilai satu permintaan atau satu pesanan.",
                )
            )
        return self


class RatingReply(ApiModel):
    id: UUID
    request_id: UUID | None
    booking_id: UUID | None
    stars: int
    comment: str
    tags: list[RatingTag]
    created_at: datetime


class FollowUpQuery(PageQuery):
    status: FollowUpStatus = FollowUpStatus.OPEN


class CloseFollowUpInput(ApiModel):
    note: Annotated[str, TextLimits(1000, min_length=1)]


class FollowUpReply(ApiModel):
    rating_id: UUID
    request_id: UUID
    stay_id: UUID | None
    room: str
    guest_name: str
    category: ServiceCategory
    stars: int
    comment: str
    tags: list[RatingTag]
    status: FollowUpStatus
    note: str
    created_at: datetime
    closed_at: datetime | None
