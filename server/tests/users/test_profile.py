import pytest

from komshu.core.geo import Point, calculate_distance_m
from komshu.models.enums import MediaPurpose
from komshu.models.listings import Listing
from komshu.models.users import User
from tests.support.responses import get_refusal

IZMIR = Point(38.4192, 27.1287)
IZMIR_HOME = {"homeLat": IZMIR.lat, "homeLng": IZMIR.lng, "areaName": "Konak"}


@pytest.fixture
def patch_profile(client, user):
    return lambda body: client.patch("/profile", json=body, headers=user.headers)


@pytest.fixture
async def new_user(factory):
    return await factory.create_user(home_lat=None, home_lng=None, public_lat=None, public_lng=None)


async def test_saving_a_name_and_home_finishes_setup(client, new_user):
    response = await client.patch(
        "/profile", json={"displayName": "Deniz", **IZMIR_HOME}, headers=new_user.headers
    )

    assert response.json()["isNew"] is False


async def test_first_home_needs_a_display_name(client, new_user):
    response = await client.patch("/profile", json=IZMIR_HOME, headers=new_user.headers)

    assert get_refusal(response) == (409, "PROFILE_INCOMPLETE")


async def test_preferences_are_saved(client, patch_profile, user):
    preferences = {
        "locale": "tr",
        "theme": "dark",
        "pushOffers": False,
        "pushMessages": False,
        "pushAlerts": False,
    }

    await patch_profile(preferences)

    assert preferences.items() <= (await client.get("/profile", headers=user.headers)).json().items()


@pytest.mark.parametrize(
    "body",
    [
        {"displayName": "D"},
        {"displayName": "D" * 41},
        {"displayName": "    "},
        {"homeLat": 40.0},
        {"homeLat": 40.0, "homeLng": 29.0},
        {**IZMIR_HOME, "homeLat": 91},
        {"locale": "de"},
        {"role": "moderator"},
    ],
)
async def test_invalid_update_is_refused(patch_profile, body):
    assert get_refusal(await patch_profile(body)) == (422, "VALIDATION_FAILED")


@pytest.mark.parametrize("field", ["displayName", "areaName"])
async def test_contact_details_in_a_public_name_are_refused(patch_profile, field):
    assert get_refusal(await patch_profile({field: "Ara 0532 000 00 00"})) == (
        422,
        "CONTACT_DETAILS_NOT_ALLOWED",
    )


async def test_null_avatar_url_removes_the_avatar(patch_profile, factory, user):
    await patch_profile({"avatarUrl": await factory.create_media_url(user, MediaPurpose.AVATAR)})

    assert (await patch_profile({"avatarUrl": None})).json()["avatarUrl"] is None


async def test_omitted_avatar_url_keeps_the_avatar(patch_profile, factory, user):
    await patch_profile({"avatarUrl": await factory.create_media_url(user, MediaPurpose.AVATAR)})

    assert (await patch_profile({"theme": "dark"})).json()["avatarUrl"] is not None


async def test_moving_home_moves_open_listings(patch_profile, factory, user):
    listing = await factory.create_listing(user, status="paused")

    await patch_profile(IZMIR_HOME)

    moved_listing = await factory.get_row(Listing, listing.id)
    assert (moved_listing.point, moved_listing.area_name) == (
        (await factory.get_row(User, user.id)).public_point,
        "Konak",
    )


async def test_moving_home_leaves_completed_listings(patch_profile, factory, user):
    listing = await factory.create_listing(user, status="completed")

    await patch_profile(IZMIR_HOME)

    assert (await factory.get_row(Listing, listing.id)).point == listing.point


async def test_all_listings_of_one_home_share_one_offset_point(client, patch_profile, factory, user):
    await patch_profile(IZMIR_HOME)

    points = set()
    for _ in range(20):
        response = await client.post(
            "/listings", json=await factory.build_listing_body(user), headers=user.headers
        )
        points.add(Point(response.json()["lat"], response.json()["lng"]))

    assert len(points) == 1
    assert 100 <= calculate_distance_m(points.pop(), IZMIR) <= 300


async def test_neighbor_sees_the_rating(client, factory, user):
    neighbor = await factory.create_user(rating_sum=17, rating_count=4)

    response = await client.get(f"/users/{neighbor.id}", headers=user.headers)

    assert response.json()["ratingAvg"] == 4.3


async def test_blocked_neighbor_is_marked(client, factory, user, neighbor):
    await factory.create_block(blocker=user, blocked=neighbor)

    assert (await client.get(f"/users/{neighbor.id}", headers=user.headers)).json()["isBlocked"] is True


async def test_neighbor_who_blocked_the_caller_is_not_found(client, factory, user, neighbor):
    await factory.create_block(blocker=neighbor, blocked=user)

    assert get_refusal(await client.get(f"/users/{neighbor.id}", headers=user.headers)) == (
        404,
        "USER_NOT_FOUND",
    )
