import pytest

from tests.analytics.factories import History


@pytest.fixture
def history(factory, villa, guest):
    return History(factory, villa, guest)


@pytest.fixture
def get_analytics(manager, villa):
    async def get_analytics(days=7):
        path = f"/properties/{villa.id}/analytics"
        return (await manager.client.get(path, params={"days": days})).json()

    return get_analytics
