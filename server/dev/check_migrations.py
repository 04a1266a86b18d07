"""Runs `alembic check` on a throwaway database: fails when the models and the migrations differ."""

import asyncio

from alembic import command

from dev.database import create_database, drop_database, get_database_url
from komshu.migrations.runner import build_alembic_config, upgrade_database


def main() -> None:
    database_url = get_database_url(suffix="_migration_check")
    asyncio.run(drop_database(database_url))
    asyncio.run(create_database(database_url))
    try:
        upgrade_database(database_url)
        command.check(build_alembic_config(database_url))
    finally:
        asyncio.run(drop_database(database_url))


if __name__ == "__main__":
    main()
