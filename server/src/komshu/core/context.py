"""The objects that live as long as the process, and the dependencies that hand them to routes."""

from collections.abc import AsyncIterator
from dataclasses import dataclass, field
from typing import Annotated

from fastapi import Depends, Request
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.core.database import Database
from komshu.core.rate_limits import RateLimiter
from komshu.core.settings import Settings
from komshu.integrations.adapters import Adapters


@dataclass
class AppContext:
    settings: Settings
    adapters: Adapters
    database: Database
    rate_limiter: RateLimiter = field(default_factory=RateLimiter)


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


async def open_request_session(request: Request) -> AsyncIterator[AsyncSession]:
    """Yield an autocommit session for GET, and otherwise one transaction. Neither connects until used."""
    database = (await get_context(request)).database
    open_session = database.open_read_session if request.method == "GET" else database.begin_transaction
    async with open_session() as db_session:
        yield db_session


Context = Annotated[AppContext, Depends(get_context)]
# The function scope commits before the response is sent, so a failed commit is never acknowledged.
DatabaseSession = Annotated[AsyncSession, Depends(open_request_session, scope="function")]
