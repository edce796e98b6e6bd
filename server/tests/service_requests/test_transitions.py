import asyncio
from datetime import datetime, timedelta

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tamiu.core.clock import get_now
from tests.service_requests.factories import fetch_queue, fetch_request, move_request, place_order
from tests.support.lists import list_notifications

ALLOWED_MOVES = {
    "new": {"accepted", "rejected", "cancelled"},
    "accepted": {"in_progress", "completed", "rejected"},
    "in_progress": {"completed"},
    "completed": set(),
    "rejected": set(),
    "cancelled": set(),
}


async def fetch_activity(staff, request):
    return (await staff.client.get(f"/service-requests/{request['id']}/activity")).json()


async def assign_request(actor, request, assignee):
    path = f"/service-requests/{request['id']}/assignee"
    return await actor.client.put(path, json={"assigneeId": str(assignee.id)})


@settings(suppress_health_check=[HealthCheck.function_scoped_fixture], max_examples=30)
@given(statuses=st.lists(st.sampled_from(list(ALLOWED_MOVES)), min_size=2, max_size=7))
async def test_any_sequence_of_moves_follows_the_status_machine(guest, stay, staff, statuses):
    request = await place_order(guest, stay)
    expected_status, expected_version = "new", 1

    for status in statuses:
        actor = guest if status == "cancelled" else staff
        response = await move_request(actor, request, status, rejectReason="No stock")
        is_allowed = status in ALLOWED_MOVES[expected_status]
        assert response.status_code == (200 if is_allowed else 409)
        if is_allowed:
            expected_status, expected_version = status, expected_version + 1

    current = await fetch_request(guest, request)
    assert (current["status"], current["version"]) == (expected_status, expected_version)
    assert (current["closedAt"] is None) == bool(ALLOWED_MOVES[expected_status])


async def test_complete_on_accepted_records_both_steps(order, staff):
    await move_request(staff, order, "accepted")

    completed = (await move_request(staff, order, "completed")).json()

    events = (await fetch_activity(staff, order))["statusEvents"]
    assert [event["status"] for event in events] == ["new", "accepted", "in_progress", "completed"]
    assert completed["startedAt"] == completed["completedAt"]


async def test_accept_assigns_the_actor(order, staff):
    accepted = (await move_request(staff, order, "accepted")).json()

    assert (accepted["assigneeName"], accepted["acceptedByName"]) == ("Wayan", "Wayan")


async def test_accept_for_a_colleague_notifies_them(order, staff, manager):
    await move_request(manager, order, "accepted", assigneeId=str(staff.id))

    assert len(await list_notifications(staff, "request_assigned")) == 1


@pytest.mark.parametrize(("fields", "minutes"), [({}, 20), ({"promisedMinutes": 10}, 10)])
async def test_accept_promises_a_time(order, staff, fields, minutes):
    accepted = (await move_request(staff, order, "accepted", **fields)).json()

    promised_at, accepted_at = (
        datetime.fromisoformat(accepted[key]) for key in ("promisedAt", "acceptedAt")
    )
    assert promised_at - accepted_at == timedelta(minutes=minutes)


async def test_promised_time_defaults_to_the_preferred_time(guest, stay, staff):
    order = await place_order(guest, stay, preferredAt=(get_now() + timedelta(hours=3)).isoformat())

    assert (await move_request(staff, order, "accepted")).json()["promisedAt"] == order[
        "preferredAt"
    ]


async def test_each_move_notifies_the_guest(order, guest, staff):
    for status in ("accepted", "in_progress", "completed"):
        await move_request(staff, order, status)

    notifications = await list_notifications(guest, "request_status_changed")
    assert [n["data"]["status"] for n in notifications] == ["completed", "in_progress", "accepted"]


async def test_undo_takes_the_request_off_the_queue(order, guest, staff, villa):
    await move_request(guest, order, "cancelled")

    assert await fetch_queue(staff, villa) == []


async def test_cancel_after_accept_is_409_with_the_current_state(order, guest, staff):
    accepted = (await move_request(staff, order, "accepted")).json()

    response = await move_request(guest, order, "cancelled")

    assert (response.status_code, response.json()["current"]) == (409, accepted)


async def test_first_of_several_concurrent_moves_wins(order, guest, staff, manager):
    responses = await asyncio.gather(
        move_request(staff, order, "accepted"),
        move_request(manager, order, "accepted"),
        move_request(guest, order, "cancelled"),
    )

    winner, *losers = sorted(responses, key=lambda response: response.status_code)
    assert [loser.json()["current"] for loser in losers] == [winner.json()] * 2
    assert len((await fetch_activity(staff, order))["statusEvents"]) == 2


async def test_staff_cannot_cancel(order, staff):
    assert (await move_request(staff, order, "cancelled")).status_code == 403


async def test_reject_needs_a_reason(order, staff):
    response = await move_request(staff, order, "rejected", rejectReason=" ")

    assert response.json()["fields"][0]["field"] == "rejectReason"


async def test_preset_reason_reaches_the_guest_in_both_languages(order, guest, staff):
    await move_request(staff, order, "rejected", rejectPreset="unavailable")

    reason = (await fetch_request(guest, order))["rejectReason"]
    assert reason == {"en": "This has run out", "id": "Stok sedang habis"}


async def test_request_stays_workable_after_the_stay_has_ended(order, stay, staff, manager):
    await manager.client.post(f"/stays/{stay.id}/end")

    assert (await move_request(staff, order, "accepted")).status_code == 200


async def test_only_staff_of_the_property_can_be_assigned(order, guest, staff):
    assert (await assign_request(staff, order, guest)).json()["fields"][0]["field"] == "assigneeId"


async def test_finished_request_cannot_be_assigned(order, guest, staff):
    await move_request(guest, order, "cancelled")

    assert (await assign_request(staff, order, staff)).status_code == 409


async def test_internal_notes_reach_staff_and_never_a_guest(
    order, guest, stay, staff, connect_socket
):
    socket = await connect_socket(guest.token)

    await staff.client.post(f"/service-requests/{order['id']}/notes", json={"body": "NOTE-123"})
    await move_request(staff, order, "accepted", internalNote="NOTE-123 again")
    await move_request(staff, order, "completed")

    events = [await socket.wait_for_event("request:updated") for _ in range(2)]
    paths = [
        f"/service-requests/{order['id']}",
        f"/service-requests/{order['id']}/activity",
        f"/stays/{stay.id}/service-requests",
        f"/stays/{stay.id}/statement",
        "/notifications",
    ]
    replies = [(await guest.client.get(path)).text for path in paths]
    assert "NOTE-123" not in str([events, socket.received, replies])
    assert len((await fetch_activity(staff, order))["notes"]) == 2
