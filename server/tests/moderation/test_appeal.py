import pytest

from komshu.integrations.vision import Decision, Verdict
from komshu.models.enums import ModerationReason
from tests.support.moderation import create_rejected_listing, decide_listing, fetch_admin_items
from tests.support.responses import get_refusal


@pytest.fixture
async def rejected_listing(factory, user):
    return await create_rejected_listing(factory, user)


@pytest.fixture
async def sent_back_listing(client, user, moderator, rejected_listing):
    await post_appeal(client, user, rejected_listing)
    await decide_listing(client, moderator, rejected_listing, "send_back")
    return rejected_listing


async def post_appeal(client, caller, listing):
    return await client.post(f"/listings/{listing.id}/appeal", headers=caller.headers)


async def test_appealed_listing_waits_for_a_moderator(client, user, rejected_listing):
    listing = (await post_appeal(client, user, rejected_listing)).json()

    assert (listing["isWaitingForModerator"], listing["canAppeal"]) == (True, False)


async def test_appeal_is_queued_with_the_rejection_reason(client, user, moderator, rejected_listing):
    await post_appeal(client, user, rejected_listing)

    [item] = await fetch_admin_items(client, moderator, "flagged-listings")
    assert (item["flagCause"], item["moderationReason"]) == ("appealed", "weapons")


async def test_repeated_appeal_succeeds(client, user, rejected_listing):
    await post_appeal(client, user, rejected_listing)

    response = await post_appeal(client, user, rejected_listing)

    assert response.status_code == 200


async def test_active_listing_cannot_be_appealed(client, user, listing):
    response = await post_appeal(client, user, listing)

    assert get_refusal(response) == (409, "APPEAL_NOT_ALLOWED")


async def test_only_the_owner_can_appeal(client, neighbor, rejected_listing):
    response = await post_appeal(client, neighbor, rejected_listing)

    assert get_refusal(response) == (404, "LISTING_NOT_FOUND")


async def test_version_that_was_sent_back_cannot_be_appealed(client, user, sent_back_listing):
    response = await post_appeal(client, user, sent_back_listing)

    assert get_refusal(response) == (409, "APPEAL_NOT_ALLOWED")


async def test_later_version_can_be_appealed_again(client, user, adapters, run_jobs, sent_back_listing):
    adapters.vision_model.verdict = Verdict(Decision.REJECT, ModerationReason.WEAPONS)
    await client.patch(f"/listings/{sent_back_listing.id}", json={"title": "Trowel"}, headers=user.headers)
    await run_jobs()

    response = await post_appeal(client, user, sent_back_listing)

    assert response.status_code == 200
