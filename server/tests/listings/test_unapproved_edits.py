"""An offer keeps showing its items while they are edited, but only with what moderation has approved."""

import pytest

from tests.support.chat import get_conversation
from tests.support.notifications import get_pushes, register_device
from tests.support.offers import create_offer, post_offer_action

APPROVED_TITLE = "Reading chair"
PROHIBITED_TITLE = "Call 0532 000 00 00"


@pytest.fixture
async def offer(factory, user, neighbor, run_jobs):
    listing = await factory.create_listing(user, title=APPROVED_TITLE)
    offer = await create_offer(factory, sender=neighbor, owner=user, listing=listing)
    await run_jobs()
    return offer


@pytest.fixture
def edit_listing(client, user, offer):
    async def patch_listing(**body):
        response = await client.patch(f"/listings/{offer.listing.id}", json=body, headers=user.headers)
        return response.raise_for_status().json()

    return patch_listing


async def get_offer_listing(client, offer):
    return (await client.get(f"/offers/{offer.id}", headers=offer.sender.headers)).json()["listing"]


async def test_offer_keeps_the_approved_title(client, offer, edit_listing):
    await edit_listing(title=PROHIBITED_TITLE)

    assert (await get_offer_listing(client, offer))["title"] == APPROVED_TITLE


async def test_conversation_keeps_the_approved_title(client, neighbor, offer, edit_listing):
    await edit_listing(title=PROHIBITED_TITLE)

    assert (await get_conversation(client, offer, neighbor))["listing"]["title"] == APPROVED_TITLE


async def test_push_keeps_the_approved_title(client, adapters, user, neighbor, offer, edit_listing, run_jobs):
    await register_device(client, neighbor)
    await edit_listing(title=PROHIBITED_TITLE)

    await post_offer_action(client, offer, "decline", user)
    await run_jobs()

    assert [push.title for push in get_pushes(adapters, neighbor)] == [APPROVED_TITLE]


async def test_offer_shows_no_unapproved_photo(client, factory, user, offer, edit_listing):
    await edit_listing(photoUrls=[await factory.create_media_url(user)])

    assert (await get_offer_listing(client, offer))["thumbnailUrl"] is None


async def test_second_edit_does_not_reveal_the_first(client, offer, edit_listing):
    await edit_listing(title=PROHIBITED_TITLE)
    await edit_listing(title="Armchair")

    assert (await get_offer_listing(client, offer))["title"] == APPROVED_TITLE


async def test_account_deletion_does_not_reveal_the_edit(client, user, offer, edit_listing):
    await edit_listing(title=PROHIBITED_TITLE)

    await client.delete("/profile", headers=user.headers)

    assert (await get_offer_listing(client, offer))["title"] == APPROVED_TITLE


async def test_offer_shows_the_edit_once_approved(client, offer, edit_listing, run_jobs):
    await edit_listing(title="Armchair")

    await run_jobs()

    assert (await get_offer_listing(client, offer))["title"] == "Armchair"


async def test_owner_sees_the_edit_at_once(edit_listing):
    assert (await edit_listing(title="Armchair"))["title"] == "Armchair"
