from collections.abc import Sequence
from typing import Any

from sqlalchemy import Connection, Executable, Row
from sqlalchemy.ext.asyncio import AsyncEngine

Rows = Sequence[Row[*tuple[Any, ...]]]


async def fetch_rows(engine: AsyncEngine, statement: Executable, parameters: dict[str, Any]) -> Rows:
    """Run one statement on an autocommit engine and release the connection.

    Cheaper than `async with engine.connect()`, which starts a task and a greenlet only to close.
    """

    def execute_and_close(connection: Connection) -> Rows:
        with connection:
            return connection.execute(statement, parameters).all()

    connection = await engine.connect()
    return await connection.run_sync(execute_and_close)
