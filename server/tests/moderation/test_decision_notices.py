"""What the owner of a listing and the other side of its offers learn of a moderator's decision."""

import pytest

from komshu.models.chat import Message
from komshu.models.listings import Listing
from tests.support.chat import send_text
from tests.support.moderation import (
    ban_user,
    create_flagged_listing,
    create_report,
    decide_listing,
    decide_report,
)
from tests.support.notifications import get_pushes, register_device
from tests.support.offers import create_offer, get_system_messages


@pytest.fixture
async def offer(factory, user, neighbor):
    return await create_offer(factory, sender=neighbor, owner=user)


@pytest.fixture
def remove_listing(client, moderator):
    async def remove(listing):
        report_id = await create_report(client, moderator, "listing", listing)
        (await decide_report(client, moderator, report_id, "remove", reason="weapons")).raise_for_status()

    return remove


async def test_approval_is_pushed_to_the_owner(client, adapters, factory, moderator, user, run_jobs):
    await register_device(client, user)

    await decide_listing(client, moderator, await create_flagged_listing(factory, user), "approve")
    await run_jobs()

    [push] = get_pushes(adapters, user)
    assert push.body.startswith("A moderator approved")


async def test_removal_is_pushed_to_the_owner_with_its_reason(
    client, adapters, factory, user, remove_listing, run_jobs
):
    await register_device(client, user)

    await remove_listing(await factory.create_listing(user))
    await run_jobs()

    [push] = get_pushes(adapters, user)
    assert push.body.endswith("Reason: weapons.")


@pytest.mark.parametrize("path", ["/offers", "/conversations"])
async def test_removed_listing_has_no_title_for_the_other_side(client, offer, remove_listing, path):
    await remove_listing(offer.listing)

    [item] = (await client.get(path, headers=offer.sender.headers)).json()["items"]
    assert item["listing"]["title"] == ""


async def test_push_about_the_offer_omits_the_removed_title(
    client, adapters, offer, remove_listing, run_jobs
):
    await register_device(client, offer.sender)

    await remove_listing(offer.listing)
    await run_jobs()

    assert [push.title for push in get_pushes(adapters, offer.sender)] == ["Removed listing"]


async def test_removal_of_the_offered_item_is_unread_for_the_offers_recipient(factory, offer, remove_listing):
    await remove_listing(offer.offered_listings[0])

    assert (await get_system_messages(factory, offer))[-1].recipient_id == offer.owner.id


@pytest.mark.parametrize(("banned_side", "other_side"), [("sender", "owner"), ("owner", "sender")])
async def test_cancellation_by_a_ban_is_unread_for_the_other_side(
    client, factory, moderator, offer, banned_side, other_side
):
    await ban_user(client, moderator, getattr(offer, banned_side))

    assert (await get_system_messages(factory, offer))[-1].recipient_id == getattr(offer, other_side).id


async def test_ban_for_a_message_removes_that_message(client, factory, moderator, offer):
    message = await send_text(factory, offer, offer.sender, "Send me 150 TL first")
    report_id = await create_report(client, offer.owner, "message", message)

    await decide_report(client, moderator, report_id, "ban")

    assert (await factory.get_row(Message, message.id)).is_removed


async def test_ban_for_a_listing_removes_that_listing(client, factory, moderator, offer):
    report_id = await create_report(client, offer.sender, "listing", offer.listing)

    await decide_report(client, moderator, report_id, "ban")

    assert (await factory.get_row(Listing, offer.listing.id)).status == "removed"


async def test_push_about_a_removal_opens_help(client, adapters, factory, user, remove_listing, run_jobs):
    await register_device(client, user)

    await remove_listing(await factory.create_listing(user))
    await run_jobs()

    assert [push.data for push in get_pushes(adapters, user)] == [{"screen": "help"}]
