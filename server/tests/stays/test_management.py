import asyncio
import re
from datetime import time, timedelta

import pytest

from tamiu.core.clock import combine_wita, get_wita_date
from tamiu.stays import codes
from tamiu.stays.jobs import start_and_end_due_stays
from tests.stays.factories import build_stay_body, join_stay, post_stay
from tests.support.lists import list_notifications


async def list_rooms(staff, villa, **params):
    response = await staff.client.get(f"/properties/{villa.id}/stays", params=params)
    return [stay["room"] for stay in response.json()["items"]]


async def fetch_status(actor, stay):
    return (await actor.client.get(f"/stays/{stay.id}")).json()["status"]


async def set_checkout_time(manager, stay, time_of_day):
    return await manager.client.put(f"/stays/{stay.id}/checkout-time", json={"time": time_of_day})


async def test_new_stay_gets_an_unambiguous_code_and_its_link(manager, villa):
    stay = (await post_stay(manager, villa)).json()

    assert re.fullmatch(r"[2-9A-HJKMNP-Z]{6}", stay["code"])
    assert stay["joinUrl"].endswith(f"/join/{stay['code']}")


@pytest.mark.parametrize(
    ("typed", "expected"),
    [(" Room  12 ", "12"), ("kamar no. 7B", "7B"), ("#5", "5"), ("North 2", "North 2")],
)
async def test_room_is_read_as_people_type_it(manager, villa, typed, expected):
    assert (await post_stay(manager, villa, room=typed)).json()["room"] == expected


@pytest.mark.parametrize("last_day", [-1, 400])
async def test_impossible_check_out_is_refused_at_its_field(manager, villa, last_day):
    response = await post_stay(manager, villa, 0, last_day)

    assert [error["field"] for error in response.json()["fields"]] == ["checkOut"]


async def test_overlapping_nights_need_confirmation(manager, villa):
    await post_stay(manager, villa, 0, 3, room="7a")

    unconfirmed = await post_stay(manager, villa, 2, 4, room="Room 7A")
    confirmed = await post_stay(manager, villa, 2, 4, room="Room 7A", confirmOverlap=True)

    assert (unconfirmed.json()["code"], confirmed.status_code) == ("room_overlap", 201)


async def test_changeover_day_is_not_an_overlap(manager, villa):
    await post_stay(manager, villa, 0, 3)

    assert (await post_stay(manager, villa, 3, 5)).status_code == 201


async def test_only_one_of_two_concurrent_stays_finds_the_room_vacant(manager, villa):
    responses = await asyncio.gather(post_stay(manager, villa), post_stay(manager, villa))

    assert sorted(response.status_code for response in responses) == [201, 409]


async def test_rotating_the_code_invalidates_the_old_one(factory, manager, stay):
    rotated = (await manager.client.post(f"/stays/{stay.id}/rotate-code")).json()

    user = await factory.create_user()
    assert (await join_stay(user, stay.code)).status_code == 404
    assert (await join_stay(user, rotated["code"])).status_code == 200


async def test_rotated_code_is_never_issued_again(manager, villa, monkeypatch):
    generated_codes = iter(["AAAAAA", "BBBBBB", "AAAAAA", "CCCCCC"])
    monkeypatch.setattr(codes, "generate_code", lambda _length: next(generated_codes))
    first = (await post_stay(manager, villa)).json()
    await manager.client.post(f"/stays/{first['id']}/rotate-code")

    assert (await post_stay(manager, villa, room="8")).json()["code"] == "CCCCCC"


async def test_stay_ends_at_noon_without_waiting_for_the_job(guest, stay, clock):
    clock.move_to(combine_wita(stay.check_out, time(11, 59)))
    before = await fetch_status(guest, stay)
    clock.move_to(combine_wita(stay.check_out, time(12)))

    assert (before, await fetch_status(guest, stay)) == ("active", "ended")


@pytest.mark.parametrize("day_count", [1, 4])
async def test_job_announces_a_start_or_an_end_once(
    manager, villa, clock, run_job, emitted_events, day_count
):
    await post_stay(manager, villa, 1, 3)
    emitted_events.clear()
    clock.move_to(combine_wita(get_wita_date() + timedelta(days=day_count)))

    await run_job(start_and_end_due_stays)
    await run_job(start_and_end_due_stays)

    assert [event.name for event in emitted_events] == ["stay:updated"]


async def test_late_checkout_reopens_a_stay_that_ran_out_today(manager, stay, clock, run_job):
    clock.move_to(combine_wita(stay.check_out, time(12, 10)))
    await run_job(start_and_end_due_stays)

    response = await set_checkout_time(manager, stay, "15:00")

    assert response.json()["status"] == "active"


@pytest.mark.parametrize("time_of_day", ["11:00", "13:00", "15:00+07:00"])
async def test_checkout_time_that_is_early_past_or_zoned_is_refused(
    manager, stay, clock, time_of_day
):
    clock.move_to(combine_wita(stay.check_out, time(14)))

    assert (await set_checkout_time(manager, stay, time_of_day)).status_code == 422


async def test_late_checkout_survives_a_room_move(manager, stay):
    late = (await set_checkout_time(manager, stay, "15:00")).json()

    moved = await manager.client.put(f"/stays/{stay.id}", json=build_stay_body(-1, 3, room="14"))

    assert moved.json()["scheduledEndAt"] == late["scheduledEndAt"]


async def test_room_move_notifies_the_members(guest, manager, stay):
    await manager.client.put(f"/stays/{stay.id}", json=build_stay_body(-1, 3, room="14"))

    [notification] = await list_notifications(guest, "stay_changed")
    assert notification["body"]["en"] == "You are now in room 14."


async def test_stay_that_a_manager_ended_cannot_be_edited(manager, stay):
    await manager.client.post(f"/stays/{stay.id}/end")

    response = await manager.client.put(f"/stays/{stay.id}", json=build_stay_body())

    assert response.json()["code"] == "stay_ended"


@pytest.mark.parametrize(("status", "room"), [("ended", "1"), ("active", "2"), ("pending", "3")])
async def test_list_filters_by_status(manager, villa, status, room):
    await post_stay(manager, villa, -5, -2, room="1")
    await post_stay(manager, villa, 0, 2, room="2")
    await post_stay(manager, villa, 1, 2, room="3")

    assert await list_rooms(manager, villa, status=status) == [room]


async def test_upcoming_stays_are_paged_by_arrival(manager, villa):
    await post_stay(manager, villa, 2, 3, room="2")
    await post_stay(manager, villa, 1, 9, room="1")
    params = {"status": "pending", "limit": 1}

    first = (await manager.client.get(f"/properties/{villa.id}/stays", params=params)).json()

    assert first["items"][0]["room"] == "1"
    assert await list_rooms(manager, villa, **params, cursor=first["nextCursor"]) == ["2"]


@pytest.mark.parametrize(("search", "rooms"), [("room 12", ["12"]), ("tanaka", ["7"]), ("%", [])])
async def test_search_matches_room_and_guest_name(manager, villa, stay, search, rooms):
    await post_stay(manager, villa)

    assert await list_rooms(manager, villa, search=search) == rooms


async def test_list_statement_count_does_not_grow(factory, staff, villa, stay, record_statements):
    with record_statements() as for_one:
        await list_rooms(staff, villa)
    for _ in range(5):
        await factory.create_stay(villa, await factory.create_user())

    with record_statements() as for_many:
        await list_rooms(staff, villa)

    assert len(for_many) == len(for_one)


async def test_search_matches_the_words_of_a_name_in_any_order(staff, villa, stay):
    response = await staff.client.get(
        f"/properties/{villa.id}/stays", params={"search": "larsen  emma"}
    )

    assert [item["id"] for item in response.json()["items"]] == [str(stay.id)]
