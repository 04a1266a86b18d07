import asyncio

import pytest
import time_machine

from komshu.chat.service import remove_message
from komshu.core.clock import get_current_time
from komshu.models.enums import MediaPurpose
from tests.support.chat import append_texts, get_conversation, get_messages, send_content, send_text
from tests.support.offers import create_offer, post_offer_action


def get_sequences(page):
    return [message["sequence"] for message in page["items"]]


async def remove_as_moderator(context, message_id):
    async with context.database.begin_transaction() as db_session:
        await remove_message(db_session, message_id=message_id)


@pytest.fixture
async def photo_url(factory, neighbor):
    return await factory.create_media_url(neighbor, MediaPurpose.MESSAGE)


async def test_offer_message_opens_the_conversation(client, offer, user, neighbor):
    [message] = (await get_messages(client, offer, user))["items"]

    assert (message["kind"], message["body"]) == ("text", "Is it available?")
    assert message["senderId"] == str(neighbor.id)


async def test_offer_without_a_message_opens_with_a_system_message(client, factory, user, neighbor):
    offer = await create_offer(factory, sender=neighbor, owner=user)

    [message] = (await get_messages(client, offer, user))["items"]

    assert (message["kind"], message["systemCode"]) == ("system", "offer_created")


async def test_system_message_carries_the_close_reason(client, offer, user, neighbor):
    await post_offer_action(client, offer, "withdraw", neighbor)

    *_, message = (await get_messages(client, offer, user))["items"]

    assert message["systemParameters"]["closeReason"] == "withdrawn"


@pytest.mark.parametrize(
    ("parameters", "expected_sequences", "expected_has_more"),
    [
        ({}, range(11, 61), True),
        ({"beforeSequence": 11}, range(1, 11), False),
        ({"afterSequence": 5}, range(6, 56), True),
        ({"afterSequence": 57}, range(58, 61), False),
        ({"afterSequence": 5, "beforeSequence": 9}, range(6, 9), False),
    ],
)
async def test_messages_are_paged_by_sequence(
    client, factory, offer, user, parameters, expected_sequences, expected_has_more
):
    await append_texts(factory, offer, count=59)

    page = await get_messages(client, offer, user, **parameters)

    assert (get_sequences(page), page["hasMore"]) == (list(expected_sequences), expected_has_more)


async def test_messages_with_one_timestamp_have_the_same_order_for_both(
    client, factory, offer, user, neighbor
):
    with time_machine.travel(get_current_time(), tick=False):
        await send_text(factory, offer, neighbor, "before")
        await post_offer_action(client, offer, "accept", user)
        await send_text(factory, offer, neighbor, "after")

    for viewer in (user, neighbor):
        page = await get_messages(client, offer, viewer, afterSequence=1)
        labels = [message["systemCode"] or message["body"] for message in page["items"]]
        assert labels == ["before", "offer_accepted", "after"]


async def test_parallel_messages_get_sequences_without_gaps(client, factory, offer, user, neighbor):
    await asyncio.gather(*(send_text(factory, offer, sender) for sender in [user, neighbor] * 5))

    assert get_sequences(await get_messages(client, offer, user)) == list(range(1, 12))


@pytest.mark.parametrize(
    ("body", "is_expected"),
    [
        ("TR33 0006 1005 1978 6457 8413 26", True),
        ("Kargo için 150 TL gönder", True),
        ("https://example.com/pay", True),
        ("See you at 11:00", False),
    ],
)
async def test_message_about_payment_is_marked(client, factory, offer, user, neighbor, body, is_expected):
    await send_text(factory, offer, neighbor, body)

    *_, message = (await get_messages(client, offer, user))["items"]

    assert message["mentionsPayment"] is is_expected


async def test_recipient_can_load_a_sent_photo(client, factory, offer, user, neighbor, photo_url):
    await send_content(factory, offer, neighbor, image_url=photo_url)
    *_, message = (await get_messages(client, offer, user))["items"]

    response = await client.get(message["imageUrl"], headers=user.headers)

    assert response.status_code == 200


async def test_third_user_cannot_load_a_sent_photo(client, factory, offer, neighbor, photo_url):
    await send_content(factory, offer, neighbor, image_url=photo_url)
    third_user = await factory.create_user()

    response = await client.get(photo_url, headers=third_user.headers)

    assert response.status_code == 404


async def test_removed_message_keeps_its_sequence_without_text(
    client, context, factory, offer, user, neighbor
):
    sent_message = await send_text(factory, offer, neighbor, "Rude words")
    await remove_as_moderator(context, sent_message.id)

    *_, message = (await get_messages(client, offer, user))["items"]

    assert (message["sequence"], message["isRemoved"], message["body"]) == (2, True, "")


async def test_conversation_lists_the_removed_sequences(client, context, factory, offer, user, neighbor):
    message = await send_text(factory, offer, neighbor, "Rude words")
    await remove_as_moderator(context, message.id)

    conversation = await get_conversation(client, offer, user)

    assert conversation["removedSequences"] == [message.sequence]


async def test_removed_photo_is_no_longer_served(client, context, factory, offer, user, neighbor, photo_url):
    message = await send_content(factory, offer, neighbor, image_url=photo_url)
    await remove_as_moderator(context, message.id)

    response = await client.get(photo_url, headers=user.headers)

    assert response.status_code == 404


async def test_removing_the_first_message_erases_the_offers_text(client, context, offer, user):
    [message] = (await get_messages(client, offer, user))["items"]
    await remove_as_moderator(context, message["id"])

    response = await client.get(f"/offers/{offer.id}", headers=user.headers)

    assert response.json()["message"] is None
