import secrets
from collections.abc import Callable
from dataclasses import dataclass
from datetime import time, timedelta
from io import BytesIO
from typing import Any, TypeVar
from uuid import UUID

import httpx
from PIL import Image

from tamiu.accounts.models import User
from tamiu.accounts.sessions import create_session
from tamiu.context import Runtime
from tamiu.core.clock import combine_wita, get_wita_date
from tamiu.core.database import Base
from tamiu.properties.models import Property, PropertyType, StaffMembership, StaffRole
from tamiu.stays.models import Stay, StayMember, StayStatus

RowT = TypeVar("RowT", bound=Base)


@dataclass(frozen=True)
class Actor:
    """A signed-in user."""

    id: UUID
    name: str
    email: str | None
    token: str
    client: httpx.AsyncClient


def encode_image(
    size: tuple[int, int] = (40, 30), image_format: str = "JPEG", **options: Any
) -> bytes:
    content = BytesIO()
    Image.new("RGB", size, "teal").save(content, image_format, **options)
    return content.getvalue()


async def upload_photo(actor: Actor) -> str:
    response = await actor.client.post("/photos", files={"file": ("photo.jpg", encode_image())})
    return str(response.json()["id"])


class Factory:
    """Inserts the rows that every domain needs. Keyword arguments override columns."""

    def __init__(self, runtime: Runtime, create_client: Callable[[str], httpx.AsyncClient]) -> None:
        self.runtime = runtime
        self.create_client = create_client

    async def save(self, row: RowT) -> RowT:
        async with self.runtime.begin() as context:
            context.db.add(row)
        return row

    async def create_user(self, name: str = "Emma Larsen", **columns: Any) -> Actor:
        email = f"user-{secrets.token_hex(4)}@example.com"
        user = await self.save(User(name=name, **{"auth_id": email, "email": email, **columns}))
        async with self.runtime.begin() as context:
            token = create_session(context, user.id).token
        return Actor(user.id, name, user.email, token, self.create_client(token))

    async def create_property(self, name: str = "Villa Kemuning", **columns: Any) -> Property:
        defaults = {"type": PropertyType.VILLA, "area": "Ubud", "lat": -8.5069, "lng": 115.2625}
        return await self.save(Property(name=name, **{**defaults, **columns}))

    async def create_staff(
        self,
        property: Property,
        name: str = "Wayan",
        role: StaffRole = StaffRole.STAFF,
        **columns: Any,
    ) -> Actor:
        actor = await self.create_user(name, **columns)
        await self.save(StaffMembership(user_id=actor.id, property_id=property.id, role=role))
        return actor

    async def create_stay(
        self, property: Property, guest: Actor | None = None, **columns: Any
    ) -> Stay:
        """By default an active stay, from yesterday until three days from now."""
        check_out = columns.get("check_out", get_wita_date() + timedelta(days=3))
        defaults = {
            "property_id": property.id,
            "room": "12",
            "guest_name": guest.name if guest else "Hiro Tanaka",
            "guest_user_id": guest.id if guest else None,
            "code": "".join(secrets.choice("ABCDEFGHJKMNPQRSTUVWXYZ") for _ in range(6)),
            "check_in": get_wita_date() - timedelta(days=1),
            "check_out": check_out,
            "scheduled_end_at": combine_wita(check_out, time(12)),
            "status": StayStatus.ACTIVE,
        }
        stay = await self.save(Stay(**{**defaults, **columns}))
        if guest:
            await self.save(StayMember(stay_id=stay.id, user_id=guest.id))
        return stay
