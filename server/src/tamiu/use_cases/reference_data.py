from collections.abc import Awaitable, Callable

from sqlalchemy.ext.asyncio import AsyncSession

from tamiu.bookings.reference_data import import_travel_data
from tamiu.compliance.reference_data import import_criteria
from tamiu.events.reference_data import import_events
from tamiu.places.reference_data import import_places
from tamiu.providers.reference_data import import_hospitals
from tamiu.training.reference_data import import_guides

# Each importer inserts only the rows that are missing, so agents' edits are kept.
IMPORTERS: list[Callable[[AsyncSession], Awaitable[None]]] = [
    import_hospitals,
    import_places,
    import_events,
    import_travel_data,
    import_criteria,
    import_guides,
]


async def import_reference_data(db: AsyncSession) -> None:
    for run_importer in IMPORTERS:
        await run_importer(db)
