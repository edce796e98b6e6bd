"""The server clock. Every rule reads it here, never from PostgreSQL's now()."""

from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo

WITA = ZoneInfo("Asia/Makassar")


def get_now() -> datetime:
    return datetime.now(UTC)


def get_wita_date(instant: datetime | None = None) -> date:
    """Return the date in Bali at `instant`, by default now."""
    return (instant or get_now()).astimezone(WITA).date()


def combine_wita(day: date, time_of_day: time = time.min) -> datetime:
    """Return the instant at which clocks in Bali show `time_of_day` on `day`."""
    return datetime.combine(day, time_of_day, WITA).astimezone(UTC)
