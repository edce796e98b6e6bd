from uuid import uuid4


def build_order_body(stay, item=None, qty=2, **fields):
    """Without `item`, the body asks for maintenance with a note."""
    body = {"clientId": str(uuid4()), "stayId": str(stay.id)}
    if item is None:
        return {**body, "category": "maintenance", "note": "The tap drips", **fields}
    lines = [{"itemId": str(item.id), "qty": qty}]
    return {**body, "category": item.category, "items": lines, **fields}


async def post_order(guest, stay, item=None, qty=2, **fields):
    body = build_order_body(stay, item, qty, **fields)
    return await guest.client.post("/service-requests", json=body)


async def place_order(guest, stay, item=None, qty=2, **fields):
    response = await post_order(guest, stay, item, qty, **fields)
    assert response.status_code == 201, response.text
    return response.json()


async def move_request(actor, request, status, **fields):
    return await actor.client.post(
        f"/service-requests/{request['id']}/transitions", json={"status": status, **fields}
    )


async def complete_order(guest, staff, stay, item=None):
    request = await place_order(guest, stay, item)
    await move_request(staff, request, "accepted")
    return (await move_request(staff, request, "completed")).json()


async def fetch_request(actor, request):
    return (await actor.client.get(f"/service-requests/{request['id']}")).json()


async def fetch_queue(staff, property, **params):
    response = await staff.client.get(f"/properties/{property.id}/service-requests", params=params)
    return response.json()["items"]
