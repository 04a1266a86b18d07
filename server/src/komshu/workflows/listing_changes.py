"""Editing and removing a listing, with the consequences for its offers."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from komshu.listings.schemas import ListingUpdate
from komshu.listings.service import apply_listing_update, lock_own_listing, mark_removed


async def edit_listing(
    db_session: AsyncSession, *, listing_id: UUID, owner_id: UUID, update: ListingUpdate
) -> None:
    listing = await lock_own_listing(db_session, listing_id=listing_id, owner_id=owner_id)
    await apply_listing_update(db_session, listing=listing, update=update)


async def delete_own_listing(db_session: AsyncSession, *, listing_id: UUID, owner_id: UUID) -> None:
    listing = await lock_own_listing(db_session, listing_id=listing_id, owner_id=owner_id)
    await mark_removed(db_session, listing=listing)
