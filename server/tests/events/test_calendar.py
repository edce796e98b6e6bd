import csv
from datetime import UTC, datetime, timedelta
from itertools import islice
from pathlib import Path

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tamiu.events.models import Event, Recurrence
from tamiu.events.recurrence import PAWUKON_CYCLE, iterate_starts
from tamiu.events.reference_data import import_events
from tests.events.factories import list_events, update_event

PUBLISHED_DATES_PATH = Path(__file__).parent / "pawukon-dates.csv"


@pytest.fixture
async def calendar(run_job):
    await run_job(lambda context: import_events(context.db))


def find_events(events, title):
    return [event for event in events if event["title"]["en"] == title]


def convert_title_to_key(event):
    return event["title"]["en"].lower().replace(" at ", " ").replace(" ", "_")


async def test_holy_days_fall_on_their_published_dates(calendar, guest):
    with PUBLISHED_DATES_PATH.open() as file:
        published = {(row["date"], row["event"]) for row in csv.DictReader(file)}

    events = await list_events(guest, "2019-01-01", "2027-12-31")

    computed = {(event["startAt"][:10], convert_title_to_key(event)) for event in events}
    assert len(published) == 36
    assert published <= computed


async def test_holy_days_never_run_out(calendar, guest):
    events = await list_events(guest, "2099-01-01", "2099-07-29")

    assert len(find_events(events, "Galungan")) == 1


async def test_odalan_is_listed_on_its_last_day(calendar, guest):
    events = await list_events(guest, "2027-02-05", "2027-02-05")

    (odalan,) = find_events(events, "Odalan at Uluwatu")
    assert odalan["startAt"] == "2027-02-02T00:00:00+08:00"


async def test_nyepi_lasts_from_six_to_six(calendar, guest):
    (nyepi,) = find_events(await list_events(guest, "2027-01-01", "2027-12-31"), "Nyepi")

    assert nyepi["startAt"] == "2027-03-08T06:00:00+08:00"
    assert nyepi["endAt"] == "2027-03-09T06:00:00+08:00"


async def test_only_unannounced_nyepi_dates_are_called_provisional(calendar, guest):
    events = find_events(await list_events(guest, "2027-01-01", "2028-12-31"), "Nyepi")

    assert ["provisional" in event["description"]["en"] for event in events] == [False, True]


async def test_daily_show_does_not_run_on_nyepi(calendar, guest):
    events = await list_events(guest, "2027-03-08", "2027-03-09")

    (kecak,) = find_events(events, "Kecak dance at Uluwatu")
    assert kecak["startAt"] == "2027-03-09T18:00:00+08:00"


@pytest.mark.parametrize("language", ["en", "id"])
async def test_every_event_says_how_to_visit(calendar, agent, language):
    events = (await agent.client.get("/events/all")).json()["items"]

    topics = ("dress", "behaviour", "photography")
    assert len(events) == 27
    assert all(event[topic][language] for event in events for topic in topics)


async def test_second_import_keeps_edits_and_adds_nothing(calendar, run_job, agent):
    events = (await agent.client.get("/events/all")).json()["items"]
    edited = (await update_event(agent, events[0], isHidden=True)).json()

    await run_job(lambda context: import_events(context.db))

    items = (await agent.client.get("/events/all")).json()["items"]
    assert len(items) == len(events)
    assert edited in items


@settings(derandomize=True, database=None, deadline=None)
@given(offset_hours=st.integers(-500_000, 500_000), duration_hours=st.integers(1, 210 * 24))
def test_pawukon_starts_begin_with_the_first_unfinished_occurrence(offset_hours, duration_hours):
    start_at, duration = datetime(2027, 1, 13, tzinfo=UTC), timedelta(hours=duration_hours)
    event = Event(recurrence=Recurrence.PAWUKON, start_at=start_at, end_at=start_at + duration)
    now = start_at + timedelta(hours=offset_hours)

    first, second = islice(iterate_starts(event, now), 2)

    assert first + duration - PAWUKON_CYCLE <= now < first + duration
    assert second - first == PAWUKON_CYCLE
