from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from komshu.models.base import Base, OfferId, UserId


class MeetupStatus(StrEnum):
    PROPOSED = auto()
    CONFIRMED = auto()


class Meetup(Base):
    """The latest proposal for an offer's handover. A new proposal overwrites it."""

    __tablename__ = "meetups"
    __table_args__ = (
        Index("ix_meetups_reminder", "scheduled_at", postgresql_where=text("is_reminder_pending")),
    )

    offer_id: Mapped[OfferId] = mapped_column(primary_key=True)
    proposer_id: Mapped[UserId] = mapped_column(index=True)
    scheduled_at: Mapped[datetime]
    place_name: Mapped[str]
    status: Mapped[MeetupStatus]
    # Rises with each proposal, so that a confirmation applies only to the proposal that was seen.
    version: Mapped[int]
    is_reminder_pending: Mapped[bool]
