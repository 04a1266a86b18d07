import pytest

from komshu.models.users import User
from tests.support.offers import get_item_statuses, get_offer_outcome, post_offer_action
from tests.support.responses import get_refusal


@pytest.mark.parametrize("role", ["owner", "sender"])
async def test_cancellation_by_either_side_releases_the_items(client, factory, accepted_offer, role):
    await post_offer_action(client, accepted_offer, "cancel", getattr(accepted_offer, role))

    assert await get_item_statuses(factory, accepted_offer) == ["active", "active"]


@pytest.mark.parametrize(
    "reason", ["changed_mind", "no_show", "stopped_replying", "item_unavailable", "already_handed_over"]
)
async def test_cancellation_records_its_reason(client, factory, user, accepted_offer, reason):
    await post_offer_action(client, accepted_offer, "cancel", user, reason=reason)

    assert await get_offer_outcome(factory, accepted_offer) == ("cancelled", reason)


async def test_automatic_reason_cannot_be_chosen(client, user, accepted_offer):
    response = await post_offer_action(client, accepted_offer, "cancel", user, reason="listing_removed")

    assert get_refusal(response) == (422, "VALIDATION_FAILED")


@pytest.mark.parametrize("reason", ["item_unavailable", "already_handed_over"])
async def test_reason_pauses_only_the_items_of_the_canceller(
    client, factory, neighbor, accepted_offer, reason
):
    await post_offer_action(client, accepted_offer, "cancel", neighbor, reason=reason)

    assert await get_item_statuses(factory, accepted_offer) == ["active", "paused"]


async def test_already_handed_over_counts_no_swap(client, factory, user, accepted_offer):
    await post_offer_action(client, accepted_offer, "complete", user)

    await post_offer_action(client, accepted_offer, "cancel", user, reason="already_handed_over")

    assert (await factory.get_row(User, user.id)).swap_count == 0


async def test_already_handed_over_is_rejected_once_the_other_side_confirmed(
    client, user, neighbor, accepted_offer
):
    await post_offer_action(client, accepted_offer, "complete", neighbor)

    response = await post_offer_action(client, accepted_offer, "cancel", user, reason="already_handed_over")

    assert get_refusal(response) == (409, "INVALID_OFFER_STATUS")


async def test_offer_can_be_cancelled_after_one_confirmation(client, user, neighbor, accepted_offer):
    await post_offer_action(client, accepted_offer, "complete", neighbor)

    response = await post_offer_action(client, accepted_offer, "cancel", user, reason="no_show")

    assert response.json()["status"] == "cancelled"


async def test_cancellation_notifies_the_other_side(
    client, user, neighbor, accepted_offer, get_notified_kinds
):
    await post_offer_action(client, accepted_offer, "cancel", user)

    assert await get_notified_kinds(neighbor) == ["accepted", "cancelled"]


async def test_repeated_cancellation_keeps_the_first_reason(client, user, accepted_offer):
    await post_offer_action(client, accepted_offer, "cancel", user, reason="no_show")

    response = await post_offer_action(client, accepted_offer, "cancel", user, reason="item_unavailable")

    assert response.json()["closeReason"] == "no_show"


async def test_cancellation_after_that_of_the_other_side_is_rejected(client, user, neighbor, accepted_offer):
    await post_offer_action(client, accepted_offer, "cancel", user)

    response = await post_offer_action(client, accepted_offer, "cancel", neighbor)

    assert get_refusal(response) == (409, "INVALID_OFFER_STATUS")


async def test_pending_offer_cannot_be_cancelled(client, user, pending_offer):
    response = await post_offer_action(client, pending_offer, "cancel", user)

    assert get_refusal(response) == (409, "INVALID_OFFER_STATUS")
