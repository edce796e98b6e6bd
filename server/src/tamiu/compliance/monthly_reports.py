"""Decides which months a property is owed a report for: each one in which it was active."""

from collections.abc import Iterator
from datetime import date, datetime

from sqlalchemy import func, select

from tamiu.compliance.models import Report
from tamiu.compliance.reports import create_monthly_report, get_next_month
from tamiu.context import Context
from tamiu.core.clock import get_now, get_wita_date
from tamiu.properties.models import Property

LAST_REPORTED_MONTH = (
    select(func.max(Report.month)).where(Report.property_id == Property.id).scalar_subquery()
)


def get_month(instant: datetime) -> date:
    return get_wita_date(instant).replace(day=1)


def iterate_due_months(subject: Property, last_reported_month: date | None) -> Iterator[date]:
    """Yield the finished months since the property last became active that have no report."""
    month = get_month(subject.reactivated_at or subject.created_at)
    if last_reported_month:
        month = max(month, get_next_month(last_reported_month))
    while month < get_month(get_now()):
        yield month
        month = get_next_month(month)


async def create_reports_until_deactivation(context: Context, subject: Property) -> None:
    """Report on the last active month, which ended while the property was inactive.

    Call this on reactivation, before `reactivated_at` is set.
    """
    if subject.deactivated_at is None:
        return
    last_reported_month = await context.db.scalar(
        select(LAST_REPORTED_MONTH).select_from(Property).where(Property.id == subject.id)
    )
    for month in iterate_due_months(subject, last_reported_month):
        if month <= get_month(subject.deactivated_at):
            await create_monthly_report(context, subject, month)
