import asyncio

from tests.catalog.factories import ITEM_BODY, create_item
from tests.support.factory import upload_photo


async def fetch_catalog(actor, villa, **params):
    return (await actor.client.get(f"/properties/{villa.id}/catalog", params=params)).json()


async def post_item(manager, villa, **fields):
    path = f"/properties/{villa.id}/catalog-items"
    return await manager.client.post(path, json={**ITEM_BODY, **fields})


async def test_guest_sees_a_created_item(manager, guest, stay, villa):
    created = (await post_item(manager, villa, dietaryTags=["spicy", "halal", "spicy"])).json()

    assert (await fetch_catalog(guest, villa))["items"] == [created]
    assert created["dietaryTags"] == ["halal", "spicy"]


async def test_hidden_item_reaches_only_staff_who_ask(factory, guest, stay, staff, villa):
    await create_item(factory, villa, hidden=True)

    assert (await fetch_catalog(guest, villa, includeHidden=True))["items"] == []
    assert len((await fetch_catalog(staff, villa, includeHidden=True))["items"]) == 1


async def test_editing_an_item_keeps_it_sold_out(factory, staff, manager, villa):
    item = await create_item(factory, villa)
    await staff.client.put(f"/catalog-items/{item.id}/availability", json={"available": False})

    response = await manager.client.put(
        f"/catalog-items/{item.id}", json={**ITEM_BODY, "priceIdr": 50000}
    )

    assert (response.json()["priceIdr"], response.json()["available"]) == (50000, False)


async def test_priced_item_cannot_be_a_quick_request(manager, villa):
    response = await post_item(manager, villa, quickRequest=True)

    assert response.json()["fields"][0]["field"] == "quickRequest"


async def test_item_cannot_use_another_users_photo(manager, guest, villa):
    response = await post_item(manager, villa, photoId=await upload_photo(guest))

    assert response.json()["fields"][0]["field"] == "photoId"


async def test_reordering_leaves_other_items_in_position(manager, villa):
    ids = [(await post_item(manager, villa)).json()["id"] for _ in range(3)]

    await manager.client.put(
        f"/properties/{villa.id}/catalog/order", json={"itemIds": [ids[2], ids[0]]}
    )

    assert [item["id"] for item in (await fetch_catalog(manager, villa))["items"]] == ids[::-1]


async def test_item_past_the_limit_is_refused(manager, villa, monkeypatch):
    monkeypatch.setattr("tamiu.catalog.service.MAX_ITEM_COUNT", 1)
    await post_item(manager, villa)

    assert (await post_item(manager, villa)).json()["code"] == "catalog_full"


async def test_starter_catalog_covers_every_category_in_both_languages(manager, villa):
    items = (await manager.client.post(f"/properties/{villa.id}/catalog/starter")).json()["items"]

    assert len({item["category"] for item in items}) == 5
    assert all(all(item["name"].values()) and all(item["description"].values()) for item in items)


async def test_starter_catalog_is_added_once_under_a_double_tap(manager, villa):
    path = f"/properties/{villa.id}/catalog/starter"

    responses = await asyncio.gather(manager.client.post(path), manager.client.post(path))

    assert sorted(response.status_code for response in responses) == [201, 409]


async def test_service_hours_can_be_replaced_and_cleared(manager, villa):
    path = f"/properties/{villa.id}/service-hours/food"
    await manager.client.put(path, json={"opensAt": "07:00", "closesAt": "22:00"})
    await manager.client.put(path, json={"opensAt": "18:00", "closesAt": "02:00"})
    replaced = await fetch_catalog(manager, villa)
    await manager.client.delete(path)

    assert replaced["serviceHours"] == [
        {"category": "food", "opensAt": "18:00", "closesAt": "02:00"}
    ]
    assert (await fetch_catalog(manager, villa))["serviceHours"] == []


async def test_service_hours_of_no_length_are_refused(manager, villa):
    response = await manager.client.put(
        f"/properties/{villa.id}/service-hours/food", json={"opensAt": "07:00", "closesAt": "07:00"}
    )

    assert response.json()["fields"][0]["field"] == "closesAt"


async def test_guest_socket_hears_of_a_catalog_change(manager, guest, stay, villa, connect_socket):
    socket = await connect_socket(guest.token)

    await post_item(manager, villa)

    assert await socket.wait_for_event("catalog:updated") == {"propertyId": str(villa.id)}
