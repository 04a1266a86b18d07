from functools import cache
from typing import Any

from sqlalchemy import ColumnElement, Integer, Select, bindparam, select

from komshu.core.pagination import paginate_by_parameter
from komshu.core.statements import VIEWER_ID
from komshu.discovery.filters import (
    CHORD_DISTANCE_M,
    IS_ACTIVE,
    IS_WITHIN_BOUNDING_BOX,
    IS_WITHIN_RADIUS,
    FilterShape,
    build_filter_conditions,
)
from komshu.listings.cards import CARD_COLUMNS, is_favorite
from komshu.models.listings import Listing

CardSelect = Select[*tuple[Any, ...]]

SELECT_NTH_NEAREST_DISTANCE = (
    select(CHORD_DISTANCE_M)
    .where(IS_ACTIVE, IS_WITHIN_BOUNDING_BOX, IS_WITHIN_RADIUS)
    .order_by(CHORD_DISTANCE_M)
    .offset(bindparam("skipped_count", type_=Integer))
    .limit(1)
)


@cache
def select_nearest_cards(shape: FilterShape) -> CardSelect:
    """Select a page by walking the position index outward, which stops as soon as the page is full."""
    # The index can order by distance alone, yet one owner's listings share a point. So the inner query
    # takes the nearest rows with all their ties, and the outer one breaks the ties by id.
    nearest = (
        select(*CARD_COLUMNS, CHORD_DISTANCE_M.label("chord_distance_m"))
        .where(IS_WITHIN_BOUNDING_BOX, IS_WITHIN_RADIUS, *build_filter_conditions(shape))
        .order_by("chord_distance_m")
        .fetch(bindparam("fetch_count", type_=Integer), with_ties=True)
        .subquery("nearest")
    )
    return paginate_by_parameter(
        select(
            *(nearest.c[column.key] for column in CARD_COLUMNS),
            is_favorite(nearest.c.id, viewer_id=VIEWER_ID),
        ).order_by(nearest.c.chord_distance_m, nearest.c.id)
    )


def select_sorted_cards(conditions: list[ColumnElement[bool]]) -> CardSelect:
    """Select every match and then sort by distance, which suits conditions that few listings meet."""
    return (
        select(*CARD_COLUMNS, is_favorite(Listing.id, viewer_id=VIEWER_ID))
        .where(*conditions)
        # Adding 0 keeps the planner from walking the position index, which has no bounding box here.
        .order_by(CHORD_DISTANCE_M + 0, Listing.id)
    )
