import asyncio
from types import SimpleNamespace
from uuid import uuid4

import pytest

from komshu.media.urls import build_media_url
from komshu.models.listings import Listing
from komshu.models.moderation import ModerationAction
from tests.support.matching import create_saved_search
from tests.support.moderation import (
    create_flagged_listing,
    create_rejected_listing,
    create_report,
    decide_listing,
    fetch_admin_items,
    fetch_listing,
)
from tests.support.notifications import get_mails, get_pushes, register_device
from tests.support.responses import get_refusal

ACTIONS = ["approve", "send_back", "remove", "ban"]


@pytest.fixture
async def flagged_listing(factory, user):
    return await create_flagged_listing(factory, user, title="Boxing gloves")


@pytest.mark.parametrize("create_queued_listing", [create_flagged_listing, create_rejected_listing])
async def test_approval_publishes_the_listing(
    client, factory, user, neighbor, moderator, create_queued_listing
):
    listing = await create_queued_listing(factory, user)

    await decide_listing(client, moderator, listing, "approve")

    assert (await fetch_listing(client, neighbor, listing.id))["status"] == "active"


async def test_approval_keeps_a_listing_paused_that_was_paused_when_edited(client, factory, user, moderator):
    listing = await create_flagged_listing(factory, user, is_paused_after_approval=True)

    await decide_listing(client, moderator, listing, "approve")

    assert (await fetch_listing(client, user, listing.id))["status"] == "paused"


async def test_approval_alerts_a_saved_search(
    client, factory, neighbor, moderator, flagged_listing, adapters, run_jobs
):
    await create_saved_search(factory, neighbor)
    await register_device(client, neighbor)

    await decide_listing(client, moderator, flagged_listing, "approve")
    await run_jobs()

    assert len(get_pushes(adapters, neighbor)) == 1


async def test_sending_back_rejects_with_the_reason(client, user, moderator, flagged_listing):
    await decide_listing(client, moderator, flagged_listing, "send_back", reason="misleading")

    listing = await fetch_listing(client, user, flagged_listing.id)
    assert (listing["status"], listing["moderationReason"]) == ("rejected", "misleading")


async def test_only_a_flagged_listing_can_be_sent_back(client, factory, user, moderator):
    listing = await create_rejected_listing(factory, user)

    response = await decide_listing(client, moderator, listing, "send_back")

    assert get_refusal(response) == (409, "INVALID_LISTING_STATUS")


async def test_removal_removes_the_listing(client, factory, moderator, flagged_listing):
    await decide_listing(client, moderator, flagged_listing, "remove")

    assert (await factory.get_row(Listing, flagged_listing.id)).status == "removed"


async def test_removed_photos_stop_being_public(client, moderator, flagged_listing):
    await decide_listing(client, moderator, flagged_listing, "remove")

    assert (await client.get(build_media_url(flagged_listing.cover_media_id))).status_code == 404


async def test_removal_is_mailed_to_the_owner(client, user, moderator, flagged_listing, adapters, run_jobs):
    await decide_listing(client, moderator, flagged_listing, "remove")
    await run_jobs()

    [mail] = get_mails(adapters, user)
    assert "Boxing gloves" in mail.text_body


async def test_removal_resolves_the_listings_reports(client, neighbor, moderator, flagged_listing):
    await create_report(client, neighbor, "listing", flagged_listing)

    await decide_listing(client, moderator, flagged_listing, "remove")

    assert await fetch_admin_items(client, moderator, "reports") == []


async def test_ban_applies_to_the_owner(client, user, moderator, flagged_listing):
    await decide_listing(client, moderator, flagged_listing, "ban")

    assert get_refusal(await client.get("/profile", headers=user.headers)) == (403, "USER_BANNED")


@pytest.mark.parametrize("action", ACTIONS)
async def test_decided_listing_leaves_the_queue(client, moderator, flagged_listing, action):
    await decide_listing(client, moderator, flagged_listing, action)

    assert await fetch_admin_items(client, moderator, "flagged-listings") == []


@pytest.mark.parametrize("first_action", ACTIONS)
@pytest.mark.parametrize("second_action", ACTIONS)
async def test_second_moderator_gets_a_conflict(
    client, moderator, second_moderator, flagged_listing, first_action, second_action
):
    await decide_listing(client, moderator, flagged_listing, first_action)

    response = await decide_listing(client, second_moderator, flagged_listing, second_action)

    assert get_refusal(response) == (409, "ALREADY_MODERATED")


async def test_one_of_two_parallel_decisions_wins(client, moderator, second_moderator, flagged_listing):
    responses = await asyncio.gather(
        decide_listing(client, moderator, flagged_listing, "approve"),
        decide_listing(client, second_moderator, flagged_listing, "remove"),
    )

    assert sorted(response.status_code for response in responses) == [204, 409]


@pytest.mark.parametrize("action", ACTIONS)
async def test_retried_decision_succeeds_and_is_recorded_once(
    client, factory, moderator, flagged_listing, action
):
    await decide_listing(client, moderator, flagged_listing, action)

    response = await decide_listing(client, moderator, flagged_listing, action)

    assert (response.status_code, await factory.count_rows(ModerationAction)) == (204, 1)


async def test_decision_about_an_earlier_version_is_refused(client, user, moderator, flagged_listing):
    await client.patch(f"/listings/{flagged_listing.id}", json={"title": "Rifle"}, headers=user.headers)

    response = await decide_listing(client, moderator, flagged_listing, "approve")

    assert get_refusal(response) == (409, "ALREADY_MODERATED")


async def test_listing_outside_the_queue_is_refused(client, moderator, listing):
    response = await decide_listing(client, moderator, listing, "remove")

    assert get_refusal(response) == (409, "ALREADY_MODERATED")


async def test_refused_decision_is_not_recorded(client, moderator, listing):
    await decide_listing(client, moderator, listing, "remove")

    assert await fetch_admin_items(client, moderator, "history") == []


async def test_unknown_listing_is_not_found(client, moderator):
    response = await decide_listing(client, moderator, SimpleNamespace(id=uuid4(), version=1), "approve")

    assert get_refusal(response) == (404, "LISTING_NOT_FOUND")


async def test_removal_needs_a_reason(client, moderator, flagged_listing):
    response = await decide_listing(client, moderator, flagged_listing, "remove", reason=None)

    assert get_refusal(response) == (422, "VALIDATION_FAILED")
