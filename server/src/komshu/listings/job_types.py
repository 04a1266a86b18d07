"""The jobs that a listing's changes enqueue. Their handlers are in the layers above."""

from uuid import UUID

from pydantic import BaseModel

from komshu.core.jobs import JobType


class ListingPayload(BaseModel):
    listing_id: UUID


class ListingVersionPayload(ListingPayload):
    version: int


# The concurrency limit leaves the model free for AI drafts.
MODERATE_LISTING_JOB = JobType("moderate_listing", ListingVersionPayload, concurrency_limit=2)
# The concurrency limit keeps the scans of saved searches from occupying the connection pool.
ANNOUNCE_LISTING_JOB = JobType("announce_listing", ListingPayload, concurrency_limit=4)
