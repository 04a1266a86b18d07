import pytest

from komshu.models.enums import ListingStatus, ModerationReason
from komshu.models.users import User
from komshu.notifications.kinds import ListingNotificationKind
from komshu.notifications.service import notify_about_listing
from tests.support.notifications import get_pushes, register_device

ALERT_KINDS = [ListingNotificationKind.SEARCH_ALERT, ListingNotificationKind.MATCH]


@pytest.fixture
async def push_listing(client, adapters, notify, user):
    """Notify `user`, and return their pushes."""
    await register_device(client, user)

    async def notify_user(kind, listing):
        await notify(notify_about_listing, kind, listing_id=listing.id, recipient_id=user.id)
        return get_pushes(adapters, user)

    return notify_user


async def test_rejection_gives_the_reason(push_listing, factory, user):
    listing = await factory.create_listing(
        user, status=ListingStatus.REJECTED, moderation_reason=ModerationReason.PHONE_NUMBER
    )

    [push] = await push_listing(ListingNotificationKind.REJECTED, listing)

    assert push.body == "We couldn't publish your listing. Reason: a phone number."


async def test_rejection_of_listing_edited_meanwhile_is_not_pushed(push_listing, factory, user):
    listing = await factory.create_listing(user, status=ListingStatus.PENDING_REVIEW)

    assert await push_listing(ListingNotificationKind.REJECTED, listing) == []


async def test_search_alert_opens_the_listing(push_listing, factory, neighbor):
    listing = await factory.create_listing(neighbor)

    [push] = await push_listing(ListingNotificationKind.SEARCH_ALERT, listing)

    assert push.data == {"screen": "listing", "listingId": str(listing.id)}


async def test_match_opens_matches(push_listing, factory, neighbor):
    [push] = await push_listing(ListingNotificationKind.MATCH, await factory.create_listing(neighbor))

    assert push.data == {"screen": "matches"}


@pytest.mark.parametrize("kind", ALERT_KINDS)
async def test_alerts_toggle_stops_the_push(push_listing, factory, user, neighbor, kind):
    await factory.update_row(User, user.id, push_alerts=False)

    assert await push_listing(kind, await factory.create_listing(neighbor)) == []


@pytest.mark.parametrize("kind", ALERT_KINDS)
async def test_block_stops_the_push(push_listing, factory, user, neighbor, kind):
    await factory.create_block(blocker=neighbor, blocked=user)

    assert await push_listing(kind, await factory.create_listing(neighbor)) == []


async def test_alert_for_listing_reserved_meanwhile_is_not_pushed(push_listing, factory, neighbor):
    listing = await factory.create_listing(neighbor, status=ListingStatus.RESERVED)

    assert await push_listing(ListingNotificationKind.SEARCH_ALERT, listing) == []
