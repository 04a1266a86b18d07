from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from komshu.models.base import Base, CreationTime, Entity, UserId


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


class Report(Entity):
    __tablename__ = "reports"

    reporter_id: Mapped[UserId] = mapped_column(index=True)
    target_type: Mapped[ReportTargetType]
    target_id: Mapped[UUID]
    target_user_id: Mapped[UserId] = mapped_column(index=True)
    reason: Mapped[ReportReason]
    note: Mapped[str | None]
    status: Mapped[ReportStatus] = mapped_column(default=ReportStatus.OPEN)
    created_at: Mapped[CreationTime]


class ReportPhoto(Base):
    """A photo of a report's snapshot. The reference keeps the file for as long as the snapshot."""

    __tablename__ = "report_photos"

    report_id: Mapped[UUID] = mapped_column(ForeignKey("reports.id"), primary_key=True)
    position: Mapped[int] = mapped_column(primary_key=True)
    media_id: Mapped[UUID] = mapped_column(ForeignKey("media.id"), index=True)
