from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

import asyncpg
from sqlalchemy import Dialect, event
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker, create_async_engine
from sqlalchemy.pool import ConnectionPoolEntry

from komshu.core.outbox import flush_outbox, reset_outbox
from komshu.core.search_pool import SearchPool
from komshu.core.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 10
POOL_TIMEOUT_SECONDS = 10
LISTENER_COMMAND_TIMEOUT_SECONDS = 10
# Above the number of distinct statements that the server sends.
PREPARED_STATEMENT_CACHE_SIZE = 500
SERVER_SETTINGS = {
    # Compiling or parallelizing a query costs more than any of ours takes.
    "jit": "off",
    "max_parallel_workers_per_gather": "0",
    "random_page_cost": "1.1",
}


class Database:
    """Connection pools for transactions, for Discover's searches and for all other reads.

    Reads default to autocommit, which saves a BEGIN.
    Slow searches cannot take the connections of session checks.
    """

    def __init__(self, settings: DatabaseSettings) -> None:
        self.url = str(settings.database_url)
        read_pool_size = max(settings.database_pool_size // 2, 1)
        self.write_engine = create_engine(
            self.url, isolation_level="READ COMMITTED", pool_size=settings.database_pool_size
        )
        self.read_engine = create_engine(self.url, isolation_level="AUTOCOMMIT", pool_size=read_pool_size)
        self.search_pool = SearchPool(
            create_engine(self.url, isolation_level="AUTOCOMMIT", pool_size=read_pool_size),
            size=read_pool_size,
            timeout_seconds=POOL_TIMEOUT_SECONDS,
        )
        self.open_read_session = async_sessionmaker(self.read_engine)
        self._write_session_factory = async_sessionmaker(self.write_engine, expire_on_commit=False)

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[AsyncSession]:
        """Commit the block's changes, events and jobs together, or none of them if it raises.

        The block must not commit or use savepoints, since its events and jobs are written when it ends.
        """
        async with self._write_session_factory.begin() as db_session:
            reset_outbox(db_session)
            yield db_session
            await flush_outbox(db_session)

    async def open_listener_connection(self, *, application_name: str) -> "asyncpg.Connection[Any]":
        """Open a connection outside the pools, which a LISTEN can keep. A command that hangs times out."""
        return await asyncpg.connect(
            self.url,
            timeout=CONNECT_TIMEOUT_SECONDS,
            command_timeout=LISTENER_COMMAND_TIMEOUT_SECONDS,
            server_settings={"application_name": application_name},
        )

    async def dispose(self) -> None:
        for engine in (self.write_engine, self.read_engine, self.search_pool.engine):
            await engine.dispose()


def create_engine(url: str, *, isolation_level: str, pool_size: int) -> AsyncEngine:
    engine = create_async_engine(
        "postgresql+asyncpg://",
        connect_args={
            # asyncpg parses the URL itself, so libpq parameters such as sslmode work.
            "dsn": url,
            "timeout": CONNECT_TIMEOUT_SECONDS,
            "server_settings": SERVER_SETTINGS,
            "prepared_statement_cache_size": PREPARED_STATEMENT_CACHE_SIZE,
        },
        isolation_level=isolation_level,
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        # The connection that was used last is the likeliest to have a statement prepared.
        pool_use_lifo=True,
        skip_autocommit_rollback=True,
        hide_parameters=True,
    )
    event.listen(engine.sync_engine, "do_connect", open_connection)
    event.listen(engine.sync_engine, "checkout", discard_closed_connection)
    return engine


def open_connection(
    dialect: Dialect, _: object, arguments: list[Any], keyword_arguments: dict[str, Any]
) -> DBAPIConnection:
    try:
        return dialect.connect(*arguments, **keyword_arguments)
    except OSError as error:
        # A timeout, a failed name lookup or a missing socket file is an outage too, but no ConnectionError.
        raise ConnectionError(f"Cannot connect to PostgreSQL: {error!r}") from error


def discard_closed_connection(_: object, entry: ConnectionPoolEntry, __: object) -> None:
    """Make the pool reconnect after a PostgreSQL restart, without the round trip of `pool_pre_ping`."""
    if entry.driver_connection is None or entry.driver_connection.is_closed():
        raise DisconnectionError("PostgreSQL closed the pooled connection")
