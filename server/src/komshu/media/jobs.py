from datetime import timedelta

from sqlalchemy import ColumnElement, and_, exists, func, or_, select, update

from komshu.core.clock import get_current_time
from komshu.core.context import AppContext
from komshu.core.jobs import JobRegistry
from komshu.media import service, storage
from komshu.models.base import Base
from komshu.models.media import Media

UNREFERENCED_RETENTION = timedelta(days=7)

jobs = JobRegistry()


@jobs.handle(service.DELETE_FILES_JOB)
async def delete_media_files(context: AppContext, payload: service.DeleteFilesPayload) -> None:
    for media_id in payload.media_ids:
        await storage.delete_photo_files(context.settings.media_directory, media_id)


@jobs.repeat(timedelta(hours=24))
async def delete_unreferenced_media(context: AppContext) -> None:
    now = get_current_time()
    has_no_reference = and_(*(~reference for reference in list_media_references()))
    is_marked = Media.unreferenced_since.is_not(None)
    async with context.database.begin_transaction() as db_session:
        # One process at a time: these updates lock many rows in no particular order.
        if not await db_session.scalar(select(func.pg_try_advisory_xact_lock(func.hashtext(__name__)))):
            return
        await db_session.execute(
            update(Media).where(is_marked, or_(*list_media_references())).values(unreferenced_since=None)
        )
        await db_session.execute(
            update(Media).where(~is_marked, has_no_reference).values(unreferenced_since=now)
        )

        # Lock first, so that the DELETE's own snapshot sees any reference committed in the meantime.
        is_expired = Media.unreferenced_since < now - UNREFERENCED_RETENTION
        await db_session.execute(select(Media.id).where(is_expired).with_for_update())
        await service.delete_media(db_session, and_(is_expired, has_no_reference))


def list_media_references() -> list[ColumnElement[bool]]:
    """Return one EXISTS per foreign key to `media`, so that a new table is covered without a change here."""
    return [
        exists().where(foreign_key.parent == Media.id)
        for table in Base.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.references(Base.metadata.tables[Media.__tablename__])
    ]
