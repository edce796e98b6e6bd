from datetime import timedelta

from tamiu.notifications.jobs import send_due_emails
from tamiu.service_requests.jobs import send_due_request_alerts
from tests.chat.factories import list_notification_kinds, send_message
from tests.service_requests.factories import place_order


async def test_deactivated_staff_loses_the_propertys_notifications(
    guest, stay, staff, manager, villa
):
    await send_message(guest, stay.id, "The safe is stuck")

    await manager.client.post(f"/properties/{villa.id}/team/{staff.id}/deactivate")

    assert await list_notification_kinds(staff) == []


async def test_deactivated_staff_keeps_other_notifications(staff, manager, agent, villa):
    await send_message(agent, staff.id)

    await manager.client.post(f"/properties/{villa.id}/team/{staff.id}/deactivate")

    assert await list_notification_kinds(staff) == ["chat_message"]


async def test_manager_of_a_deactivated_property_gets_no_overdue_alert(
    guest, stay, manager, agent, villa, clock, run_job, sent_emails
):
    await place_order(guest, stay)
    await agent.client.post(f"/partners/{villa.id}/deactivate")

    clock.shift(timedelta(minutes=31))
    await run_job(send_due_request_alerts)
    await run_job(send_due_emails)

    assert "request_overdue" not in await list_notification_kinds(manager)
    assert sent_emails == []
