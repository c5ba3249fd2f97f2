"""Great-circle distance, in Python and in SQL over a model's `lat` and `lng` columns."""

import math
from typing import Any

from django.db.models import FloatField, Func, Q

EARTH_RADIUS_KM = 6371.0088


def calculate_distance_km(lat_a: float, lng_a: float, lat_b: float, lng_b: float) -> float:
    haversine = (
        math.sin(math.radians(lat_b - lat_a) / 2) ** 2
        + math.cos(math.radians(lat_a))
        * math.cos(math.radians(lat_b))
        * math.sin(math.radians(lng_b - lng_a) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_KM * math.asin(math.sqrt(min(1, haversine)))


class DistanceKm(Func):
    """`calculate_distance_km` from a point to each row."""

    output_field = FloatField()

    def __init__(self, lat: float, lng: float) -> None:
        super().__init__("lat", "lng")
        self.lat, self.lng = lat, lng

    def as_sql(
        self, compiler: Any, connection: Any, *args: Any, **kwargs: Any
    ) -> tuple[str, tuple[Any, ...]]:
        lat, lng = (compiler.compile(column)[0] for column in self.source_expressions)
        haversine = (
            f"SIN(RADIANS({lat} - %s) / 2) ^ 2"
            f" + %s * COS(RADIANS({lat})) * SIN(RADIANS({lng} - %s) / 2) ^ 2"
        )
        sql = f"({2 * EARTH_RADIUS_KM} * ASIN(SQRT(LEAST(1, {haversine}))))"
        return sql, (self.lat, math.cos(math.radians(self.lat)), self.lng)


def build_box_condition(*, south: float, west: float, north: float, east: float) -> Q:
    """`west` is greater than `east` when the box crosses the 180th meridian."""
    if west <= east:
        return Q(lat__range=(south, north), lng__range=(west, east))
    return Q(lat__range=(south, north)) & (Q(lng__gte=west) | Q(lng__lte=east))


def build_enclosing_box_condition(lat: float, lng: float, radius_km: float) -> Q:
    """The smallest box around a circle, which an index on (lat, lng) can serve."""
    angular_radius = radius_km / EARTH_RADIUS_KM
    south, north = lat - math.degrees(angular_radius), lat + math.degrees(angular_radius)
    if south <= -90 or north >= 90:
        return Q(lat__range=(south, north))
    lng_delta = math.degrees(math.asin(math.sin(angular_radius) / math.cos(math.radians(lat))))
    west, east = _wrap_longitude(lng - lng_delta), _wrap_longitude(lng + lng_delta)
    return build_box_condition(south=south, west=west, north=north, east=east)


def _wrap_longitude(lng: float) -> float:
    return (lng + 180) % 360 - 180
