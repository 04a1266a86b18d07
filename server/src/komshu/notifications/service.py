"""What other domains call, inside their transaction, to notify a user.

Each function only enqueues a job. The job applies the recipient's language, toggles, blocks and status.
"""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from komshu.core.jobs import enqueue_job
from komshu.models.enums import Locale, ModerationReason
from komshu.notifications import job_types
from komshu.notifications.kinds import (
    ListingNotificationKind,
    ModerationNotificationKind,
    OfferNotificationKind,
)

# With up to two devices a user, a batch fits one request to the push service.
SEARCH_ALERT_BATCH_SIZE = 50


def notify_about_message(db_session: AsyncSession, *, message_id: UUID, recipient_id: UUID) -> None:
    payload = job_types.MessageNotification(recipient_id=recipient_id, message_id=message_id)
    enqueue_job(db_session, job_types.PUSH_MESSAGE_JOB, payload)


def notify_about_offer(
    db_session: AsyncSession, kind: OfferNotificationKind, *, offer_id: UUID, recipient_id: UUID
) -> None:
    payload = job_types.OfferNotification(recipient_id=recipient_id, kind=kind, offer_id=offer_id)
    enqueue_job(db_session, job_types.PUSH_OFFER_JOB, payload)


def notify_about_listing(
    db_session: AsyncSession, kind: ListingNotificationKind, *, listing_id: UUID, recipient_id: UUID
) -> None:
    payload = job_types.ListingNotification(recipient_id=recipient_id, kind=kind, listing_id=listing_id)
    enqueue_job(db_session, job_types.PUSH_LISTING_JOB, payload)


def notify_about_search_match(
    db_session: AsyncSession, *, listing_id: UUID, recipient_ids: list[UUID]
) -> None:
    for start in range(0, len(recipient_ids), SEARCH_ALERT_BATCH_SIZE):
        batch_ids = recipient_ids[start : start + SEARCH_ALERT_BATCH_SIZE]
        payload = job_types.SearchAlerts(listing_id=listing_id, recipient_ids=batch_ids)
        enqueue_job(db_session, job_types.PUSH_SEARCH_ALERTS_JOB, payload)


def notify_about_moderation(
    db_session: AsyncSession,
    kind: ModerationNotificationKind,
    *,
    recipient_id: UUID,
    reason: ModerationReason,
    listing_id: UUID | None = None,
) -> None:
    payload = job_types.ModerationNotification(
        recipient_id=recipient_id, kind=kind, reason=reason, listing_id=listing_id
    )
    enqueue_job(db_session, job_types.MAIL_MODERATION_JOB, payload)


def notify_about_deletion(db_session: AsyncSession, *, recipient_address: str, locale: Locale) -> None:
    payload = job_types.DeletionConfirmation(recipient_address=recipient_address, locale=locale)
    enqueue_job(db_session, job_types.MAIL_DELETION_JOB, payload)
