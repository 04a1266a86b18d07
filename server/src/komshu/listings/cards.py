"""The columns of a `ListingCard`, for the queries of every domain that lists cards."""

from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Row, SQLColumnExpression, Text, exists, type_coerce

from komshu.core.geo import Point, calculate_distance_m
from komshu.core.rows import Rows
from komshu.listings.schemas import ListingCard
from komshu.media.urls import build_thumbnail_url
from komshu.models.listings import Listing
from komshu.models.matching import Favorite

CARD_COLUMNS = (
    Listing.id,
    Listing.owner_id,
    Listing.title,
    # As text, because `ListingCard` converts text to enum members faster than SQLAlchemy does.
    type_coerce(Listing.category, Text).label("category"),
    type_coerce(Listing.mode, Text).label("mode"),
    type_coerce(Listing.status, Text).label("status"),
    Listing.cover_media_id,
    Listing.lat,
    Listing.lng,
    Listing.area_name,
)
CARDS_ADAPTER = TypeAdapter(list[ListingCard])


def is_favorite(
    listing_id: SQLColumnExpression[UUID], *, viewer_id: UUID | SQLColumnExpression[UUID]
) -> ColumnElement[bool]:
    return (
        exists()
        .where(Favorite.user_id == viewer_id, Favorite.listing_id == listing_id)
        .correlate_except(Favorite)
    )


def build_cards(rows: Rows, *, origin: Point | None) -> list[ListingCard]:
    """Build cards from rows of `CARD_COLUMNS` followed by `is_favorite`, validating all in one call."""
    return CARDS_ADAPTER.validate_python([build_card_fields(row, origin=origin) for row in rows])


def build_card_fields(row: Row[*tuple[Any, ...]], *, origin: Point | None) -> dict[str, object]:
    listing_id, owner_id, title, category, mode, status, cover_media_id, lat, lng, area_name, is_favorited = (
        row
    )
    return {
        "id": listing_id,
        "owner_id": owner_id,
        "title": title,
        "category": category,
        "mode": mode,
        "status": status,
        "thumbnail_url": build_thumbnail_url(cover_media_id),
        "lat": lat,
        "lng": lng,
        "area_name": area_name,
        "distance_m": round_distance_m(origin, Point(lat, lng)),
        "is_favorite": is_favorited,
    }


def round_distance_m(origin: Point | None, point: Point) -> int | None:
    return round(calculate_distance_m(origin, point)) if origin else None
