"""Sends pushes to users' devices. A temporary failure raises, so that the job is retried."""

import logging
from uuid import UUID

from sqlalchemy import select

from komshu.core.context import AppContext
from komshu.core.statements import ANY_OF_IDS
from komshu.integrations.push import (
    MAX_MESSAGES_PER_REQUEST,
    MESSAGE_RATE_EXCEEDED,
    PushMessage,
    PushRequestRejectedError,
    PushServiceUnavailableError,
    PushTicket,
)
from komshu.models.notifications import DeviceToken
from komshu.notifications.push_content import PushContent
from komshu.notifications.push_receipts import record_tickets
from komshu.users.unread_counts import count_unread_messages

logger = logging.getLogger(__name__)

SELECT_DEVICES = select(
    DeviceToken.user_id, DeviceToken.token, count_unread_messages(DeviceToken.user_id).label("badge_count")
).where(DeviceToken.user_id == ANY_OF_IDS)


async def deliver_push(context: AppContext, content: PushContent, *, recipient_id: UUID) -> bool:
    """Return whether any device's push was queued."""
    try:
        tickets = await send_pushes(context, {recipient_id: content})
    except PushRequestRejectedError as error:
        logger.error("Push to user_id=%s was rejected: %s", recipient_id, error)
        return False
    if any(ticket.error_code == MESSAGE_RATE_EXCEEDED for ticket in tickets):
        raise PushServiceUnavailableError(f"A device of user_id={recipient_id} exceeded its message rate")
    return any(ticket.id for ticket in tickets)


async def deliver_pushes(context: AppContext, contents: dict[UUID, PushContent]) -> None:
    """Send to many users at once. A device over its message rate is skipped: a retry would reach everyone."""
    try:
        await send_pushes(context, contents)
    except PushRequestRejectedError:
        # One token of another Expo project makes the service reject the whole request.
        for recipient_id, content in contents.items():
            await deliver_push(context, content, recipient_id=recipient_id)


async def send_pushes(context: AppContext, contents: dict[UUID, PushContent]) -> list[PushTicket]:
    async with context.database.read_engine.connect() as connection:
        devices = await connection.execute(SELECT_DEVICES, {"ids": list(contents)})
    messages = [
        build_message(contents[device.user_id], token=device.token, badge_count=device.badge_count)
        for device in devices
    ]
    tickets = []
    for start in range(0, len(messages), MAX_MESSAGES_PER_REQUEST):
        tickets += await send_request(context, messages[start : start + MAX_MESSAGES_PER_REQUEST])
    return tickets


def build_message(content: PushContent, *, token: str, badge_count: int) -> PushMessage:
    return PushMessage(token, content.title, content.body, content.data.model_dump(mode="json"), badge_count)


async def send_request(context: AppContext, messages: list[PushMessage]) -> list[PushTicket]:
    try:
        tickets = await context.adapters.push_sender.send_messages(messages)
    except PushServiceUnavailableError as error:
        logger.warning("Push to device_count=%d will be retried: %s", len(messages), error)
        raise
    await record_tickets(context, dict(zip((message.token for message in messages), tickets, strict=True)))
    return tickets
