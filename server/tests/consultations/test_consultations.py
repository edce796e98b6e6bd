from datetime import timedelta
from uuid import uuid4

import pytest

from tests.consultations.factories import build_request, request_consultation
from tests.support.lists import list_items, list_notification_titles


@pytest.fixture
async def consultation(agent, manager, villa):
    return await request_consultation(manager, villa)


async def move_consultation(actor, consultation, status, **fields):
    path = f"/consultations/{consultation['id']}/transitions"
    return await actor.client.post(path, json={"status": status, **fields})


async def test_request_notifies_the_agents(agent, consultation):
    assert await list_notification_titles(agent) == ["Consultation requested"]


async def test_scheduling_notifies_the_manager(agent, manager, consultation):
    await move_consultation(agent, consultation, "scheduled")

    assert await list_notification_titles(manager) == ["Consultation scheduled"]


async def test_scheduling_defaults_to_the_requested_slot(agent, consultation):
    scheduled = (await move_consultation(agent, consultation, "scheduled")).json()

    assert scheduled["scheduledAt"] == consultation["requestedSlot"]


async def test_past_slot_is_refused_at_its_field(manager, villa):
    reply = await request_consultation(manager, villa, requestedSlot="2020-01-01T00:00:00Z")

    assert reply["fields"][0]["field"] == "requestedSlot"


async def test_manager_cannot_schedule(manager, consultation):
    assert (await move_consultation(manager, consultation, "scheduled")).status_code == 403


async def test_cancelled_consultation_cannot_be_completed(agent, manager, consultation):
    await move_consultation(manager, consultation, "cancelled")

    assert (await move_consultation(agent, consultation, "done")).status_code == 409


async def test_replay_returns_the_original(manager, villa):
    request = build_request(clientId=str(uuid4()))

    replies = [await request_consultation(manager, villa, **request) for _ in range(2)]

    assert replies[0] == replies[1]


async def test_agent_filters_by_status(agent, consultation):
    response = await agent.client.get("/consultations", params={"status": "scheduled"})

    assert response.json()["items"] == []


async def test_deactivating_its_agent_makes_a_consultation_requested_again(
    factory, agent, consultation
):
    other_agent = await factory.create_user(is_agent=True)
    await move_consultation(agent, consultation, "scheduled", note="Call me on 0812")

    await other_agent.client.post(f"/agents/{agent.id}/deactivate")

    assert (await other_agent.client.get("/consultations")).json()["items"] == [consultation]


async def test_replay_after_the_slot_has_passed_returns_the_original(manager, villa, clock):
    body = build_request(clientId=str(uuid4()))
    original = await request_consultation(manager, villa, **body)
    clock.shift(timedelta(days=3))

    assert await request_consultation(manager, villa, **body) == original


async def test_deleting_an_agents_account_erases_their_note(
    factory, agent, manager, villa, consultation
):
    await factory.create_user(is_agent=True)
    await move_consultation(agent, consultation, "scheduled", note="Call me on 0812 3456 7890")
    await move_consultation(agent, consultation, "done")

    await agent.client.delete("/me")

    [listed] = await list_items(manager, f"/properties/{villa.id}/consultations")
    assert listed["note"] == ""
