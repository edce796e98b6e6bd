from datetime import datetime
from uuid import UUID

from tamiu.core.geography import BaliCoordinates, Coordinates
from tamiu.core.pagination import PageQuery
from tamiu.core.schemas import ApiModel, Name
from tamiu.core.search import SearchText
from tamiu.properties.models import PropertyType


class PartnerInput(ApiModel):
    name: Name
    type: PropertyType
    area: Name
    location: BaliCoordinates


class PartnerQuery(PageQuery):
    search: SearchText = ""


class PartnerReply(ApiModel):
    """What an agent sees of a property: nothing about its stays, requests or guests."""

    id: UUID
    name: str
    type: PropertyType
    area: str
    location: Coordinates
    phone: str | None
    address: str
    sla_minutes: int
    active: bool
    has_manager: bool
    created_at: datetime
