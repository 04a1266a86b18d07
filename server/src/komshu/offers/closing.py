"""Cancels the open offers of a removed listing, of a user, or between two users.

The caller locks the users first, and no listing or offer: these functions take the remaining locks.
"""

from uuid import UUID

from sqlalchemy import Uuid, and_, bindparam, or_
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.core.locks import build_lock, execute_lock
from komshu.core.statements import ANY_OF_IDS, LISTING_ID, USER_ID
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

IS_BETWEEN_USERS = has_participant(USER_ID) & has_participant(bindparam("blocked_id", type_=Uuid))

LOCK_OFFERS_OF_LISTING = build_lock(Offer, IS_OPEN, involves_listing(LISTING_ID))
LOCK_OFFERS_OF_USER = build_lock(Offer, IS_OPEN, has_participant(USER_ID))
LOCK_OFFERS_BETWEEN_USERS = build_lock(Offer, IS_OPEN, IS_BETWEEN_USERS)
LOCK_ITEMS_RESERVED_BETWEEN_USERS = build_lock(Listing, is_item_of(IS_ACCEPTED, IS_BETWEEN_USERS))
LOCK_ITEMS_OF_OFFERS = build_lock(Listing, is_item_of(Offer.id == ANY_OF_IDS))
LOCK_LISTING_AND_RESERVED_ITEMS = build_lock(
    Listing, or_(Listing.id == LISTING_ID, is_item_of(IS_ACCEPTED, involves_listing(LISTING_ID)))
)
LOCK_OWN_LISTINGS_AND_RESERVED_ITEMS = build_lock(
    Listing,
    or_(
        and_(Listing.owner_id == USER_ID, Listing.status != ListingStatus.REMOVED),
        is_item_of(IS_ACCEPTED, has_participant(USER_ID)),
    ),
)


async def lock_listing_for_removal(db_session: AsyncSession, *, listing_id: UUID) -> Listing:
    """Lock a listing whose owner is locked, together with the other items of its accepted offer."""
    listings = await execute_lock(db_session, LOCK_LISTING_AND_RESERVED_ITEMS, listing_id=listing_id)
    if listing_id not in listings:
        raise ListingNotFoundError(f"listing_id={listing_id} does not exist")
    return listings[listing_id]


async def close_offers_of_listing(
    db_session: AsyncSession, *, listing: Listing, actor_id: UUID | None
) -> None:
    """The listing must come from `lock_listing_for_removal`."""
    offers = await execute_lock(db_session, LOCK_OFFERS_OF_LISTING, listing_id=listing.id)
    await cancel_offers(
        db_session,
        offers,
        OfferCloseReason.LISTING_REMOVED,
        causing_user_id=listing.owner_id,
        actor_id=actor_id,
    )


async def close_offers_between(db_session: AsyncSession, *, blocker_id: UUID, blocked_id: UUID) -> None:
    parameters = {"user_id": blocker_id, "blocked_id": blocked_id}
    await execute_lock(db_session, LOCK_ITEMS_RESERVED_BETWEEN_USERS, **parameters)
    offers = await execute_lock(db_session, LOCK_OFFERS_BETWEEN_USERS, **parameters)
    await cancel_offers(db_session, offers, OfferCloseReason.USER_UNAVAILABLE, causing_user_id=blocker_id)


async def close_offers_of_user(db_session: AsyncSession, *, user_id: UUID) -> list[Listing]:
    """Return the user's listings that are not removed. They are locked, and none is reserved any more."""
    listings = await execute_lock(db_session, LOCK_OWN_LISTINGS_AND_RESERVED_ITEMS, user_id=user_id)
    offers = await execute_lock(db_session, LOCK_OFFERS_OF_USER, user_id=user_id)
    await cancel_offers(db_session, offers, OfferCloseReason.USER_UNAVAILABLE, causing_user_id=user_id)
    return [listing for listing in listings.values() if listing.owner_id == user_id]


async def cancel_offers(
    db_session: AsyncSession,
    offers: dict[UUID, Offer],
    reason: OfferCloseReason,
    *,
    causing_user_id: UUID,
    actor_id: UUID | None = None,
) -> None:
    """Cancel locked offers, and release the items of the accepted ones, which are locked already."""
    if accepted_ids := [offer.id for offer in offers.values() if offer.status is OfferStatus.ACCEPTED]:
        reserved_items = await execute_lock(db_session, LOCK_ITEMS_OF_OFFERS, ids=accepted_ids)
        for listing in reserved_items.values():
            apply_transition(db_session, listing, ListingTransition.RELEASE)
    for offer in offers.values():
        await change_status(
            db_session,
            offer,
            OfferStatus.CANCELLED,
            actor_id=actor_id,
            close_reason=reason,
            affected_user_id=offer.get_counterpart_id(causing_user_id),
        )
