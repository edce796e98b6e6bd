from uuid import uuid4

import pytest

from tests.partners.factories import build_partner


async def list_names(agent, **params):
    page = (await agent.client.get("/partners", params=params)).json()
    return [partner["name"] for partner in page["items"]]


async def test_new_partner_is_active_and_has_no_manager(agent):
    partner = (await agent.client.post("/partners", json=build_partner())).json()

    assert (partner["active"], partner["hasManager"], partner["slaMinutes"]) == (True, False, 30)


async def test_location_outside_bali_is_refused(agent):
    body = build_partner(location={"lat": 8.69, "lng": 115.26})

    response = await agent.client.post("/partners", json=body)

    assert response.json()["fields"] == [
        {"field": "location", "message": "This point is outside Bali."}
    ]


async def test_edit_is_saved(agent, villa):
    await agent.client.put(f"/partners/{villa.id}", json=build_partner())

    partner = (await agent.client.get(f"/partners/{villa.id}")).json()
    assert build_partner().items() <= partner.items()


async def test_unknown_partner_is_404(agent):
    assert (await agent.client.get(f"/partners/{uuid4()}")).status_code == 404


@pytest.mark.parametrize(
    ("search", "expected"),
    [("kemun", ["Villa Kemuning"]), (" CANGGU  biru", ["Pantai Biru"]), ("%", [])],
)
async def test_search_matches_name_and_area(factory, agent, villa, search, expected):
    await factory.create_property("Pantai Biru", area="Canggu")

    assert await list_names(agent, search=search) == expected


async def test_cursor_continues_the_list(factory, agent, villa):
    await factory.create_property("Pantai Biru")

    first_page = (await agent.client.get("/partners", params={"limit": 1})).json()

    assert await list_names(agent, cursor=first_page["nextCursor"]) == ["Villa Kemuning"]


async def test_statement_count_does_not_grow_with_partners(factory, agent, record_statements):
    for _ in range(5):
        await factory.create_property()

    with record_statements() as statements:
        await list_names(agent)

    assert len(statements) == 2
