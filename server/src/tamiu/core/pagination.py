"""Keyset pagination over a timestamp and an id."""

from collections.abc import Callable, Sequence
from datetime import datetime
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from pydantic import AfterValidator, ConfigDict, Field, TypeAdapter
from sqlalchemy import Select, SQLColumnExpression, tuple_

from tamiu.core.schemas import ApiModel, Instant

ItemT = TypeVar("ItemT")
SelectT = TypeVar("SelectT", bound=Select[*tuple[Any, ...]])

SortKey = tuple[datetime, UUID]
SORT_KEY_ADAPTER: TypeAdapter[SortKey] = TypeAdapter(tuple[Instant, UUID])


def parse_cursor(cursor: str) -> SortKey:
    return SORT_KEY_ADAPTER.validate_python(cursor.split("_"))


def validate_cursor(cursor: str) -> str:
    parse_cursor(cursor)
    return cursor


class PageQuery(ApiModel):
    """Query parameters of a list. Subclass it to add filters."""

    model_config = ConfigDict(frozen=True)

    cursor: Annotated[str, Field(max_length=80), AfterValidator(validate_cursor)] | None = None
    limit: int = Field(default=50, ge=1, le=200)


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def paginate(
    statement: SelectT,
    query: PageQuery,
    timestamp_column: SQLColumnExpression[datetime | None],
    id_column: SQLColumnExpression[UUID],
    *,
    descending: bool = True,
) -> SelectT:
    """Order and limit `statement`. It selects one extra row, which `build_page` removes."""
    columns = (timestamp_column, id_column)
    if query.cursor:
        sort_key, last_key = tuple_(*columns), parse_cursor(query.cursor)
        statement = statement.where(sort_key < last_key if descending else sort_key > last_key)
    ordering = [column.desc() if descending else column.asc() for column in columns]
    return statement.order_by(*ordering).limit(query.limit + 1)


def build_page(
    items: Sequence[ItemT], query: PageQuery, get_sort_key: Callable[[ItemT], SortKey]
) -> Page[ItemT]:
    if len(items) <= query.limit:
        return build_single_page(items)
    timestamp, last_id = get_sort_key(items[query.limit - 1])
    cursor = f"{timestamp.isoformat().replace('+00:00', 'Z')}_{last_id}"
    return Page(items=list(items[: query.limit]), next_cursor=cursor)


def build_single_page(items: Sequence[ItemT]) -> Page[ItemT]:
    """Wrap a list whose size is bounded by a stated limit."""
    return Page(items=list(items), next_cursor=None)
