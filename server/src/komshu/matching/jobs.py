from komshu.core.context import AppContext
from komshu.core.jobs import JobRegistry
from komshu.matching import matches, search_alerts
from komshu.matching.service import NOTIFY_NEW_MATCHES_JOB, SEND_SEARCH_ALERTS_JOB, ListingPayload

jobs = JobRegistry()


@jobs.handle(SEND_SEARCH_ALERTS_JOB)
async def send_search_alerts(context: AppContext, payload: ListingPayload) -> None:
    async with context.database.begin_transaction() as db_session:
        await search_alerts.send_search_alerts(db_session, listing_id=payload.listing_id)


@jobs.handle(NOTIFY_NEW_MATCHES_JOB)
async def notify_about_new_matches(context: AppContext, payload: ListingPayload) -> None:
    async with context.database.begin_transaction() as db_session:
        await matches.notify_about_new_matches(db_session, listing_id=payload.listing_id)
