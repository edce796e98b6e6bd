from datetime import time
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from tamiu.core.database import Base, Entity
from tamiu.core.i18n import LocalizedText
from tamiu.core.messages import EMPTY_TEXT
from tamiu.media.models import PhotoReference


class ServiceCategory(StrEnum):
    ROOM_SERVICE = "room_service"
    FOOD = "food"
    AMENITY = "amenity"
    CLEANING = "cleaning"
    MAINTENANCE = "maintenance"


CATEGORY_NAMES = {
    ServiceCategory.ROOM_SERVICE: LocalizedText(en="Room Service", id="Layanan Kamar"),
    ServiceCategory.FOOD: LocalizedText(en="Food & Drink", id="Makanan & Minuman"),
    ServiceCategory.AMENITY: LocalizedText(en="Amenities", id="Amenitas"),
    ServiceCategory.CLEANING: LocalizedText(en="Cleaning", id="Kebersihan"),
    ServiceCategory.MAINTENANCE: LocalizedText(en="Maintenance", id="Perbaikan"),
}


class DietaryTag(StrEnum):
    VEGETARIAN = "vegetarian"
    VEGAN = "vegan"
    HALAL = "halal"
    SPICY = "spicy"
    NUTS = "nuts"
    GLUTEN = "gluten"
    SHELLFISH = "shellfish"


class ItemArtwork(StrEnum):
    """Illustrations that are bundled with the app."""

    AYAM_BETUTU = "dish-ayam-betutu"
    CLUB_SANDWICH = "dish-club-sandwich"
    FRUIT_PLATTER = "dish-fruit-platter"
    GADO_GADO = "dish-gado-gado"
    GRILLED_FISH = "dish-grilled-fish"
    MIE_GORENG = "dish-mie-goreng"
    NASI_GORENG = "dish-nasi-goreng"
    PANCAKES = "dish-pancakes"
    PIZZA = "dish-pizza"
    SATE_LILIT = "dish-sate-lilit"
    SMOOTHIE_BOWL = "dish-smoothie-bowl"
    COCONUT = "drink-coconut"
    COFFEE = "drink-coffee"
    JUICE = "drink-juice"


class ItemIcon(StrEnum):
    """Names in the Material Icons set."""

    AIR_CONDITIONER = "ac-unit"
    BED = "bed"
    BREAKFAST = "free-breakfast"
    BROOM = "cleaning-services"
    COCKTAIL = "local-bar"
    CRIB = "crib"
    INSECT = "pest-control"
    IRON = "iron"
    LAUNDRY = "local-laundry-service"
    LIGHT = "lightbulb"
    LUGGAGE = "luggage"
    PLUMBING = "plumbing"
    POOL = "pool"
    POWER = "power"
    RESTAURANT = "restaurant"
    ROOM_SERVICE = "room-service"
    SOAP = "soap"
    SPA = "spa"
    SPARKLES = "auto-awesome"
    TOOLS = "handyman"
    TOWEL = "dry-cleaning"
    UMBRELLA = "beach-access"
    WATER = "water-drop"
    WIFI = "wifi"


class CatalogItem(Entity):
    __tablename__ = "catalog_items"

    property_id: Mapped[UUID] = mapped_column(ForeignKey("properties.id"), index=True)
    category: Mapped[ServiceCategory]
    name: Mapped[LocalizedText]
    description: Mapped[LocalizedText] = mapped_column(default=EMPTY_TEXT)
    section: Mapped[LocalizedText] = mapped_column(default=EMPTY_TEXT)
    price_idr: Mapped[int] = mapped_column(BigInteger)
    dietary_tags: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    # The app shows the photo, else the artwork, else the icon, else the category's icon.
    photo_id: Mapped[PhotoReference]
    artwork: Mapped[ItemArtwork | None]
    icon: Mapped[ItemIcon | None]
    quick_request: Mapped[bool] = mapped_column(default=False)
    # False means sold out: guests still see the item, unlike a hidden one.
    available: Mapped[bool] = mapped_column(default=True)
    hidden: Mapped[bool] = mapped_column(default=False)
    position: Mapped[int] = mapped_column(default=0)


class ServiceHours(Base):
    """WITA times. A category without a row is always open."""

    __tablename__ = "service_hours"

    property_id: Mapped[UUID] = mapped_column(ForeignKey("properties.id"), primary_key=True)
    category: Mapped[ServiceCategory] = mapped_column(primary_key=True)
    opens_at: Mapped[time]
    closes_at: Mapped[time]
