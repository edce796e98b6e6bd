"""Ended stays, which the request history belongs to."""

from datetime import date, timedelta
from itertools import cycle
from uuid import UUID, uuid4

from tamiu.context import Context
from tamiu.core.clock import combine_wita, get_now, get_wita_date
from tamiu.stays.codes import issue_code
from tamiu.stays.models import CHECKOUT_TIME, Stay, StayStatus

# No current demo stay uses these rooms.
NIGHT_COUNT_BY_ROOM = {"1": 6, "4": 7, "6": 9, "10": 11}
GUEST_NAMES = [
    "Mia Jensen",
    "Arjun Mehta",
    "Léa Dubois",
    "Tom Walsh",
    "Rina Wijaya",
    "Yuki Sato",
    "Marco Bianchi",
    "Grace Lim",
    "Pieter de Vries",
    "Ana Ribeiro",
    "Jack Turner",
]


async def create_past_stays(context: Context, property_id: UUID, first_day: date) -> list[Stay]:
    """Fill each room with consecutive stays, from `first_day` or earlier until today."""
    guest_names = cycle(GUEST_NAMES)
    stays = []
    for room, night_count in NIGHT_COUNT_BY_ROOM.items():
        check_out = get_wita_date()
        while check_out > first_day:
            check_in = check_out - timedelta(days=night_count)
            scheduled_end_at = combine_wita(check_out, CHECKOUT_TIME)
            stays.append(
                Stay(
                    id=uuid4(),
                    property_id=property_id,
                    room=room,
                    guest_name=next(guest_names),
                    code=await issue_code(context),
                    check_in=check_in,
                    check_out=check_out,
                    scheduled_end_at=scheduled_end_at,
                    ended_at=min(scheduled_end_at, get_now()),
                    status=StayStatus.ENDED,
                )
            )
            check_out = check_in
    context.db.add_all(stays)
    await context.db.flush()
    return stays
