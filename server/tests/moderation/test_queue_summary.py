from datetime import timedelta

import pytest
import time_machine

from komshu.core.clock import get_current_time
from komshu.models.enums import UserStatus
from komshu.moderation.queue_summary import enqueue_queue_summaries
from tests.support.moderation import create_flagged_listing
from tests.support.notifications import get_mails


@pytest.fixture
def send_summaries(context, run_jobs):
    async def enqueue_and_run_jobs():
        await enqueue_queue_summaries(context)
        await run_jobs()

    return enqueue_and_run_jobs


async def test_summary_counts_reports_and_flagged_listings(
    send_summaries, client, factory, adapters, user, neighbor, moderator
):
    await create_flagged_listing(factory, user)
    await create_flagged_listing(factory, user)
    report = {"targetType": "user", "targetId": str(neighbor.id), "reason": "scam"}
    await client.post("/reports", json=report, headers=user.headers)

    await send_summaries()

    [mail] = get_mails(adapters, moderator)
    assert "Open reports: 1\n\nFlagged listings: 2" in mail.text_body


async def test_only_moderators_get_the_summary(send_summaries, factory, adapters, user, moderator):
    await create_flagged_listing(factory, user)

    await send_summaries()

    assert [mail.recipient_address for mail in adapters.mail_sender.sent_messages] == [moderator.email]


async def test_flagged_listing_of_banned_owner_sends_no_summary(send_summaries, factory, adapters, moderator):
    await create_flagged_listing(factory, await factory.create_user(status=UserStatus.BANNED))

    await send_summaries()

    assert get_mails(adapters, moderator) == []


async def test_empty_queue_sends_no_summary(send_summaries, adapters, moderator):
    await send_summaries()

    assert get_mails(adapters, moderator) == []


@pytest.mark.parametrize(("delay_hours", "expected_mail_count"), [(23, 1), (24, 2)])
async def test_summary_is_sent_once_a_day(
    send_summaries, factory, adapters, user, moderator, delay_hours, expected_mail_count
):
    await create_flagged_listing(factory, user)
    await send_summaries()

    with time_machine.travel(get_current_time() + timedelta(hours=delay_hours)):
        await send_summaries()

    assert len(get_mails(adapters, moderator)) == expected_mail_count


async def test_moderators_own_listing_sends_them_no_summary(send_summaries, factory, adapters, moderator):
    await create_flagged_listing(factory, moderator)

    await send_summaries()

    assert get_mails(adapters, moderator) == []
