from enum import StrEnum

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from tamiu.bookings.enums import VehicleClass
from tamiu.core.database import Entity
from tamiu.core.i18n import LocalizedText


class TariffType(StrEnum):
    """Vehicles and guides are priced per day; tickets and administration per person."""

    VEHICLE = "vehicle"
    TICKET = "ticket"
    GUIDE = "guide"
    ADMIN = "admin"


class Tariff(Entity):
    __tablename__ = "tariffs"

    # Set on imported rows, so that a second import skips them.
    import_key: Mapped[str | None] = mapped_column(unique=True)
    type: Mapped[TariffType]
    name: Mapped[LocalizedText]
    description: Mapped[LocalizedText]
    # Null means that an agent quotes each booking.
    price_idr: Mapped[int | None] = mapped_column(BigInteger)
    capacity: Mapped[int | None]
    active: Mapped[bool] = mapped_column(default=True)


class TransferZone(Entity):
    """The road between the airport and an area, with a price for each vehicle class."""

    __tablename__ = "transfer_zones"

    import_key: Mapped[str | None] = mapped_column(unique=True)
    name: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    road_km: Mapped[int]
    min_duration_minutes: Mapped[int]
    max_duration_minutes: Mapped[int]
    car_price_idr: Mapped[int | None] = mapped_column(BigInteger)
    van_price_idr: Mapped[int | None] = mapped_column(BigInteger)
    active: Mapped[bool] = mapped_column(default=True)

    def get_price_idr(self, vehicle_class: VehicleClass) -> int | None:
        return self.car_price_idr if vehicle_class is VehicleClass.CAR else self.van_price_idr
