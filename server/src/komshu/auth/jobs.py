from datetime import timedelta

from sqlalchemy import delete

from komshu.core.clock import get_current_time
from komshu.core.context import AppContext
from komshu.core.jobs import JobRegistry
from komshu.models.users import UserSession

jobs = JobRegistry()


@jobs.repeat(timedelta(hours=24))
async def delete_expired_sessions(context: AppContext) -> None:
    async with context.database.begin_transaction() as db_session:
        await db_session.execute(delete(UserSession).where(UserSession.expires_at < get_current_time()))
