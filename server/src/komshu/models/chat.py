from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from komshu.models.base import CreationTime, Entity, OfferId, UserId


class MessageKind(StrEnum):
    TEXT = auto()
    IMAGE = auto()
    SYSTEM = auto()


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
    )

    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id"))
    sequence: Mapped[int]
    sender_id: Mapped[UserId | None]
    client_id: Mapped[UUID | None]
    kind: Mapped[MessageKind]
    body: Mapped[str]
    media_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id", ondelete="SET NULL"), index=True)
    sent_at: Mapped[CreationTime]
    read_at: Mapped[datetime | None]
