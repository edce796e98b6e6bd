from datetime import timedelta

import pytest

from tamiu.chat.alerts import send_due_chat_alerts
from tamiu.notifications.jobs import send_due_emails, send_due_sms
from tamiu.notifications.service import alert_users
from tests.chat.factories import resolve_thread, send_message
from tests.notifications.factories import notify_user


@pytest.fixture
async def agent(factory):
    return await factory.create_user(is_agent=True, phone="+6281234567890")


@pytest.fixture
def limit_each_total_to_one(runtime, monkeypatch):
    for name in ("sms_daily_limit", "sms_alert_daily_limit", "sms_urgent_alert_daily_limit"):
        monkeypatch.setattr(runtime.settings, name, 1)


@pytest.fixture
def send_sms_of_kind(runtime, factory, agent, anonymous, run_job):
    async def send_sms_of_kind(kind, index):
        if kind == "code":
            await anonymous.post("/auth/phone-codes", json={"phone": f"+628139988776{index}"})
        elif kind == "alert":
            await notify_user(runtime, agent, f"Alert {index}", alert_users)
        else:
            guest = await factory.create_user(f"Guest {index}")
            await send_message(guest, guest.id, urgent=True)
        await run_job(send_due_sms)

    return send_sms_of_kind


@pytest.mark.usefixtures("limit_each_total_to_one")
@pytest.mark.parametrize("kind", ["alert", "urgent"])
async def test_alert_sms_stop_at_the_daily_total(kind, send_sms_of_kind, sent_sms):
    for index in range(2):
        await send_sms_of_kind(kind, index)

    assert len(sent_sms) == 1


@pytest.mark.usefixtures("limit_each_total_to_one")
async def test_no_kind_of_sms_uses_the_total_of_another(send_sms_of_kind, sent_sms):
    for kind in ("code", "alert", "urgent"):
        await send_sms_of_kind(kind, 0)

    assert len(sent_sms) == 3


@pytest.mark.usefixtures("limit_each_total_to_one")
async def test_alert_total_starts_again_after_a_day(send_sms_of_kind, sent_sms, clock):
    await send_sms_of_kind("alert", 0)
    clock.shift(timedelta(days=1))

    await send_sms_of_kind("alert", 1)

    assert len(sent_sms) == 2


@pytest.mark.usefixtures("limit_each_total_to_one")
async def test_alert_past_the_total_still_goes_by_email(send_sms_of_kind, run_job, sent_emails):
    for index in range(2):
        await send_sms_of_kind("urgent", index)

    await run_job(send_due_emails)

    assert len(sent_emails) == 2


async def test_repeating_alert_goes_by_sms_three_times_an_hour(
    guest, agent, run_job, sent_sms, clock
):
    await send_message(guest, guest.id, urgent=True)

    for _ in range(5):
        clock.shift(timedelta(minutes=2))
        await run_job(send_due_chat_alerts)
    await run_job(send_due_sms)

    assert len(sent_sms) == 3


async def exhaust_sms_repeats(guest, run_job, clock):
    await send_message(guest, guest.id, urgent=True)
    for _ in range(3):
        clock.shift(timedelta(minutes=2))
        await run_job(send_due_chat_alerts)
    await run_job(send_due_sms)


async def test_emergency_of_a_guest_with_the_same_name_goes_by_sms(
    factory, agent, run_job, sent_sms, clock
):
    first_guest, second_guest = [await factory.create_user("Made") for _ in range(2)]
    await exhaust_sms_repeats(first_guest, run_job, clock)
    sent_sms.clear()

    await send_message(second_guest, second_guest.id, urgent=True)
    await run_job(send_due_sms)

    assert len(sent_sms) == 1


async def test_second_emergency_within_an_hour_goes_by_sms(guest, agent, run_job, sent_sms, clock):
    await exhaust_sms_repeats(guest, run_job, clock)
    await resolve_thread(agent, guest.id)
    sent_sms.clear()

    await send_message(guest, guest.id, urgent=True)
    await run_job(send_due_sms)

    assert len(sent_sms) == 1
