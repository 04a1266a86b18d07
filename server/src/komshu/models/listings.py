from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from komshu.core.clock import get_current_time
from komshu.core.geo import Point
from komshu.models.base import (
    Base,
    CreationTime,
    Entity,
    ListingId,
    UserId,
    build_enum_type,
    build_position_column,
)
from komshu.models.enums import Category, Condition, FlagCause, ListingMode, ListingStatus, ModerationReason

IS_ACTIVE = text("status = 'active'")


class Listing(Entity):
    __tablename__ = "listings"
    __table_args__ = (
        UniqueConstraint("owner_id", "client_id"),
        Index(None, "owner_id", "created_at"),
        Index("ix_listings_nearest", "position_ecef", postgresql_using="gist", postgresql_where=IS_ACTIVE),
        Index(
            "ix_listings_search",
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
            postgresql_where=IS_ACTIVE,
        ),
        Index(
            "ix_listings_map",
            "lat",
            "lng",
            postgresql_include=["category", "mode", "owner_id"],
            postgresql_where=IS_ACTIVE,
        ),
        Index("ix_listings_category", "category", "mode", "lat", "lng", postgresql_where=IS_ACTIVE),
        Index("ix_listings_pending", "submitted_at", postgresql_where=text("status = 'pending_review'")),
        Index("ix_listings_rejected", "updated_at", postgresql_where=text("status = 'rejected'")),
        Index("ix_listings_flagged", "flagged_at", postgresql_where=text("flag_cause IS NOT NULL")),
    )
    __mapper_args__ = {"eager_defaults": False}  # noqa: RUF012

    owner_id: Mapped[UserId]
    client_id: Mapped[UUID]
    title: Mapped[str]
    # Set from an edit of a published listing until its approval: the title that other users still see.
    # Empty after a moderator's removal.
    approved_title: Mapped[str | None]
    description: Mapped[str]
    category: Mapped[Category]
    condition: Mapped[Condition]
    mode: Mapped[ListingMode]
    desired_categories: Mapped[list[Category]] = mapped_column(ARRAY(build_enum_type(Category)), default=list)
    # A copy of the first photo's id, so that lists need no join. A removed listing has no photos.
    cover_media_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="SET NULL"), index=True
    )
    ai_filled: Mapped[bool] = mapped_column(default=False)
    search_text: Mapped[str]

    # The owner's public point, never the home location.
    lat: Mapped[float]
    lng: Mapped[float]
    position_ecef: Mapped[Any] = build_position_column()
    area_name: Mapped[str]

    status: Mapped[ListingStatus] = mapped_column(default=ListingStatus.PENDING_REVIEW)
    # Rises with each edit, so that a verdict or an accepted offer applies only to what was seen.
    version: Mapped[int] = mapped_column(default=1)
    is_paused_after_approval: Mapped[bool] = mapped_column(default=False)
    is_paused_by_ban: Mapped[bool] = mapped_column(default=False)

    submitted_at: Mapped[CreationTime]
    moderation_reason: Mapped[ModerationReason | None]
    # Set while the listing waits for a moderator.
    flag_cause: Mapped[FlagCause | None]
    flagged_at: Mapped[datetime | None]
    # A moderator's rejection cannot be appealed until the listing is edited.
    is_rejected_by_moderator: Mapped[bool] = mapped_column(default=False)

    created_at: Mapped[CreationTime]
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time, onupdate=get_current_time)

    @property
    def point(self) -> Point:
        return Point(self.lat, self.lng)

    @property
    def public_title(self) -> str:
        return self.title if self.approved_title is None else self.approved_title

    @property
    def is_waiting_for_moderator(self) -> bool:
        return self.flag_cause is not None

    @property
    def can_appeal(self) -> bool:
        return (
            self.status is ListingStatus.REJECTED
            and not self.is_rejected_by_moderator
            and not self.is_waiting_for_moderator
        )


class ListingPhoto(Base):
    __tablename__ = "listing_photos"

    listing_id: Mapped[ListingId] = mapped_column(primary_key=True)
    position: Mapped[int] = mapped_column(primary_key=True)
    media_id: Mapped[UUID] = mapped_column(ForeignKey("media.id", ondelete="CASCADE"), index=True)
