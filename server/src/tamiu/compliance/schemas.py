import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StrictBool

from tamiu.analytics.schemas import ServiceMetricsReply
from tamiu.compliance.models import ReportKind
from tamiu.compliance.scoring import ScoreBand
from tamiu.core.i18n import LocalizedText
from tamiu.core.schemas import ApiModel, InvalidValueError, PlainDate, TextLimits

CriterionKey = Annotated[str, TextLimits(40)]
Score = Annotated[int, Field(strict=True, ge=0, le=100)]


def require_scores(scores: dict[str, int]) -> dict[str, int]:
    if not scores:
        raise InvalidValueError(
            LocalizedText(en="Score at least one criterion.", id="Nilai setidaknya satu kriteria.")
        )
    return scores


class CriterionReply(ApiModel):
    key: str
    name: LocalizedText
    standard: LocalizedText
    guidance: LocalizedText


class ImprovementActionInput(ApiModel):
    criterion: CriterionKey
    text: Annotated[str, TextLimits(200, min_length=1)]
    due_date: PlainDate


class AuditInput(ApiModel):
    client_id: UUID | None = None
    date: PlainDate
    scores: Annotated[dict[CriterionKey, Score], AfterValidator(require_scores)]
    actions: list[ImprovementActionInput] = Field(default_factory=list, max_length=20)


class ActionCompletionInput(ApiModel):
    done: StrictBool


class ImprovementActionReply(ApiModel):
    id: UUID
    criterion: str
    text: str
    due_date: dt.date
    done_at: dt.datetime | None
    done_by_name: str | None


class AuditReply(ApiModel):
    id: UUID
    date: dt.date
    scores: dict[str, int]
    bands: dict[str, ScoreBand]
    overall: int
    band: ScoreBand


class ComplianceReply(ApiModel):
    # Newest first, so the first is current. Empty before the first audit.
    audits: list[AuditReply]
    # Those of the current audit, and earlier ones that were not done by then.
    actions: list[ImprovementActionReply]
    points_to_next_band: int | None


class ComplianceSummaryReply(ApiModel):
    property_id: UUID
    property_name: str
    overall: int | None
    band: ScoreBand | None
    audit_date: dt.date | None
    is_audit_due: bool


class ImprovementArea(ApiModel):
    criterion: str
    name: LocalizedText
    guidance: LocalizedText
    score: int
    band: ScoreBand


class ReportContent(ApiModel):
    # The measured days, both inclusive.
    period_start: dt.date
    period_end: dt.date
    metrics: ServiceMetricsReply
    audit: AuditReply | None
    previous_overall: int | None
    # Every criterion below the green band, lowest first.
    improvement_areas: list[ImprovementArea]


class ReportReply(ApiModel):
    id: UUID
    property_id: UUID
    kind: ReportKind
    created_at: dt.datetime
    content: ReportContent
