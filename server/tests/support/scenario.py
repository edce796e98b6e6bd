"""One property with an active stay, and a signed-in user of each role."""

import pytest

from tamiu.properties.models import StaffRole
from tests.support.factory import Factory


@pytest.fixture
def factory(runtime, create_client):
    return Factory(runtime, create_client)


@pytest.fixture
async def villa(factory):
    return await factory.create_property()


@pytest.fixture
async def guest(factory):
    """Has no stay unless the test also uses `stay`."""
    return await factory.create_user()


@pytest.fixture
async def stay(factory, villa, guest):
    return await factory.create_stay(villa, guest)


@pytest.fixture
async def staff(factory, villa):
    return await factory.create_staff(villa)


@pytest.fixture
async def manager(factory, villa):
    return await factory.create_staff(villa, "Ayu Pratiwi", StaffRole.MANAGER)


@pytest.fixture
async def agent(factory):
    return await factory.create_user("Nyoman Arta", is_agent=True)
