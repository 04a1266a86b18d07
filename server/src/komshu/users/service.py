from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import Row, select
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.core.contact_detection import find_contact_detail
from komshu.core.locks import lock_by_ids
from komshu.core.statements import ANY_OF_IDS
from komshu.media.service import resolve_optional_media_url
from komshu.models.enums import MediaPurpose, ModerationReason, UserStatus
from komshu.models.users import Block, User
from komshu.users.blocks import has_block_between
from komshu.users.errors import (
    ContactDetailsNotAllowedError,
    ProfileIncompleteError,
    UnauthenticatedError,
    UserBannedError,
    UserNotFoundError,
    UserUnavailableError,
)
from komshu.users.public_point import choose_public_point
from komshu.users.schemas import ProfilePublic, ProfileUpdate, UserDetails, UserPublic, UserSummary

SELECT_USERS = select(User).where(User.id == ANY_OF_IDS)


async def lock_users(db_session: AsyncSession, *user_ids: UUID) -> dict[UUID, User]:
    return await lock_by_ids(db_session, User, user_ids)


async def lock_acting_user(db_session: AsyncSession, *, user_id: UUID) -> User:
    """Lock the caller of a write that involves no other user, and recheck that they may act."""
    user = (await lock_users(db_session, user_id))[user_id]
    require_active(user)
    return user


async def require_can_interact(db_session: AsyncSession, *, user: User, other_user: User) -> None:
    """Check, with both users locked, that the caller may reach the other user."""
    require_active(user)
    require_profile(user)
    if other_user.status is not UserStatus.ACTIVE or await has_block_between(
        db_session, user.id, other_user.id
    ):
        raise UserUnavailableError(f"user_id={other_user.id} is not available to the caller")


def require_active(user: User | Row[UUID, UserStatus, ModerationReason | None]) -> None:
    if user.status is UserStatus.BANNED:
        raise UserBannedError(user.ban_reason)
    if user.status is UserStatus.DELETED:
        raise UnauthenticatedError(f"user_id={user.id} is deleted")


def require_profile(user: User) -> None:
    if user.is_new:
        raise ProfileIncompleteError(
            "Set displayName, homeLat, homeLng and areaName with PATCH /profile first"
        )


def require_no_contact_details(text: str | None, *, field_name: str) -> None:
    """For public text that moderation does not review."""
    if text and (contact_kind := find_contact_detail(text)):
        raise ContactDetailsNotAllowedError(f"{field_name} contains a contact detail of kind={contact_kind}")


async def get_user_summaries(db_session: AsyncSession, user_ids: Iterable[UUID]) -> dict[UUID, UserSummary]:
    users = await db_session.scalars(SELECT_USERS, {"ids": list(user_ids)})
    return {user.id: UserSummary.model_validate(user) for user in users}


async def get_visible_user(db_session: AsyncSession, *, user_id: UUID, viewer_id: UUID) -> User:
    """Return an active user who has not blocked the viewer. One whom the viewer blocked can be unblocked."""
    has_blocked_viewer = (
        select(Block).where(Block.blocker_id == user_id, Block.blocked_id == viewer_id).exists()
    )
    user = await db_session.scalar(
        select(User).where(User.id == user_id, User.status == UserStatus.ACTIVE, ~has_blocked_viewer)
    )
    if user is None or user.is_new:
        raise UserNotFoundError(f"user_id={user_id} does not exist or is hidden from the caller")
    return user


async def get_public_user(db_session: AsyncSession, *, user_id: UUID, viewer_id: UUID) -> UserPublic:
    user = await get_visible_user(db_session, user_id=user_id, viewer_id=viewer_id)
    block = await db_session.get(Block, (viewer_id, user_id))
    return UserPublic(**dict(UserDetails.model_validate(user)), is_blocked=block is not None)


async def get_profile(db_session: AsyncSession, *, user_id: UUID) -> ProfilePublic:
    return ProfilePublic.model_validate(await db_session.get_one(User, user_id))


async def apply_profile_update(db_session: AsyncSession, *, user: User, update: ProfileUpdate) -> None:
    require_no_contact_details(update.display_name, field_name="displayName")
    require_no_contact_details(update.area_name, field_name="areaName")
    if update.home and user.is_new and not update.display_name:
        raise ProfileIncompleteError("displayName is required with the first homeLat and homeLng")

    if "avatar_url" in update.model_fields_set:
        user.avatar_media_id = await resolve_optional_media_url(
            db_session, url=update.avatar_url, owner_id=user.id, purpose=MediaPurpose.AVATAR
        )
    if update.home:
        user.public_lat, user.public_lng = choose_public_point(update.home, current_point=user.public_point)
    for name, value in update.model_dump(by_alias=False, exclude_none=True, exclude={"avatar_url"}).items():
        setattr(user, name, value)
