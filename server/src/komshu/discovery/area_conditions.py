"""Area conditions on `lat` and `lng`, whose row counts the planner can estimate, unlike a cube's."""

from math import asin, cos, degrees, radians, sin

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, func, or_

from komshu.core.geo import EARTH_RADIUS_M, normalize_longitude
from komshu.discovery.schemas import SearchFilters
from komshu.models.listings import Listing


def is_between_meridians(west: float, east: float) -> ColumnElement[bool]:
    return Listing.lng.between(west, east) if west <= east else or_(Listing.lng >= west, Listing.lng <= east)


def is_in_circle(search: SearchFilters) -> ColumnElement[bool]:
    return and_(is_in_box_around_circle(search), is_within_radius(search, lat=Listing.lat, lng=Listing.lng))


def is_in_box_around_circle(search: SearchFilters) -> ColumnElement[bool]:
    """The part of the radius condition that an index can scan."""
    angle = search.radius_m / EARTH_RADIUS_M
    is_in_latitude_range = Listing.lat.between(search.lat - degrees(angle), search.lat + degrees(angle))
    if abs(search.lat) + degrees(angle) >= 90:
        # The circle contains a pole, and with it every longitude.
        return is_in_latitude_range
    half_width = degrees(asin(sin(angle) / cos(radians(search.lat))))
    west, east = normalize_longitude(search.lng - half_width), normalize_longitude(search.lng + half_width)
    return and_(is_in_latitude_range, is_between_meridians(west, east))


def is_within_radius(
    search: SearchFilters, *, lat: SQLColumnExpression[float], lng: SQLColumnExpression[float]
) -> ColumnElement[bool]:
    """Apply the radius by the spherical law of cosines."""
    angle = search.radius_m / EARTH_RADIUS_M
    origin_lat = radians(search.lat)
    sine_term = sin(origin_lat) * func.sin(func.radians(lat))
    cosine_term = cos(origin_lat) * func.cos(func.radians(lat)) * func.cos(func.radians(lng - search.lng))
    # The path along the origin's parallel and then a meridian. Unlike the distance, it needs no trigonometry.
    upper_bound_degrees = func.abs(lng - search.lng) * cos(origin_lat) + func.abs(lat - search.lat)
    return or_(upper_bound_degrees <= degrees(angle), sine_term + cosine_term >= cos(angle))
