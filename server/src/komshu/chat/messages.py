"""Appends a message to a conversation. Every kind of message is written through here."""

from dataclasses import dataclass, field
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import bindparam, insert, update
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.core.clock import get_current_time
from komshu.core.contact_detection import mentions_payment
from komshu.core.events import EventType, publish_event
from komshu.models.chat import Conversation, Message, MessageKind, SystemMessageCode

# Built once and run without the ORM, which would halve the rate of messages that a process can take.
# The update locks the conversation, so sequence numbers follow commit order.
ADVANCE_SEQUENCE = (
    update(Conversation)
    .where(Conversation.id == bindparam("conversation_id"))
    .values(last_sequence=Conversation.last_sequence + 1, last_message_at=bindparam("sent_at"))
    .returning(Conversation.last_sequence, Conversation.from_user_id, Conversation.to_user_id)
)
INSERT_MESSAGE = insert(Message)


@dataclass(frozen=True, kw_only=True)
class NewMessage:
    """The columns of `Message` that its author decides."""

    id: UUID = field(default_factory=uuid4)
    conversation_id: UUID
    sender_id: UUID | None
    kind: MessageKind
    # By default the sender's counterpart, and without a sender, the sender of the offer.
    recipient_id: UUID | None = None
    client_id: UUID | None = None
    body: str = ""
    media_id: UUID | None = None
    system_code: SystemMessageCode | None = None
    system_parameters: dict[str, Any] | None = None


async def append_message(db_session: AsyncSession, message: NewMessage) -> None:
    """Store the message under the next sequence number, and publish it to both participants."""
    connection = await db_session.connection()
    sent_at = get_current_time()
    result = await connection.execute(
        ADVANCE_SEQUENCE, {"conversation_id": message.conversation_id, "sent_at": sent_at}
    )
    sequence, from_user_id, to_user_id = result.one()
    default_recipient_id = to_user_id if message.sender_id == from_user_id else from_user_id
    await connection.execute(
        INSERT_MESSAGE,
        {
            **vars(message),
            "sequence": sequence,
            "recipient_id": message.recipient_id or default_recipient_id,
            "mentions_payment": mentions_payment(message.body),
            "sent_at": sent_at,
        },
    )
    await publish_event(
        db_session, EventType.MESSAGE_NEW, resource_id=message.id, recipient_ids=[from_user_id, to_user_id]
    )
