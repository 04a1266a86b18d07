import pytest

from komshu.models.users import User
from tests.support.offers import create_completed_offer, get_item_statuses, post_offer_action
from tests.support.responses import get_refusal


@pytest.fixture
async def completed_offer(factory, user, neighbor):
    return await create_completed_offer(factory, sender=neighbor, owner=user)


async def test_one_confirmation_keeps_the_offer_accepted(client, user, accepted_offer):
    offer = (await post_offer_action(client, accepted_offer, "complete", user)).json()

    assert (offer["status"], offer["completedByTo"], offer["completedByFrom"]) == ("accepted", True, False)


async def test_one_confirmation_asks_the_other_side(
    client, user, neighbor, accepted_offer, get_notified_kinds
):
    await post_offer_action(client, accepted_offer, "complete", user)

    assert await get_notified_kinds(neighbor) == ["accepted", "completion_requested"]


async def test_confirming_twice_does_not_complete_the_offer(client, user, accepted_offer):
    await post_offer_action(client, accepted_offer, "complete", user)

    response = await post_offer_action(client, accepted_offer, "complete", user)

    assert response.json()["status"] == "accepted"


async def test_both_confirmations_complete_the_offer(client, user, neighbor, accepted_offer):
    await post_offer_action(client, accepted_offer, "complete", user)

    response = await post_offer_action(client, accepted_offer, "complete", neighbor)

    assert response.json()["status"] == "completed"


async def test_completion_completes_every_item(factory, completed_offer):
    assert await get_item_statuses(factory, completed_offer) == ["completed", "completed"]


async def test_swap_count_rises_once_for_each_party(client, factory, user, neighbor, completed_offer):
    await post_offer_action(client, completed_offer, "complete", neighbor)

    assert [(await factory.get_row(User, party.id)).swap_count for party in (user, neighbor)] == [1, 1]


async def test_both_parties_count_every_item_as_reused(factory, user, neighbor, completed_offer):
    assert [(await factory.get_row(User, party.id)).reused_item_count for party in (user, neighbor)] == [2, 2]


async def test_pending_offer_cannot_be_completed(client, user, pending_offer):
    response = await post_offer_action(client, pending_offer, "complete", user)

    assert get_refusal(response) == (409, "INVALID_OFFER_STATUS")


async def test_completed_offer_cannot_be_cancelled(client, user, completed_offer):
    response = await post_offer_action(client, completed_offer, "cancel", user)

    assert get_refusal(response) == (409, "INVALID_OFFER_STATUS")
