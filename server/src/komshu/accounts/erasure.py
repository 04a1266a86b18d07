"""Erases a user's personal data. Rows that other users' history needs stay, and refer to the emptied user."""

from uuid import UUID

from sqlalchemy import Delete, Update, and_, case, delete, exists, func, or_, select, text, update
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.media.service import delete_media, hide_media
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


async def erase_personal_data(db_session: AsyncSession, *, user_id: UUID, auth_id_hash: str | None) -> None:
    """The caller has locked the user, closed their offers and removed their listings."""
    await db_session.execute(DELETE_QUEUED_JOBS, {"user_id": str(user_id).encode()})
    for statement in build_erasure_statements(user_id, auth_id_hash=auth_id_hash):
        await db_session.execute(statement, execution_options={"synchronize_session": False})

    is_owned = Media.owner_id == user_id
    is_report_evidence = exists().where(ReportPhoto.media_id == Media.id)
    await hide_media(db_session, and_(is_owned, is_report_evidence))
    await delete_media(db_session, and_(is_owned, ~is_report_evidence))


def build_erasure_statements(user_id: UUID, *, auth_id_hash: str | None) -> list[Delete | Update]:
    offer_ids = select(Offer.id).where(has_participant(user_id))
    return [
        delete(UserSession).where(UserSession.user_id == user_id),
        delete(DeviceToken).where(DeviceToken.user_id == user_id),
        delete(MailThrottle).where(MailThrottle.user_id == user_id),
        # A block of this user stays, so that their chats stay hidden from whoever blocked them.
        delete(Block).where(Block.blocker_id == user_id),
        delete(Favorite).where(Favorite.user_id == user_id),
        delete(MatchRecord).where(MatchRecord.user_id == user_id),
        delete(SavedSearch).where(SavedSearch.user_id == user_id),
        # Whoever proposed it, the place can be this user's address.
        delete(Meetup).where(Meetup.offer_id.in_(offer_ids)),
        update(Message)
        .where(Message.sender_id == user_id, Message.media_id.is_not(None))
        .values(media_id=None),
        update(Report).where(Report.reporter_id == user_id).values(note=None),
        build_listing_erasure(user_id),
        build_user_erasure(user_id, auth_id_hash=auth_id_hash),
    ]


def build_listing_erasure(user_id: UUID) -> Update:
    # The other side's offers and chats are labeled with the title.
    is_part_of_offer = or_(
        exists().where(Offer.listing_id == Listing.id), exists().where(OfferItem.listing_id == Listing.id)
    )
    return (
        update(Listing)
        .where(Listing.owner_id == user_id)
        .values(
            title=case((is_part_of_offer, func.coalesce(Listing.approved_title, Listing.title)), else_=""),
            approved_title=None,
            description="",
            search_text="",
            desired_categories=[],
            lat=0,
            lng=0,
            area_name="",
        )
    )


def build_user_erasure(user_id: UUID, *, auth_id_hash: str | None) -> Update:
    return (
        update(User)
        .where(User.id == user_id)
        .values(
            status=UserStatus.DELETED,
            auth_id=None,
            auth_id_hash=auth_id_hash,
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
