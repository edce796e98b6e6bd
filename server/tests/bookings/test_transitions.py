from datetime import date

import pytest

from tamiu.bookings.tariffs.models import TariffType
from tamiu.providers.models import ProviderKind
from tests.bookings.factories import (
    TEMPLE,
    build_confirmation,
    build_guide,
    build_plan,
    build_rental,
    build_transfer,
    create_booking,
    create_tariff,
    fetch_booking,
    pay_and_confirm,
    post_booking_action,
    post_invoice_action,
    report_transfer,
)


async def confirm_booking(factory, agent, booking, *provider_args, **provider_columns):
    confirmation = await build_confirmation(factory, *provider_args, **provider_columns)
    return await post_booking_action(agent, booking, "confirmation", **confirmation)


async def test_acceptance_8_paid_transfer_is_confirmed(factory, guest, agent, booking):
    await pay_and_confirm(factory, agent, booking)

    booking = await fetch_booking(guest, booking)

    assert (booking["paymentStatus"], booking["status"]) == ("paid", "confirmed")
    assert booking["estimate"]["distanceKm"] == 38


async def test_confirmation_gives_the_guest_the_contact_and_plate(factory, agent, booking):
    provider = (await pay_and_confirm(factory, agent, booking))["provider"]

    assert (provider["contactPhone"], provider["plate"]) == ("+6281234567890", "DK 1234 AB")


async def test_confirming_an_unpaid_quote_is_409(factory, agent, booking):
    response = await confirm_booking(factory, agent, booking)

    assert (response.status_code, response.json()["code"]) == (409, "booking_unpaid")


async def test_free_booking_is_confirmed_without_payment(factory, agent, booking):
    await post_booking_action(agent, booking, "quote", quoteIdr=0)

    assert (await confirm_booking(factory, agent, booking)).json()["status"] == "confirmed"


async def test_provider_of_another_kind_is_refused(factory, agent, booking):
    await post_invoice_action(agent, booking, "receipt")

    response = await confirm_booking(factory, agent, booking, ProviderKind.TICKETS)

    assert response.json()["fields"][0]["field"] == "providerId"


async def test_transfer_needs_a_plate(factory, agent, booking):
    await post_invoice_action(agent, booking, "receipt")
    confirmation = {**await build_confirmation(factory), "plate": " "}

    response = await post_booking_action(agent, booking, "confirmation", **confirmation)

    assert response.json()["fields"][0]["field"] == "plate"


@pytest.mark.parametrize(
    ("certified", "verified_at", "status_code"),
    [(True, date(2027, 1, 1), 200), (True, None, 422), (False, date(2027, 1, 1), 422)],
)
async def test_guide_needs_a_verified_certificate(
    factory, guest, stay, agent, certified, verified_at, status_code
):
    tariff = await create_tariff(factory, TariffType.GUIDE, 0)
    booking = await create_booking(guest, stay, build_guide(tariff))

    response = await confirm_booking(
        factory, agent, booking, ProviderKind.GUIDE, certified=certified, verified_at=verified_at
    )

    assert response.status_code == status_code


async def test_agent_quote_issues_an_invoice_and_notifies_the_guest(guest, stay, agent):
    booking = await create_booking(guest, stay, build_transfer(dropOff=TEMPLE))

    booking = (await post_booking_action(agent, booking, "quote", quoteIdr=275_000)).json()

    [notification] = (await guest.client.get("/notifications")).json()["items"]
    assert booking["invoices"][0]["amountIdr"] == 275_000
    assert notification["data"] == {"bookingId": booking["id"]}


async def test_extending_a_rental_replaces_its_quote_and_invoice(factory, guest, stay, agent):
    tariff = await create_tariff(factory, price_idr=100_000)
    booking = await create_booking(guest, stay, build_rental(tariff, 1))

    plan = build_plan(build_rental(tariff, 2))
    booking = (await agent.client.put(f"/bookings/{booking['id']}", json=plan)).json()

    assert (booking["quoteIdr"], booking["invoices"][-1]["amountIdr"]) == (200_000, 200_000)
    assert (await report_transfer(factory, booking, invoice_index=0)).status_code == 409


async def test_edit_cannot_change_the_type(factory, agent, booking):
    plan = build_plan(build_rental(await create_tariff(factory)))

    assert (await agent.client.put(f"/bookings/{booking['id']}", json=plan)).status_code == 422


async def test_paid_booking_cannot_be_requoted(agent, booking):
    await post_invoice_action(agent, booking, "receipt")

    response = await post_booking_action(agent, booking, "quote", quoteIdr=1)

    assert response.json()["code"] == "quote_locked"


async def test_guest_cancellation_voids_the_open_invoice(guest, booking):
    booking = (await post_booking_action(guest, booking, "cancellation")).json()

    assert (booking["status"], booking["invoices"][0]["status"]) == ("cancelled", "void")


async def test_guest_cannot_cancel_after_confirmation(factory, guest, agent, booking):
    await pay_and_confirm(factory, agent, booking)

    response = await post_booking_action(guest, booking, "cancellation")

    assert (response.status_code, response.json()["code"]) == (409, "booking_confirmed")


async def test_agent_cancels_a_confirmed_booking_with_a_refund_due(factory, agent, booking):
    await pay_and_confirm(factory, agent, booking)

    response = await post_booking_action(agent, booking, "cancellation", reason="Road flooded")

    assert (response.json()["status"], response.json()["refundDueIdr"]) == ("cancelled", 400_000)


async def test_agent_cancellation_needs_a_reason(agent, booking):
    assert (await post_booking_action(agent, booking, "cancellation")).status_code == 422


async def test_unconfirmed_booking_cannot_be_completed(agent, booking):
    assert (await post_booking_action(agent, booking, "completion")).status_code == 409


async def test_done_booking_cannot_be_cancelled(factory, agent, booking):
    await pay_and_confirm(factory, agent, booking)
    await post_booking_action(agent, booking, "completion")

    response = await post_booking_action(agent, booking, "cancellation", reason="Mistake")

    assert response.json()["code"] == "booking_closed"
