"""Map results, read from the (lat, lng) index so that counting a dense city visits no table rows."""

from uuid import UUID

from sqlalchemy import ColumnElement, Integer, Select, and_, func, literal_column, select
from sqlalchemy.ext.asyncio import AsyncConnection

from komshu.discovery.area_conditions import is_between_meridians, is_in_box_around_circle, is_within_radius
from komshu.discovery.filters import bind_filters, build_filter_conditions, build_text_index_conditions
from komshu.discovery.schemas import MapCluster, MapResults, MapSearch
from komshu.discovery.statements import select_sorted_cards
from komshu.listings.cards import build_cards
from komshu.models.listings import Listing

MAX_PIN_COUNT = 300
GRID_CELLS_PER_SIDE = 16
MIN_CELL_DEGREES = 1e-6


async def search_map(connection: AsyncConnection, *, search: MapSearch, viewer_id: UUID) -> MapResults:
    shape, parameters = bind_filters(search, viewer_id=viewer_id)
    conditions = [
        is_in_viewport(search),
        is_in_box_around_circle(search),
        *build_text_index_conditions(search.q),
        *build_filter_conditions(shape),
    ]
    cells = await connection.execute(select_grid_cells(search, conditions), parameters)
    clusters = [
        MapCluster(lat=lat_sum / count, lng=lng_sum / count, count=count) for lat_sum, lng_sum, count in cells
    ]
    if not 0 < sum(cluster.count for cluster in clusters) <= MAX_PIN_COUNT:
        return MapResults(pins=[], clusters=clusters)

    conditions.append(is_within_radius(search, lat=Listing.lat, lng=Listing.lng))
    rows = await connection.execute(select_sorted_cards(conditions), parameters)
    return MapResults(pins=build_cards(rows.all(), origin=search.origin), clusters=[])


def select_grid_cells(search: MapSearch, conditions: list[ColumnElement[bool]]) -> Select[float, float, int]:
    """Select for each cell the sums of its listings' latitudes and longitudes, and their count."""
    # An owner's listings share a point, so the radius and the cell are computed once per point.
    points = (
        select(Listing.lat, Listing.lng, func.count().cast(Integer).label("listing_count"))
        .where(*conditions)
        .group_by(Listing.lat, Listing.lng)
        # Keeps PostgreSQL from moving the radius condition into this subquery.
        .offset(literal_column("0"))
        .subquery("points")
    )
    lat, lng, listing_count = points.c
    cell_height = max((search.north - search.south) / GRID_CELLS_PER_SIDE, MIN_CELL_DEGREES)
    cell_width = max(get_viewport_width(search) / GRID_CELLS_PER_SIDE, MIN_CELL_DEGREES)
    return (
        select(func.sum(lat * listing_count), func.sum(lng * listing_count), func.sum(listing_count))
        .where(is_within_radius(search, lat=lat, lng=lng))
        .group_by(func.floor(lat / cell_height), func.floor(lng / cell_width))
    )


def get_viewport_width(search: MapSearch) -> float:
    return search.east - search.west + (360 if search.west > search.east else 0)


def is_in_viewport(search: MapSearch) -> ColumnElement[bool]:
    return and_(
        Listing.lat.between(search.south, search.north), is_between_meridians(search.west, search.east)
    )
