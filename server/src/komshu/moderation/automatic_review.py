"""Reviews each submitted listing: first with the contact detail rules, then with the vision model."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.core.clock import get_current_time
from komshu.core.contact_detection import find_contact_detail
from komshu.core.context import AppContext
from komshu.core.locks import lock_rows
from komshu.integrations.vision import Decision, Verdict, VisionModelUnavailableError
from komshu.listings.queries import get_photo_ids
from komshu.listings.service import enqueue_moderation
from komshu.media.storage import read_thumbnail
from komshu.models.enums import FlagCause, ListingStatus, ModerationReason
from komshu.models.listings import Listing
from komshu.moderation.verdicts import approve_listing, flag_listing, reject_listing
from komshu.users.service import lock_users

logger = logging.getLogger(__name__)

OVERDUE_AFTER = timedelta(hours=24)

# An overdue listing is in the admin queue too, and the first verdict, of model or moderator, applies.
IS_AWAITING_MODEL = and_(
    Listing.status == ListingStatus.PENDING_REVIEW,
    or_(Listing.flag_cause.is_(None), Listing.flag_cause == FlagCause.OVERDUE),
)


async def review_listing(context: AppContext, *, listing_id: UUID, version: int) -> None:
    is_reviewable = and_(Listing.id == listing_id, Listing.version == version, IS_AWAITING_MODEL)
    async with context.database.open_read_session() as db_session:
        listing = await db_session.scalar(select(Listing).where(is_reviewable))
        photo_ids = await get_photo_ids(db_session, listing_id=listing_id)
    if listing is None:
        return

    try:
        verdict = await request_verdict(context, listing=listing, photo_ids=photo_ids)
    except VisionModelUnavailableError as error:
        logger.warning("listing_id=%s stays pending_review until the next retry: %s", listing_id, error)
        return

    async with context.database.begin_transaction() as db_session:
        await lock_users(db_session, listing.owner_id)
        # The listing may have been edited, removed or decided while the model was working.
        if unchanged_listing := (await lock_rows(db_session, Listing, is_reviewable)).get(listing_id):
            await apply_verdict(db_session, listing=unchanged_listing, verdict=verdict)


async def request_verdict(context: AppContext, *, listing: Listing, photo_ids: list[UUID]) -> Verdict:
    """Return the strictest verdict over the listing's text and photos."""
    if contact_kind := find_contact_detail(listing.title) or find_contact_detail(listing.description):
        return Verdict(Decision.REJECT, ModerationReason(contact_kind.value))

    strictest_verdict = Verdict(Decision.APPROVE)
    for photo_id in photo_ids:
        verdict = await context.adapters.vision_model.moderate_listing(
            title=listing.title,
            description=listing.description,
            photo=await read_thumbnail(context.settings.media_directory, photo_id),
        )
        if verdict.decision is Decision.REJECT:
            return verdict
        if strictest_verdict.decision is Decision.APPROVE:
            strictest_verdict = verdict
    return strictest_verdict


async def apply_verdict(db_session: AsyncSession, *, listing: Listing, verdict: Verdict) -> None:
    match verdict.decision:
        case Decision.APPROVE:
            await approve_listing(db_session, listing=listing)
        case Decision.REJECT:
            reject_listing(db_session, listing=listing, reason=verdict.reason, is_by_moderator=False)
        case Decision.NEEDS_REVIEW:
            listing.moderation_reason = verdict.reason
            flag_listing(db_session, listing=listing, cause=FlagCause.NEEDS_REVIEW)


async def enqueue_pending_listings(db_session: AsyncSession) -> None:
    pending_listings = select(Listing).where(IS_AWAITING_MODEL).order_by(Listing.submitted_at)
    for listing in await db_session.scalars(pending_listings):
        enqueue_moderation(db_session, listing=listing)


async def flag_overdue_listings(db_session: AsyncSession) -> None:
    overdue_listings = await lock_rows(
        db_session,
        Listing,
        Listing.status == ListingStatus.PENDING_REVIEW,
        Listing.flag_cause.is_(None),
        Listing.submitted_at <= get_current_time() - OVERDUE_AFTER,
    )
    for listing in overdue_listings.values():
        flag_listing(db_session, listing=listing, cause=FlagCause.OVERDUE)
