"""Row locks, `FOR NO KEY UPDATE`. Taking one returns the current state of the rows by id.

To rule out deadlocks, a transaction locks users, then listings, then offers, then conversations, with one
statement per table.
"""

from collections.abc import Iterable
from functools import cache
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.core.statements import ANY_OF_IDS
from komshu.models.base import Entity

EntityT = TypeVar("EntityT", bound=Entity)


async def lock_rows(
    db_session: AsyncSession, model: type[EntityT], *conditions: ColumnElement[bool]
) -> dict[UUID, EntityT]:
    return await execute_lock(db_session, build_lock(model, *conditions))


async def lock_by_ids(
    db_session: AsyncSession, model: type[EntityT], ids: Iterable[UUID]
) -> dict[UUID, EntityT]:
    return await execute_lock(db_session, build_id_lock(model), ids=list(ids))


async def execute_lock(
    db_session: AsyncSession, lock: Select[EntityT], **parameters: object
) -> dict[UUID, EntityT]:
    """Run a statement from `build_lock`."""
    return {row.id: row for row in await db_session.scalars(lock, parameters)}


def build_lock(model: type[EntityT], *conditions: ColumnElement[bool]) -> Select[EntityT]:
    return (
        select(model)
        .where(*conditions)
        .order_by(model.id)
        .with_for_update(key_share=True, of=model)
        .execution_options(populate_existing=True)
    )


@cache
def build_id_lock(model: type[EntityT]) -> Select[EntityT]:
    return build_lock(model, model.id == ANY_OF_IDS)
