from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from komshu.listings.service import move_open_listings
from komshu.users.schemas import ProfilePublic, ProfileUpdate
from komshu.users.service import apply_profile_update, lock_acting_user


async def update_profile(db_session: AsyncSession, *, user_id: UUID, update: ProfileUpdate) -> ProfilePublic:
    user = await lock_acting_user(db_session, user_id=user_id)
    await apply_profile_update(db_session, user=user, update=update)
    # A new home always comes with `area_name`.
    if update.area_name:
        await move_open_listings(db_session, owner=user)
    return ProfilePublic.model_validate(user)
