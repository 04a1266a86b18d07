import pytest

from komshu.models.matching import Favorite
from tests.support.responses import get_item_ids, get_refusal


@pytest.fixture
def get_candidates(client, neighbor):
    async def get(listing):
        return await client.get(f"/listings/{listing.id}/offer-candidates", headers=neighbor.headers)

    return get


async def test_favorites_of_the_owner_come_first_then_desired_categories(
    get_candidates, factory, user, neighbor
):
    listing = await factory.create_listing(user, desired_categories=["books"])
    tent = await factory.create_listing(neighbor, title="Tent", category="sports")
    await factory.create_listing(neighbor, title="Novel", category="books")
    await factory.create_listing(neighbor, title="Drill", category="tools")
    await factory.insert(Favorite(user_id=user.id, listing_id=tent.id))

    items = (await get_candidates(listing)).json()["items"]

    assert [(item["title"], item["isFavoritedByOwner"], item["isInDesiredCategory"]) for item in items] == [
        ("Tent", True, False),
        ("Novel", False, True),
        ("Drill", False, False),
    ]


async def test_favorite_of_a_third_user_is_not_marked(get_candidates, factory, neighbor, rival, listing):
    tent = await factory.create_listing(neighbor)
    await factory.insert(Favorite(user_id=rival.id, listing_id=tent.id))

    [item] = (await get_candidates(listing)).json()["items"]

    assert item["isFavoritedByOwner"] is False


async def test_listing_under_review_is_included(get_candidates, factory, neighbor, listing):
    new_listing = await factory.create_listing(neighbor, status="pending_review")

    assert get_item_ids(await get_candidates(listing)) == [str(new_listing.id)]


@pytest.mark.parametrize(
    "overrides", [{"mode": "donation"}, {"status": "paused"}, {"status": "reserved"}], ids=str
)
async def test_listing_that_cannot_be_offered_is_excluded(
    get_candidates, factory, neighbor, listing, overrides
):
    await factory.create_listing(neighbor, **overrides)

    assert get_item_ids(await get_candidates(listing)) == []


async def test_listing_behind_a_block_has_no_candidates(get_candidates, factory, user, neighbor, listing):
    await factory.create_block(blocker=user, blocked=neighbor)

    assert get_refusal(await get_candidates(listing)) == (404, "LISTING_NOT_FOUND")
