from uuid import uuid4

from tests.service_requests.factories import (
    build_order_body,
)


async def post_manual_request(staff, villa, **fields):
    body = {"clientId": str(uuid4()), "channel": "phone", "category": "amenity", "note": "Towels"}
    path = f"/properties/{villa.id}/service-requests"
    return await staff.client.post(path, json={**body, **fields})


async def test_manual_request_for_a_stay_is_visible_to_its_guest(guest, stay, staff, villa):
    await post_manual_request(staff, villa, stayId=str(stay.id))

    [request] = (await guest.client.get(f"/stays/{stay.id}/service-requests")).json()["items"]
    assert (request["channel"], request["room"]) == ("phone", "12")


async def test_manual_request_can_name_an_empty_room(staff, villa):
    request = (await post_manual_request(staff, villa, room="Kamar 4")).json()

    assert (request["room"], request["stayId"]) == ("4", None)


async def test_manual_request_needs_a_stay_or_a_room(staff, villa):
    assert (await post_manual_request(staff, villa)).json()["fields"][0]["field"] == "room"


async def test_manual_request_for_another_propertys_stay_is_404(factory, staff, villa):
    stay = await factory.create_stay(await factory.create_property())

    assert (await post_manual_request(staff, villa, stayId=str(stay.id))).status_code == 404


async def test_manual_request_cannot_use_the_app_channel(staff, villa, stay):
    body = build_order_body(stay, channel="app")

    response = await staff.client.post(f"/properties/{villa.id}/service-requests", json=body)

    assert [error["field"] for error in response.json()["fields"]] == ["channel"]


async def test_manual_request_for_an_ended_stay_is_refused(staff, villa, stay, clock):
    clock.move_to(stay.scheduled_end_at)

    response = await post_manual_request(staff, villa, stayId=str(stay.id))

    assert response.json()["code"] == "stay_ended"
