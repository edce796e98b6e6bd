import asyncio

import pytest

from tests.chat.factories import LOCATION, claim_thread, get_thread, resolve_thread, send_message
from tests.support.lists import list_items, list_notification_kinds


@pytest.fixture
async def other_agent(factory):
    return await factory.create_user("Sari Dewi", is_agent=True)


async def list_names(agent, view="open"):
    return [item["guestName"] for item in await list_items(agent, "/support-threads", view=view)]


async def test_inbox_lists_urgent_first_then_longest_waiting(factory, agent):
    for name, urgent in [("Chloé", False), ("Jisoo", False), ("Daniel", True)]:
        user = await factory.create_user(name)
        await send_message(user, user.id, urgent=urgent)

    assert await list_names(agent) == ["Daniel", "Chloé", "Jisoo"]


async def test_inbox_omits_property_threads(guest, stay, agent):
    await send_message(guest, stay.id)

    assert await list_names(agent) == []


async def test_agent_sees_the_stay_and_the_location_but_no_stay_code(guest, stay, agent):
    await send_message(guest, guest.id, "", location=LOCATION, urgent=True)

    [thread] = await list_items(agent, "/support-threads")

    assert (thread["stay"]["propertyName"], thread["stay"]["room"]) == ("Villa Kemuning", "12")
    assert thread["lastMessage"]["location"] == LOCATION
    assert thread["hasSharedLocation"] is True
    assert stay.code not in str(thread)


async def test_agent_sees_where_a_staff_member_works(staff, agent):
    await send_message(staff, staff.id)

    assert (await get_thread(agent, staff.id))["workplaceName"] == "Villa Kemuning"


async def test_urgent_flag_has_no_effect_on_a_property_thread(guest, stay):
    await send_message(guest, stay.id, urgent=True)

    assert (await get_thread(guest, stay.id))["urgent"] is False


async def test_claimed_thread_is_listed_and_counted_as_mine(guest, agent, other_agent):
    await send_message(guest, guest.id)

    await claim_thread(agent, guest.id)

    assert await list_names(agent, "mine") == ["Emma Larsen"]
    assert await list_names(other_agent, "mine") == []
    counts = (await agent.client.get("/support-threads/counts")).json()
    assert counts == {"openCount": 1, "mineCount": 1, "waitingCount": 1}


async def test_first_of_two_concurrent_claims_wins(guest, agent, other_agent):
    await send_message(guest, guest.id)

    responses = await asyncio.gather(
        claim_thread(agent, guest.id), claim_thread(other_agent, guest.id)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_agent_can_take_over_from_the_named_assignee(guest, agent, other_agent):
    await claim_thread(agent, guest.id)

    response = await claim_thread(other_agent, guest.id, expectedAssigneeId=str(agent.id))

    assert response.json()["assignee"]["name"] == "Sari Dewi"


async def test_answer_claims_an_unassigned_thread(guest, agent):
    await send_message(guest, guest.id)

    await send_message(agent, guest.id)

    assert await list_names(agent, "mine") == ["Emma Larsen"]


async def test_message_in_a_claimed_thread_notifies_only_the_assignee(guest, agent, other_agent):
    await claim_thread(agent, guest.id)

    await send_message(guest, guest.id)

    assert await list_notification_kinds(agent) == ["chat_message"]
    assert await list_notification_kinds(other_agent) == []


async def test_urgent_message_returns_a_claimed_thread_to_all_agents(guest, agent):
    await claim_thread(agent, guest.id)

    await send_message(guest, guest.id, urgent=True)

    assert (await get_thread(agent, guest.id))["assignee"] is None


async def test_closed_thread_leaves_the_open_list_and_is_no_longer_urgent(guest, agent):
    await send_message(guest, guest.id, urgent=True)

    thread = (await resolve_thread(agent, guest.id)).json()

    assert thread["urgent"] is False
    assert await list_names(agent) == []
    assert await list_names(agent, "closed") == ["Emma Larsen"]


async def test_close_is_refused_when_a_message_arrived_meanwhile(guest, agent):
    await send_message(guest, guest.id)
    await send_message(guest, guest.id, "One more thing")

    response = await resolve_thread(agent, guest.id, last_sequence=1)

    assert response.json()["code"] == "unseen_message"


async def test_guest_message_reopens_a_closed_thread(guest, agent):
    await send_message(guest, guest.id)
    await resolve_thread(agent, guest.id)

    await send_message(guest, guest.id)

    assert await list_names(agent) == ["Emma Larsen"]


async def test_claim_reopens_a_closed_thread(guest, agent):
    await send_message(guest, guest.id)
    await resolve_thread(agent, guest.id)

    await claim_thread(agent, guest.id)

    assert await list_names(agent) == ["Emma Larsen"]
