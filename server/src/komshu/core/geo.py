"""Geometry on a spherical Earth. Angles are in degrees and lengths in meters."""

from math import asin, atan2, cos, degrees, radians, sin, sqrt
from typing import NamedTuple

EARTH_RADIUS_M = 6_371_008.8


class Point(NamedTuple):
    lat: float
    lng: float


def calculate_distance_m(start: Point, end: Point) -> float:
    haversine = (
        sin(radians(end.lat - start.lat) / 2) ** 2
        + cos(radians(start.lat)) * cos(radians(end.lat)) * sin(radians(end.lng - start.lng) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_M * asin(min(1.0, sqrt(haversine)))


def calculate_destination(start: Point, *, bearing: float, distance_m: float) -> Point:
    angle = distance_m / EARTH_RADIUS_M
    start_lat = radians(start.lat)
    end_lat = asin(sin(start_lat) * cos(angle) + cos(start_lat) * sin(angle) * cos(radians(bearing)))
    lng_offset = atan2(
        sin(radians(bearing)) * sin(angle),
        cos(start_lat) * cos(angle) - sin(start_lat) * sin(angle) * cos(radians(bearing)),
    )
    return Point(degrees(end_lat), normalize_longitude(start.lng + degrees(lng_offset)))


def normalize_longitude(lng: float) -> float:
    return (lng + 180) % 360 - 180


def convert_to_ecef(point: Point) -> list[float]:
    """Return Earth-centered x, y and z, as in the `position_ecef` columns."""
    lat, lng = radians(point.lat), radians(point.lng)
    return [
        EARTH_RADIUS_M * cos(lat) * cos(lng),
        EARTH_RADIUS_M * cos(lat) * sin(lng),
        EARTH_RADIUS_M * sin(lat),
    ]


def convert_arc_to_chord_m(arc_m: float) -> float:
    """Return the straight-line distance between two points that are `arc_m` apart on the surface."""
    return 2 * EARTH_RADIUS_M * sin(arc_m / (2 * EARTH_RADIUS_M))


def convert_chord_to_arc_m(chord_m: float) -> float:
    return 2 * EARTH_RADIUS_M * asin(chord_m / (2 * EARTH_RADIUS_M))
