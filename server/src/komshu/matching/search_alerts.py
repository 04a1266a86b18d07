"""Discover's search in reverse: one listing against all saved searches, with Discover's own conditions."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, func, or_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.core.clock import get_current_time
from komshu.core.statements import LISTING_ID
from komshu.discovery.filters import has_category, has_mode, has_word, measure_chord_distance_m
from komshu.models.enums import ListingStatus
from komshu.models.listings import Listing
from komshu.models.matching import AnnouncedListing, SavedSearch
from komshu.notifications.service import notify_about_search_match
from komshu.users.blocks import is_not_blocked

ALERT_INTERVAL = timedelta(hours=4)

WORD = func.jsonb_array_elements(SavedSearch.word_patterns).table_valued("value")
WORD_PATTERNS = func.array(
    select(func.jsonb_array_elements_text(WORD.c.value)).correlate(WORD).scalar_subquery()
)
HAS_EVERY_WORD = ~select(WORD).where(~has_word(WORD_PATTERNS)).correlate(SavedSearch, Listing).exists()
SELECT_DUE_SEARCH_IDS = (
    select(SavedSearch.id)
    # The box is indexed, so only the searches whose area may contain the listing are read.
    .join(Listing, SavedSearch.bounding_box.bool_op("@>")(Listing.position_ecef))
    .where(
        Listing.id == LISTING_ID,
        measure_chord_distance_m(SavedSearch.origin_ecef) <= SavedSearch.radius_chord_m,
        or_(func.cardinality(SavedSearch.categories) == 0, has_category(SavedSearch.categories)),
        or_(SavedSearch.mode.is_(None), has_mode(SavedSearch.mode)),
        HAS_EVERY_WORD,
        SavedSearch.user_id != bindparam("owner_id"),
        is_not_blocked(SavedSearch.user_id, viewer_id=bindparam("owner_id")),
        or_(SavedSearch.last_alerted_at.is_(None), SavedSearch.last_alerted_at <= bindparam("cutoff_time")),
    )
    .correlate(None)
)
MARK_SEARCHES_ALERTED = (
    update(SavedSearch)
    # A locked search is being deleted, or alerted by the job of another listing.
    .where(SavedSearch.id.in_(SELECT_DUE_SEARCH_IDS.with_for_update(of=SavedSearch, skip_locked=True)))
    .values(last_alerted_at=bindparam("alert_time"))
    .returning(SavedSearch.user_id)
)
# Returns no row if the listing was announced before.
MARK_LISTING_ANNOUNCED = (
    insert(AnnouncedListing).on_conflict_do_nothing().returning(AnnouncedListing.listing_id)
)


async def send_search_alerts(db_session: AsyncSession, *, listing_id: UUID) -> None:
    """Alert the users with a saved search that the listing fits, once each however many of theirs fit."""
    listing = await db_session.get_one(Listing, listing_id)
    if listing.status is not ListingStatus.ACTIVE:
        return
    connection = await db_session.connection()
    if not await connection.scalar(MARK_LISTING_ANNOUNCED, {"listing_id": listing_id}):
        return
    recipient_ids = await connection.scalars(MARK_SEARCHES_ALERTED, bind_listing(listing))
    notify_about_search_match(db_session, listing_id=listing_id, recipient_ids=list(set(recipient_ids)))


def bind_listing(listing: Listing) -> dict[str, object]:
    now = get_current_time()
    return {
        "listing_id": listing.id,
        "owner_id": listing.owner_id,
        "cutoff_time": now - ALERT_INTERVAL,
        "alert_time": now,
    }
