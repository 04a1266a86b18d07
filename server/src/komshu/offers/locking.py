"""Locks for changing offers, in the order users, listings, offers.

An offer is created or accepted only while both of its users are locked. So once a user is locked, the
sets of their pending and accepted offers can only shrink, and a later step never needs an earlier lock.
"""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import and_, or_, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.core.locks import build_lock, execute_lock, lock_by_ids
from komshu.core.statements import ANY_OF_IDS, OFFER_ID, USER_ID
from komshu.models.listings import Listing
from komshu.models.offers import Offer
from komshu.models.users import User
from komshu.offers.conditions import IS_PENDING, has_participant, involves_listing, is_among, is_item_of
from komshu.offers.errors import OfferNotFoundError
from komshu.users.service import require_active

IS_OWN_OFFER = and_(Offer.id == OFFER_ID, has_participant(USER_ID))
PARTICIPANT_IDS = union_all(
    select(Offer.from_user_id).where(IS_OWN_OFFER), select(Offer.to_user_id).where(IS_OWN_OFFER)
)
LOCK_PARTICIPANTS = build_lock(User, is_among(User.id, PARTICIPANT_IDS))
LOCK_ITEMS = build_lock(Listing, is_item_of(Offer.id == OFFER_ID))
LOCK_OFFER_AND_COMPETITORS = build_lock(
    Offer, or_(Offer.id == OFFER_ID, and_(IS_PENDING, involves_listing(ANY_OF_IDS)))
)


async def lock_participants(db_session: AsyncSession, *, offer_id: UUID, user_id: UUID) -> dict[UUID, User]:
    """Lock the offer's two users, and recheck that the caller, one of them, may act."""
    users = await execute_lock(db_session, LOCK_PARTICIPANTS, offer_id=offer_id, user_id=user_id)
    if not users:
        raise OfferNotFoundError(offer_id)
    require_active(users[user_id])
    return users


async def lock_items(db_session: AsyncSession, *, offer_id: UUID) -> dict[UUID, Listing]:
    """Lock the requested listing and the offered ones."""
    return await execute_lock(db_session, LOCK_ITEMS, offer_id=offer_id)


async def lock_offer(db_session: AsyncSession, *, offer_id: UUID) -> Offer:
    return (await lock_by_ids(db_session, Offer, [offer_id]))[offer_id]


async def lock_offer_and_competitors(
    db_session: AsyncSession, *, offer_id: UUID, item_ids: Iterable[UUID]
) -> dict[UUID, Offer]:
    """Lock the offer and every pending offer that involves one of its items."""
    return await execute_lock(db_session, LOCK_OFFER_AND_COMPETITORS, offer_id=offer_id, ids=list(item_ids))


async def lock_participant_offer(db_session: AsyncSession, *, offer_id: UUID, user_id: UUID) -> Offer:
    """Lock the users and the offer, for a change that touches no listing."""
    await lock_participants(db_session, offer_id=offer_id, user_id=user_id)
    return await lock_offer(db_session, offer_id=offer_id)
