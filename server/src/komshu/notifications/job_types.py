"""Payloads hold ids, not text, so that an edit or an account deletion leaves nothing behind in the queue."""

from uuid import UUID

from pydantic import BaseModel

from komshu.core.jobs import JobType, PayloadT
from komshu.models.enums import Locale, ModerationReason
from komshu.notifications.kinds import (
    ListingNotificationKind,
    ModerationNotificationKind,
    OfferNotificationKind,
)

# Backoff is capped at 5 minutes, so a mail outlasts an outage of about a day.
MAX_MAIL_RETRIES = 300
MAIL_CONCURRENCY_LIMIT = 2
# Without a limit, a push service that hangs would occupy the workers and keep every other job waiting.
PUSH_CONCURRENCY_LIMIT = 100
# Alerts come in bursts and are not urgent.
SEARCH_ALERT_CONCURRENCY_LIMIT = 2


class Notification(BaseModel):
    recipient_id: UUID


class MessageNotification(Notification):
    message_id: UUID


class OfferNotification(Notification):
    kind: OfferNotificationKind
    offer_id: UUID


class ListingNotification(Notification):
    kind: ListingNotificationKind
    listing_id: UUID


class SearchAlerts(BaseModel):
    listing_id: UUID
    recipient_ids: list[UUID]


class ModerationNotification(Notification):
    kind: ModerationNotificationKind
    reason: ModerationReason
    listing_id: UUID | None


class DeletionConfirmation(BaseModel):
    """Holds the address, because the user's row no longer does. The job's row is deleted when it ends."""

    recipient_address: str
    locale: Locale


def define_mail_job(name: str, payload_type: type[PayloadT]) -> JobType[PayloadT]:
    return JobType(name, payload_type, concurrency_limit=MAIL_CONCURRENCY_LIMIT, max_retries=MAX_MAIL_RETRIES)


PUSH_MESSAGE_JOB = JobType("push_message", MessageNotification, PUSH_CONCURRENCY_LIMIT)
PUSH_OFFER_JOB = JobType("push_offer", OfferNotification, PUSH_CONCURRENCY_LIMIT)
PUSH_LISTING_JOB = JobType("push_listing", ListingNotification, PUSH_CONCURRENCY_LIMIT)
PUSH_SEARCH_ALERTS_JOB = JobType("push_search_alerts", SearchAlerts, SEARCH_ALERT_CONCURRENCY_LIMIT)
MAIL_OFFER_JOB = define_mail_job("mail_offer", OfferNotification)
MAIL_MODERATION_JOB = define_mail_job("mail_moderation", ModerationNotification)
MAIL_QUEUE_SUMMARY_JOB = define_mail_job("mail_queue_summary", Notification)
MAIL_DELETION_JOB = define_mail_job("mail_deletion", DeletionConfirmation)
