import asyncio
from datetime import timedelta

import pytest

from tests.service_requests.factories import complete_order, fetch_request, place_order
from tests.support.lists import list_notifications


@pytest.fixture
async def completed(guest, staff, manager, stay):
    return await complete_order(guest, staff, stay)


async def rate_request(guest, request, stars=5):
    return await guest.client.post("/ratings", json={"requestId": request["id"], "stars": stars})


async def list_follow_ups(manager, villa, **params):
    response = await manager.client.get(f"/properties/{villa.id}/follow-ups", params=params)
    return response.json()["items"]


async def close_follow_up(manager, rating):
    return await manager.client.post(f"/follow-ups/{rating['id']}/close", json={"note": "Refunded"})


async def test_rating_shows_on_the_request(guest, completed):
    await rate_request(guest, completed, 4)

    request = await fetch_request(guest, completed)
    assert (request["ratingStars"], request["rateableUntil"]) == (4, None)


async def test_only_one_of_two_concurrent_ratings_is_kept(guest, completed):
    responses = await asyncio.gather(rate_request(guest, completed), rate_request(guest, completed))

    assert sorted(response.status_code for response in responses) == [201, 409]


async def test_open_request_cannot_be_rated(guest, stay):
    response = await rate_request(guest, await place_order(guest, stay))

    assert response.json()["code"] == "not_completed"


@pytest.mark.parametrize(("hours", "status_code"), [(14 * 24 - 1, 201), (14 * 24 + 1, 409)])
async def test_rating_window_is_14_days(guest, completed, clock, hours, status_code):
    clock.shift(timedelta(hours=hours))

    assert (await rate_request(guest, completed)).status_code == status_code


@pytest.mark.parametrize("stars", [0, 6, 4.5, True])
async def test_stars_outside_1_to_5_are_422(guest, completed, stars):
    assert (await rate_request(guest, completed, stars)).status_code == 422


async def test_rating_needs_a_request_or_a_booking(guest):
    assert (await guest.client.post("/ratings", json={"stars": 5})).status_code == 422


@pytest.mark.parametrize(("stars", "count"), [(2, 1), (3, 0)])
async def test_low_rating_opens_a_follow_up(guest, manager, villa, completed, stars, count):
    await rate_request(guest, completed, stars)

    assert len(await list_follow_ups(manager, villa)) == count
    assert len(await list_notifications(manager, "rating_follow_up")) == count


async def test_closed_follow_up_moves_to_the_closed_list(guest, manager, villa, completed):
    await close_follow_up(manager, (await rate_request(guest, completed, 1)).json())

    [closed] = await list_follow_ups(manager, villa, status="closed")
    assert (closed["note"], await list_follow_ups(manager, villa)) == ("Refunded", [])


async def test_follow_up_closes_once(guest, manager, completed):
    rating = (await rate_request(guest, completed, 1)).json()
    await close_follow_up(manager, rating)

    assert (await close_follow_up(manager, rating)).status_code == 409


@pytest.mark.parametrize(("length", "status_code"), [(1000, 201), (1001, 422)])
async def test_comment_holds_at_most_1000_characters(guest, completed, length, status_code):
    rating = {"requestId": completed["id"], "stars": 5, "comment": "x" * length}

    assert (await guest.client.post("/ratings", json=rating)).status_code == status_code
