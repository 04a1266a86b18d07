import asyncio
from datetime import timedelta

import pytest

from komshu.core.clock import get_current_time
from komshu.listings.service import DAILY_LISTING_LIMIT
from komshu.models.enums import MediaPurpose
from komshu.models.listings import Listing
from tests.support.responses import get_refusal


@pytest.fixture
def post_listing(client, factory, user):
    async def post(**overrides):
        body = await factory.build_listing_body(user, **overrides)
        return await client.post("/listings", json=body, headers=user.headers)

    return post


async def create_listings(factory, owner, count, **overrides):
    for _ in range(count):
        await factory.create_listing(owner, **overrides)


async def test_new_listing_is_pending_review(post_listing):
    response = await post_listing()

    assert (response.status_code, response.json()["status"]) == (201, "pending_review")


async def test_photos_keep_their_order(post_listing, factory, user):
    photo_urls = [await factory.create_media_url(user) for _ in range(6)]

    response = await post_listing(photoUrls=photo_urls)

    assert response.json()["photoUrls"] == photo_urls


async def test_title_whitespace_is_collapsed(post_listing):
    response = await post_listing(title="  Mavi \n koltuk ")

    assert response.json()["title"] == "Mavi koltuk"


async def test_donation_has_no_desired_categories(post_listing):
    response = await post_listing(mode="donation", desiredCategories=["books"])

    assert response.json()["desiredCategories"] == []


async def test_parallel_retries_create_one_listing(client, factory, user):
    body = await factory.build_listing_body(user)

    responses = await asyncio.gather(
        *(client.post("/listings", json=body, headers=user.headers) for _ in range(3))
    )

    assert len({response.json()["id"] for response in responses}) == 1


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("title", "ab"),
        ("title", " a   "),
        ("title", "x" * 81),
        ("title", "nul\x00byte"),
        ("description", "x" * 1001),
        ("category", "cars"),
        ("photoUrls", []),
        ("photoUrls", ["https://example.com/photo.jpg"]),
        ("price", 10),
    ],
)
async def test_invalid_field_is_named_in_the_refusal(post_listing, field, value):
    response = await post_listing(**{field: value})

    assert get_refusal(response) == (422, "VALIDATION_FAILED")
    assert field in response.json()["message"]


async def test_seven_photos_are_refused(post_listing, factory, user):
    response = await post_listing(photoUrls=[await factory.create_media_url(user) for _ in range(7)])

    assert get_refusal(response) == (422, "VALIDATION_FAILED")


async def test_photo_of_another_user_is_refused(post_listing, factory, neighbor):
    response = await post_listing(photoUrls=[await factory.create_media_url(neighbor)])

    assert get_refusal(response) == (404, "MEDIA_NOT_FOUND")
    assert await factory.count_rows(Listing) == 0


async def test_chat_photo_is_refused(post_listing, factory, user):
    response = await post_listing(photoUrls=[await factory.create_media_url(user, MediaPurpose.MESSAGE)])

    assert get_refusal(response) == (404, "MEDIA_NOT_FOUND")


async def test_user_without_profile_is_refused(client, factory):
    new_user = await factory.create_user(home_lat=None, home_lng=None)

    response = await client.post(
        "/listings", json=await factory.build_listing_body(new_user), headers=new_user.headers
    )

    assert get_refusal(response) == (409, "PROFILE_INCOMPLETE")


async def test_removed_listings_count_toward_the_daily_limit(post_listing, factory, user):
    await create_listings(factory, user, DAILY_LISTING_LIMIT, status="removed")

    assert get_refusal(await post_listing()) == (429, "LIMIT_REACHED")


async def test_daily_limit_holds_under_parallel_requests(post_listing, factory, user):
    await create_listings(factory, user, DAILY_LISTING_LIMIT - 1)

    responses = await asyncio.gather(*(post_listing() for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [201, 429, 429, 429]


async def test_listings_older_than_24_hours_do_not_count(post_listing, factory, user):
    await create_listings(
        factory, user, DAILY_LISTING_LIMIT, created_at=get_current_time() - timedelta(hours=25)
    )

    assert (await post_listing()).status_code == 201
