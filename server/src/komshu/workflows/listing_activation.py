"""What follows whenever a listing becomes active: by approval, resumption, release or a lifted ban."""

from komshu.core.context import AppContext
from komshu.core.jobs import JobRegistry
from komshu.listings.job_types import ANNOUNCE_LISTING_JOB, ListingPayload
from komshu.matching.matches import notify_about_new_matches
from komshu.matching.search_alerts import send_search_alerts
from komshu.offers.availability import announce_availability, publish_pending_offers

# Each step is idempotent. They run in separate transactions, because they lock different tables.
STEPS = (publish_pending_offers, announce_availability, notify_about_new_matches, send_search_alerts)

jobs = JobRegistry()


@jobs.handle(ANNOUNCE_LISTING_JOB)
async def announce_active_listing(context: AppContext, payload: ListingPayload) -> None:
    for run_step in STEPS:
        async with context.database.begin_transaction() as db_session:
            await run_step(db_session, listing_id=payload.listing_id)
