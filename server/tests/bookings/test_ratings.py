from datetime import timedelta

import pytest

from tests.bookings.factories import fetch_booking, pay_and_confirm, post_booking_action


@pytest.fixture
async def done_booking(factory, agent, booking):
    await pay_and_confirm(factory, agent, booking)
    return (await post_booking_action(agent, booking, "completion")).json()


async def rate_booking(actor, booking):
    return await actor.client.post("/ratings", json={"bookingId": booking["id"], "stars": 4})


async def test_rating_shows_on_the_booking(guest, done_booking):
    await rate_booking(guest, done_booking)

    assert (await fetch_booking(guest, done_booking))["ratingStars"] == 4


async def test_rating_counts_for_the_provider(guest, agent, done_booking):
    await rate_booking(guest, done_booking)

    assert (await agent.client.get("/provider-ratings")).json()["items"] == [
        {"providerId": done_booking["provider"]["id"], "averageStars": 4, "ratingCount": 1}
    ]


async def test_second_rating_is_409(guest, done_booking):
    await rate_booking(guest, done_booking)

    assert (await rate_booking(guest, done_booking)).status_code == 409


async def test_unfinished_booking_cannot_be_rated(guest, booking):
    assert (await rate_booking(guest, booking)).status_code == 409


async def test_rating_closes_after_14_days(clock, guest, done_booking):
    clock.shift(timedelta(days=14, minutes=1))

    assert (await rate_booking(guest, done_booking)).status_code == 409


async def test_only_the_booking_s_guest_can_rate_it(agent, done_booking):
    assert (await rate_booking(agent, done_booking)).status_code == 404
