from uuid import uuid4

import pytest

from komshu.models.chat import Message
from komshu.models.offers import Offer
from komshu.models.users import User
from tests.support.notifications import get_pushes, register_device
from tests.support.offers import build_offer_body, post_offer_action
from tests.support.responses import get_refusal


@pytest.fixture
async def lamp(factory, neighbor):
    return await factory.create_listing(neighbor, title="Desk lamp")


@pytest.fixture
def post_offer(client, neighbor):
    async def post(listing, offered_listings=(), **overrides):
        body = build_offer_body(listing, offered_listings, **overrides)
        return await client.post("/offers", json=body, headers=neighbor.headers)

    return post


async def test_new_offer_is_pending(post_offer, listing, lamp):
    response = await post_offer(listing, [lamp])

    assert (response.status_code, response.json()["status"]) == (201, "pending")


async def test_five_offered_items_keep_their_order(post_offer, factory, neighbor, listing):
    items = [await factory.create_listing(neighbor) for _ in range(5)]

    response = await post_offer(listing, items)

    assert response.json()["offeredListingIds"] == [str(item.id) for item in items]


async def test_repeated_item_counts_once(post_offer, listing, lamp):
    response = await post_offer(listing, [lamp, lamp])

    assert response.json()["offeredListingIds"] == [str(lamp.id)]


async def test_message_opens_the_conversation(post_offer, factory, donation):
    response = await post_offer(donation, message="I can collect it today.")

    [message] = await factory.list_rows(Message)
    assert (str(message.conversation_id), message.body) == (
        response.json()["conversationId"],
        "I can collect it today.",
    )


async def test_request_for_donation_has_no_items(post_offer, donation):
    offer = (await post_offer(donation)).json()

    assert (offer["mode"], offer["offeredListings"]) == ("donation", [])


async def test_owner_gets_a_push(post_offer, client, adapters, run_jobs, user, donation):
    await register_device(client, user)

    await post_offer(donation)
    await run_jobs()

    assert [push.title for push in get_pushes(adapters, user)] == ["Wooden stool"]


async def test_retry_returns_the_first_offer(post_offer, donation):
    client_id = str(uuid4())
    first_response = await post_offer(donation, clientId=client_id)

    second_response = await post_offer(donation, clientId=client_id)

    assert second_response.json() == first_response.json()


async def test_offer_on_own_listing_is_rejected(post_offer, lamp):
    assert get_refusal(await post_offer(lamp, [lamp])) == (422, "OFFER_ON_OWN_LISTING")


async def test_second_pending_offer_on_same_listing_is_rejected(post_offer, pending_offer, lamp):
    assert get_refusal(await post_offer(pending_offer.listing, [lamp])) == (409, "OFFER_EXISTS")


async def test_new_offer_is_allowed_after_withdrawal(post_offer, client, neighbor, pending_offer, lamp):
    await post_offer_action(client, pending_offer, "withdraw", neighbor)

    assert (await post_offer(pending_offer.listing, [lamp])).status_code == 201


async def test_swap_offer_without_items_is_rejected(post_offer, listing):
    assert get_refusal(await post_offer(listing)) == (422, "OFFER_ITEMS_REQUIRED")


async def test_request_for_donation_with_items_is_rejected(post_offer, donation, lamp):
    assert get_refusal(await post_offer(donation, [lamp])) == (422, "OFFER_ITEMS_NOT_ALLOWED")


async def test_six_offered_items_are_rejected(post_offer, factory, neighbor, listing):
    items = [await factory.create_listing(neighbor) for _ in range(6)]

    assert get_refusal(await post_offer(listing, items)) == (422, "TOO_MANY_OFFER_ITEMS")


@pytest.mark.parametrize(
    "overrides",
    [{"mode": "donation"}, {"status": "paused"}, {"status": "pending_review"}, {"status": "reserved"}],
    ids=str,
)
async def test_offered_item_must_be_an_active_swap_listing(post_offer, factory, neighbor, listing, overrides):
    item = await factory.create_listing(neighbor, **overrides)

    assert get_refusal(await post_offer(listing, [item])) == (422, "INVALID_OFFER_ITEM")


async def test_offered_item_of_another_user_is_rejected(post_offer, factory, rival, listing):
    item = await factory.create_listing(rival)

    assert get_refusal(await post_offer(listing, [item])) == (422, "INVALID_OFFER_ITEM")


async def test_unknown_offered_item_is_rejected(post_offer, listing):
    response = await post_offer(listing, offeredListingIds=[str(uuid4())])

    assert get_refusal(response) == (422, "INVALID_OFFER_ITEM")


async def test_message_of_500_characters_is_accepted(post_offer, donation):
    assert (await post_offer(donation, message="ğ" * 500)).status_code == 201


async def test_message_of_501_characters_is_rejected(post_offer, donation):
    assert get_refusal(await post_offer(donation, message="a" * 501)) == (422, "OFFER_MESSAGE_TOO_LONG")


@pytest.mark.parametrize("status", ["pending_review", "paused", "reserved", "completed", "removed"])
async def test_offer_on_inactive_listing_is_rejected(post_offer, factory, user, lamp, status):
    listing = await factory.create_listing(user, status=status)

    assert get_refusal(await post_offer(listing, [lamp])) == (409, "LISTING_UNAVAILABLE")


async def test_offer_on_unknown_listing_is_rejected(post_offer, listing):
    assert get_refusal(await post_offer(listing, listingId=str(uuid4()))) == (404, "LISTING_NOT_FOUND")


async def test_offer_across_a_block_is_rejected(post_offer, factory, user, neighbor, donation):
    await factory.create_block(blocker=user, blocked=neighbor)

    assert get_refusal(await post_offer(donation)) == (409, "USER_UNAVAILABLE")


async def test_offer_to_banned_owner_is_rejected(post_offer, factory, user, donation):
    await factory.update_row(User, user.id, status="banned")

    assert get_refusal(await post_offer(donation)) == (409, "USER_UNAVAILABLE")


async def test_rejected_offer_writes_nothing(post_offer, factory, listing):
    await post_offer(listing)

    assert await factory.count_rows(Offer) == 0


async def test_retry_after_a_block_returns_the_first_offer(client, user, neighbor, donation):
    body = build_offer_body(donation)
    first_response = await client.post("/offers", json=body, headers=neighbor.headers)
    await client.put(f"/users/{neighbor.id}/block", headers=user.headers)

    response = await client.post("/offers", json=body, headers=neighbor.headers)

    assert (response.status_code, response.json().get("id")) == (201, first_response.json()["id"])
