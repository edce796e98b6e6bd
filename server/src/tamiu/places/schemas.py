from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictBool

from tamiu.core.geography import BaliCoordinates, Coordinates
from tamiu.core.i18n import LocalizedText
from tamiu.core.schemas import ApiModel, LocalizedDescriptionInput, Name
from tamiu.media.schemas import PhotoReply
from tamiu.places.models import PlaceCategory

# The app bundles the illustrations, and shows an icon for a name that it does not know.
ArtworkName = Annotated[str, Field(pattern=r"^[a-z]+(-[a-z]+)+$", max_length=40)]


class PlaceInput(ApiModel):
    name: Name
    category: PlaceCategory
    area: Name
    location: BaliCoordinates
    description: LocalizedDescriptionInput
    hours: LocalizedDescriptionInput
    etiquette: LocalizedDescriptionInput
    artwork: ArtworkName
    photo_id: UUID | None
    is_hidden: StrictBool


class PlaceReply(ApiModel):
    id: UUID
    name: str
    category: PlaceCategory
    area: str
    location: Coordinates
    description: LocalizedText
    hours: LocalizedText
    etiquette: LocalizedText
    artwork: str
    photo: PhotoReply | None
    is_hidden: bool
