from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from tamiu.catalog.models import ServiceCategory
from tamiu.core.clock import get_now
from tamiu.service_requests.models import RequestStatus
from tests.analytics.factories import build_line

# 00:30 on 1 February in Bali.
AFTER_MIDNIGHT = datetime(2027, 1, 31, 16, 30, tzinfo=UTC)


@pytest.fixture(autouse=True)
def start_on_7_february(clock):
    clock.move_to(datetime(2027, 2, 7, 4, tzinfo=UTC))


def get_counts(entries, key_name):
    return {
        entry[key_name]: (entry["count"], entry["previousCount"])
        for entry in entries
        if entry["count"] or entry["previousCount"]
    }


async def test_categories_are_compared_with_the_previous_period(history, get_analytics):
    await history.add_request()
    await history.add_request(get_now() - timedelta(days=8), category=ServiceCategory.CLEANING)

    categories = (await get_analytics())["categories"]

    assert get_counts(categories, "category") == {"food": (1, 0), "cleaning": (0, 1)}


async def test_logged_phone_request_counts_in_its_channel(staff, villa, get_analytics):
    body = {"category": "cleaning", "channel": "phone", "room": "7", "note": "Please sweep"}

    await staff.client.post(
        f"/properties/{villa.id}/service-requests", json={"clientId": str(uuid4()), **body}
    )

    assert get_counts((await get_analytics())["channels"], "channel") == {"phone": (1, 0)}


async def test_request_after_midnight_counts_on_the_next_day_in_bali(history, get_analytics):
    await history.add_request(AFTER_MIDNIGHT)

    analytics = await get_analytics()

    assert analytics["firstDay"] == "2027-02-01"
    assert get_counts(analytics["hours"], "hour") == {0: (1, 0)}


async def test_top_items_are_ordered_by_request_count(history, get_analytics):
    rice, satay = build_line("Nasi Goreng"), build_line("Sate Lilit")
    await history.add_request(items=[satay, rice])
    await history.add_request(items=[rice])

    top_items = (await get_analytics())["topItems"]

    assert [(item["line"]["name"]["en"], item["count"]) for item in top_items] == [
        ("Nasi Goreng", 2),
        ("Sate Lilit", 1),
    ]


async def test_renamed_item_counts_once_under_its_latest_name(history, get_analytics):
    item_id = uuid4()
    await history.add_request(AFTER_MIDNIGHT, items=[build_line("Fried rice", item_id)])
    await history.add_request(items=[build_line("Nasi Goreng", item_id)])

    [item] = (await get_analytics())["topItems"]

    assert (item["line"]["name"]["en"], item["count"]) == ("Nasi Goreng", 2)


async def test_cancelled_request_is_not_a_top_item(history, get_analytics):
    await history.add_request(items=[build_line("Pizza")], status=RequestStatus.CANCELLED)

    assert (await get_analytics())["topItems"] == []


async def test_rating_trend_averages_each_interval(history, get_analytics):
    await history.add_rating(2, AFTER_MIDNIGHT)
    await history.add_rating(5, AFTER_MIDNIGHT + timedelta(hours=23))
    await history.add_rating(4)

    assert (await get_analytics())["ratingTrend"] == [
        {"firstDay": "2027-02-01", "lastDay": "2027-02-01", "averageRating": 3.5, "ratingCount": 2},
        {"firstDay": "2027-02-07", "lastDay": "2027-02-07", "averageRating": 4, "ratingCount": 1},
    ]


@pytest.mark.parametrize("days", [7, 30, 90])
async def test_last_trend_interval_ends_today(history, get_analytics, days):
    await history.add_rating(4)

    assert (await get_analytics(days))["ratingTrend"][-1]["lastDay"] == "2027-02-07"


async def test_each_tag_of_a_rating_is_counted(history, get_analytics):
    await history.add_rating(5, tags=["speed", "quality"])
    await history.add_rating(5, tags=["speed"])

    tags = (await get_analytics())["tags"]

    assert get_counts(tags, "tag") == {"speed": (2, 0), "quality": (1, 0)}


async def test_comments_are_newest_first_and_never_empty(history, get_analytics):
    await history.add_rating(3, AFTER_MIDNIGHT, comment="A little slow")
    await history.add_rating(5, comment="Delicious")
    await history.add_rating(5)

    comments = (await get_analytics())["comments"]

    assert [comment["comment"] for comment in comments] == ["Delicious", "A little slow"]
