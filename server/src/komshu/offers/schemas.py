from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field

from komshu.core.schemas import ApiModel, RequestModel, Text, WithoutDuplicates
from komshu.listings.schemas import ListingSummary
from komshu.models.enums import ListingMode
from komshu.models.offers import OfferCloseReason, OfferStatus
from komshu.offers.limits import MAX_OFFER_MESSAGE_LENGTH, MAX_OFFERED_LISTING_COUNT
from komshu.users.schemas import UserSummary

# The service checks both limits, because each has its own error code.
OfferMessage = Annotated[Text, Field(description=f"At most {MAX_OFFER_MESSAGE_LENGTH} characters.")]
OfferedListingIds = Annotated[
    list[UUID],
    Field(description=f"1 to {MAX_OFFERED_LISTING_COUNT} for a swap, and none for a donation."),
    WithoutDuplicates,
]


class OfferDirection(StrEnum):
    RECEIVED = auto()
    SENT = auto()


class CancelReason(StrEnum):
    """The members of `OfferCloseReason` that a user can choose."""

    CHANGED_MIND = auto()
    NO_SHOW = auto()
    STOPPED_REPLYING = auto()
    ITEM_UNAVAILABLE = auto()
    ALREADY_HANDED_OVER = auto()


class OfferCreate(RequestModel):
    client_id: UUID
    listing_id: UUID
    offered_listing_ids: OfferedListingIds = Field(default_factory=list)
    message: OfferMessage | None = None


class CounterOfferCreate(RequestModel):
    client_id: UUID
    listing_id: UUID = Field(description="Another swap listing of the first offer's sender.")
    message: OfferMessage | None = None


class OfferAcceptance(RequestModel):
    listing_versions: dict[UUID, int] = Field(
        default_factory=dict,
        description="The `version` of each item as the caller saw it. A mismatch gives OFFER_ITEMS_CHANGED.",
    )


class OfferCancellation(RequestModel):
    reason: CancelReason = CancelReason.CHANGED_MIND


class OfferFilters(ApiModel):
    direction: OfferDirection | None
    listing_id: UUID | None
    status: OfferStatus | None
    is_grouped: bool


class OfferPublic(ApiModel):
    """An offer as one of its two participants sees it."""

    id: UUID
    conversation_id: UUID
    listing_id: UUID
    from_user_id: UUID
    to_user_id: UUID
    offered_listing_ids: list[UUID]
    message: str | None
    status: OfferStatus
    completed_by_from: bool
    completed_by_to: bool
    close_reason: OfferCloseReason | None
    created_at: datetime
    responded_at: datetime | None
    expires_at: datetime = Field(description="Applies only while the offer is pending.")

    mode: ListingMode
    direction: OfferDirection
    counterpart: UserSummary
    listing: ListingSummary
    offered_listings: list[ListingSummary]
    competing_offer_count: int = Field(
        description="The other pending offers on the listing; 0 unless the caller received this one."
    )
    counter_offer_conversation_id: UUID | None
    is_handover_overdue: bool
    can_ask_again: bool = Field(description="The offer was declined automatically, and the item is back.")
    can_review: bool
    own_review_stars: int | None


class OfferCandidate(ListingSummary):
    """A listing that could be given for another one, whose owner the two flags refer to."""

    is_favorited_by_owner: bool
    is_in_desired_category: bool
