import asyncio

import pytest

from komshu.listings.job_types import ListingPayload
from komshu.matching import jobs
from komshu.models.enums import Category
from komshu.models.users import User
from tests.support.matching import create_favorite, create_mutual_match
from tests.support.notifications import get_pushes, register_device
from tests.support.offers import create_accepted_offer, post_offer_action


@pytest.fixture(autouse=True)
async def register_devices(client, user, neighbor):
    await register_device(client, user)
    await register_device(client, neighbor)


@pytest.fixture
async def tent(factory, user, neighbor):
    """The user's listing, and a favorite of the neighbor."""
    listing = await factory.create_listing(user, title="Tent")
    await create_favorite(factory, neighbor, listing)
    return listing


@pytest.fixture
async def chair(factory, neighbor):
    return await factory.create_listing(neighbor, title="Chair")


@pytest.fixture
def add_favorite(client, user, run_jobs):
    async def add(listing):
        await client.put(f"/favorites/{listing.id}", headers=user.headers)
        await run_jobs()

    return add


def get_push_titles(adapters, user):
    return [push.title for push in get_pushes(adapters, user)]


async def test_second_favorite_notifies_each_owner_of_the_other_item(
    adapters, user, neighbor, tent, chair, add_favorite
):
    await add_favorite(chair)

    assert (get_push_titles(adapters, user), get_push_titles(adapters, neighbor)) == (["Chair"], ["Tent"])


async def test_first_favorite_notifies_nobody(adapters, chair, add_favorite):
    await add_favorite(chair)

    assert adapters.push_sender.sent_messages == []


async def test_category_match_notifies_nobody(adapters, factory, user, neighbor, add_favorite):
    await factory.create_listing(user, category=Category.BOOKS)

    await add_favorite(await factory.create_listing(neighbor, desired_categories=[Category.BOOKS]))

    assert adapters.push_sender.sent_messages == []


async def test_adding_the_favorite_again_does_not_notify_again(
    client, adapters, user, neighbor, tent, chair, add_favorite
):
    await add_favorite(chair)
    await client.delete(f"/favorites/{chair.id}", headers=user.headers)

    await add_favorite(chair)

    assert len(get_pushes(adapters, neighbor)) == 1


async def test_parallel_jobs_of_both_listings_notify_once(
    context, adapters, factory, user, neighbor, run_jobs
):
    match = await create_mutual_match(factory, user, neighbor)

    await asyncio.gather(
        jobs.notify_about_new_matches(context, ListingPayload(listing_id=match.own_listing.id)),
        jobs.notify_about_new_matches(context, ListingPayload(listing_id=match.other_listing.id)),
    )
    await run_jobs()

    assert len(get_pushes(adapters, user)) == len(get_pushes(adapters, neighbor)) == 1


async def test_matches_completed_by_one_favorite_share_one_push(
    adapters, factory, user, neighbor, tent, chair, add_favorite
):
    await create_favorite(factory, neighbor, await factory.create_listing(user))

    await add_favorite(chair)

    assert len(get_pushes(adapters, user)) == len(get_pushes(adapters, neighbor)) == 1


async def test_owner_who_dismissed_the_pair_is_not_notified(
    client, adapters, neighbor, tent, chair, add_favorite
):
    await client.delete(f"/matches/{chair.id}/{tent.id}", headers=neighbor.headers)

    await add_favorite(chair)

    assert get_pushes(adapters, neighbor) == []


async def test_other_owner_is_notified_of_a_dismissed_pair(
    client, adapters, user, neighbor, tent, chair, add_favorite
):
    await client.delete(f"/matches/{chair.id}/{tent.id}", headers=neighbor.headers)

    await add_favorite(chair)

    assert len(get_pushes(adapters, user)) == 1


async def test_alerts_toggle_turns_the_push_off(adapters, factory, neighbor, tent, chair, add_favorite):
    await factory.update_row(User, neighbor.id, push_alerts=False)

    await add_favorite(chair)

    assert get_pushes(adapters, neighbor) == []


async def test_notified_match_stays_listed(client, user, tent, chair, add_favorite):
    await add_favorite(chair)

    response = await client.get("/matches", headers=user.headers)

    assert response.json()["totalCount"] == 1


async def test_resuming_a_listing_notifies_its_new_match(client, adapters, factory, user, neighbor, run_jobs):
    match = await create_mutual_match(factory, user, neighbor, status="paused")

    await client.post(f"/listings/{match.other_listing.id}/resume", headers=neighbor.headers)
    await run_jobs()

    assert len(get_pushes(adapters, user)) == 1


async def test_approving_an_edit_notifies_its_new_match(client, adapters, factory, user, neighbor, run_jobs):
    match = await create_mutual_match(factory, user, neighbor, status="rejected")

    await client.patch(
        f"/listings/{match.other_listing.id}", json={"title": "Lamp"}, headers=neighbor.headers
    )
    await run_jobs()

    assert get_push_titles(adapters, user) == ["Lamp"]


async def test_releasing_a_listing_notifies_its_new_match(
    client, adapters, factory, user, neighbor, tent, chair, add_favorite, run_jobs
):
    offer = await create_accepted_offer(
        factory, sender=await factory.create_user(), owner=neighbor, listing=chair
    )
    await add_favorite(chair)

    await post_offer_action(client, offer, "cancel", neighbor)
    await run_jobs()

    assert get_push_titles(adapters, user) == ["Chair"]
