"""Mails each moderator one summary a day while reports or flagged listings wait."""

from datetime import timedelta

from sqlalchemy import select

from komshu.core.context import AppContext
from komshu.core.jobs import JobRegistry, enqueue_job
from komshu.models.enums import UserRole, UserStatus
from komshu.models.users import User
from komshu.moderation.queue.counts import count_queue_items
from komshu.notifications import texts
from komshu.notifications.job_types import MAIL_QUEUE_SUMMARY_JOB, Notification
from komshu.notifications.mail_delivery import acquire_mail_throttle, deliver_mail

SUMMARY_INTERVAL = timedelta(hours=24)

jobs = JobRegistry()


@jobs.repeat(timedelta(hours=1))
async def enqueue_queue_summaries(context: AppContext) -> None:
    async with context.database.begin_transaction() as db_session:
        moderator_ids = await db_session.scalars(
            select(User.id)
            .where(User.role == UserRole.MODERATOR, User.status == UserStatus.ACTIVE)
            .order_by(User.id)
        )
        for moderator_id in moderator_ids:
            counts = await count_queue_items(db_session, moderator_id=moderator_id)
            if counts.report_count + counts.flagged_count == 0:
                continue
            if await acquire_mail_throttle(
                db_session, user_id=moderator_id, topic="queue_summary", interval=SUMMARY_INTERVAL
            ):
                enqueue_job(db_session, MAIL_QUEUE_SUMMARY_JOB, Notification(recipient_id=moderator_id))


@jobs.handle(MAIL_QUEUE_SUMMARY_JOB)
async def mail_queue_summary(context: AppContext, notification: Notification) -> None:
    async with context.database.open_read_session() as db_session:
        moderator = await db_session.get_one(User, notification.recipient_id)
        counts = await count_queue_items(db_session, moderator_id=moderator.id)
    await deliver_mail(
        context,
        texts.QUEUE_SUMMARY_MAIL,
        address=moderator.email,
        locale=moderator.locale,
        report_count=counts.report_count,
        listing_count=counts.flagged_count,
    )
