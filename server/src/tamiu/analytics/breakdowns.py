"""Counts per category, channel, hour, tag and item, each beside that of the previous period."""

from collections.abc import Iterable
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, column, func, select, true
from sqlalchemy.dialects.postgresql import JSONB, aggregate_order_by

from tamiu.analytics.periods import Comparison
from tamiu.analytics.schemas import ComparedCountReply, TopItemReply
from tamiu.context import Context
from tamiu.ratings.models import Rating
from tamiu.service_requests.models import RequestStatus, ServiceRequest

TOP_ITEM_COUNT = 10

ReplyT = TypeVar("ReplyT", bound=ComparedCountReply)
CountedModel = type[ServiceRequest] | type[Rating]


def select_compared_counts(
    model: CountedModel, property_id: UUID, comparison: Comparison
) -> Select[int, int]:
    return select(
        func.count().filter(comparison.current.contains(model.created_at)).label("count"),
        func.count().filter(comparison.previous.contains(model.created_at)).label("previous_count"),
    ).where(model.property_id == property_id, model.created_at >= comparison.previous.start_at)


async def count_by_key(
    context: Context,
    counts: Select[int, int],
    reply_type: type[ReplyT],
    key: SQLColumnExpression[Any],
    key_values: Iterable[object],
) -> list[ReplyT]:
    """Return one reply for each of `key_values`. The name of `key` is a field of `reply_type`."""
    rows = await context.db.execute(counts.add_columns(key).group_by(key))
    key_name = list(rows.keys())[-1]
    counts_by_key = {value: (count, previous_count) for count, previous_count, value in rows}
    replies = []
    for value in key_values:
        count, previous_count = counts_by_key.get(value, (0, 0))
        replies.append(reply_type(count=count, previous_count=previous_count, **{key_name: value}))
    return replies


async def list_top_items(
    context: Context, property_id: UUID, comparison: Comparison
) -> list[TopItemReply]:
    lines = func.jsonb_array_elements(ServiceRequest.items).table_valued(column("value", JSONB))
    item_id = lines.c.value["itemId"].astext
    newest_first = aggregate_order_by(lines.c.value, ServiceRequest.created_at.desc())
    latest_line = func.array_agg(newest_first)[1]
    counts = select_compared_counts(ServiceRequest, property_id, comparison)
    current_count = counts.selected_columns["count"]
    rows = await context.db.execute(
        counts.add_columns(latest_line.label("line"))
        .join_from(ServiceRequest, lines, true())
        .where(ServiceRequest.status.not_in([RequestStatus.CANCELLED, RequestStatus.REJECTED]))
        .group_by(item_id)
        .having(current_count > 0)
        .order_by(current_count.desc(), item_id)
        .limit(TOP_ITEM_COUNT)
    )
    return list(map(TopItemReply.model_validate, rows.mappings()))
