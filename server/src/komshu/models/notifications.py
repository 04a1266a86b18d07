from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from komshu.models.base import Base, CreationTime, UserId


class DevicePlatform(StrEnum):
    IOS = auto()
    ANDROID = auto()


class DeviceToken(Base):
    __tablename__ = "device_tokens"

    token: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    # Ending the session deletes the token, so a signed-out phone gets no pushes.
    session_id: Mapped[UUID] = mapped_column(ForeignKey("user_sessions.id", ondelete="CASCADE"), index=True)
    platform: Mapped[DevicePlatform]
    updated_at: Mapped[datetime]


class PendingPushReceipt(Base):
    """A push that the push service queued. Its receipt names only the ticket, so the token is kept here."""

    __tablename__ = "pending_push_receipts"

    ticket_id: Mapped[str] = mapped_column(primary_key=True)
    token: Mapped[str] = mapped_column(ForeignKey("device_tokens.token", ondelete="CASCADE"), index=True)
    created_at: Mapped[CreationTime] = mapped_column(index=True)


class MailThrottle(Base):
    """Holds back further mail to a user on one topic until `expires_at`."""

    __tablename__ = "mail_throttles"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    topic: Mapped[str] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime]
