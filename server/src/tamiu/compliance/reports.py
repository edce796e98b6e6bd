"""Makes, stores and reads the monthly and the audit reports."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from tamiu.access.caller import Caller
from tamiu.analytics.metrics import measure_service
from tamiu.analytics.periods import Period
from tamiu.compliance.audits import build_audit_reply, list_audits
from tamiu.compliance.criteria import list_criteria
from tamiu.compliance.models import Audit, Report, ReportKind
from tamiu.compliance.report_delivery import deliver_report
from tamiu.compliance.schemas import ImprovementArea, ReportContent, ReportReply
from tamiu.compliance.scoring import ScoreBand, get_band
from tamiu.context import Context
from tamiu.core.clock import combine_wita
from tamiu.core.pagination import Page, PageQuery, build_page, paginate
from tamiu.core.rows import get_row
from tamiu.properties.models import Property

AUDIT_REPORT_DAY_COUNT = 30


def get_next_month(month: date) -> date:
    return (month.replace(day=1) + timedelta(days=31)).replace(day=1)


async def list_improvement_areas(context: Context, audit: Audit) -> list[ImprovementArea]:
    areas = [
        ImprovementArea(
            criterion=criterion.key,
            name=criterion.name,
            guidance=criterion.guidance,
            score=audit.scores[criterion.key],
            band=get_band(audit.scores[criterion.key]),
        )
        for criterion in await list_criteria(context.db)
        if criterion.key in audit.scores
    ]
    below_green = [area for area in areas if area.band is not ScoreBand.GREEN]
    return sorted(below_green, key=lambda area: area.score)


async def build_report_content(
    context: Context, property_id: UUID, period_start: date, period_end: date
) -> ReportContent:
    """Report on the audit that was current at `period_end`."""
    audits = await list_audits(context, property_id, period_end, limit=2)
    period = Period(combine_wita(period_start), combine_wita(period_end + timedelta(days=1)))
    return ReportContent(
        period_start=period_start,
        period_end=period_end,
        metrics=await measure_service(context, property_id, period),
        audit=build_audit_reply(audits[0]) if audits else None,
        previous_overall=audits[1].overall if len(audits) > 1 else None,
        improvement_areas=await list_improvement_areas(context, audits[0]) if audits else [],
    )


def build_report_reply(report: Report) -> ReportReply:
    return ReportReply(
        id=report.id,
        property_id=report.property_id,
        kind=ReportKind.MONTHLY if report.month else ReportKind.AUDIT,
        created_at=report.created_at,
        content=ReportContent.model_validate(report.content),
    )


async def store_and_deliver_report(
    context: Context, subject: Property, content: ReportContent, **unique_key: date | UUID
) -> None:
    """`unique_key` is `month` or `audit_id`. A report that already exists is not sent again."""
    report = await context.db.scalar(
        insert(Report)
        .values(property_id=subject.id, content=content.model_dump(mode="json"), **unique_key)
        .on_conflict_do_nothing()
        .returning(Report)
    )
    if report:
        await deliver_report(context, subject.name, build_report_reply(report))


async def create_audit_report(context: Context, subject: Property, audit: Audit) -> None:
    period_start = audit.date - timedelta(days=AUDIT_REPORT_DAY_COUNT - 1)
    content = await build_report_content(context, subject.id, period_start, audit.date)
    await store_and_deliver_report(context, subject, content, audit_id=audit.id)


async def create_monthly_report(context: Context, subject: Property, month: date) -> None:
    last_day = get_next_month(month) - timedelta(days=1)
    content = await build_report_content(context, subject.id, month, last_day)
    await store_and_deliver_report(context, subject, content, month=month)


async def list_reports(context: Context, property_id: UUID, query: PageQuery) -> Page[ReportReply]:
    statement = select(Report).where(Report.property_id == property_id)
    reports = await context.db.scalars(paginate(statement, query, Report.created_at, Report.id))
    replies = [build_report_reply(report) for report in reports]
    return build_page(replies, query, lambda reply: (reply.created_at, reply.id))


async def get_report(context: Context, caller: Caller, report_id: UUID) -> ReportReply:
    report = await get_row(context.db, Report, report_id)
    caller.require_manager_or_agent(report.property_id)
    return build_report_reply(report)
