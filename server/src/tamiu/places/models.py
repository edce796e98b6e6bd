from enum import StrEnum

from sqlalchemy import literal_column
from sqlalchemy.orm import Mapped, mapped_column

from tamiu.core.database import Entity
from tamiu.core.i18n import LocalizedText
from tamiu.media.models import PhotoReference


class PlaceCategory(StrEnum):
    ATTRACTION = "attraction"
    BEACH = "beach"
    CULTURAL_SITE = "cultural_site"
    SOUVENIR_SHOP = "souvenir_shop"
    EATERY = "eatery"


class PlaceSource(StrEnum):
    # Added by an agent.
    CURATED = "curated"
    # Imported from the reference data.
    EXTERNAL = "external"


class Place(Entity):
    __tablename__ = "places"

    name: Mapped[str]
    category: Mapped[PlaceCategory]
    area: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    description: Mapped[LocalizedText]
    hours: Mapped[LocalizedText]
    etiquette: Mapped[LocalizedText]
    # The illustration that the app shows while there is no photo.
    artwork: Mapped[str]
    photo_id: Mapped[PhotoReference]
    is_hidden: Mapped[bool] = mapped_column(default=False)
    source: Mapped[PlaceSource] = mapped_column(default=PlaceSource.CURATED)
    external_id: Mapped[str | None] = mapped_column(unique=True)
    # Every update increments it, which changes the list's ETag.
    version: Mapped[int] = mapped_column(default=1, onupdate=literal_column("version") + 1)
