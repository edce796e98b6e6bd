import asyncio
from datetime import timedelta

from tamiu.notifications.jobs import send_due_emails, send_due_pushes, send_due_sms
from tamiu.properties.models import StaffRole
from tamiu.service_requests.jobs import send_due_request_alerts
from tests.notifications.factories import register_device
from tests.service_requests.factories import fetch_request, move_request
from tests.support.lists import list_notifications


async def test_accepting_inside_the_sla_prevents_the_alert(clock, order, staff, manager, run_job):
    clock.shift(timedelta(minutes=29, seconds=50))
    await move_request(staff, order, "accepted")
    clock.shift(timedelta(minutes=1, seconds=10))

    await run_job(send_due_request_alerts)

    assert not (await fetch_request(staff, order))["isOverdue"]
    assert await list_notifications(manager, "request_overdue") == []


async def test_two_runners_and_a_restart_alert_each_manager_once(
    factory, villa, order, manager, clock, run_job
):
    second_manager = await factory.create_staff(villa, "Made", StaffRole.MANAGER)
    clock.shift(timedelta(minutes=31))

    await asyncio.gather(run_job(send_due_request_alerts), run_job(send_due_request_alerts))
    await run_job(send_due_request_alerts)

    assert len(await list_notifications(manager, "request_overdue")) == 1
    assert len(await list_notifications(second_manager, "request_overdue")) == 1


async def test_overdue_alert_is_also_e_mailed(order, clock, run_job, sent_emails):
    clock.shift(timedelta(minutes=31))

    await run_job(send_due_request_alerts)
    await run_job(send_due_emails)

    assert len(sent_emails) == 1


async def test_overdue_alert_also_goes_by_sms(order, manager, clock, run_job, sent_sms):
    await manager.client.patch("/me", json={"phone": "+6281234567890"})
    clock.shift(timedelta(minutes=31))

    await run_job(send_due_request_alerts)
    await run_job(send_due_sms)

    assert [sms.to for sms in sent_sms] == ["+6281234567890"]


async def test_overdue_alert_is_pushed_to_the_manager(order, manager, clock, run_job, sent_pushes):
    await register_device(manager)
    clock.shift(timedelta(minutes=31))

    await run_job(send_due_request_alerts)
    await run_job(send_due_pushes)

    assert "Overdue, not accepted: room 12" in [push.title for push in sent_pushes]


async def test_assigning_notifies_the_assignee(order, staff, manager):
    path = f"/service-requests/{order['id']}/assignee"

    await manager.client.put(path, json={"assigneeId": str(staff.id)})

    assert len(await list_notifications(staff, "request_assigned")) == 1


async def test_assigning_does_not_stop_the_sla_timer(order, staff, manager, clock, run_job):
    path = f"/service-requests/{order['id']}/assignee"
    await manager.client.put(path, json={"assigneeId": str(staff.id)})
    clock.shift(timedelta(minutes=31))

    await run_job(send_due_request_alerts)

    assert len(await list_notifications(manager, "request_overdue")) == 1


async def test_late_request_alerts_the_assignee_then_managers(
    order, staff, manager, clock, run_job
):
    await move_request(staff, order, "accepted")
    counts = []

    for minutes in (19, 2, 8, 2, 60):
        clock.shift(timedelta(minutes=minutes))
        await run_job(send_due_request_alerts)
        counts.append(
            [
                len(await list_notifications(user, "request_running_late"))
                for user in (staff, manager)
            ]
        )

    assert counts == [[0, 0], [1, 0], [1, 0], [1, 1], [1, 1]]


async def test_completed_request_is_not_late(order, staff, clock, run_job):
    await move_request(staff, order, "accepted")
    await move_request(staff, order, "completed")
    clock.shift(timedelta(hours=1))

    await run_job(send_due_request_alerts)

    assert not (await fetch_request(staff, order))["isPastPromisedAt"]
    assert await list_notifications(staff, "request_running_late") == []
