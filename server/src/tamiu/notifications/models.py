from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tamiu.core.database import Entity
from tamiu.core.i18n import LocalizedText


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"
    WEB = "web"


class MessageChannel(StrEnum):
    EMAIL = "email"
    SMS = "sms"


class Notification(Entity):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index(None, "push_due_at", postgresql_where=text("push_due_at IS NOT NULL")),
        Index(None, "quoted_user_id", postgresql_where=text("quoted_user_id IS NOT NULL")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[str]
    title: Mapped[LocalizedText]
    body: Mapped[LocalizedText]
    data: Mapped[dict[str, str]] = mapped_column(JSONB)
    quoted_user_id: Mapped[UUID | None]
    read_at: Mapped[datetime | None]
    # Null once a device has acknowledged the push, or the attempts are used up.
    push_due_at: Mapped[datetime | None]
    push_attempt_count: Mapped[int] = mapped_column(server_default="0")


class DeviceToken(Entity):
    """Belongs to a session, so that signing out also stops the device's pushes."""

    __tablename__ = "device_tokens"

    token: Mapped[str] = mapped_column(unique=True)
    platform: Mapped[DevicePlatform]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), index=True
    )


class OutgoingMessage(Entity):
    """An e-mail or SMS that waits for delivery. The row is deleted once it is sent."""

    __tablename__ = "outgoing_messages"

    channel: Mapped[MessageChannel]
    address: Mapped[str]
    subject: Mapped[str] = mapped_column(default="")
    text: Mapped[str]
    html: Mapped[str] = mapped_column(default="")
    quoted_user_id: Mapped[UUID | None]
    due_at: Mapped[datetime] = mapped_column(index=True)
    attempt_count: Mapped[int] = mapped_column(default=0)
