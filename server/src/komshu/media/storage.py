"""Photo files in the media directory."""

from contextlib import suppress
from enum import StrEnum, auto
from pathlib import Path
from uuid import UUID

import aiofiles
import aiofiles.os

from komshu.media.errors import MediaNotFoundError, MediaStorageUnavailableError
from komshu.media.images import ProcessedImage


class PhotoSize(StrEnum):
    FULL = auto()
    THUMBNAIL = auto()


def get_photo_path(media_directory: Path, media_id: UUID, size: PhotoSize) -> Path:
    # The two-character subdirectory keeps directories small.
    return media_directory / media_id.hex[:2] / f"{media_id}.{size}.jpg"


async def write_photo_files(media_directory: Path, media_id: UUID, image: ProcessedImage) -> None:
    """Write both sizes, or neither."""
    try:
        for size, content in ((PhotoSize.FULL, image.full), (PhotoSize.THUMBNAIL, image.thumbnail)):
            path = get_photo_path(media_directory, media_id, size)
            await aiofiles.os.makedirs(path.parent, exist_ok=True)
            async with aiofiles.open(path, "wb") as file:
                await file.write(content)
    except OSError as error:
        with suppress(OSError):
            await delete_photo_files(media_directory, media_id)
        raise MediaStorageUnavailableError(f"Cannot write to MEDIA_DIRECTORY: {error.strerror}") from error


async def find_photo_file(media_directory: Path, media_id: UUID, size: PhotoSize) -> Path:
    path = get_photo_path(media_directory, media_id, size)
    if not await aiofiles.os.path.isfile(path):
        raise MediaNotFoundError(f"media_id={media_id} has no file of size={size} in MEDIA_DIRECTORY")
    return path


async def read_thumbnail(media_directory: Path, media_id: UUID) -> bytes:
    path = await find_photo_file(media_directory, media_id, PhotoSize.THUMBNAIL)
    async with aiofiles.open(path, "rb") as file:
        return await file.read()


async def delete_photo_files(media_directory: Path, media_id: UUID) -> None:
    for size in PhotoSize:
        with suppress(FileNotFoundError):
            await aiofiles.os.remove(get_photo_path(media_directory, media_id, size))
