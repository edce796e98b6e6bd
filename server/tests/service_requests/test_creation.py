import asyncio
from datetime import time, timedelta

import pytest

from tamiu.core.clock import combine_wita, get_now, get_wita_date
from tests.catalog.factories import ITEM_BODY, create_item
from tests.service_requests.factories import (
    build_order_body,
    fetch_queue,
    fetch_request,
    place_order,
    post_order,
)
from tests.support.factory import upload_photo
from tests.support.lists import list_notifications


async def test_total_is_computed_on_the_server(order):
    assert (order["status"], order["totalIdr"]) == ("new", 90000)


async def test_staff_socket_receives_the_new_request(guest, stay, item, staff, connect_socket):
    socket = await connect_socket(staff.token)

    order = await place_order(guest, stay, item)

    assert await socket.wait_for_event("request:created") == order


async def test_staff_are_notified_in_both_languages(order, staff):
    [notification] = await list_notifications(staff, "request_created")

    assert notification["body"] == {"en": "2 × Fried rice", "id": "2 × Nasi goreng"}


async def test_concurrent_replays_create_one_request(guest, stay, item, staff, villa):
    body = build_order_body(stay, item)

    responses = await asyncio.gather(
        *(guest.client.post("/service-requests", json=body) for _ in range(5))
    )

    [request] = await fetch_queue(staff, villa)
    assert [response.json() for response in responses] == [request] * 5
    assert len(await list_notifications(staff, "request_created")) == 1


async def test_replay_after_the_stay_has_ended_returns_the_original(
    guest, stay, item, order, clock
):
    clock.shift(timedelta(days=5))

    replay = await place_order(guest, stay, item, clientId=order["clientId"])

    assert replay["id"] == order["id"]


async def test_client_id_with_another_body_is_409(guest, stay, item, order):
    response = await post_order(guest, stay, item, 3, clientId=order["clientId"])

    assert response.json()["code"] == "client_id_reused"


async def test_duplicate_lines_merge(guest, stay, item):
    lines = [{"itemId": str(item.id), "qty": qty} for qty in (2, 3)]

    order = await place_order(guest, stay, item, items=lines)

    assert [line["qty"] for line in order["items"]] == [5]


@pytest.mark.parametrize("quantities", [[0], [21], [True], [1.5], [15, 6], []])
async def test_quantity_outside_1_to_20_is_422(guest, stay, item, quantities):
    lines = [{"itemId": str(item.id), "qty": qty} for qty in quantities]

    assert (await post_order(guest, stay, item, items=lines)).status_code == 422


@pytest.mark.parametrize(("expected_total", "status_code"), [(80000, 409), (100000, 201)])
async def test_only_a_higher_total_is_refused(guest, stay, item, expected_total, status_code):
    response = await post_order(guest, stay, item, expectedTotalIdr=expected_total)

    assert response.status_code == status_code


async def test_sold_out_item_is_named_in_the_refusal(factory, guest, stay, villa):
    item = await create_item(factory, villa, available=False)

    assert (await post_order(guest, stay, item)).json()["message"] == "Fried rice is sold out."


async def test_hidden_item_is_unavailable(factory, guest, stay, villa):
    item = await create_item(factory, villa, hidden=True)

    assert (await post_order(guest, stay, item)).json()["code"] == "item_unavailable"


async def test_item_of_another_property_is_unavailable(factory, guest, stay):
    item = await create_item(factory, await factory.create_property())

    assert (await post_order(guest, stay, item)).json()["code"] == "item_unavailable"


async def test_item_of_another_category_is_unavailable(guest, stay, item):
    response = await post_order(guest, stay, item, category="amenity")

    assert response.json()["code"] == "item_unavailable"


async def test_editing_and_deleting_an_item_leaves_a_past_order(guest, manager, item, order):
    await manager.client.put(f"/catalog-items/{item.id}", json={**ITEM_BODY, "priceIdr": 1})
    await manager.client.delete(f"/catalog-items/{item.id}")

    assert await fetch_request(guest, order) == order


async def test_fault_can_be_only_a_photo(guest, stay, staff):
    order = await place_order(guest, stay, note="", photoId=await upload_photo(guest))

    response = await staff.client.get(f"http://localhost{order['photo']['thumbnailUrl']}")
    assert response.headers["content-type"] == "image/jpeg"


async def test_empty_fault_is_refused(guest, stay):
    assert (await post_order(guest, stay, note=" ")).json()["fields"][0]["field"] == "note"


async def test_order_before_check_in_is_refused(factory, guest, villa):
    stay = await factory.create_stay(villa, guest, check_in=get_wita_date() + timedelta(days=1))

    assert (await post_order(guest, stay)).json()["code"] == "stay_not_started"


async def test_order_after_checkout_is_refused_before_the_job_runs(guest, stay, clock):
    clock.move_to(stay.scheduled_end_at)

    assert (await post_order(guest, stay)).json()["code"] == "stay_ended"


async def test_order_at_an_inactive_property_is_refused(factory, guest):
    stay = await factory.create_stay(await factory.create_property(active=False), guest)

    assert (await post_order(guest, stay)).json()["code"] == "property_inactive"


@pytest.mark.parametrize("offset", [timedelta(hours=-1), timedelta(days=5)])
async def test_preferred_time_in_the_past_or_after_checkout_is_refused(guest, stay, offset):
    response = await post_order(guest, stay, preferredAt=(get_now() + offset).isoformat())

    assert response.json()["fields"][0]["field"] == "preferredAt"


async def test_preferred_time_is_stored_as_the_same_instant(guest, stay):
    day = get_wita_date() + timedelta(days=2)

    order = await place_order(guest, stay, preferredAt=f"{day}T07:00:00+08:00")

    assert order["preferredAt"] == f"{day - timedelta(days=1)}T23:00:00Z"


@pytest.mark.parametrize(
    ("hours", "ordered_at", "status_code"),
    [
        (("18:00", "02:00"), time(1, 30), 201),
        (("18:00", "02:00"), time(2, 30), 409),
        (("07:00", "22:00"), time(7), 201),
        (("07:00", "22:00"), time(22), 409),
    ],
)
async def test_service_hours_decide_an_order(
    guest, stay, item, manager, villa, clock, hours, ordered_at, status_code
):
    await manager.client.put(
        f"/properties/{villa.id}/service-hours/food",
        json={"opensAt": hours[0], "closesAt": hours[1]},
    )
    clock.move_to(combine_wita(get_wita_date() + timedelta(days=1), ordered_at))

    assert (await post_order(guest, stay, item)).status_code == status_code


async def test_closed_kitchen_takes_an_order_for_its_hours(
    guest, stay, item, manager, villa, clock
):
    await manager.client.put(
        f"/properties/{villa.id}/service-hours/food", json={"opensAt": "07:00", "closesAt": "22:00"}
    )
    tomorrow = get_wita_date() + timedelta(days=1)
    clock.move_to(combine_wita(tomorrow, time(1)))

    response = await post_order(guest, stay, item, preferredAt=f"{tomorrow}T08:00:00+08:00")

    assert response.status_code == 201


async def test_statement_count_does_not_grow_with_lines_or_staff(
    factory, guest, stay, item, villa, record_statements
):
    with record_statements() as for_one:
        await place_order(guest, stay, item)
    lines = [{"itemId": str((await create_item(factory, villa)).id), "qty": 1} for _ in range(5)]
    for _ in range(3):
        await factory.create_staff(villa)

    with record_statements() as for_many:
        await place_order(guest, stay, item, items=lines)

    assert len(for_many) == len(for_one)


@pytest.mark.parametrize(("length", "status_code"), [(300, 201), (301, 422)])
async def test_note_holds_at_most_300_characters(guest, stay, length, status_code):
    assert (await post_order(guest, stay, note="x" * length)).status_code == status_code
