import pytest

from tamiu.core.clock import get_wita_date
from tamiu.providers.models import ProviderKind
from tamiu.providers.reference_data import import_hospitals
from tests.providers.factories import PROVIDER_BODY, create_provider


async def list_providers(client, path, **params):
    return (await client.get(path, params=params)).json()["items"]


async def run_import(runtime):
    async with runtime.begin() as context:
        await import_hospitals(context.db)


async def test_new_provider_is_unverified(agent):
    response = await agent.client.post("/providers", json=PROVIDER_BODY)

    assert response.json()["verifiedAt"] is None


async def test_create_provider_normalizes_the_phone_number(agent):
    response = await agent.client.post(
        "/providers", json={**PROVIDER_BODY, "phone": "(0361) 555-0200"}
    )

    assert response.json()["phone"] == "+623615550200"


async def test_list_providers_filters_by_kind(factory, agent):
    await create_provider(factory)
    await create_provider(factory, ProviderKind.GUIDE, name="Made Wirata")

    providers = await list_providers(agent.client, "/providers", kind="guide")

    assert [provider["name"] for provider in providers] == ["Made Wirata"]


async def test_public_list_holds_only_verified_medical_providers(factory, anonymous):
    verified = await create_provider(factory)
    await create_provider(factory, verified_at=None)
    await create_provider(factory, ProviderKind.TRANSPORT)
    await create_provider(factory, active=False)

    providers = await list_providers(anonymous, "/medical-providers")

    assert [provider["id"] for provider in providers] == [str(verified.id)]


async def test_verify_provider_records_the_date(factory, agent):
    provider = await create_provider(factory, verified_at=None)

    response = await agent.client.put(f"/providers/{provider.id}/verification")

    assert response.json()["verifiedAt"] == get_wita_date().isoformat()


async def test_revoked_verification_hides_the_provider_from_guests(factory, agent, anonymous):
    provider = await create_provider(factory)

    await agent.client.delete(f"/providers/{provider.id}/verification")

    assert await list_providers(anonymous, "/medical-providers") == []


@pytest.mark.parametrize(
    "change", [{"phone": "+623615550299"}, {"kind": "guide"}, {"certified": True}]
)
async def test_changing_a_verified_fact_clears_the_verification(factory, agent, change):
    provider = await create_provider(factory)

    response = await agent.client.put(f"/providers/{provider.id}", json={**PROVIDER_BODY, **change})

    assert response.json()["verifiedAt"] is None


async def test_changing_the_description_keeps_the_verification(factory, agent):
    provider = await create_provider(factory)
    body = {**PROVIDER_BODY, "description": {"en": "Open 24 h"}}

    await agent.client.put(f"/providers/{provider.id}", json=body)

    [saved] = await list_providers(agent.client, "/medical-providers")
    assert saved["description"] == {"en": "Open 24 h", "id": ""}


async def test_removed_provider_cannot_be_edited(factory, agent):
    provider = await create_provider(factory)
    await agent.client.delete(f"/providers/{provider.id}")

    response = await agent.client.put(f"/providers/{provider.id}", json=PROVIDER_BODY)

    assert response.status_code == 404


async def test_hospitals_are_imported_as_unverified(runtime, agent):
    await run_import(runtime)

    hospitals = await list_providers(agent.client, "/providers")

    assert [hospital["verifiedAt"] for hospital in hospitals] == [None] * 5


async def test_second_import_keeps_edits_and_removals(runtime, agent):
    await run_import(runtime)
    edited, removed, *_ = await list_providers(agent.client, "/providers")
    await agent.client.put(f"/providers/{edited['id']}", json=PROVIDER_BODY)
    await agent.client.delete(f"/providers/{removed['id']}")
    expected = await list_providers(agent.client, "/providers")

    await run_import(runtime)

    assert await list_providers(agent.client, "/providers") == expected
