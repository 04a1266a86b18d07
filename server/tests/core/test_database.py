import asyncio

import pytest
from sqlalchemy import func, select, text
from sqlalchemy.exc import DBAPIError

from komshu.core.database import fetch_rows

SHOW_PLAN_CACHE_MODE = text("SHOW plan_cache_mode")


@pytest.fixture
def database(context):
    return context.database


async def test_custom_plan_search_plans_for_each_set_of_values(database):
    async with database.begin_custom_plan_search() as connection:
        assert await connection.scalar(SHOW_PLAN_CACHE_MODE) == "force_custom_plan"


async def test_next_search_on_the_connection_may_use_a_cached_plan(database):
    async with database.begin_custom_plan_search():
        pass

    assert await fetch_rows(database.search_engine, SHOW_PLAN_CACHE_MODE, {}) == [("auto",)]


async def test_next_search_on_the_connection_runs_in_autocommit(database):
    async with database.begin_custom_plan_search():
        pass

    async with database.search_engine.connect() as connection:
        transaction_ids = {await connection.scalar(select(func.txid_current())) for _ in range(2)}

    assert len(transaction_ids) == 2


async def test_failed_fetch_releases_its_connection(database):
    with pytest.raises(DBAPIError):
        await fetch_rows(database.read_engine, text("SELECT 1 / 0"), {})

    assert database.read_engine.pool.checkedout() == 0


async def test_canceled_fetch_releases_its_connection(database):
    with pytest.raises(TimeoutError):
        async with asyncio.timeout(0.1):
            await fetch_rows(database.read_engine, select(func.pg_sleep(60)), {})

    assert database.read_engine.pool.checkedout() == 0
