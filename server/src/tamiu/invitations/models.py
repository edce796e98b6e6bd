from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from tamiu.core.database import Entity


class TeamRole(StrEnum):
    STAFF = "staff"
    MANAGER = "manager"
    AGENT = "agent"


class Invitation(Entity):
    """Revoking deletes the row. An accepted row stays, so that its link can say it was used."""

    __tablename__ = "invitations"
    __table_args__ = (
        CheckConstraint("(role = 'agent') = (property_id IS NULL)", name="property_matches_role"),
        Index(
            "ix_invitations_open",
            "property_id",
            "email",
            unique=True,
            postgresql_nulls_not_distinct=True,
            postgresql_where=text("accepted_at IS NULL"),
        ),
    )

    email: Mapped[str] = mapped_column(index=True)
    role: Mapped[TeamRole]
    property_id: Mapped[UUID | None] = mapped_column(ForeignKey("properties.id"))
    inviter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    token_hash: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]
    accepted_at: Mapped[datetime | None]
