from sqlalchemy import literal, select

from tamiu.context import Context
from tamiu.core.clock import get_now, get_wita_date
from tamiu.stays.management import reschedule_stay
from tamiu.stays.models import Stay, StayStatus

BATCH_SIZE = 500


async def start_and_end_due_stays(context: Context) -> None:
    # Inlined values, because a bound status cannot use the partial indexes.
    pending = literal(StayStatus.PENDING.value, literal_execute=True)
    ended = literal(StayStatus.ENDED.value, literal_execute=True)
    is_due_to_start = (Stay.status == pending) & (Stay.check_in <= get_wita_date())
    is_due_to_end = (Stay.status != ended) & (Stay.scheduled_end_at <= get_now())
    stays = await context.db.scalars(
        select(Stay)
        .where(is_due_to_start | is_due_to_end)
        .limit(BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    )
    for stay in stays:
        reschedule_stay(context, stay)
