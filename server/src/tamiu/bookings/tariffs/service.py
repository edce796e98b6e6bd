from uuid import UUID

from sqlalchemy import select

from tamiu.access.caller import Caller
from tamiu.bookings.tariffs.models import Tariff, TransferZone
from tamiu.bookings.tariffs.schemas import (
    TariffInput,
    TariffReply,
    TransferZoneInput,
    TransferZoneReply,
)
from tamiu.context import Context
from tamiu.core.rows import get_row, save_row


async def list_tariffs(context: Context, caller: Caller) -> list[TariffReply]:
    statement = select(Tariff).order_by(Tariff.price_idr, Tariff.created_at, Tariff.id)
    if not caller.is_agent:
        statement = statement.where(Tariff.active)
    return [TariffReply.model_validate(tariff) for tariff in await context.db.scalars(statement)]


async def create_tariff(context: Context, body: TariffInput) -> TariffReply:
    return TariffReply.model_validate(await save_row(context.db, Tariff(), body))


async def update_tariff(context: Context, tariff_id: UUID, body: TariffInput) -> TariffReply:
    tariff = await get_row(context.db, Tariff, tariff_id)
    return TariffReply.model_validate(await save_row(context.db, tariff, body))


async def list_zones(context: Context) -> list[TransferZoneReply]:
    zones = await context.db.scalars(select(TransferZone).order_by(TransferZone.name))
    return [TransferZoneReply.model_validate(zone) for zone in zones]


async def create_zone(context: Context, body: TransferZoneInput) -> TransferZoneReply:
    return TransferZoneReply.model_validate(await save_row(context.db, TransferZone(), body))


async def update_zone(
    context: Context, zone_id: UUID, body: TransferZoneInput
) -> TransferZoneReply:
    zone = await get_row(context.db, TransferZone, zone_id)
    return TransferZoneReply.model_validate(await save_row(context.db, zone, body))
