"""Who may load a photo."""

from uuid import UUID

from sqlalchemy import exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.models.chat import Conversation, Message
from komshu.models.enums import MediaPurpose, UserRole
from komshu.models.media import Media
from komshu.models.moderation import ReportPhoto


def is_public(media: Media) -> bool:
    return media.purpose is not MediaPurpose.MESSAGE and not media.is_hidden


async def can_view_private_photo(
    db_session: AsyncSession, *, media: Media, user_id: UUID, role: UserRole
) -> bool:
    is_moderator = role is UserRole.MODERATOR
    if media.is_hidden:
        return is_moderator
    return (
        media.owner_id == user_id
        or await is_shared_in_chat(db_session, media_id=media.id, user_id=user_id)
        or (is_moderator and await is_report_evidence(db_session, media_id=media.id))
    )


async def is_shared_in_chat(db_session: AsyncSession, *, media_id: UUID, user_id: UUID) -> bool:
    is_shared = exists().where(
        Message.media_id == media_id,
        Conversation.id == Message.conversation_id,
        or_(Conversation.from_user_id == user_id, Conversation.to_user_id == user_id),
    )
    return bool(await db_session.scalar(select(is_shared)))


async def is_report_evidence(db_session: AsyncSession, *, media_id: UUID) -> bool:
    return bool(await db_session.scalar(select(exists().where(ReportPhoto.media_id == media_id))))
