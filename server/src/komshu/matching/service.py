"""What other domains call, inside their transaction, to start the matching work for a listing."""

from uuid import UUID

from pydantic import BaseModel
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.core.jobs import JobType, enqueue_job


class ListingPayload(BaseModel):
    listing_id: UUID


SEND_SEARCH_ALERTS_JOB = JobType("send_search_alerts", ListingPayload, concurrency_limit=2)
NOTIFY_NEW_MATCHES_JOB = JobType("notify_new_matches", ListingPayload)


async def announce_approved_listing(db_session: AsyncSession, *, listing_id: UUID) -> None:
    await enqueue_job(db_session, SEND_SEARCH_ALERTS_JOB, ListingPayload(listing_id=listing_id))
    await enqueue_match_check(db_session, listing_id=listing_id)


async def enqueue_match_check(db_session: AsyncSession, *, listing_id: UUID) -> None:
    # A job runs after the commit, so of two concurrent favorites the later one's job sees both.
    await enqueue_job(db_session, NOTIFY_NEW_MATCHES_JOB, ListingPayload(listing_id=listing_id))
