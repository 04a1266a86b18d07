"""Erases a user's personal data. Rows that other users' history needs stay, and refer to the emptied user."""

from uuid import UUID

from sqlalchemy import and_, bindparam, case, delete, exists, func, or_, select, text, true, update
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.core.clock import get_current_time
from komshu.core.outbox import flush_outbox
from komshu.core.statements import USER_ID
from komshu.media.service import build_hide_media_statement, delete_media
from komshu.models.chat import Message
from komshu.models.enums import Locale, Theme, UserRole, UserStatus
from komshu.models.listings import Listing
from komshu.models.matching import Favorite, MatchRecord, SavedSearch
from komshu.models.media import Media
from komshu.models.meetups import Meetup
from komshu.models.moderation import Report, ReportPhoto
from komshu.models.notifications import DeviceToken, MailThrottle
from komshu.models.offers import Offer, OfferItem
from komshu.models.users import Block, User, UserSession
from komshu.notifications.job_types import PUSH_SEARCH_ALERTS_JOB
from komshu.offers.conditions import has_participant

# A batch of search alerts has other recipients too, and skips a deleted user by itself.
DELETE_QUEUED_JOBS = text(
    "DELETE FROM pgqueuer WHERE status = 'queued' AND position(:user_id IN payload) > 0"
    " AND entrypoint <> :batch_entrypoint"
).bindparams(batch_entrypoint=PUSH_SEARCH_ALERTS_JOB.name)

IS_PART_OF_OFFER = or_(
    exists().where(Offer.listing_id == Listing.id), exists().where(OfferItem.listing_id == Listing.id)
)
IS_REPORT_EVIDENCE = exists().where(ReportPhoto.media_id == Media.id)

HIDE_REPORT_EVIDENCE = build_hide_media_statement(Media.owner_id == USER_ID, IS_REPORT_EVIDENCE)
DELETE_SESSIONS = delete(UserSession).where(UserSession.user_id == USER_ID)
ERASE_LISTINGS = (
    update(Listing)
    .where(Listing.owner_id == USER_ID)
    .values(
        # The other side's offers and chats are labeled with the title.
        title=case((IS_PART_OF_OFFER, func.coalesce(Listing.approved_title, Listing.title)), else_=""),
        approved_title=None,
        description="",
        search_text="",
        desired_categories=[],
        lat=0,
        lng=0,
        area_name="",
        updated_at=bindparam("now"),
    )
)
ROW_ERASURES = (
    delete(DeviceToken).where(DeviceToken.user_id == USER_ID),
    delete(MailThrottle).where(MailThrottle.user_id == USER_ID),
    # A block of this user stays, so that their chats stay hidden from whoever blocked them.
    delete(Block).where(Block.blocker_id == USER_ID),
    delete(Favorite).where(Favorite.user_id == USER_ID),
    delete(MatchRecord).where(MatchRecord.user_id == USER_ID),
    delete(SavedSearch).where(SavedSearch.user_id == USER_ID),
    # Whoever proposed it, the place can be this user's address.
    delete(Meetup).where(Meetup.offer_id.in_(select(Offer.id).where(has_participant(USER_ID)))),
    update(Message).where(Message.sender_id == USER_ID, Message.media_id.is_not(None)).values(media_id=None),
    update(Report).where(Report.reporter_id == USER_ID).values(note=None),
    ERASE_LISTINGS,
)
# One round trip. PostgreSQL runs the parts in no fixed order, so each must change a different table.
# Each also sets its table's `onupdate` columns, for which SQLAlchemy would bind NULL.
ERASE_ROWS = select(true()).add_cte(*(erasure.cte() for erasure in ROW_ERASURES))
ERASE_USER = (
    update(User)
    .where(User.id == USER_ID)
    .values(
        status=UserStatus.DELETED,
        auth_id=None,
        auth_id_hash=bindparam("auth_id_hash"),
        email=None,
        display_name=None,
        avatar_media_id=None,
        home_lat=None,
        home_lng=None,
        public_lat=None,
        public_lng=None,
        area_name=None,
        rating_sum=0,
        rating_count=0,
        swap_count=0,
        reused_item_count=0,
        role=UserRole.USER,
        locale=Locale.EN,
        theme=Theme.SYSTEM,
    )
)


async def erase_personal_data(db_session: AsyncSession, *, user_id: UUID, auth_id_hash: str | None) -> None:
    """The caller has locked the user, closed their offers and removed their listings."""
    # The statements below must also cover the changes and jobs of this transaction.
    await db_session.flush()
    await flush_outbox(db_session)

    connection = await db_session.connection()
    await connection.execute(DELETE_QUEUED_JOBS, {"user_id": str(user_id).encode()})
    # Before the device tokens, which is the order in which a sign-out locks the two.
    await connection.execute(DELETE_SESSIONS, {"user_id": user_id})
    await connection.execute(ERASE_ROWS, {"user_id": user_id, "now": get_current_time()})
    await connection.execute(ERASE_USER, {"user_id": user_id, "auth_id_hash": auth_id_hash})
    await connection.execute(HIDE_REPORT_EVIDENCE, {"user_id": user_id})
    await delete_media(db_session, and_(Media.owner_id == user_id, ~IS_REPORT_EVIDENCE))
