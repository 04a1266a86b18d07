"""The list and the map share their filters, so each test runs against both."""

import pytest

from tests.support.discovery import search_list, search_map
from tests.support.factory import get_point_north_of_kadikoy
from tests.support.responses import get_refusal


@pytest.fixture(params=[(search_list, "items"), (search_map, "pins")], ids=["list", "map"])
def find_titles(request, client, user):
    search, results_key = request.param

    async def find(**params):
        return [card["title"] for card in (await search(client, user, **params)).json()[results_key]]

    return find


async def test_radius_excludes_farther_listings(find_titles, factory, neighbor):
    await factory.create_listing(neighbor, title="Near", point=get_point_north_of_kadikoy(2000))
    await factory.create_listing(neighbor, title="Far", point=get_point_north_of_kadikoy(8000))

    assert await find_titles(radius=5) == ["Near"]


async def test_default_radius_is_10_km(find_titles, factory, neighbor):
    await factory.create_listing(neighbor, title="Inside", point=get_point_north_of_kadikoy(9999))
    await factory.create_listing(neighbor, title="Outside", point=get_point_north_of_kadikoy(10001))

    assert await find_titles() == ["Inside"]


@pytest.mark.parametrize(
    "status", ["pending_review", "rejected", "paused", "reserved", "completed", "removed"]
)
async def test_only_active_listings_are_found(find_titles, factory, neighbor, status):
    await factory.create_listing(neighbor, status=status)

    assert await find_titles() == []


async def test_several_categories_can_be_chosen(find_titles, factory, neighbor):
    for category in ("books", "toys", "tools"):
        await factory.create_listing(neighbor, title=category, category=category)

    assert sorted(await find_titles(category=["books", "toys"])) == ["books", "toys"]


async def test_mode_keeps_only_donations(find_titles, factory, neighbor):
    for mode in ("swap", "donation"):
        await factory.create_listing(neighbor, title=mode, mode=mode)

    assert await find_titles(mode="donation") == ["donation"]


async def test_listings_of_a_blocked_user_are_hidden(find_titles, factory, user, neighbor):
    await factory.create_listing(neighbor)
    await factory.create_block(blocker=user, blocked=neighbor)

    assert await find_titles() == []


async def test_listings_of_a_blocking_user_are_hidden(find_titles, factory, user, neighbor):
    await factory.create_listing(neighbor)
    await factory.create_block(blocker=neighbor, blocked=user)

    assert await find_titles() == []


@pytest.mark.parametrize(
    ("query", "title"),
    [
        ("canta", "Çanta"),
        ("ÇANTA", "canta"),
        ("ISIK", "ışık"),
        ("isik", "Işık"),
        ("IŞIK", "Işık"),
        ("ışık", "Işık"),
        ("kitap", "Yemek kitabı"),
        ("kitap", "Eski kitaplar"),
        ("kitabı", "Kitap"),
        ("kitaplar", "Kitap"),
        ("chairs", "Blue chair"),
        ("chair", "Blue chairs"),
        ("bis", "Bisiklet"),
        ("  chair   blue ", "Blue chair"),
        ("blue%chair", "Blue chair"),
        ("kid's", "Kid's bike"),
    ],
)
async def test_query_finds_title(find_titles, factory, neighbor, query, title):
    await factory.create_listing(neighbor, title=title)

    assert await find_titles(q=query) == [title]


@pytest.mark.parametrize(
    ("query", "title"),
    [("oyun", "Koyun"), ("ch%ir", "Chair"), ("cha_r", "Chair"), ("red chair", "Blue chair")],
)
async def test_query_does_not_find_title(find_titles, factory, neighbor, query, title):
    await factory.create_listing(neighbor, title=title)

    assert await find_titles(q=query) == []


async def test_query_searches_the_description(find_titles, factory, neighbor):
    await factory.create_listing(neighbor, title="Chair", description="With oak legs.")

    assert await find_titles(q="oak") == ["Chair"]


@pytest.mark.parametrize(
    ("parameter", "value"),
    [
        ("lat", 90.1),
        ("lat", "nan"),
        ("lng", -181),
        ("lng", "inf"),
        ("radius", 51),
        ("radius", 0),
        ("page", 0),
        ("page", 501),
        ("category", "cars"),
        ("mode", "sale"),
        ("q", "x" * 101),
    ],
)
async def test_invalid_parameter_is_named_in_the_refusal(client, user, parameter, value):
    response = await search_list(client, user, **{parameter: value})

    assert get_refusal(response) == (422, "VALIDATION_FAILED")
    assert f"query.{parameter}" in response.json()["message"]
