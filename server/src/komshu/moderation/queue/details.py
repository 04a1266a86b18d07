"""Loads the users and photos of a page of queue items."""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.core.statements import ANY_OF_IDS
from komshu.media.urls import build_media_url, build_thumbnail_url
from komshu.models.moderation import ModerationAction, ModerationActionKind
from komshu.models.users import User
from komshu.moderation.schemas import (
    QueuePhoto,
    QueueUser,
)
from komshu.users.schemas import UserSummary

PhotosById = defaultdict[UUID, list[QueuePhoto]]

REMOVAL_COUNT = (
    select(func.count())
    .where(ModerationAction.target_user_id == User.id, ModerationAction.kind == ModerationActionKind.REMOVE)
    .scalar_subquery()
)
SELECT_QUEUE_USERS = select(User, REMOVAL_COUNT).where(User.id == ANY_OF_IDS)


async def get_queue_users(db_session: AsyncSession, user_ids: Collection[UUID]) -> dict[UUID, QueueUser]:
    rows = await db_session.execute(SELECT_QUEUE_USERS, {"ids": list(user_ids)})
    return {
        user.id: QueueUser(
            **dict(UserSummary.model_validate(user)),
            is_banned=user.ban_reason is not None,
            removal_count=count,
        )
        for user, count in rows
    }


async def group_photos(
    db_session: AsyncSession, statement: Select[UUID, UUID], *, parent_ids: list[UUID]
) -> PhotosById:
    """Run a statement that selects (parent id, media id) pairs for `ids`, and group them by parent."""
    photos: PhotosById = defaultdict(list)
    for parent_id, media_id in await db_session.execute(statement, {"ids": parent_ids}):
        photos[parent_id].append(
            QueuePhoto(url=build_media_url(media_id), thumbnail_url=build_thumbnail_url(media_id))
        )
    return photos
