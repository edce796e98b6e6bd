"""Walks every route of the OpenAPI file against the domains' `access_rules.py`."""

from importlib import import_module
from pathlib import Path

import pytest

from tamiu.app import build_openapi_document
from tamiu.properties.models import StaffRole
from tests.support.access import EVERYONE, Call, World

TESTS_DIRECTORY = Path(__file__).parent

OPERATIONS = {
    operation["operationId"]: (method, path)
    for path, operations in build_openapi_document()["paths"].items()
    for method, operation in operations.items()
}
RULES = {
    operation_id: rule
    for path in TESTS_DIRECTORY.glob("**/access_rules.py")
    for operation_id, rule in import_module(
        ".".join(path.relative_to(TESTS_DIRECTORY.parent).with_suffix("").parts)
    ).RULES.items()
}


@pytest.fixture
async def world(factory, villa, stay, guest, staff, manager, agent):
    other_property = await factory.create_property("Pantai Biru Hotel")
    other_guest = await factory.create_user("Daniel Okafor")
    await factory.create_stay(other_property, other_guest)
    other_manager = await factory.create_staff(other_property, "Made", StaffRole.MANAGER)
    return World(factory, villa, stay, guest, staff, manager, agent, other_guest, other_manager)


async def send_call(world, role, operation_id, call):
    method, path = OPERATIONS[operation_id]
    client = world.factory.create_client() if role == "anonymous" else getattr(world, role).client
    path_values = {"propertyId": world.villa.id, "stayId": world.stay.id, **call.path}
    response = await client.request(
        method,
        f"http://localhost{path.format(**path_values)}",
        json=call.json,
        params=call.params,
        files=call.files,
        data=call.data,
    )
    return response.status_code


def test_every_route_has_an_access_rule():
    assert set(RULES) == set(OPERATIONS)


@pytest.mark.parametrize("operation_id", sorted(RULES))
async def test_route_admits_only_the_allowed_roles(world, operation_id):
    rule = RULES[operation_id]
    call = rule.call if isinstance(rule.call, Call) else await rule.call(world)

    for role in (role for role in EVERYONE if role not in rule.allowed):
        expected = {401} if role == "anonymous" else {403, 404}
        assert await send_call(world, role, operation_id, call) in expected, role
    first_role, *other_roles = rule.allowed
    assert await send_call(world, first_role, operation_id, call) < 400
    # The first call can use up the entity, so a later one may meet a conflict or find nothing.
    for role in other_roles:
        assert await send_call(world, role, operation_id, call) not in {401, 403, 500}, role
