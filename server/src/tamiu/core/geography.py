from math import asin, cos, radians, sin, sqrt
from typing import Annotated, Self

from pydantic import Field, model_validator

from tamiu.core.i18n import LocalizedText
from tamiu.core.schemas import ApiModel, InvalidValueError

EARTH_RADIUS_KM = 6371.0


class Coordinates(ApiModel):
    lat: Annotated[float, Field(strict=True, ge=-90, le=90)]
    lng: Annotated[float, Field(strict=True, ge=-180, le=180)]


class BaliCoordinates(Coordinates):
    @model_validator(mode="after")
    def require_bali(self) -> Self:
        # A bounding box, because beaches fall just outside the coastline.
        if not (-8.90 <= self.lat <= -8.03 and 114.42 <= self.lng <= 115.72):
            raise InvalidValueError(
                LocalizedText(en="This point is outside Bali.", id="Titik ini di luar Bali.")
            )
        return self


def compute_great_circle_km(start: Coordinates, end: Coordinates) -> float:
    haversine = (
        sin(radians(end.lat - start.lat) / 2) ** 2
        + cos(radians(start.lat))
        * cos(radians(end.lat))
        * sin(radians(end.lng - start.lng) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_KM * asin(sqrt(haversine))
