from collections.abc import Sequence
from pathlib import Path
from uuid import UUID, uuid4

from pydantic import BaseModel
from sqlalchemy import ColumnElement, Update, and_, bindparam, delete, exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.core.jobs import JobType, enqueue_job
from komshu.core.statements import ANY_OF_IDS, USER_ID
from komshu.media import storage
from komshu.media.errors import MediaNotFoundError
from komshu.media.images import ProcessedImage
from komshu.media.urls import MediaUrl, parse_media_url
from komshu.models.base import Base
from komshu.models.enums import MediaPurpose
from komshu.models.media import Media


class DeleteFilesPayload(BaseModel):
    media_ids: list[UUID]


DELETE_FILES_JOB = JobType("delete_media_files", DeleteFilesPayload)

LOCK_OWNED_IDS = (
    select(Media.id)
    .where(Media.id == ANY_OF_IDS, Media.owner_id == USER_ID)
    .where(Media.purpose == bindparam("purpose"), ~Media.is_hidden)
    # Keeps the clean-up job from deleting a photo that this transaction is about to refer to.
    .with_for_update(read=True, key_share=True)
)


async def store_upload(
    db_session: AsyncSession,
    *,
    media_directory: Path,
    owner_id: UUID,
    purpose: MediaPurpose,
    image: ProcessedImage,
) -> Media:
    media = Media(id=uuid4(), owner_id=owner_id, purpose=purpose)
    await storage.write_photo_files(media_directory, media.id, image)
    db_session.add(media)
    return media


async def resolve_media_urls(
    db_session: AsyncSession, *, urls: Sequence[MediaUrl], owner_id: UUID, purpose: MediaPurpose
) -> list[UUID]:
    """Return the ids behind `urls`, in order, if all are the owner's uploads for this purpose."""
    media_ids = [parse_media_url(url) for url in urls]
    parameters = {"ids": media_ids, "user_id": owner_id, "purpose": purpose}
    owned_ids = set(await db_session.scalars(LOCK_OWNED_IDS, parameters))
    for url, media_id in zip(urls, media_ids, strict=True):
        if media_id not in owned_ids:
            raise MediaNotFoundError(f"url={url} is not an upload of the caller with purpose={purpose}")
    return media_ids


async def resolve_optional_media_url(
    db_session: AsyncSession, *, url: MediaUrl | None, owner_id: UUID, purpose: MediaPurpose
) -> UUID | None:
    if url is None:
        return None
    [media_id] = await resolve_media_urls(db_session, urls=[url], owner_id=owner_id, purpose=purpose)
    return media_id


async def get_media(db_session: AsyncSession, *, media_id: UUID) -> Media:
    media = await db_session.get(Media, media_id)
    if media is None:
        raise MediaNotFoundError(f"media_id={media_id} does not exist")
    return media


def build_hide_media_statement(*conditions: ColumnElement[bool]) -> Update:
    """Return the statement after which the matching photos are served only to moderators."""
    return update(Media).where(*conditions).values(is_hidden=True)


async def delete_media(db_session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Delete the matching rows now, and their files after the commit."""
    media_ids = list(await db_session.scalars(delete(Media).where(condition).returning(Media.id)))
    if media_ids:
        enqueue_job(db_session, DELETE_FILES_JOB, DeleteFilesPayload(media_ids=media_ids))


async def delete_if_unreferenced(db_session: AsyncSession, condition: ColumnElement[bool]) -> None:
    # Lock first, so that the DELETE's own snapshot sees any reference committed in the meantime.
    await db_session.execute(select(Media.id).where(condition).order_by(Media.id).with_for_update())
    await delete_media(db_session, and_(condition, is_unreferenced()))


def is_unreferenced() -> ColumnElement[bool]:
    """Check each foreign key to `media`, so that a new table is covered without a change here."""
    references = [
        exists().where(foreign_key.parent == Media.id)
        for table in Base.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.references(Base.metadata.tables[Media.__tablename__])
    ]
    return and_(*(~reference for reference in references))
