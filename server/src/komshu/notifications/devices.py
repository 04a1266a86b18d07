from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.core.clock import get_current_time
from komshu.models.notifications import DeviceToken
from komshu.models.users import UserSession
from komshu.notifications.schemas import DeviceTokenUpdate
from komshu.users.errors import UnauthenticatedError


async def register_device(
    db_session: AsyncSession, *, user_id: UUID, session_id: UUID, device: DeviceTokenUpdate
) -> None:
    """Make the token the session's only one, taking it from whoever used the phone before."""
    if await db_session.get(UserSession, session_id, with_for_update=True) is None:
        raise UnauthenticatedError(f"session_id={session_id} has ended")
    await db_session.execute(
        delete(DeviceToken).where(DeviceToken.session_id == session_id, DeviceToken.token != device.token)
    )
    values = {
        "user_id": user_id,
        "session_id": session_id,
        "platform": device.platform,
        "updated_at": get_current_time(),
    }
    await db_session.execute(
        insert(DeviceToken)
        .values(token=device.token, **values)
        .on_conflict_do_update(index_elements=[DeviceToken.token], set_=values)
    )


async def unregister_device(db_session: AsyncSession, *, session_id: UUID) -> None:
    await db_session.execute(delete(DeviceToken).where(DeviceToken.session_id == session_id))
