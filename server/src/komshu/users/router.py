from uuid import UUID

from fastapi import APIRouter

from komshu.auth.dependencies import CurrentUser
from komshu.core.context import DatabaseSession
from komshu.users import service
from komshu.users.schemas import ProfilePublic, ProfileUpdate, UserPublic
from komshu.workflows import profile_update

router = APIRouter(tags=["users"])


@router.get("/profile")
async def get_profile(user: CurrentUser, db_session: DatabaseSession) -> ProfilePublic:
    return await service.get_profile(db_session, user_id=user.id)


@router.patch("/profile")
async def update_profile(
    body: ProfileUpdate, user: CurrentUser, db_session: DatabaseSession
) -> ProfilePublic:
    return await profile_update.update_profile(db_session, user_id=user.id, update=body)


@router.get("/users/{user_id}")
async def get_user(user_id: UUID, user: CurrentUser, db_session: DatabaseSession) -> UserPublic:
    return await service.get_public_user(db_session, user_id=user_id, viewer_id=user.id)
