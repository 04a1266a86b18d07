import pytest

from komshu.models.listings import Listing
from tests.support.responses import get_refusal


@pytest.fixture
def edit_listing(client, user):
    return lambda listing, **body: client.patch(f"/listings/{listing.id}", json=body, headers=user.headers)


@pytest.mark.parametrize("status", ["active", "paused", "rejected"])
@pytest.mark.parametrize("field", ["title", "description"])
async def test_editing_text_returns_the_listing_to_review(edit_listing, factory, user, status, field):
    listing = await factory.create_listing(user, status=status)

    assert (await edit_listing(listing, **{field: "Something else"})).json()["status"] == "pending_review"


async def test_editing_photos_returns_the_listing_to_review(edit_listing, factory, user):
    listing = await factory.create_listing(user)

    response = await edit_listing(listing, photoUrls=[await factory.create_media_url(user)])

    assert response.json()["status"] == "pending_review"


async def test_editing_the_condition_keeps_the_listing_active(edit_listing, factory, user):
    listing = await factory.create_listing(user)

    assert (await edit_listing(listing, condition="fair")).json()["status"] == "active"


async def test_saving_unchanged_text_keeps_the_listing_active(edit_listing, factory, user):
    listing = await factory.create_listing(user)

    assert (await edit_listing(listing, title=listing.title)).json()["status"] == "active"


@pytest.mark.parametrize("status", ["active", "paused"])
async def test_approval_of_an_edit_restores_the_earlier_status(edit_listing, factory, user, run_jobs, status):
    listing = await factory.create_listing(user, status=status)
    await edit_listing(listing, title="Something else")

    await run_jobs()

    assert (await factory.get_row(Listing, listing.id)).status == status


async def test_edited_title_is_searchable(edit_listing, factory, user):
    listing = await factory.create_listing(user)

    await edit_listing(listing, title="Işıklı küre")

    assert "isikli kure" in (await factory.get_row(Listing, listing.id)).search_text


@pytest.mark.parametrize("status", ["reserved", "completed", "removed"])
async def test_listing_past_active_cannot_be_edited(edit_listing, factory, user, status):
    listing = await factory.create_listing(user, status=status)

    assert get_refusal(await edit_listing(listing, condition="fair")) == (409, "INVALID_LISTING_STATUS")


@pytest.mark.parametrize(
    ("status", "action", "expected_status"),
    [
        ("active", "pause", "paused"),
        ("paused", "pause", "paused"),
        ("paused", "resume", "active"),
        ("active", "resume", "active"),
    ],
)
async def test_pause_and_resume_can_be_repeated(client, factory, user, status, action, expected_status):
    listing = await factory.create_listing(user, status=status)

    response = await client.post(f"/listings/{listing.id}/{action}", headers=user.headers)

    assert response.json()["status"] == expected_status


@pytest.mark.parametrize("status", ["pending_review", "rejected", "reserved", "completed"])
@pytest.mark.parametrize("action", ["pause", "resume"])
async def test_pause_and_resume_are_refused_in_other_statuses(client, factory, user, status, action):
    listing = await factory.create_listing(user, status=status)

    response = await client.post(f"/listings/{listing.id}/{action}", headers=user.headers)

    assert get_refusal(response) == (409, "INVALID_LISTING_STATUS")


@pytest.mark.parametrize(
    "status", ["pending_review", "active", "rejected", "paused", "reserved", "completed", "removed"]
)
async def test_listing_can_be_deleted_in_any_status(client, factory, user, status):
    listing = await factory.create_listing(user, status=status)

    response = await client.delete(f"/listings/{listing.id}", headers=user.headers)

    assert (response.status_code, (await factory.get_row(Listing, listing.id)).status) == (204, "removed")
