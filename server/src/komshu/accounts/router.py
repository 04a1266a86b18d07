from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from komshu.accounts import blocked_users, export
from komshu.accounts.schemas import AccountExport
from komshu.auth.dependencies import CurrentUser, SignedInUser
from komshu.core.context import Context, DatabaseSession
from komshu.core.pagination import Page, PageNumber
from komshu.core.rate_limits import HOUR_SECONDS, RateLimit
from komshu.users.schemas import UserSummary
from komshu.workflows import account_deletion, blocking

EXPORT_RATE_LIMIT = RateLimit(20, HOUR_SECONDS)

router = APIRouter(tags=["accounts"])


@router.get("/profile/blocked-users")
async def list_blocked_users(
    user: CurrentUser, db_session: DatabaseSession, page: PageNumber = 1
) -> Page[UserSummary]:
    return await blocked_users.list_blocked_users(db_session, blocker_id=user.id, page=page)


@router.put("/users/{user_id}/block", status_code=HTTPStatus.NO_CONTENT)
async def block_user(user_id: UUID, user: CurrentUser, db_session: DatabaseSession) -> None:
    await blocking.block_user(db_session, blocker_id=user.id, blocked_id=user_id)


@router.delete("/users/{user_id}/block", status_code=HTTPStatus.NO_CONTENT)
async def unblock_user(user_id: UUID, user: CurrentUser, db_session: DatabaseSession) -> None:
    await blocked_users.unblock_user(db_session, blocker_id=user.id, blocked_id=user_id)


@router.get("/profile/export")
async def export_account(user: SignedInUser, context: Context, db_session: DatabaseSession) -> AccountExport:
    # Not `limit_rate`, which refuses a banned user.
    context.rate_limiter.consume(EXPORT_RATE_LIMIT, action="export", key=user.id)
    return await export.export_account(db_session, user_id=user.id)


@router.delete("/profile", status_code=HTTPStatus.NO_CONTENT)
async def delete_account(user: SignedInUser, db_session: DatabaseSession) -> None:
    await account_deletion.delete_account(db_session, user_id=user.id)
