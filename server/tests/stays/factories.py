from datetime import timedelta

from tamiu.core.clock import get_wita_date


def build_stay_body(first_day=0, last_day=3, **fields):
    """`first_day` and `last_day` count from today."""
    today = get_wita_date()
    return {
        "room": "7",
        "guestName": "Hiro Tanaka",
        "checkIn": str(today + timedelta(days=first_day)),
        "checkOut": str(today + timedelta(days=last_day)),
        **fields,
    }


async def post_stay(manager, property, first_day=0, last_day=3, **fields):
    body = build_stay_body(first_day, last_day, **fields)
    return await manager.client.post(f"/properties/{property.id}/stays", json=body)


async def join_stay(user, code):
    return await user.client.post("/stays/join", json={"code": code})
