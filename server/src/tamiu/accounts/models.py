from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from tamiu.core.database import Base, Entity
from tamiu.core.i18n import Locale


class User(Entity):
    """A deleted account keeps its row, with every personal field empty."""

    __tablename__ = "users"
    __table_args__ = (Index("ix_users_agents", "id", postgresql_where=text("is_agent")),)

    # The lower-case e-mail address or the E.164 number that signs in.
    auth_id: Mapped[str | None] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    name: Mapped[str]
    email: Mapped[str | None]
    # A contact number for SMS alerts. Changing it does not change `auth_id`.
    phone: Mapped[str | None]
    locale: Mapped[Locale] = mapped_column(default=Locale.EN)
    push_enabled: Mapped[bool] = mapped_column(default=True)
    is_agent: Mapped[bool] = mapped_column(default=False)


IS_NOT_DELETED = User.auth_id.is_not(None)


class AuthSession(Entity):
    __tablename__ = "auth_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class VerificationCode(Base):
    """The newest phone sign-in code of a number, or password reset code of an address."""

    __tablename__ = "verification_codes"

    auth_id_hash: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
