from collections.abc import Awaitable, Callable
from datetime import timedelta

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.core.clock import get_current_time
from komshu.core.context import AppContext
from komshu.core.jobs import JobRegistry
from komshu.core.locks import lock_rows
from komshu.models.offers import Offer, OfferCloseReason, OfferStatus
from komshu.notifications.kinds import OfferNotificationKind
from komshu.notifications.service import notify_about_offer
from komshu.offers.conditions import IS_PENDING
from komshu.offers.limits import OFFER_LIFETIME
from komshu.offers.states import change_status, publish_offer_change

# Keeps each transaction short, because it holds locks that users' requests may need.
BATCH_SIZE = 50

jobs = JobRegistry()


@jobs.repeat(timedelta(minutes=5))
async def expire_offers(context: AppContext) -> None:
    is_expired = IS_PENDING & (Offer.created_at <= get_current_time() - OFFER_LIFETIME)
    await update_offers(context, is_expired, expire_offer)


@jobs.repeat(timedelta(minutes=5))
async def send_offer_reminders(context: AppContext) -> None:
    await update_offers(context, Offer.reminder_due_at <= get_current_time(), send_reminder)


async def update_offers(
    context: AppContext,
    condition: ColumnElement[bool],
    update_offer: Callable[[AsyncSession, Offer], Awaitable[None]],
) -> None:
    """Call `update_offer` on every matching offer, after which that offer must no longer match."""
    while True:
        async with context.database.begin_transaction() as db_session:
            offers = await lock_batch(db_session, condition)
            for offer in offers:
                await update_offer(db_session, offer)
        if not offers:
            return


async def lock_batch(db_session: AsyncSession, condition: ColumnElement[bool]) -> list[Offer]:
    offer_ids = (await db_session.scalars(select(Offer.id).where(condition).limit(BATCH_SIZE))).all()
    # The condition is checked again under the lock, which drops an offer that has changed in between.
    return list((await lock_rows(db_session, Offer, Offer.id.in_(offer_ids), condition)).values())


async def expire_offer(db_session: AsyncSession, offer: Offer) -> None:
    await change_status(
        db_session, offer, OfferStatus.EXPIRED, actor_id=None, close_reason=OfferCloseReason.EXPIRED
    )


async def send_reminder(db_session: AsyncSession, offer: Offer) -> None:
    offer.reminder_due_at = None
    if offer.status is OfferStatus.PENDING:
        kind, recipient_ids = OfferNotificationKind.RESPONSE_REMINDER, [offer.to_user_id]
    else:
        kind, recipient_ids = OfferNotificationKind.HANDOVER_REMINDER, list(offer.participant_ids)
        # `is_handover_overdue` has just become true.
        publish_offer_change(db_session, offer)
    for recipient_id in recipient_ids:
        notify_about_offer(db_session, kind, offer_id=offer.id, recipient_id=recipient_id)
