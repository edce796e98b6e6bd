from sqlalchemy import func, select, text, update

from tamiu.core.clock import get_now
from tamiu.notifications.models import Notification
from tamiu.service_requests.models import ServiceRequest


async def list_ids(deployment, model):
    async with deployment.runtime.begin() as context:
        return [str(row_id) for row_id in await context.db.scalars(select(model.id))]


async def count_notifications(deployment, user, kind):
    async with deployment.runtime.begin() as context:
        return await context.db.scalar(
            select(func.count()).where(Notification.user_id == user.id, Notification.kind == kind)
        )


async def make_requests_overdue(deployment):
    now = get_now()
    async with deployment.runtime.begin() as context:
        await context.db.execute(update(ServiceRequest).values(overdue_at=now, alert_due_at=now))


async def terminate_connections(deployment):
    """Drop the server's connections to this test's database, and no others."""
    await deployment.runtime.engine.dispose()
    async with deployment.runtime.begin() as context:
        await context.db.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
                "WHERE datname = current_database() AND usename = current_user "
                "AND pid <> pg_backend_pid()"
            )
        )
