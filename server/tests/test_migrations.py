import asyncio
import os

import pytest
from alembic import command

from dev.database import connect, create_database, drop_database, get_database_url
from komshu.migrations.runner import build_alembic_config, upgrade_database
from komshu.models.listings import Listing
from tests.support.moderation import create_flagged_listing, decide_listing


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


@pytest.fixture
def migrate_from_first_release(context, database_url):
    async def migrate():
        await asyncio.to_thread(command.downgrade, build_alembic_config(database_url), "0002")
        await asyncio.to_thread(upgrade_database, database_url)

    return migrate


async def test_upgrade_keeps_an_accounts_data(client, account, migrate_from_first_release):
    expected_export = (await client.get("/profile/export", headers=account.user.headers)).json()

    await migrate_from_first_release()

    export = (await client.get("/profile/export", headers=account.user.headers)).json()
    assert export | {"exportedAt": None} == expected_export | {"exportedAt": None}


async def test_upgrade_hides_only_the_titles_that_moderators_removed(
    client, factory, moderator, user, migrate_from_first_release
):
    listings = [await create_flagged_listing(factory, user, title=title) for title in ("Knife", "Chair")]
    await decide_listing(client, moderator, listings[0], "remove")
    await decide_listing(client, moderator, listings[1], "approve")

    await migrate_from_first_release()

    assert [(await factory.get_row(Listing, listing.id)).public_title for listing in listings] == [
        "",
        "Chair",
    ]
