from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.models.listings import Listing
from komshu.models.moderation import Report
from komshu.moderation.queue.listings import IS_FLAGGED, select_queued_listings
from komshu.moderation.queue.reports import IS_QUEUED_REPORT
from komshu.moderation.schemas import (
    QueueCounts,
)


async def count_queue_items(db_session: AsyncSession, *, moderator_id: UUID) -> QueueCounts:
    report_count = select(func.count(Report.target_id.distinct())).where(IS_QUEUED_REPORT)
    flagged_listings = select_queued_listings(IS_FLAGGED, moderator_id=moderator_id)
    flagged_count = flagged_listings.with_only_columns(func.count(Listing.id))
    result = await db_session.execute(
        select(report_count.label("report_count"), flagged_count.label("flagged_count")),
        {"viewer_id": moderator_id},
    )
    return QueueCounts.model_validate(result.one())
