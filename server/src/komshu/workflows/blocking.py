from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.models.users import Block
from komshu.offers.closing import close_offers_between
from komshu.users.errors import CannotTargetSelfError, UserNotFoundError
from komshu.users.service import lock_users, require_active


async def block_user(db_session: AsyncSession, *, blocker_id: UUID, blocked_id: UUID) -> None:
    if blocked_id == blocker_id:
        raise CannotTargetSelfError(f"user_id={blocked_id} is the caller")
    users = await lock_users(db_session, blocker_id, blocked_id)
    require_active(users[blocker_id])
    if blocked_id not in users:
        raise UserNotFoundError(f"user_id={blocked_id} does not exist")

    await db_session.execute(
        insert(Block).values(blocker_id=blocker_id, blocked_id=blocked_id).on_conflict_do_nothing()
    )
    await close_offers_between(db_session, blocker_id=blocker_id, blocked_id=blocked_id)
