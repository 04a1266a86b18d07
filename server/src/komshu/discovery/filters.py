"""The search rules, as SQL conditions on `Listing`.

The conditions hold bind parameters instead of values, so that a statement is built once per `FilterShape`.
"""

from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Float,
    SQLColumnExpression,
    Text,
    any_,
    bindparam,
    func,
    literal,
    literal_column,
)
from sqlalchemy.dialects.postgresql import ARRAY

from komshu.core.geo import convert_arc_to_chord_m, convert_to_ecef
from komshu.core.statements import VIEWER_ID
from komshu.core.text_folding import expand_search_word, fold_text
from komshu.discovery.schemas import SearchFilters
from komshu.models.listings import Listing
from komshu.users.blocks import is_not_blocked

MIN_SUBSTRING_LENGTH = 5


def measure_chord_distance_m(origin_ecef: SQLColumnExpression[Any]) -> ColumnElement[float]:
    """Return the straight-line distance, which orders points as the haversine distance does."""
    return Listing.position_ecef.op("<->", return_type=Float())(func.cube(origin_ecef))


def has_category(categories: SQLColumnExpression[Any]) -> ColumnElement[bool]:
    return Listing.category == any_(categories)


def has_mode(mode: SQLColumnExpression[Any]) -> ColumnElement[bool]:
    return Listing.mode == mode


def has_word(patterns: SQLColumnExpression[Any]) -> ColumnElement[bool]:
    return (" " + Listing.search_text).like(any_(patterns))


ORIGIN_ECEF = bindparam("origin_ecef", type_=ARRAY(Float))
RADIUS_CHORD_M = bindparam("radius_chord_m", type_=Float)

# A literal, which matches the partial indexes under any plan.
IS_ACTIVE = Listing.status == literal_column("'active'")
CHORD_DISTANCE_M = measure_chord_distance_m(ORIGIN_ECEF)
IS_WITHIN_RADIUS = CHORD_DISTANCE_M <= RADIUS_CHORD_M
# Without this box, a search with few results reads the whole index.
IS_WITHIN_BOUNDING_BOX = Listing.position_ecef.bool_op("<@")(
    func.cube_enlarge(func.cube(ORIGIN_ECEF), RADIUS_CHORD_M, 3)
)


class FilterShape(NamedTuple):
    has_categories: bool
    has_mode: bool
    word_count: int


def build_word_patterns(query: str) -> list[list[str]]:
    """Return the patterns of `has_word` per query word. A listing must match one pattern of each word."""
    return [[f"% {prefix}%" for prefix in prefixes] for prefixes in expand_query(query)]


def expand_query(query: str) -> list[list[str]]:
    return [expand_search_word(word) for word in dict.fromkeys(fold_text(query).split())]


def build_text_index_conditions(query: str) -> list[ColumnElement[bool]]:
    """Return conditions that the trigram index can serve, and that every match of `has_word` meets."""
    conditions: list[ColumnElement[bool]] = []
    for prefixes in expand_query(query):
        patterns = [pattern for prefix in prefixes for pattern in build_index_patterns(prefix)]
        conditions.append(Listing.search_text.like(any_(literal(patterns, ARRAY(Text)))))
    return conditions


def build_index_patterns(prefix: str) -> list[str]:
    # The trigrams of a word's start occur in most listings, so only a short prefix uses them.
    return [f"%{prefix}%"] if len(prefix) >= MIN_SUBSTRING_LENGTH else [f"{prefix}%", f"% {prefix}%"]


def bind_filters(filters: SearchFilters, *, viewer_id: UUID) -> tuple[FilterShape, dict[str, Any]]:
    word_patterns = build_word_patterns(filters.q)
    shape = FilterShape(bool(filters.category), filters.mode is not None, len(word_patterns))
    return shape, {
        "viewer_id": viewer_id,
        "origin_ecef": convert_to_ecef(filters.origin),
        "radius_chord_m": convert_arc_to_chord_m(filters.radius_m),
        "categories": filters.category,
        "mode": filters.mode,
        **{f"word_patterns_{index}": patterns for index, patterns in enumerate(word_patterns)},
    }


def build_filter_conditions(shape: FilterShape) -> list[ColumnElement[bool]]:
    """Return every condition but the radius."""
    conditions = [IS_ACTIVE, is_not_blocked(Listing.owner_id, viewer_id=VIEWER_ID)]
    if shape.has_categories:
        conditions.append(has_category(bindparam("categories", type_=ARRAY(Text))))
    if shape.has_mode:
        conditions.append(has_mode(bindparam("mode")))
    for index in range(shape.word_count):
        conditions.append(has_word(bindparam(f"word_patterns_{index}", type_=ARRAY(Text))))
    return conditions
