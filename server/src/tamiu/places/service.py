from typing import Any
from uuid import UUID

from sqlalchemy import Row, func, select

from tamiu.access.caller import Caller
from tamiu.context import Context
from tamiu.core.errors import NotFoundError
from tamiu.core.etags import compute_etag
from tamiu.core.geography import Coordinates
from tamiu.core.pagination import build_single_page
from tamiu.core.rows import get_row, save_row
from tamiu.media.schemas import build_photo_reply
from tamiu.media.service import require_own_photo
from tamiu.places.models import Place
from tamiu.places.schemas import PlaceInput, PlaceReply

# Part of the ETag, so that a release that changes the reply invalidates cached lists.
REPLY_SCHEMA_HASH = compute_etag(str(PlaceReply.model_json_schema()))

# Holds only the latest list. Every guest gets the same one, so it is serialised once per edit.
list_json_by_etag: dict[str, str] = {}


def build_place_reply(place: Place | Row[Any]) -> PlaceReply:
    photo_id = place.photo_id
    return PlaceReply(
        id=place.id,
        name=place.name,
        category=place.category,
        area=place.area,
        location=Coordinates(lat=place.lat, lng=place.lng),
        description=place.description,
        hours=place.hours,
        etiquette=place.etiquette,
        artwork=place.artwork,
        photo=build_photo_reply(f"/places/{place.id}/photo", photo_id) if photo_id else None,
        is_hidden=place.is_hidden,
    )


async def get_list_etag(context: Context) -> str:
    """Places are hidden, never deleted, so every insert and update raises the version sum."""
    result = await context.db.execute(select(func.sum(Place.version), func.max(Place.created_at)))
    version_sum, last_created_at = result.one()
    return compute_etag(f"{REPLY_SCHEMA_HASH} {version_sum} {last_created_at}")


async def list_places(context: Context, *, include_hidden: bool) -> list[PlaceReply]:
    statement = select(Place.__table__).order_by(Place.name, Place.id)
    if not include_hidden:
        statement = statement.where(~Place.is_hidden)
    return [build_place_reply(row) for row in await context.db.execute(statement)]


async def get_list_json(context: Context, etag: str) -> str:
    if etag not in list_json_by_etag:
        places = await list_places(context, include_hidden=False)
        list_json_by_etag.clear()
        list_json_by_etag[etag] = build_single_page(places).model_dump_json()
    return list_json_by_etag[etag]


async def get_place(context: Context, caller: Caller, place_id: UUID) -> Place:
    place = await get_row(context.db, Place, place_id)
    if place.is_hidden and not caller.is_agent:
        raise NotFoundError
    return place


async def save_place(
    context: Context, caller: Caller, place: Place, values: PlaceInput
) -> PlaceReply:
    await require_own_photo(context, caller.user_id, values.photo_id, current_id=place.photo_id)
    place.lat, place.lng = values.location.lat, values.location.lng
    await save_row(context.db, place, values, exclude={"location"})
    return build_place_reply(place)
