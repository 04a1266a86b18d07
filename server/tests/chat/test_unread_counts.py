from tests.support.chat import get_conversation, get_unread_counts, mark_read, send_text
from tests.support.offers import create_offer, post_offer_action


async def test_new_offer_counts_for_its_recipient(client, offer, user):
    assert await get_unread_counts(client, user) == {"unreadMessageCount": 1, "pendingOfferCount": 1}


async def test_new_offer_does_not_count_for_its_sender(client, offer, neighbor):
    assert await get_unread_counts(client, neighbor) == {"unreadMessageCount": 0, "pendingOfferCount": 0}


async def test_answered_offer_is_no_longer_pending(client, offer, user):
    await post_offer_action(client, offer, "accept", user)

    assert (await get_unread_counts(client, user))["pendingOfferCount"] == 0


async def test_acceptance_is_unread_for_the_offers_sender(client, offer, user, neighbor):
    await post_offer_action(client, offer, "accept", user)

    assert (await get_conversation(client, offer, neighbor))["unreadCount"] == 1


async def test_automatic_decline_is_unread_for_the_offers_sender(client, factory, offer, user, neighbor):
    rival = await factory.create_user()
    rival_offer = await create_offer(factory, sender=rival, owner=user, listing=offer.listing)

    await post_offer_action(client, rival_offer, "accept", user)

    assert (await get_unread_counts(client, neighbor))["unreadMessageCount"] == 1


async def test_reading_the_chat_drops_the_count_to_zero(client, factory, offer, user, neighbor):
    last_message = await send_text(factory, offer, neighbor)

    await mark_read(factory, offer, user, sequence=last_message.sequence)

    assert (await get_unread_counts(client, user))["unreadMessageCount"] == 0


async def test_messages_after_the_read_sequence_stay_unread(client, factory, offer, user, neighbor):
    await send_text(factory, offer, neighbor)

    await mark_read(factory, offer, user, sequence=1)

    assert (await get_unread_counts(client, user))["unreadMessageCount"] == 1


async def test_sender_cannot_mark_their_own_message_as_read(client, factory, offer, user, neighbor):
    await mark_read(factory, offer, neighbor, sequence=1)

    assert (await get_unread_counts(client, user))["unreadMessageCount"] == 1


async def test_count_equals_the_sum_over_visible_threads_after_a_block(
    client, factory, offer, user, neighbor
):
    await send_text(factory, offer, neighbor)
    await create_offer(factory, sender=await factory.create_user(), owner=user)

    (await client.put(f"/users/{neighbor.id}/block", headers=user.headers)).raise_for_status()

    conversations = (await client.get("/conversations", headers=user.headers)).json()["items"]
    assert [conversation["unreadCount"] for conversation in conversations] == [1]
    assert (await get_unread_counts(client, user))["unreadMessageCount"] == 1
