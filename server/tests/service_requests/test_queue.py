from datetime import timedelta

import pytest

from tamiu.service_requests.jobs import send_due_request_alerts
from tests.service_requests.factories import (
    complete_order,
    fetch_queue,
    fetch_request,
    move_request,
    place_order,
)
from tests.stays.factories import build_stay_body


def list_ids(requests):
    return [request["id"] for request in requests]


@pytest.mark.parametrize(("sort", "step"), [("oldest", 1), ("newest", -1)])
async def test_queue_sorts_by_age(guest, stay, staff, villa, sort, step):
    orders = [await place_order(guest, stay) for _ in range(3)]

    assert await fetch_queue(staff, villa, sort=sort) == orders[::step]


async def test_filters_combine(order, guest, stay, item, staff, villa):
    await move_request(staff, order, "accepted")
    await move_request(staff, await place_order(guest, stay), "accepted")
    await place_order(guest, stay, item)

    queue = await fetch_queue(staff, villa, status="accepted", category="food", channel="app")

    assert list_ids(queue) == [order["id"]]


async def test_overdue_request_is_pinned_under_any_filter(order, guest, stay, staff, villa, clock):
    clock.shift(timedelta(minutes=31))
    fault = await place_order(guest, stay)

    queue = await fetch_queue(staff, villa, category="maintenance", sort="newest")

    assert list_ids(queue) == [order["id"], fault["id"]]


async def test_finished_requests_are_paged_from_the_newest(order, guest, stay, staff, villa):
    finished = [await complete_order(guest, staff, stay) for _ in range(3)]
    path, params = f"/properties/{villa.id}/service-requests", {"scope": "finished", "limit": 2}

    first = (await staff.client.get(path, params=params)).json()
    second = await fetch_queue(staff, villa, **params, cursor=first["nextCursor"])

    assert first["items"] + second == finished[::-1]


async def test_statement_count_does_not_grow(order, guest, stay, staff, villa, record_statements):
    with record_statements() as for_one:
        await fetch_queue(staff, villa)
    for _ in range(5):
        await move_request(staff, await place_order(guest, stay), "accepted")

    with record_statements() as for_many:
        await fetch_queue(staff, villa)

    assert len(for_many) == len(for_one)


async def test_old_state_plus_events_equals_a_fresh_fetch(
    order, guest, stay, item, staff, manager, villa, clock, run_job, emitted_events
):
    state = {request["id"]: request for request in await fetch_queue(staff, villa)}
    emitted_events.clear()

    rated = await complete_order(guest, staff, stay, item)
    await guest.client.post("/ratings", json={"requestId": rated["id"], "stars": 4})
    await move_request(guest, await place_order(guest, stay), "cancelled")
    await move_request(staff, await place_order(guest, stay, item), "accepted")
    await manager.client.put(f"/stays/{stay.id}", json=build_stay_body(room="14"))
    clock.shift(timedelta(minutes=31))
    await run_job(send_due_request_alerts)

    # In reverse, because the version alone must decide which event wins.
    for event in reversed(emitted_events):
        request = event.payload
        is_request = event.name in ("request:created", "request:updated")
        if is_request and request["version"] > state.get(request["id"], {"version": 0})["version"]:
            state[request["id"]] = request
    fresh = await fetch_queue(staff, villa) + await fetch_queue(staff, villa, scope="finished")
    assert state == {request["id"]: request for request in fresh}


async def test_room_move_carries_only_open_requests_other_than_maintenance(
    order, guest, stay, item, staff, manager
):
    fault = await place_order(guest, stay)
    finished = await complete_order(guest, staff, stay, item)

    await manager.client.put(f"/stays/{stay.id}", json=build_stay_body(room="14"))

    rooms = [(await fetch_request(staff, request))["room"] for request in (order, fault, finished)]
    assert rooms == ["14", "12", "12"]


async def test_stays_that_share_a_room_do_not_see_each_others_requests(factory, villa, order):
    arriving_guest = await factory.create_user()
    await factory.create_stay(villa, arriving_guest)

    assert (await fetch_request(arriving_guest, order))["code"] == "not_found"


async def test_statement_sums_completed_requests(order, guest, stay, item, staff):
    await complete_order(guest, staff, stay, item)
    await complete_order(guest, staff, stay, item)
    await complete_order(guest, staff, stay)
    await move_request(guest, await place_order(guest, stay, item), "cancelled")

    statement = (await guest.client.get(f"/stays/{stay.id}/statement")).json()

    assert (statement["totalIdr"], len(statement["entries"])) == (180000, 2)
    assert (statement["openTotalIdr"], statement["openRequestCount"]) == (90000, 1)
