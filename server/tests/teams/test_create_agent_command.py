import asyncio

import pytest
from typer.testing import CliRunner

from tamiu.cli import cli


@pytest.fixture
def create_agent(runtime):
    async def create_agent(email, *options, typed_text=None):
        # In a thread, because the command starts its own event loop.
        return await asyncio.to_thread(
            CliRunner().invoke,
            cli,
            ["create-agent", "--name", "Nyoman Arta", "--email", email, *options],
            input=typed_text,
            env={"DATABASE_URL": runtime.settings.database_url},
        )

    return create_agent


async def test_agent_signs_in_with_the_prompted_password(create_agent, anonymous, create_client):
    await create_agent("Nyoman@Example.com", typed_text="frangipani\nfrangipani\n")

    credentials = {"email": "nyoman@example.com", "password": "frangipani"}
    token = (await anonymous.post("/auth/sign-in", json=credentials)).json()["token"]
    assert (await create_client(token).get("/me")).json()["role"] == "agent"


async def test_short_password_is_refused_by_name(create_agent):
    result = await create_agent("nyoman@example.com", "--password", "short")

    assert (result.exit_code, result.stderr.split(":")[0]) == (1, "--password")


async def test_existing_account_is_not_promoted(create_agent, guest):
    result = await create_agent(guest.email, "--password", "frangipani")

    assert result.exit_code == 1
    assert (await guest.client.get("/me")).json()["role"] == "guest"
