import re
from datetime import date, datetime
from enum import StrEnum

from pydantic import BaseModel, ConfigDict

from tamiu.core.clock import WITA

MONTH_NAMES = [
    ("January", "Januari"),
    ("February", "Februari"),
    ("March", "Maret"),
    ("April", "April"),
    ("May", "Mei"),
    ("June", "Juni"),
    ("July", "Juli"),
    ("August", "Agustus"),
    ("September", "September"),
    ("October", "Oktober"),
    ("November", "November"),
    ("December", "Desember"),
]


class Locale(StrEnum):
    EN = "en"
    ID = "id"


class LocalizedText(BaseModel):
    """Text in both languages. A missing translation is an empty string."""

    model_config = ConfigDict(frozen=True, from_attributes=True)

    en: str
    id: str

    def translate(self, locale: Locale) -> str:
        return (self.id or self.en) if locale is Locale.ID else (self.en or self.id)


def parse_accept_language(header: str | None) -> Locale:
    # "in" is Android's legacy code for Indonesian.
    is_indonesian = re.match(r"\s*(id|in)(?![a-z])", header or "", re.IGNORECASE)
    return Locale.ID if is_indonesian else Locale.EN


def format_rupiah(amount_idr: int) -> LocalizedText:
    digits = f"{amount_idr:,}"
    return LocalizedText(en=f"{digits} IDR", id=f"Rp {digits.replace(',', '.')}")


def format_month(day: date) -> LocalizedText:
    english, indonesian = MONTH_NAMES[day.month - 1]
    return LocalizedText(en=f"{english} {day.year}", id=f"{indonesian} {day.year}")


def format_date(day: date) -> LocalizedText:
    month = format_month(day)
    return LocalizedText(en=f"{day.day} {month.en}", id=f"{day.day} {month.id}")


def format_wita_time(instant: datetime) -> str:
    return f"{instant.astimezone(WITA):%H:%M} WITA"


def format_wita_date_time(instant: datetime) -> LocalizedText:
    day, time_of_day = format_date(instant.astimezone(WITA).date()), format_wita_time(instant)
    return LocalizedText(en=f"{day.en}, {time_of_day}", id=f"{day.id}, {time_of_day}")
