from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select

from tamiu.access.caller import Caller
from tamiu.bookings.closures.models import ServiceClosure
from tamiu.bookings.closures.schemas import ServiceClosureInput, ServiceClosureReply
from tamiu.context import Context
from tamiu.core.clock import get_now
from tamiu.core.errors import InvalidFieldsError
from tamiu.core.i18n import Locale, LocalizedText, format_wita_date_time
from tamiu.core.rows import get_row, save_row

Period = tuple[datetime, datetime]

SELECT_OVERLAPPING_CLOSURES = select(ServiceClosure).where(
    ServiceClosure.active,
    ServiceClosure.end_at > bindparam("start_at"),
    ServiceClosure.start_at <= bindparam("end_at"),
)


def describe_closure(closure: ServiceClosure) -> LocalizedText:
    start, end = format_wita_date_time(closure.start_at), format_wita_date_time(closure.end_at)
    return LocalizedText(
        en=f"No travel is possible from {start.en} to {end.en} because of "
        f"{closure.name.translate(Locale.EN)}. Choose another time.",
        id=f"Perjalanan ditiadakan dari {start.id} sampai {end.id} karena "
        f"{closure.name.translate(Locale.ID)}. Pilih waktu lain.",
    )


async def require_no_closure(context: Context, periods: Sequence[Period]) -> None:
    """`periods` are in ascending order."""
    closures = await context.db.scalars(
        SELECT_OVERLAPPING_CLOSURES, {"start_at": periods[0][0], "end_at": periods[-1][1]}
    )
    for closure in closures:
        if any(start < closure.end_at and end >= closure.start_at for start, end in periods):
            raise InvalidFieldsError({"startAt": describe_closure(closure)})


async def list_closures(context: Context, caller: Caller) -> list[ServiceClosureReply]:
    statement = select(ServiceClosure).where(ServiceClosure.end_at > get_now())
    if not caller.is_agent:
        statement = statement.where(ServiceClosure.active)
    closures = await context.db.scalars(statement.order_by(ServiceClosure.start_at))
    return [ServiceClosureReply.model_validate(closure) for closure in closures]


async def create_closure(context: Context, body: ServiceClosureInput) -> ServiceClosureReply:
    return ServiceClosureReply.model_validate(await save_row(context.db, ServiceClosure(), body))


async def update_closure(
    context: Context, closure_id: UUID, body: ServiceClosureInput
) -> ServiceClosureReply:
    closure = await get_row(context.db, ServiceClosure, closure_id)
    return ServiceClosureReply.model_validate(await save_row(context.db, closure, body))
