import asyncio
from uuid import uuid4

import pytest

from komshu.models.enums import ListingStatus
from komshu.models.offers import Offer, OfferCloseReason, OfferStatus
from komshu.models.users import Block
from komshu.users.errors import UserUnavailableError
from tests.support.active_account import send_chat_message
from tests.support.factory import KADIKOY
from tests.support.notifications import register_device
from tests.support.offers import (
    build_offer_body,
    create_accepted_offer,
    create_offer,
    get_item_statuses,
    get_offer_outcome,
    post_offer_action,
)
from tests.support.responses import get_item_ids, get_refusal

CANCELLED = (OfferStatus.CANCELLED, OfferCloseReason.USER_UNAVAILABLE)


async def block_user(client, blocker, blocked):
    return await client.put(f"/users/{blocked.id}/block", headers=blocker.headers)


async def unblock_user(client, blocker, blocked):
    return await client.delete(f"/users/{blocked.id}/block", headers=blocker.headers)


async def discover_listing_ids(client, viewer):
    return get_item_ids(await client.get("/listings", params=KADIKOY._asdict(), headers=viewer.headers))


async def list_blocked_ids(client, blocker):
    return get_item_ids(await client.get("/profile/blocked-users", headers=blocker.headers))


async def test_block_hides_listings_in_both_directions(client, factory, user, neighbor):
    own_listing = await factory.create_listing(user)
    neighbor_listing = await factory.create_listing(neighbor)

    await block_user(client, user, neighbor)

    assert await discover_listing_ids(client, user) == [str(own_listing.id)]
    assert await discover_listing_ids(client, neighbor) == [str(neighbor_listing.id)]


async def test_block_cancels_pending_offers_in_both_directions(client, factory, user, neighbor):
    received_offer = await create_offer(factory, sender=neighbor, owner=user)
    sent_offer = await create_offer(factory, sender=user, owner=neighbor)

    await block_user(client, user, neighbor)

    assert await get_offer_outcome(factory, received_offer) == CANCELLED
    assert await get_offer_outcome(factory, sent_offer) == CANCELLED


async def test_block_cancels_accepted_offer(client, factory, user, neighbor):
    offer = await create_accepted_offer(factory, sender=neighbor, owner=user)

    await block_user(client, user, neighbor)

    assert await get_offer_outcome(factory, offer) == CANCELLED


async def test_block_releases_the_items_of_an_accepted_offer(client, factory, user, neighbor):
    offer = await create_accepted_offer(factory, sender=neighbor, owner=user)

    await block_user(client, user, neighbor)

    assert await get_item_statuses(factory, offer) == [ListingStatus.ACTIVE] * 2


async def test_block_leaves_offers_with_other_users_open(client, factory, user, neighbor):
    offer = await create_offer(factory, sender=await factory.create_user(), owner=user)

    await block_user(client, user, neighbor)

    assert await get_offer_outcome(factory, offer) == (OfferStatus.PENDING, None)


async def test_blocked_user_cannot_write(client, factory, user, neighbor):
    offer = await create_accepted_offer(factory, sender=neighbor, owner=user)

    await block_user(client, user, neighbor)

    with pytest.raises(UserUnavailableError):
        await send_chat_message(factory, offer, neighbor, body="Hello?")


async def test_no_push_passes_after_block_even_if_already_queued(
    client, factory, adapters, run_jobs, user, neighbor
):
    await register_device(client, user)
    await register_device(client, neighbor)
    offer = await create_accepted_offer(factory, sender=neighbor, owner=user)
    await send_chat_message(factory, offer, neighbor, body="Hello")

    await block_user(client, user, neighbor)
    await run_jobs()

    assert adapters.push_sender.sent_messages == []


async def test_unread_messages_of_blocked_user_leave_the_badge(client, factory, user, neighbor):
    offer = await create_offer(factory, sender=neighbor, owner=user, message="Hello")
    await send_chat_message(factory, offer, neighbor, body="Are you there?")

    await block_user(client, user, neighbor)

    response = await client.get("/profile/unread-counts", headers=user.headers)
    assert response.json() == {"unreadMessageCount": 0, "pendingOfferCount": 0}


async def test_block_racing_with_acceptance_leaves_nothing_reserved(client, factory, user, neighbor):
    offer = await create_offer(factory, sender=neighbor, owner=user)

    await asyncio.gather(post_offer_action(client, offer, "accept", user), block_user(client, neighbor, user))

    assert await get_item_statuses(factory, offer) == [ListingStatus.ACTIVE] * 2


async def test_block_racing_with_new_offer_leaves_no_offer_open(client, factory, user, neighbor):
    body = build_offer_body(await factory.create_listing(user), [await factory.create_listing(neighbor)])

    await asyncio.gather(
        client.post("/offers", json=body, headers=neighbor.headers), block_user(client, user, neighbor)
    )

    assert await factory.count_rows(Offer, Offer.status == OfferStatus.PENDING) == 0


async def test_repeated_block_succeeds(client, user, neighbor):
    await block_user(client, user, neighbor)

    assert (await block_user(client, user, neighbor)).status_code == 204


async def test_blocking_oneself_is_rejected(client, user):
    assert get_refusal(await block_user(client, user, user)) == (422, "CANNOT_TARGET_SELF")


async def test_blocking_unknown_user_is_rejected(client, user):
    response = await client.put(f"/users/{uuid4()}/block", headers=user.headers)

    assert get_refusal(response) == (404, "USER_NOT_FOUND")


async def test_blocked_users_are_listed_newest_first(client, factory, user, neighbor):
    second_neighbor = await factory.create_user()
    await block_user(client, user, neighbor)
    await block_user(client, user, second_neighbor)

    assert await list_blocked_ids(client, user) == [str(second_neighbor.id), str(neighbor.id)]


async def test_list_does_not_reveal_who_blocked_the_caller(client, user, neighbor):
    await block_user(client, neighbor, user)

    assert await list_blocked_ids(client, user) == []


async def test_deleted_user_leaves_the_list(client, user, neighbor):
    await block_user(client, user, neighbor)

    await client.delete("/profile", headers=neighbor.headers)

    assert await list_blocked_ids(client, user) == []


async def test_unblock_shows_listings_again(client, factory, user, neighbor):
    listing = await factory.create_listing(neighbor)
    await block_user(client, user, neighbor)

    await unblock_user(client, user, neighbor)

    assert await discover_listing_ids(client, user) == [str(listing.id)]


async def test_blocked_user_cannot_lift_the_block(client, factory, user, neighbor):
    await block_user(client, user, neighbor)

    await unblock_user(client, neighbor, user)

    assert await factory.count_rows(Block) == 1


async def test_block_hides_their_offers_from_the_blocker(client, factory, user, neighbor):
    await create_offer(factory, sender=neighbor, owner=user)

    await block_user(client, user, neighbor)

    assert get_item_ids(await client.get("/offers", headers=user.headers)) == []


async def test_blocked_user_still_lists_the_offer(client, factory, user, neighbor):
    offer = await create_offer(factory, sender=neighbor, owner=user)

    await block_user(client, user, neighbor)

    assert get_item_ids(await client.get("/offers", headers=neighbor.headers)) == [str(offer.id)]
