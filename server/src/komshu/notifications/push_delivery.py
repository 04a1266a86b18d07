"""Sends pushes to users' devices. A temporary failure raises, so that the job is retried."""

import logging
from collections import defaultdict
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
from komshu.notifications.push_content import Push, PushContent
from komshu.notifications.push_receipts import DeviceTicket, record_tickets
from komshu.users.unread_counts import count_unread_messages

logger = logging.getLogger(__name__)

SELECT_DEVICES = select(
    DeviceToken.user_id, DeviceToken.token, count_unread_messages(DeviceToken.user_id).label("badge_count")
).where(DeviceToken.user_id == ANY_OF_IDS)


async def deliver_push(context: AppContext, content: PushContent, *, recipient_id: UUID) -> bool:
    """Return whether any device's push was queued."""
    tickets = (await deliver_pushes(context, [Push(recipient_id, content)]))[recipient_id]
    if error := find_rate_error(tickets):
        raise error
    return any(ticket.id for ticket in tickets)


def find_rate_error(tickets: list[PushTicket]) -> PushServiceUnavailableError | None:
    if any(ticket.error_code == MESSAGE_RATE_EXCEEDED for ticket in tickets):
        return PushServiceUnavailableError("A device of the recipient exceeded its message rate")
    return None


async def deliver_pushes(context: AppContext, pushes: list[Push]) -> defaultdict[UUID, list[PushTicket]]:
    """Send in as few requests as possible, and return the tickets by recipient."""
    async with context.database.read_engine.connect() as connection:
        result = await connection.execute(SELECT_DEVICES, {"ids": [push.recipient_id for push in pushes]})
    recipient_ids_by_token, messages = {}, []
    for user_id, token, badge_count in result:
        recipient_ids_by_token[token] = user_id
        contents = (push.content for push in pushes if push.recipient_id == user_id)
        messages += [build_message(content, token=token, badge_count=badge_count) for content in contents]

    tickets_by_recipient = defaultdict(list)
    for start in range(0, len(messages), MAX_MESSAGES_PER_REQUEST):
        for token, ticket in await send_request(context, messages[start : start + MAX_MESSAGES_PER_REQUEST]):
            tickets_by_recipient[recipient_ids_by_token[token]].append(ticket)
    return tickets_by_recipient


def build_message(content: PushContent, *, token: str, badge_count: int) -> PushMessage:
    return PushMessage(token, content.title, content.body, content.data.model_dump(mode="json"), badge_count)


async def send_request(context: AppContext, messages: list[PushMessage]) -> list[DeviceTicket]:
    try:
        tickets = await context.adapters.push_sender.send_messages(messages)
    except PushServiceUnavailableError as error:
        logger.warning("A push request with message_count=%d will be retried: %s", len(messages), error)
        raise
    except PushRequestRejectedError as error:
        if len(messages) == 1:
            logger.error("A push was rejected: %s", error)
            return []
        # One token of another Expo project makes the service reject the whole request.
        return [ticket for message in messages for ticket in await send_request(context, [message])]
    device_tickets = [
        DeviceTicket(message.token, ticket) for message, ticket in zip(messages, tickets, strict=True)
    ]
    await record_tickets(context, device_tickets)
    return device_tickets
