from datetime import UTC, datetime

import pytest

from tamiu.bookings.reference_data import import_travel_data
from tests.bookings.factories import create_booking, create_zone


@pytest.fixture
async def zone(factory):
    return await create_zone(factory)


@pytest.fixture
async def booking(guest, stay, zone):
    """An airport transfer quoted at 400,000, with an open invoice."""
    return await create_booking(guest, stay)


@pytest.fixture
async def travel_data(runtime):
    async with runtime.begin() as context:
        await import_travel_data(context.db)


@pytest.fixture
def week_before_nyepi(clock):
    """Nyepi runs from 2027-03-08 06:00 to 2027-03-09 06:00 WITA. Request this fixture first."""
    clock.move_to(datetime(2027, 3, 1, tzinfo=UTC))
