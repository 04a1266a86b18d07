from http import HTTPStatus
from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Form, UploadFile
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import FileResponse
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.auth.dependencies import BearerCredentials, CurrentUser, limit_rate
from komshu.auth.service import authenticate_token_on_connection
from komshu.core.context import AppContext, Context, DatabaseSession
from komshu.core.rate_limits import HOUR_SECONDS, RateLimit
from komshu.media import access, service
from komshu.media.errors import MediaNotFoundError
from komshu.media.images import process_image
from komshu.media.schemas import MediaPublic
from komshu.media.storage import PhotoSize, find_photo_file
from komshu.media.urls import build_media_url
from komshu.models.enums import MediaPurpose
from komshu.models.media import Media
from komshu.users.service import lock_acting_user

# The app sends at most 2 MB; the rest is room for the multipart framing and other clients.
MAX_UPLOAD_BODY_BYTES = 3 * 1024 * 1024
UPLOAD_RATE_LIMIT = RateLimit(300, HOUR_SECONDS)
PUBLIC_CACHE_CONTROL = "public, max-age=31536000, immutable"
PRIVATE_CACHE_CONTROL = "private, max-age=86400"
JPEG_MEDIA_TYPE = "image/jpeg"
# Not declared through the response class, whose media type FastAPI would document for errors too.
JPEG_RESPONSES: dict[int | str, dict[str, Any]] = {HTTPStatus.OK: {"content": {JPEG_MEDIA_TYPE: {}}}}

router = APIRouter(tags=["media"], max_body_size=MAX_UPLOAD_BODY_BYTES)


@router.post("/media", status_code=HTTPStatus.CREATED, dependencies=[limit_rate("upload", UPLOAD_RATE_LIMIT)])
async def upload_media(
    file: UploadFile,
    user: CurrentUser,
    context: Context,
    db_session: DatabaseSession,
    purpose: Annotated[MediaPurpose, Form()] = MediaPurpose.LISTING,
) -> MediaPublic:
    image = await run_in_threadpool(process_image, await file.read())
    # After the slow step, so that no connection is held during it.
    await lock_acting_user(db_session, user_id=user.id)
    media = await service.store_upload(
        db_session,
        media_directory=context.settings.media_directory,
        owner_id=user.id,
        purpose=purpose,
        image=image,
    )
    return MediaPublic(url=build_media_url(media.id))


@router.get("/media/{media_id}.jpg", response_class=FileResponse, responses=JPEG_RESPONSES)
async def get_photo(
    media_id: UUID, credentials: BearerCredentials, context: Context, db_session: DatabaseSession
) -> FileResponse:
    return await serve_photo(
        context, db_session, media_id=media_id, size=PhotoSize.FULL, credentials=credentials
    )


@router.get("/media/thumbnails/{media_id}.jpg", response_class=FileResponse, responses=JPEG_RESPONSES)
async def get_thumbnail(
    media_id: UUID, credentials: BearerCredentials, context: Context, db_session: DatabaseSession
) -> FileResponse:
    return await serve_photo(
        context, db_session, media_id=media_id, size=PhotoSize.THUMBNAIL, credentials=credentials
    )


async def serve_photo(
    context: AppContext,
    db_session: AsyncSession,
    *,
    media_id: UUID,
    size: PhotoSize,
    credentials: BearerCredentials,
) -> FileResponse:
    media = await service.get_media(db_session, media_id=media_id)
    is_public = access.is_public(media)
    if not is_public and not await is_authorized_viewer(
        db_session, context, media=media, credentials=credentials
    ):
        raise MediaNotFoundError(f"media_id={media_id} does not exist")
    return FileResponse(
        await find_photo_file(context.settings.media_directory, media_id, size),
        media_type=JPEG_MEDIA_TYPE,
        headers={"Cache-Control": PUBLIC_CACHE_CONTROL if is_public else PRIVATE_CACHE_CONTROL},
    )


async def is_authorized_viewer(
    db_session: AsyncSession, context: AppContext, *, media: Media, credentials: BearerCredentials
) -> bool:
    if credentials is None:
        return False
    user = await authenticate_token_on_connection(
        await db_session.connection(), context.settings, token=credentials.credentials
    )
    user.require_not_banned()
    return await access.can_view_private_photo(db_session, media=media, user_id=user.id, role=user.role)
