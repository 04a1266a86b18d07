"""Tells the participants of a listing's offers that it is active again."""

from uuid import UUID

from sqlalchemy import and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.core.locks import build_lock, execute_lock
from komshu.core.statements import LISTING_ID
from komshu.listings.service import lock_listing
from komshu.models.chat import SystemMessageCode
from komshu.models.enums import ListingStatus, UserStatus
from komshu.models.offers import Offer
from komshu.models.users import User
from komshu.notifications.kinds import OfferNotificationKind
from komshu.notifications.service import notify_about_offer
from komshu.offers.conditions import IS_AWAITING_AVAILABILITY, IS_PENDING, involves_listing
from komshu.offers.states import post_offer_update, publish_offer_change
from komshu.users.blocks import is_not_blocked

SELECT_PENDING_OFFERS = select(Offer).where(IS_PENDING, involves_listing(LISTING_ID))
IS_UNANNOUNCED = and_(
    Offer.listing_id == LISTING_ID,
    ~Offer.is_availability_announced,
    IS_AWAITING_AVAILABILITY,
    is_not_blocked(Offer.from_user_id, viewer_id=Offer.to_user_id),
    select(User).where(User.id == Offer.from_user_id, User.status == UserStatus.ACTIVE).exists(),
)
SELECT_HAS_UNANNOUNCED_OFFERS = select(select(Offer).where(IS_UNANNOUNCED).exists())
LOCK_UNANNOUNCED_OFFERS = build_lock(Offer, IS_UNANNOUNCED)


async def publish_pending_offers(db_session: AsyncSession, *, listing_id: UUID) -> None:
    """Make the apps reload the listing's pending offers, which can now be accepted again."""
    for offer in await db_session.scalars(SELECT_PENDING_OFFERS, {"listing_id": listing_id}):
        publish_offer_change(db_session, offer)


async def announce_availability(db_session: AsyncSession, *, listing_id: UUID) -> None:
    """Notify, once each, the senders whose offers were declined when the listing was reserved."""
    # Most listings have no such offer, and their lock would delay users' requests.
    if not await db_session.scalar(SELECT_HAS_UNANNOUNCED_OFFERS, {"listing_id": listing_id}):
        return
    listing = await lock_listing(db_session, listing_id=listing_id)
    if listing.status is not ListingStatus.ACTIVE:
        return
    offers = await execute_lock(db_session, LOCK_UNANNOUNCED_OFFERS, listing_id=listing_id)
    for offer in offers.values():
        offer.is_availability_announced = True
        await post_offer_update(db_session, offer, SystemMessageCode.ITEM_AVAILABLE_AGAIN, actor_id=None)
        notify_about_offer(
            db_session,
            OfferNotificationKind.AVAILABLE_AGAIN,
            offer_id=offer.id,
            recipient_id=offer.from_user_id,
        )
