"""Imports `guides/<criterion>.<language>.md`. The first heading is the title."""

from importlib.resources import files

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tamiu.compliance.criteria import list_criteria
from tamiu.core.i18n import Locale, LocalizedText
from tamiu.training.models import ModuleKind, TrainingModule

GUIDE_DURATION_MINUTES = 2


def read_guide(criterion_key: str, locale: Locale) -> tuple[str, str]:
    path = files("tamiu.training") / "guides" / f"{criterion_key}.{locale}.md"
    heading, body = path.read_text(encoding="utf-8").split("\n", 1)
    return heading.removeprefix("# "), body.strip()


async def import_guides(db: AsyncSession) -> None:
    for criterion in await list_criteria(db):
        english_title, english_body = read_guide(criterion.key, Locale.EN)
        indonesian_title, indonesian_body = read_guide(criterion.key, Locale.ID)
        await db.execute(
            insert(TrainingModule)
            .values(
                reference_key=criterion.key,
                title=LocalizedText(en=english_title, id=indonesian_title),
                kind=ModuleKind.GUIDE,
                criterion=criterion.key,
                body=LocalizedText(en=english_body, id=indonesian_body),
                duration_minutes=GUIDE_DURATION_MINUTES,
                published=True,
            )
            .on_conflict_do_nothing()
        )
