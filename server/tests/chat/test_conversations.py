import pytest

from komshu.models.enums import UserStatus
from komshu.models.users import User
from tests.support.chat import get_conversation, mark_read, send_text
from tests.support.offers import create_offer, post_offer_action
from tests.support.responses import get_item_ids, get_refusal


async def test_conversation_shows_its_offer_listing_and_counterpart(client, offer, user):
    conversation = await get_conversation(client, offer, user)

    assert (conversation["offerId"], conversation["offerStatus"]) == (str(offer.id), "pending")
    assert conversation["listing"]["id"] == str(offer.listing.id)
    assert conversation["counterpart"]["displayName"] == "Elif"


async def test_conversations_are_ordered_by_last_message(client, factory, offer, user, neighbor):
    newer_offer = await create_offer(factory, sender=neighbor, owner=user)
    await send_text(factory, offer, user)

    response = await client.get("/conversations", headers=user.headers)

    assert get_item_ids(response) == [str(offer.conversation_id), str(newer_offer.conversation_id)]


async def test_conversations_are_paged_in_twenties(client, factory, user):
    for _ in range(21):
        await create_offer(factory, sender=await factory.create_user(), owner=user)

    pages = [
        (await client.get(f"/conversations?page={page}", headers=user.headers)).json() for page in (1, 2)
    ]

    assert [(len(page["items"]), page["hasMore"]) for page in pages] == [(20, True), (1, False)]


async def test_list_omits_other_users_conversations(client, factory, offer):
    third_user = await factory.create_user()

    response = await client.get("/conversations", headers=third_user.headers)

    assert get_item_ids(response) == []


@pytest.mark.parametrize("path_suffix", ["", "/messages"])
async def test_third_user_cannot_read_a_conversation(client, factory, offer, path_suffix):
    third_user = await factory.create_user()

    response = await client.get(
        f"/conversations/{offer.conversation_id}{path_suffix}", headers=third_user.headers
    )

    assert get_refusal(response) == (404, "CONVERSATION_NOT_FOUND")


async def test_preview_keeps_every_emoji_intact(client, factory, offer, user, neighbor):
    body = "👨‍👩‍👧🇹🇷" * 100
    await send_text(factory, offer, neighbor, body)

    conversation = await get_conversation(client, offer, user)

    assert conversation["lastMessagePreview"] == conversation["lastMessage"]["body"] == body


async def test_counterpart_read_sequence_stops_before_the_first_unread_message(
    client, factory, offer, user, neighbor
):
    read_message = await send_text(factory, offer, neighbor)
    await send_text(factory, offer, neighbor)
    await mark_read(factory, offer, user, sequence=read_message.sequence)

    conversation = await get_conversation(client, offer, neighbor)

    assert conversation["counterpartReadSequence"] == read_message.sequence


async def test_chat_of_a_declined_offer_stays_writable(client, offer, user, neighbor):
    await post_offer_action(client, offer, "decline", user)

    conversation = await get_conversation(client, offer, neighbor)

    assert (conversation["offerStatus"], conversation["readOnlyReason"]) == ("declined", None)


async def test_chat_of_a_removed_listing_is_read_only(client, offer, user, neighbor):
    await client.delete(f"/listings/{offer.listing.id}", headers=user.headers)

    conversation = await get_conversation(client, offer, neighbor)

    assert conversation["readOnlyReason"] == "listing_removed"


@pytest.mark.parametrize("status", [UserStatus.BANNED, UserStatus.DELETED])
async def test_chat_with_an_inactive_user_is_read_only(client, factory, offer, user, neighbor, status):
    await factory.update_row(User, neighbor.id, status=status)

    conversation = await get_conversation(client, offer, user)

    assert conversation["readOnlyReason"] == "user_unavailable"


async def test_block_makes_the_chat_read_only_for_both(client, factory, offer, user, neighbor):
    await factory.create_block(blocker=user, blocked=neighbor)

    conversations = [await get_conversation(client, offer, viewer) for viewer in (user, neighbor)]

    assert [conversation["readOnlyReason"] for conversation in conversations] == ["user_unavailable"] * 2


async def test_block_hides_the_conversation_from_both_lists(client, factory, offer, user, neighbor):
    await factory.create_block(blocker=user, blocked=neighbor)

    responses = [await client.get("/conversations", headers=viewer.headers) for viewer in (user, neighbor)]

    assert [get_item_ids(response) for response in responses] == [[], []]
