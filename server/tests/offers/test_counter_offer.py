from uuid import uuid4

import pytest

from tests.support.offers import create_offer, get_offer_outcome, post_offer_action
from tests.support.responses import get_item_ids, get_refusal


@pytest.fixture
async def tent(factory, neighbor):
    return await factory.create_listing(neighbor, title="Tent")


@pytest.fixture
def post_counter_offer(client, user, pending_offer):
    async def post(listing, *, actor=user, **overrides):
        body = {"clientId": str(uuid4()), "listingId": str(listing.id)} | overrides
        return await post_offer_action(client, pending_offer, "counter-offer", actor, **body)

    return post


async def test_counter_offer_gives_the_listing_for_the_chosen_item(post_counter_offer, listing, tent):
    offer = (await post_counter_offer(tent)).json()

    assert (offer["direction"], offer["listingId"], offer["offeredListingIds"]) == (
        "sent",
        str(tent.id),
        [str(listing.id)],
    )


async def test_counter_offer_declines_the_first_offer(post_counter_offer, factory, pending_offer, tent):
    await post_counter_offer(tent)

    assert await get_offer_outcome(factory, pending_offer) == ("declined", "countered")


async def test_first_offer_refers_to_the_new_chat(post_counter_offer, client, neighbor, pending_offer, tent):
    counter_offer = (await post_counter_offer(tent)).json()

    response = await client.get(f"/offers/{pending_offer.id}", headers=neighbor.headers)

    assert response.json()["counterOfferConversationId"] == counter_offer["conversationId"]


async def test_sender_gets_one_notification(post_counter_offer, neighbor, tent, get_notified_kinds):
    await post_counter_offer(tent)

    assert await get_notified_kinds(neighbor) == ["countered"]


async def test_retry_returns_the_first_counter_offer(post_counter_offer, tent):
    client_id = str(uuid4())
    first_response = await post_counter_offer(tent, clientId=client_id)

    second_response = await post_counter_offer(tent, clientId=client_id)

    assert second_response.json()["id"] == first_response.json()["id"]


async def test_rejected_counter_offer_keeps_the_first_offer_pending(
    post_counter_offer, factory, user, neighbor, pending_offer, tent
):
    await create_offer(factory, sender=user, owner=neighbor, listing=tent)

    response = await post_counter_offer(tent)

    assert get_refusal(response) == (409, "OFFER_EXISTS")
    assert await get_offer_outcome(factory, pending_offer) == ("pending", None)


async def test_item_of_the_first_offer_is_rejected(post_counter_offer, pending_offer):
    response = await post_counter_offer(pending_offer.offered_listings[0])

    assert get_refusal(response) == (422, "INVALID_OFFER_ITEM")


async def test_item_of_a_third_user_is_rejected(post_counter_offer, factory, rival):
    response = await post_counter_offer(await factory.create_listing(rival))

    assert get_refusal(response) == (422, "INVALID_OFFER_ITEM")


async def test_unknown_item_is_rejected(post_counter_offer, tent):
    response = await post_counter_offer(tent, listingId=str(uuid4()))

    assert get_refusal(response) == (404, "LISTING_NOT_FOUND")


async def test_donation_of_the_sender_is_rejected(post_counter_offer, factory, neighbor):
    response = await post_counter_offer(await factory.create_listing(neighbor, mode="donation"))

    assert get_refusal(response) == (422, "OFFER_ITEMS_NOT_ALLOWED")


async def test_request_for_donation_cannot_be_countered(client, factory, user, neighbor, donation, tent):
    request = await create_offer(factory, sender=neighbor, owner=user, listing=donation)

    response = await post_offer_action(
        client, request, "counter-offer", user, clientId=str(uuid4()), listingId=str(tent.id)
    )

    assert get_refusal(response) == (422, "INVALID_OFFER_ITEM")


async def test_sender_cannot_counter(post_counter_offer, neighbor, tent):
    assert get_refusal(await post_counter_offer(tent, actor=neighbor)) == (403, "FORBIDDEN")


async def test_withdrawn_offer_cannot_be_countered(post_counter_offer, client, neighbor, pending_offer, tent):
    await post_offer_action(client, pending_offer, "withdraw", neighbor)

    assert get_refusal(await post_counter_offer(tent)) == (409, "INVALID_OFFER_STATUS")


async def test_candidates_are_the_other_active_swap_listings_of_the_sender(
    client, factory, user, neighbor, pending_offer, tent
):
    await factory.create_listing(neighbor, mode="donation")
    await factory.create_listing(neighbor, status="pending_review")

    response = await client.get(f"/offers/{pending_offer.id}/counter-offer-candidates", headers=user.headers)

    assert get_item_ids(response) == [str(tent.id)]
