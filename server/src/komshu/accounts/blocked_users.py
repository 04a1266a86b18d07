from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.core.pagination import Page, paginate
from komshu.models.enums import UserStatus
from komshu.models.users import Block, User
from komshu.users.schemas import UserSummary


async def list_blocked_users(db_session: AsyncSession, *, blocker_id: UUID, page: int) -> Page[UserSummary]:
    statement = (
        select(User)
        .join(Block, Block.blocked_id == User.id)
        .where(Block.blocker_id == blocker_id, User.status != UserStatus.DELETED)
        .order_by(Block.created_at.desc(), User.id)
    )
    users = await db_session.scalars(paginate(statement, page))
    return Page[UserSummary].from_items([UserSummary.model_validate(user) for user in users])


async def unblock_user(db_session: AsyncSession, *, blocker_id: UUID, blocked_id: UUID) -> None:
    await db_session.execute(
        delete(Block).where(Block.blocker_id == blocker_id, Block.blocked_id == blocked_id)
    )
