from datetime import datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

from tamiu.catalog.models import ServiceCategory
from tamiu.core.clock import get_now
from tamiu.properties.models import Property
from tamiu.ratings.models import Rating
from tamiu.service_requests.models import RequestChannel, RequestStatus, ServiceRequest
from tests.support.factory import Actor, Factory

SLA = timedelta(minutes=30)


def build_line(name: str, item_id: UUID | None = None) -> dict[str, Any]:
    return {
        "itemId": str(item_id or uuid4()),
        "qty": 1,
        "priceIdr": 45_000,
        "name": {"en": name, "id": ""},
        "photo": None,
        "artwork": None,
        "icon": None,
    }


class History:
    """Inserts a property's past requests and ratings."""

    def __init__(self, factory: Factory, partner: Property, author: Actor) -> None:
        self.factory = factory
        self.partner = partner
        self.author = author

    async def add_request(
        self,
        created_at: datetime | None = None,
        response_minutes: float | None = None,
        **columns: Any,
    ) -> ServiceRequest:
        """By default a request from two hours ago, accepted if `response_minutes` is given."""
        created_at = created_at or get_now() - timedelta(hours=2)
        defaults = {
            "property_id": self.partner.id,
            "created_by": self.author.id,
            "client_id": uuid4(),
            "room": "12",
            "category": ServiceCategory.FOOD,
            "channel": RequestChannel.APP,
            "items": [],
            "total_idr": 0,
            "status": RequestStatus.NEW,
            "created_at": created_at,
            "overdue_at": created_at + SLA,
        }
        if response_minutes is not None:
            defaults["status"] = RequestStatus.ACCEPTED
            defaults["accepted_at"] = created_at + timedelta(minutes=response_minutes)
        return await self.factory.save(ServiceRequest(**defaults | columns))

    async def add_rating(
        self, stars: int, created_at: datetime | None = None, **columns: Any
    ) -> Rating:
        request = await self.add_request(created_at, response_minutes=1)
        defaults = {
            "request_id": request.id,
            "property_id": self.partner.id,
            "created_at": request.created_at,
        }
        return await self.factory.save(Rating(stars=stars, **defaults | columns))
