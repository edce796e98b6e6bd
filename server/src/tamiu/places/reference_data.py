import tomllib
from pathlib import Path
from typing import Any

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tamiu.places.models import Place, PlaceCategory, PlaceSource

DATA_DIRECTORY = Path(__file__).parent / "data"


def read_data_file(name: str) -> dict[str, Any]:
    return tomllib.loads((DATA_DIRECTORY / f"{name}.toml").read_text(encoding="utf-8"))


def build_place_rows() -> list[dict[str, Any]]:
    """Each category has a file, whose `hours` and `etiquette` values are keys of notes.toml."""
    notes = read_data_file("notes")
    return [
        {
            **entry,
            "category": category,
            "hours": notes["hours"][entry["hours"]],
            "etiquette": notes["etiquette"][entry["etiquette"]],
            "source": PlaceSource.EXTERNAL,
            "external_id": external_id,
        }
        for category in PlaceCategory
        for external_id, entry in read_data_file(category).items()
    ]


async def import_places(db: AsyncSession) -> None:
    statement = insert(Place).on_conflict_do_nothing(index_elements=[Place.external_id])
    await db.execute(statement, build_place_rows())
