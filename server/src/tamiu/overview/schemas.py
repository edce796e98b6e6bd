from datetime import datetime
from uuid import UUID

from tamiu.core.schemas import ApiModel
from tamiu.stays.models import StayStatus


class SetupProgressReply(ApiModel):
    has_catalog: bool
    has_stay: bool
    has_contact_details: bool
    # True once a second person is on the team or invited.
    has_colleague: bool


class StayMovementReply(ApiModel):
    id: UUID
    room: str
    guest_name: str
    current_status: StayStatus
    end_at: datetime
    guest_user_id: UUID | None


class OverviewReply(ApiModel):
    """A manager's day. Overdue and late requests are in the live queue."""

    setup: SetupProgressReply
    open_follow_up_count: int
    arrivals: list[StayMovementReply]
    departures: list[StayMovementReply]
