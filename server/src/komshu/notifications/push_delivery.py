"""Sends pushes, and deletes the tokens that tickets and receipts report as unregistered."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.core.clock import get_current_time
from komshu.core.context import AppContext
from komshu.integrations.push import (
    DEVICE_NOT_REGISTERED,
    MAX_MESSAGES_PER_REQUEST,
    MESSAGE_RATE_EXCEEDED,
    PushMessage,
    PushRequestRejectedError,
    PushServiceUnavailableError,
    PushTicket,
)
from komshu.models.notifications import DeviceToken, PendingPushReceipt
from komshu.notifications.push_content import PushContent
from komshu.users.unread_counts import get_unread_counts

logger = logging.getLogger(__name__)

# The push service recommends this wait, and deletes a receipt after a day.
RECEIPT_DELAY = timedelta(minutes=15)
RECEIPT_LIFETIME = timedelta(hours=24)
RECEIPT_BATCH_SIZE = 1000

DEVICE_TOKENS_STATEMENT = (
    select(DeviceToken.token)
    .where(DeviceToken.user_id == bindparam("user_id"))
    .order_by(DeviceToken.updated_at.desc())
    .limit(MAX_MESSAGES_PER_REQUEST)
)


async def deliver_push(context: AppContext, content: PushContent, *, recipient_id: UUID) -> bool:
    """Return whether any device's push was queued. A temporary failure raises, so that the job is retried."""
    async with context.database.open_read_session() as db_session:
        tokens = list(await db_session.scalars(DEVICE_TOKENS_STATEMENT, {"user_id": recipient_id}))
        if not tokens:
            return False
        badge_count = (await get_unread_counts(db_session, user_id=recipient_id)).unread_message_count

    data = content.data.model_dump(mode="json")
    messages = [PushMessage(token, content.title, content.body, data, badge_count) for token in tokens]
    try:
        tickets = await context.adapters.push_sender.send_messages(messages)
    except PushRequestRejectedError as error:
        logger.error("Push to user_id=%s was rejected: %s", recipient_id, error)
        return False
    except PushServiceUnavailableError as error:
        logger.warning("Push to user_id=%s will be retried: %s", recipient_id, error)
        raise

    await record_tickets(context, dict(zip(tokens, tickets, strict=True)))
    if any(ticket.error_code == MESSAGE_RATE_EXCEEDED for ticket in tickets):
        raise PushServiceUnavailableError(f"A device of user_id={recipient_id} exceeded its message rate")
    return any(ticket.id for ticket in tickets)


async def record_tickets(context: AppContext, tickets_by_token: dict[str, PushTicket]) -> None:
    async with context.database.begin_transaction() as db_session:
        for token, ticket in tickets_by_token.items():
            if ticket.id:
                await db_session.execute(insert(PendingPushReceipt), {"ticket_id": ticket.id, "token": token})
            else:
                await handle_delivery_error(db_session, token=token, error_code=ticket.error_code)


async def check_receipts(context: AppContext) -> None:
    now = get_current_time()
    due_receipts = (
        select(PendingPushReceipt.ticket_id, PendingPushReceipt.token)
        .where(PendingPushReceipt.created_at <= now - RECEIPT_DELAY)
        .order_by(PendingPushReceipt.ticket_id)
        .limit(RECEIPT_BATCH_SIZE)
    )
    async with context.database.begin_transaction() as db_session:
        await db_session.execute(
            delete(PendingPushReceipt).where(PendingPushReceipt.created_at < now - RECEIPT_LIFETIME)
        )

    last_ticket_id = ""
    while True:
        async with context.database.open_read_session() as db_session:
            rows = await db_session.execute(due_receipts.where(PendingPushReceipt.ticket_id > last_ticket_id))
            tokens_by_ticket_id = {row.ticket_id: row.token for row in rows}
        if not tokens_by_ticket_id:
            return
        await check_receipt_batch(context, tokens_by_ticket_id)
        last_ticket_id = list(tokens_by_ticket_id)[-1]


async def check_receipt_batch(context: AppContext, tokens_by_ticket_id: dict[str, str]) -> None:
    receipts = await context.adapters.push_sender.fetch_receipts(list(tokens_by_ticket_id))
    async with context.database.begin_transaction() as db_session:
        for receipt in receipts:
            if receipt.error_code:
                token = tokens_by_ticket_id[receipt.ticket_id]
                await handle_delivery_error(db_session, token=token, error_code=receipt.error_code)
        ticket_ids = [receipt.ticket_id for receipt in receipts]
        await db_session.execute(
            delete(PendingPushReceipt).where(PendingPushReceipt.ticket_id.in_(ticket_ids))
        )


async def handle_delivery_error(db_session: AsyncSession, *, token: str, error_code: str | None) -> None:
    if error_code == DEVICE_NOT_REGISTERED:
        await db_session.execute(delete(DeviceToken).where(DeviceToken.token == token))
    else:
        logger.warning("Push failed with error_code=%s", error_code)
