from tamiu.core.clock import get_wita_date
from tamiu.providers.models import Provider, ProviderKind

PROVIDER_BODY = {"kind": "medical", "name": "Taman Asih Clinic", "phone": "+623615550200"}


async def create_provider(factory, kind=ProviderKind.MEDICAL, **columns):
    """By default a verified provider."""
    defaults = {**PROVIDER_BODY, "kind": kind, "verified_at": get_wita_date()}
    return await factory.save(Provider(**{**defaults, **columns}))
