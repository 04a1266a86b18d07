from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from komshu.models.base import Base, CreationTime, Entity, UserId
from komshu.models.enums import ModerationReason


class ReportTargetType(StrEnum):
    LISTING = auto()
    USER = auto()
    MESSAGE = auto()


class ReportReason(StrEnum):
    PROHIBITED = auto()
    SCAM = auto()
    OFFENSIVE = auto()
    OTHER = auto()


class ReportStatus(StrEnum):
    OPEN = auto()
    RESOLVED = auto()


class ModerationActionKind(StrEnum):
    APPROVE = auto()
    SEND_BACK = auto()
    DISMISS = auto()
    REMOVE = auto()
    BAN = auto()
    LIFT_BAN = auto()


class Report(Entity):
    __tablename__ = "reports"
    __table_args__ = (
        Index(
            "uq_reports_open",
            "target_id",
            "reporter_id",
            unique=True,
            postgresql_where=text("status = 'open'"),
        ),
        CheckConstraint("(status = 'resolved') = (resolved_at IS NOT NULL)", name="resolution_time"),
    )

    reporter_id: Mapped[UserId] = mapped_column(index=True)
    target_type: Mapped[ReportTargetType]
    target_id: Mapped[UUID]
    # The listing's owner, the message's sender, or the reported user.
    target_user_id: Mapped[UserId] = mapped_column(index=True)
    reason: Mapped[ReportReason]
    note: Mapped[str | None]
    # The target when it was reported: a title and description, a display name and area, or a message's body.
    snapshot_title: Mapped[str | None]
    snapshot_text: Mapped[str | None]
    status: Mapped[ReportStatus] = mapped_column(default=ReportStatus.OPEN)
    created_at: Mapped[CreationTime]
    resolved_at: Mapped[datetime | None]


class ReportPhoto(Base):
    """A photo of a report's snapshot. The reference keeps the file for as long as the snapshot."""

    __tablename__ = "report_photos"

    report_id: Mapped[UUID] = mapped_column(ForeignKey("reports.id", ondelete="CASCADE"), primary_key=True)
    position: Mapped[int] = mapped_column(primary_key=True)
    media_id: Mapped[UUID] = mapped_column(ForeignKey("media.id"), index=True)


class ModerationAction(Entity):
    """An entry of the moderation history. It holds ids and codes only, so it can outlive the content."""

    __tablename__ = "moderation_actions"

    moderator_id: Mapped[UserId] = mapped_column(index=True)
    kind: Mapped[ModerationActionKind]
    reason: Mapped[ModerationReason | None]
    target_type: Mapped[ReportTargetType]
    target_id: Mapped[UUID]
    target_user_id: Mapped[UserId] = mapped_column(index=True)
    # The queue item that the moderator saw: a version of the listing, or a report (which is erased later).
    listing_version: Mapped[int | None]
    report_id: Mapped[UUID | None]
    # Set on a ban once it is lifted.
    lifted_by_id: Mapped[UserId | None]
    created_at: Mapped[CreationTime] = mapped_column(index=True)
