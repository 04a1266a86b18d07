"""Tests call the app through HTTP, on their own PostgreSQL database. Only outside services are faked."""

import asyncio
import os
from datetime import timedelta
from functools import partial

import httpx2
import pytest
import time_machine
from sqlalchemy import text

from dev.app import build_dev_settings
from dev.database import create_database, drop_database, get_database_url
from dev.fakes.adapters import create_fake_adapters
from dev.job_runner import run_queued_jobs
from komshu.app import create_app
from komshu.core.clock import get_current_time
from komshu.core.rate_limits import RateLimiter
from komshu.migrations.runner import upgrade_database
from komshu.models.base import Base
from tests.support.active_account import create_active_account
from tests.support.factory import Factory

# One statement, so that foreign keys are checked only after every table is empty. Faster than TRUNCATE.
DELETE_ALL_ROWS = text(
    "WITH "
    + ", ".join(f"deleted_{name} AS (DELETE FROM {name})" for name in Base.metadata.tables)
    + " DELETE FROM pgqueuer"
)


@pytest.fixture(scope="session")
async def database_url():
    url = get_database_url(suffix=f"_test_{os.getpid()}")
    await create_database(url)
    try:
        await asyncio.to_thread(upgrade_database, url)
        yield url
    finally:
        await drop_database(url)


@pytest.fixture(scope="session")
async def shared_app(database_url):
    app = create_app(build_dev_settings(database_url), create_fake_adapters())
    yield app
    await app.state.context.database.dispose()


@pytest.fixture
def adapters():
    return create_fake_adapters()


@pytest.fixture
async def context(shared_app, adapters, tmp_path):
    context = shared_app.state.context
    context.adapters = adapters
    context.rate_limiter = RateLimiter()
    context.settings.media_directory = tmp_path / "media"
    async with context.database.begin_transaction() as db_session:
        await db_session.execute(DELETE_ALL_ROWS)
    return context


@pytest.fixture
def app(shared_app, context):
    return shared_app


@pytest.fixture
async def client(app):
    async with httpx2.AsyncClient(
        transport=httpx2.ASGITransport(app), base_url="http://komshu.test"
    ) as client:
        yield client


@pytest.fixture
def run_jobs(context):
    return partial(run_queued_jobs, context)


@pytest.fixture
def run_after(context):
    """Return a function that runs a periodic task as if `elapsed_time` had passed."""

    async def run(task, **elapsed_time):
        with time_machine.travel(get_current_time() + timedelta(**elapsed_time)):
            await task(context)

    return run


@pytest.fixture
def factory(context):
    return Factory(context)


@pytest.fixture
async def user(factory):
    return await factory.create_user(display_name="Deniz")


@pytest.fixture
async def neighbor(factory):
    return await factory.create_user(display_name="Elif")


@pytest.fixture
async def moderator(factory):
    return await factory.create_user(display_name="Moderator", role="moderator")


@pytest.fixture
async def account(client, factory, neighbor, moderator):
    return await create_active_account(client, factory, partner=neighbor, moderator=moderator)
