from datetime import timedelta

from tamiu.core.clock import combine_wita, get_now, get_wita_date
from tamiu.service_requests.models import RequestStatus
from tests.analytics.factories import History


async def test_empty_property_has_no_median_rate_or_rating(get_analytics):
    assert (await get_analytics())["current"] == {
        "requestCount": 0,
        "medianResponseSeconds": None,
        "overdueCount": 0,
        "neverAcceptedCount": 0,
        "onTimeRate": None,
        "averageRating": None,
        "ratingCount": 0,
    }


async def test_median_response_covers_accepted_requests_only(history, get_analytics):
    for response_minutes in (2, 4, 10, 60, None):
        await history.add_request(response_minutes=response_minutes)

    assert (await get_analytics())["current"]["medianResponseSeconds"] == 7 * 60


async def test_overdue_counts_late_and_missing_acceptance(history, get_analytics):
    for response_minutes in (29.99, 31, None):
        await history.add_request(response_minutes=response_minutes)

    assert (await get_analytics())["current"]["overdueCount"] == 2


async def test_request_cancelled_within_the_sla_is_not_a_miss(history, get_analytics):
    created_at = get_now() - timedelta(hours=2)
    for wait_minutes in (1, 45):
        closed_at = created_at + timedelta(minutes=wait_minutes)
        await history.add_request(created_at, status=RequestStatus.CANCELLED, closed_at=closed_at)

    current = (await get_analytics())["current"]

    assert (current["overdueCount"], current["neverAcceptedCount"]) == (1, 1)


async def test_on_time_rate_covers_completed_requests_only(history, get_analytics):
    promised_at = get_now() - timedelta(hours=1)
    for completed_at in (promised_at, promised_at + timedelta(minutes=1), None):
        await history.add_request(promised_at=promised_at, completed_at=completed_at)

    assert (await get_analytics())["current"]["onTimeRate"] == 0.5


async def test_average_rating_uses_only_the_range(history, get_analytics):
    await history.add_rating(5)
    await history.add_rating(4)
    await history.add_rating(1, get_now() - timedelta(days=8))

    analytics = await get_analytics()

    assert analytics["current"]["averageRating"] == 4.5
    assert analytics["previous"]["averageRating"] == 1


async def test_range_starts_at_midnight_in_bali(history, get_analytics):
    start_at = combine_wita(get_wita_date() - timedelta(days=6))
    await history.add_request(start_at)
    await history.add_request(start_at - timedelta(seconds=1))

    assert (await get_analytics())["current"]["requestCount"] == 1


async def test_previous_period_stops_at_the_current_time_of_day(history, get_analytics):
    week_ago = get_now() - timedelta(days=7)
    await history.add_request(week_ago - timedelta(minutes=5))
    await history.add_request(week_ago + timedelta(minutes=5))

    assert (await get_analytics())["previous"]["requestCount"] == 1


async def test_another_propertys_requests_are_left_out(factory, guest, get_analytics):
    await History(factory, await factory.create_property("Pantai Biru"), guest).add_rating(1)

    current = (await get_analytics())["current"]

    assert (current["requestCount"], current["ratingCount"]) == (0, 0)


async def test_other_ranges_are_refused(get_analytics):
    assert (await get_analytics(days=365))["code"] == "invalid_fields"


async def test_statement_count_does_not_grow_with_requests(
    history, get_analytics, record_statements
):
    with record_statements() as statements_when_empty:
        await get_analytics()
    for _ in range(5):
        await history.add_rating(5, comment="Lovely")

    with record_statements() as statements:
        await get_analytics()

    assert len(statements) == len(statements_when_empty)
