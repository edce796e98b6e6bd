from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from tamiu.core.database import Base, Entity
from tamiu.core.i18n import LocalizedText
from tamiu.core.idempotency import IdempotentEntity
from tamiu.media.models import PhotoReference


class ThreadKind(StrEnum):
    PROPERTY = "property"
    SUPPORT = "support"


class ChatSide(StrEnum):
    """The team is the property's staff in a property thread, and the agents in a support thread."""

    GUEST = "guest"
    TEAM = "team"


class LocationSource(StrEnum):
    PHONE = "phone"
    PROPERTY = "property"


class ChatThread(Entity):
    """A property thread has the id of its stay, and a support thread the id of its user.

    A phone can therefore address a thread offline, before the row exists.
    """

    __tablename__ = "chat_threads"
    __table_args__ = (
        Index(None, "property_id", "is_closed", "last_message_at", "id"),
        Index(None, "alert_due_at", postgresql_where=text("alert_due_at IS NOT NULL")),
        Index(
            "ix_chat_threads_pinned",
            "property_id",
            postgresql_where=text("urgent OR waiting_since IS NOT NULL"),
        ),
    )

    kind: Mapped[ThreadKind]
    stay_id: Mapped[UUID | None] = mapped_column(ForeignKey("stays.id"))
    property_id: Mapped[UUID | None] = mapped_column(ForeignKey("properties.id"))
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))

    last_sequence: Mapped[int] = mapped_column(default=0)
    last_message_at: Mapped[datetime | None]
    # The team has dealt with every message up to this one.
    answered_sequence: Mapped[int] = mapped_column(default=0)
    # When the oldest guest message that has no answer was sent.
    waiting_since: Mapped[datetime | None]
    alert_due_at: Mapped[datetime | None]

    # Support threads only.
    urgent: Mapped[bool] = mapped_column(default=False)
    has_shared_location: Mapped[bool] = mapped_column(default=False)
    is_closed: Mapped[bool] = mapped_column(default=False)
    assignee_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)

    @property
    def is_unclaimed_emergency(self) -> bool:
        return self.urgent and self.assignee_id is None


class Message(IdempotentEntity):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("thread_id", "sequence"),
        UniqueConstraint("sender_id", "client_id"),
        Index("ix_messages_unread", "thread_id", "side", postgresql_where=text("read_at IS NULL")),
    )

    thread_id: Mapped[UUID] = mapped_column(ForeignKey(ChatThread.id, ondelete="CASCADE"))
    # Counts from 1 with no gaps, so that a client can tell when it has missed a message.
    sequence: Mapped[int]
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    side: Mapped[ChatSide]
    body: Mapped[str]
    translations: Mapped[LocalizedText | None]
    photo_id: Mapped[PhotoReference]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    location_source: Mapped[LocationSource | None]
    # When someone on the other side first read it.
    read_at: Mapped[datetime | None]


class ReadCursor(Base):
    __tablename__ = "chat_read_cursors"

    thread_id: Mapped[UUID] = mapped_column(
        ForeignKey(ChatThread.id, ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    sequence: Mapped[int]


class SavedReply(Entity):
    __tablename__ = "saved_replies"

    # Null for the replies that the agents share.
    property_id: Mapped[UUID | None] = mapped_column(ForeignKey("properties.id"), index=True)
    text: Mapped[LocalizedText]


class ErasureCounter(Base):
    """Counts the account deletions that changed messages which a socket room could read."""

    __tablename__ = "chat_erasure_counters"

    room: Mapped[str] = mapped_column(primary_key=True)
    erasure_count: Mapped[int]
