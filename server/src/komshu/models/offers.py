from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from komshu.models.base import Base, CreationTime, Entity, ListingId, OfferId, UserId


class OfferStatus(StrEnum):
    PENDING = auto()
    ACCEPTED = auto()
    DECLINED = auto()
    WITHDRAWN = auto()
    EXPIRED = auto()
    COMPLETED = auto()
    CANCELLED = auto()


class Offer(Entity):
    __tablename__ = "offers"
    __table_args__ = (
        UniqueConstraint("from_user_id", "client_id"),
        CheckConstraint("from_user_id <> to_user_id", name="different_users"),
        Index(None, "to_user_id", "created_at"),
        Index(
            "uq_offers_pending",
            "listing_id",
            "from_user_id",
            unique=True,
            postgresql_where=text("status = 'pending'"),
        ),
        Index("uq_offers_accepted", "listing_id", unique=True, postgresql_where=text("status = 'accepted'")),
    )

    client_id: Mapped[UUID]
    listing_id: Mapped[ListingId] = mapped_column(index=True)
    from_user_id: Mapped[UserId]
    to_user_id: Mapped[UserId]
    message: Mapped[str | None]
    status: Mapped[OfferStatus] = mapped_column(default=OfferStatus.PENDING)
    completed_by_from: Mapped[bool] = mapped_column(default=False)
    completed_by_to: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]
    responded_at: Mapped[datetime | None]


class OfferItem(Base):
    """A listing that the sender gives in exchange."""

    __tablename__ = "offer_items"

    offer_id: Mapped[OfferId] = mapped_column(primary_key=True)
    listing_id: Mapped[ListingId] = mapped_column(primary_key=True, index=True)
