from datetime import timedelta

from tamiu.core.clock import get_now


def build_request(**fields):
    slot = get_now() + timedelta(days=2)
    return {"topic": "Night shifts", "requestedSlot": slot.isoformat(), **fields}


async def request_consultation(manager, property, **fields):
    path = f"/properties/{property.id}/consultations"
    return (await manager.client.post(path, json=build_request(**fields))).json()
