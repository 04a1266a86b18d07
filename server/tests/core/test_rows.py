import asyncio

import pytest
from sqlalchemy import func, select, text
from sqlalchemy.exc import DBAPIError

from komshu.core.rows import fetch_rows


@pytest.fixture
def engine(context):
    return context.database.read_engine


async def test_failed_fetch_releases_its_connection(engine):
    with pytest.raises(DBAPIError):
        await fetch_rows(engine, text("SELECT 1 / 0"), {})

    assert engine.pool.checkedout() == 0


async def test_canceled_fetch_releases_its_connection(engine):
    # Connect first, so that the timeout interrupts the query.
    await fetch_rows(engine, select(1), {})

    with pytest.raises(TimeoutError):
        async with asyncio.timeout(0.1):
            await fetch_rows(engine, select(func.pg_sleep(5)), {})

    assert engine.pool.checkedout() == 0
