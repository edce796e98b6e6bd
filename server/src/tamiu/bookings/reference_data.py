"""Starting tariffs, airport zones and Nyepi closures."""

import csv
import json
from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from tamiu.bookings.closures.models import ServiceClosure
from tamiu.bookings.tariffs.models import Tariff, TransferZone
from tamiu.bookings.tariffs.schemas import TariffInput
from tamiu.core.i18n import LocalizedText
from tamiu.core.reference_data import insert_missing_rows, read_data_file
from tamiu.events.nyepi import NYEPI_DAYS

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
    entries = json.loads(read_data_file("bookings", "tariffs.json"))
    return [{"import_key": entry["key"], **dict(TariffInput(**entry))} for entry in entries]


def read_zone_rows() -> list[Row]:
    lines = read_data_file("bookings", "airport_zones.csv").splitlines()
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
    await insert_missing_rows(db, Tariff, read_tariff_rows())
    await insert_missing_rows(db, TransferZone, read_zone_rows())
    await insert_missing_rows(db, ServiceClosure, build_closure_rows())
