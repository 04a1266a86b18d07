"""The visibility rule of blocks, for use inside queries. A block hides the two users from each other."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, all_, func, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.models.users import Block

UserIdExpression = SQLColumnExpression[UUID]


def is_not_blocked(user_id: UserIdExpression, *, viewer_id: UUID | UserIdExpression) -> ColumnElement[bool]:
    # An array, because with NOT EXISTS the planner gives up the nearest-first index scan's early stop.
    hidden_user_ids = union_all(
        select(Block.blocked_id).where(Block.blocker_id == viewer_id).correlate_except(Block),
        select(Block.blocker_id).where(Block.blocked_id == viewer_id).correlate_except(Block),
    )
    return user_id != all_(func.array(hidden_user_ids.scalar_subquery()))


async def has_block_between(db_session: AsyncSession, first_user_id: UUID, second_user_id: UUID) -> bool:
    user_ids = [first_user_id, second_user_id]
    block = select(Block).where(Block.blocker_id.in_(user_ids), Block.blocked_id.in_(user_ids))
    return bool(await db_session.scalar(select(block.exists())))
