from dataclasses import dataclass
from datetime import date, datetime, timedelta

from sqlalchemy import ColumnElement, SQLColumnExpression, func

from tamiu.core.clock import WITA, combine_wita, get_now, get_wita_date


@dataclass(frozen=True)
class Period:
    """From `start_at` up to, but not including, `end_at`."""

    start_at: datetime
    end_at: datetime

    def contains(self, column: SQLColumnExpression[datetime]) -> ColumnElement[bool]:
        return (column >= self.start_at) & (column < self.end_at)


@dataclass(frozen=True)
class Comparison:
    first_day: date
    last_day: date
    current: Period
    previous: Period


def build_comparison(day_count: int) -> Comparison:
    """Compare the last `day_count` WITA days, today included, with as many days before them."""
    now, length = get_now(), timedelta(days=day_count)
    today = get_wita_date(now)
    end_at = combine_wita(today + timedelta(days=1))
    start_at = end_at - length
    # Today is not over, so the previous period stops at the same time of day.
    previous = Period(start_at - length, now - length)
    return Comparison(get_wita_date(start_at), today, Period(start_at, end_at), previous)


def convert_to_wita(column: SQLColumnExpression[datetime]) -> ColumnElement[datetime]:
    return func.timezone(WITA.key, column)
