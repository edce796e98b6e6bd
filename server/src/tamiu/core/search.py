from typing import Annotated

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, or_, true

from tamiu.core.schemas import TextLimits

SearchText = Annotated[str, TextLimits(80)]


def match_words(search: str, *columns: SQLColumnExpression[str]) -> ColumnElement[bool]:
    """Match when each word of `search` is in one of `columns`, in any case and order."""
    conditions = [
        or_(*(column.icontains(word, autoescape=True) for column in columns))
        for word in search.split()
    ]
    return and_(true(), *conditions)
