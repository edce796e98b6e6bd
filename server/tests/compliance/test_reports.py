import asyncio
from datetime import UTC, datetime, timedelta

import pytest

from tamiu.compliance.jobs import create_due_monthly_reports
from tamiu.notifications.jobs import send_due_emails
from tests.analytics.factories import History
from tests.compliance.factories import list_reports, post_audit


@pytest.fixture
async def villa(factory, clock):
    """Created at 23:00 WITA on 31 January."""
    clock.move_to(datetime(2027, 1, 31, 15, tzinfo=UTC))
    return await factory.create_property()


async def list_report_months(factory, villa):
    reports = await list_reports(await factory.create_user(is_agent=True), villa)
    return sorted(report["content"]["periodStart"] for report in reports)


async def test_audit_report_lists_areas_below_green_lowest_first(villa, agent):
    await post_audit(agent, villa)

    [report] = await list_reports(agent, villa)

    areas = report["content"]["improvementAreas"]
    assert [area["criterion"] for area in areas] == ["response_time", "cleanliness"]


async def test_audit_report_holds_the_previous_score(villa, agent):
    await post_audit(agent, villa, scores={"safety": 72})
    await post_audit(agent, villa)

    assert (await list_reports(agent, villa))[0]["content"]["previousOverall"] == 72


async def test_report_is_emailed_to_managers_only(
    villa, agent, manager, staff, run_job, sent_emails
):
    await post_audit(agent, villa)

    await run_job(send_due_emails)

    [email] = sent_emails
    assert email.to == manager.email
    assert "Score: 77 of 100 (Fair)." in email.text


async def test_no_monthly_report_before_the_month_ends_in_bali(factory, villa, run_job):
    await run_job(create_due_monthly_reports)

    assert await list_report_months(factory, villa) == []


async def test_monthly_report_is_made_after_midnight_in_bali(factory, villa, run_job, clock):
    clock.shift(timedelta(minutes=61))

    await run_job(create_due_monthly_reports)

    assert await list_report_months(factory, villa) == ["2027-01-01"]


async def test_request_after_midnight_in_bali_is_in_the_next_months_report(
    factory, villa, guest, run_job, clock
):
    await History(factory, villa, guest).add_request(datetime(2027, 1, 31, 16, 30, tzinfo=UTC))
    clock.move_to(datetime(2027, 3, 1, tzinfo=UTC))

    await run_job(create_due_monthly_reports)

    reports = await list_reports(await factory.create_user(is_agent=True), villa)
    contents = [report["content"] for report in reports]
    assert {content["periodStart"]: content["metrics"]["requestCount"] for content in contents} == {
        "2027-01-01": 0,
        "2027-02-01": 1,
    }


async def test_report_before_the_first_audit_says_so(villa, manager, run_job, clock, sent_emails):
    clock.shift(timedelta(days=1))

    await run_job(create_due_monthly_reports)
    await run_job(send_due_emails)

    assert "Not audited yet." in sent_emails[0].text


async def test_report_email_gives_the_measured_response_and_rating(
    factory, villa, guest, manager, run_job, clock, sent_emails
):
    await History(factory, villa, guest).add_rating(4)
    clock.shift(timedelta(days=1))

    await run_job(create_due_monthly_reports)
    await run_job(send_due_emails)

    assert "Median response: 1 min." in sent_emails[0].text
    assert "Average rating: 4.0 of 5." in sent_emails[0].text


async def test_each_month_missed_during_downtime_is_made_once(factory, villa, run_job, clock):
    clock.shift(timedelta(days=70))

    for _ in range(2):
        await run_job(create_due_monthly_reports)

    assert await list_report_months(factory, villa) == ["2027-01-01", "2027-02-01", "2027-03-01"]


async def test_two_job_runners_notify_the_manager_once(villa, manager, run_job, clock):
    clock.shift(timedelta(days=1))

    await asyncio.gather(*(run_job(create_due_monthly_reports) for _ in range(2)))

    assert len((await manager.client.get("/notifications")).json()["items"]) == 1


async def set_partner_state(factory, villa, action):
    agent = await factory.create_user(is_agent=True)
    (await agent.client.post(f"/partners/{villa.id}/{action}")).raise_for_status()


async def test_reactivation_skips_the_months_in_which_the_property_was_inactive(
    factory, villa, manager, run_job, clock, sent_emails
):
    await set_partner_state(factory, villa, "deactivate")
    clock.move_to(datetime(2027, 4, 5, tzinfo=UTC))

    await set_partner_state(factory, villa, "reactivate")
    await run_job(create_due_monthly_reports)
    await run_job(send_due_emails)

    assert [email.subject for email in sent_emails] == ["Villa Kemuning: report for January 2027"]


async def test_second_reactivation_does_not_report_the_first_inactive_period(
    factory, villa, run_job, clock
):
    for day in (5, 20):
        await set_partner_state(factory, villa, "deactivate")
        clock.move_to(datetime(2027, 4, day, tzinfo=UTC))
        await set_partner_state(factory, villa, "reactivate")
    clock.move_to(datetime(2027, 5, 1, tzinfo=UTC))

    await run_job(create_due_monthly_reports)

    assert await list_report_months(factory, villa) == ["2027-01-01", "2027-04-01"]


async def test_reactivating_an_active_property_skips_no_month(factory, villa, run_job, clock):
    clock.move_to(datetime(2027, 3, 5, tzinfo=UTC))

    await set_partner_state(factory, villa, "reactivate")
    await run_job(create_due_monthly_reports)

    assert await list_report_months(factory, villa) == ["2027-01-01", "2027-02-01"]
