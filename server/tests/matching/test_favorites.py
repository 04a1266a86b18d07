from datetime import timedelta
from uuid import uuid4

import pytest

from komshu.core.clock import get_current_time
from komshu.core.pagination import PAGE_SIZE
from komshu.models.listings import Listing
from komshu.models.matching import Favorite
from komshu.models.users import User
from tests.support.matching import create_favorite
from tests.support.responses import get_item_ids, get_refusal


@pytest.fixture
async def listing(factory, neighbor):
    return await factory.create_listing(neighbor)


@pytest.fixture
async def favorite_listing(factory, user, listing):
    await create_favorite(factory, user, listing)
    return listing


async def get_favorites(client, user):
    return (await client.get("/favorites", headers=user.headers)).json()["items"]


async def test_added_favorite_is_listed_with_its_card(client, user, listing):
    await client.put(f"/favorites/{listing.id}", headers=user.headers)

    [favorite] = await get_favorites(client, user)
    assert (favorite["listing"]["title"], favorite["listing"]["isFavorite"]) == (listing.title, True)


async def test_adding_a_favorite_twice_stores_it_once(client, factory, user, favorite_listing):
    response = await client.put(f"/favorites/{favorite_listing.id}", headers=user.headers)

    assert (response.status_code, await factory.count_rows(Favorite)) == (204, 1)


async def test_own_listing_cannot_be_a_favorite(client, neighbor, listing):
    response = await client.put(f"/favorites/{listing.id}", headers=neighbor.headers)

    assert get_refusal(response) == (422, "CANNOT_TARGET_SELF")


async def test_unknown_listing_cannot_be_a_favorite(client, user):
    response = await client.put(f"/favorites/{uuid4()}", headers=user.headers)

    assert get_refusal(response) == (404, "LISTING_NOT_FOUND")


async def test_listing_under_review_cannot_be_a_favorite(client, factory, user, neighbor):
    listing = await factory.create_listing(neighbor, status="pending_review")

    response = await client.put(f"/favorites/{listing.id}", headers=user.headers)

    assert get_refusal(response) == (404, "LISTING_HIDDEN")


async def test_blocked_user_cannot_add_a_favorite(client, factory, user, neighbor, listing):
    await factory.create_block(blocker=neighbor, blocked=user)

    response = await client.put(f"/favorites/{listing.id}", headers=user.headers)

    assert get_refusal(response) == (404, "LISTING_NOT_FOUND")


async def test_removed_favorite_is_not_listed(client, user, favorite_listing):
    await client.delete(f"/favorites/{favorite_listing.id}", headers=user.headers)

    assert await get_favorites(client, user) == []


async def test_removing_a_favorite_keeps_those_of_other_users(client, factory, user, favorite_listing):
    other_user = await factory.create_user()

    await client.delete(f"/favorites/{favorite_listing.id}", headers=other_user.headers)

    assert len(await get_favorites(client, user)) == 1


async def test_favorites_of_other_users_are_not_listed(client, neighbor, favorite_listing):
    assert await get_favorites(client, neighbor) == []


async def test_newest_favorite_comes_first(client, factory, user, neighbor, favorite_listing):
    older_listing = await factory.create_listing(neighbor)
    await create_favorite(factory, user, older_listing, created_at=get_current_time() - timedelta(days=1))

    response = await client.get("/favorites", headers=user.headers)

    assert get_item_ids(response) == [str(favorite_listing.id), str(older_listing.id)]


async def test_second_page_holds_the_remaining_favorites(client, factory, user, neighbor):
    for _ in range(PAGE_SIZE + 1):
        await create_favorite(factory, user, await factory.create_listing(neighbor))

    response = await client.get("/favorites?page=2", headers=user.headers)

    assert (len(response.json()["items"]), response.json()["hasMore"]) == (1, False)


@pytest.mark.parametrize(
    ("status", "expected_availability"),
    [
        ("active", "available"),
        ("reserved", "reserved"),
        ("paused", "hidden"),
        ("pending_review", "hidden"),
        ("rejected", "hidden"),
        ("completed", "gone"),
        ("removed", "gone"),
    ],
)
async def test_availability_follows_the_listing_status(
    client, factory, user, favorite_listing, status, expected_availability
):
    await factory.update_row(Listing, favorite_listing.id, status=status)

    [favorite] = await get_favorites(client, user)
    assert favorite["availability"] == expected_availability


@pytest.mark.parametrize("status", ["paused", "pending_review", "rejected", "removed"])
async def test_unpublished_favorite_has_no_text_or_photo(client, factory, user, favorite_listing, status):
    await factory.update_row(Listing, favorite_listing.id, status=status)

    [favorite] = await get_favorites(client, user)
    assert favorite["listing"] is None


async def test_edited_title_is_not_shown_before_approval(client, user, neighbor, favorite_listing):
    await client.patch(
        f"/listings/{favorite_listing.id}", json={"title": "Unapproved title"}, headers=neighbor.headers
    )

    response = await client.get("/favorites", headers=user.headers)

    assert "Unapproved title" not in response.text


async def test_block_hides_the_favorite(client, factory, user, neighbor, favorite_listing):
    await factory.create_block(blocker=neighbor, blocked=user)

    assert await get_favorites(client, user) == []


async def test_ban_of_the_owner_hides_the_favorite(client, factory, user, neighbor, favorite_listing):
    await factory.update_row(User, neighbor.id, status="banned")

    assert await get_favorites(client, user) == []
