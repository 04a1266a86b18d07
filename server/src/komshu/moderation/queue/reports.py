"""The tab of open reports, grouped by target."""

from collections import defaultdict
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from komshu.core.pagination import Page, get_page_offset, paginate_by_parameter
from komshu.core.statements import VIEWER_ID
from komshu.models.moderation import Report, ReportPhoto
from komshu.models.users import User
from komshu.moderation.linked_accounts import select_linked_account_ids
from komshu.moderation.queue.details import REMOVAL_COUNT, build_queue_photos, build_queue_user
from komshu.moderation.reports import IS_OPEN
from komshu.moderation.schemas import QueueContent, QueueReport, ReportGroup, ReportPublic
from komshu.users.schemas import UserSummary

ReportRow = Row[*tuple[Any, ...]]

MAX_REPORTS_PER_GROUP = 10

Reporter = aliased(User, name="reporter")
IS_QUEUED_REPORT = and_(IS_OPEN, Report.target_user_id.not_in(select_linked_account_ids(VIEWER_ID)))
PHOTO_IDS = func.array(
    select(ReportPhoto.media_id)
    .where(ReportPhoto.report_id == Report.id)
    .order_by(ReportPhoto.position)
    .scalar_subquery()
).label("photo_ids")


async def list_report_groups(db_session: AsyncSession, *, moderator_id: UUID, page: int) -> Page[ReportGroup]:
    parameters = {"viewer_id": moderator_id, "offset": get_page_offset(page)}
    rows_by_target = defaultdict(list)
    for row in await db_session.execute(select_grouped_reports(), parameters):
        rows_by_target[row.Report.target_id].append(row)
    return Page[ReportGroup].from_items([build_report_group(rows) for rows in rows_by_target.values()])


def build_report_group(rows: list[ReportRow]) -> ReportGroup:
    first_row = rows[0]
    return ReportGroup(
        target_type=first_row.Report.target_type,
        target_id=first_row.Report.target_id,
        target_user=build_queue_user(first_row.User, removal_count=first_row.removal_count),
        report_count=first_row.report_count,
        reports=[build_queue_report(row.Report, reporter=row.reporter) for row in rows],
        last_report_id=rows[-1].Report.id,
        snapshots=list_distinct_snapshots(rows),
        queued_at=first_row.Report.created_at,
    )


def build_queue_report(report: Report, *, reporter: User) -> QueueReport:
    return QueueReport(
        **dict(ReportPublic.model_validate(report)), reporter=UserSummary.model_validate(reporter)
    )


def list_distinct_snapshots(rows: list[ReportRow]) -> list[QueueContent]:
    snapshots: list[QueueContent] = []
    for row in rows:
        snapshot = QueueContent(
            title=row.Report.snapshot_title,
            text=row.Report.snapshot_text,
            photos=build_queue_photos(row.photo_ids),
        )
        if snapshot not in snapshots:
            snapshots.append(snapshot)
    return snapshots


@cache
def select_grouped_reports() -> Select[*tuple[Any, ...]]:
    """Select, oldest first, the first reports of each target on the page. `User` is the reported user."""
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
        select(Report, User, Reporter, numbered_reports.c.report_count, REMOVAL_COUNT, PHOTO_IDS)
        .join_from(Report, numbered_reports, numbered_reports.c.id == Report.id)
        .join(User, User.id == Report.target_user_id)
        .join(Reporter, Reporter.id == Report.reporter_id)
        .where(numbered_reports.c.row_number <= MAX_REPORTS_PER_GROUP)
        .order_by(Report.created_at, Report.target_id, Report.id)
    )
