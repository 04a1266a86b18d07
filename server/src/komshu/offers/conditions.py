"""SQL conditions that the reads and writes of offers share."""

from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    CompoundSelect,
    SQLColumnExpression,
    and_,
    any_,
    exists,
    func,
    or_,
    select,
)
from sqlalchemy.orm import aliased

from komshu.listings.queries import select_involving_offer_ids
from komshu.models.listings import Listing
from komshu.models.offers import Offer, OfferCloseReason, OfferItem, OfferStatus

IS_PENDING = Offer.status == OfferStatus.PENDING
IS_ACCEPTED = Offer.status == OfferStatus.ACCEPTED
IS_OPEN = Offer.status.in_([OfferStatus.PENDING, OfferStatus.ACCEPTED])

LaterOffer = aliased(Offer)
HAS_ASKED_AGAIN = exists().where(
    LaterOffer.listing_id == Offer.listing_id,
    LaterOffer.from_user_id == Offer.from_user_id,
    LaterOffer.created_at > Offer.created_at,
)
# The offer lost its listing to another offer.
IS_AWAITING_AVAILABILITY = and_(Offer.close_reason == OfferCloseReason.LISTING_RESERVED, ~HAS_ASKED_AGAIN)


def is_among(id_column: SQLColumnExpression[UUID], ids: CompoundSelect[UUID]) -> ColumnElement[bool]:
    # An array, because IN becomes a join, which can lose a row that changed while its lock was awaited.
    return id_column == any_(func.array(ids.scalar_subquery()))


def has_participant(user_id: UUID | SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    return or_(Offer.from_user_id == user_id, Offer.to_user_id == user_id)


def involves_listing(listing_id: UUID | SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    return is_among(Offer.id, select_involving_offer_ids(listing_id))


def is_item_of(*offer_conditions: SQLColumnExpression[bool]) -> ColumnElement[bool]:
    """Match the requested and the offered listings of the offers that meet the conditions."""
    requested = select(Offer.listing_id).where(*offer_conditions)
    offered = select(OfferItem.listing_id).join(Offer).where(*offer_conditions)
    return is_among(Listing.id, requested.union_all(offered))
