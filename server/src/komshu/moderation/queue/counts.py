from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.models.listings import Listing
from komshu.models.moderation import Report
from komshu.moderation.queue.listings import IS_FLAGGED, SELECT_REVIEWABLE
from komshu.moderation.queue.reports import IS_QUEUED_REPORT
from komshu.moderation.schemas import QueueCounts

SELECT_COUNTS = select(
    select(func.count(Report.target_id.distinct())).where(IS_QUEUED_REPORT).label("report_count"),
    SELECT_REVIEWABLE.where(IS_FLAGGED).with_only_columns(func.count(Listing.id)).label("flagged_count"),
)


async def count_queue_items(db_session: AsyncSession, *, moderator_id: UUID) -> QueueCounts:
    result = await db_session.execute(SELECT_COUNTS, {"viewer_id": moderator_id})
    return QueueCounts.model_validate(result.one())
