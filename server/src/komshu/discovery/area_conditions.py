"""Area conditions on `lat` and `lng`, whose row counts the planner can estimate, unlike a cube's."""

from math import asin, cos, degrees, radians, sin

from sqlalchemy import ColumnElement, and_, func, or_, true

from komshu.core.geo import EARTH_RADIUS_M, normalize_longitude
from komshu.discovery.schemas import SearchFilters
from komshu.models.listings import Listing


def is_between_meridians(west: float, east: float) -> ColumnElement[bool]:
    return Listing.lng.between(west, east) if west <= east else or_(Listing.lng >= west, Listing.lng <= east)


def is_in_circle(search: SearchFilters) -> ColumnElement[bool]:
    """Apply the radius by the spherical law of cosines, after a bounding box that the index can scan."""
    angle = search.radius_m / EARTH_RADIUS_M
    origin_lat = radians(search.lat)
    if abs(search.lat) + degrees(angle) < 90:
        half_width = degrees(asin(sin(angle) / cos(origin_lat)))
        is_in_longitude_range = is_between_meridians(
            normalize_longitude(search.lng - half_width), normalize_longitude(search.lng + half_width)
        )
    else:
        # The circle contains a pole, and with it every longitude.
        is_in_longitude_range = true()
    lat = func.radians(Listing.lat)
    cosine_of_distance = sin(origin_lat) * func.sin(lat) + cos(origin_lat) * func.cos(lat) * func.cos(
        func.radians(Listing.lng - search.lng)
    )
    # The path along the origin's parallel and then a meridian. Unlike the distance, it needs no trigonometry.
    upper_bound_degrees = func.abs(Listing.lng - search.lng) * cos(origin_lat) + func.abs(
        Listing.lat - search.lat
    )
    return and_(
        Listing.lat.between(search.lat - degrees(angle), search.lat + degrees(angle)),
        is_in_longitude_range,
        or_(upper_bound_degrees <= degrees(angle), cosine_of_distance >= cos(angle)),
    )
