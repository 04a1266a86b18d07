from datetime import timedelta

from sqlalchemy import func, select, update

from komshu.core.clock import get_current_time
from komshu.core.context import AppContext
from komshu.core.jobs import JobRegistry
from komshu.media import service, storage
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
    is_unreferenced = service.is_unreferenced()
    is_marked = Media.unreferenced_since.is_not(None)
    async with context.database.begin_transaction() as db_session:
        # One process at a time: these updates lock many rows in no particular order.
        if not await db_session.scalar(select(func.pg_try_advisory_xact_lock(func.hashtext(__name__)))):
            return
        await db_session.execute(
            update(Media).where(is_marked, ~is_unreferenced).values(unreferenced_since=None)
        )
        await db_session.execute(
            update(Media).where(~is_marked, is_unreferenced).values(unreferenced_since=now)
        )

        await service.delete_if_unreferenced(
            db_session, Media.unreferenced_since < now - UNREFERENCED_RETENTION
        )
