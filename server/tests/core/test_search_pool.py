import asyncio

import pytest
from sqlalchemy import func, select, text
from sqlalchemy.exc import DBAPIError

from komshu.core.database import create_engine
from komshu.core.search_pool import SearchPool
from tests.support.discovery import search_list
from tests.support.responses import get_refusal

SHOW_PLAN_CACHE_MODE = text("SHOW plan_cache_mode")


@pytest.fixture
async def engine(database_url):
    engine = create_engine(database_url, isolation_level="AUTOCOMMIT", pool_size=1)
    yield engine
    await engine.dispose()


@pytest.fixture
def pool(engine):
    return SearchPool(engine, size=1, timeout_seconds=10)


async def test_custom_plans_are_forced_on_request(pool):
    async with pool.connect_with_custom_plans() as connection:
        assert await connection.scalar(SHOW_PLAN_CACHE_MODE) == "force_custom_plan"


async def test_search_after_custom_plans_may_use_a_cached_plan(pool):
    async with pool.connect_with_custom_plans():
        pass

    assert await pool.fetch_rows(SHOW_PLAN_CACHE_MODE, {}) == [("auto",)]


async def test_search_after_custom_plans_runs_in_autocommit(pool):
    async with pool.connect_with_custom_plans():
        pass

    async with pool.engine.connect() as connection:
        transaction_ids = {await connection.scalar(select(func.txid_current())) for _ in range(2)}

    assert len(transaction_ids) == 2


async def test_new_search_does_not_overtake_a_waiting_one(pool):
    finished_names = []

    async def run_searches(name):
        for _ in range(2):
            await pool.fetch_rows(select(1), {})
            finished_names.append(name)

    await asyncio.gather(run_searches("first"), run_searches("second"))

    assert finished_names == ["first", "second", "first", "second"]


async def test_failed_search_releases_its_reservation(pool):
    with pytest.raises(DBAPIError):
        await pool.fetch_rows(text("SELECT 1 / 0"), {})

    assert await pool.fetch_rows(select(1), {}) == [(1,)]


async def test_canceled_search_releases_its_reservation(pool):
    with pytest.raises(TimeoutError):
        async with asyncio.timeout(0.2):
            await pool.fetch_rows(select(func.pg_sleep(5)), {})

    assert await pool.fetch_rows(select(1), {}) == [(1,)]


async def test_search_that_gets_no_connection_in_time_is_refused(client, context, user, engine, monkeypatch):
    pool = SearchPool(engine, size=1, timeout_seconds=0.05)
    monkeypatch.setattr(context.database, "search_pool", pool)

    async with pool.connect_with_custom_plans():
        response = await search_list(client, user)

    assert get_refusal(response) == (503, "SERVICE_UNAVAILABLE")
