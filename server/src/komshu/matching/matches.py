from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.core.geo import convert_chord_to_arc_m, convert_to_ecef
from komshu.core.jobs import JobType
from komshu.core.pagination import get_page_offset
from komshu.listings.errors import ListingNotFoundError
from komshu.listings.job_types import ListingPayload
from komshu.listings.queries import get_listing_summaries
from komshu.listings.service import get_own_listing
from komshu.matching.match_query import MUTUAL_MATCHES, RANKED_MATCHES_PAGE
from komshu.matching.schemas import MatchPage, MatchPublic
from komshu.models.listings import Listing
from komshu.models.matching import MatchRecord
from komshu.models.users import User
from komshu.notifications.kinds import ListingNotificationKind
from komshu.notifications.service import notify_about_listing
from komshu.users.service import get_user_summaries, lock_acting_user, lock_users

NOTIFY_NEW_MATCHES_JOB = JobType("notify_new_matches", ListingPayload)


async def list_matches(db_session: AsyncSession, *, user_id: UUID, page: int) -> MatchPage:
    user = await db_session.get_one(User, user_id)
    if user.home is None:
        return MatchPage.from_items([], total_count=0)
    parameters = {
        "viewer_id": user_id,
        "origin_ecef": convert_to_ecef(user.home),
        "offset": get_page_offset(page),
    }
    rows = (await db_session.execute(RANKED_MATCHES_PAGE, parameters)).all()
    listings = await get_listing_summaries(
        db_session, [row.own_listing_id for row in rows] + [row.other_listing_id for row in rows]
    )
    neighbors = await get_user_summaries(db_session, [row.neighbor_id for row in rows])
    matches = [
        MatchPublic(
            kind=row.kind,
            own_listing=listings[row.own_listing_id],
            other_listing=listings[row.other_listing_id],
            neighbor=neighbors[row.neighbor_id],
            distance_m=round(convert_chord_to_arc_m(row.chord_distance_m)),
        )
        for row in rows
    ]
    return MatchPage.from_items(matches, total_count=rows[0].total_count if rows else 0)


async def dismiss_match(
    db_session: AsyncSession, *, user_id: UUID, own_listing_id: UUID, other_listing_id: UUID
) -> None:
    """Hide the pair from this user permanently. The other owner still sees it."""
    await lock_acting_user(db_session, user_id=user_id)
    await get_own_listing(db_session, listing_id=own_listing_id, owner_id=user_id)
    if await db_session.get(Listing, other_listing_id) is None:
        raise ListingNotFoundError(f"other_listing_id={other_listing_id} does not exist")
    await db_session.execute(
        insert(MatchRecord)
        .values(
            user_id=user_id,
            own_listing_id=own_listing_id,
            other_listing_id=other_listing_id,
            is_dismissed=True,
        )
        .on_conflict_do_update(constraint="pk_match_records", set_={"is_dismissed": True})
    )


async def notify_about_new_matches(db_session: AsyncSession, *, listing_id: UUID) -> None:
    """Notify both owners of each two-favorite match of the listing that is new to them.

    One favorite can complete several matches with the same neighbor. Those share one push.
    """
    listing = await db_session.get_one(Listing, listing_id)
    result = await db_session.execute(
        MUTUAL_MATCHES, {"viewer_id": listing.owner_id, "listing_id": listing_id}
    )
    pairs = result.all()
    if not pairs:
        return
    # The job of a pair's other listing inserts the same records in the opposite order, which could deadlock.
    await lock_users(db_session, listing.owner_id, *(pair.neighbor_id for pair in pairs))

    listing_ids_to_push: dict[tuple[UUID, UUID], UUID] = {}
    for pair in pairs:
        if await record_match(db_session, listing.owner_id, listing_id, pair.other_listing_id):
            listing_ids_to_push[listing.owner_id, pair.neighbor_id] = pair.other_listing_id
        if await record_match(db_session, pair.neighbor_id, pair.other_listing_id, listing_id):
            listing_ids_to_push[pair.neighbor_id, listing.owner_id] = listing_id
    for (recipient_id, _), other_listing_id in listing_ids_to_push.items():
        notify_about_listing(
            db_session, ListingNotificationKind.MATCH, listing_id=other_listing_id, recipient_id=recipient_id
        )


async def record_match(
    db_session: AsyncSession, user_id: UUID, own_listing_id: UUID, other_listing_id: UUID
) -> bool:
    """Return whether the match is new to the user: neither notified before nor dismissed."""
    inserted_user_id = await db_session.scalar(
        insert(MatchRecord)
        .values(user_id=user_id, own_listing_id=own_listing_id, other_listing_id=other_listing_id)
        .on_conflict_do_nothing()
        .returning(MatchRecord.user_id)
    )
    return inserted_user_id is not None
