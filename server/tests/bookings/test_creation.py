import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from tamiu.core.clock import get_now, get_wita_date
from tamiu.stays.models import StayMember, StayStatus
from tests.bookings.factories import (
    TEMPLE,
    build_booking_body,
    build_rental,
    build_transfer,
    create_booking,
    create_support_thread,
    create_tariff,
)
from tests.chat.factories import resolve_thread
from tests.support.lists import list_notification_titles


async def test_booking_with_a_tariff_is_quoted_and_invoiced(booking):
    assert (booking["status"], booking["paymentStatus"]) == ("quoted", "pending")
    assert [invoice["amountIdr"] for invoice in booking["invoices"]] == [400_000]


async def test_booking_without_a_tariff_asks_agents_for_a_quote(guest, stay, agent):
    booking = await create_booking(guest, stay, build_transfer(dropOff=TEMPLE))

    assert (booking["status"], booking["quoteIdr"], booking["invoices"]) == ("requested", None, [])
    assert await list_notification_titles(agent) == ["A booking needs a quote"]


async def test_custom_product_needs_a_note(guest, stay):
    body = build_booking_body(stay, {"type": "ticket", "tariffId": None})

    assert (await guest.client.post("/bookings", json=body)).json()["fields"][0]["field"] == "note"


async def test_concurrent_duplicates_create_one_booking(guest, stay, zone):
    body = build_booking_body(stay)

    responses = await asyncio.gather(*(guest.client.post("/bookings", json=body) for _ in range(3)))

    assert len({response.json()["id"] for response in responses}) == 1


async def test_replay_returns_the_original_after_the_stay_has_ended(guest, stay, zone, clock):
    body = build_booking_body(stay)
    original = (await guest.client.post("/bookings", json=body)).json()
    clock.shift(timedelta(days=10))

    assert (await guest.client.post("/bookings", json=body)).json()["id"] == original["id"]


async def test_same_client_id_with_another_body_is_409(guest, stay):
    body = build_booking_body(stay)
    await guest.client.post("/bookings", json=body)

    response = await guest.client.post("/bookings", json={**body, "partySize": 3})

    assert (response.status_code, response.json()["code"]) == (409, "client_id_reused")


async def test_price_above_the_expected_quote_is_409(guest, stay, zone):
    body = build_booking_body(stay, expectedQuoteIdr=350_000)

    reply = (await guest.client.post("/bookings", json=body)).json()

    assert (reply["code"], reply["current"]["quoteIdr"]) == ("quote_changed", 400_000)


async def test_pending_stay_can_book(factory, villa, guest, zone):
    tomorrow = get_wita_date() + timedelta(days=1)
    stay = await factory.create_stay(villa, guest, check_in=tomorrow, status=StayStatus.PENDING)

    assert (await create_booking(guest, stay))["status"] == "quoted"


async def test_stay_past_its_end_cannot_book(factory, villa, guest):
    stay = await factory.create_stay(villa, guest, scheduled_end_at=get_now())

    response = await guest.client.post("/bookings", json=build_booking_body(stay))

    assert (response.status_code, response.json()["code"]) == (409, "stay_ended")


async def test_other_member_of_the_stay_cannot_see_the_booking(factory, stay, booking):
    relative = await factory.create_user("Noah Larsen")
    await factory.save(StayMember(stay_id=stay.id, user_id=relative.id))

    assert (await relative.client.get(f"/bookings/{booking['id']}")).status_code == 404
    assert (await relative.client.get("/bookings")).json()["items"] == []


async def test_event_reaches_only_the_guest_and_the_agents(guest, booking, emitted_events):
    event = emitted_events[-1]

    assert (event.name, event.payload) == ("booking:updated", booking)
    assert event.rooms == (f"user:{guest.id}", "agents")


@pytest.mark.usefixtures("week_before_nyepi", "travel_data")
async def test_medical_booking_is_free_and_exempt_from_nyepi(factory, guest, agent):
    thread = await create_support_thread(factory, guest, urgent=True)
    body = {"clientId": str(uuid4()), "threadId": str(thread.id), "startAt": "2027-03-08T04:00Z"}

    await agent.client.post("/medical-bookings", json=body)

    [booking] = (await guest.client.get("/bookings")).json()["items"]
    assert (booking["type"], booking["quoteIdr"], booking["invoices"]) == ("medical", 0, [])


async def test_medical_booking_tells_the_guest_that_help_is_arranged(factory, guest, agent):
    thread = await create_support_thread(factory, guest, urgent=True)

    await agent.client.post(
        "/medical-bookings", json={"clientId": str(uuid4()), "threadId": str(thread.id)}
    )

    assert await list_notification_titles(guest) == ["We are arranging medical help"]


async def test_medical_booking_needs_an_urgent_thread(factory, guest, agent):
    thread = await create_support_thread(factory, guest)
    body = {"clientId": str(uuid4()), "threadId": str(thread.id)}

    assert (await agent.client.post("/medical-bookings", json=body)).status_code == 404


async def test_guest_cannot_create_a_medical_booking(guest, stay):
    body = build_booking_body(stay, {"type": "medical"})

    assert (await guest.client.post("/bookings", json=body)).status_code == 422


async def test_free_booking_tells_the_agents_to_confirm_it(factory, guest, stay, agent):
    tariff = await create_tariff(factory, price_idr=0)

    await create_booking(guest, stay, build_rental(tariff))

    assert await list_notification_titles(agent) == ["A booking needs confirmation"]


async def test_medical_replay_after_the_thread_closed_returns_the_original(factory, guest, agent):
    thread = await create_support_thread(factory, guest, urgent=True)
    body = {"clientId": str(uuid4()), "threadId": str(thread.id)}
    original = await agent.client.post("/medical-bookings", json=body)
    await resolve_thread(agent, thread.id)

    replay = await agent.client.post("/medical-bookings", json=body)

    assert replay.json() == original.json()
