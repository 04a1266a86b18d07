"""Payloads hold ids, not text, so that an edit or an account deletion leaves nothing behind in the queue."""

from uuid import UUID

from pydantic import BaseModel

from komshu.core.jobs import JobType
from komshu.models.enums import Locale, ModerationReason
from komshu.notifications.kinds import (
    ListingNotificationKind,
    ModerationNotificationKind,
    OfferNotificationKind,
)

# Backoff is capped at 5 minutes, so a mail outlasts an outage of about a day.
MAX_MAIL_RETRIES = 300
MAIL_CONCURRENCY_LIMIT = 2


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


class ModerationNotification(Notification):
    kind: ModerationNotificationKind
    reason: ModerationReason
    listing_id: UUID | None


class DeletionConfirmation(BaseModel):
    """Holds the address, because the user's row no longer does. The job's row is deleted when it ends."""

    recipient_address: str
    locale: Locale


PUSH_MESSAGE = JobType("push_message", MessageNotification)
PUSH_OFFER = JobType("push_offer", OfferNotification)
PUSH_LISTING = JobType("push_listing", ListingNotification)
MAIL_OFFER = JobType("mail_offer", OfferNotification, MAIL_CONCURRENCY_LIMIT, MAX_MAIL_RETRIES)
MAIL_MODERATION = JobType("mail_moderation", ModerationNotification, MAIL_CONCURRENCY_LIMIT, MAX_MAIL_RETRIES)
MAIL_QUEUE_SUMMARY = JobType("mail_queue_summary", Notification, MAIL_CONCURRENCY_LIMIT, MAX_MAIL_RETRIES)
MAIL_DELETION = JobType("mail_deletion", DeletionConfirmation, MAIL_CONCURRENCY_LIMIT, MAX_MAIL_RETRIES)
