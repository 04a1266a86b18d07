"""The offer state machine. Every status change goes through `change_status`."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from komshu.chat.service import post_system_message
from komshu.core.clock import get_current_time
from komshu.core.errors import ForbiddenError
from komshu.core.events import EventType, publish_event
from komshu.models.chat import SystemMessageCode as Code
from komshu.models.offers import Offer
from komshu.models.offers import OfferCloseReason as Reason
from komshu.models.offers import OfferStatus as Status
from komshu.notifications.kinds import OfferNotificationKind as Kind
from komshu.notifications.service import notify_about_offer
from komshu.offers.errors import InvalidOfferStatusError
from komshu.offers.limits import HANDOVER_REMINDER_DELAY


@dataclass(frozen=True)
class Transition:
    source_statuses: tuple[Status, ...]
    message_code: Code
    notification_kind: Kind


# By target status.
TRANSITIONS = {
    Status.ACCEPTED: Transition((Status.PENDING,), Code.OFFER_ACCEPTED, Kind.ACCEPTED),
    Status.DECLINED: Transition((Status.PENDING,), Code.OFFER_DECLINED, Kind.DECLINED),
    Status.WITHDRAWN: Transition((Status.PENDING,), Code.OFFER_WITHDRAWN, Kind.WITHDRAWN),
    Status.EXPIRED: Transition((Status.PENDING,), Code.OFFER_EXPIRED, Kind.EXPIRED),
    Status.CANCELLED: Transition((Status.PENDING, Status.ACCEPTED), Code.OFFER_CANCELLED, Kind.CANCELLED),
    Status.COMPLETED: Transition((Status.ACCEPTED,), Code.OFFER_COMPLETED, Kind.COMPLETED),
}


def require_status(offer: Offer, *expected_statuses: Status) -> None:
    if offer.status not in expected_statuses:
        raise InvalidOfferStatusError(
            f"offer_id={offer.id} has status={offer.status}; expected status={' or '.join(expected_statuses)}"
        )


def require_recipient(offer: Offer, user_id: UUID) -> None:
    if user_id != offer.to_user_id:
        raise ForbiddenError(f"Only the recipient of offer_id={offer.id} can respond to it")


def require_sender(offer: Offer, user_id: UUID) -> None:
    if user_id != offer.from_user_id:
        raise ForbiddenError(f"Only the sender of offer_id={offer.id} can withdraw it")


async def change_status(
    db_session: AsyncSession,
    offer: Offer,
    status: Status,
    *,
    actor_id: UUID | None,
    close_reason: Reason | None = None,
    affected_user_id: UUID | None = None,
) -> None:
    """Change a locked offer, and tell its participants.

    `actor_id` is None for an automatic change. Its system message is then unread for `affected_user_id`, by
    default the offer's sender.
    """
    transition = TRANSITIONS[status]
    require_status(offer, *transition.source_statuses)

    now = get_current_time()
    offer.status = status
    offer.reminder_due_at = now + HANDOVER_REMINDER_DELAY if status is Status.ACCEPTED else None
    if status in (Status.ACCEPTED, Status.DECLINED):
        offer.responded_at = now
    if status is Status.COMPLETED:
        offer.completed_at = now
    if close_reason:
        offer.close_reason = close_reason
        offer.closed_by_user_id = actor_id

    await post_offer_update(
        db_session,
        offer,
        transition.message_code,
        actor_id=actor_id,
        recipient_id=affected_user_id,
        close_reason=close_reason,
    )
    for recipient_id in get_notification_recipient_ids(offer, actor_id=actor_id):
        notify_about_offer(
            db_session, transition.notification_kind, offer_id=offer.id, recipient_id=recipient_id
        )


def get_notification_recipient_ids(offer: Offer, *, actor_id: UUID | None) -> list[UUID]:
    if offer.close_reason is Reason.COUNTERED:
        # The counter-offer has its own notification.
        return []
    if offer.status in (Status.DECLINED, Status.EXPIRED):
        return [offer.from_user_id]
    return [user_id for user_id in offer.participant_ids if user_id != actor_id]


async def post_offer_update(
    db_session: AsyncSession,
    offer: Offer,
    code: Code,
    *,
    actor_id: UUID | None,
    recipient_id: UUID | None = None,
    close_reason: Reason | None = None,
) -> None:
    """Post a system message in the offer's chat, and make both participants' apps reload the offer."""
    await post_system_message(
        db_session,
        code,
        offer_id=offer.id,
        actor_id=actor_id,
        recipient_id=recipient_id,
        close_reason=close_reason,
    )
    publish_offer_change(db_session, offer)


def publish_offer_change(db_session: AsyncSession, offer: Offer) -> None:
    publish_event(
        db_session, EventType.OFFER_STATUS, resource_id=offer.id, recipient_ids=offer.participant_ids
    )
