"""Creates and resolves reports, and deletes them with their snapshots 30 days after resolution."""

from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import bindparam, delete, exists, select, tuple_, update
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.core.clock import get_current_time
from komshu.core.statements import USER_ID
from komshu.media.service import delete_if_unreferenced
from komshu.models.media import Media
from komshu.models.moderation import Report, ReportPhoto, ReportStatus
from komshu.moderation.schemas import ReportCreate
from komshu.moderation.snapshots import capture_snapshot
from komshu.users.errors import CannotTargetSelfError
from komshu.users.service import lock_users, require_active

RESOLVED_REPORT_RETENTION = timedelta(days=30)

IS_OPEN = Report.status == ReportStatus.OPEN
SELECT_HAS_OPEN_REPORTS = select(exists().where(IS_OPEN, Report.target_user_id == USER_ID))
RESOLVE_REPORTS = (
    update(Report)
    .where(IS_OPEN, Report.target_id == bindparam("reported_id"))
    .values(status=ReportStatus.RESOLVED, resolved_at=bindparam("now"))
    # SQLAlchemy would update loaded reports without the parameters' values.
    .execution_options(synchronize_session=False)
)


async def create_report(db_session: AsyncSession, *, reporter_id: UUID, body: ReportCreate) -> Report:
    """File a report, or return the reporter's open report about the same target."""
    capture_target = partial(
        capture_snapshot, target_type=body.target_type, target_id=body.target_id, reporter_id=reporter_id
    )
    author_id = (await capture_target(db_session)).author_id
    if author_id == reporter_id:
        raise CannotTargetSelfError(f"target_id={body.target_id} belongs to the caller")
    users = await lock_users(db_session, reporter_id, author_id)
    require_active(users[reporter_id])

    earlier_report = await db_session.scalar(
        select(Report).where(IS_OPEN, Report.target_id == body.target_id, Report.reporter_id == reporter_id)
    )
    if earlier_report:
        return earlier_report

    # Captured again under the author's lock, which keeps an edit or deletion from releasing the photos.
    snapshot = await capture_target(db_session)
    report = Report(
        reporter_id=reporter_id,
        target_type=body.target_type,
        target_id=body.target_id,
        target_user_id=author_id,
        reason=body.reason,
        note=body.note or None,
        snapshot_title=snapshot.title,
        snapshot_text=snapshot.text,
    )
    db_session.add(report)
    await db_session.flush()
    db_session.add_all(
        ReportPhoto(report_id=report.id, position=position, media_id=media_id)
        for position, media_id in enumerate(snapshot.photo_ids)
    )
    return report


async def has_open_reports(db_session: AsyncSession, *, user_id: UUID) -> bool:
    return bool(await db_session.scalar(SELECT_HAS_OPEN_REPORTS, {"user_id": user_id}))


async def resolve_reports(db_session: AsyncSession, *, target_id: UUID) -> None:
    """The caller has locked the reported user, whose lock guards their reports."""
    await db_session.execute(RESOLVE_REPORTS, {"reported_id": target_id, "now": get_current_time()})


async def resolve_reports_up_to(db_session: AsyncSession, *, report: Report) -> None:
    """Like `resolve_reports`, for `report` and the earlier reports about its target."""
    is_not_later = tuple_(Report.created_at, Report.id) <= (report.created_at, report.id)
    parameters = {"reported_id": report.target_id, "now": get_current_time()}
    await db_session.execute(RESOLVE_REPORTS.where(is_not_later), parameters)


async def delete_expired_reports(db_session: AsyncSession) -> None:
    is_expired = Report.resolved_at <= get_current_time() - RESOLVED_REPORT_RETENTION
    photo_ids = list(await db_session.scalars(select(ReportPhoto.media_id).join(Report).where(is_expired)))
    await db_session.execute(delete(Report).where(is_expired))
    await delete_if_unreferenced(db_session, Media.id.in_(photo_ids))
