"""Nyepi follows the lunar Saka calendar, so its dates are a table rather than a rule."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta

from tamiu.core.clock import combine_wita


@dataclass(frozen=True)
class NyepiDay:
    """The island closes from 06:00 on `day` until 06:00 the next day."""

    day: date
    # True until the government has announced the date.
    is_provisional: bool

    @property
    def start_at(self) -> datetime:
        return combine_wita(self.day, time(6))

    @property
    def end_at(self) -> datetime:
        return self.start_at + timedelta(days=1)


NYEPI_DAYS = (
    NyepiDay(date(2027, 3, 8), is_provisional=False),
    NyepiDay(date(2028, 3, 26), is_provisional=True),
    NyepiDay(date(2029, 3, 15), is_provisional=True),
    NyepiDay(date(2030, 3, 5), is_provisional=True),
)
