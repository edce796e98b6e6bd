from datetime import timedelta

from tamiu.bookings.invoices.jobs import expire_due_invoices
from tests.bookings.factories import (
    build_confirmation,
    build_page_url,
    fetch_booking,
    post_booking_action,
    post_invoice_action,
    report_transfer,
)

PAST_DEADLINE = timedelta(hours=24, minutes=1)


def list_invoice_statuses(booking):
    return [invoice["status"] for invoice in booking["invoices"]]


async def test_starting_payment_twice_gives_the_same_link(factory, guest, booking):
    responses = [await post_booking_action(guest, booking, "payment") for _ in range(2)]

    origin = factory.runtime.settings.public_url
    urls = {origin + response.json()["path"] for response in responses}
    assert urls == {build_page_url(factory, booking)}


async def test_page_opened_at_23_59_cannot_be_paid_at_24_01(
    clock, factory, anonymous, guest, agent, booking
):
    clock.shift(timedelta(hours=23, minutes=59))
    assert "I have sent the money" in (await anonymous.get(build_page_url(factory, booking))).text
    clock.shift(timedelta(minutes=2))

    response = await report_transfer(factory, booking)

    assert (response.status_code, "This invoice has expired" in response.text) == (409, True)
    assert (await fetch_booking(guest, booking))["paymentStatus"] == "expired"
    confirmation = await build_confirmation(factory)
    response = await post_booking_action(agent, booking, "confirmation", **confirmation)
    assert response.status_code == 409


async def test_job_expires_an_invoice_and_notifies_once(clock, run_job, guest, booking):
    clock.shift(PAST_DEADLINE)

    await run_job(expire_due_invoices)
    await run_job(expire_due_invoices)

    notifications = (await guest.client.get("/notifications")).json()["items"]
    assert [item["title"]["en"] for item in notifications] == ["Your invoice expired"]


async def test_retry_after_expiry_issues_a_new_invoice(clock, guest, booking):
    clock.shift(PAST_DEADLINE)

    reply = (await post_booking_action(guest, booking, "payment")).json()

    assert list_invoice_statuses(reply["booking"]) == ["expired", "open"]


async def test_no_new_invoice_is_issued_after_the_start_time(clock, guest, booking):
    clock.shift(timedelta(days=4))

    response = await post_booking_action(guest, booking, "payment")

    assert response.json()["code"] == "booking_start_passed"


async def test_paid_booking_has_nothing_to_pay(guest, agent, booking):
    await post_invoice_action(agent, booking, "receipt")

    assert (await post_booking_action(guest, booking, "payment")).json()["code"] == "nothing_to_pay"


async def test_reported_transfer_stops_expiry(clock, factory, run_job, agent, booking):
    await report_transfer(factory, booking)
    clock.shift(PAST_DEADLINE)
    await run_job(expire_due_invoices)

    response = await post_invoice_action(agent, booking, "receipt")

    assert response.json()["paymentStatus"] == "paid"


async def test_reported_transfer_stops_requoting(factory, agent, booking):
    await report_transfer(factory, booking)

    response = await post_booking_action(agent, booking, "quote", quoteIdr=500_000)

    assert (response.status_code, response.json()["code"]) == (409, "payment_reported")


async def test_rejected_transfer_fails_with_the_reason(factory, agent, booking):
    await report_transfer(factory, booking)

    booking = (await post_invoice_action(agent, booking, "rejection", reason="Not found")).json()

    assert (booking["paymentStatus"], booking["events"][-1]["reason"]) == ("failed", "Not found")


async def test_receipt_cannot_be_recorded_twice(agent, booking):
    await post_invoice_action(agent, booking, "receipt")

    assert (await post_invoice_action(agent, booking, "receipt")).status_code == 409


async def test_money_for_a_replaced_invoice_is_due_back(agent, booking):
    await post_booking_action(agent, booking, "quote", quoteIdr=500_000)

    booking = (await post_invoice_action(agent, booking, "receipt")).json()

    assert (booking["paymentStatus"], booking["refundDueIdr"]) == ("pending", 400_000)


async def test_money_for_an_expired_invoice_does_not_pay_the_booking(clock, agent, booking):
    clock.shift(PAST_DEADLINE)

    booking = (await post_invoice_action(agent, booking, "receipt")).json()

    assert (booking["paymentStatus"], booking["refundDueIdr"]) == ("expired", 400_000)


async def test_transfer_reported_before_a_cancellation_is_due_back(factory, guest, agent, booking):
    await report_transfer(factory, booking)
    await post_booking_action(guest, booking, "cancellation")

    booking = (await post_invoice_action(agent, booking, "receipt")).json()

    assert booking["refundDueIdr"] == 400_000


async def test_recorded_refund_settles_a_cancelled_booking(guest, agent, booking):
    await post_invoice_action(agent, booking, "receipt")
    await post_booking_action(guest, booking, "cancellation")

    booking = (await post_invoice_action(agent, booking, "refund")).json()

    assert (booking["paymentStatus"], booking["refundDueIdr"]) == ("refunded", 0)


async def test_each_change_of_money_state_names_who_made_it(factory, guest, agent, booking):
    await report_transfer(factory, booking)
    await post_invoice_action(agent, booking, "receipt")
    await post_booking_action(guest, booking, "cancellation")

    events = (await post_invoice_action(agent, booking, "refund")).json()["events"]

    assert [(event["kind"], event["actorName"]) for event in events if event["amountIdr"]] == [
        ("quoted", guest.name),
        ("invoice_issued", guest.name),
        ("payment_reported", guest.name),
        ("payment_received", agent.name),
        ("refund_due", guest.name),
        ("refunded", agent.name),
    ]
