from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.models.base import Entity

EntityT = TypeVar("EntityT", bound=Entity)


async def lock_rows(
    db_session: AsyncSession, model: type[EntityT], *conditions: ColumnElement[bool]
) -> dict[UUID, EntityT]:
    """Lock the matching rows `FOR NO KEY UPDATE` and return their current state by id.

    To rule out deadlocks, a transaction locks users, then listings, then offers, then conversations,
    with one call per table.
    """
    rows = await db_session.scalars(
        select(model)
        .where(*conditions)
        .order_by(model.id)
        .with_for_update(key_share=True, of=model)
        .execution_options(populate_existing=True)
    )
    return {row.id: row for row in rows}
