"""Creates offers and counter-offers, under the same rules."""

from uuid import UUID

from sqlalchemy import bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.chat.service import open_conversation
from komshu.core.clock import get_current_time
from komshu.core.locks import lock_by_ids
from komshu.core.statements import LISTING_ID, OFFER_ID
from komshu.listings.errors import ListingNotFoundError
from komshu.models.enums import ListingMode, ListingStatus
from komshu.models.listings import Listing
from komshu.models.offers import Offer, OfferCloseReason, OfferItem, OfferStatus
from komshu.notifications.kinds import OfferNotificationKind
from komshu.notifications.service import notify_about_offer
from komshu.offers import errors
from komshu.offers.conditions import IS_PENDING
from komshu.offers.limits import MAX_OFFER_MESSAGE_LENGTH, MAX_OFFERED_LISTING_COUNT, RESPONSE_REMINDER_DELAY
from komshu.offers.locking import lock_offer
from komshu.offers.queries import get_participant_offer
from komshu.offers.schemas import CounterOfferCreate, OfferCreate
from komshu.offers.states import change_status, publish_offer_change, require_recipient, require_status
from komshu.users.service import lock_users, require_can_interact

IS_FROM_SENDER = Offer.from_user_id == bindparam("sender_id")
SELECT_OWNER_ID = select(Listing.owner_id).where(Listing.id == LISTING_ID)
SELECT_COUNTER_ITEM = SELECT_OWNER_ID.add_columns(
    exists().where(OfferItem.offer_id == OFFER_ID, OfferItem.listing_id == Listing.id).label("is_offered")
)
SELECT_BY_CLIENT_ID = select(Offer).where(IS_FROM_SENDER, Offer.client_id == bindparam("client_id"))
SELECT_PENDING_OFFER_ID = select(Offer.id).where(IS_FROM_SENDER, IS_PENDING, Offer.listing_id == LISTING_ID)


async def create_offer(db_session: AsyncSession, *, sender_id: UUID, body: OfferCreate) -> Offer:
    require_within_limits(body)
    owner_id = await get_owner_id(db_session, listing_id=body.listing_id)
    if owner_id == sender_id:
        raise errors.OfferOnOwnListingError(f"listing_id={body.listing_id} belongs to the caller")
    users = await lock_users(db_session, sender_id, owner_id)
    if existing_offer := await find_by_client_id(db_session, sender_id=sender_id, client_id=body.client_id):
        return existing_offer
    await require_can_interact(db_session, user=users[sender_id], other_user=users[owner_id])

    listings = await lock_new_offer_items(db_session, body=body)
    return await insert_offer(
        db_session, OfferNotificationKind.RECEIVED, sender_id=sender_id, body=body, listings=listings
    )


async def create_counter_offer(
    db_session: AsyncSession, *, offer_id: UUID, user_id: UUID, body: CounterOfferCreate
) -> Offer:
    """Decline the offer, and offer its listing for another listing of its sender."""
    offer = await get_participant_offer(db_session, offer_id=offer_id, user_id=user_id)
    require_recipient(offer, user_id)
    reverse_body = OfferCreate(**dict(body), offered_listing_ids=[offer.listing_id])
    require_within_limits(reverse_body)
    users = await lock_users(db_session, *offer.participant_ids)
    if existing_offer := await find_by_client_id(db_session, sender_id=user_id, client_id=body.client_id):
        return existing_offer
    await require_can_interact(db_session, user=users[user_id], other_user=users[offer.from_user_id])

    await require_other_listing_of_sender(db_session, offer=offer, listing_id=body.listing_id)
    listings = await lock_new_offer_items(db_session, body=reverse_body)
    offer = await lock_offer(db_session, offer_id=offer_id)
    require_status(offer, OfferStatus.PENDING)
    await change_status(
        db_session, offer, OfferStatus.DECLINED, actor_id=user_id, close_reason=OfferCloseReason.COUNTERED
    )
    counter_offer = await insert_offer(
        db_session, OfferNotificationKind.COUNTERED, sender_id=user_id, body=reverse_body, listings=listings
    )
    offer.counter_offer_id = counter_offer.id
    return counter_offer


def require_within_limits(body: OfferCreate) -> None:
    if len(body.offered_listing_ids) > MAX_OFFERED_LISTING_COUNT:
        raise errors.TooManyOfferItemsError(
            f"offeredListingIds has {len(body.offered_listing_ids)} items; "
            f"the maximum is {MAX_OFFERED_LISTING_COUNT}"
        )
    if body.message and len(body.message) > MAX_OFFER_MESSAGE_LENGTH:
        raise errors.OfferMessageTooLongError(
            f"message has {len(body.message)} characters; the maximum is {MAX_OFFER_MESSAGE_LENGTH}"
        )


async def get_owner_id(db_session: AsyncSession, *, listing_id: UUID) -> UUID:
    owner_id = await db_session.scalar(SELECT_OWNER_ID, {"listing_id": listing_id})
    if owner_id is None:
        raise ListingNotFoundError(f"listing_id={listing_id} does not exist")
    return owner_id


async def require_other_listing_of_sender(
    db_session: AsyncSession, *, offer: Offer, listing_id: UUID
) -> None:
    result = await db_session.execute(SELECT_COUNTER_ITEM, {"offer_id": offer.id, "listing_id": listing_id})
    listing = result.first()
    if listing is None:
        raise ListingNotFoundError(f"listing_id={listing_id} does not exist")
    if listing.owner_id != offer.from_user_id or listing.is_offered:
        raise errors.InvalidOfferItemError(
            f"listing_id={listing_id} is not another listing of the sender of offer_id={offer.id}"
        )


async def find_by_client_id(db_session: AsyncSession, *, sender_id: UUID, client_id: UUID) -> Offer | None:
    return await db_session.scalar(SELECT_BY_CLIENT_ID, {"sender_id": sender_id, "client_id": client_id})


async def lock_new_offer_items(db_session: AsyncSession, *, body: OfferCreate) -> dict[UUID, Listing]:
    return await lock_by_ids(db_session, Listing, [body.listing_id, *body.offered_listing_ids])


async def insert_offer(
    db_session: AsyncSession,
    notification_kind: OfferNotificationKind,
    *,
    sender_id: UUID,
    body: OfferCreate,
    listings: dict[UUID, Listing],
) -> Offer:
    require_valid_items(sender_id=sender_id, body=body, listings=listings)
    await require_no_pending_offer(db_session, sender_id=sender_id, listing_id=body.listing_id)

    offer = Offer(
        client_id=body.client_id,
        listing_id=body.listing_id,
        from_user_id=sender_id,
        to_user_id=listings[body.listing_id].owner_id,
        message=body.message or None,
        reminder_due_at=get_current_time() + RESPONSE_REMINDER_DELAY,
    )
    db_session.add(offer)
    await db_session.flush()
    db_session.add_all(
        OfferItem(offer_id=offer.id, listing_id=listing_id, position=position)
        for position, listing_id in enumerate(body.offered_listing_ids)
    )
    await open_conversation(db_session, offer=offer)
    publish_offer_change(db_session, offer)
    notify_about_offer(db_session, notification_kind, offer_id=offer.id, recipient_id=offer.to_user_id)
    return offer


def require_valid_items(*, sender_id: UUID, body: OfferCreate, listings: dict[UUID, Listing]) -> None:
    listing = listings[body.listing_id]
    if listing.status is not ListingStatus.ACTIVE:
        raise errors.ListingUnavailableError(f"listing_id={listing.id} is not active")
    if listing.mode is ListingMode.DONATION and body.offered_listing_ids:
        raise errors.OfferItemsNotAllowedError(f"listing_id={listing.id} is a donation, which takes no items")
    if listing.mode is ListingMode.SWAP and not body.offered_listing_ids:
        raise errors.OfferItemsRequiredError(
            f"listing_id={listing.id} is a swap, which needs an offered item"
        )

    offerable_ids = {
        item.id
        for item in listings.values()
        if item.owner_id == sender_id
        and item.status is ListingStatus.ACTIVE
        and item.mode is ListingMode.SWAP
    }
    for listing_id in body.offered_listing_ids:
        if listing_id not in offerable_ids:
            raise errors.InvalidOfferItemError(
                f"listing_id={listing_id} is not an active swap listing of the caller"
            )


async def require_no_pending_offer(db_session: AsyncSession, *, sender_id: UUID, listing_id: UUID) -> None:
    pending_offer_id = await db_session.scalar(
        SELECT_PENDING_OFFER_ID, {"sender_id": sender_id, "listing_id": listing_id}
    )
    if pending_offer_id:
        raise errors.OfferExistsError(
            f"The caller has pending offer_id={pending_offer_id} on listing_id={listing_id}"
        )
