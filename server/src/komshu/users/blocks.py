"""The visibility rule of blocks, for use inside queries. A block hides the two users from each other."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, all_, exists, func, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.core.statements import ANY_OF_IDS
from komshu.models.users import Block

UserIdExpression = SQLColumnExpression[UUID]

SELECT_HAS_BLOCK = select(exists().where(Block.blocker_id == ANY_OF_IDS, Block.blocked_id == ANY_OF_IDS))


def is_not_blocked(user_id: UserIdExpression, *, viewer_id: UUID | UserIdExpression) -> ColumnElement[bool]:
    # An array, because with NOT EXISTS the planner gives up the nearest-first index scan's early stop.
    hidden_user_ids = union_all(
        select(Block.blocked_id).where(Block.blocker_id == viewer_id).correlate_except(Block),
        select(Block.blocker_id).where(Block.blocked_id == viewer_id).correlate_except(Block),
    )
    return user_id != all_(func.array(hidden_user_ids.scalar_subquery()))


async def has_block_between(db_session: AsyncSession, first_user_id: UUID, second_user_id: UUID) -> bool:
    return bool(await db_session.scalar(SELECT_HAS_BLOCK, {"ids": [first_user_id, second_user_id]}))
