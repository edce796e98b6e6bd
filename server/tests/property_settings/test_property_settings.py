import pytest

from tests.property_settings.factories import build_settings
from tests.support.factory import upload_photo


async def save_settings(manager, villa, **overrides):
    path = f"/properties/{villa.id}/settings"
    return await manager.client.put(path, json=build_settings(**overrides))


async def test_saved_settings_are_read_back(manager, villa):
    await save_settings(manager, villa)

    settings = (await manager.client.get(f"/properties/{villa.id}/settings")).json()
    assert {"photoId": settings.pop("photo"), **settings} == build_settings()


async def test_phone_is_read_as_people_type_it(manager, villa):
    response = await save_settings(manager, villa, phone="0812-3456-7890")

    assert response.json()["phone"] == "+6281234567890"


@pytest.mark.parametrize("minutes", [0, 241, "30", True])
async def test_invalid_sla_is_refused(manager, villa, minutes):
    response = await save_settings(manager, villa, slaMinutes=minutes)

    assert [error["field"] for error in response.json()["fields"]] == ["slaMinutes"]


async def test_own_photo_is_attached(manager, villa):
    photo_id = await upload_photo(manager)

    response = await save_settings(manager, villa, photoId=photo_id)

    assert response.json()["photo"]["id"] == photo_id


async def test_another_users_photo_is_refused(manager, guest, villa):
    response = await save_settings(manager, villa, photoId=await upload_photo(guest))

    assert response.status_code == 422
