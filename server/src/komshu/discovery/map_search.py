"""Map results, read from the (lat, lng) index so that counting a dense city visits no table rows."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from komshu.discovery.area_conditions import is_between_meridians, is_in_circle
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
        is_in_circle(search),
        *build_text_index_conditions(search.q),
        *build_filter_conditions(shape),
    ]

    cell_height = max((search.north - search.south) / GRID_CELLS_PER_SIDE, MIN_CELL_DEGREES)
    cell_width = max(get_viewport_width(search) / GRID_CELLS_PER_SIDE, MIN_CELL_DEGREES)
    cells = await connection.execute(
        # Sums, because PostgreSQL's avg also tracks the variance, which slows a dense city's count.
        select(func.sum(Listing.lat), func.sum(Listing.lng), func.count())
        .where(*conditions)
        .group_by(func.floor(Listing.lat / cell_height), func.floor(Listing.lng / cell_width)),
        parameters,
    )
    clusters = [
        MapCluster(lat=lat_sum / count, lng=lng_sum / count, count=count) for lat_sum, lng_sum, count in cells
    ]
    if not 0 < sum(cluster.count for cluster in clusters) <= MAX_PIN_COUNT:
        return MapResults(pins=[], clusters=clusters)

    rows = await connection.execute(select_sorted_cards(conditions), parameters)
    return MapResults(pins=build_cards(rows.all(), origin=search.origin), clusters=[])


def get_viewport_width(search: MapSearch) -> float:
    return search.east - search.west + (360 if search.west > search.east else 0)


def is_in_viewport(search: MapSearch) -> ColumnElement[bool]:
    return and_(
        Listing.lat.between(search.south, search.north), is_between_meridians(search.west, search.east)
    )
