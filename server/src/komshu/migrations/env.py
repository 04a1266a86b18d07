import asyncio

from alembic import context
from sqlalchemy import Connection, func, select
from sqlalchemy.dialects.postgresql.base import ischema_names

from komshu.core.database import create_engine
from komshu.core.settings import DatabaseSettings
from komshu.models.base import Base, Cube

ischema_names["cube"] = Cube


def is_application_object(name: str | None, object_type: str, _: object) -> bool:
    return not (object_type == "table" and name and name.startswith("pgqueuer"))


def run_migrations(connection: Connection) -> None:
    context.configure(
        connection=connection, target_metadata=Base.metadata, include_name=is_application_object
    )
    with context.begin_transaction():
        # Serializes processes that migrate at the same time.
        connection.execute(select(func.pg_advisory_xact_lock(func.hashtext("komshu.migrations"))))
        context.run_migrations()


async def connect_and_migrate() -> None:
    settings = DatabaseSettings(**context.config.attributes)
    engine = create_engine(str(settings.database_url), isolation_level="READ COMMITTED", pool_size=1)
    try:
        async with engine.connect() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


asyncio.run(connect_and_migrate())
