import tomllib
from datetime import date, datetime, timedelta
from pathlib import Path
from typing import Any

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tamiu.core.clock import combine_wita
from tamiu.events.models import Event, Recurrence
from tamiu.events.nyepi import NYEPI_DAYS, NyepiDay

DATA_DIRECTORY = Path(__file__).parent / "data"

# Day 0 of a Pawukon cycle.
PAWUKON_EPOCH = date(2026, 11, 1)

PROVISIONAL_NOTE = {
    "en": "The date is provisional until the government announces it.",
    "id": "Tanggal ini masih sementara sampai diumumkan pemerintah.",
}

Entry = dict[str, Any]


def read_entries(name: str) -> dict[str, Entry]:
    return tomllib.loads((DATA_DIRECTORY / f"{name}.toml").read_text(encoding="utf-8"))


def build_row(external_id: str, entry: Entry, start_at: datetime, recurrence: Recurrence) -> Entry:
    return {
        "external_id": external_id,
        "title": entry["title"],
        "description": entry["description"],
        "recurrence": recurrence,
        "start_at": start_at,
        "end_at": start_at + timedelta(hours=entry["duration_hours"]),
        "location_name": entry["location_name"],
        "lat": entry.get("lat"),
        "lng": entry.get("lng"),
        "artwork": entry["artwork"],
        **read_entries("etiquette")[entry["etiquette"]],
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
        *(build_pawukon_row(key, entry) for key, entry in read_entries("pawukon").items()),
        *(
            build_nyepi_row(key, entry, nyepi)
            for key, entry in read_entries("nyepi").items()
            for nyepi in NYEPI_DAYS
        ),
        *(
            build_row(key, entry, entry["start_at"], Recurrence.DAILY)
            for key, entry in read_entries("daily").items()
        ),
    ]


async def import_events(db: AsyncSession) -> None:
    statement = insert(Event).on_conflict_do_nothing(index_elements=[Event.external_id])
    await db.execute(statement, build_event_rows())
