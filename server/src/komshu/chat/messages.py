"""Appends a message to an offer's conversation. Every kind of message is written through here."""

from dataclasses import dataclass, field, fields
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, Select, bindparam, case, false, func, insert, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.core.clock import get_current_time
from komshu.core.contact_detection import mentions_payment
from komshu.core.events import EventType, publish_event
from komshu.models.chat import Conversation, Message, MessageKind, SystemMessageCode


@dataclass(frozen=True, kw_only=True)
class NewMessage:
    """The columns of `Message` that its author decides."""

    id: UUID = field(default_factory=uuid4)
    sender_id: UUID | None
    kind: MessageKind
    # By default the sender's counterpart, and without a sender, the sender of the offer.
    recipient_id: UUID | None = None
    client_id: UUID | None = None
    body: str = ""
    media_id: UUID | None = None
    system_code: SystemMessageCode | None = None
    system_parameters: dict[str, Any] | None = None


def bind_column(name: str) -> ColumnElement[Any]:
    # Prefixed, because an INSERT or UPDATE reserves the names of its table's columns.
    return bindparam(f"new_{name}", type_=Message.__table__.c[name].type)


def build_append_statement() -> Select[UUID, UUID]:
    """Advance the conversation's sequence, insert the message, and select the two participants."""
    values = {column.name: bind_column(column.name) for column in fields(NewMessage)}
    sent_at = bind_column("sent_at")
    # The update locks the conversation, so sequence numbers follow commit order.
    conversation = (
        update(Conversation)
        .where(Conversation.offer_id == bindparam("target_offer_id"))
        .values(last_sequence=Conversation.last_sequence + 1, last_message_at=sent_at)
        .returning(Conversation)
        .cte("conversation")
    )
    default_recipient_id = case(
        (conversation.c.from_user_id == values["sender_id"], conversation.c.to_user_id),
        else_=conversation.c.from_user_id,
    )
    values |= {
        "conversation_id": conversation.c.id,
        "sequence": conversation.c.last_sequence,
        "recipient_id": func.coalesce(values["recipient_id"], default_recipient_id),
        "mentions_payment": bind_column("mentions_payment"),
        "sent_at": sent_at,
        # Every column with a Python default is listed: SQLAlchemy would bind NULL for it in this CTE.
        "is_removed": false(),
    }
    insertion = insert(Message).from_select(list(values), select(*values.values())).cte("insertion")
    return select(conversation.c.from_user_id, conversation.c.to_user_id).add_cte(insertion)


# Built once and run without the ORM, which would halve the rate of messages that a process can take.
APPEND_MESSAGE = build_append_statement()


async def append_message(db_session: AsyncSession, message: NewMessage, *, offer_id: UUID) -> None:
    """Store the message under the next sequence number, and publish it to both participants.

    The session is not flushed, so a new conversation must be flushed first.
    """
    values = vars(message) | {
        "mentions_payment": mentions_payment(message.body),
        "sent_at": get_current_time(),
    }
    parameters = {f"new_{name}": value for name, value in values.items()}
    connection = await db_session.connection()
    result = await connection.execute(APPEND_MESSAGE, parameters | {"target_offer_id": offer_id})
    publish_event(db_session, EventType.MESSAGE_NEW, resource_id=message.id, recipient_ids=result.one())
