from datetime import timedelta

import pytest

from tamiu.bookings.tariffs.models import TariffType
from tamiu.core.clock import get_now
from tests.bookings.factories import (
    TEMPLE,
    build_guide,
    build_rental,
    build_transfer,
    create_tariff,
    create_zone,
    fetch_quote,
    get_refused_fields,
)


@pytest.mark.parametrize(("vehicle_class", "expected"), [("car", 400_000), ("van", 650_000)])
async def test_transfer_is_priced_by_zone_and_class(factory, guest, vehicle_class, expected):
    await create_zone(factory, van_price_idr=650_000)

    assert (await fetch_quote(guest, build_transfer(vehicleClass=vehicle_class)))[
        "quoteIdr"
    ] == expected


async def test_transfer_outside_every_zone_has_no_price(guest, zone):
    assert (await fetch_quote(guest, build_transfer(dropOff=TEMPLE)))["quoteIdr"] is None


async def test_price_is_given_before_a_time_is_chosen(guest, zone):
    assert (await fetch_quote(guest, startAt=None))["quoteIdr"] == 400_000


async def test_rental_is_priced_per_day(factory, guest):
    assert (await fetch_quote(guest, build_rental(await create_tariff(factory), 3)))[
        "quoteIdr"
    ] == 300_000


async def test_guide_is_priced_per_day_for_the_whole_party(factory, guest):
    tariff = await create_tariff(factory, TariffType.GUIDE, 600_000)

    assert (await fetch_quote(guest, build_guide(tariff, 2), partySize=5))["quoteIdr"] == 1_200_000


@pytest.mark.parametrize("tariff_type", [TariffType.TICKET, TariffType.ADMIN])
async def test_tickets_and_administration_are_priced_per_person(factory, guest, tariff_type):
    tariff = await create_tariff(factory, tariff_type, 75_000)

    reply = await fetch_quote(guest, {"type": tariff_type, "tariffId": str(tariff.id)}, partySize=3)

    assert reply["quoteIdr"] == 225_000


@pytest.mark.parametrize("columns", [{"active": False}, {"tariff_type": TariffType.TICKET}])
async def test_hidden_or_mismatched_tariff_is_refused(factory, guest, columns):
    reply = await fetch_quote(guest, build_rental(await create_tariff(factory, **columns)))

    assert get_refused_fields(reply) == ["tariffId"]


async def test_party_too_large_for_the_car_is_refused_with_its_capacity(guest):
    assert "at most 4 people" in (await fetch_quote(guest, partySize=5))["message"]


async def test_party_too_large_for_the_rental_is_refused(factory, guest):
    details = build_rental(await create_tariff(factory, capacity=2))

    assert get_refused_fields(await fetch_quote(guest, details, partySize=3)) == ["partySize"]


async def test_too_much_luggage_is_refused(guest):
    assert get_refused_fields(await fetch_quote(guest, build_transfer(luggageCount=5))) == [
        "luggageCount"
    ]


@pytest.mark.parametrize("offset", [timedelta(minutes=-1), timedelta(days=400)])
async def test_past_or_distant_start_is_refused(guest, offset):
    reply = await fetch_quote(guest, startAt=(get_now() + offset).isoformat())

    assert get_refused_fields(reply) == ["startAt"]
