from collections.abc import Sequence
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import func, select

from tamiu.access.caller import Caller
from tamiu.catalog.errors import CatalogFullError, CatalogNotEmptyError
from tamiu.catalog.models import CatalogItem, ServiceHours
from tamiu.catalog.schemas import (
    MAX_ITEM_COUNT,
    CatalogChangedEvent,
    CatalogItemInput,
    CatalogItemReply,
    CatalogReply,
    ServiceHoursReply,
)
from tamiu.context import Context
from tamiu.core.reference_data import read_data_file
from tamiu.core.rooms import get_property_room, get_stay_room
from tamiu.core.rows import get_row, save_row
from tamiu.media.schemas import PhotoReply, build_photo_reply
from tamiu.media.service import require_own_photo
from tamiu.properties.models import Property
from tamiu.stays.management import match_status
from tamiu.stays.models import Stay, StayStatus


def build_item_photo(item_id: UUID, photo_id: UUID | None) -> PhotoReply | None:
    return build_photo_reply(f"/catalog-items/{item_id}/photo", photo_id) if photo_id else None


def build_item_reply(item: CatalogItem) -> CatalogItemReply:
    columns = {column.key: getattr(item, column.key) for column in CatalogItem.__table__.columns}
    return CatalogItemReply(**columns, photo=build_item_photo(item.id, item.photo_id))


async def get_catalog(context: Context, property_id: UUID, *, include_hidden: bool) -> CatalogReply:
    statement = select(CatalogItem).where(CatalogItem.property_id == property_id)
    if not include_hidden:
        statement = statement.where(~CatalogItem.hidden)
    items = await context.db.scalars(statement.order_by(CatalogItem.position, CatalogItem.id))
    hours = await context.db.scalars(
        select(ServiceHours)
        .where(ServiceHours.property_id == property_id)
        .order_by(ServiceHours.category)
    )
    return CatalogReply(
        items=[build_item_reply(item) for item in items],
        service_hours=[ServiceHoursReply.model_validate(row) for row in hours],
    )


async def create_item(
    context: Context, caller: Caller, property_id: UUID, body: CatalogItemInput
) -> CatalogItem:
    await require_own_photo(context, caller.user_id, body.photo_id)
    item_count, next_position = await lock_catalog(context, property_id)
    if item_count >= MAX_ITEM_COUNT:
        raise CatalogFullError
    return (await add_items(context, property_id, [body], next_position))[0]


async def add_starter_catalog(context: Context, property_id: UUID) -> list[CatalogItem]:
    item_count, next_position = await lock_catalog(context, property_id)
    if item_count:
        raise CatalogNotEmptyError
    content = read_data_file("catalog", "starter_catalog.json")
    inputs = TypeAdapter(list[CatalogItemInput]).validate_json(content)
    return await add_items(context, property_id, inputs, next_position)


async def lock_catalog(context: Context, property_id: UUID) -> tuple[int, int]:
    """Serialise changes to the list, and return its item count and next free position."""
    await get_row(context.db, Property, property_id, lock=True)
    result = await context.db.execute(
        select(func.count(), func.coalesce(func.max(CatalogItem.position) + 1, 0)).where(
            CatalogItem.property_id == property_id
        )
    )
    item_count, next_position = result.one()
    return item_count, next_position


async def add_items(
    context: Context, property_id: UUID, inputs: Sequence[CatalogItemInput], first_position: int
) -> list[CatalogItem]:
    items = [
        CatalogItem(property_id=property_id, position=position, **dict(item_input))
        for position, item_input in enumerate(inputs, first_position)
    ]
    context.db.add_all(items)
    await context.db.flush()
    await emit_catalog_changed(context, property_id)
    return items


async def update_item(
    context: Context, caller: Caller, item: CatalogItem, body: CatalogItemInput
) -> None:
    await require_own_photo(context, caller.user_id, body.photo_id, current_id=item.photo_id)
    await save_row(context.db, item, body)
    await emit_catalog_changed(context, item.property_id)


async def set_item_availability(context: Context, item: CatalogItem, available: bool) -> None:
    item.available = available
    await emit_catalog_changed(context, item.property_id)


async def delete_item(context: Context, item: CatalogItem) -> None:
    """Past orders are unaffected, because their lines are copies."""
    await context.db.delete(item)
    await emit_catalog_changed(context, item.property_id)


async def reorder_items(context: Context, property_id: UUID, item_ids: list[UUID]) -> None:
    await lock_catalog(context, property_id)
    result = await context.db.scalars(
        select(CatalogItem)
        .where(CatalogItem.property_id == property_id, CatalogItem.id.in_(item_ids))
        .with_for_update()
    )
    index_by_id = {item_id: index for index, item_id in enumerate(item_ids)}
    items = sorted(result, key=lambda item: index_by_id[item.id])
    for item, position in zip(items, sorted(item.position for item in items), strict=True):
        item.position = position
    await emit_catalog_changed(context, property_id)


async def emit_catalog_changed(context: Context, property_id: UUID) -> None:
    stay_ids = await context.db.scalars(
        select(Stay.id).where(Stay.property_id == property_id, ~match_status(StayStatus.ENDED))
    )
    rooms = [get_property_room(property_id), *map(get_stay_room, stay_ids)]
    context.emit("catalog:updated", CatalogChangedEvent(property_id=property_id), *rooms)
