from datetime import datetime, time
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from tamiu.catalog.errors import OutsideServiceHoursError
from tamiu.catalog.models import ServiceCategory, ServiceHours
from tamiu.catalog.schemas import ServiceHoursInput
from tamiu.catalog.service import emit_catalog_changed
from tamiu.context import Context
from tamiu.core.clock import WITA


def require_within_hours(opens_at: time, closes_at: time, instant: datetime) -> None:
    time_of_day = instant.astimezone(WITA).time()
    if opens_at < closes_at:
        is_open = opens_at <= time_of_day < closes_at
    else:
        is_open = time_of_day >= opens_at or time_of_day < closes_at
    if not is_open:
        raise OutsideServiceHoursError(opens_at, closes_at)


async def set_service_hours(
    context: Context, property_id: UUID, category: ServiceCategory, body: ServiceHoursInput
) -> None:
    times = {"opens_at": body.opens_at, "closes_at": body.closes_at}
    await context.db.execute(
        insert(ServiceHours)
        .values(property_id=property_id, category=category, **times)
        .on_conflict_do_update(
            index_elements=[ServiceHours.property_id, ServiceHours.category], set_=times
        )
    )
    await emit_catalog_changed(context, property_id)


async def clear_service_hours(
    context: Context, property_id: UUID, category: ServiceCategory
) -> None:
    await context.db.execute(
        delete(ServiceHours).where(
            ServiceHours.property_id == property_id, ServiceHours.category == category
        )
    )
    await emit_catalog_changed(context, property_id)
