from datetime import timedelta

import pytest
import time_machine

from komshu.core.clock import get_current_time
from komshu.models.enums import Locale, ModerationReason, UserStatus
from komshu.notifications.kinds import ModerationNotificationKind
from komshu.notifications.queue_summary import enqueue_queue_summaries
from komshu.notifications.service import notify_about_moderation
from tests.notifications.helpers import get_mails, register_device
from tests.support.moderation import create_flagged_listing


@pytest.fixture
def send_summaries(context, run_jobs):
    async def enqueue_and_run_jobs():
        await enqueue_queue_summaries(context)
        await run_jobs()

    return enqueue_and_run_jobs


async def test_removal_mail_names_listing_and_reason(notify, client, factory, adapters, user):
    await register_device(client, user)
    listing = await factory.create_listing(user, title="Air rifle")

    await notify(
        notify_about_moderation,
        ModerationNotificationKind.LISTING_REMOVED,
        recipient_id=user.id,
        reason=ModerationReason.WEAPONS,
        listing_id=listing.id,
    )

    [mail] = get_mails(adapters, user)
    assert "A moderator removed “Air rifle”.\n\nReason: weapons." in mail.text_body


async def test_banned_user_gets_reason_in_their_language_whatever_the_toggles(notify, factory, adapters):
    user = await factory.create_user(locale=Locale.TR, status=UserStatus.BANNED, push_offers=False)

    await notify(
        notify_about_moderation,
        ModerationNotificationKind.BANNED,
        recipient_id=user.id,
        reason=ModerationReason.SCAM,
    )

    [mail] = get_mails(adapters, user)
    assert "Nedeni: dolandırıcılık şüphesi." in mail.text_body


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
