from datetime import timedelta

import pytest
import time_machine

from komshu.core.clock import get_current_time
from komshu.models.listings import Listing
from tests.support.offers import (
    create_offer,
    get_item_statuses,
    get_offer_outcome,
    get_system_codes,
    get_system_messages,
    post_offer_action,
)
from tests.support.responses import get_item_ids, get_refusal


async def test_accept_reserves_every_item(client, factory, user, neighbor):
    items = [await factory.create_listing(neighbor) for _ in range(2)]
    offer = await create_offer(factory, sender=neighbor, owner=user, offered_listings=items)

    await post_offer_action(client, offer, "accept", user)

    assert await get_item_statuses(factory, offer) == ["reserved"] * 3


async def test_accept_notifies_the_sender(client, user, neighbor, pending_offer, get_notified_kinds):
    await post_offer_action(client, pending_offer, "accept", user)

    assert await get_notified_kinds(neighbor) == ["accepted"]


async def test_accept_declines_other_offers_on_the_listing(client, factory, user, pending_offer, rival_offer):
    await post_offer_action(client, pending_offer, "accept", user)

    assert await get_offer_outcome(factory, rival_offer) == ("declined", "listing_reserved")


async def test_accept_declines_offers_on_an_offered_item(
    client, factory, user, neighbor, rival, pending_offer
):
    lamp = pending_offer.offered_listings[0]
    offer_on_lamp = await create_offer(factory, sender=rival, owner=neighbor, listing=lamp)

    await post_offer_action(client, pending_offer, "accept", user)

    assert await get_offer_outcome(factory, offer_on_lamp) == ("declined", "listing_reserved")


async def test_accept_cancels_offers_that_give_an_item(client, factory, user, neighbor, rival, pending_offer):
    other_offer = await create_offer(
        factory, sender=neighbor, owner=rival, offered_listings=pending_offer.offered_listings
    )

    await post_offer_action(client, pending_offer, "accept", user)

    assert await get_offer_outcome(factory, other_offer) == ("cancelled", "offered_item_reserved")


async def test_accept_keeps_unrelated_offers_pending(client, factory, user, neighbor, pending_offer):
    unrelated_offer = await create_offer(factory, sender=neighbor, owner=user)

    await post_offer_action(client, pending_offer, "accept", user)

    assert await get_offer_outcome(factory, unrelated_offer) == ("pending", None)


async def test_chat_of_automatically_declined_offer_has_the_reason(
    client, factory, user, pending_offer, rival_offer
):
    await post_offer_action(client, pending_offer, "accept", user)

    last_message = (await get_system_messages(factory, rival_offer))[-1]
    assert last_message.system_parameters["closeReason"] == "listing_reserved"


@pytest.mark.parametrize("status", ["paused", "pending_review", "rejected"])
async def test_offer_with_inactive_item_cannot_be_accepted(client, factory, user, pending_offer, status):
    await factory.update_row(Listing, pending_offer.offered_listings[0].id, status=status)

    response = await post_offer_action(client, pending_offer, "accept", user)

    assert get_refusal(response) == (409, "LISTING_UNAVAILABLE")


async def test_accept_of_an_outdated_item_version_is_rejected(client, factory, user, pending_offer):
    lamp = pending_offer.offered_listings[0]
    await factory.update_row(Listing, lamp.id, version=2)

    response = await post_offer_action(
        client, pending_offer, "accept", user, listingVersions={str(lamp.id): 1}
    )

    assert get_refusal(response) == (409, "OFFER_ITEMS_CHANGED")


async def test_accept_of_the_current_item_version_succeeds(client, user, pending_offer):
    versions = {str(pending_offer.offered_listings[0].id): 1}

    response = await post_offer_action(client, pending_offer, "accept", user, listingVersions=versions)

    assert response.json()["status"] == "accepted"


async def test_offer_older_than_14_days_cannot_be_accepted(client, user, pending_offer):
    with time_machine.travel(get_current_time() + timedelta(days=14)):
        response = await post_offer_action(client, pending_offer, "accept", user)

    assert get_refusal(response) == (409, "OFFER_EXPIRED")


async def test_decline_closes_the_offer(client, factory, user, pending_offer):
    await post_offer_action(client, pending_offer, "decline", user)

    assert await get_offer_outcome(factory, pending_offer) == ("declined", "declined")


async def test_withdraw_closes_the_offer(client, factory, neighbor, pending_offer):
    await post_offer_action(client, pending_offer, "withdraw", neighbor)

    assert await get_offer_outcome(factory, pending_offer) == ("withdrawn", "withdrawn")


async def test_withdraw_notifies_the_owner(client, user, neighbor, pending_offer, get_notified_kinds):
    await post_offer_action(client, pending_offer, "withdraw", neighbor)

    assert await get_notified_kinds(user) == ["received", "withdrawn"]


@pytest.mark.parametrize(
    ("action", "role", "expected_code"),
    [
        ("accept", "owner", "offer_accepted"),
        ("decline", "owner", "offer_declined"),
        ("withdraw", "sender", "offer_withdrawn"),
    ],
)
async def test_repeated_action_takes_effect_once(client, factory, pending_offer, action, role, expected_code):
    actor = getattr(pending_offer, role)
    await post_offer_action(client, pending_offer, action, actor)

    response = await post_offer_action(client, pending_offer, action, actor)

    assert response.status_code == 200
    assert await get_system_codes(factory, pending_offer) == ["offer_created", expected_code]


@pytest.mark.parametrize(
    ("action", "role"), [("accept", "sender"), ("decline", "sender"), ("withdraw", "owner")]
)
async def test_action_of_the_other_role_is_forbidden(client, pending_offer, action, role):
    response = await post_offer_action(client, pending_offer, action, getattr(pending_offer, role))

    assert get_refusal(response) == (403, "FORBIDDEN")


@pytest.mark.parametrize("action", ["accept", "decline", "withdraw", "cancel", "complete"])
async def test_third_user_cannot_act_on_an_offer(client, rival, pending_offer, action):
    assert get_refusal(await post_offer_action(client, pending_offer, action, rival)) == (
        404,
        "OFFER_NOT_FOUND",
    )


async def test_withdrawn_offer_cannot_be_accepted(client, user, neighbor, pending_offer):
    await post_offer_action(client, pending_offer, "withdraw", neighbor)

    response = await post_offer_action(client, pending_offer, "accept", user)

    assert get_refusal(response) == (409, "INVALID_OFFER_STATUS")


@pytest.mark.parametrize(("action", "role"), [("decline", "owner"), ("withdraw", "sender")])
async def test_accepted_offer_cannot_be_declined_or_withdrawn(client, accepted_offer, action, role):
    response = await post_offer_action(client, accepted_offer, action, getattr(accepted_offer, role))

    assert get_refusal(response) == (409, "INVALID_OFFER_STATUS")


async def test_chat_of_the_accepted_offer_is_listed_above_the_declined_ones(client, factory, user, neighbor):
    offer = await create_offer(factory, sender=neighbor, owner=user)
    await create_offer(factory, sender=await factory.create_user(), owner=user, listing=offer.listing)

    await post_offer_action(client, offer, "accept", user)

    assert get_item_ids(await client.get("/conversations", headers=user.headers))[0] == str(
        offer.conversation_id
    )
