"""Editing and removing a listing, with the consequences for its offers."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from komshu.core.locks import lock_rows
from komshu.listings import service as listing_service
from komshu.listings.errors import ListingHasPendingOffersError
from komshu.listings.schemas import ListingUpdate
from komshu.models.chat import SystemMessageCode
from komshu.models.listings import Listing
from komshu.models.offers import Offer
from komshu.offers.closing import close_offers_of_listing, lock_listing_for_removal
from komshu.offers.conditions import IS_PENDING, involves_listing
from komshu.offers.states import post_offer_update
from komshu.users.service import lock_acting_user


async def edit_listing(
    db_session: AsyncSession, *, listing_id: UUID, owner_id: UUID, update: ListingUpdate
) -> None:
    listing = await listing_service.lock_own_listing(db_session, listing_id=listing_id, owner_id=owner_id)
    pending_offers = await lock_rows(db_session, Offer, IS_PENDING, involves_listing(listing_id))
    if pending_offers and update.mode not in (None, listing.mode):
        raise ListingHasPendingOffersError(
            f"listing_id={listing_id} is in {len(pending_offers)} pending offers, so its mode cannot change"
        )
    has_changed = await listing_service.apply_listing_update(db_session, listing=listing, update=update)
    if has_changed:
        for offer in pending_offers.values():
            await post_offer_update(db_session, offer, SystemMessageCode.ITEM_EDITED, actor_id=owner_id)


async def delete_own_listing(db_session: AsyncSession, *, listing_id: UUID, owner_id: UUID) -> None:
    await lock_acting_user(db_session, user_id=owner_id)
    await listing_service.get_own_listing(db_session, listing_id=listing_id, owner_id=owner_id)
    listing = await lock_listing_for_removal(db_session, listing_id=listing_id)
    await remove_listing(db_session, listing=listing, actor_id=owner_id)


async def remove_listing(db_session: AsyncSession, *, listing: Listing, actor_id: UUID | None) -> None:
    """Remove a listing from `lock_listing_for_removal`, cancel its offers and release their other items.

    `actor_id` is the owner, or None for a moderator.
    """
    await close_offers_of_listing(db_session, listing=listing, actor_id=actor_id)
    await listing_service.mark_removed(db_session, listing=listing)
