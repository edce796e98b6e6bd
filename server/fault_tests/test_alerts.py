"""Every due alert is sent, once."""

import signal

from sqlalchemy import select

from dev.fakes.smtp import SmtpCatcher
from fault_tests.support.clients import poll_until
from fault_tests.support.database import count_notifications, make_requests_overdue
from tamiu.notifications.models import OutgoingMessage
from tamiu.properties.models import Property, StaffRole
from tests.support.sockets import wait_until


async def create_manager(factory, site):
    return await factory.create_staff(Property(id=site.property_id), role=StaffRole.MANAGER)


async def test_alert_that_fell_due_during_downtime_is_sent(deployment, factory, site):
    manager = await create_manager(factory, site)
    await site.guest.client.post("/service-requests", json=site.build_order())
    await deployment.server.stop(signal.SIGKILL)
    await make_requests_overdue(deployment)

    await deployment.server.start()

    assert (
        await poll_until(lambda: count_notifications(deployment, manager, "request_overdue")) == 1
    )


async def test_alert_email_arrives_when_smtp_is_back(deployment, factory, site):
    manager = await create_manager(factory, site)
    await site.guest.client.post("/service-requests", json=site.build_order())
    await make_requests_overdue(deployment)

    async def get_attempt_count():
        async with deployment.runtime.begin() as context:
            return await context.db.scalar(select(OutgoingMessage.attempt_count))

    await poll_until(get_attempt_count)
    catcher = SmtpCatcher()
    with catcher.listen(deployment.runtime.settings):
        await wait_until(lambda: catcher.messages)

    assert [email.to for email in catcher.messages] == [manager.email]
