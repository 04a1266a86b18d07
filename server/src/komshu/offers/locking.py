"""Locks for changing offers, in the order users, listings, offers.

An offer is created or accepted only while both of its users are locked. So once a user is locked, the
sets of their pending and accepted offers can only shrink, and a later step never needs an earlier lock.
"""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from komshu.core.locks import lock_rows
from komshu.models.listings import Listing
from komshu.models.offers import Offer
from komshu.models.users import User
from komshu.offers.conditions import is_item_of
from komshu.offers.queries import get_participant_offer
from komshu.users.service import lock_users, require_active


async def lock_participants(db_session: AsyncSession, *, offer_id: UUID, user_id: UUID) -> dict[UUID, User]:
    """Lock the offer's two users, and recheck that the caller, one of them, may act."""
    offer = await get_participant_offer(db_session, offer_id=offer_id, user_id=user_id)
    users = await lock_users(db_session, *offer.participant_ids)
    require_active(users[user_id])
    return users


async def lock_items(db_session: AsyncSession, *, offer_id: UUID) -> dict[UUID, Listing]:
    """Lock the requested listing and the offered ones."""
    return await lock_rows(db_session, Listing, is_item_of(Offer.id == offer_id))


async def lock_offer(db_session: AsyncSession, *, offer_id: UUID) -> Offer:
    return (await lock_rows(db_session, Offer, Offer.id == offer_id))[offer_id]


async def lock_participant_offer(db_session: AsyncSession, *, offer_id: UUID, user_id: UUID) -> Offer:
    """Lock the users and the offer, for a change that touches no listing."""
    await lock_participants(db_session, offer_id=offer_id, user_id=user_id)
    return await lock_offer(db_session, offer_id=offer_id)
