from datetime import datetime
from typing import Annotated
from uuid import UUID

from tamiu.consultations.models import ConsultationStatus
from tamiu.core.pagination import PageQuery
from tamiu.core.schemas import ApiModel, Instant, TextLimits


class ConsultationInput(ApiModel):
    client_id: UUID | None = None
    topic: Annotated[str, TextLimits(300, min_length=1)]
    requested_slot: Instant


class ConsultationTransitionInput(ApiModel):
    status: ConsultationStatus
    # For `scheduled`. It defaults to the requested slot.
    scheduled_at: Instant | None = None
    note: Annotated[str, TextLimits(300)] | None = None


class ConsultationQuery(PageQuery):
    status: ConsultationStatus | None = None


class ConsultationReply(ApiModel):
    id: UUID
    property_id: UUID
    property_name: str
    requester_name: str
    agent_name: str | None
    topic: str
    requested_slot: datetime
    status: ConsultationStatus
    scheduled_at: datetime | None
    note: str
    created_at: datetime
