import pytest

from tamiu.core.clock import get_now
from tamiu.service_requests.models import RequestStatus
from tests.analytics.factories import History


@pytest.fixture
def history(factory, villa, guest):
    return History(factory, villa, guest)


@pytest.fixture
def deactivate_staff(manager, staff, villa):
    return lambda: manager.client.post(f"/properties/{villa.id}/team/{staff.id}/deactivate")


async def get_assignee_name(caller, request):
    return (await caller.client.get(f"/service-requests/{request.id}")).json()["assigneeName"]


async def test_both_open_requests_are_unassigned(history, manager, staff, deactivate_staff):
    requests = [
        await history.add_request(response_minutes=2, assigned_to=staff.id) for _ in range(2)
    ]

    await deactivate_staff()

    assert [await get_assignee_name(manager, request) for request in requests] == [None, None]


async def test_completed_request_keeps_its_assignee(history, manager, staff, deactivate_staff):
    now = get_now()
    request = await history.add_request(
        status=RequestStatus.COMPLETED, completed_at=now, closed_at=now, assigned_to=staff.id
    )

    await deactivate_staff()

    assert await get_assignee_name(manager, request) == "Wayan"


async def test_reconnected_socket_gets_no_request_events(
    history, manager, staff, deactivate_staff, connect_socket
):
    request = await history.add_request()
    await deactivate_staff()
    staff_socket = await connect_socket(staff.token)
    manager_socket = await connect_socket(manager.token)

    await manager.client.post(
        f"/service-requests/{request.id}/transitions", json={"status": "accepted"}
    )

    await manager_socket.wait_for_event("request:updated")
    assert staff_socket.received["request:updated"] == []
