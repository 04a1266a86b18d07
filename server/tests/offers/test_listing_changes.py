import pytest

from tests.support.chat import get_conversation
from tests.support.offers import get_item_statuses, get_offer_outcome, get_system_codes, post_offer_action
from tests.support.responses import get_refusal


async def patch_listing(client, listing, owner, **body):
    return await client.patch(f"/listings/{listing.id}", json=body, headers=owner.headers)


async def delete_listing(client, listing, owner):
    (await client.delete(f"/listings/{listing.id}", headers=owner.headers)).raise_for_status()


async def test_editing_the_listing_posts_a_system_message(client, factory, user, pending_offer):
    await patch_listing(client, pending_offer.listing, user, title="Broken chair")

    assert await get_system_codes(factory, pending_offer) == ["offer_created", "item_edited"]


async def test_editing_an_offered_item_posts_a_system_message(client, factory, neighbor, pending_offer):
    await patch_listing(client, pending_offer.offered_listings[0], neighbor, condition="fair")

    assert await get_system_codes(factory, pending_offer) == ["offer_created", "item_edited"]


async def test_edit_that_changes_nothing_posts_no_message(client, factory, user, listing, pending_offer):
    await patch_listing(client, listing, user, title=listing.title, mode="swap")

    assert await get_system_codes(factory, pending_offer) == ["offer_created"]


async def test_mode_of_a_listing_with_pending_offers_cannot_change(client, user, pending_offer):
    response = await patch_listing(client, pending_offer.listing, user, mode="donation")

    assert get_refusal(response) == (409, "LISTING_HAS_PENDING_OFFERS")


async def test_mode_of_an_offered_item_cannot_change(client, neighbor, pending_offer):
    response = await patch_listing(client, pending_offer.offered_listings[0], neighbor, mode="donation")

    assert get_refusal(response) == (409, "LISTING_HAS_PENDING_OFFERS")


async def test_mode_can_change_once_the_offer_has_closed(client, user, pending_offer):
    await post_offer_action(client, pending_offer, "decline", user)

    response = await patch_listing(client, pending_offer.listing, user, mode="donation")

    assert response.json()["mode"] == "donation"


async def test_removing_the_listing_cancels_its_pending_offer(client, factory, user, pending_offer):
    await delete_listing(client, pending_offer.listing, user)

    assert await get_offer_outcome(factory, pending_offer) == ("cancelled", "listing_removed")


async def test_removing_an_offered_item_cancels_the_pending_offer(client, factory, neighbor, pending_offer):
    await delete_listing(client, pending_offer.offered_listings[0], neighbor)

    assert await get_offer_outcome(factory, pending_offer) == ("cancelled", "listing_removed")


async def test_removing_a_reserved_listing_releases_the_other_item(client, factory, user, accepted_offer):
    await delete_listing(client, accepted_offer.listing, user)

    assert await get_item_statuses(factory, accepted_offer) == ["removed", "active"]


async def test_removal_does_not_resume_a_paused_item(client, factory, user, neighbor, pending_offer):
    await client.post(f"/listings/{pending_offer.offered_listings[0].id}/pause", headers=neighbor.headers)

    await delete_listing(client, pending_offer.listing, user)

    assert await get_item_statuses(factory, pending_offer) == ["removed", "paused"]


@pytest.mark.parametrize("role", ["owner", "sender"])
async def test_offer_stays_readable_after_removal(client, user, accepted_offer, role):
    await delete_listing(client, accepted_offer.listing, user)

    response = await client.get(f"/offers/{accepted_offer.id}", headers=getattr(accepted_offer, role).headers)

    assert response.json()["listing"]["status"] == "removed"


async def test_removal_notifies_only_the_other_side(
    client, user, neighbor, pending_offer, get_notified_kinds
):
    await delete_listing(client, pending_offer.listing, user)

    assert [await get_notified_kinds(user), await get_notified_kinds(neighbor)] == [
        ["received"],
        ["cancelled"],
    ]


async def test_removal_of_an_offered_item_is_unread_for_the_other_side(
    client, user, neighbor, accepted_offer
):
    unread_count = (await get_conversation(client, accepted_offer, user))["unreadCount"]

    await delete_listing(client, accepted_offer.offered_listings[0], neighbor)

    assert (await get_conversation(client, accepted_offer, user))["unreadCount"] == unread_count + 1
