from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tamiu.compliance.models import Criterion
from tamiu.core.database import Base, Entity
from tamiu.core.i18n import LocalizedText


class ModuleKind(StrEnum):
    GUIDE = "guide"
    VIDEO = "video"


class TrainingVideo(Entity):
    __tablename__ = "training_videos"


class TrainingModule(Entity):
    __tablename__ = "training_modules"

    # Set on the guides that ship with Tamiu, so that an import adds each once.
    import_key: Mapped[str | None] = mapped_column(unique=True)
    title: Mapped[LocalizedText]
    kind: Mapped[ModuleKind]
    criterion: Mapped[str] = mapped_column(ForeignKey(Criterion.key))
    # Markdown: the guide itself, or the notes under a video.
    body: Mapped[LocalizedText]
    video_id: Mapped[UUID | None] = mapped_column(ForeignKey(TrainingVideo.id))
    duration_minutes: Mapped[int]
    published: Mapped[bool]


class TrainingProgress(Base):
    __tablename__ = "training_progress"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    module_id: Mapped[UUID] = mapped_column(ForeignKey(TrainingModule.id), primary_key=True)
    completed_at: Mapped[datetime]
