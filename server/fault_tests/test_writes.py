"""Every acknowledged write exists exactly once, and a live client ends up with all of them."""

import asyncio
import json
import signal

import pytest

from fault_tests.support.clients import LiveQueue, WriteStream, list_queue, poll_until
from fault_tests.support.database import count_notifications, list_ids, terminate_connections
from tamiu.chat.models import Message
from tamiu.core.routing import API_PREFIX
from tamiu.service_requests.models import ServiceRequest
from tests.support.sockets import wait_until


async def kill_and_restart(deployment):
    await deployment.server.stop(signal.SIGKILL)
    await deployment.server.start()


@pytest.mark.parametrize("inject_fault", [kill_and_restart, terminate_connections])
async def test_stream_of_writes_survives_a_fault(deployment, site, inject_fault):
    stream = WriteStream(site)
    async with LiveQueue(deployment.server.url, site).follow() as queue:
        sending = asyncio.create_task(stream.send_all())
        for write_count in (3, 12):
            await wait_until(lambda count=write_count: len(stream.request_ids) >= count)
            await inject_fault(deployment)
        await sending
        await wait_until(lambda: queue.request_ids == set(stream.request_ids))

    assert sorted(await list_ids(deployment, ServiceRequest)) == sorted(stream.request_ids)
    assert sorted(await list_ids(deployment, Message)) == sorted(stream.message_ids)
    notification_count = await count_notifications(deployment, site.staff[0], "request_created")
    assert notification_count == stream.WRITE_COUNT


async def send_order_without_reading(deployment, site, body, sent_length):
    """Write the first `sent_length` bytes of the body to a raw connection, and return it."""
    settings = deployment.runtime.settings
    reader, writer = await asyncio.open_connection(settings.host, settings.port)
    writer.write(
        f"POST {API_PREFIX}/service-requests HTTP/1.1\r\nHost: localhost\r\n"
        f"Authorization: Bearer {site.guest.token}\r\nContent-Type: application/json\r\n"
        f"Content-Length: {len(body)}\r\n\r\n{body[:sent_length]}".encode()
    )
    await writer.drain()
    return reader, writer


async def test_retry_after_a_dropped_reply_returns_the_one_request(deployment, site):
    order = site.build_order()
    body = json.dumps(order)
    _, writer = await send_order_without_reading(deployment, site, body, len(body))
    [stored] = await poll_until(lambda: list_queue(site))
    writer.transport.abort()

    retry = await site.guest.client.post("/service-requests", json=order)

    assert retry.json()["id"] == stored["id"]
    assert len(await list_queue(site)) == 1


async def test_shutdown_finishes_the_request_in_flight(deployment, site):
    body = json.dumps(site.build_order())
    reader, writer = await send_order_without_reading(deployment, site, body, 10)
    await list_queue(site)

    stopping = asyncio.create_task(deployment.server.stop())
    await asyncio.sleep(1)
    writer.write(body[10:].encode())

    assert b" 201 " in await reader.readline()
    await stopping
    writer.close()
