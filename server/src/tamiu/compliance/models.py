import datetime as dt
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tamiu.core.database import Base, Entity
from tamiu.core.i18n import LocalizedText
from tamiu.core.idempotency import IdempotentEntity


class ReportKind(StrEnum):
    MONTHLY = "monthly"
    AUDIT = "audit"


class Criterion(Base):
    """One part of Tamiu's service standard."""

    __tablename__ = "compliance_criteria"

    key: Mapped[str] = mapped_column(primary_key=True)
    position: Mapped[int]
    name: Mapped[LocalizedText]
    # What good looks like.
    standard: Mapped[LocalizedText]
    guidance: Mapped[LocalizedText]


class Audit(IdempotentEntity):
    __tablename__ = "audits"
    __table_args__ = (
        Index(None, "property_id", "date", "created_at"),
        UniqueConstraint("auditor_id", "client_id"),
    )

    property_id: Mapped[UUID] = mapped_column(ForeignKey("properties.id"))
    auditor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    date: Mapped[dt.date]
    # By criterion key, for the criteria that were scored.
    scores: Mapped[dict[str, int]] = mapped_column(JSONB)
    overall: Mapped[int]


class ImprovementAction(Entity):
    __tablename__ = "improvement_actions"

    audit_id: Mapped[UUID] = mapped_column(ForeignKey(Audit.id), index=True)
    criterion: Mapped[str] = mapped_column(ForeignKey(Criterion.key))
    text: Mapped[str]
    due_date: Mapped[dt.date]
    done_at: Mapped[dt.datetime | None]
    done_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))


class Report(Entity):
    """The two unique constraints are what makes each report exist exactly once."""

    __tablename__ = "compliance_reports"
    __table_args__ = (UniqueConstraint("property_id", "month"),)

    property_id: Mapped[UUID] = mapped_column(ForeignKey("properties.id"))
    # Exactly one is set: the first day of the month reported on, or the audit.
    month: Mapped[dt.date | None]
    audit_id: Mapped[UUID | None] = mapped_column(ForeignKey(Audit.id), unique=True)
    # A `ReportContent`, fixed when the report was made.
    content: Mapped[dict[str, Any]] = mapped_column(JSONB)
