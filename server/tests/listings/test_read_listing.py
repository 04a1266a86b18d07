import pytest

from tests.support.factory import KADIKOY, get_point_north_of_kadikoy
from tests.support.offers import create_offer
from tests.support.responses import get_item_ids, get_refusal


@pytest.fixture
def get_listing(client, user):
    return lambda listing, **params: client.get(
        f"/listings/{listing.id}", params=params, headers=user.headers
    )


async def test_distance_is_measured_from_home_by_default(get_listing, factory, neighbor):
    listing = await factory.create_listing(neighbor, point=get_point_north_of_kadikoy(2000))

    assert (await get_listing(listing)).json()["distanceM"] == 2000


async def test_distance_is_measured_from_the_given_origin(get_listing, factory, neighbor):
    listing = await factory.create_listing(neighbor, point=KADIKOY)

    response = await get_listing(listing, **get_point_north_of_kadikoy(500)._asdict())

    assert response.json()["distanceM"] == 500


async def test_latitude_without_longitude_is_refused(get_listing, factory, neighbor):
    assert get_refusal(await get_listing(await factory.create_listing(neighbor), lat=40)) == (
        422,
        "VALIDATION_FAILED",
    )


@pytest.mark.parametrize("status", ["reserved", "completed"])
async def test_neighbor_sees_that_a_listing_is_taken(get_listing, factory, neighbor, status):
    response = await get_listing(await factory.create_listing(neighbor, status=status))

    assert response.json()["status"] == status


@pytest.mark.parametrize("status", ["pending_review", "rejected", "paused"])
async def test_unpublished_listing_is_hidden_from_neighbors(get_listing, factory, neighbor, status):
    listing = await factory.create_listing(neighbor, status=status)

    assert get_refusal(await get_listing(listing)) == (404, "LISTING_HIDDEN")


async def test_removed_listing_is_not_found(get_listing, factory, neighbor):
    listing = await factory.create_listing(neighbor, status="removed")

    assert get_refusal(await get_listing(listing)) == (404, "LISTING_NOT_FOUND")


async def test_owner_sees_the_rejection_reason(get_listing, factory, user):
    listing = await factory.create_listing(user, status="rejected", moderation_reason="phone_number")

    assert (await get_listing(listing)).json()["moderationReason"] == "phone_number"


async def test_owner_does_not_see_the_suspicion_behind_a_flag(get_listing, factory, user):
    listing = await factory.create_listing(
        user, status="pending_review", flag_cause="needs_review", moderation_reason="counterfeits"
    )

    assert (await get_listing(listing)).json()["moderationReason"] is None


async def test_own_listings_are_counted_by_status_without_removed_ones(client, factory, user):
    for status in ("active", "active", "paused", "removed"):
        await factory.create_listing(user, status=status)

    response = await client.get("/profile/listings", headers=user.headers)

    assert response.json()["statusCounts"] == {"active": 2, "paused": 1}


async def test_own_completed_listings_come_last(client, factory, user):
    listings = [await factory.create_listing(user, status=status) for status in ("active", "completed")]

    response = await client.get("/profile/listings", headers=user.headers)

    assert get_item_ids(response) == [str(listing.id) for listing in listings]


async def test_own_listings_are_filtered_by_status(client, factory, user):
    await factory.create_listing(user)
    paused_listing = await factory.create_listing(user, status="paused")

    response = await client.get("/profile/listings", params={"status": "paused"}, headers=user.headers)

    assert get_item_ids(response) == [str(paused_listing.id)]


async def test_profile_of_a_neighbor_lists_only_active_listings(client, factory, user, neighbor):
    active_listing = await factory.create_listing(neighbor)
    await factory.create_listing(neighbor, status="paused")

    response = await client.get(f"/users/{neighbor.id}/listings", headers=user.headers)

    assert get_item_ids(response) == [str(active_listing.id)]


async def test_item_offered_to_the_viewer_leads_to_that_offer(factory, get_listing, user, neighbor):
    offer = await create_offer(factory, sender=neighbor, owner=user)

    viewer_offer = (await get_listing(offer.offered_listings[0])).json()["viewerOffer"]

    assert (viewer_offer["id"], viewer_offer["isOfferedToViewer"]) == (str(offer.id), True)


async def test_item_offered_to_another_user_has_no_viewer_offer(factory, get_listing, neighbor):
    offer = await create_offer(factory, sender=neighbor, owner=await factory.create_user())

    assert (await get_listing(offer.offered_listings[0])).json()["viewerOffer"] is None
