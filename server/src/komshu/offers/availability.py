"""Tells the senders of automatically declined offers that the listing is active again."""

from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.core.jobs import JobType, enqueue_job
from komshu.core.locks import lock_rows
from komshu.listings.service import lock_listing
from komshu.listings.states import ListingTransition, apply_transition
from komshu.models.chat import SystemMessageCode
from komshu.models.enums import ListingStatus, UserStatus
from komshu.models.listings import Listing
from komshu.models.offers import Offer
from komshu.models.users import User
from komshu.notifications.kinds import OfferNotificationKind
from komshu.notifications.service import notify_about_offer
from komshu.offers.conditions import is_awaiting_availability
from komshu.offers.states import announce_change
from komshu.users.blocks import is_not_blocked


class AvailabilityPayload(BaseModel):
    listing_id: UUID


# A job, because the transaction that releases a listing may go on to pause or remove it.
ANNOUNCE_AVAILABILITY_JOB = JobType("announce_availability", AvailabilityPayload)


async def release_listing(db_session: AsyncSession, listing: Listing) -> None:
    """Make a locked, reserved listing active again."""
    await apply_transition(db_session, listing, ListingTransition.RELEASE)
    await enqueue_availability_announcement(db_session, listing_id=listing.id)


async def enqueue_availability_announcement(db_session: AsyncSession, *, listing_id: UUID) -> None:
    await enqueue_job(db_session, ANNOUNCE_AVAILABILITY_JOB, AvailabilityPayload(listing_id=listing_id))


async def announce_availability(db_session: AsyncSession, *, listing_id: UUID) -> None:
    listing = await lock_listing(db_session, listing_id=listing_id)
    if listing.status is not ListingStatus.ACTIVE:
        return
    offers = await lock_rows(
        db_session,
        Offer,
        Offer.listing_id == listing_id,
        ~Offer.is_availability_announced,
        is_awaiting_availability(),
        is_not_blocked(Offer.from_user_id, viewer_id=listing.owner_id),
        select(User).where(User.id == Offer.from_user_id, User.status == UserStatus.ACTIVE).exists(),
    )
    for offer in offers.values():
        offer.is_availability_announced = True
        await announce_change(db_session, offer, SystemMessageCode.ITEM_AVAILABLE_AGAIN, actor_id=None)
        await notify_about_offer(
            db_session,
            OfferNotificationKind.AVAILABLE_AGAIN,
            offer_id=offer.id,
            recipient_id=offer.from_user_id,
        )
