"""Words a report for the notification and the e-mail that managers get."""

from sqlalchemy import select

from tamiu.accounts.models import User
from tamiu.analytics.schemas import ServiceMetricsReply
from tamiu.compliance.models import ReportKind
from tamiu.compliance.schemas import ImprovementArea, ReportContent, ReportReply
from tamiu.compliance.scoring import ScoreBand
from tamiu.context import Context
from tamiu.core.i18n import LocalizedText, format_date, format_month
from tamiu.notifications.mail import EmailContent, queue_email
from tamiu.notifications.service import NotificationContent, notify_users
from tamiu.properties.recipients import select_manager_ids

BAND_NAMES = {
    ScoreBand.RED: LocalizedText(en="Needs work", id="Perlu perbaikan"),
    ScoreBand.AMBER: LocalizedText(en="Fair", id="Cukup"),
    ScoreBand.GREEN: LocalizedText(en="Excellent", id="Unggul"),
}


def describe_title(property_name: str, report: ReportReply) -> LocalizedText:
    if report.kind is ReportKind.MONTHLY:
        month = format_month(report.content.period_start)
        return LocalizedText(
            en=f"{property_name}: report for {month.en}", id=f"{property_name}: laporan {month.id}"
        )
    day = format_date(report.content.period_end)
    return LocalizedText(
        en=f"{property_name}: audit of {day.en}", id=f"{property_name}: audit {day.id}"
    )


def describe_score(content: ReportContent) -> LocalizedText:
    if content.audit is None:
        return LocalizedText(en="Not audited yet.", id="Belum diaudit.")
    overall, band = content.audit.overall, BAND_NAMES[content.audit.band]
    english, indonesian = (
        f"Score: {overall} of 100 ({band.en}).",
        f"Skor: {overall} dari 100 ({band.id}).",
    )
    if content.previous_overall is not None:
        english += f" The audit before scored {content.previous_overall}."
        indonesian += f" Skor audit sebelumnya {content.previous_overall}."
    return LocalizedText(en=english, id=indonesian)


def describe_response(metrics: ServiceMetricsReply) -> LocalizedText:
    if metrics.median_response_seconds is None:
        return LocalizedText(en="Median response: no data.", id="Median respons: belum ada data.")
    minutes = max(1, round(metrics.median_response_seconds / 60))
    request_count, overdue_count = metrics.request_count, metrics.overdue_count
    return LocalizedText(
        en=f"Median response: {minutes} min. Requests: {request_count}, overdue: {overdue_count}.",
        id=f"Median respons: {minutes} menit. Permintaan: {request_count}, "
        f"terlambat: {overdue_count}.",
    )


def describe_rating(metrics: ServiceMetricsReply) -> LocalizedText:
    if metrics.average_rating is None:
        return LocalizedText(en="Average rating: no data.", id="Rata-rata nilai: belum ada data.")
    stars = f"{metrics.average_rating:.1f}"
    return LocalizedText(
        en=f"Average rating: {stars} of 5.",
        id=f"Rata-rata nilai: {stars.replace('.', ',')} dari 5.",
    )


def describe_area(area: ImprovementArea) -> LocalizedText:
    return LocalizedText(
        en=f"To improve: {area.name.en} ({area.score})\n{area.guidance.en}",
        id=f"Perlu ditingkatkan: {area.name.id} ({area.score})\n{area.guidance.id}",
    )


async def deliver_report(context: Context, property_name: str, report: ReportReply) -> None:
    title, score = describe_title(property_name, report), describe_score(report.content)
    email = EmailContent(
        subject=title,
        paragraphs=[
            score,
            describe_response(report.content.metrics),
            describe_rating(report.content.metrics),
            *map(describe_area, report.content.improvement_areas),
        ],
    )
    manager_ids = select_manager_ids(report.property_id)
    for manager in await context.db.scalars(select(User).where(User.id.in_(manager_ids))):
        if manager.email:
            queue_email(context, manager.email, manager.locale, email)
    data = {"reportId": report.id, "propertyId": report.property_id}
    await notify_users(
        context, manager_ids, NotificationContent("report_created", title, score, data)
    )
