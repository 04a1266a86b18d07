from datetime import timedelta

from komshu.core.context import AppContext
from komshu.core.jobs import JobRegistry
from komshu.listings.job_types import MODERATE_LISTING_JOB, ListingVersionPayload
from komshu.moderation import automatic_review, queue_summary, reports

RETRY_INTERVAL = timedelta(minutes=10)

jobs = JobRegistry()
jobs.include(queue_summary.jobs)


@jobs.handle(MODERATE_LISTING_JOB)
async def moderate_listing(context: AppContext, payload: ListingVersionPayload) -> None:
    await automatic_review.review_listing(context, listing_id=payload.listing_id, version=payload.version)


@jobs.repeat(RETRY_INTERVAL)
async def retry_pending_listings(context: AppContext) -> None:
    async with context.database.begin_transaction() as db_session:
        await automatic_review.flag_overdue_listings(db_session)
    async with context.database.begin_transaction() as db_session:
        await automatic_review.enqueue_pending_listings(db_session)


@jobs.repeat(timedelta(hours=1))
async def delete_expired_reports(context: AppContext) -> None:
    async with context.database.begin_transaction() as db_session:
        await reports.delete_expired_reports(db_session)
