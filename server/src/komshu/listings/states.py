"""The listing state machine. Every status change goes through `apply_transition`."""

from enum import StrEnum, auto

from sqlalchemy.ext.asyncio import AsyncSession

from komshu.core.events import EventType, publish_event
from komshu.core.jobs import enqueue_job
from komshu.listings.errors import InvalidListingStatusError
from komshu.listings.job_types import ANNOUNCE_LISTING_JOB, ListingPayload
from komshu.models.enums import ListingStatus as Status
from komshu.models.listings import Listing


class ListingTransition(StrEnum):
    EDIT = auto()
    APPROVE = auto()
    APPROVE_AS_PAUSED = auto()
    REJECT = auto()
    PAUSE = auto()
    RESUME = auto()
    RESERVE = auto()
    RELEASE = auto()
    COMPLETE = auto()
    REMOVE = auto()


# Each transition's source statuses and its target status.
TRANSITIONS: dict[ListingTransition, tuple[set[Status], Status]] = {
    ListingTransition.EDIT: (
        {Status.PENDING_REVIEW, Status.ACTIVE, Status.PAUSED, Status.REJECTED},
        Status.PENDING_REVIEW,
    ),
    ListingTransition.APPROVE: ({Status.PENDING_REVIEW, Status.REJECTED}, Status.ACTIVE),
    ListingTransition.APPROVE_AS_PAUSED: ({Status.PENDING_REVIEW, Status.REJECTED}, Status.PAUSED),
    ListingTransition.REJECT: ({Status.PENDING_REVIEW, Status.REJECTED}, Status.REJECTED),
    ListingTransition.PAUSE: ({Status.ACTIVE}, Status.PAUSED),
    ListingTransition.RESUME: ({Status.PAUSED}, Status.ACTIVE),
    ListingTransition.RESERVE: ({Status.ACTIVE}, Status.RESERVED),
    ListingTransition.RELEASE: ({Status.RESERVED}, Status.ACTIVE),
    ListingTransition.COMPLETE: ({Status.RESERVED}, Status.COMPLETED),
    ListingTransition.REMOVE: (set(Status), Status.REMOVED),
}


def require_transition(listing: Listing, transition: ListingTransition) -> None:
    source_statuses, _ = TRANSITIONS[transition]
    if listing.status not in source_statuses:
        raise InvalidListingStatusError(
            f"listing_id={listing.id} has status={listing.status}; "
            f"transition={transition} expects one of {', '.join(sorted(source_statuses))}"
        )


def apply_transition(db_session: AsyncSession, listing: Listing, transition: ListingTransition) -> None:
    """Change the status of a locked listing, and tell its owner's devices."""
    require_transition(listing, transition)
    _, listing.status = TRANSITIONS[transition]
    publish_listing_change(db_session, listing)
    if listing.status is Status.ACTIVE:
        # A job, because this transaction may go on to pause or remove the listing.
        enqueue_job(db_session, ANNOUNCE_LISTING_JOB, ListingPayload(listing_id=listing.id))


def publish_listing_change(db_session: AsyncSession, listing: Listing) -> None:
    publish_event(
        db_session, EventType.LISTING_STATUS, resource_id=listing.id, recipient_ids=[listing.owner_id]
    )
