import asyncio
from datetime import timedelta

import pytest

from tamiu.chat.alerts import send_due_chat_alerts
from tamiu.notifications.jobs import send_due_emails, send_due_sms
from tests.chat.factories import claim_thread, get_thread, send_message
from tests.support.lists import list_notification_kinds


@pytest.fixture
def advance_minutes(clock, run_job):
    """Move the clock, then let two job runners tick at once."""

    async def advance_minutes(minutes):
        clock.shift(timedelta(minutes=minutes))
        await asyncio.gather(run_job(send_due_chat_alerts), run_job(send_due_chat_alerts))

    return advance_minutes


async def count_alerts(actor, kind="chat_unanswered"):
    return (await list_notification_kinds(actor)).count(kind)


async def test_message_unanswered_for_4_minutes_alerts_nobody(
    guest, stay, manager, advance_minutes
):
    await send_message(guest, stay.id)

    await advance_minutes(4)

    assert await count_alerts(manager) == 0


async def test_message_unanswered_for_5_minutes_alerts_managers_once(
    guest, stay, staff, manager, advance_minutes
):
    await send_message(guest, stay.id)

    await advance_minutes(5)
    await advance_minutes(10)

    assert (await count_alerts(manager), await count_alerts(staff)) == (1, 0)


async def test_answered_message_alerts_nobody(guest, stay, staff, manager, advance_minutes):
    await send_message(guest, stay.id)
    await send_message(staff, stay.id)

    await advance_minutes(5)

    assert await count_alerts(manager) == 0


async def test_unanswered_support_message_alerts_all_agents(factory, guest, agent, advance_minutes):
    other_agent = await factory.create_user(is_agent=True)
    await send_message(guest, guest.id)
    await claim_thread(agent, guest.id)

    await advance_minutes(5)

    assert (await count_alerts(agent), await count_alerts(other_agent)) == (1, 1)


async def test_urgent_alert_repeats_until_an_agent_claims_the_thread(guest, agent, advance_minutes):
    await send_message(guest, guest.id, urgent=True)
    await advance_minutes(2)

    await claim_thread(agent, guest.id)
    await advance_minutes(2)

    assert await list_notification_kinds(agent) == ["chat_urgent", "chat_urgent"]


async def test_claimed_urgent_thread_with_no_answer_alerts_again(guest, agent, advance_minutes):
    await send_message(guest, guest.id, urgent=True)
    await claim_thread(agent, guest.id)

    await advance_minutes(5)

    assert await count_alerts(agent) == 1


async def test_urgent_alert_goes_by_sms_and_email_without_the_guests_words(
    factory, guest, run_job, sent_sms, sent_emails
):
    await factory.create_user(is_agent=True, phone="+6281234567890")
    await send_message(guest, guest.id, "My son has a fever", urgent=True)

    await run_job(send_due_sms)
    await run_job(send_due_emails)

    assert (len(sent_sms), len(sent_emails)) == (1, 1)
    assert "Emma Larsen needs help now" in str(sent_sms)
    assert "fever" not in str(sent_sms)


async def test_urgent_message_in_an_idle_urgent_thread_alerts_all_agents(
    factory, guest, agent, advance_minutes
):
    await send_message(guest, guest.id, urgent=True)
    await send_message(agent, guest.id)
    await advance_minutes(60)
    other_agent = await factory.create_user(is_agent=True)

    await send_message(guest, guest.id, urgent=True)

    assert await list_notification_kinds(other_agent) == ["chat_urgent"]


async def test_urgent_message_in_an_ongoing_conversation_keeps_its_agent(guest, agent):
    await send_message(guest, guest.id, urgent=True)
    await send_message(agent, guest.id)

    await send_message(guest, guest.id, urgent=True)

    assert (await get_thread(agent, guest.id))["assignee"]["id"] == str(agent.id)


@pytest.fixture
async def remaining_agent(factory, guest, agent):
    """The only agent left, after the one who answered the urgent thread was deactivated."""
    await send_message(guest, guest.id, urgent=True)
    await send_message(agent, guest.id)
    remaining_agent = await factory.create_user(is_agent=True)
    await remaining_agent.client.post(f"/agents/{agent.id}/deactivate")
    return remaining_agent


async def test_guest_message_does_not_postpone_the_urgent_alert(
    guest, remaining_agent, advance_minutes
):
    await send_message(guest, guest.id, urgent=True)

    await advance_minutes(0)

    assert await count_alerts(remaining_agent, "chat_urgent") == 1


async def test_claiming_an_answered_urgent_thread_stops_its_alerts(
    guest, remaining_agent, advance_minutes
):
    await claim_thread(remaining_agent, guest.id)

    await advance_minutes(10)

    assert await list_notification_kinds(remaining_agent) == []
