import pytest

from tests.catalog.factories import create_item
from tests.service_requests.factories import place_order


@pytest.fixture
async def item(factory, villa):
    """Costs 45,000."""
    return await create_item(factory, villa)


@pytest.fixture
async def order(guest, stay, item, staff, manager):
    """A new request for two of `item`, placed after the staff and the manager were hired."""
    return await place_order(guest, stay, item)
