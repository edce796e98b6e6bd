"""Loads everything that a new request depends on with one statement, and prices its lines."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import Row, Uuid, any_, bindparam, select
from sqlalchemy.dialects.postgresql import ARRAY

from tamiu.catalog.models import CatalogItem, ServiceHours
from tamiu.catalog.service import build_item_photo
from tamiu.properties.models import Property
from tamiu.service_requests.errors import ItemSoldOutError, ItemUnavailableError
from tamiu.service_requests.schemas import RequestLineInput, RequestLineReply
from tamiu.stays.models import Stay

# One row for each ordered item that is on the menu, or a single row with null item columns.
OrderRow = Row[*tuple[Any, ...]]

SELECT_ORDER_ROWS = (
    select(
        Property.id.label("property_id"),
        Property.active.label("is_property_active"),
        Property.sla_minutes,
        ServiceHours.opens_at,
        ServiceHours.closes_at,
        CatalogItem.id.label("item_id"),
        CatalogItem.name,
        CatalogItem.price_idr,
        CatalogItem.available,
        CatalogItem.photo_id,
        CatalogItem.artwork,
        CatalogItem.icon,
    )
    .select_from(Property)
    .outerjoin(
        ServiceHours,
        (ServiceHours.property_id == Property.id)
        & (ServiceHours.category == bindparam("category")),
    )
    .outerjoin(
        CatalogItem,
        (CatalogItem.property_id == Property.id)
        & (CatalogItem.id == any_(bindparam("item_ids", type_=ARRAY(Uuid))))
        & (CatalogItem.category == bindparam("category"))
        & ~CatalogItem.hidden,
    )
)

SELECT_PROPERTY_ORDER_ROWS = SELECT_ORDER_ROWS.where(Property.id == bindparam("property_id"))

SELECT_STAY_ORDER_ROWS = (
    SELECT_ORDER_ROWS.add_columns(
        Stay.room,
        Stay.room_name,
        Stay.guest_name,
        Stay.check_in,
        Stay.scheduled_end_at,
        Stay.ended_at,
    )
    .join(Stay, Stay.property_id == Property.id)
    .where(Stay.id == bindparam("stay_id"))
    # A concurrent room move waits for this request, and so carries it along.
    .with_for_update(read=True, of=Stay)
)


def price_lines(
    inputs: Sequence[RequestLineInput], rows: Sequence[OrderRow]
) -> list[RequestLineReply]:
    item_by_id = {row.item_id: row for row in rows}
    lines = []
    for line in inputs:
        item = item_by_id.get(line.item_id)
        if item is None:
            raise ItemUnavailableError
        if not item.available:
            raise ItemSoldOutError(item.name)
        lines.append(
            RequestLineReply(
                item_id=line.item_id,
                qty=line.qty,
                price_idr=item.price_idr,
                name=item.name,
                photo=build_item_photo(line.item_id, item.photo_id),
                artwork=item.artwork,
                icon=item.icon,
            )
        )
    return lines
