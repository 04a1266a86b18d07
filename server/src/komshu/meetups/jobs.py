from datetime import timedelta

from sqlalchemy import select

from komshu.core.clock import get_current_time
from komshu.core.context import AppContext
from komshu.core.jobs import JobRegistry
from komshu.models.meetups import Meetup
from komshu.models.offers import Offer, OfferStatus
from komshu.notifications.kinds import OfferNotificationKind
from komshu.notifications.service import notify_about_offer

REMINDER_LEAD_TIME = timedelta(hours=2)

jobs = JobRegistry()


@jobs.repeat(timedelta(minutes=1))
async def send_meetup_reminders(context: AppContext) -> None:
    current_time = get_current_time()
    async with context.database.begin_transaction() as db_session:
        due_meetups = await db_session.execute(
            select(Meetup, Offer)
            .join_from(Meetup, Offer)
            .where(Meetup.is_reminder_pending, Meetup.scheduled_at <= current_time + REMINDER_LEAD_TIME)
            # Every server process runs this task.
            .with_for_update(of=Meetup, skip_locked=True)
        )
        for meetup, offer in due_meetups.all():
            meetup.is_reminder_pending = False
            if offer.status is not OfferStatus.ACCEPTED or meetup.scheduled_at <= current_time:
                continue
            for recipient_id in offer.participant_ids:
                notify_about_offer(
                    db_session,
                    OfferNotificationKind.MEETUP_REMINDER,
                    offer_id=offer.id,
                    recipient_id=recipient_id,
                )
