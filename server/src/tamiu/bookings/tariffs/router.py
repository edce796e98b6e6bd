from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from tamiu.access.dependencies import Agent, SignedIn
from tamiu.bookings.tariffs import service
from tamiu.bookings.tariffs.schemas import (
    TariffInput,
    TariffReply,
    TransferZoneInput,
    TransferZoneReply,
)
from tamiu.context import RequestContext
from tamiu.core.pagination import Page, build_single_page

router = APIRouter(tags=["tariffs"])

TariffId = Annotated[UUID, Path(alias="tariffId")]
ZoneId = Annotated[UUID, Path(alias="zoneId")]


@router.get("/tariffs")
async def list_tariffs(context: RequestContext, caller: SignedIn) -> Page[TariffReply]:
    return build_single_page(await service.list_tariffs(context, caller))


@router.post("/tariffs", status_code=201)
async def create_tariff(context: RequestContext, _agent: Agent, body: TariffInput) -> TariffReply:
    return await service.create_tariff(context, body)


@router.put("/tariffs/{tariffId}")
async def update_tariff(
    context: RequestContext, _agent: Agent, tariff_id: TariffId, body: TariffInput
) -> TariffReply:
    return await service.update_tariff(context, tariff_id, body)


@router.get("/transfer-zones")
async def list_transfer_zones(context: RequestContext, _agent: Agent) -> Page[TransferZoneReply]:
    return build_single_page(await service.list_zones(context))


@router.post("/transfer-zones", status_code=201)
async def create_transfer_zone(
    context: RequestContext, _agent: Agent, body: TransferZoneInput
) -> TransferZoneReply:
    return await service.create_zone(context, body)


@router.put("/transfer-zones/{zoneId}")
async def update_transfer_zone(
    context: RequestContext, _agent: Agent, zone_id: ZoneId, body: TransferZoneInput
) -> TransferZoneReply:
    return await service.update_zone(context, zone_id, body)
