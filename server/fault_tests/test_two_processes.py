import pytest

from benchmarks.island.dataset import create_site
from dev.fakes.smtp import SmtpCatcher
from fault_tests.support.clients import LiveQueue, WriteStream, open_socket
from fault_tests.support.database import count_notifications, make_requests_overdue
from tamiu.properties.models import Property, StaffRole
from tests.support.sockets import wait_until


@pytest.fixture
async def site(cluster):
    return await create_site(cluster.factory)


async def test_events_cross_processes(cluster, site):
    stream = WriteStream(site)
    async with LiveQueue(cluster.second.server.url, site).follow() as queue:
        await stream.send_all()
        await wait_until(lambda: queue.request_ids == set(stream.request_ids))

    assert queue.connect_count == 1


async def test_revocation_crosses_processes(cluster, site):
    async with open_socket(cluster.second, site.staff[0]) as socket:
        await site.staff[0].client.post("/auth/sign-out")

        await socket.wait_for_disconnect()
        assert not socket.client.connected


async def test_throttling_crosses_processes(cluster):
    body = {"email": "emma@example.com"}
    await cluster.first.create_client().post("/auth/password-reset-codes", json=body)

    response = await cluster.second.create_client().post("/auth/password-reset-codes", json=body)

    assert response.status_code == 429


async def test_each_alert_is_sent_by_one_process(cluster, site):
    manager = await cluster.factory.create_staff(
        Property(id=site.property_id), role=StaffRole.MANAGER
    )
    stream, catcher = WriteStream(site), SmtpCatcher()
    await stream.send_all()

    with catcher.listen(cluster.first.runtime.settings):
        await make_requests_overdue(cluster.first)
        await wait_until(lambda: len(catcher.messages) >= stream.WRITE_COUNT)
        await cluster.first.server.stop()
        await cluster.second.server.stop()

    assert len(catcher.messages) == stream.WRITE_COUNT
    assert (
        await count_notifications(cluster.first, manager, "request_overdue") == stream.WRITE_COUNT
    )


async def test_client_gets_what_it_missed_while_redis_was_down(cluster, site):
    stream = WriteStream(site)
    async with LiveQueue(cluster.second.server.url, site).follow() as queue:
        await cluster.redis.kill()
        await wait_until(lambda: queue.connect_count == 2)
        await stream.send_all()
        await cluster.redis.start()

        await wait_until(lambda: queue.connect_count >= 3)

    assert queue.request_ids == set(stream.request_ids)
