from datetime import timedelta
from uuid import uuid4

import pytest

from tamiu.core.clock import get_wita_date
from tests.compliance.factories import build_action, get_compliance, post_audit


def get_date(day_offset):
    return str(get_wita_date() + timedelta(days=day_offset))


async def test_scores_80_90_60_give_77_in_amber(agent, villa):
    audit = (await post_audit(agent, villa)).json()

    assert (audit["overall"], audit["band"]) == (77, "amber")


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"scores": {}}, "scores"),
        ({"scores": {"safety": 101}}, "scores.safety"),
        ({"scores": {"safety": -1}}, "scores.safety"),
        ({"scores": {"safety": True}}, "scores.safety"),
        ({"scores": {"view": 80}}, "scores.view"),
        ({"date": "2099-01-01"}, "date"),
        ({"actions": [build_action(dueDate="2020-01-01")]}, "actions.0.dueDate"),
    ],
)
async def test_bad_audit_is_refused_at_its_field(agent, villa, fields, expected_field):
    response = await post_audit(agent, villa, **fields)

    assert [error["field"] for error in response.json()["fields"]] == [expected_field]


async def test_replayed_audit_is_recorded_once(agent, villa):
    client_id = str(uuid4())
    for _ in range(2):
        await post_audit(agent, villa, clientId=client_id)

    assert len((await get_compliance(agent, villa))["audits"]) == 1


async def test_client_id_with_other_scores_gets_409(agent, villa):
    client_id = str(uuid4())
    await post_audit(agent, villa, clientId=client_id)

    response = await post_audit(agent, villa, clientId=client_id, scores={"safety": 1})

    assert response.status_code == 409


async def test_audit_with_the_latest_date_is_current(agent, manager, villa):
    await post_audit(agent, villa)
    await post_audit(agent, villa, date=get_date(-10), scores={"safety": 10})

    compliance = await get_compliance(manager, villa)

    assert [audit["overall"] for audit in compliance["audits"]] == [77, 10]
    assert compliance["pointsToNextBand"] == 8


async def test_manager_ticks_off_an_action(agent, manager, villa):
    await post_audit(agent, villa, actions=[build_action()])
    [action] = (await get_compliance(manager, villa))["actions"]

    await manager.client.put(
        f"/properties/{villa.id}/improvement-actions/{action['id']}", json={"done": True}
    )

    assert (await get_compliance(manager, villa))["actions"][0]["doneByName"] == manager.name


async def test_action_of_another_property_is_not_found(factory, agent, manager, villa):
    hotel = await factory.create_property("Pantai Biru Hotel")
    await post_audit(agent, hotel, actions=[build_action()])
    [action] = (await get_compliance(agent, hotel))["actions"]

    response = await manager.client.put(
        f"/properties/{villa.id}/improvement-actions/{action['id']}", json={"done": True}
    )

    assert response.status_code == 404


async def test_open_action_outlives_the_next_audit(agent, villa):
    await post_audit(agent, villa, actions=[build_action()])
    await post_audit(agent, villa)

    assert len((await get_compliance(agent, villa))["actions"]) == 1


async def test_summaries_rank_by_score_and_mark_due_audits(factory, agent, villa):
    await factory.create_property("Never audited")
    hotel = await factory.create_property("Audited long ago")
    await post_audit(agent, villa)
    await post_audit(agent, hotel, date=get_date(-90), scores={"safety": 95})

    summaries = (await agent.client.get("/compliance-summaries")).json()["items"]

    assert [(row["overall"], row["isAuditDue"]) for row in summaries] == [
        (95, True),
        (77, False),
        (None, True),
    ]


async def test_client_id_with_another_action_gets_409(agent, villa):
    client_id = str(uuid4())
    await post_audit(agent, villa, clientId=client_id)

    response = await post_audit(agent, villa, clientId=client_id, actions=[build_action()])

    assert response.status_code == 409
