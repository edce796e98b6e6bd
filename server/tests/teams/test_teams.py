import asyncio

from tamiu.properties.models import StaffRole
from tests.invitations.factories import INVITED_EMAIL, look_up_invitation, send_invitation


async def set_role(caller, partner, member, role):
    path = f"/properties/{partner.id}/team/{member.id}/role"
    return await caller.client.put(path, json={"role": role})


async def test_team_lists_members_and_open_invitations(manager, staff, villa):
    await send_invitation(manager, villa)

    team = (await manager.client.get(f"/properties/{villa.id}/team")).json()

    assert [(member["name"], member["role"]) for member in team["members"]] == [
        ("Ayu Pratiwi", "manager"),
        ("Wayan", "staff"),
    ]
    assert [invitation["email"] for invitation in team["invitations"]] == [INVITED_EMAIL]


async def test_agent_sees_only_the_managers_of_a_property(agent, manager, staff, villa):
    await send_invitation(manager, villa)

    team = (await agent.client.get(f"/partners/{villa.id}/managers")).json()

    assert ([member["name"] for member in team["members"]], team["invitations"]) == (
        ["Ayu Pratiwi"],
        [],
    )


async def test_agent_team_lists_only_agents(agent, manager):
    team = (await agent.client.get("/agents")).json()

    assert [member["name"] for member in team["members"]] == ["Nyoman Arta"]


async def test_promoted_staff_member_gets_manager_access(manager, staff, villa):
    await set_role(manager, villa, staff, "manager")

    assert (await staff.client.get(f"/properties/{villa.id}/team")).status_code == 200


async def test_last_manager_cannot_be_demoted(manager, villa):
    assert (await set_role(manager, villa, manager, "staff")).json()["code"] == "last_manager"


async def test_two_managers_demoting_each_other_leave_one(factory, manager, villa):
    other = await factory.create_staff(villa, "Made", StaffRole.MANAGER)

    responses = await asyncio.gather(
        set_role(manager, villa, other, "staff"), set_role(other, villa, manager, "staff")
    )

    assert [response.status_code for response in responses].count(204) == 1


async def test_demotion_revokes_the_managers_open_invitations(factory, manager, villa, anonymous):
    other = await factory.create_staff(villa, "Made", StaffRole.MANAGER)
    invitation = await send_invitation(other, villa, role="manager")

    await set_role(manager, villa, other, "staff")

    assert (await look_up_invitation(anonymous, invitation)).status_code == 404


async def test_role_of_a_user_outside_the_team_is_404(manager, guest, villa):
    assert (await set_role(manager, villa, guest, "manager")).status_code == 404


async def test_demotion_revokes_an_open_invitation_to_become_manager(
    manager, staff, villa, anonymous
):
    invitation = await send_invitation(manager, villa, email=staff.email, role="manager")
    await set_role(manager, villa, staff, "manager")

    await set_role(manager, villa, staff, "staff")

    assert (await look_up_invitation(anonymous, invitation)).status_code == 404
