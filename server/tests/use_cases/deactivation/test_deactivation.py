import asyncio

import pytest

from tamiu.properties.models import StaffRole
from tests.invitations.factories import accept_invitation, look_up_invitation, send_invitation


async def deactivate_member(caller, partner, member):
    return await caller.client.post(f"/properties/{partner.id}/team/{member.id}/deactivate")


async def deactivate_agent(caller, agent):
    return await caller.client.post(f"/agents/{agent.id}/deactivate")


async def get_role(actor):
    return (await actor.client.get("/me")).json()["role"]


@pytest.fixture
async def second_manager(factory, villa):
    return await factory.create_staff(villa, "Made", StaffRole.MANAGER)


@pytest.fixture
async def second_agent(factory):
    return await factory.create_user("Sari", is_agent=True)


async def test_deactivated_member_loses_access(manager, staff, villa):
    await deactivate_member(manager, villa, staff)

    assert await get_role(staff) == "guest"


async def test_deactivated_members_socket_is_disconnected(manager, staff, villa, connect_socket):
    socket = await connect_socket(staff.token)

    await deactivate_member(manager, villa, staff)

    await socket.wait_for_disconnect()
    assert not socket.client.connected


async def test_deactivated_member_returns_by_a_new_invitation(manager, staff, villa):
    await deactivate_member(manager, villa, staff)

    await accept_invitation(staff, await send_invitation(manager, villa, email=staff.email))

    assert await get_role(staff) == "staff"


async def test_deactivation_revokes_the_invitations_that_the_member_sent(
    manager, second_manager, villa, anonymous
):
    invitation = await send_invitation(second_manager, villa)

    await deactivate_member(manager, villa, second_manager)

    assert (await look_up_invitation(anonymous, invitation)).status_code == 404


async def test_deactivation_revokes_the_members_pending_promotion(manager, staff, villa):
    invitation = await send_invitation(manager, villa, email=staff.email, role="manager")

    await deactivate_member(manager, villa, staff)

    assert (await accept_invitation(staff, invitation)).status_code == 404


async def test_last_manager_cannot_be_deactivated(manager, villa):
    assert (await deactivate_member(manager, villa, manager)).json()["code"] == "last_manager"


async def test_agent_deactivates_a_manager(agent, manager, second_manager, villa):
    await deactivate_member(agent, villa, manager)

    assert await get_role(manager) == "guest"


async def test_deactivated_agent_loses_access(agent, second_agent):
    await deactivate_agent(agent, second_agent)

    assert await get_role(second_agent) == "guest"


async def test_deactivated_agents_socket_is_disconnected(agent, second_agent, connect_socket):
    socket = await connect_socket(second_agent.token)

    await deactivate_agent(agent, second_agent)

    await socket.wait_for_disconnect()
    assert not socket.client.connected


async def test_last_agent_cannot_be_deactivated(agent):
    assert (await deactivate_agent(agent, agent)).json()["code"] == "last_agent"


async def test_two_agents_deactivating_each_other_leave_one(agent, second_agent):
    await asyncio.gather(
        deactivate_agent(agent, second_agent), deactivate_agent(second_agent, agent)
    )

    assert sorted([await get_role(agent), await get_role(second_agent)]) == ["agent", "guest"]


async def test_deactivated_property_ends_its_teams_access(agent, manager, villa):
    await agent.client.post(f"/partners/{villa.id}/deactivate")

    assert await get_role(manager) == "guest"


async def test_deactivated_property_loses_its_open_invitations(agent, manager, villa, guest):
    invitation = await send_invitation(manager, villa, email=guest.email)

    await agent.client.post(f"/partners/{villa.id}/deactivate")

    assert (await accept_invitation(guest, invitation)).status_code == 404


async def test_reactivated_property_restores_its_team(agent, manager, villa):
    await agent.client.post(f"/partners/{villa.id}/deactivate")

    await agent.client.post(f"/partners/{villa.id}/reactivate")

    assert await get_role(manager) == "manager"


async def test_last_manager_cannot_delete_the_account(manager):
    response = await manager.client.delete("/me")

    assert response.json()["message"].startswith("Villa Kemuning needs at least one manager")


async def test_last_manager_of_an_inactive_property_can_delete_the_account(agent, manager, villa):
    await agent.client.post(f"/partners/{villa.id}/deactivate")

    assert (await manager.client.delete("/me")).status_code == 204


async def test_last_agent_cannot_delete_the_account(agent):
    assert (await agent.client.delete("/me")).json()["code"] == "last_agent"


async def test_deleted_account_leaves_the_team(manager, staff, villa):
    await staff.client.delete("/me")

    team = (await manager.client.get(f"/properties/{villa.id}/team")).json()
    assert [member["name"] for member in team["members"]] == ["Ayu Pratiwi"]
