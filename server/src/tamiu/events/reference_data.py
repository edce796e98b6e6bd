from datetime import date, datetime, timedelta
from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from tamiu.core.clock import combine_wita
from tamiu.core.reference_data import insert_missing_rows, read_toml_file
from tamiu.events.models import Event, Recurrence
from tamiu.events.nyepi import NYEPI_DAYS, NyepiDay

# Day 0 of a Pawukon cycle.
PAWUKON_EPOCH = date(2026, 11, 1)

PROVISIONAL_NOTE = {
    "en": "The date is provisional until the government announces it.",
    "id": "Tanggal ini masih sementara sampai diumumkan pemerintah.",
}

Entry = dict[str, Any]


def build_row(import_key: str, entry: Entry, start_at: datetime, recurrence: Recurrence) -> Entry:
    return {
        "import_key": import_key,
        "title": entry["title"],
        "description": entry["description"],
        "recurrence": recurrence,
        "start_at": start_at,
        "end_at": start_at + timedelta(hours=entry["duration_hours"]),
        "location_name": entry["location_name"],
        "lat": entry.get("lat"),
        "lng": entry.get("lng"),
        "artwork": entry["artwork"],
        **read_toml_file("events", "etiquette")[entry["etiquette"]],
    }


def build_pawukon_row(key: str, entry: Entry) -> Entry:
    start_at = combine_wita(PAWUKON_EPOCH + timedelta(days=entry["day_index"]))
    return build_row(key, entry, start_at, Recurrence.PAWUKON)


def build_nyepi_row(key: str, entry: Entry, nyepi: NyepiDay) -> Entry:
    day = nyepi.day - timedelta(days=entry["days_before_nyepi"])
    start_at = combine_wita(day, entry["start_time"])
    row = build_row(f"{key}-{nyepi.day.year}", entry, start_at, Recurrence.NONE)
    if nyepi.is_provisional:
        row["description"] = {
            language: f"{text} {PROVISIONAL_NOTE[language]}"
            for language, text in entry["description"].items()
        }
    return row


def build_event_rows() -> list[Entry]:
    return [
        *(
            build_pawukon_row(key, entry)
            for key, entry in read_toml_file("events", "pawukon").items()
        ),
        *(
            build_nyepi_row(key, entry, nyepi)
            for key, entry in read_toml_file("events", "nyepi").items()
            for nyepi in NYEPI_DAYS
        ),
        *(
            build_row(key, entry, entry["start_at"], Recurrence.DAILY)
            for key, entry in read_toml_file("events", "daily").items()
        ),
    ]


async def import_events(db: AsyncSession) -> None:
    await insert_missing_rows(db, Event, build_event_rows())
