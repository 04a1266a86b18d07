from datetime import datetime
from typing import Any

from sqlalchemy import Computed, Float, Index
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from komshu.models.base import Base, CreationTime, Cube, Entity, ListingId, UserId, build_enum_type
from komshu.models.enums import Category, ListingMode


class Favorite(Base):
    __tablename__ = "favorites"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    listing_id: Mapped[ListingId] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[CreationTime]


class MatchRecord(Base):
    """A match that the user was notified of or dismissed. Matches themselves are computed, not stored."""

    __tablename__ = "match_records"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    own_listing_id: Mapped[ListingId] = mapped_column(primary_key=True)
    other_listing_id: Mapped[ListingId] = mapped_column(primary_key=True)
    is_dismissed: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]


class SavedSearch(Entity):
    __tablename__ = "saved_searches"
    __table_args__ = (Index("ix_saved_searches_bounding_box", "bounding_box", postgresql_using="gist"),)
    __mapper_args__ = {"eager_defaults": False}  # noqa: RUF012

    user_id: Mapped[UserId] = mapped_column(index=True)
    lat: Mapped[float]
    lng: Mapped[float]
    area_name: Mapped[str]
    radius_km: Mapped[float]
    categories: Mapped[list[Category]] = mapped_column(ARRAY(build_enum_type(Category)))
    mode: Mapped[ListingMode | None]
    query: Mapped[str]

    # The values that `discovery.filters` derives from the columns above.
    origin_ecef: Mapped[list[float]] = mapped_column(ARRAY(Float))
    radius_chord_m: Mapped[float]
    word_patterns: Mapped[list[list[str]]] = mapped_column(JSONB)
    bounding_box: Mapped[Any] = mapped_column(
        Cube,
        Computed("cube_enlarge(cube(origin_ecef), radius_chord_m, 3)", persisted=True),
        deferred=True,
        deferred_raiseload=True,
    )

    last_alerted_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]


class AnnouncedListing(Base):
    """A listing that was checked against the saved searches. Approving an edit of it sends no new alerts."""

    __tablename__ = "announced_listings"

    listing_id: Mapped[ListingId] = mapped_column(primary_key=True)
