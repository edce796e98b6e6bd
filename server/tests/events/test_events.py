from datetime import datetime

import pytest

from tests.events.factories import build_event_input, create_event, list_events, update_event


@pytest.fixture
async def create_actor_at(clock, factory):
    """Sessions last 30 days, so the user signs in after the clock has moved."""

    async def create_actor_at(timestamp, **columns):
        clock.move_to(datetime.fromisoformat(timestamp))
        return await factory.create_user(**columns)

    return create_actor_at


async def post_invalid_event(agent, **fields):
    response = await agent.client.post("/events", json=build_event_input(**fields))
    return response.json()["fields"]


async def test_guest_lists_the_event_that_an_agent_added(agent, guest):
    event = await create_event(agent)

    assert await list_events(guest) == [event]


async def test_events_are_ordered_by_start(agent, guest):
    later = await create_event(agent)
    earlier = await create_event(agent, startAt="2031-07-18T09:00:00+08:00")

    assert await list_events(guest) == [earlier, later]


@pytest.mark.parametrize(
    ("day", "expected_count"), [("2031-07-18", 0), ("2031-07-19", 1), ("2031-07-20", 0)]
)
async def test_range_is_made_of_wita_days(agent, guest, day, expected_count):
    await create_event(agent, startAt="2031-07-18T16:00:00Z", endAt="2031-07-19T16:00:00Z")

    assert len(await list_events(guest, day, day)) == expected_count


@pytest.mark.parametrize(("time", "expected_count"), [("16:59", 1), ("17:00", 0)])
async def test_event_is_listed_until_its_end(agent, create_actor_at, time, expected_count):
    await create_event(agent)
    guest = await create_actor_at(f"2031-07-19T{time}+08:00")

    assert len((await guest.client.get("/events")).json()["items"]) == expected_count


async def test_hidden_event_is_listed_only_in_the_editor(agent, guest):
    hidden = (await update_event(agent, await create_event(agent), isHidden=True)).json()

    assert await list_events(guest) == []
    assert (await agent.client.get("/events/all")).json()["items"] == [hidden]


async def test_restored_event_is_listed_again(agent, guest):
    await update_event(agent, await create_event(agent, isHidden=True), isHidden=False)

    assert len(await list_events(guest)) == 1


async def test_editor_shows_the_next_date_of_a_recurring_event(agent, create_actor_at):
    await create_event(agent, recurrence="pawukon")
    later_agent = await create_actor_at("2031-08-01T12:00+08:00", is_agent=True)

    (event,) = (await later_agent.client.get("/events/all")).json()["items"]

    assert event["startAt"] == "2032-02-14T09:00:00+08:00"


async def test_daily_event_is_listed_once_from_its_first_day(agent, guest):
    await create_event(agent, recurrence="daily")

    assert [event["startAt"] for event in await list_events(guest)] == ["2031-07-19T09:00:00+08:00"]


async def test_end_before_start_is_refused_at_its_field(agent):
    assert await post_invalid_event(agent, endAt="2031-07-19T08:00:00+08:00") == [
        {"field": "endAt", "message": "The end must be after the start."}
    ]


async def test_daily_event_longer_than_a_day_is_refused_at_its_end(agent):
    fields = await post_invalid_event(agent, recurrence="daily", endAt="2031-07-21T08:00:00+08:00")

    assert [field["field"] for field in fields] == ["endAt"]


async def test_invalid_start_is_the_only_error(agent):
    fields = await post_invalid_event(agent, startAt="tomorrow")

    assert [field["field"] for field in fields] == ["startAt"]


async def test_point_outside_bali_is_refused_at_its_field(agent):
    assert await post_invalid_event(agent, location={"lat": 8.66, "lng": 115.263}) == [
        {"field": "location", "message": "This point is outside Bali."}
    ]


async def test_range_that_ends_before_it_starts_is_refused(guest):
    response = await guest.client.get("/events?from=2031-07-02&to=2031-07-01")

    assert (response.status_code, response.json()["fields"][0]["field"]) == (422, "to")


async def test_unchanged_list_is_not_sent_again(agent, guest):
    await create_event(agent, recurrence="pawukon")
    etag = (await guest.client.get("/events")).headers["ETag"]

    response = await guest.client.get("/events", headers={"If-None-Match": etag})

    assert (response.status_code, response.content) == (304, b"")


async def test_list_is_sent_again_after_an_edit(agent, guest):
    event = await create_event(agent, recurrence="pawukon")
    etag = (await guest.client.get("/events")).headers["ETag"]
    await update_event(agent, event, recurrence="pawukon", dress={"en": "Wear white."})

    response = await guest.client.get("/events", headers={"If-None-Match": etag})

    assert response.json()["items"][0]["dress"]["en"] == "Wear white."
