import pytest

from tests.support.moderation import ban_user, lift_ban
from tests.support.notifications import get_pushes, register_device
from tests.support.offers import create_offer, get_system_codes, post_offer_action


@pytest.fixture
async def winning_offer(client, user, pending_offer, rival_offer, run_jobs):
    """An accepted offer that caused `rival_offer` to be declined."""
    await post_offer_action(client, pending_offer, "accept", user)
    await run_jobs()
    return pending_offer


@pytest.fixture
def cancel_winning_offer(client, user, winning_offer, run_jobs):
    async def cancel(reason="no_show"):
        await post_offer_action(client, winning_offer, "cancel", user, reason=reason)
        await run_jobs()

    return cancel


async def count_announcements(factory, offer):
    return (await get_system_codes(factory, offer)).count("item_available_again")


async def get_can_ask_again(client, offer):
    return (await client.get(f"/offers/{offer.id}", headers=offer.sender.headers)).json()["canAskAgain"]


async def test_declined_sender_gets_a_push_that_opens_the_chat(
    client, adapters, rival, rival_offer, cancel_winning_offer
):
    await register_device(client, rival)

    await cancel_winning_offer()

    [push] = get_pushes(adapters, rival)
    assert push.data["conversationId"] == str(rival_offer.conversation_id)


async def test_paused_item_is_not_announced(factory, rival_offer, cancel_winning_offer):
    await cancel_winning_offer("item_unavailable")

    assert await count_announcements(factory, rival_offer) == 0


async def test_resumed_item_is_announced(client, factory, user, rival_offer, cancel_winning_offer, run_jobs):
    await cancel_winning_offer("item_unavailable")

    await client.post(f"/listings/{rival_offer.listing.id}/resume", headers=user.headers)
    await run_jobs()

    assert await count_announcements(factory, rival_offer) == 1


async def test_item_is_announced_when_the_ban_of_its_owner_is_lifted(
    client, factory, user, moderator, rival_offer, winning_offer, run_jobs
):
    ban_id = await ban_user(client, moderator, user)
    await run_jobs()

    await lift_ban(client, moderator, ban_id)
    await run_jobs()

    assert await count_announcements(factory, rival_offer) == 1


async def test_item_is_announced_once(client, factory, user, rival_offer, cancel_winning_offer, run_jobs):
    await cancel_winning_offer()

    await client.post(f"/listings/{rival_offer.listing.id}/pause", headers=user.headers)
    await client.post(f"/listings/{rival_offer.listing.id}/resume", headers=user.headers)
    await run_jobs()

    assert await count_announcements(factory, rival_offer) == 1


async def test_blocked_sender_hears_nothing(factory, user, rival, rival_offer, cancel_winning_offer):
    await factory.create_block(blocker=user, blocked=rival)

    await cancel_winning_offer()

    assert await count_announcements(factory, rival_offer) == 0


async def test_sender_whom_the_owner_declined_hears_nothing(
    client, factory, user, pending_offer, rival_offer, run_jobs
):
    await post_offer_action(client, rival_offer, "decline", user)
    await post_offer_action(client, pending_offer, "accept", user)

    await post_offer_action(client, pending_offer, "cancel", user)
    await run_jobs()

    assert await count_announcements(factory, rival_offer) == 0


async def test_sender_cannot_ask_again_while_the_item_is_reserved(client, rival_offer, winning_offer):
    assert await get_can_ask_again(client, rival_offer) is False


async def test_sender_can_ask_again_once_the_item_is_active(client, rival_offer, cancel_winning_offer):
    await cancel_winning_offer()

    assert await get_can_ask_again(client, rival_offer) is True


async def test_sender_can_ask_again_only_once(
    client, factory, user, rival, rival_offer, cancel_winning_offer
):
    await cancel_winning_offer()

    await create_offer(factory, sender=rival, owner=user, listing=rival_offer.listing)

    assert await get_can_ask_again(client, rival_offer) is False


async def test_item_edited_right_after_its_release_is_announced_on_approval(
    client, factory, user, rival_offer, winning_offer, run_jobs
):
    await post_offer_action(client, winning_offer, "cancel", user)
    await client.patch(
        f"/listings/{rival_offer.listing.id}", json={"title": "Armchair"}, headers=user.headers
    )

    await run_jobs()

    assert await count_announcements(factory, rival_offer) == 1
