"""Follows each push to its receipt, and deletes the tokens that are reported as unregistered."""

import logging
from datetime import timedelta
from typing import NamedTuple

from sqlalchemy import Text, bindparam, delete, func, insert, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncConnection

from komshu.core.clock import get_current_time
from komshu.core.context import AppContext
from komshu.integrations.push import DEVICE_NOT_REGISTERED, PushTicket
from komshu.models.notifications import DeviceToken, PendingPushReceipt

logger = logging.getLogger(__name__)

# The push service recommends this wait, and deletes a receipt after a day.
RECEIPT_DELAY = timedelta(minutes=15)
RECEIPT_LIFETIME = timedelta(hours=24)
RECEIPT_BATCH_SIZE = 1000

TICKETS = (
    func.unnest(bindparam("ticket_ids", type_=ARRAY(Text)), bindparam("tokens", type_=ARRAY(Text)))
    .table_valued("id", "token")
    .render_derived()
)
# The join leaves out a device that signed out while its push was being sent.
INSERT_PENDING_RECEIPTS = insert(PendingPushReceipt).from_select(
    ["ticket_id", "token"],
    select(TICKETS.c.id, DeviceToken.token)
    .join_from(TICKETS, DeviceToken, DeviceToken.token == TICKETS.c.token)
    .with_for_update(read=True, key_share=True, of=DeviceToken),
)


class DeviceTicket(NamedTuple):
    token: str
    ticket: PushTicket


async def record_tickets(context: AppContext, device_tickets: list[DeviceTicket]) -> None:
    tokens_by_ticket_id = {ticket.id: token for token, ticket in device_tickets if ticket.id}
    async with context.database.write_engine.begin() as connection:
        await connection.execute(
            INSERT_PENDING_RECEIPTS,
            {"ticket_ids": list(tokens_by_ticket_id), "tokens": list(tokens_by_ticket_id.values())},
        )
        for token, ticket in device_tickets:
            if ticket.error_code:
                await handle_delivery_error(connection, token=token, error_code=ticket.error_code)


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
    async with context.database.write_engine.begin() as connection:
        for receipt in receipts:
            if receipt.error_code:
                token = tokens_by_ticket_id[receipt.ticket_id]
                await handle_delivery_error(connection, token=token, error_code=receipt.error_code)
        ticket_ids = [receipt.ticket_id for receipt in receipts]
        await connection.execute(
            delete(PendingPushReceipt).where(PendingPushReceipt.ticket_id.in_(ticket_ids))
        )


async def handle_delivery_error(connection: AsyncConnection, *, token: str, error_code: str) -> None:
    if error_code == DEVICE_NOT_REGISTERED:
        await connection.execute(delete(DeviceToken).where(DeviceToken.token == token))
    else:
        logger.warning("Push failed with error_code=%s", error_code)
