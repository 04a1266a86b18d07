import asyncio
import os

import pytest
from alembic import command

from dev.database import connect, create_database, drop_database, get_database_url
from komshu.migrations.runner import build_alembic_config, upgrade_database


@pytest.fixture
async def migrated_database_url():
    url = get_database_url(suffix=f"_migrations_{os.getpid()}")
    await create_database(url)
    await asyncio.to_thread(upgrade_database, url)
    yield url
    await drop_database(url)


async def test_downgrade_leaves_only_the_version_table(migrated_database_url):
    await asyncio.to_thread(command.downgrade, build_alembic_config(migrated_database_url), "base")

    async with connect(migrated_database_url) as connection:
        tables = await connection.fetch("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
    assert [table["tablename"] for table in tables] == ["alembic_version"]
