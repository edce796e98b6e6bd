"""Walks every route of the OpenAPI file against the domains' `access_rules.py`."""

import pytest

from tests.support.access import EVERYONE
from tests.support.operations import OPERATIONS, RULES, arrange_call, create_world, send_call

# These take a secret token, whose holder may know that it exists.
TOKEN_OPERATIONS = {"acceptInvitation"}


def test_every_route_has_an_access_rule():
    assert set(RULES) == set(OPERATIONS)


def list_refusal_statuses(role, operation_id):
    if role == "anonymous":
        return {401}
    # A 403 would confirm to another tenant that the id exists.
    is_other_tenant = role.removeprefix("other_") in RULES[operation_id].allowed
    return {404} if is_other_tenant and operation_id not in TOKEN_OPERATIONS else {403, 404}


@pytest.mark.parametrize("operation_id", sorted(RULES))
async def test_route_admits_only_the_allowed_roles(factory, operation_id):
    world = await create_world(factory)
    call = await arrange_call(world, operation_id)
    allowed_roles = RULES[operation_id].allowed

    async def get_status(role):
        return (await send_call(world, role, operation_id, call)).status_code

    for role in (role for role in EVERYONE if role not in allowed_roles):
        assert await get_status(role) in list_refusal_statuses(role, operation_id), role
    assert await get_status(allowed_roles[0]) < 400
    # The first call can use up the entity, so a later one may meet a conflict or find nothing.
    for role in allowed_roles[1:]:
        assert await get_status(role) not in {401, 403, 500}, role
