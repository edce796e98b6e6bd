from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query
from fastapi.responses import FileResponse

from tamiu.access.dependencies import PropertyId, PropertyManager, SignedIn
from tamiu.catalog import hours, service
from tamiu.catalog.models import CatalogItem, ServiceCategory
from tamiu.catalog.schemas import (
    CatalogItemInput,
    CatalogItemReply,
    CatalogOrderInput,
    CatalogQuery,
    CatalogReply,
    ItemAvailabilityInput,
    ServiceHoursInput,
)
from tamiu.context import RequestContext
from tamiu.core.rows import get_row
from tamiu.media.schemas import PhotoSize
from tamiu.media.service import serve_photo
from tamiu.stays.access import require_staff_or_guest

router = APIRouter(tags=["catalog"])

ItemId = Annotated[UUID, Path(alias="itemId")]


@router.get("/properties/{propertyId}/catalog")
async def get_catalog(
    context: RequestContext,
    caller: SignedIn,
    property_id: PropertyId,
    query: Annotated[CatalogQuery, Query()],
) -> CatalogReply:
    await require_staff_or_guest(context, caller, property_id)
    include_hidden = query.include_hidden and property_id in caller.staff_roles
    return await service.get_catalog(context, property_id, include_hidden=include_hidden)


@router.post("/properties/{propertyId}/catalog/starter", status_code=201)
async def add_starter_catalog(
    context: RequestContext, _caller: PropertyManager, property_id: PropertyId
) -> CatalogReply:
    await service.add_starter_catalog(context, property_id)
    return await service.get_catalog(context, property_id, include_hidden=True)


@router.put("/properties/{propertyId}/catalog/order", status_code=204)
async def reorder_catalog_items(
    context: RequestContext,
    _caller: PropertyManager,
    property_id: PropertyId,
    body: CatalogOrderInput,
) -> None:
    await service.reorder_items(context, property_id, body.item_ids)


@router.post("/properties/{propertyId}/catalog-items", status_code=201)
async def create_catalog_item(
    context: RequestContext,
    caller: PropertyManager,
    property_id: PropertyId,
    body: CatalogItemInput,
) -> CatalogItemReply:
    return service.build_item_reply(await service.create_item(context, caller, property_id, body))


@router.put("/catalog-items/{itemId}")
async def update_catalog_item(
    context: RequestContext, caller: SignedIn, item_id: ItemId, body: CatalogItemInput
) -> CatalogItemReply:
    item = await get_row(context.db, CatalogItem, item_id, lock=True)
    caller.require_manager(item.property_id)
    await service.update_item(context, caller, item, body)
    return service.build_item_reply(item)


@router.put("/catalog-items/{itemId}/availability")
async def set_catalog_item_availability(
    context: RequestContext, caller: SignedIn, item_id: ItemId, body: ItemAvailabilityInput
) -> CatalogItemReply:
    item = await get_row(context.db, CatalogItem, item_id, lock=True)
    caller.require_staff(item.property_id)
    await service.set_item_availability(context, item, body.available)
    return service.build_item_reply(item)


@router.delete("/catalog-items/{itemId}", status_code=204)
async def delete_catalog_item(context: RequestContext, caller: SignedIn, item_id: ItemId) -> None:
    item = await get_row(context.db, CatalogItem, item_id, lock=True)
    caller.require_manager(item.property_id)
    await service.delete_item(context, item)


@router.get("/catalog-items/{itemId}/photo", response_class=FileResponse)
async def get_catalog_item_photo(
    context: RequestContext, caller: SignedIn, item_id: ItemId, size: PhotoSize = PhotoSize.FULL
) -> FileResponse:
    item = await get_row(context.db, CatalogItem, item_id)
    await require_staff_or_guest(context, caller, item.property_id)
    return serve_photo(context, item.photo_id, size)


@router.put("/properties/{propertyId}/service-hours/{category}", status_code=204)
async def set_service_hours(
    context: RequestContext,
    _caller: PropertyManager,
    property_id: PropertyId,
    category: ServiceCategory,
    body: ServiceHoursInput,
) -> None:
    await hours.set_service_hours(context, property_id, category, body)


@router.delete("/properties/{propertyId}/service-hours/{category}", status_code=204)
async def clear_service_hours(
    context: RequestContext,
    _caller: PropertyManager,
    property_id: PropertyId,
    category: ServiceCategory,
) -> None:
    await hours.clear_service_hours(context, property_id, category)
