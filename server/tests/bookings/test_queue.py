from datetime import timedelta

from tamiu.bookings.enums import BookingQueue
from tamiu.core.clock import get_now
from tests.bookings.factories import (
    TEMPLE,
    build_transfer,
    create_booking,
    pay_and_confirm,
    post_booking_action,
    post_invoice_action,
    report_transfer,
)


async def fetch_queue(agent, **params):
    return (await agent.client.get("/booking-queue", params=params)).json()


async def list_occupied_queues(agent):
    return [queue for queue in BookingQueue if (await fetch_queue(agent, queue=queue))["items"]]


async def test_booking_without_a_price_waits_for_a_quote(guest, stay, agent):
    await create_booking(guest, stay, build_transfer(dropOff=TEMPLE))

    assert await list_occupied_queues(agent) == ["quote"]


async def test_quoted_booking_waits_for_the_guest(agent, booking):
    assert await list_occupied_queues(agent) == ["unpaid"]


async def test_reported_transfer_waits_to_be_recorded(factory, agent, booking):
    await report_transfer(factory, booking)

    assert await list_occupied_queues(agent) == ["payment"]


async def test_paid_booking_waits_for_confirmation(agent, booking):
    await post_invoice_action(agent, booking, "receipt")

    assert await list_occupied_queues(agent) == ["confirm"]


async def test_confirmed_booking_is_upcoming(factory, agent, booking):
    await pay_and_confirm(factory, agent, booking)

    assert await list_occupied_queues(agent) == ["upcoming"]


async def test_cancelled_paid_booking_waits_for_its_refund(guest, agent, booking):
    await post_invoice_action(agent, booking, "receipt")
    await post_booking_action(guest, booking, "cancellation")

    assert await list_occupied_queues(agent) == ["refund", "closed"]


async def test_counts_cover_the_queues_that_need_an_agent(factory, agent, booking):
    await report_transfer(factory, booking)

    counts = (await agent.client.get("/booking-queue/counts")).json()

    assert counts == {"quote": 0, "payment": 1, "confirm": 0, "refund": 0}


async def test_pages_list_the_soonest_booking_first(guest, stay, agent):
    starts = [(get_now() + timedelta(days=days)).isoformat() for days in (2, 1)]
    later, sooner = [await create_booking(guest, stay, startAt=start) for start in starts]

    first_page = await fetch_queue(agent, limit=1)
    second_page = await fetch_queue(agent, limit=1, cursor=first_page["nextCursor"])

    items = first_page["items"] + second_page["items"]
    assert [item["id"] for item in items] == [sooner["id"], later["id"]]


async def test_search_finds_a_booking_by_a_loosely_typed_invoice_number(agent, booking):
    number = booking["invoices"][0]["number"].lower()

    page = await fetch_queue(agent, reference=f" {number[:4]} {number[4:]}")

    assert [item["id"] for item in page["items"]] == [booking["id"]]


async def test_statement_counts_do_not_grow_with_rows(
    record_statements, guest, stay, agent, booking
):
    async def count_statements():
        with record_statements() as statements:
            await fetch_queue(agent, queue="unpaid")
            await guest.client.get("/bookings")
        return len(statements)

    count_with_one_row = await count_statements()
    for _ in range(3):
        await create_booking(guest, stay)

    assert await count_statements() == count_with_one_row
