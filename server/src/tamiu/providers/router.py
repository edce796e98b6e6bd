from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from tamiu.access.dependencies import Agent
from tamiu.context import RequestContext
from tamiu.core.clock import get_wita_date
from tamiu.core.pagination import Page, build_single_page
from tamiu.core.rows import save_row
from tamiu.providers import service
from tamiu.providers.models import Provider
from tamiu.providers.schemas import (
    MedicalProviderReply,
    ProviderInput,
    ProviderQuery,
    ProviderReply,
)

router = APIRouter(tags=["providers"])

ProviderId = Annotated[UUID, Path(alias="providerId")]


@router.get("/medical-providers")
async def list_medical_providers(context: RequestContext) -> Page[MedicalProviderReply]:
    """Public, because Emergency Help works signed out."""
    providers = await service.list_verified_medical_providers(context)
    return build_single_page([MedicalProviderReply.model_validate(row) for row in providers])


@router.get("/providers")
async def list_providers(
    context: RequestContext, _caller: Agent, query: Annotated[ProviderQuery, Query()]
) -> Page[ProviderReply]:
    conditions = [Provider.kind == query.kind] if query.kind else []
    providers = await service.list_providers(context, *conditions)
    return build_single_page([ProviderReply.model_validate(row) for row in providers])


@router.post("/providers", status_code=201)
async def create_provider(
    context: RequestContext, _caller: Agent, body: ProviderInput
) -> ProviderReply:
    return ProviderReply.model_validate(await save_row(context.db, Provider(), body))


@router.put("/providers/{providerId}")
async def update_provider(
    context: RequestContext, _caller: Agent, provider_id: ProviderId, body: ProviderInput
) -> ProviderReply:
    return ProviderReply.model_validate(await service.update_provider(context, provider_id, body))


@router.delete("/providers/{providerId}", status_code=204)
async def remove_provider(context: RequestContext, _caller: Agent, provider_id: ProviderId) -> None:
    provider = await service.get_provider(context, provider_id)
    provider.active = False


@router.put("/providers/{providerId}/verification")
async def verify_provider(
    context: RequestContext, _caller: Agent, provider_id: ProviderId
) -> ProviderReply:
    provider = await service.get_provider(context, provider_id)
    provider.verified_at = get_wita_date()
    return ProviderReply.model_validate(provider)


@router.delete("/providers/{providerId}/verification")
async def revoke_provider_verification(
    context: RequestContext, _caller: Agent, provider_id: ProviderId
) -> ProviderReply:
    provider = await service.get_provider(context, provider_id)
    provider.verified_at = None
    return ProviderReply.model_validate(provider)
