from datetime import timedelta

from tamiu.notifications.jobs import send_due_emails
from tamiu.service_requests.jobs import send_due_request_alerts
from tests.chat.factories import send_message
from tests.service_requests.factories import place_order
from tests.support.lists import list_notification_kinds, list_notification_titles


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


async def test_deactivated_agent_keeps_only_notifications_of_their_own_support_chat(
    factory, guest, agent
):
    other_agent = await factory.create_user("Sari", is_agent=True)
    await send_message(guest, guest.id, "My son has a fever")
    await send_message(other_agent, agent.id)

    await other_agent.client.post(f"/agents/{agent.id}/deactivate")

    assert await list_notification_titles(agent) == ["Sari"]
