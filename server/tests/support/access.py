"""Vocabulary for the `access_rules.py` files, which say who may call each route."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass, field
from typing import Any

from tamiu.properties.models import Property
from tamiu.stays.models import Stay
from tests.support.factory import Actor, Factory

# The "other" guest and manager belong to another property.
SIGNED_IN = ("guest", "staff", "manager", "agent", "other_guest", "other_manager")
EVERYONE = ("anonymous", *SIGNED_IN)
STAFF = ("staff", "manager")


@dataclass(frozen=True)
class World:
    factory: Factory
    villa: Property
    stay: Stay
    guest: Actor
    staff: Actor
    manager: Actor
    agent: Actor
    other_guest: Actor
    other_manager: Actor


@dataclass(frozen=True)
class Call:
    """A valid call. `propertyId` and `stayId` default to those of the world."""

    path: dict[str, object] = field(default_factory=dict)
    json: object = None
    params: dict[str, Any] | None = None
    files: dict[str, Any] | None = None
    data: dict[str, Any] | None = None


@dataclass(frozen=True)
class AccessRule:
    """The first of `allowed` must succeed; everyone outside `allowed` must be refused."""

    allowed: tuple[str, ...]
    call: Call | Callable[[World], Awaitable[Call]] = field(default_factory=Call)
