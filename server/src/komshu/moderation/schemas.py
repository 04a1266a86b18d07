from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from komshu.core.schemas import ApiModel, RequestModel, Text
from komshu.models.enums import FlagCause, ModerationReason
from komshu.models.moderation import ModerationActionKind, ReportReason, ReportStatus, ReportTargetType
from komshu.users.schemas import UserSummary

ListingVersion = Annotated[int, Field(ge=1, le=2**31 - 1, description="The version that the moderator saw.")]


class ReportCreate(RequestModel):
    target_type: ReportTargetType
    target_id: UUID
    reason: ReportReason
    note: Annotated[Text, Field(max_length=500)] | None = None


class ReportPublic(ApiModel):
    id: UUID
    target_type: ReportTargetType
    target_id: UUID
    reason: ReportReason
    note: str | None
    status: ReportStatus
    created_at: datetime


class ListingApproval(RequestModel):
    action: Literal[ModerationActionKind.APPROVE]
    version: ListingVersion


class ListingSanction(RequestModel):
    action: Literal[ModerationActionKind.SEND_BACK, ModerationActionKind.REMOVE, ModerationActionKind.BAN]
    version: ListingVersion
    reason: ModerationReason


class ReportDismissal(RequestModel):
    action: Literal[ModerationActionKind.DISMISS]


class ReportSanction(RequestModel):
    action: Literal[ModerationActionKind.REMOVE, ModerationActionKind.BAN]
    reason: ModerationReason


ListingDecision = ListingApproval | ListingSanction
ReportDecision = ReportDismissal | ReportSanction


class QueueCounts(ApiModel):
    report_count: int = Field(description="The number of reported targets.")
    flagged_count: int


class QueueUser(UserSummary):
    is_banned: bool
    removal_count: int = Field(description="How often a moderator has removed this user's content.")


class QueuePhoto(ApiModel):
    url: str
    thumbnail_url: str | None


class QueueContent(ApiModel):
    """A listing's title and description, a user's name and area, or a message's body, with the photos."""

    title: str | None
    text: str | None
    photos: list[QueuePhoto]


class QueueListing(ApiModel):
    id: UUID
    version: int
    content: QueueContent
    owner: QueueUser
    flag_cause: FlagCause | None = Field(description="Null for a rejection that is not appealed.")
    moderation_reason: ModerationReason | None
    queued_at: datetime


class QueueReport(ReportPublic):
    reporter: UserSummary


class ReportGroup(ApiModel):
    """The open reports about one target."""

    target_type: ReportTargetType
    target_id: UUID
    target_user: QueueUser
    report_count: int
    reports: list[QueueReport] = Field(description="The oldest reports, oldest first.")
    last_report_id: UUID = Field(description="The last of `reports`, to which a decision is addressed.")
    snapshots: list[QueueContent] = Field(description="The distinct snapshots of `reports`.")
    queued_at: datetime


class ModerationActionPublic(ApiModel):
    id: UUID
    kind: ModerationActionKind
    reason: ModerationReason | None
    moderator: UserSummary
    target_type: ReportTargetType
    target_user: UserSummary
    listing_title: str | None
    can_lift_ban: bool
    created_at: datetime
