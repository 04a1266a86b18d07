import asyncio

from sqlalchemy import text

COUNT_LOCK_WAITERS = text(
    "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def wait_for_lock_waiter(context):
    async with asyncio.timeout(10), context.database.open_read_session() as db_session:
        while not await db_session.scalar(COUNT_LOCK_WAITERS):  # noqa: ASYNC110
            await asyncio.sleep(0.01)
