from uuid import uuid4

import pytest

from komshu.core.pagination import PAGE_SIZE
from komshu.models.enums import Category
from komshu.models.listings import Listing
from komshu.models.users import User
from tests.support.factory import get_point_north_of_kadikoy
from tests.support.matching import create_favorite, create_mutual_match
from tests.support.moderation import ban_user
from tests.support.offers import create_offer
from tests.support.responses import get_refusal


@pytest.fixture
async def match(factory, user, neighbor):
    return await create_mutual_match(factory, user, neighbor)


@pytest.fixture
async def category_match(factory, user, neighbor):
    """The user's favorite of a listing whose owner would swap it for the category of the user's listing."""
    await factory.create_listing(user, category=Category.BOOKS)
    other_listing = await factory.create_listing(neighbor, desired_categories=[Category.BOOKS])
    await create_favorite(factory, user, other_listing)
    return other_listing


async def get_matches(client, user):
    return (await client.get("/matches", headers=user.headers)).json()["items"]


async def get_kinds(client, user):
    return [match["kind"] for match in await get_matches(client, user)]


async def dismiss_match(client, user, own_listing_id, other_listing_id):
    return await client.delete(f"/matches/{own_listing_id}/{other_listing_id}", headers=user.headers)


async def test_two_favorites_are_a_match_for_both_owners(client, user, neighbor, match):
    assert await get_kinds(client, user) == await get_kinds(client, neighbor) == ["mutual_favorites"]


async def test_match_names_both_listings_and_the_neighbor(client, user, neighbor, match):
    [item] = await get_matches(client, user)

    assert item["ownListing"]["id"] == str(match.own_listing.id)
    assert item["otherListing"]["id"] == str(match.other_listing.id)
    assert item["neighbor"]["id"] == str(neighbor.id)


async def test_own_favorite_with_a_desired_category_is_a_match(client, user, category_match):
    assert await get_kinds(client, user) == ["viewer_favorite"]


async def test_neighbors_favorite_with_a_desired_category_is_a_match(client, neighbor, category_match):
    assert await get_kinds(client, neighbor) == ["neighbor_favorite"]


async def test_one_favorite_alone_is_no_match(client, factory, user, neighbor):
    await factory.create_listing(user, category=Category.BOOKS)
    other_listing = await factory.create_listing(neighbor, desired_categories=[Category.TOOLS])
    await create_favorite(factory, user, other_listing)

    assert await get_matches(client, user) == await get_matches(client, neighbor) == []


async def test_desired_categories_without_a_favorite_are_no_match(client, factory, user, neighbor):
    for owner in (user, neighbor):
        await factory.create_listing(owner, category=Category.BOOKS, desired_categories=[Category.BOOKS])

    assert await get_matches(client, user) == []


async def test_pair_with_every_kind_of_interest_is_listed_once(client, factory, user, match):
    for listing in (match.own_listing, match.other_listing):
        await factory.update_row(Listing, listing.id, desired_categories=[Category.HOME_GARDEN])

    assert await get_kinds(client, user) == ["mutual_favorites"]


async def test_two_favorites_rank_above_a_nearer_category_match(client, factory, user, category_match):
    distant_neighbor = await factory.create_user(home=get_point_north_of_kadikoy(20_000))
    await create_mutual_match(factory, user, distant_neighbor)

    assert await get_kinds(client, user) == ["mutual_favorites", "viewer_favorite"]


async def test_matches_of_one_kind_rank_by_distance(client, factory, user):
    for distance_m in (8000, 2000, 5000):
        neighbor = await factory.create_user(home=get_point_north_of_kadikoy(distance_m))
        await create_mutual_match(factory, user, neighbor)

    assert [match["distanceM"] for match in await get_matches(client, user)] == [2000, 5000, 8000]


async def test_distance_is_measured_from_the_viewers_home(client, factory, user):
    await create_mutual_match(factory, user, await factory.create_user(home=get_point_north_of_kadikoy(2000)))

    await factory.update_row(User, user.id, home_lat=get_point_north_of_kadikoy(200).lat)

    assert [match["distanceM"] for match in await get_matches(client, user)] == [1800]


@pytest.mark.parametrize(("distance_m", "expected_count"), [(49_900, 1), (50_100, 0)])
async def test_range_is_50_km(client, factory, user, distance_m, expected_count):
    neighbor = await factory.create_user(home=get_point_north_of_kadikoy(distance_m))
    await create_mutual_match(factory, user, neighbor)

    assert len(await get_matches(client, user)) == expected_count


@pytest.mark.parametrize(
    "status", ["pending_review", "rejected", "paused", "reserved", "completed", "removed"]
)
async def test_both_listings_must_be_active(client, factory, user, neighbor, status):
    await create_mutual_match(factory, user, neighbor, status=status)

    assert await get_matches(client, user) == await get_matches(client, neighbor) == []


async def test_donation_is_in_no_match(client, factory, user, neighbor):
    await create_mutual_match(factory, user, neighbor, mode="donation")

    assert await get_matches(client, user) == await get_matches(client, neighbor) == []


async def test_block_hides_the_match_from_both(client, factory, user, neighbor, match):
    await factory.create_block(blocker=user, blocked=neighbor)

    assert await get_matches(client, user) == await get_matches(client, neighbor) == []


async def test_ban_of_the_neighbor_hides_the_match(client, moderator, user, neighbor, match):
    await ban_user(client, moderator, neighbor)

    assert await get_matches(client, user) == []


async def test_pending_offer_hides_the_match_from_both(client, factory, user, neighbor, match):
    await create_offer(
        factory,
        sender=user,
        owner=neighbor,
        listing=match.other_listing,
        offered_listings=[match.own_listing],
    )

    assert await get_matches(client, user) == await get_matches(client, neighbor) == []


async def test_offer_from_a_third_user_keeps_the_match(client, factory, user, neighbor, match):
    await create_offer(
        factory, sender=await factory.create_user(), owner=neighbor, listing=match.other_listing
    )

    assert len(await get_matches(client, user)) == 1


async def test_total_count_covers_every_page(client, factory, user, neighbor, category_match):
    for _ in range(PAGE_SIZE):
        await factory.create_listing(user, category=Category.BOOKS)

    page = (await client.get("/matches", headers=user.headers)).json()

    assert (len(page["items"]), page["hasMore"], page["totalCount"]) == (PAGE_SIZE, True, PAGE_SIZE + 1)


async def test_dismissed_match_is_not_listed(client, user, match):
    await dismiss_match(client, user, match.own_listing.id, match.other_listing.id)

    assert await get_matches(client, user) == []


async def test_dismissed_match_stays_for_the_other_owner(client, user, neighbor, match):
    await dismiss_match(client, user, match.own_listing.id, match.other_listing.id)

    assert len(await get_matches(client, neighbor)) == 1


async def test_dismissing_twice_succeeds(client, user, match):
    await dismiss_match(client, user, match.own_listing.id, match.other_listing.id)

    response = await dismiss_match(client, user, match.own_listing.id, match.other_listing.id)

    assert response.status_code == 204


async def test_third_user_cannot_dismiss_a_match(client, factory, match):
    third_user = await factory.create_user()

    response = await dismiss_match(client, third_user, match.own_listing.id, match.other_listing.id)

    assert get_refusal(response) == (404, "LISTING_NOT_FOUND")


async def test_dismissing_an_unknown_listing_is_refused(client, user, match):
    response = await dismiss_match(client, user, match.own_listing.id, uuid4())

    assert get_refusal(response) == (404, "LISTING_NOT_FOUND")
