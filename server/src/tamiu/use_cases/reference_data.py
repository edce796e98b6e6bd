from collections.abc import Awaitable, Callable

from sqlalchemy.ext.asyncio import AsyncSession

# Each importer inserts only the rows that are missing, so agents' edits are kept.
IMPORTERS: list[Callable[[AsyncSession], Awaitable[None]]] = []


async def import_reference_data(db: AsyncSession) -> None:
    for run_importer in IMPORTERS:
        await run_importer(db)
