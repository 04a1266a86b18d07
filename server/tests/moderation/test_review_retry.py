from datetime import timedelta

import pytest
import time_machine

from komshu.core.clock import get_current_time
from komshu.integrations.vision import Decision, Verdict
from komshu.moderation.jobs import jobs, retry_pending_listings
from tests.support.moderation import create_flagged_listing, fetch_admin_items, fetch_listing, submit_listing


@pytest.fixture
async def unreviewed_listing_id(client, factory, user, adapters, run_jobs):
    """A listing that was submitted while the model was unreachable, as it still is."""
    adapters.vision_model.moderation_availability = "failing"
    listing_id = await submit_listing(client, factory, user)
    await run_jobs()
    return listing_id


@pytest.fixture
def retry_after(context, run_jobs):
    async def retry(**elapsed_time):
        with time_machine.travel(get_current_time() + timedelta(**elapsed_time)):
            await retry_pending_listings(context)
        await run_jobs()

    return retry


def test_retry_is_scheduled_every_ten_minutes():
    assert jobs.intervals[retry_pending_listings] == timedelta(minutes=10)


async def test_listing_stays_pending_while_the_model_is_unreachable(client, user, unreviewed_listing_id):
    listing = await fetch_listing(client, user, unreviewed_listing_id)

    assert listing["status"] == "pending_review"


async def test_retry_approves_once_the_model_is_back(
    client, user, adapters, unreviewed_listing_id, retry_after
):
    adapters.vision_model.reset()

    await retry_after(minutes=10)

    assert (await fetch_listing(client, user, unreviewed_listing_id))["status"] == "active"


@pytest.mark.usefixtures("unreviewed_listing_id")
async def test_retries_in_two_processes_review_a_listing_once(context, adapters, run_jobs):
    adapters.vision_model.moderation_requests.clear()

    await retry_pending_listings(context)
    await retry_pending_listings(context)
    await run_jobs()

    assert len(adapters.vision_model.moderation_requests) == 1


@pytest.mark.usefixtures("unreviewed_listing_id")
async def test_listing_is_not_queued_before_24_hours(client, moderator, retry_after):
    await retry_after(hours=23, minutes=59)

    assert await fetch_admin_items(client, moderator, "flagged-listings") == []


async def test_listing_is_queued_as_overdue_after_24_hours(
    client, moderator, unreviewed_listing_id, retry_after
):
    await retry_after(hours=24)

    [item] = await fetch_admin_items(client, moderator, "flagged-listings")
    assert (item["id"], item["flagCause"]) == (unreviewed_listing_id, "overdue")


@pytest.mark.usefixtures("unreviewed_listing_id")
async def test_overdue_listing_leaves_the_queue_when_the_model_answers(
    client, moderator, adapters, retry_after
):
    await retry_after(hours=24)
    adapters.vision_model.reset()

    await retry_after(hours=25)

    assert await fetch_admin_items(client, moderator, "flagged-listings") == []


@pytest.mark.usefixtures("unreviewed_listing_id")
async def test_overdue_listing_keeps_its_position_when_the_model_is_unsure(
    client, moderator, adapters, retry_after
):
    await retry_after(hours=24)
    [overdue_item] = await fetch_admin_items(client, moderator, "flagged-listings")
    adapters.vision_model.reset()
    adapters.vision_model.verdict = Verdict(Decision.NEEDS_REVIEW)

    await retry_after(hours=25)

    [item] = await fetch_admin_items(client, moderator, "flagged-listings")
    assert (item["flagCause"], item["queuedAt"]) == ("needs_review", overdue_item["queuedAt"])


async def test_listing_that_needs_a_moderator_is_not_retried(factory, user, adapters, retry_after):
    await create_flagged_listing(factory, user)

    await retry_after(minutes=10)

    assert adapters.vision_model.moderation_requests == []
