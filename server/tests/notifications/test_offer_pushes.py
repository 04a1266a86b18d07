import pytest

from komshu.models.enums import ListingMode, Locale, UserStatus
from komshu.models.listings import Listing
from komshu.models.users import User
from komshu.notifications.kinds import OfferNotificationKind
from komshu.notifications.service import notify_about_offer
from tests.support.notifications import get_pushes


@pytest.fixture
def push_offer(adapters, notify, offer):
    """Notify the offer's owner, and return their pushes."""

    async def notify_owner(kind=OfferNotificationKind.RECEIVED):
        await notify(notify_about_offer, kind, offer_id=offer.id, recipient_id=offer.owner.id)
        return get_pushes(adapters, offer.owner)

    return notify_owner


async def test_push_names_listing_and_counterpart(push_offer, offer):
    [push] = await push_offer()

    assert (push.title, push.body) == (offer.listing.title, "Elif sent you an offer.")


async def test_push_opens_the_chat(push_offer, offer):
    [push] = await push_offer()

    assert push.data == {"screen": "chat", "conversationId": str(offer.conversation_id)}


async def test_push_is_in_recipients_language(push_offer, factory, user):
    await factory.update_row(User, user.id, locale=Locale.TR)

    [push] = await push_offer()

    assert push.body == "Elif sana bir teklif gönderdi."


async def test_offer_on_donation_is_worded_as_request(push_offer, factory, offer):
    await factory.update_row(Listing, offer.listing.id, mode=ListingMode.DONATION)

    [push] = await push_offer()

    assert push.body == "Elif would like to have this."


async def test_counterpart_without_name_is_called_a_neighbor(push_offer, factory, neighbor):
    await factory.update_row(User, neighbor.id, display_name=None)

    [push] = await push_offer()

    assert push.body == "A neighbor sent you an offer."


async def test_offers_toggle_stops_the_push(push_offer, factory, user):
    await factory.update_row(User, user.id, push_offers=False)

    assert await push_offer() == []


async def test_block_stops_even_a_cancellation(push_offer, factory, user, neighbor):
    await factory.create_block(blocker=neighbor, blocked=user)

    assert await push_offer(OfferNotificationKind.CANCELLED) == []


async def test_banned_recipient_gets_no_push(push_offer, factory, user):
    await factory.update_row(User, user.id, status=UserStatus.BANNED)

    assert await push_offer() == []


async def test_only_cancellation_is_pushed_once_counterpart_is_banned(push_offer, factory, neighbor):
    await factory.update_row(User, neighbor.id, status=UserStatus.BANNED)

    await push_offer(OfferNotificationKind.RECEIVED)
    pushes = await push_offer(OfferNotificationKind.CANCELLED)

    assert [push.body for push in pushes] == ["The offer was canceled."]
