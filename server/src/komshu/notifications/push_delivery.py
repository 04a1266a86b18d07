"""Sends pushes to users' devices. A temporary failure raises, so that the job is retried."""

import logging
from itertools import chain, islice
from uuid import UUID

from sqlalchemy import select

from komshu.core.context import AppContext
from komshu.core.rows import fetch_rows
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
    [tickets] = await deliver_pushes(context, [Push(recipient_id, content)])
    if error := find_rate_error(tickets):
        raise error
    return any(ticket.id for ticket in tickets)


def find_rate_error(tickets: list[PushTicket]) -> PushServiceUnavailableError | None:
    if any(ticket.error_code == MESSAGE_RATE_EXCEEDED for ticket in tickets):
        return PushServiceUnavailableError("A device of the recipient exceeded its message rate")
    return None


async def deliver_pushes(context: AppContext, pushes: list[Push]) -> list[list[PushTicket]]:
    """Send in as few requests as possible, and return for each push its devices' tickets."""
    recipient_ids = [push.recipient_id for push in pushes]
    devices = await fetch_rows(context.database.read_engine, SELECT_DEVICES, {"ids": recipient_ids})
    messages_by_push = [
        [
            build_message(push.content, token=token, badge_count=badge_count)
            for user_id, token, badge_count in devices
            if user_id == push.recipient_id
        ]
        for push in pushes
    ]
    tickets = iter(await send_messages(context, list(chain.from_iterable(messages_by_push))))
    return [list(islice(tickets, len(messages))) for messages in messages_by_push]


def build_message(content: PushContent, *, token: str, badge_count: int) -> PushMessage:
    return PushMessage(token, content.title, content.body, content.data.model_dump(mode="json"), badge_count)


async def send_messages(context: AppContext, messages: list[PushMessage]) -> list[PushTicket]:
    tickets = []
    for start in range(0, len(messages), MAX_MESSAGES_PER_REQUEST):
        tickets += await send_request(context, messages[start : start + MAX_MESSAGES_PER_REQUEST])
    return tickets


async def send_request(context: AppContext, messages: list[PushMessage]) -> list[PushTicket]:
    """Return one ticket per message. That of a rejected message has neither an id nor an error code."""
    try:
        tickets = await context.adapters.push_sender.send_messages(messages)
    except PushServiceUnavailableError as error:
        logger.warning("A push request with message_count=%d will be retried: %s", len(messages), error)
        raise
    except PushRequestRejectedError as error:
        if len(messages) == 1:
            logger.error("A push was rejected: %s", error)
            return [PushTicket()]
        # One token of another Expo project makes the service reject the whole request.
        return [ticket for message in messages for ticket in await send_request(context, [message])]
    await record_tickets(
        context,
        [DeviceTicket(message.token, ticket) for message, ticket in zip(messages, tickets, strict=True)],
    )
    return tickets
