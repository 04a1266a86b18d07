"""What the participants do with an offer. Repeating one's own action changes nothing and is not an error."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from komshu.core.clock import get_current_time
from komshu.listings.states import ListingTransition, apply_transition
from komshu.models.chat import SystemMessageCode
from komshu.models.enums import ListingStatus
from komshu.models.listings import Listing
from komshu.models.offers import Offer, OfferCloseReason, OfferStatus
from komshu.notifications.kinds import OfferNotificationKind
from komshu.notifications.service import notify_about_offer
from komshu.offers.errors import (
    InvalidOfferStatusError,
    ListingUnavailableError,
    OfferExpiredError,
    OfferItemsChangedError,
)
from komshu.offers.limits import OFFER_LIFETIME
from komshu.offers.locking import (
    lock_items,
    lock_offer,
    lock_offer_and_competitors,
    lock_participant_offer,
    lock_participants,
)
from komshu.offers.schemas import CancelReason
from komshu.offers.states import (
    change_status,
    post_offer_update,
    require_recipient,
    require_sender,
    require_status,
)

# The user who cancels no longer has their items, so these must not return to Discover.
PAUSING_REASONS = {CancelReason.ITEM_UNAVAILABLE, CancelReason.ALREADY_HANDED_OVER}


async def accept_offer(
    db_session: AsyncSession, *, offer_id: UUID, user_id: UUID, seen_versions: dict[UUID, int]
) -> None:
    await lock_participants(db_session, offer_id=offer_id, user_id=user_id)
    items = await lock_items(db_session, offer_id=offer_id)
    competing_offers = await lock_offer_and_competitors(db_session, offer_id=offer_id, item_ids=items)
    offer = competing_offers.pop(offer_id)
    require_recipient(offer, user_id)
    if offer.status is OfferStatus.ACCEPTED:
        return
    require_acceptable(offer, items=items.values(), seen_versions=seen_versions)

    for item in items.values():
        apply_transition(db_session, item, ListingTransition.RESERVE)
    for competing_offer in competing_offers.values():
        if competing_offer.listing_id in items:
            status, reason = OfferStatus.DECLINED, OfferCloseReason.LISTING_RESERVED
        else:
            status, reason = OfferStatus.CANCELLED, OfferCloseReason.OFFERED_ITEM_RESERVED
        await change_status(db_session, competing_offer, status, actor_id=None, close_reason=reason)
    # Last, so that its chat is listed above those of the closed offers.
    await change_status(db_session, offer, OfferStatus.ACCEPTED, actor_id=user_id)


def require_acceptable(offer: Offer, *, items: Iterable[Listing], seen_versions: dict[UUID, int]) -> None:
    require_status(offer, OfferStatus.PENDING)
    if offer.created_at + OFFER_LIFETIME <= get_current_time():
        raise OfferExpiredError(f"offer_id={offer.id} is over {OFFER_LIFETIME.days} days old")
    for item in items:
        if item.status is not ListingStatus.ACTIVE:
            raise ListingUnavailableError(f"listing_id={item.id} is not active")
        if seen_versions.get(item.id, item.version) != item.version:
            raise OfferItemsChangedError(
                f"listing_id={item.id} has version={item.version}; the caller saw {seen_versions[item.id]}"
            )


async def decline_offer(db_session: AsyncSession, *, offer_id: UUID, user_id: UUID) -> None:
    offer = await lock_participant_offer(db_session, offer_id=offer_id, user_id=user_id)
    require_recipient(offer, user_id)
    if offer.status is not OfferStatus.DECLINED:
        await change_status(
            db_session, offer, OfferStatus.DECLINED, actor_id=user_id, close_reason=OfferCloseReason.DECLINED
        )


async def withdraw_offer(db_session: AsyncSession, *, offer_id: UUID, user_id: UUID) -> None:
    offer = await lock_participant_offer(db_session, offer_id=offer_id, user_id=user_id)
    require_sender(offer, user_id)
    if offer.status is not OfferStatus.WITHDRAWN:
        await change_status(
            db_session,
            offer,
            OfferStatus.WITHDRAWN,
            actor_id=user_id,
            close_reason=OfferCloseReason.WITHDRAWN,
        )


async def cancel_offer(
    db_session: AsyncSession, *, offer_id: UUID, user_id: UUID, reason: CancelReason
) -> None:
    await lock_participants(db_session, offer_id=offer_id, user_id=user_id)
    items = await lock_items(db_session, offer_id=offer_id)
    offer = await lock_offer(db_session, offer_id=offer_id)
    if offer.status is OfferStatus.CANCELLED and offer.closed_by_user_id == user_id:
        return
    require_status(offer, OfferStatus.ACCEPTED)
    if reason is CancelReason.ALREADY_HANDED_OVER and offer.is_confirmed_by(
        offer.get_counterpart_id(user_id)
    ):
        raise InvalidOfferStatusError(
            f"The other user has confirmed offer_id={offer_id}, so reason={reason} does not apply"
        )

    await change_status(
        db_session, offer, OfferStatus.CANCELLED, actor_id=user_id, close_reason=OfferCloseReason(reason)
    )
    for item in items.values():
        apply_transition(db_session, item, ListingTransition.RELEASE)
        if reason in PAUSING_REASONS and item.owner_id == user_id:
            apply_transition(db_session, item, ListingTransition.PAUSE)


async def confirm_completion(db_session: AsyncSession, *, offer_id: UUID, user_id: UUID) -> None:
    """Record the caller's confirmation. The second one completes the offer."""
    users = await lock_participants(db_session, offer_id=offer_id, user_id=user_id)
    items = await lock_items(db_session, offer_id=offer_id)
    offer = await lock_offer(db_session, offer_id=offer_id)
    require_status(offer, OfferStatus.ACCEPTED, OfferStatus.COMPLETED)
    if offer.is_confirmed_by(user_id):
        return

    if user_id == offer.from_user_id:
        offer.completed_by_from = True
    else:
        offer.completed_by_to = True
    counterpart_id = offer.get_counterpart_id(user_id)
    if not offer.is_confirmed_by(counterpart_id):
        await post_offer_update(db_session, offer, SystemMessageCode.COMPLETION_CONFIRMED, actor_id=user_id)
        notify_about_offer(
            db_session,
            OfferNotificationKind.COMPLETION_REQUESTED,
            offer_id=offer_id,
            recipient_id=counterpart_id,
        )
        return

    await change_status(db_session, offer, OfferStatus.COMPLETED, actor_id=user_id)
    for item in items.values():
        apply_transition(db_session, item, ListingTransition.COMPLETE)
    for user in users.values():
        user.swap_count += 1
        user.reused_item_count += len(items)
