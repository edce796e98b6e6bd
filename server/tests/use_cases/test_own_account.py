from tests.support.factory import upload_photo


async def test_profile_lists_the_membership(manager, villa):
    profile = (await manager.client.get("/me")).json()

    assert profile["memberships"] == [
        {"propertyId": str(villa.id), "propertyName": villa.name, "role": "manager"}
    ]


async def test_profile_omits_a_deactivated_property(factory):
    staff = await factory.create_staff(await factory.create_property(active=False))

    assert (await staff.client.get("/me")).json()["memberships"] == []


async def test_update_changes_only_the_given_fields(guest):
    await guest.client.patch("/me", json={"phone": "0812-3456-7890"})

    profile = (await guest.client.patch("/me", json={"locale": "id"})).json()

    assert (profile["name"], profile["phone"], profile["locale"]) == (
        guest.name,
        "+6281234567890",
        "id",
    )


async def test_deletion_revokes_the_session(guest):
    await guest.client.delete("/me")

    assert (await guest.client.get("/me")).status_code == 401


async def test_deletion_frees_the_email_address(guest, anonymous):
    await guest.client.delete("/me")

    account = {"name": "Emma", "email": guest.email, "password": "correct horse"}
    assert (await anonymous.post("/auth/sign-up", json=account)).status_code == 201


async def test_deletion_removes_uploaded_photos(runtime, guest):
    photo_id = await upload_photo(guest)

    await guest.client.delete("/me")

    assert list(runtime.settings.media_directory.rglob(f"{photo_id}*")) == []
