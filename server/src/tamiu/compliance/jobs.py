from sqlalchemy import select

from tamiu.compliance.monthly_reports import LAST_REPORTED_MONTH, iterate_due_months
from tamiu.compliance.reports import create_monthly_report
from tamiu.context import Context
from tamiu.properties.models import Property


async def create_due_monthly_reports(context: Context) -> None:
    """Make every month's report that is missing, so that downtime skips none."""
    rows = await context.db.execute(select(Property, LAST_REPORTED_MONTH).where(Property.active))
    for subject, last_reported_month in rows.all():
        for month in iterate_due_months(subject, last_reported_month):
            await create_monthly_report(context, subject, month)
            await context.commit()
