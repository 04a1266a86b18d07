"""Discover's search in reverse: one listing against all saved searches, with Discover's own conditions."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, or_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.core.clock import get_current_time
from komshu.discovery.filters import has_category, has_mode, has_word, measure_chord_distance_m
from komshu.models.enums import ListingStatus
from komshu.models.listings import Listing
from komshu.models.matching import AnnouncedListing, SavedSearch
from komshu.notifications.kinds import ListingNotificationKind
from komshu.notifications.service import notify_about_listing
from komshu.users.blocks import is_not_blocked

ALERT_INTERVAL = timedelta(hours=4)


async def send_search_alerts(db_session: AsyncSession, *, listing_id: UUID) -> None:
    """Alert the users with a saved search that the listing fits, once each however many of theirs fit."""
    listing = await db_session.get_one(Listing, listing_id)
    if listing.status is not ListingStatus.ACTIVE or not await mark_announced(db_session, listing_id):
        return
    # A locked search is being deleted, or alerted by the job of another listing.
    due_search_ids = select_due_search_ids(listing).with_for_update(of=SavedSearch, skip_locked=True)
    recipient_ids = await db_session.scalars(
        update(SavedSearch)
        .where(SavedSearch.id.in_(due_search_ids))
        .values(last_alerted_at=get_current_time())
        .returning(SavedSearch.user_id)
        .execution_options(synchronize_session=False)
    )
    for recipient_id in set(recipient_ids):
        await notify_about_listing(
            db_session, ListingNotificationKind.SEARCH_ALERT, listing_id=listing_id, recipient_id=recipient_id
        )


async def mark_announced(db_session: AsyncSession, listing_id: UUID) -> bool:
    """Return False if the listing was announced before."""
    inserted_listing_id = await db_session.scalar(
        insert(AnnouncedListing)
        .values(listing_id=listing_id)
        .on_conflict_do_nothing()
        .returning(AnnouncedListing.listing_id)
    )
    return inserted_listing_id is not None


def select_due_search_ids(listing: Listing) -> Select[UUID]:
    return (
        select(SavedSearch.id)
        # The box is indexed, so only the searches whose area may contain the listing are read.
        .join(Listing, SavedSearch.bounding_box.bool_op("@>")(Listing.position_ecef))
        .where(
            Listing.id == listing.id,
            measure_chord_distance_m(SavedSearch.origin_ecef) <= SavedSearch.radius_chord_m,
            or_(func.cardinality(SavedSearch.categories) == 0, has_category(SavedSearch.categories)),
            or_(SavedSearch.mode.is_(None), has_mode(SavedSearch.mode)),
            has_every_word(),
            SavedSearch.user_id != listing.owner_id,
            is_not_blocked(SavedSearch.user_id, viewer_id=listing.owner_id),
            or_(
                SavedSearch.last_alerted_at.is_(None),
                SavedSearch.last_alerted_at <= get_current_time() - ALERT_INTERVAL,
            ),
        )
        .correlate(None)
    )


def has_every_word() -> ColumnElement[bool]:
    word = func.jsonb_array_elements(SavedSearch.word_patterns).table_valued("value")
    patterns = func.array(
        select(func.jsonb_array_elements_text(word.c.value)).correlate(word).scalar_subquery()
    )
    missing_words = select(word).where(~has_word(patterns)).correlate(SavedSearch, Listing)
    return ~missing_words.exists()
