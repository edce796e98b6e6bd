from tests.providers.factories import PROVIDER_BODY, create_provider
from tests.support.access import EVERYONE, AccessRule, Call


async def build_provider_call(world):
    provider = await create_provider(world.factory)
    return Call(path={"providerId": provider.id}, json=PROVIDER_BODY)


RULES = {
    "listMedicalProviders": AccessRule(EVERYONE),
    "listProviders": AccessRule(("agent",)),
    "createProvider": AccessRule(("agent",), Call(json=PROVIDER_BODY)),
    "updateProvider": AccessRule(("agent",), build_provider_call),
    "removeProvider": AccessRule(("agent",), build_provider_call),
    "verifyProvider": AccessRule(("agent",), build_provider_call),
    "revokeProviderVerification": AccessRule(("agent",), build_provider_call),
}
