"""One person who is staff at one property, a manager at a second and a guest at a third."""

import pytest

from tamiu.properties.models import StaffMembership, StaffRole


@pytest.fixture
async def properties(factory, villa, staff):
    managed, visited = await factory.create_property(), await factory.create_property()
    await factory.save(
        StaffMembership(user_id=staff.id, property_id=managed.id, role=StaffRole.MANAGER)
    )
    await factory.create_stay(visited, staff)
    return [villa, managed, visited]


@pytest.mark.parametrize(
    ("resource", "expected_statuses"),
    [("catalog", [200, 200, 200]), ("stays", [200, 200, 404]), ("settings", [403, 200, 404])],
)
async def test_each_property_grants_only_the_role_held_there(
    staff, properties, resource, expected_statuses
):
    responses = [await staff.client.get(f"/properties/{row.id}/{resource}") for row in properties]

    assert [response.status_code for response in responses] == expected_statuses
