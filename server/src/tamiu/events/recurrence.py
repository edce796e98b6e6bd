"""Computes when an event occurs. Bali has no daylight saving, so a day is always 24 hours."""

from collections.abc import Iterator
from datetime import datetime, timedelta
from itertools import count

from tamiu.events.models import Event, Recurrence
from tamiu.events.nyepi import NYEPI_DAYS

PAWUKON_CYCLE = timedelta(days=210)
PERIOD_BY_RECURRENCE = {Recurrence.DAILY: timedelta(days=1), Recurrence.PAWUKON: PAWUKON_CYCLE}


def is_during_nyepi(instant: datetime) -> bool:
    return any(nyepi.start_at <= instant < nyepi.end_at for nyepi in NYEPI_DAYS)


def iterate_starts(event: Event, ending_after: datetime) -> Iterator[datetime]:
    """Yield, in order, the start of each occurrence that ends after `ending_after`."""
    if event.recurrence is Recurrence.NONE:
        if event.end_at > ending_after:
            yield event.start_at
        return
    period = PERIOD_BY_RECURRENCE[event.recurrence]
    first_index = (ending_after - event.end_at) // period + 1
    if event.recurrence is Recurrence.PAWUKON:
        yield from (event.start_at + index * period for index in count(first_index))
    else:
        starts = (event.start_at + index * period for index in count(max(first_index, 0)))
        yield from (start_at for start_at in starts if not is_during_nyepi(start_at))
