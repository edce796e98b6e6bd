from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from tamiu.core.reference_data import insert_missing_rows, read_toml_file
from tamiu.places.models import Place, PlaceCategory, PlaceSource


def build_place_rows() -> list[dict[str, Any]]:
    """Each category has a file, whose `hours` and `etiquette` values are keys of notes.toml."""
    notes = read_toml_file("places", "notes")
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
        for external_id, entry in read_toml_file("places", category).items()
    ]


async def import_places(db: AsyncSession) -> None:
    await insert_missing_rows(db, Place, build_place_rows())
