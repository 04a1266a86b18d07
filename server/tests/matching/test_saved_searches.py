import asyncio

import pytest

from komshu.matching.saved_searches import SAVED_SEARCH_LIMIT
from komshu.models.matching import SavedSearch
from tests.support.matching import build_search_body, create_saved_search
from tests.support.responses import get_item_ids, get_refusal


@pytest.fixture
def post_search(client, user):
    async def post(**overrides):
        return await client.post("/saved-searches", json=build_search_body(**overrides), headers=user.headers)

    return post


async def create_searches(factory, user, count):
    return [await create_saved_search(factory, user, q=f"item {index}") for index in range(count)]


async def test_saved_search_keeps_its_filters(client, user, post_search):
    filters = {"radius": 5, "category": ["sports", "toys"], "mode": "donation", "q": "Çadır"}
    await post_search(**filters)

    [search] = (await client.get("/saved-searches", headers=user.headers)).json()["items"]
    assert search.items() >= build_search_body(**filters).items()


async def test_saving_the_same_filters_again_returns_the_first_search(post_search):
    first_response = await post_search(category=["sports", "toys"])

    second_response = await post_search(category=["toys", "sports"])

    assert second_response.json()["id"] == first_response.json()["id"]


async def test_eleventh_search_is_refused(factory, user, post_search):
    await create_searches(factory, user, SAVED_SEARCH_LIMIT)

    assert get_refusal(await post_search(q="tent")) == (409, "SAVED_SEARCH_LIMIT_REACHED")


async def test_parallel_requests_cannot_exceed_the_limit(factory, user, post_search):
    await create_searches(factory, user, SAVED_SEARCH_LIMIT - 1)

    await asyncio.gather(*(post_search(q=word) for word in ("tent", "lamp", "desk")))

    assert await factory.count_rows(SavedSearch) == SAVED_SEARCH_LIMIT


async def test_deleting_a_search_frees_up_the_limit(client, factory, user, post_search):
    searches = await create_searches(factory, user, SAVED_SEARCH_LIMIT)

    await client.delete(f"/saved-searches/{searches[0].id}", headers=user.headers)

    assert (await post_search(q="tent")).status_code == 201


async def test_searches_of_other_users_are_not_listed(client, factory, user, neighbor):
    await create_saved_search(factory, neighbor)

    assert get_item_ids(await client.get("/saved-searches", headers=user.headers)) == []


async def test_search_of_another_user_cannot_be_deleted(client, factory, user, neighbor):
    search = await create_saved_search(factory, neighbor)

    await client.delete(f"/saved-searches/{search.id}", headers=user.headers)

    assert await factory.count_rows(SavedSearch) == 1


@pytest.mark.parametrize(
    "overrides",
    [
        {"lat": 91},
        {"radius": 51},
        {"radius": 0},
        {"category": ["cars"]},
        {"q": "a" * 101},
        {"q": "a\x00"},
        {"areaName": ""},
        {"page": 1},
    ],
)
async def test_invalid_filters_are_refused(post_search, overrides):
    assert get_refusal(await post_search(**overrides)) == (422, "VALIDATION_FAILED")
