"""Names of the socket rooms. The server puts each socket in its rooms at the handshake."""

from uuid import UUID

AGENTS_ROOM = "agents"


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_stay_room(stay_id: UUID) -> str:
    """Holds the guests who are members of the stay."""
    return f"stay:{stay_id}"


def get_property_room(property_id: UUID) -> str:
    """Holds the property's staff and managers, and no guest."""
    return f"property:{property_id}"
