import asyncio
from datetime import timedelta

import pytest

from tamiu.core.i18n import LocalizedText
from tamiu.stays.membership import MAX_MEMBER_COUNT
from tests.chat.factories import post_message
from tests.stays.factories import join_stay, post_stay
from tests.support.lists import list_items, list_notifications

INVALID_CODE_MESSAGE = "Code not valid for an active stay"


@pytest.fixture
async def relative(factory):
    return await factory.create_user("Jonas Larsen")


async def list_stays(user):
    return await list_items(user, "/me/stays")


async def test_joining_shows_the_property_and_the_room(relative, stay):
    reply = (await join_stay(relative, stay.code)).json()

    assert (reply["id"], reply["room"]) == (str(stay.id), "12")
    assert reply["property"]["name"] == "Villa Kemuning"


async def test_code_ignores_case_spaces_and_hyphens(relative, stay):
    response = await join_stay(relative, f" {stay.code[:3].lower()} - {stay.code[3:]}\u00a0")

    assert response.status_code == 200


async def test_lookup_does_not_join(relative, stay):
    response = await relative.client.post("/stays/lookup", json={"code": stay.code})

    assert response.json()["room"] == "12"
    assert await list_stays(relative) == []


async def test_ended_and_unknown_codes_get_the_same_refusal(relative, manager, villa):
    ended = (await post_stay(manager, villa, -5, -2)).json()

    for_ended = await join_stay(relative, ended["code"])
    for_unknown = await join_stay(relative, "222222")

    assert for_ended.json()["message"] == INVALID_CODE_MESSAGE
    assert for_ended.json() == for_unknown.json()


async def test_code_of_an_inactive_property_is_refused(factory, relative):
    stay = await factory.create_stay(await factory.create_property(active=False))

    assert (await join_stay(relative, stay.code)).json()["message"] == INVALID_CODE_MESSAGE


async def test_pending_stay_can_be_joined(relative, manager, villa):
    pending = (await post_stay(manager, villa, 2, 5)).json()

    assert (await join_stay(relative, pending["code"])).json()["status"] == "pending"


async def test_pending_stay_has_a_chat(relative, manager, villa):
    pending = (await post_stay(manager, villa, 2, 5)).json()
    await join_stay(relative, pending["code"])

    assert (await post_message(relative, pending["id"])).status_code == 201


async def test_stay_guide_holds_the_phone_address_wifi_and_house_notes(factory, guest):
    notes = LocalizedText(en="Quiet after 22:00", id="Tenang setelah 22.00")
    villa = await factory.create_property(
        phone="+62361000000", address="Jalan Kemuning 8", wifi_name="Kemuning", house_notes=notes
    )
    await factory.create_stay(villa, guest)

    [stay] = await list_stays(guest)

    assert stay["property"].items() >= {"phone": villa.phone, "address": villa.address}.items()
    assert stay["guide"].items() >= {"wifiName": "Kemuning", "houseNotes": dict(notes)}.items()


async def test_lookup_and_join_share_a_limit_of_ten_failures(relative, stay):
    for path in ["/stays/lookup", "/stays/join"] * 5:
        await relative.client.post(path, json={"code": "222222"})

    assert (await join_stay(relative, stay.code)).status_code == 429


async def test_successful_lookups_do_not_count_towards_the_limit(relative, stay):
    for _ in range(11):
        response = await relative.client.post("/stays/lookup", json={"code": stay.code})

    assert response.status_code == 200


async def test_joining_twice_notifies_the_other_members_once(guest, relative, stay):
    await join_stay(relative, stay.code)
    await join_stay(relative, stay.code)

    [notification] = await list_notifications(guest, "stay_member_joined")
    assert notification["title"]["en"] == "Jonas Larsen joined your stay"


async def test_concurrent_joins_stop_at_the_member_limit(factory, stay):
    users = [await factory.create_user() for _ in range(MAX_MEMBER_COUNT + 1)]

    responses = await asyncio.gather(*(join_stay(user, stay.code) for user in users))

    assert [response.status_code for response in responses].count(200) == MAX_MEMBER_COUNT - 1


async def test_removing_a_member_ends_their_access_and_the_old_code(guest, relative, stay):
    await join_stay(relative, stay.code)

    await guest.client.delete(f"/stays/{stay.id}/members/{relative.id}")

    assert await list_stays(relative) == []
    assert (await join_stay(relative, stay.code)).status_code == 404


async def test_removing_a_member_disconnects_their_socket(guest, relative, stay, connect_socket):
    await join_stay(relative, stay.code)
    socket = await connect_socket(relative.token)

    await guest.client.delete(f"/stays/{stay.id}/members/{relative.id}")

    await socket.wait_for_disconnect()
    assert not socket.client.connected


async def test_removed_member_loses_only_the_notifications_of_that_stay(
    factory, guest, relative, stay, agent
):
    await join_stay(relative, stay.code)
    await join_stay(await factory.create_user("Mia Larsen"), stay.code)
    await post_message(guest, stay.id, "Stay message")
    await post_message(agent, relative.id, "Support message")

    await guest.client.delete(f"/stays/{stay.id}/members/{relative.id}")

    notifications = await list_items(relative, "/notifications")
    assert [notification["body"]["en"] for notification in notifications] == ["Support message"]


async def test_later_member_cannot_remove_the_first_guest(guest, relative, stay):
    await join_stay(relative, stay.code)

    response = await relative.client.delete(f"/stays/{stay.id}/members/{guest.id}")

    assert response.status_code == 403


async def test_next_member_becomes_first_guest_after_a_removal(guest, relative, manager, stay):
    await join_stay(relative, stay.code)

    response = await manager.client.delete(f"/stays/{stay.id}/members/{guest.id}")

    assert response.json()["members"] == [
        {"userId": str(relative.id), "name": "Jonas Larsen", "isFirstGuest": True}
    ]


async def test_guest_stays_are_listed_active_then_pending_then_ended(
    guest, stay, manager, villa, clock
):
    for first_day, last_day in [(8, 9), (4, 6)]:
        created = await post_stay(manager, villa, first_day, last_day)
        await join_stay(guest, created.json()["code"])

    clock.shift(timedelta(days=4))

    assert [stay["status"] for stay in await list_stays(guest)] == ["active", "pending", "ended"]


async def test_wifi_password_is_withheld_once_the_stay_has_ended(factory, guest, clock):
    await factory.create_stay(await factory.create_property(wifi_password="rahasia"), guest)
    [during] = await list_stays(guest)

    clock.shift(timedelta(days=5))

    [after] = await list_stays(guest)
    assert (during["guide"]["wifiPassword"], after["guide"]["wifiPassword"]) == ("rahasia", "")


async def test_join_page_shows_the_code_and_opens_the_app(anonymous):
    response = await anonymous.get("http://localhost/join/k7m4xq")

    assert "tamiu://join/K7M4XQ" in response.text
