from uuid import uuid4

import pytest

from tests.places.factories import build_place_input, create_place, update_place
from tests.support.factory import upload_photo


async def list_names(actor, path="/places"):
    return [place["name"] for place in (await actor.client.get(path)).json()["items"]]


async def revalidate_list(actor, etag):
    return await actor.client.get("/places", headers={"If-None-Match": etag})


async def get_etag(actor):
    return (await actor.client.get("/places")).headers["ETag"]


async def test_guest_lists_the_place_that_an_agent_added(agent, guest):
    place = await create_place(agent)

    assert (await guest.client.get("/places")).json() == {"items": [place], "nextCursor": None}


async def test_hidden_place_is_listed_only_in_the_editor(agent, guest):
    await update_place(agent, await create_place(agent), isHidden=True)

    assert await list_names(guest) == []
    assert await list_names(agent, "/places/all") == ["Warung Ibu Ranti"]


async def test_restored_place_is_listed_again(agent, guest):
    await update_place(agent, await create_place(agent, isHidden=True), isHidden=False)

    assert await list_names(guest) == ["Warung Ibu Ranti"]


async def test_update_place_returns_404_for_an_unknown_id(agent):
    assert (await update_place(agent, {"id": uuid4()})).status_code == 404


async def test_point_outside_bali_is_refused_at_its_field(agent):
    jakarta = {"lat": -6.2, "lng": 106.8}

    response = await agent.client.post("/places", json=build_place_input(location=jakarta))

    assert response.json()["fields"] == [
        {"field": "location", "message": "This point is outside Bali."}
    ]


@pytest.mark.parametrize("template", ["{}", "W/{}", '"other", {}'])
async def test_unchanged_list_is_not_sent_again(agent, guest, template):
    await create_place(agent)

    response = await revalidate_list(guest, template.format(await get_etag(guest)))

    assert (response.status_code, response.content) == (304, b"")


@pytest.mark.parametrize("change", [{"name": "Warung Baru"}, {"isHidden": True}])
async def test_list_is_sent_again_after_an_edit(agent, guest, change):
    place = await create_place(agent)
    etag = await get_etag(guest)
    await update_place(agent, place, **change)

    response = await revalidate_list(guest, etag)

    assert response.status_code == 200
    assert place not in response.json()["items"]


async def test_list_is_sent_again_after_a_place_is_added(agent, guest):
    await create_place(agent)
    etag = await get_etag(guest)
    await create_place(agent, name="Warung Baru")

    assert len((await revalidate_list(guest, etag)).json()["items"]) == 2


async def test_list_statement_count_does_not_grow_with_rows(agent, guest, record_statements):
    await create_place(agent)
    with record_statements() as few_row_statements:
        await list_names(guest)
    for index in range(5):
        await create_place(agent, name=f"Warung {index}")
    with record_statements() as many_row_statements:
        await list_names(guest)

    assert len(many_row_statements) == len(few_row_statements)


async def test_photo_of_a_hidden_place_is_not_served_to_guests(agent, guest):
    place = await create_place(agent, photoId=await upload_photo(agent), isHidden=True)

    assert (await guest.client.get(f"/places/{place['id']}/photo")).status_code == 404


async def test_another_agent_keeps_the_photo_when_editing(factory, agent):
    photo_id = await upload_photo(agent)
    place = await create_place(agent, photoId=photo_id)
    colleague = await factory.create_user("Ketut", is_agent=True)

    response = await update_place(colleague, place, photoId=photo_id)

    assert response.json()["photo"] == place["photo"]


async def test_photo_of_another_user_cannot_be_published(agent, guest):
    values = build_place_input(photoId=await upload_photo(guest))

    response = await agent.client.post("/places", json=values)

    assert response.json()["fields"][0]["field"] == "photoId"
