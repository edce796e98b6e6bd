from tests.bookings.factories import (
    create_booking,
    fetch_booking,
    pay_and_confirm,
    post_booking_action,
    post_invoice_action,
    report_transfer,
)


async def get_deletion_error_code(guest):
    return (await guest.client.delete("/me")).json()["code"]


async def test_deletion_is_refused_with_an_open_paid_booking(guest, agent, booking):
    await post_invoice_action(agent, booking, "receipt")

    assert await get_deletion_error_code(guest) == "open_paid_booking"


async def test_deletion_is_refused_while_a_transfer_is_checked(factory, guest, booking):
    await report_transfer(factory, booking)

    assert await get_deletion_error_code(guest) == "open_paid_booking"


async def test_deletion_is_refused_while_a_refund_is_due(guest, agent, booking):
    await post_invoice_action(agent, booking, "receipt")
    await post_booking_action(guest, booking, "cancellation")

    assert await get_deletion_error_code(guest) == "open_paid_booking"


async def test_deletion_cancels_an_unpaid_booking(guest, agent, booking):
    await guest.client.delete("/me")

    assert (await fetch_booking(agent, booking))["status"] == "cancelled"


async def test_deletion_erases_details_and_keeps_the_amount(factory, guest, stay, agent, zone):
    booking = await create_booking(guest, stay, note="Child seat for Noah")
    await pay_and_confirm(factory, agent, booking)
    await post_booking_action(agent, booking, "completion")

    await guest.client.delete("/me")

    response = await agent.client.get(f"/bookings/{booking['id']}")
    assert not [text for text in ("Noah", "Emma", "Kemuning", "NV 482") if text in response.text]
    assert response.json()["quoteIdr"] == 400_000
