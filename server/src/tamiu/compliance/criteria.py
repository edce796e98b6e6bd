from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tamiu.compliance.models import Criterion
from tamiu.core.errors import InvalidFieldsError
from tamiu.core.i18n import LocalizedText

UNKNOWN_CRITERION = LocalizedText(
    en="Choose a criterion of the service standard.", id="Pilih kriteria dari standar layanan."
)


async def list_criteria(db: AsyncSession) -> list[Criterion]:
    return list(await db.scalars(select(Criterion).order_by(Criterion.position)))


async def require_criteria(db: AsyncSession, keys_by_field: dict[str, str]) -> None:
    known_keys = set(await db.scalars(select(Criterion.key)))
    unknown_fields = [field for field, key in keys_by_field.items() if key not in known_keys]
    if unknown_fields:
        raise InvalidFieldsError(dict.fromkeys(unknown_fields, UNKNOWN_CRITERION))
