from komshu.core.context import AppContext
from komshu.core.jobs import JobRegistry
from komshu.listings.job_types import ListingPayload
from komshu.matching import matches

jobs = JobRegistry()


@jobs.handle(matches.NOTIFY_NEW_MATCHES_JOB)
async def notify_about_new_matches(context: AppContext, payload: ListingPayload) -> None:
    async with context.database.begin_transaction() as db_session:
        await matches.notify_about_new_matches(db_session, listing_id=payload.listing_id)
