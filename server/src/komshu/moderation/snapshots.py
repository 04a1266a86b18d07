"""Copies what a user reports, so that editing or deleting it does not destroy the evidence."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.chat.errors import MessageNotFoundError
from komshu.listings.errors import ListingNotFoundError
from komshu.listings.queries import get_photo_ids
from komshu.models.chat import Message, MessageKind
from komshu.models.enums import ListingStatus
from komshu.models.listings import Listing
from komshu.models.moderation import ReportTargetType
from komshu.models.users import User
from komshu.users.errors import UserNotFoundError


@dataclass(frozen=True)
class Snapshot:
    author_id: UUID
    title: str | None
    text: str | None
    photo_ids: list[UUID]


async def capture_snapshot(
    db_session: AsyncSession, *, target_type: ReportTargetType, target_id: UUID, reporter_id: UUID
) -> Snapshot:
    """Blocks and pauses do not apply here, so that neither lets an author evade a report."""
    match target_type:
        case ReportTargetType.LISTING:
            return await capture_listing(db_session, listing_id=target_id)
        case ReportTargetType.USER:
            return await capture_profile(db_session, user_id=target_id)
        case ReportTargetType.MESSAGE:
            return await capture_message(db_session, message_id=target_id, reporter_id=reporter_id)


async def capture_listing(db_session: AsyncSession, *, listing_id: UUID) -> Snapshot:
    listing = await db_session.get(Listing, listing_id, populate_existing=True)
    if listing is None or listing.status is ListingStatus.REMOVED:
        raise ListingNotFoundError(f"listing_id={listing_id} does not exist")
    photo_ids = await get_photo_ids(db_session, listing_id=listing_id)
    return Snapshot(listing.owner_id, listing.title, listing.description, photo_ids)


async def capture_profile(db_session: AsyncSession, *, user_id: UUID) -> Snapshot:
    user = await db_session.get(User, user_id, populate_existing=True)
    if user is None or user.is_deleted:
        raise UserNotFoundError(f"user_id={user_id} does not exist")
    photo_ids = [user.avatar_media_id] if user.avatar_media_id else []
    return Snapshot(user.id, user.display_name, user.area_name, photo_ids)


async def capture_message(db_session: AsyncSession, *, message_id: UUID, reporter_id: UUID) -> Snapshot:
    result = await db_session.execute(
        select(Message.sender_id, Message.body, Message.media_id)
        .where(Message.id == message_id, Message.kind != MessageKind.SYSTEM, ~Message.is_removed)
        .where(or_(Message.recipient_id == reporter_id, Message.sender_id == reporter_id))
    )
    message = result.first()
    if message is None:
        raise MessageNotFoundError(f"message_id={message_id} is not a user's message in the caller's chats")
    return Snapshot(message.sender_id, None, message.body, [message.media_id] if message.media_id else [])
