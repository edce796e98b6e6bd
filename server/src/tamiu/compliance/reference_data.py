from sqlalchemy.ext.asyncio import AsyncSession

from tamiu.compliance.models import Criterion
from tamiu.core.reference_data import insert_missing_rows, read_toml_file


async def import_criteria(db: AsyncSession) -> None:
    rows = [
        {"key": key, "position": position, **texts}
        for position, (key, texts) in enumerate(read_toml_file("compliance", "criteria").items())
    ]
    await insert_missing_rows(db, Criterion, rows)
