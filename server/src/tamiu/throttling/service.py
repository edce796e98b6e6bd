"""Fixed-window rate limits, counted in PostgreSQL so that all processes share them."""

from dataclasses import dataclass
from datetime import timedelta
from math import ceil

from sqlalchemy import case, delete, update
from sqlalchemy.dialects.postgresql import insert

from tamiu.context import Context
from tamiu.core.clock import get_now
from tamiu.core.errors import TooManyAttemptsError
from tamiu.core.hashing import hash_secret
from tamiu.core.i18n import LocalizedText
from tamiu.throttling.models import ThrottleCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempts: int
    window: timedelta


async def count_attempt(context: Context, limit: RateLimit, subject: object) -> None:
    """Count one attempt by `subject` (an account or an address), or raise past the limit.

    This commits, so that a refusal cannot roll the count back. Call it before any other write.
    """
    wait_time = await increment_counter(context, limit, subject)
    await context.commit()
    if wait_time:
        raise TooManyAttemptsError(describe_wait(wait_time))


async def count_write(context: Context, limit: RateLimit, subject: object) -> None:
    """Like `count_attempt`, but in the caller's transaction: a refused write does not count."""
    if wait_time := await increment_counter(context, limit, subject):
        raise TooManyAttemptsError(describe_wait(wait_time))


async def increment_counter(
    context: Context, limit: RateLimit, subject: object
) -> timedelta | None:
    """Return the time left in the window if the count is now past the limit."""
    now = get_now()
    is_expired = ThrottleCounter.expires_at <= now
    result = await context.db.execute(
        insert(ThrottleCounter)
        .values(
            key_hash=hash_key(context, limit, subject),
            attempt_count=1,
            expires_at=now + limit.window,
        )
        .on_conflict_do_update(
            index_elements=[ThrottleCounter.key_hash],
            set_={
                "attempt_count": case((is_expired, 1), else_=ThrottleCounter.attempt_count + 1),
                "expires_at": case(
                    (is_expired, now + limit.window), else_=ThrottleCounter.expires_at
                ),
            },
        )
        .returning(ThrottleCounter.attempt_count, ThrottleCounter.expires_at)
    )
    attempt_count, expires_at = result.one()
    return expires_at - now if attempt_count > limit.max_attempts else None


async def refund_attempt(context: Context, limit: RateLimit, subject: object) -> None:
    """Take back an attempt that succeeded, for a limit that counts failures only."""
    await context.db.execute(
        update(ThrottleCounter)
        .where(ThrottleCounter.key_hash == hash_key(context, limit, subject))
        .values(attempt_count=ThrottleCounter.attempt_count - 1)
    )


async def delete_expired_counters(context: Context) -> None:
    await context.db.execute(delete(ThrottleCounter).where(ThrottleCounter.expires_at < get_now()))


def hash_key(context: Context, limit: RateLimit, subject: object) -> str:
    return hash_secret(context.settings, f"{limit.name}:{subject}")


def describe_wait(duration: timedelta) -> LocalizedText:
    minutes = ceil(duration / timedelta(minutes=1))
    if minutes > 90:
        english, indonesian = f"{ceil(minutes / 60)} hours", f"{ceil(minutes / 60)} jam"
    else:
        english, indonesian = f"{minutes} min", f"{minutes} menit"
    return LocalizedText(
        en=f"Too many attempts. Try again in {english}.",
        id=f"Terlalu banyak percobaan. Coba lagi dalam {indonesian}.",
    )
