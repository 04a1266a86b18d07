from typing import Any
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncConnection

from komshu.core.pagination import PAGE_SIZE, Page, get_page_offset, paginate
from komshu.core.rows import Rows
from komshu.core.search_pool import SearchPool
from komshu.discovery.area_conditions import is_in_circle
from komshu.discovery.filters import (
    FilterShape,
    bind_filters,
    build_filter_conditions,
    build_text_index_conditions,
)
from komshu.discovery.schemas import ListSearch
from komshu.discovery.statements import SELECT_NTH_NEAREST_DISTANCE, select_nearest_cards, select_sorted_cards
from komshu.listings.cards import build_cards
from komshu.listings.schemas import ListingCard

# Words or categories that cannot fill a page from this many nearest listings are rare enough for their index.
SCAN_ROW_LIMIT = 4000


async def search_listings(pool: SearchPool, *, search: ListSearch, viewer_id: UUID) -> Page[ListingCard]:
    shape, parameters = bind_list_search(search, viewer_id=viewer_id)
    if shape.word_count or shape.has_categories:
        async with pool.connect_with_custom_plans() as connection:
            rows = await fetch_possibly_rare_rows(connection, search, shape, parameters)
    else:
        # One cached plan suits every origin, and planning would take as long as the scan.
        rows = await pool.fetch_rows(select_nearest_cards(shape), parameters)
    return Page[ListingCard].from_items(build_cards(rows, origin=search.origin))


def bind_list_search(search: ListSearch, *, viewer_id: UUID) -> tuple[FilterShape, dict[str, Any]]:
    shape, parameters = bind_filters(search, viewer_id=viewer_id)
    offset = get_page_offset(search.page)
    return shape, parameters | {"offset": offset, "fetch_count": offset + PAGE_SIZE + 1}


async def fetch_nearest_rows(
    connection: AsyncConnection, shape: FilterShape, parameters: dict[str, Any]
) -> Rows:
    return (await connection.execute(select_nearest_cards(shape), parameters)).all()


async def fetch_possibly_rare_rows(
    connection: AsyncConnection, search: ListSearch, shape: FilterShape, parameters: dict[str, Any]
) -> Rows:
    """Look among the nearest listings first, then in the text or category index.

    The planner cannot make this choice: it underestimates the rows within a cube, and so scans every listing
    within the radius for a rare word or category.
    """
    scan_radius_m = await connection.scalar(
        SELECT_NTH_NEAREST_DISTANCE, parameters | {"skipped_count": SCAN_ROW_LIMIT}
    )
    if scan_radius_m is None:
        return await fetch_nearest_rows(connection, shape, parameters)

    rows = await fetch_nearest_rows(connection, shape, parameters | {"radius_chord_m": scan_radius_m})
    if len(rows) > PAGE_SIZE:
        return rows

    statement = select_sorted_cards(
        [is_in_circle(search), *build_text_index_conditions(search.q), *build_filter_conditions(shape)]
    )
    return (await connection.execute(paginate(statement, search.page), parameters)).all()
