"""The production entry on an empty database, driven only by the `tamiu` command and the API."""

import asyncio
import os
from datetime import timedelta
from uuid import uuid4

from dev.deployment import start_deployment
from dev.server_process import TAMIU_COMMAND, build_environment
from tamiu.core.clock import get_wita_date
from tests.invitations.factories import INVITED_EMAIL
from tests.partners.factories import build_partner

AGENT_EMAIL = "nyoman@example.com"
PASSWORD = "frangipani"


async def post_json(client, path, **body):
    response = await client.post(path, json=body)
    assert response.is_success, response.text
    return response.json()


async def start_session(deployment, path, **body):
    session = await post_json(deployment.create_client(), path, password=PASSWORD, **body)
    return deployment.create_client(session["token"])


async def run_create_agent(deployment):
    process = await asyncio.create_subprocess_exec(
        TAMIU_COMMAND,
        *("create-agent", "--name", "Nyoman", "--email", AGENT_EMAIL, "--password", PASSWORD),
        env=os.environ | build_environment(deployment.runtime.settings),
    )
    assert await process.wait() == 0


async def test_empty_database_reaches_a_completed_order():
    async with start_deployment() as deployment:
        await run_create_agent(deployment)
        agent = await start_session(deployment, "/auth/sign-in", email=AGENT_EMAIL)
        property_id = (await post_json(agent, "/partners", **build_partner()))["id"]
        invitation = await post_json(
            agent, "/invitations", email=INVITED_EMAIL, role="manager", propertyId=property_id
        )

        manager = await start_session(
            deployment, "/invitations/sign-up", token=invitation["token"], name="Kadek"
        )
        item = await post_json(
            manager,
            f"/properties/{property_id}/catalog-items",
            category="food",
            name={"en": "Nasi Goreng"},
            priceIdr=45_000,
        )
        stay = await post_json(
            manager,
            f"/properties/{property_id}/stays",
            room="12",
            guestName="Emma Larsen",
            checkIn=str(get_wita_date()),
            checkOut=str(get_wita_date() + timedelta(days=2)),
        )

        guest = await start_session(
            deployment, "/auth/sign-up", name="Emma", email="emma@example.com"
        )
        await post_json(guest, "/stays/join", code=stay["code"])
        order = await post_json(
            guest,
            "/service-requests",
            clientId=str(uuid4()),
            stayId=stay["id"],
            category="food",
            items=[{"itemId": item["id"], "qty": 2}],
        )
        for status in ("accepted", "completed"):
            await post_json(manager, f"/service-requests/{order['id']}/transitions", status=status)

        order = (await guest.get(f"/service-requests/{order['id']}")).json()
        assert (order["status"], order["totalIdr"]) == ("completed", 90_000)
