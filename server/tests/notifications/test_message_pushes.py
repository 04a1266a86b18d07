import json
from dataclasses import asdict

import pytest

from komshu.core.clock import get_current_time
from komshu.models.chat import Message, MessageKind
from komshu.models.enums import Locale, UserStatus
from komshu.models.users import User
from komshu.notifications.service import notify_about_message
from tests.support.notifications import get_pushes

FAMILY_EMOJI = "👨\u200d👩\u200d👧"


@pytest.fixture
def push_message(factory, adapters, notify, offer):
    """Notify the offer's owner of a message from its sender, and return the owner's pushes."""

    async def insert_message_and_notify(**overrides):
        values = {
            "conversation_id": offer.conversation_id,
            "sequence": 2,
            "sender_id": offer.sender.id,
            "recipient_id": offer.owner.id,
            "kind": MessageKind.TEXT,
            "body": "Is {it} still there?",
        }
        message = await factory.insert(Message(**values | overrides))
        await notify(notify_about_message, message_id=message.id, recipient_id=offer.owner.id)
        return get_pushes(adapters, offer.owner)

    return insert_message_and_notify


async def test_push_shows_sender_and_text(push_message):
    [push] = await push_message()

    assert (push.title, push.body) == ("Elif", "Is {it} still there?")


async def test_push_opens_the_chat(push_message, offer):
    [push] = await push_message()

    assert push.data == {"screen": "chat", "conversationId": str(offer.conversation_id)}


async def test_badge_is_the_unread_message_count(push_message, client, user):
    [push] = await push_message()

    counts = (await client.get("/profile/unread-counts", headers=user.headers)).json()
    assert push.badge_count == counts["unreadMessageCount"] == 2


async def test_photo_is_described_in_recipients_language(push_message, factory, user):
    await factory.update_row(User, user.id, locale=Locale.TR)

    [push] = await push_message(kind=MessageKind.IMAGE, body="")

    assert push.body == "Bir fotoğraf gönderdi"


async def test_preview_never_splits_an_emoji(push_message):
    [push] = await push_message(body="a" * 132 + FAMILY_EMOJI * 3)

    assert push.body == f"{'a' * 132}{FAMILY_EMOJI}…"


async def test_longest_message_fits_the_push_size_limit(push_message, factory, neighbor):
    await factory.update_row(User, neighbor.id, display_name="🙂" * 40)

    [push] = await push_message(body="🙂" * 1000)

    assert len(json.dumps(asdict(push))) < 4096


async def test_message_that_was_read_meanwhile_is_not_pushed(push_message):
    assert await push_message(read_at=get_current_time()) == []


async def test_message_that_was_removed_meanwhile_is_not_pushed(push_message):
    assert await push_message(is_removed=True) == []


async def test_messages_toggle_stops_the_push(push_message, factory, user):
    await factory.update_row(User, user.id, push_messages=False)

    assert await push_message() == []


async def test_offers_toggle_does_not_stop_the_push(push_message, factory, user):
    await factory.update_row(User, user.id, push_offers=False)

    assert len(await push_message()) == 1


async def test_block_stops_the_push(push_message, factory, user, neighbor):
    await factory.create_block(blocker=user, blocked=neighbor)

    assert await push_message() == []


@pytest.mark.parametrize("role", ["sender", "owner"])
async def test_ban_of_either_user_stops_the_push(push_message, factory, offer, role):
    await factory.update_row(User, getattr(offer, role).id, status=UserStatus.BANNED)

    assert await push_message() == []
