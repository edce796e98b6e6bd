from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select

from tamiu.context import Context
from tamiu.core.errors import NotFoundError
from tamiu.core.rows import get_row, save_row
from tamiu.providers.models import Provider, ProviderKind
from tamiu.providers.schemas import ProviderInput


async def list_providers(context: Context, *conditions: ColumnElement[bool]) -> Sequence[Provider]:
    statement = select(Provider).where(Provider.active, *conditions).order_by(Provider.name)
    return (await context.db.scalars(statement)).all()


async def list_verified_medical_providers(context: Context) -> Sequence[Provider]:
    return await list_providers(
        context, Provider.kind == ProviderKind.MEDICAL, Provider.verified_at.is_not(None)
    )


async def get_provider(context: Context, provider_id: UUID) -> Provider:
    provider = await get_row(context.db, Provider, provider_id)
    if not provider.active:
        raise NotFoundError
    return provider


async def update_provider(context: Context, provider_id: UUID, values: ProviderInput) -> Provider:
    provider = await get_provider(context, provider_id)
    # A verification vouches for the number, the kind and the certificate that the agent checked.
    gains_certificate = values.certified and not provider.certified
    if gains_certificate or (values.phone, values.kind) != (provider.phone, provider.kind):
        provider.verified_at = None
    return await save_row(context.db, provider, values)
