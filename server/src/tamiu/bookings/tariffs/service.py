from uuid import UUID

from sqlalchemy import insert, select, update

from tamiu.access.caller import Caller
from tamiu.bookings.tariffs.models import Tariff, TransferZone
from tamiu.bookings.tariffs.schemas import (
    TariffInput,
    TariffReply,
    TransferZoneInput,
    TransferZoneReply,
)
from tamiu.context import Context
from tamiu.core.errors import NotFoundError


async def list_tariffs(context: Context, caller: Caller) -> list[TariffReply]:
    statement = select(Tariff).order_by(Tariff.price_idr, Tariff.created_at, Tariff.id)
    if not caller.is_agent:
        statement = statement.where(Tariff.active)
    return [TariffReply.model_validate(tariff) for tariff in await context.db.scalars(statement)]


async def create_tariff(context: Context, body: TariffInput) -> TariffReply:
    tariff = await context.db.scalar(insert(Tariff).values(dict(body)).returning(Tariff))
    return TariffReply.model_validate(tariff)


async def update_tariff(context: Context, tariff_id: UUID, body: TariffInput) -> TariffReply:
    tariff = await context.db.scalar(
        update(Tariff).where(Tariff.id == tariff_id).values(dict(body)).returning(Tariff)
    )
    if tariff is None:
        raise NotFoundError
    return TariffReply.model_validate(tariff)


async def list_zones(context: Context) -> list[TransferZoneReply]:
    zones = await context.db.scalars(select(TransferZone).order_by(TransferZone.name))
    return [TransferZoneReply.model_validate(zone) for zone in zones]


async def create_zone(context: Context, body: TransferZoneInput) -> TransferZoneReply:
    zone = await context.db.scalar(insert(TransferZone).values(dict(body)).returning(TransferZone))
    return TransferZoneReply.model_validate(zone)


async def update_zone(
    context: Context, zone_id: UUID, body: TransferZoneInput
) -> TransferZoneReply:
    zone = await context.db.scalar(
        update(TransferZone)
        .where(TransferZone.id == zone_id)
        .values(dict(body))
        .returning(TransferZone)
    )
    if zone is None:
        raise NotFoundError
    return TransferZoneReply.model_validate(zone)
