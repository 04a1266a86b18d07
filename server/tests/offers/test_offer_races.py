"""Each request runs in its own transaction on its own connection, so these race inside PostgreSQL."""

import asyncio
from datetime import timedelta

import pytest
import time_machine

from komshu.core.clock import get_current_time
from komshu.models.offers import Offer
from komshu.models.users import User
from komshu.offers.jobs import expire_offers
from komshu.offers.service import accept_offer
from tests.support.locks import wait_for_lock_waiter
from tests.support.offers import (
    build_offer_body,
    create_offer,
    get_item_statuses,
    get_offer_outcome,
    post_offer_action,
)


@pytest.fixture(autouse=True, params=range(4))
def repeat_race():
    """Run each test several times, because one run takes only one of a race's possible orders."""


async def race_requests(*requests):
    return sorted(response.status_code for response in await asyncio.gather(*requests))


async def test_only_one_of_two_offers_on_a_listing_is_accepted(client, user, pending_offer, rival_offer):
    status_codes = await race_requests(
        post_offer_action(client, pending_offer, "accept", user),
        post_offer_action(client, rival_offer, "accept", user),
    )

    assert status_codes == [200, 409]


async def test_item_offered_to_two_owners_goes_to_one(client, factory, user, neighbor, rival, pending_offer):
    second_offer = await create_offer(
        factory, sender=neighbor, owner=rival, offered_listings=pending_offer.offered_listings
    )

    await race_requests(
        post_offer_action(client, pending_offer, "accept", user),
        post_offer_action(client, second_offer, "accept", rival),
    )

    outcomes = {await get_offer_outcome(factory, offer) for offer in (pending_offer, second_offer)}
    assert outcomes == {("accepted", None), ("cancelled", "offered_item_reserved")}


async def test_only_one_of_two_mirrored_offers_is_accepted(client, factory, user, neighbor, pending_offer):
    mirrored_offer = await create_offer(
        factory,
        sender=user,
        owner=neighbor,
        listing=pending_offer.offered_listings[0],
        offered_listings=[pending_offer.listing],
    )

    status_codes = await race_requests(
        post_offer_action(client, pending_offer, "accept", user),
        post_offer_action(client, mirrored_offer, "accept", neighbor),
    )

    assert status_codes == [200, 409]


async def test_offer_accepted_while_the_expiry_job_runs_stays_accepted(context, factory, user, pending_offer):
    async with context.database.begin_transaction() as db_session:
        await accept_offer(db_session, offer_id=pending_offer.id, user_id=user.id, seen_versions={})
        await db_session.flush()
        with time_machine.travel(get_current_time() + timedelta(days=14)):
            expiry_task = asyncio.create_task(expire_offers(context))
            await wait_for_lock_waiter(context)
    await expiry_task

    assert await get_offer_outcome(factory, pending_offer) == ("accepted", None)


async def test_parallel_offers_of_one_user_create_one(client, neighbor, donation):
    status_codes = await race_requests(
        *(client.post("/offers", json=build_offer_body(donation), headers=neighbor.headers) for _ in range(3))
    )

    assert status_codes == [201, 409, 409]


async def test_offer_made_during_an_accept_is_not_left_pending(
    client, factory, user, neighbor, rival, donation
):
    request = await create_offer(factory, sender=neighbor, owner=user, listing=donation)

    await race_requests(
        post_offer_action(client, request, "accept", user),
        client.post("/offers", json=build_offer_body(donation), headers=rival.headers),
    )

    assert await factory.count_rows(Offer, Offer.status == "pending") == 0


async def test_accept_and_withdraw_exclude_each_other(client, user, neighbor, pending_offer):
    status_codes = await race_requests(
        post_offer_action(client, pending_offer, "accept", user),
        post_offer_action(client, pending_offer, "withdraw", neighbor),
    )

    assert status_codes == [200, 409]


async def test_parallel_confirmations_count_one_swap(client, factory, user, neighbor, accepted_offer):
    await race_requests(
        *(post_offer_action(client, accepted_offer, "complete", party) for party in (user, neighbor) * 2)
    )

    assert [(await factory.get_row(User, party.id)).swap_count for party in (user, neighbor)] == [1, 1]


async def test_removal_during_an_accept_leaves_nothing_reserved(
    client, factory, user, neighbor, pending_offer
):
    await race_requests(
        post_offer_action(client, pending_offer, "accept", user),
        client.delete(f"/listings/{pending_offer.offered_listings[0].id}", headers=neighbor.headers),
    )

    assert await get_item_statuses(factory, pending_offer) == ["active", "removed"]


async def test_both_sides_can_remove_their_reserved_items_at_once(client, user, neighbor, accepted_offer):
    status_codes = await race_requests(
        client.delete(f"/listings/{accepted_offer.listing.id}", headers=user.headers),
        client.delete(f"/listings/{accepted_offer.offered_listings[0].id}", headers=neighbor.headers),
    )

    assert status_codes == [204, 204]
