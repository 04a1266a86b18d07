from datetime import timedelta

from sqlalchemy import delete

from komshu.core.clock import get_current_time
from komshu.core.context import AppContext
from komshu.core.jobs import JobRegistry, enqueue_job
from komshu.models.listings import Listing
from komshu.models.notifications import MailThrottle
from komshu.models.offers import Offer
from komshu.models.users import User
from komshu.notifications import job_types, texts
from komshu.notifications.kinds import ListingNotificationKind, OfferNotificationKind
from komshu.notifications.mail_delivery import acquire_mail_throttle, deliver_mail
from komshu.notifications.push_content import (
    build_listing_pushes,
    build_message_pushes,
    build_offer_push,
)
from komshu.notifications.push_delivery import deliver_push, deliver_pushes, find_rate_error
from komshu.notifications.push_receipts import RECEIPT_DELAY, check_receipts

MAILED_OFFER_KINDS = {
    OfferNotificationKind.RECEIVED,
    OfferNotificationKind.COUNTERED,
    OfferNotificationKind.ACCEPTED,
}
OFFER_MAIL_INTERVAL = timedelta(hours=1)

jobs = JobRegistry()
jobs.repeat(RECEIPT_DELAY)(check_receipts)


@jobs.handle_batch(job_types.PUSH_MESSAGE_JOB)
async def push_messages(
    context: AppContext, notifications: list[job_types.MessageNotification]
) -> list[Exception | None]:
    message_ids = [notification.message_id for notification in notifications]
    async with context.database.read_engine.connect() as connection:
        pushes = await build_message_pushes(connection, message_ids=message_ids)
    tickets_by_message_id = dict(
        zip(pushes, await deliver_pushes(context, list(pushes.values())), strict=True)
    )
    return [find_rate_error(tickets_by_message_id.get(message_id, [])) for message_id in message_ids]


@jobs.handle(job_types.PUSH_LISTING_JOB)
async def push_listing(context: AppContext, notification: job_types.ListingNotification) -> None:
    async with context.database.open_read_session() as db_session:
        pushes = await build_listing_pushes(
            db_session,
            notification.kind,
            listing_id=notification.listing_id,
            recipient_ids=[notification.recipient_id],
        )
    for push in pushes:
        await deliver_push(context, push.content, recipient_id=push.recipient_id)


@jobs.handle(job_types.PUSH_SEARCH_ALERTS_JOB)
async def push_search_alerts(context: AppContext, alerts: job_types.SearchAlerts) -> None:
    async with context.database.open_read_session() as db_session:
        pushes = await build_listing_pushes(
            db_session,
            ListingNotificationKind.SEARCH_ALERT,
            listing_id=alerts.listing_id,
            recipient_ids=alerts.recipient_ids,
        )
    # A device over its message rate misses this alert, because a retry would reach the whole batch again.
    await deliver_pushes(context, pushes)


@jobs.handle(job_types.PUSH_OFFER_JOB)
async def push_offer(context: AppContext, notification: job_types.OfferNotification) -> None:
    async with context.database.open_read_session() as db_session:
        content = await build_offer_push(db_session, notification)
    if content is None:
        return
    has_reached_device = await deliver_push(context, content, recipient_id=notification.recipient_id)
    if not has_reached_device and notification.kind in MAILED_OFFER_KINDS:
        await enqueue_offer_mail(context, notification)


async def enqueue_offer_mail(context: AppContext, notification: job_types.OfferNotification) -> None:
    async with context.database.begin_transaction() as db_session:
        offer = await db_session.get_one(Offer, notification.offer_id)
        if await acquire_mail_throttle(
            db_session,
            user_id=notification.recipient_id,
            topic=f"listing:{offer.listing_id}",
            interval=OFFER_MAIL_INTERVAL,
        ):
            enqueue_job(db_session, job_types.MAIL_OFFER_JOB, notification)


@jobs.handle(job_types.MAIL_OFFER_JOB)
async def mail_offer(context: AppContext, notification: job_types.OfferNotification) -> None:
    async with context.database.open_read_session() as db_session:
        recipient = await db_session.get_one(User, notification.recipient_id)
        content = await build_offer_push(db_session, notification)
    if content:
        await deliver_mail(
            context,
            texts.OFFER_MAIL,
            address=recipient.email,
            locale=recipient.locale,
            title=content.title,
            body=content.body,
        )


@jobs.handle(job_types.MAIL_MODERATION_JOB)
async def mail_moderation(context: AppContext, notification: job_types.ModerationNotification) -> None:
    async with context.database.open_read_session() as db_session:
        recipient = await db_session.get_one(User, notification.recipient_id)
        listing = await db_session.get(Listing, notification.listing_id) if notification.listing_id else None
    await deliver_mail(
        context,
        texts.MODERATION_MAILS[notification.kind],
        address=recipient.email,
        locale=recipient.locale,
        title=listing.title if listing else None,
        reason=texts.REASONS[notification.reason].format(recipient.locale),
    )


@jobs.handle(job_types.MAIL_DELETION_JOB)
async def mail_deletion(context: AppContext, confirmation: job_types.DeletionConfirmation) -> None:
    await deliver_mail(
        context, texts.DELETION_MAIL, address=confirmation.recipient_address, locale=confirmation.locale
    )


@jobs.repeat(timedelta(hours=24))
async def delete_expired_mail_throttles(context: AppContext) -> None:
    async with context.database.begin_transaction() as db_session:
        await db_session.execute(delete(MailThrottle).where(MailThrottle.expires_at <= get_current_time()))
