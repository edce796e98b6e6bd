"""Walks every route of the OpenAPI file against the domains' `access_rules.py`."""

import pytest

from tests.support.access import EVERYONE
from tests.support.operations import OPERATIONS, RULES, arrange_call, create_world, send_call


def test_every_route_has_an_access_rule():
    assert set(RULES) == set(OPERATIONS)


@pytest.mark.parametrize("operation_id", sorted(RULES))
async def test_route_admits_only_the_allowed_roles(factory, operation_id):
    world = await create_world(factory)
    call = await arrange_call(world, operation_id)
    allowed_roles = RULES[operation_id].allowed

    async def get_status(role):
        return (await send_call(world, role, operation_id, call)).status_code

    for role in (role for role in EVERYONE if role not in allowed_roles):
        assert await get_status(role) in ({401} if role == "anonymous" else {403, 404}), role
    assert await get_status(allowed_roles[0]) < 400
    # The first call can use up the entity, so a later one may meet a conflict or find nothing.
    for role in allowed_roles[1:]:
        assert await get_status(role) not in {401, 403, 500}, role
