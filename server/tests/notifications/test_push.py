import asyncio
from dataclasses import replace
from datetime import timedelta
from unittest.mock import AsyncMock

import pytest

from tamiu.adapters.errors import DeliveryError
from tamiu.adapters.push import SocketPushSender
from tamiu.core.i18n import Locale
from tamiu.notifications.jobs import send_due_pushes
from tests.notifications.factories import notify_user, register_device


@pytest.fixture
async def pending_push(runtime, guest):
    await register_device(guest)
    await notify_user(runtime, guest)


async def test_push_is_in_the_language_of_its_recipient(runtime, factory, run_job, sent_pushes):
    user = await factory.create_user(locale=Locale.ID)
    await register_device(user)
    await notify_user(runtime, user)

    await run_job(send_due_pushes)

    assert [push.title for push in sent_pushes] == ["Pesanan diterima"]


async def test_unacknowledged_push_is_retried_three_times(
    pending_push, run_job, sent_pushes, clock
):
    for _ in range(6):
        await run_job(send_due_pushes)
        clock.shift(timedelta(minutes=1))

    assert len(sent_pushes) == 4


async def test_failing_push_is_retried_three_times_and_then_dropped(
    pending_push, runtime, run_job, clock, monkeypatch
):
    send_push = AsyncMock(side_effect=DeliveryError)
    monkeypatch.setattr(runtime.adapters.push_sender, "send", send_push)

    for _ in range(6):
        await run_job(send_due_pushes)
        clock.shift(timedelta(minutes=1))

    assert send_push.await_count == 4


async def test_acknowledged_push_is_not_retried(
    pending_push, guest, run_job, sent_pushes, clock, connect_socket
):
    await run_job(send_due_pushes)
    socket = await connect_socket(guest.token)
    await socket.call("notification:ack", {"id": sent_pushes[0].data["notificationId"]})
    clock.shift(timedelta(minutes=1))

    await run_job(send_due_pushes)

    assert len(sent_pushes) == 1


async def test_two_job_runners_send_one_push(pending_push, run_job, sent_pushes):
    await asyncio.gather(run_job(send_due_pushes), run_job(send_due_pushes))

    assert len(sent_pushes) == 1


async def test_no_push_when_the_user_turned_them_off(pending_push, guest, run_job, sent_pushes):
    await guest.client.patch("/me", json={"pushEnabled": False})

    await run_job(send_due_pushes)

    assert sent_pushes == []


async def test_no_push_after_sign_out(pending_push, guest, run_job, sent_pushes):
    await guest.client.post("/auth/sign-out")

    await run_job(send_due_pushes)

    assert sent_pushes == []


async def test_no_push_once_another_user_has_the_phone(pending_push, staff, run_job, sent_pushes):
    await register_device(staff)

    await run_job(send_due_pushes)

    assert sent_pushes == []


async def test_real_sender_delivers_over_the_socket(
    pending_push, runtime, guest, run_job, connect_socket, monkeypatch
):
    push_sender = SocketPushSender(runtime.adapters.realtime)
    monkeypatch.setattr(runtime, "adapters", replace(runtime.adapters, push_sender=push_sender))
    socket = await connect_socket(guest.token)

    await run_job(send_due_pushes)

    assert (await socket.wait_for_event("notification:push"))["data"]["requestId"] == "42"
