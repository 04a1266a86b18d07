from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.core.clock import get_current_time
from komshu.core.jobs import enqueue_job
from komshu.core.locks import lock_by_ids, lock_rows
from komshu.core.statements import LISTING_ID, USER_ID
from komshu.core.text_folding import build_search_text
from komshu.listings.errors import DailyLimitReachedError, ListingNotFoundError
from komshu.listings.job_types import MODERATE_LISTING_JOB, ListingVersionPayload
from komshu.listings.queries import get_photo_ids
from komshu.listings.schemas import ListingCreate, ListingUpdate
from komshu.listings.states import (
    ListingTransition,
    apply_transition,
    require_transition,
)
from komshu.media.service import resolve_media_urls
from komshu.models.enums import FlagCause, ListingMode, ListingStatus, MediaPurpose
from komshu.models.listings import Listing, ListingPhoto
from komshu.models.users import User
from komshu.users.service import lock_acting_user, require_profile

DAILY_LISTING_LIMIT = 30

IS_OWNED = Listing.owner_id == USER_ID
SELECT_BY_CLIENT_ID = select(Listing).where(IS_OWNED, Listing.client_id == bindparam("client_id"))
COUNT_RECENT = select(func.count()).where(IS_OWNED, Listing.created_at > bindparam("cutoff_time"))
DELETE_PHOTOS = (
    delete(ListingPhoto)
    .where(ListingPhoto.listing_id == LISTING_ID)
    # The session holds no photo rows of the listing, so there is nothing to synchronize.
    .execution_options(synchronize_session=False)
)


async def lock_listing(db_session: AsyncSession, *, listing_id: UUID) -> Listing:
    listings = await lock_by_ids(db_session, Listing, [listing_id])
    if listing_id not in listings:
        raise ListingNotFoundError(f"listing_id={listing_id} does not exist")
    return listings[listing_id]


async def get_own_listing(db_session: AsyncSession, *, listing_id: UUID, owner_id: UUID) -> Listing:
    listing = await db_session.get(Listing, listing_id)
    if listing is None or listing.owner_id != owner_id:
        raise ListingNotFoundError(f"listing_id={listing_id} is not a listing of the caller")
    return listing


async def lock_own_listing(db_session: AsyncSession, *, listing_id: UUID, owner_id: UUID) -> Listing:
    """Lock the owner and then their listing."""
    await lock_acting_user(db_session, user_id=owner_id)
    await get_own_listing(db_session, listing_id=listing_id, owner_id=owner_id)
    return await lock_listing(db_session, listing_id=listing_id)


async def create_listing(db_session: AsyncSession, *, owner_id: UUID, body: ListingCreate) -> Listing:
    owner = await lock_acting_user(db_session, user_id=owner_id)
    require_profile(owner)
    existing_listing = await db_session.scalar(
        SELECT_BY_CLIENT_ID, {"user_id": owner_id, "client_id": body.client_id}
    )
    if existing_listing:
        return existing_listing

    await enforce_daily_limit(db_session, owner_id=owner_id)
    photo_ids = await resolve_media_urls(
        db_session, urls=body.photo_urls, owner_id=owner_id, purpose=MediaPurpose.LISTING
    )
    listing = Listing(
        **body.model_dump(by_alias=False, exclude={"photo_urls"}),
        owner_id=owner_id,
        cover_media_id=photo_ids[0],
        lat=owner.public_lat,
        lng=owner.public_lng,
        area_name=owner.area_name,
    )
    refresh_derived_fields(listing)
    db_session.add(listing)
    await db_session.flush()
    add_photos(db_session, listing=listing, photo_ids=photo_ids)
    enqueue_moderation(db_session, listing=listing)
    return listing


async def enforce_daily_limit(db_session: AsyncSession, *, owner_id: UUID) -> None:
    # Removed listings keep their rows, so deleting does not free up the limit.
    cutoff_time = get_current_time() - timedelta(hours=24)
    recent_count = await db_session.scalar(COUNT_RECENT, {"user_id": owner_id, "cutoff_time": cutoff_time})
    if recent_count and recent_count >= DAILY_LISTING_LIMIT:
        raise DailyLimitReachedError(
            f"user_id={owner_id} created {DAILY_LISTING_LIMIT} listings within 24 hours"
        )


def refresh_derived_fields(listing: Listing) -> None:
    listing.search_text = build_search_text(f"{listing.title} {listing.description}")
    if listing.mode is ListingMode.DONATION:
        listing.desired_categories = []


async def replace_photos(db_session: AsyncSession, *, listing: Listing, photo_ids: list[UUID]) -> None:
    await db_session.execute(DELETE_PHOTOS, {"listing_id": listing.id})
    add_photos(db_session, listing=listing, photo_ids=photo_ids)
    listing.cover_media_id = photo_ids[0] if photo_ids else None


def add_photos(db_session: AsyncSession, *, listing: Listing, photo_ids: list[UUID]) -> None:
    db_session.add_all(
        ListingPhoto(listing_id=listing.id, position=position, media_id=media_id)
        for position, media_id in enumerate(photo_ids)
    )


def enqueue_moderation(db_session: AsyncSession, *, listing: Listing) -> None:
    enqueue_job(
        db_session,
        MODERATE_LISTING_JOB,
        ListingVersionPayload(listing_id=listing.id, version=listing.version),
        dedupe_key=f"moderate_listing:{listing.id}:{listing.version}",
    )


async def apply_listing_update(db_session: AsyncSession, *, listing: Listing, update: ListingUpdate) -> bool:
    """Edit a locked listing, and return whether the item as neighbors see it has changed."""
    require_transition(listing, ListingTransition.EDIT)
    previous_title = listing.title
    changed_fields = set()
    for name, value in update.model_dump(by_alias=False, exclude_none=True, exclude={"photo_urls"}).items():
        if getattr(listing, name) != value:
            setattr(listing, name, value)
            changed_fields.add(name)
    refresh_derived_fields(listing)

    if update.photo_urls:
        photo_ids = await resolve_media_urls(
            db_session, urls=update.photo_urls, owner_id=listing.owner_id, purpose=MediaPurpose.LISTING
        )
        if photo_ids != await get_photo_ids(db_session, listing_id=listing.id):
            await replace_photos(db_session, listing=listing, photo_ids=photo_ids)
            changed_fields.add("photos")

    if changed_fields <= {"desired_categories"}:
        return False
    listing.version += 1
    if changed_fields & {"title", "description", "photos"}:
        resubmit_listing(db_session, listing=listing, previous_title=previous_title)
    # A running moderation job applies to the previous version only, so any edit needs a new job.
    if listing.status is ListingStatus.PENDING_REVIEW and listing.flag_cause in (None, FlagCause.OVERDUE):
        enqueue_moderation(db_session, listing=listing)
    return True


def resubmit_listing(db_session: AsyncSession, *, listing: Listing, previous_title: str) -> None:
    if listing.status in (ListingStatus.ACTIVE, ListingStatus.PAUSED):
        listing.approved_title = previous_title
        listing.is_paused_after_approval = listing.status is ListingStatus.PAUSED
    if not listing.is_waiting_for_moderator:
        listing.moderation_reason = None
        listing.submitted_at = get_current_time()
    listing.is_rejected_by_moderator = False
    apply_transition(db_session, listing, ListingTransition.EDIT)


async def pause_listing(db_session: AsyncSession, *, listing_id: UUID, owner_id: UUID) -> None:
    listing = await lock_own_listing(db_session, listing_id=listing_id, owner_id=owner_id)
    if listing.status is not ListingStatus.PAUSED:
        apply_transition(db_session, listing, ListingTransition.PAUSE)


async def resume_listing(db_session: AsyncSession, *, listing_id: UUID, owner_id: UUID) -> None:
    listing = await lock_own_listing(db_session, listing_id=listing_id, owner_id=owner_id)
    if listing.status is not ListingStatus.ACTIVE:
        apply_transition(db_session, listing, ListingTransition.RESUME)


async def mark_removed(db_session: AsyncSession, *, listing: Listing) -> None:
    """Remove a locked listing and release its photos to the clean-up job. The caller closes its offers."""
    listing.flag_cause = listing.flagged_at = None
    await replace_photos(db_session, listing=listing, photo_ids=[])
    apply_transition(db_session, listing, ListingTransition.REMOVE)


async def move_open_listings(db_session: AsyncSession, *, owner: User) -> None:
    if owner.public_point is None or owner.area_name is None:
        return
    is_open = Listing.status.not_in([ListingStatus.COMPLETED, ListingStatus.REMOVED])
    for listing in (await lock_rows(db_session, Listing, Listing.owner_id == owner.id, is_open)).values():
        listing.lat, listing.lng = owner.public_point
        listing.area_name = owner.area_name
