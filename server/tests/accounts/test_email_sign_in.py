import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from tamiu.accounts.models import User

ACCOUNT = {"name": "Emma Larsen", "email": "emma@example.com", "password": "correct horse"}


@pytest.fixture
async def token(anonymous):
    return (await anonymous.post("/auth/sign-up", json=ACCOUNT)).json()["token"]


async def test_sign_up_creates_a_guest(create_client, token):
    profile = (await create_client(token).get("/me")).json()

    assert (profile["name"], profile["role"], profile["memberships"]) == (
        "Emma Larsen",
        "guest",
        [],
    )


async def test_sign_up_ignores_a_requested_role(anonymous, create_client):
    reply = await anonymous.post(
        "/auth/sign-up", json={**ACCOUNT, "role": "agent", "isAgent": True}
    )

    assert (await create_client(reply.json()["token"]).get("/me")).json()["role"] == "guest"


async def test_sign_up_stores_an_argon2_hash(runtime, token):
    async with runtime.begin() as context:
        assert (await context.db.scalar(select(User.password_hash))).startswith("$argon2id$")


async def test_sign_up_returns_409_for_a_used_email_in_another_case(anonymous, token):
    response = await anonymous.post("/auth/sign-up", json={**ACCOUNT, "email": "EMMA@example.com"})

    assert (response.status_code, response.json()["code"]) == (409, "email_taken")


async def test_concurrent_sign_ups_create_one_account(anonymous):
    responses = await asyncio.gather(*(anonymous.post("/auth/sign-up", json=ACCOUNT) for _ in "ab"))

    assert sorted(response.status_code for response in responses) == [201, 409]


async def test_sign_in_accepts_the_email_as_people_type_it(anonymous, token):
    response = await anonymous.post(
        "/auth/sign-in", json={**ACCOUNT, "email": " Emma@Example.com "}
    )

    assert response.status_code == 200


async def test_sign_in_does_not_reveal_whether_the_account_exists(anonymous, token):
    wrong_password = await anonymous.post("/auth/sign-in", json={**ACCOUNT, "password": "wrong"})
    unknown = await anonymous.post("/auth/sign-in", json={**ACCOUNT, "email": "who@example.com"})

    assert wrong_password.status_code == 401
    assert wrong_password.json() == unknown.json()


async def test_sign_in_is_throttled_after_ten_failures(anonymous, token):
    for _ in range(10):
        await anonymous.post("/auth/sign-in", json={**ACCOUNT, "password": "wrong"})

    assert (await anonymous.post("/auth/sign-in", json=ACCOUNT)).status_code == 429


async def test_sign_out_revokes_the_token(create_client, token):
    await create_client(token).post("/auth/sign-out")

    assert (await create_client(token).get("/me")).status_code == 401


async def test_unused_session_expires_after_30_days(guest, clock):
    clock.shift(timedelta(days=30, minutes=1))

    assert (await guest.client.get("/me")).status_code == 401


async def test_use_renews_the_session(guest, clock):
    clock.shift(timedelta(days=20))
    await guest.client.get("/me")
    clock.shift(timedelta(days=20))

    assert (await guest.client.get("/me")).status_code == 200
