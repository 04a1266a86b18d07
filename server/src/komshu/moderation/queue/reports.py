"""The tab of open reports, grouped by target."""

from collections import defaultdict
from functools import cache
from uuid import UUID

from sqlalchemy import Select, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.core.pagination import Page, get_page_offset, paginate_by_parameter
from komshu.core.statements import ANY_OF_IDS, VIEWER_ID
from komshu.models.moderation import Report, ReportPhoto
from komshu.moderation.linked_accounts import select_linked_account_ids
from komshu.moderation.queue.details import PhotosById, get_queue_users, group_photos
from komshu.moderation.reports import IS_OPEN
from komshu.moderation.schemas import (
    QueueContent,
    QueueReport,
    ReportGroup,
    ReportPublic,
)
from komshu.users.schemas import UserSummary
from komshu.users.service import get_user_summaries

MAX_REPORTS_PER_GROUP = 10

IS_QUEUED_REPORT = and_(IS_OPEN, Report.target_user_id.not_in(select_linked_account_ids(VIEWER_ID)))
SELECT_PHOTOS = (
    select(ReportPhoto.report_id, ReportPhoto.media_id)
    .where(ReportPhoto.report_id == ANY_OF_IDS)
    .order_by(ReportPhoto.position)
)


async def list_report_groups(db_session: AsyncSession, *, moderator_id: UUID, page: int) -> Page[ReportGroup]:
    parameters = {"viewer_id": moderator_id, "offset": get_page_offset(page)}
    rows = (await db_session.execute(select_grouped_reports(), parameters)).all()
    reports = [report for report, _ in rows]
    report_counts = {report.target_id: report_count for report, report_count in rows}
    target_users = await get_queue_users(db_session, [report.target_user_id for report in reports])
    reporters = await get_user_summaries(db_session, [report.reporter_id for report in reports])
    photos = await group_photos(db_session, SELECT_PHOTOS, parent_ids=[report.id for report in reports])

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


@cache
def select_grouped_reports() -> Select[Report, int]:
    """Select, oldest first, the first reports of each target on the page, with the target's report count."""
    target_ids = (
        select(Report.target_id)
        .where(IS_QUEUED_REPORT)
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
        .where(IS_OPEN, Report.target_id.in_(paginate_by_parameter(target_ids)))
        .subquery()
    )
    return (
        select(Report, numbered_reports.c.report_count)
        .join(numbered_reports, numbered_reports.c.id == Report.id)
        .where(numbered_reports.c.row_number <= MAX_REPORTS_PER_GROUP)
        .order_by(Report.created_at, Report.target_id, Report.id)
    )
