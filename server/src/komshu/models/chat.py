from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from komshu.models.base import CreationTime, Entity, OfferId, UserId


class MessageKind(StrEnum):
    TEXT = auto()
    IMAGE = auto()
    SYSTEM = auto()


class SystemMessageCode(StrEnum):
    """What a system message reports. The reader's app translates it."""

    OFFER_CREATED = auto()
    OFFER_ACCEPTED = auto()
    OFFER_DECLINED = auto()
    OFFER_WITHDRAWN = auto()
    OFFER_EXPIRED = auto()
    OFFER_CANCELLED = auto()
    # One side has confirmed the handover, and the other has not yet.
    COMPLETION_CONFIRMED = auto()
    OFFER_COMPLETED = auto()
    ITEM_EDITED = auto()
    ITEM_AVAILABLE_AGAIN = auto()
    MEETUP_PROPOSED = auto()
    MEETUP_CONFIRMED = auto()


class Conversation(Entity):
    __tablename__ = "conversations"

    offer_id: Mapped[OfferId] = mapped_column(unique=True)
    from_user_id: Mapped[UserId] = mapped_column(index=True)
    to_user_id: Mapped[UserId] = mapped_column(index=True)
    last_sequence: Mapped[int] = mapped_column(default=0)
    last_message_at: Mapped[CreationTime]


class Message(Entity):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("conversation_id", "sequence"),
        UniqueConstraint("sender_id", "client_id"),
        CheckConstraint("(kind = 'system') = (system_code IS NOT NULL)", name="system_code_matches_kind"),
        Index(
            "ix_messages_unread",
            "recipient_id",
            "conversation_id",
            "sequence",
            postgresql_where=text("read_at IS NULL"),
        ),
        Index("ix_messages_removed", "conversation_id", postgresql_where=text("is_removed")),
    )

    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id"))
    # Numbers a conversation's messages from 1, without gaps, in commit order.
    sequence: Mapped[int]
    # For a system message, the participant who caused it, if one did.
    sender_id: Mapped[UserId | None]
    # The participant for whom the message is unread until `read_at`.
    recipient_id: Mapped[UserId]
    client_id: Mapped[UUID | None]
    kind: Mapped[MessageKind]
    body: Mapped[str] = mapped_column(default="")
    media_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id", ondelete="SET NULL"), index=True)
    system_code: Mapped[SystemMessageCode | None]
    system_parameters: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    mentions_payment: Mapped[bool] = mapped_column(default=False)
    is_removed: Mapped[bool] = mapped_column(default=False)
    sent_at: Mapped[CreationTime]
    read_at: Mapped[datetime | None]
