import pytest

from tests.compliance.factories import import_standard


@pytest.fixture(autouse=True)
async def standard(runtime, reset_state):
    await import_standard(runtime)
