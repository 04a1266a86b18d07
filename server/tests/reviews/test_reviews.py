import asyncio
from datetime import timedelta

import pytest
import time_machine

from komshu.core.clock import get_current_time
from komshu.models.users import User
from tests.support.moderation import ban_user
from tests.support.offers import create_accepted_offer, create_completed_offer
from tests.support.responses import get_item_ids, get_refusal


@pytest.fixture
async def offer(factory, user, neighbor):
    return await create_completed_offer(factory, sender=neighbor, owner=user)


@pytest.fixture
def post_review(client):
    async def post(offer, *, author=None, stars=4, **overrides):
        body = {"offerId": str(offer.id), "stars": stars} | overrides
        return await client.post("/reviews", json=body, headers=(author or offer.sender).headers)

    return post


@pytest.fixture
def get_reviews(client, user):
    async def get():
        return await client.get(f"/users/{user.id}/reviews", headers=user.headers)

    return get


async def get_rating(client, user):
    profile = (await client.get("/profile", headers=user.headers)).json()
    return profile["ratingAvg"], profile["ratingCount"]


async def get_reviewable_ids(client, user):
    return get_item_ids(await client.get("/profile/reviewable-offers", headers=user.headers))


async def test_review_changes_the_rating_of_the_other_party(post_review, client, user, offer):
    await post_review(offer, stars=4)

    assert await get_rating(client, user) == (4.0, 1)


async def test_mean_is_rounded_half_up(post_review, client, factory, user, neighbor):
    for stars in (5, 4, 4, 4):
        await post_review(await create_completed_offer(factory, sender=neighbor, owner=user), stars=stars)

    assert await get_rating(client, user) == (4.3, 4)


async def test_each_party_can_review(post_review, user, offer):
    await post_review(offer)

    assert (await post_review(offer, author=user)).status_code == 201


async def test_second_review_is_rejected(post_review, offer):
    await post_review(offer)

    assert get_refusal(await post_review(offer, stars=1)) == (409, "REVIEW_EXISTS")


async def test_parallel_reviews_of_one_author_count_once(post_review, client, user, offer):
    await asyncio.gather(*(post_review(offer) for _ in range(3)))

    assert await get_rating(client, user) == (4.0, 1)


async def test_review_before_completion_is_rejected(post_review, factory, user, neighbor):
    accepted_offer = await create_accepted_offer(factory, sender=neighbor, owner=user)

    assert get_refusal(await post_review(accepted_offer)) == (409, "INVALID_OFFER_STATUS")


async def test_review_on_the_30th_day_is_accepted(post_review, offer):
    with time_machine.travel(get_current_time() + timedelta(days=29, hours=23)):
        assert (await post_review(offer)).status_code == 201


async def test_review_after_30_days_is_rejected(post_review, offer):
    with time_machine.travel(get_current_time() + timedelta(days=30, minutes=1)):
        assert get_refusal(await post_review(offer)) == (409, "REVIEW_PERIOD_ENDED")


async def test_third_user_cannot_review(post_review, factory, offer):
    assert get_refusal(await post_review(offer, author=await factory.create_user())) == (
        404,
        "OFFER_NOT_FOUND",
    )


async def test_block_does_not_prevent_a_review(post_review, factory, user, neighbor, offer):
    await factory.create_block(blocker=user, blocked=neighbor)

    assert (await post_review(offer)).status_code == 201


async def test_deleted_user_cannot_be_reviewed(post_review, factory, user, offer):
    await factory.update_row(User, user.id, status="deleted")

    assert get_refusal(await post_review(offer)) == (409, "USER_UNAVAILABLE")


@pytest.mark.parametrize(
    "overrides",
    [{"stars": 0}, {"stars": 6}, {"stars": 4.5}, {"comment": "a" * 301}],
    ids=["0 stars", "6 stars", "half a star", "long comment"],
)
async def test_invalid_review_is_rejected(post_review, offer, overrides):
    assert get_refusal(await post_review(offer, **overrides)) == (422, "VALIDATION_FAILED")


async def test_received_review_is_listed_with_its_author(post_review, get_reviews, user, offer):
    await post_review(offer, comment="Right on time.")
    await post_review(offer, author=user, comment="Written by the viewer.")

    [review] = (await get_reviews()).json()["items"]

    assert (review["author"]["displayName"], review["comment"]) == ("Elif", "Right on time.")


async def test_offer_stays_reviewable_only_for_the_party_who_has_not_reviewed(
    post_review, client, user, neighbor, offer
):
    await post_review(offer, author=neighbor)

    assert [await get_reviewable_ids(client, party) for party in (user, neighbor)] == [[str(offer.id)], []]


async def test_offer_is_not_reviewable_after_30_days(client, user, offer):
    with time_machine.travel(get_current_time() + timedelta(days=31)):
        assert await get_reviewable_ids(client, user) == []


async def test_offer_with_a_deleted_user_is_not_reviewable(client, factory, user, neighbor, offer):
    await factory.update_row(User, neighbor.id, status="deleted")

    assert await get_reviewable_ids(client, user) == []


async def test_comment_with_a_phone_number_is_refused(post_review, offer):
    response = await post_review(offer, comment="Her number is 0532 000 00 00")

    assert response.json()["code"] == "CONTACT_DETAILS_NOT_ALLOWED"


async def test_comment_of_a_banned_author_is_hidden(client, post_review, get_reviews, moderator, offer):
    await post_review(offer, comment="An insult")

    await ban_user(client, moderator, offer.sender)

    assert [review["comment"] for review in (await get_reviews()).json()["items"]] == [None]
