from collections.abc import Iterator
from datetime import date

from sqlalchemy import func, select

from tamiu.compliance.models import Report
from tamiu.compliance.reports import create_monthly_report, get_next_month
from tamiu.context import Context
from tamiu.core.clock import get_wita_date
from tamiu.properties.models import Property


def iterate_finished_months(first_month: date) -> Iterator[date]:
    month, current_month = first_month, get_wita_date().replace(day=1)
    while month < current_month:
        yield month
        month = get_next_month(month)


async def create_due_monthly_reports(context: Context) -> None:
    """Make every month's report that is missing, so that downtime skips none."""
    last_month = (
        select(func.max(Report.month)).where(Report.property_id == Property.id).scalar_subquery()
    )
    rows = await context.db.execute(select(Property, last_month).where(Property.active))
    for subject, last_reported_month in rows.all():
        first_month = (
            get_next_month(last_reported_month)
            if last_reported_month
            else get_wita_date(subject.created_at).replace(day=1)
        )
        for month in iterate_finished_months(first_month):
            await create_monthly_report(context, subject, month)
            await context.commit()
