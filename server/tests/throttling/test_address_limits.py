"""The limits that everyone behind one IP address shares."""

from datetime import timedelta

import pytest
from sqlalchemy import select

from tamiu.accounts.codes import ADDRESS_LIMIT
from tamiu.accounts.service import SIGN_IN_ADDRESS_LIMIT, SIGN_UP_ADDRESS_LIMIT
from tamiu.core.clock import get_now
from tamiu.stays.membership import ADDRESS_CODE_LIMIT
from tamiu.throttling.models import ThrottleCounter
from tamiu.throttling.service import delete_expired_counters, hash_key

# What httpx's ASGI transport reports as the client.
CLIENT_ADDRESS = "127.0.0.1"
ACCOUNT = {"name": "Emma Larsen", "email": "emma@example.com", "password": "correct horse"}


async def store_counter(runtime, limit, attempt_count):
    async with runtime.begin() as context:
        context.db.add(
            ThrottleCounter(
                key_hash=hash_key(context, limit, CLIENT_ADDRESS),
                attempt_count=attempt_count,
                expires_at=get_now() + limit.window,
            )
        )


@pytest.mark.parametrize(
    ("path", "body", "limit", "allowed_count"),
    [
        ("/auth/sign-up", ACCOUNT, SIGN_UP_ADDRESS_LIMIT, 300),
        ("/auth/sign-in", ACCOUNT, SIGN_IN_ADDRESS_LIMIT, 100),
        ("/auth/phone-codes", {"phone": "+6281234567890"}, ADDRESS_LIMIT, 100),
        ("/stays/lookup", {"code": "222222"}, ADDRESS_CODE_LIMIT, 100),
    ],
)
@pytest.mark.parametrize("is_used_up", [False, True])
async def test_address_gets_429_only_past_its_limit(
    runtime, guest, path, body, limit, allowed_count, is_used_up
):
    await store_counter(runtime, limit, allowed_count if is_used_up else allowed_count - 1)

    response = await guest.client.post(path, json=body)

    assert (response.status_code == 429) is is_used_up


async def test_only_expired_counters_are_deleted(runtime, run_job, clock):
    await store_counter(runtime, SIGN_IN_ADDRESS_LIMIT, 1)
    await store_counter(runtime, SIGN_UP_ADDRESS_LIMIT, 2)
    clock.shift(timedelta(minutes=16))

    await run_job(delete_expired_counters)

    async with runtime.begin() as context:
        assert list(await context.db.scalars(select(ThrottleCounter.attempt_count))) == [2]
