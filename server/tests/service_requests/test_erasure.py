from tests.chat.factories import add_family_member
from tests.service_requests.factories import fetch_request, move_request, place_order
from tests.stays.factories import join_stay
from tests.support.factory import upload_photo
from tests.support.lists import list_notification_kinds


async def test_deletion_is_refused_during_a_stay_with_charges(order, guest):
    assert (await guest.client.delete("/me")).json()["code"] == "stay_has_charges"


async def test_deletion_erases_personal_details_and_keeps_amounts(guest, stay, item, manager):
    order = await place_order(guest, stay, item, note="For Emma", photoId=await upload_photo(guest))
    await move_request(manager, order, "accepted", internalNote="Emma is allergic")
    await move_request(manager, order, "completed")
    rating = {"requestId": order["id"], "stars": 2, "comment": "Emma was unhappy"}
    await guest.client.post("/ratings", json=rating)
    await manager.client.post(f"/stays/{stay.id}/end")

    await guest.client.delete("/me")

    paths = [
        f"/service-requests/{order['id']}",
        f"/service-requests/{order['id']}/activity",
        f"/stays/{stay.id}",
        f"/properties/{stay.property_id}/follow-ups",
        "/notifications",
    ]
    assert "Emma" not in str([(await manager.client.get(path)).text for path in paths])
    request = await fetch_request(manager, order)
    assert (request["totalIdr"], request["ratingStars"], request["photo"]) == (90000, 2, None)


async def test_deleting_a_relative_keeps_the_first_guests_details(factory, guest, stay):
    relative = await factory.create_user("Jonas Larsen")
    await join_stay(relative, stay.code)
    order = await place_order(guest, stay)

    await relative.client.delete("/me")

    assert await fetch_request(guest, order) == order


async def test_deleting_a_staff_account_unassigns_its_open_requests(order, staff, manager):
    await move_request(staff, order, "accepted")

    await staff.client.delete("/me")

    assert (await fetch_request(manager, order))["assignedTo"] is None


async def test_deletion_erases_a_reject_reason_written_to_the_guest(order, guest, staff):
    await move_request(staff, order, "rejected", rejectReason="Sorry Emma, it has nuts")

    await guest.client.delete("/me")

    assert (await fetch_request(staff, order))["rejectReason"] is None


async def test_deletion_removes_a_relatives_copy_of_the_reject_reason(factory, guest, stay, staff):
    relative = await add_family_member(factory, stay)
    request = await place_order(guest, stay)
    await move_request(staff, request, "rejected", rejectReason="Sorry, Emma")

    await guest.client.delete("/me")

    assert await list_notification_kinds(relative) == []
