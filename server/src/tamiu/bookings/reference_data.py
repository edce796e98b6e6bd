"""Starting tariffs, airport zones and Nyepi closures. Rows that exist are left as they are."""

import csv
import json
from importlib.resources import files
from typing import Any

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tamiu.bookings.closures.models import ServiceClosure
from tamiu.bookings.tariffs.models import Tariff, TransferZone
from tamiu.bookings.tariffs.schemas import TariffInput
from tamiu.core.i18n import LocalizedText
from tamiu.events.nyepi import NYEPI_DAYS

DATA_DIRECTORY = files("tamiu.bookings") / "data"

NYEPI_NAME = LocalizedText(en="Nyepi", id="Nyepi")
NYEPI_DESCRIPTION = LocalizedText(
    en="On the Day of Silence the airport, roads and ferries close. Everyone stays in, with "
    "lights and noise low, and mobile data may be off. Hospitals stay open.",
    id="Pada Hari Raya Nyepi bandara, jalan, dan penyeberangan ditutup. Semua orang tetap di "
    "dalam, tanpa lampu terang dan suara keras, dan data seluler bisa mati. Rumah sakit tetap "
    "buka.",
)

Row = dict[str, Any]


def read_tariff_rows() -> list[Row]:
    entries = json.loads((DATA_DIRECTORY / "tariffs.json").read_text(encoding="utf-8"))
    return [{"import_key": entry["key"], **dict(TariffInput(**entry))} for entry in entries]


def read_zone_rows() -> list[Row]:
    lines = (DATA_DIRECTORY / "airport_zones.csv").read_text(encoding="utf-8").splitlines()
    return [
        {
            "import_key": entry["zone"],
            "name": entry["zone"],
            "lat": float(entry["lat"]),
            "lng": float(entry["lng"]),
            "road_km": int(entry["road_km"]),
            "min_duration_minutes": int(entry["min_duration_minutes"]),
            "max_duration_minutes": int(entry["max_duration_minutes"]),
            "car_price_idr": int(entry["price_idr"]),
        }
        for entry in csv.DictReader(lines)
    ]


def build_closure_rows() -> list[Row]:
    return [
        {
            "import_key": f"nyepi-{nyepi.day.year}",
            "name": NYEPI_NAME,
            "description": NYEPI_DESCRIPTION,
            "start_at": nyepi.start_at,
            "end_at": nyepi.end_at,
        }
        for nyepi in NYEPI_DAYS
    ]


async def import_travel_data(db: AsyncSession) -> None:
    await db.execute(insert(Tariff).on_conflict_do_nothing(), read_tariff_rows())
    await db.execute(insert(TransferZone).on_conflict_do_nothing(), read_zone_rows())
    await db.execute(insert(ServiceClosure).on_conflict_do_nothing(), build_closure_rows())
