from uuid import uuid4

import pytest


@pytest.fixture
async def listing(factory, neighbor):
    return await factory.create_listing(neighbor, title="Blue chair", description="Firm and comfortable.")


async def test_page_shows_the_title_and_district_without_sign_in(client, listing):
    response = await client.get(f"/share/{listing.id}")

    assert "<h1>Blue chair</h1>" in response.text
    assert "Kadıköy" in response.text


async def test_open_graph_image_is_the_absolute_url_of_the_cover(client, listing):
    response = await client.get(f"/share/{listing.id}")

    photo_url = f"http://komshu.test/media/{listing.cover_media_id}.jpg"
    assert f'<meta property="og:image" content="{photo_url}">' in response.text


async def test_page_links_to_the_listing_in_the_app(client, listing):
    response = await client.get(f"/share/{listing.id}")

    assert f'<a href="komshu://listings/{listing.id}">Open in Komshu</a>' in response.text


async def test_page_follows_the_browser_language(client, listing):
    response = await client.get(
        f"/share/{listing.id}", headers={"Accept-Language": "tr-TR,tr;q=0.9,en;q=0.8"}
    )

    assert "Komshu’da aç" in response.text


async def test_page_reveals_neither_the_owner_nor_coordinates(client, neighbor, listing):
    response = await client.get(f"/share/{listing.id}")

    private_values = ["Elif", str(neighbor.id), str(listing.lat), str(listing.lng)]
    assert [value for value in private_values if value in response.text] == []


@pytest.mark.parametrize("field_name", ["title", "area_name"])
async def test_markup_in_user_text_is_escaped(client, factory, neighbor, field_name):
    listing = await factory.create_listing(neighbor, **{field_name: '"><b>Chair</b>'})

    response = await client.get(f"/share/{listing.id}")

    assert "<b>" not in response.text
    assert "&#34;&gt;&lt;b&gt;Chair" in response.text


@pytest.mark.parametrize(
    "status", ["pending_review", "rejected", "paused", "reserved", "completed", "removed"]
)
async def test_listing_that_is_not_active_is_not_shown(client, factory, neighbor, status):
    listing = await factory.create_listing(neighbor, title="Blue chair", status=status)

    response = await client.get(f"/share/{listing.id}")

    assert (response.status_code, "Blue chair" in response.text) == (404, False)


async def test_unknown_listing_gets_a_page_that_says_so(client):
    response = await client.get(f"/share/{uuid4()}")

    assert (response.status_code, "This listing isn’t available" in response.text) == (404, True)
