from tamiu.properties.models import StaffMembership, StaffRole


async def test_assignees_are_the_active_staff_by_name(factory, villa, staff, manager):
    former = await factory.create_user("Ketut")
    await factory.save(
        StaffMembership(user_id=former.id, property_id=villa.id, role=StaffRole.STAFF, active=False)
    )

    response = await staff.client.get(f"/properties/{villa.id}/staff")

    assert [person["name"] for person in response.json()["items"]] == ["Ayu Pratiwi", "Wayan"]
