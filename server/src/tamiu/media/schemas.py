from enum import StrEnum
from uuid import UUID

from tamiu.core.routing import API_PREFIX
from tamiu.core.schemas import ApiModel


class PhotoSize(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


class PhotoReply(ApiModel):
    """The URLs are relative to the server, and need the bearer token."""

    id: UUID
    url: str
    thumbnail_url: str


def build_photo_reply(route_path: str, photo_id: UUID) -> PhotoReply:
    """Link to the route of the domain that serves the photo, such as `/places/<id>/photo`."""
    # The version parameter gives a replaced photo a new URL, so that clients can cache forever.
    url = f"{API_PREFIX}{route_path}?version={photo_id.hex[:12]}"
    return PhotoReply(id=photo_id, url=url, thumbnail_url=f"{url}&size={PhotoSize.THUMBNAIL}")
