"""Cancels the open offers of a removed listing, of a user, or between two users.

The caller locks the users first, and no listing or offer: these functions take the remaining locks.
"""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.core.locks import lock_rows
from komshu.listings.errors import ListingNotFoundError
from komshu.listings.states import ListingTransition, apply_transition
from komshu.models.enums import ListingStatus
from komshu.models.listings import Listing
from komshu.models.offers import Offer, OfferCloseReason, OfferStatus
from komshu.offers.conditions import (
    IS_ACCEPTED,
    IS_OPEN,
    has_participant,
    involves_listing,
    is_item_of,
)
from komshu.offers.states import change_status


async def lock_listing_for_removal(db_session: AsyncSession, *, listing_id: UUID) -> Listing:
    """Lock a listing whose owner is locked, together with the other items of its accepted offer."""
    is_reserved_item = is_item_of(IS_ACCEPTED, involves_listing(listing_id))
    listings = await lock_rows(db_session, Listing, or_(Listing.id == listing_id, is_reserved_item))
    if listing_id not in listings:
        raise ListingNotFoundError(f"listing_id={listing_id} does not exist")
    return listings[listing_id]


async def close_offers_of_listing(
    db_session: AsyncSession, *, listing: Listing, actor_id: UUID | None
) -> None:
    """The listing must come from `lock_listing_for_removal`."""
    await cancel_open_offers(
        db_session,
        involves_listing(listing.id),
        OfferCloseReason.LISTING_REMOVED,
        causing_user_id=listing.owner_id,
        actor_id=actor_id,
    )


async def close_offers_between(db_session: AsyncSession, *, blocker_id: UUID, blocked_id: UUID) -> None:
    is_between = and_(has_participant(blocker_id), has_participant(blocked_id))
    await cancel_open_offers(
        db_session, is_between, OfferCloseReason.USER_UNAVAILABLE, causing_user_id=blocker_id
    )


async def close_offers_of_user(db_session: AsyncSession, *, user_id: UUID) -> list[Listing]:
    """Return the user's listings that are not removed. They are locked, and none is reserved any more."""
    is_own_listing = and_(Listing.owner_id == user_id, Listing.status != ListingStatus.REMOVED)
    is_reserved_item = is_item_of(IS_ACCEPTED, has_participant(user_id))
    listings = await lock_rows(db_session, Listing, or_(is_own_listing, is_reserved_item))
    await cancel_open_offers(
        db_session, has_participant(user_id), OfferCloseReason.USER_UNAVAILABLE, causing_user_id=user_id
    )
    return [listing for listing in listings.values() if listing.owner_id == user_id]


async def cancel_open_offers(
    db_session: AsyncSession,
    offer_condition: ColumnElement[bool],
    reason: OfferCloseReason,
    *,
    causing_user_id: UUID,
    actor_id: UUID | None = None,
) -> None:
    is_reserved_item = is_item_of(IS_ACCEPTED, offer_condition)
    reserved_items = await lock_rows(db_session, Listing, is_reserved_item)
    offers = await lock_rows(db_session, Offer, IS_OPEN, offer_condition)
    if reserved_items:
        # Read again, because an accepted offer may have closed while the locks were awaited.
        for listing in await db_session.scalars(select(Listing).where(is_reserved_item)):
            await apply_transition(db_session, listing, ListingTransition.RELEASE)
    for offer in offers.values():
        await change_status(
            db_session,
            offer,
            OfferStatus.CANCELLED,
            actor_id=actor_id,
            close_reason=reason,
            affected_user_id=offer.get_counterpart_id(causing_user_id),
        )
