from datetime import timedelta

import pytest

from tests.chat.factories import get_thread, resolve_thread, send_message
from tests.support.lists import list_items


async def list_rooms(actor, villa, **params):
    threads = await list_items(actor, f"/properties/{villa.id}/chat-threads", **params)
    return [thread["stay"]["room"] for thread in threads]


async def start_chat(factory, villa, room, name="Hiro Tanaka"):
    guest = await factory.create_user(name)
    stay = await factory.create_stay(villa, guest, room=room)
    await send_message(guest, stay.id)
    return stay


async def test_guest_has_a_property_and_a_support_thread_before_any_message(guest, stay):
    threads = await list_items(guest, "/me/chat-threads")

    assert [(thread["kind"], thread["id"]) for thread in threads] == [
        ("property", str(stay.id)),
        ("support", str(guest.id)),
    ]


async def test_empty_thread_of_an_old_stay_is_not_listed(guest, stay, clock):
    clock.move_to(stay.scheduled_end_at + timedelta(days=15))

    assert [thread["kind"] for thread in await list_items(guest, "/me/chat-threads")] == ["support"]


async def test_staff_list_omits_threads_without_messages(villa, guest, stay, staff):
    await get_thread(guest, stay.id)

    assert await list_rooms(staff, villa) == []


async def test_staff_list_has_longest_waiting_first_then_newest(factory, villa, staff):
    stays = [await start_chat(factory, villa, room) for room in "1234"]
    await send_message(staff, stays[0].id)
    await send_message(staff, stays[2].id)

    assert await list_rooms(staff, villa) == ["2", "4", "3", "1"]


async def test_second_page_does_not_repeat_waiting_threads(factory, villa, staff):
    stays = [await start_chat(factory, villa, room) for room in "123"]
    await send_message(staff, stays[0].id)
    await send_message(staff, stays[1].id)
    first_page = await staff.client.get(f"/properties/{villa.id}/chat-threads?limit=1")

    assert await list_rooms(staff, villa, cursor=first_page.json()["nextCursor"]) == ["1"]


async def list_guest_names_by_page(actor, path):
    pages, params = [], {"limit": 1}
    while True:
        page = (await actor.client.get(path, params=params)).raise_for_status().json()
        pages.append([thread["guestName"] for thread in page["items"]])
        if page["nextCursor"] is None:
            return pages
        params["cursor"] = page["nextCursor"]


async def test_pages_reach_every_urgent_waiting_and_answered_thread_once(factory, agent):
    for name in ("U3", "U1", "U2", "W1", "W2", "A2", "A1"):
        guest = await factory.create_user(name)
        await send_message(guest, guest.id, urgent=name.startswith("U"))
        if name in ("U3", "A2", "A1"):
            await send_message(agent, guest.id)

    pages = await list_guest_names_by_page(agent, "/support-threads")

    assert pages == [["U1"], ["U2"], ["U3", "W1"], ["W2", "A1"], ["A2"]]


@pytest.mark.parametrize("cursor", ["waiting_", "urgent_1", "closed_2027-01-01T00:00:00Z_1"])
async def test_malformed_thread_cursor_gets_422(agent, cursor):
    response = await agent.client.get("/support-threads", params={"cursor": cursor})

    assert response.status_code == 422


async def test_search_matches_name_or_room_as_plain_text(factory, villa, staff):
    await start_chat(factory, villa, "7", "Hiro Tanaka")
    await start_chat(factory, villa, "3", "Sofia Marin")

    assert await list_rooms(staff, villa, search=" sofia") == ["3"]
    assert await list_rooms(staff, villa, search="7") == ["7"]
    assert await list_rooms(staff, villa, search="%") == []


async def test_waiting_time_counts_from_the_first_unanswered_message(guest, stay, staff):
    first = await send_message(guest, stay.id)
    await send_message(guest, stay.id)

    assert (await get_thread(staff, stay.id))["waitingSince"] == first["sentAt"]


async def test_answer_by_a_colleague_clears_waiting_and_unread(guest, stay, staff, manager):
    await send_message(guest, stay.id)

    await send_message(staff, stay.id)

    thread = await get_thread(manager, stay.id)
    assert (thread["waitingSince"], thread["unreadCount"]) == (None, 0)


async def test_sending_does_not_mark_an_unseen_answer_as_read(guest, stay, staff):
    await send_message(staff, stay.id)

    await send_message(guest, stay.id)

    assert (await get_thread(guest, stay.id))["unreadCount"] == 1


async def test_resolved_property_thread_stops_waiting_and_stays_open(guest, stay, staff):
    await send_message(guest, stay.id, "Thank you!")

    thread = (await resolve_thread(staff, stay.id)).json()

    assert (thread["waitingSince"], thread["isClosed"]) == (None, False)


async def test_list_statement_count_does_not_grow_with_threads(
    factory, villa, staff, record_statements
):
    await start_chat(factory, villa, "1")
    with record_statements() as one_thread:
        await list_rooms(staff, villa)
    for room in "234":
        await start_chat(factory, villa, room)

    with record_statements() as four_threads:
        await list_rooms(staff, villa)

    assert len(four_threads) == len(one_thread)


@pytest.mark.parametrize("search", ["Room 12", "larsen  emma", "emma 12"])
async def test_thread_search_reads_text_as_people_type_it(guest, stay, staff, villa, search):
    await send_message(guest, stay.id)

    threads = await list_items(staff, f"/properties/{villa.id}/chat-threads", search=search)

    assert [thread["id"] for thread in threads] == [str(stay.id)]
