from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from komshu.models.base import Base, CreationTime, Entity, ListingId, OfferId, UserId

IS_PENDING = text("status = 'pending'")


class OfferStatus(StrEnum):
    PENDING = auto()
    ACCEPTED = auto()
    DECLINED = auto()
    WITHDRAWN = auto()
    EXPIRED = auto()
    COMPLETED = auto()
    CANCELLED = auto()


class OfferCloseReason(StrEnum):
    """Why an offer ended without completion. The reader's app translates it."""

    DECLINED = auto()
    COUNTERED = auto()
    WITHDRAWN = auto()
    EXPIRED = auto()
    # Another accepted offer reserved the requested listing, or one of the offered listings.
    LISTING_RESERVED = auto()
    OFFERED_ITEM_RESERVED = auto()
    LISTING_REMOVED = auto()
    # One value for a block, a ban and a deletion, so that the other user cannot detect a block.
    USER_UNAVAILABLE = auto()

    CHANGED_MIND = auto()
    NO_SHOW = auto()
    STOPPED_REPLYING = auto()
    ITEM_UNAVAILABLE = auto()
    ALREADY_HANDED_OVER = auto()


class Offer(Entity):
    __tablename__ = "offers"
    __table_args__ = (
        UniqueConstraint("from_user_id", "client_id"),
        CheckConstraint("from_user_id <> to_user_id", name="different_users"),
        Index(None, "to_user_id", "created_at"),
        Index("uq_offers_pending", "listing_id", "from_user_id", unique=True, postgresql_where=IS_PENDING),
        Index("uq_offers_accepted", "listing_id", unique=True, postgresql_where=text("status = 'accepted'")),
        Index("ix_offers_expiry", "created_at", postgresql_where=IS_PENDING),
        Index("ix_offers_reminder", "reminder_due_at", postgresql_where=text("reminder_due_at IS NOT NULL")),
    )

    client_id: Mapped[UUID]
    listing_id: Mapped[ListingId] = mapped_column(index=True)
    from_user_id: Mapped[UserId]
    to_user_id: Mapped[UserId]
    message: Mapped[str | None]
    # The reverse offer that replaced this one.
    counter_offer_id: Mapped[OfferId | None]

    status: Mapped[OfferStatus] = mapped_column(default=OfferStatus.PENDING)
    completed_by_from: Mapped[bool] = mapped_column(default=False)
    completed_by_to: Mapped[bool] = mapped_column(default=False)
    close_reason: Mapped[OfferCloseReason | None]
    # Null when the offer closed automatically.
    closed_by_user_id: Mapped[UserId | None]

    # Null once the reminder for the current status is sent.
    reminder_due_at: Mapped[datetime | None]
    # Whether the sender has been told that the listing is active again after LISTING_RESERVED.
    is_availability_announced: Mapped[bool] = mapped_column(default=False)

    created_at: Mapped[CreationTime]
    responded_at: Mapped[datetime | None]
    completed_at: Mapped[datetime | None]

    @property
    def participant_ids(self) -> tuple[UUID, UUID]:
        return self.from_user_id, self.to_user_id

    def get_counterpart_id(self, user_id: UUID) -> UUID:
        return self.to_user_id if user_id == self.from_user_id else self.from_user_id

    def is_confirmed_by(self, user_id: UUID) -> bool:
        return self.completed_by_from if user_id == self.from_user_id else self.completed_by_to


class OfferItem(Base):
    """A listing that the sender gives in exchange."""

    __tablename__ = "offer_items"

    offer_id: Mapped[OfferId] = mapped_column(primary_key=True)
    listing_id: Mapped[ListingId] = mapped_column(primary_key=True, index=True)
    position: Mapped[int] = mapped_column(default=0)
