import re
from datetime import timedelta

import pytest

from tamiu.notifications.jobs import send_due_emails


@pytest.fixture
async def reset(anonymous, guest, run_job, sent_emails):
    await anonymous.post("/auth/password-reset-codes", json={"email": guest.email})
    await run_job(send_due_emails)
    code = re.search(r"\d{6}", sent_emails[0].text).group()
    return {"email": guest.email, "code": code, "password": "a new password"}


async def test_reset_sets_the_new_password(anonymous, reset):
    await anonymous.post("/auth/password-reset", json=reset)

    assert (await anonymous.post("/auth/sign-in", json=reset)).status_code == 200


async def test_reset_revokes_other_sessions(anonymous, guest, reset):
    await anonymous.post("/auth/password-reset", json=reset)

    assert (await guest.client.get("/me")).status_code == 401


async def test_reset_with_a_wrong_code_names_the_field(anonymous, reset):
    response = await anonymous.post("/auth/password-reset", json={**reset, "code": "1"})

    assert response.json()["fields"][0]["field"] == "code"


async def test_unknown_address_gets_the_same_reply_and_no_email(anonymous, run_job, sent_emails):
    response = await anonymous.post("/auth/password-reset-codes", json={"email": "x@example.com"})
    await run_job(send_due_emails)

    assert (response.status_code, sent_emails) == (204, [])


async def test_address_gets_at_most_five_reset_codes_a_day(anonymous, guest, clock):
    statuses = []
    for _ in range(6):
        response = await anonymous.post("/auth/password-reset-codes", json={"email": guest.email})
        statuses.append(response.status_code)
        clock.shift(timedelta(minutes=2))

    assert statuses == [204] * 5 + [429]
