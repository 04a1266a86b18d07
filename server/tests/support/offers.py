"""Creates offers through the services, so that their conversations, messages and jobs exist too."""

from dataclasses import dataclass
from uuid import UUID, uuid4

from komshu.models.chat import Conversation, Message
from komshu.models.enums import ListingMode
from komshu.models.listings import Listing
from komshu.models.offers import Offer
from komshu.offers import creation, service
from komshu.offers.schemas import OfferCreate
from tests.support.factory import SignedInUser


@dataclass(frozen=True)
class CreatedOffer:
    id: UUID
    conversation_id: UUID
    sender: SignedInUser
    owner: SignedInUser
    listing: Listing
    offered_listings: list[Listing]


async def create_offer(factory, *, sender, owner, listing=None, offered_listings=None, message=None):
    """Create a pending offer. By default it gives one new listing for a swap, and none for a donation."""
    listing = listing or await factory.create_listing(owner)
    if offered_listings is None:
        is_swap = listing.mode == ListingMode.SWAP
        offered_listings = [await factory.create_listing(sender, title="Desk lamp")] if is_swap else []
    body = OfferCreate.model_validate(build_offer_body(listing, offered_listings, message=message))
    async with factory.context.database.begin_transaction() as db_session:
        offer = await creation.create_offer(db_session, sender_id=sender.id, body=body)
    [conversation] = await factory.list_rows(Conversation, Conversation.offer_id == offer.id)
    return CreatedOffer(offer.id, conversation.id, sender, owner, listing, offered_listings)


async def create_accepted_offer(factory, **arguments):
    offer = await create_offer(factory, **arguments)
    async with factory.context.database.begin_transaction() as db_session:
        await service.accept_offer(db_session, offer_id=offer.id, user_id=offer.owner.id, seen_versions={})
    return offer


async def create_completed_offer(factory, **arguments):
    offer = await create_accepted_offer(factory, **arguments)
    for participant in (offer.owner, offer.sender):
        async with factory.context.database.begin_transaction() as db_session:
            await service.confirm_completion(db_session, offer_id=offer.id, user_id=participant.id)
    return offer


def build_offer_body(listing, offered_listings=(), **overrides):
    return {
        "clientId": str(uuid4()),
        "listingId": str(listing.id),
        "offeredListingIds": [str(offered_listing.id) for offered_listing in offered_listings],
    } | overrides


async def post_offer_action(client, offer, action, user, **body):
    return await client.post(f"/offers/{offer.id}/{action}", json=body or None, headers=user.headers)


async def get_offer_outcome(factory, offer):
    row = await factory.get_row(Offer, offer.id)
    return row.status, row.close_reason


async def get_item_statuses(factory, offer):
    """Return the status of the requested listing, followed by those of the offered ones."""
    items = [offer.listing, *offer.offered_listings]
    return [(await factory.get_row(Listing, item.id)).status for item in items]


async def get_system_messages(factory, offer):
    messages = await factory.list_rows(
        Message, Message.conversation_id == offer.conversation_id, Message.system_code.is_not(None)
    )
    return sorted(messages, key=lambda message: message.sequence)


async def get_system_codes(factory, offer):
    return [message.system_code for message in await get_system_messages(factory, offer)]
