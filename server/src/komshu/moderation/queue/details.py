"""The users and photos of queue items."""

from uuid import UUID

from sqlalchemy import func, select

from komshu.media.urls import build_media_url, build_thumbnail_url
from komshu.models.moderation import ModerationAction, ModerationActionKind
from komshu.models.users import User
from komshu.moderation.schemas import QueuePhoto, QueueUser
from komshu.users.schemas import UserSummary

REMOVAL_COUNT = (
    select(func.count())
    .where(ModerationAction.target_user_id == User.id, ModerationAction.kind == ModerationActionKind.REMOVE)
    .scalar_subquery()
    .label("removal_count")
)


def build_queue_user(user: User, *, removal_count: int) -> QueueUser:
    return QueueUser(
        **dict(UserSummary.model_validate(user)),
        is_banned=user.ban_reason is not None,
        removal_count=removal_count,
    )


def build_queue_photos(media_ids: list[UUID]) -> list[QueuePhoto]:
    return [
        QueuePhoto(url=build_media_url(media_id), thumbnail_url=build_thumbnail_url(media_id))
        for media_id in media_ids
    ]
