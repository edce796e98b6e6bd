"""Imports `data/<criterion>.<language>.md`. The first heading is the title."""

from sqlalchemy.ext.asyncio import AsyncSession

from tamiu.compliance.criteria import list_criteria
from tamiu.core.i18n import Locale, LocalizedText
from tamiu.core.reference_data import insert_missing_rows, read_data_file
from tamiu.training.models import ModuleKind, TrainingModule

GUIDE_DURATION_MINUTES = 2


def read_guide(criterion_key: str, locale: Locale) -> tuple[str, str]:
    heading, body = read_data_file("training", f"{criterion_key}.{locale}.md").split("\n", 1)
    return heading.removeprefix("# "), body.strip()


def build_guide_row(criterion_key: str) -> dict[str, object]:
    english_title, english_body = read_guide(criterion_key, Locale.EN)
    indonesian_title, indonesian_body = read_guide(criterion_key, Locale.ID)
    return {
        "import_key": criterion_key,
        "title": LocalizedText(en=english_title, id=indonesian_title),
        "kind": ModuleKind.GUIDE,
        "criterion": criterion_key,
        "body": LocalizedText(en=english_body, id=indonesian_body),
        "duration_minutes": GUIDE_DURATION_MINUTES,
        "published": True,
    }


async def import_guides(db: AsyncSession) -> None:
    rows = [build_guide_row(criterion.key) for criterion in await list_criteria(db)]
    await insert_missing_rows(db, TrainingModule, rows)
