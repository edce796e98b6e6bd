from sqlalchemy import case

from tamiu.catalog.models import ServiceCategory
from tamiu.context import Context
from tamiu.service_requests.models import IS_OPEN, ServiceRequest
from tamiu.service_requests.replies import update_requests
from tamiu.stays.models import Stay


async def update_open_requests(context: Context, stay: Stay) -> None:
    """Copy the stay's room and guest name to its open requests. A fault stays in its room."""
    is_maintenance = ServiceRequest.category == ServiceCategory.MAINTENANCE
    await update_requests(
        context,
        (ServiceRequest.stay_id == stay.id) & IS_OPEN,
        guest_name=stay.guest_name,
        room=case((is_maintenance, ServiceRequest.room), else_=stay.room),
        room_name=case((is_maintenance, ServiceRequest.room_name), else_=stay.room_name),
    )
