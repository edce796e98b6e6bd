"""Single-use 6-digit codes, for phone sign-in and password reset."""

import secrets
from datetime import timedelta

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert

from tamiu.accounts.models import VerificationCode
from tamiu.context import Context
from tamiu.core.clock import get_now
from tamiu.core.errors import InvalidFieldsError
from tamiu.core.hashing import hash_secret
from tamiu.core.i18n import LocalizedText
from tamiu.throttling.service import RateLimit, count_attempt

CODE_LIFETIME_MINUTES = 10
MAX_CODE_ATTEMPTS = 5
RESEND_LIMIT = RateLimit("code_resend", max_attempts=1, window=timedelta(seconds=60))
DAILY_LIMIT = RateLimit("code_daily", max_attempts=5, window=timedelta(days=1))
ADDRESS_LIMIT = RateLimit("code_address", max_attempts=100, window=timedelta(hours=1))

INVALID_CODE = LocalizedText(
    en="This code is wrong or has expired. Check it, or ask for a new one.",
    id="Kode ini salah atau sudah kedaluwarsa. Periksa, atau minta kode baru.",
)


async def throttle_code_request(context: Context, auth_id: str, client_address: str) -> None:
    await count_attempt(context, ADDRESS_LIMIT, client_address)
    await count_attempt(context, RESEND_LIMIT, auth_id)
    await count_attempt(context, DAILY_LIMIT, auth_id)


async def issue_code(context: Context, auth_id: str) -> str:
    """Return a new code for `auth_id`, which replaces any earlier one."""
    code = f"{secrets.randbelow(1_000_000):06}"
    values = {
        "code_hash": hash_secret(context.settings, f"{auth_id}:{code}"),
        "attempt_count": 0,
        "expires_at": get_now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    await context.db.execute(
        insert(VerificationCode)
        .values(auth_id_hash=hash_secret(context.settings, auth_id), **values)
        .on_conflict_do_update(index_elements=[VerificationCode.auth_id_hash], set_=values)
    )
    return code


async def consume_code(context: Context, auth_id: str, code: str) -> None:
    """Delete the matching code, or count a failed attempt and raise."""
    is_usable = (
        VerificationCode.auth_id_hash == hash_secret(context.settings, auth_id),
        VerificationCode.expires_at > get_now(),
        VerificationCode.attempt_count < MAX_CODE_ATTEMPTS,
    )
    # The update locks the row, so concurrent guesses are counted one by one.
    code_hash = await context.db.scalar(
        update(VerificationCode)
        .where(*is_usable)
        .values(attempt_count=VerificationCode.attempt_count + 1)
        .returning(VerificationCode.code_hash)
    )
    if code_hash != hash_secret(context.settings, f"{auth_id}:{code}"):
        # Like a rate limit, the count must survive the refusal.
        await context.commit()
        raise InvalidFieldsError({"code": INVALID_CODE})
    await context.db.execute(delete(VerificationCode).where(is_usable[0]))


async def delete_expired_codes(context: Context) -> None:
    await context.db.execute(
        delete(VerificationCode).where(VerificationCode.expires_at < get_now())
    )
