"""Reads the three tabs of the admin queue. Moderators never see the items about their own content."""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.core.pagination import Page, paginate
from komshu.media.urls import build_media_url, build_thumbnail_url
from komshu.models.enums import ListingStatus, UserStatus
from komshu.models.listings import Listing, ListingPhoto
from komshu.models.moderation import ModerationAction, ModerationActionKind, Report, ReportPhoto
from komshu.models.users import User
from komshu.moderation.linked_accounts import select_linked_account_ids
from komshu.moderation.reports import IS_OPEN
from komshu.moderation.schemas import (
    QueueContent,
    QueueCounts,
    QueueListing,
    QueuePhoto,
    QueueReport,
    QueueUser,
    ReportGroup,
    ReportPublic,
)
from komshu.users.schemas import UserSummary
from komshu.users.service import get_user_summaries

PhotosById = defaultdict[UUID, list[QueuePhoto]]

MAX_REPORTS_PER_GROUP = 10

IS_FLAGGED = Listing.flag_cause.is_not(None)
IS_AUTOMATICALLY_REJECTED = and_(
    Listing.status == ListingStatus.REJECTED, ~IS_FLAGGED, ~Listing.is_rejected_by_moderator
)


def select_queued_listings(condition: ColumnElement[bool], *, moderator_id: UUID) -> Select[Listing]:
    # A banned owner's listings are hidden anyway. They return to the queue if the ban is lifted.
    return (
        select(Listing)
        .join(User)
        .where(condition, User.status == UserStatus.ACTIVE, Listing.owner_id != moderator_id)
    )


def is_queued_report(moderator_id: UUID) -> ColumnElement[bool]:
    return and_(IS_OPEN, Report.target_user_id.not_in(select_linked_account_ids(moderator_id)))


async def count_queue_items(db_session: AsyncSession, *, moderator_id: UUID) -> QueueCounts:
    report_count = select(func.count(Report.target_id.distinct())).where(is_queued_report(moderator_id))
    flagged_listings = select_queued_listings(IS_FLAGGED, moderator_id=moderator_id)
    flagged_count = flagged_listings.with_only_columns(func.count(Listing.id))
    result = await db_session.execute(
        select(report_count.label("report_count"), flagged_count.label("flagged_count"))
    )
    return QueueCounts.model_validate(result.one())


async def list_flagged_listings(
    db_session: AsyncSession, *, moderator_id: UUID, page: int
) -> Page[QueueListing]:
    listings = select_queued_listings(IS_FLAGGED, moderator_id=moderator_id)
    oldest_first = listings.order_by(Listing.flagged_at, Listing.id)
    return await load_listing_page(db_session, paginate(oldest_first, page))


async def list_rejected_listings(
    db_session: AsyncSession, *, moderator_id: UUID, page: int
) -> Page[QueueListing]:
    listings = select_queued_listings(IS_AUTOMATICALLY_REJECTED, moderator_id=moderator_id)
    newest_first = listings.order_by(Listing.updated_at.desc(), Listing.id)
    return await load_listing_page(db_session, paginate(newest_first, page))


async def load_listing_page(db_session: AsyncSession, statement: Select[Listing]) -> Page[QueueListing]:
    listings = (await db_session.scalars(statement)).all()
    owners = await get_queue_users(db_session, [listing.owner_id for listing in listings])
    photos = await group_photos(
        db_session,
        select(ListingPhoto.listing_id, ListingPhoto.media_id)
        .where(ListingPhoto.listing_id.in_([listing.id for listing in listings]))
        .order_by(ListingPhoto.position),
    )
    return Page[QueueListing].from_items(
        [
            QueueListing(
                id=listing.id,
                version=listing.version,
                content=QueueContent(
                    title=listing.title, text=listing.description, photos=photos[listing.id]
                ),
                owner=owners[listing.owner_id],
                flag_cause=listing.flag_cause,
                moderation_reason=listing.moderation_reason,
                queued_at=listing.flagged_at or listing.updated_at,
            )
            for listing in listings
        ]
    )


async def list_report_groups(db_session: AsyncSession, *, moderator_id: UUID, page: int) -> Page[ReportGroup]:
    rows = (await db_session.execute(select_grouped_reports(moderator_id=moderator_id, page=page))).all()
    reports = [report for report, _ in rows]
    report_counts = {report.target_id: report_count for report, report_count in rows}
    target_users = await get_queue_users(db_session, [report.target_user_id for report in reports])
    reporters = await get_user_summaries(db_session, [report.reporter_id for report in reports])
    photos = await group_photos(
        db_session,
        select(ReportPhoto.report_id, ReportPhoto.media_id)
        .where(ReportPhoto.report_id.in_([report.id for report in reports]))
        .order_by(ReportPhoto.position),
    )

    reports_by_target = defaultdict(list)
    for report in reports:
        reports_by_target[report.target_id].append(report)
    return Page[ReportGroup].from_items(
        [
            ReportGroup(
                target_type=group[0].target_type,
                target_id=target_id,
                target_user=target_users[group[0].target_user_id],
                report_count=report_counts[target_id],
                reports=[build_queue_report(report, reporters[report.reporter_id]) for report in group],
                last_report_id=group[-1].id,
                snapshots=list_distinct_snapshots(group, photos),
                queued_at=group[0].created_at,
            )
            for target_id, group in reports_by_target.items()
        ]
    )


def build_queue_report(report: Report, reporter: UserSummary) -> QueueReport:
    return QueueReport(**dict(ReportPublic.model_validate(report)), reporter=reporter)


def list_distinct_snapshots(reports: list[Report], photos: PhotosById) -> list[QueueContent]:
    snapshots: list[QueueContent] = []
    for report in reports:
        snapshot = QueueContent(
            title=report.snapshot_title, text=report.snapshot_text, photos=photos[report.id]
        )
        if snapshot not in snapshots:
            snapshots.append(snapshot)
    return snapshots


def select_grouped_reports(*, moderator_id: UUID, page: int) -> Select[Report, int]:
    """Select, oldest first, the first reports of each target on the page, with the target's report count."""
    target_ids = (
        select(Report.target_id)
        .where(is_queued_report(moderator_id))
        .group_by(Report.target_id)
        .order_by(func.min(Report.created_at), Report.target_id)
    )
    numbered_reports = (
        select(
            Report.id,
            func.row_number()
            .over(partition_by=Report.target_id, order_by=[Report.created_at, Report.id])
            .label("row_number"),
            func.count().over(partition_by=Report.target_id).label("report_count"),
        )
        .where(IS_OPEN, Report.target_id.in_(paginate(target_ids, page)))
        .subquery()
    )
    return (
        select(Report, numbered_reports.c.report_count)
        .join(numbered_reports, numbered_reports.c.id == Report.id)
        .where(numbered_reports.c.row_number <= MAX_REPORTS_PER_GROUP)
        .order_by(Report.created_at, Report.target_id, Report.id)
    )


async def get_queue_users(db_session: AsyncSession, user_ids: Collection[UUID]) -> dict[UUID, QueueUser]:
    removal_count = select(func.count()).where(
        ModerationAction.target_user_id == User.id, ModerationAction.kind == ModerationActionKind.REMOVE
    )
    rows = await db_session.execute(
        select(User, removal_count.scalar_subquery()).where(User.id.in_(user_ids))
    )
    return {
        user.id: QueueUser(
            **dict(UserSummary.model_validate(user)),
            is_banned=user.ban_reason is not None,
            removal_count=count,
        )
        for user, count in rows
    }


async def group_photos(db_session: AsyncSession, statement: Select[UUID, UUID]) -> PhotosById:
    """Run a statement that selects (parent id, media id) pairs, and return the photos by parent id."""
    photos: PhotosById = defaultdict(list)
    for parent_id, media_id in await db_session.execute(statement):
        photos[parent_id].append(
            QueuePhoto(url=build_media_url(media_id), thumbnail_url=build_thumbnail_url(media_id))
        )
    return photos
