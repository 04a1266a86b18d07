"""Map results, read from the (lat, lng) index so that counting a dense city visits no table rows."""

from math import asin, cos, degrees, radians, sin
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, or_, select, true
from sqlalchemy.ext.asyncio import AsyncConnection

from komshu.core.geo import EARTH_RADIUS_M, normalize_longitude
from komshu.discovery.filters import CHORD_DISTANCE_M, VIEWER_ID, bind_filters, build_filter_conditions
from komshu.discovery.schemas import MapCluster, MapResults, MapSearch
from komshu.listings.cards import CARD_COLUMNS, build_card, is_favorite
from komshu.models.listings import Listing

MAX_PIN_COUNT = 300
GRID_CELLS_PER_SIDE = 16
MIN_CELL_DEGREES = 1e-6


async def search_map(connection: AsyncConnection, *, search: MapSearch, viewer_id: UUID) -> MapResults:
    shape, parameters = bind_filters(search, viewer_id=viewer_id)
    conditions = [is_in_viewport(search), is_in_circle(search), *build_filter_conditions(shape)]

    cell_height = max((search.north - search.south) / GRID_CELLS_PER_SIDE, MIN_CELL_DEGREES)
    cell_width = max(get_viewport_width(search) / GRID_CELLS_PER_SIDE, MIN_CELL_DEGREES)
    cells = await connection.execute(
        select(func.avg(Listing.lat), func.avg(Listing.lng), func.count())
        .where(*conditions)
        .group_by(func.floor(Listing.lat / cell_height), func.floor(Listing.lng / cell_width)),
        parameters,
    )
    clusters = [MapCluster(lat=lat, lng=lng, count=count) for lat, lng, count in cells]
    if not 0 < sum(cluster.count for cluster in clusters) <= MAX_PIN_COUNT:
        return MapResults(pins=[], clusters=clusters)

    rows = await connection.execute(
        select(*CARD_COLUMNS, is_favorite(Listing.id, viewer_id=VIEWER_ID))
        .where(*conditions)
        .order_by(CHORD_DISTANCE_M, Listing.id),
        parameters,
    )
    return MapResults(pins=[build_card(row, origin=search.origin) for row in rows], clusters=[])


def get_viewport_width(search: MapSearch) -> float:
    return search.east - search.west + (360 if search.west > search.east else 0)


def is_in_viewport(search: MapSearch) -> ColumnElement[bool]:
    return and_(
        Listing.lat.between(search.south, search.north), is_between_meridians(search.west, search.east)
    )


def is_between_meridians(west: float, east: float) -> ColumnElement[bool]:
    return Listing.lng.between(west, east) if west <= east else or_(Listing.lng >= west, Listing.lng <= east)


def is_in_circle(search: MapSearch) -> ColumnElement[bool]:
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
    return and_(
        Listing.lat.between(search.lat - degrees(angle), search.lat + degrees(angle)),
        is_in_longitude_range,
        cosine_of_distance >= cos(angle),
    )
