from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictBool

from tamiu.core.i18n import LocalizedText
from tamiu.core.schemas import ApiModel, LocalizedNameInput, TextLimits
from tamiu.properties.models import StaffRole
from tamiu.training.models import ModuleKind


class LocalizedMarkdownInput(LocalizedText):
    en: Annotated[str, TextLimits(20_000)] = ""
    id: Annotated[str, TextLimits(20_000)] = ""


class TrainingModuleInput(ApiModel):
    title: LocalizedNameInput
    kind: ModuleKind
    criterion: Annotated[str, TextLimits(40)]
    body: LocalizedMarkdownInput
    video_id: UUID | None = None
    duration_minutes: int = Field(strict=True, ge=1, le=120)
    published: StrictBool


class TrainingModuleReply(ApiModel):
    id: UUID
    title: LocalizedText
    kind: ModuleKind
    criterion: str
    body: LocalizedText
    video_id: UUID | None
    # The video, relative to the server. It needs the bearer token.
    url: str | None
    duration_minutes: int
    published: bool
    # When the caller completed the module.
    completed_at: datetime | None


class TrainingVideoReply(ApiModel):
    id: UUID


class MemberProgressReply(ApiModel):
    user_id: UUID
    name: str
    role: StaffRole
    completed_module_ids: list[UUID]
