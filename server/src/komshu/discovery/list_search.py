from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Integer, Select, bindparam, select
from sqlalchemy.ext.asyncio import AsyncConnection

from komshu.core.pagination import PAGE_SIZE, Page, get_page_offset
from komshu.discovery.filters import (
    CHORD_DISTANCE_M,
    IS_WITHIN_BOUNDING_BOX,
    IS_WITHIN_RADIUS,
    VIEWER_ID,
    FilterShape,
    bind_filters,
    build_filter_conditions,
)
from komshu.discovery.schemas import ListSearch
from komshu.listings.cards import CARD_COLUMNS, build_card, is_favorite
from komshu.listings.schemas import ListingCard


async def search_listings(
    connection: AsyncConnection, *, search: ListSearch, viewer_id: UUID
) -> Page[ListingCard]:
    rows = await connection.execute(*prepare_list_query(search, viewer_id=viewer_id))
    origin = search.origin
    return Page[ListingCard].from_items([build_card(row, origin=origin) for row in rows])


def prepare_list_query(
    search: ListSearch, *, viewer_id: UUID
) -> tuple[Select[*tuple[Any, ...]], dict[str, Any]]:
    shape, parameters = bind_filters(search, viewer_id=viewer_id)
    offset = get_page_offset(search.page)
    return build_list_statement(shape), {
        **parameters,
        "offset": offset,
        "fetch_count": offset + PAGE_SIZE + 1,
    }


@cache
def build_list_statement(shape: FilterShape) -> Select[*tuple[Any, ...]]:
    # The index can order by distance alone, yet one owner's listings share a point. So the inner query
    # takes the nearest rows with all their ties, and the outer one breaks the ties by id.
    nearest = (
        select(*CARD_COLUMNS, CHORD_DISTANCE_M.label("chord_distance_m"))
        .where(IS_WITHIN_BOUNDING_BOX, IS_WITHIN_RADIUS, *build_filter_conditions(shape))
        .order_by("chord_distance_m")
        .fetch(bindparam("fetch_count", type_=Integer), with_ties=True)
        .subquery("nearest")
    )
    return (
        select(
            *(nearest.c[column.key] for column in CARD_COLUMNS),
            is_favorite(nearest.c.id, viewer_id=VIEWER_ID),
        )
        .order_by(nearest.c.chord_distance_m, nearest.c.id)
        .offset(bindparam("offset", type_=Integer))
        .limit(PAGE_SIZE + 1)
    )
