import pytest

from tamiu.bookings.tariffs.models import TariffType
from tests.bookings.factories import (
    build_guide,
    build_rental,
    create_tariff,
    fetch_quote,
    get_refused_fields,
)
from tests.support.lists import list_items

pytestmark = pytest.mark.usefixtures("week_before_nyepi", "travel_data")


@pytest.mark.parametrize(
    ("start_at", "expected_fields"),
    [
        ("2027-03-08T04:29+08:00", []),
        ("2027-03-08T05:00+08:00", ["startAt"]),
        ("2027-03-09T05:59+08:00", ["startAt"]),
        ("2027-03-09T06:00+08:00", []),
    ],
)
async def test_no_part_of_a_transfer_may_fall_in_nyepi(guest, start_at, expected_fields):
    assert get_refused_fields(await fetch_quote(guest, startAt=start_at)) == expected_fields


async def test_refusal_names_the_closure_and_its_hours(guest):
    assert (await fetch_quote(guest, startAt="2027-03-08T12:00+08:00"))["message"] == (
        "No travel is possible from 8 March 2027, 06:00 WITA to 9 March 2027, 06:00 WITA "
        "because of Nyepi. Choose another time."
    )


@pytest.mark.parametrize(("day_count", "expected_fields"), [(1, ["startAt"]), (3, [])])
async def test_rental_may_span_nyepi_but_not_end_in_it(factory, guest, day_count, expected_fields):
    details = build_rental(await create_tariff(factory), day_count)

    reply = await fetch_quote(guest, details, startAt="2027-03-07T09:00+08:00")

    assert get_refused_fields(reply) == expected_fields


async def test_no_guide_day_may_fall_in_nyepi(factory, guest):
    details = build_guide(await create_tariff(factory, TariffType.GUIDE), 3)

    reply = await fetch_quote(guest, details, startAt="2027-03-07T09:00+08:00")

    assert get_refused_fields(reply) == ["startAt"]


async def test_guest_can_list_the_next_closure_for_the_notice_on_home(guest):
    closure, *_ = await list_items(guest, "/service-closures")

    assert (closure["name"]["en"], closure["startAt"]) == ("Nyepi", "2027-03-07T22:00:00Z")
