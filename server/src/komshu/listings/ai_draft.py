from uuid import UUID

from komshu.core.context import AppContext
from komshu.integrations.vision import VisionModelUnavailableError
from komshu.listings.errors import AiUnavailableError
from komshu.listings.schemas import AiDraftPublic
from komshu.media.service import resolve_media_urls
from komshu.media.storage import read_thumbnail
from komshu.models.enums import Locale, MediaPurpose


async def draft_listing(
    context: AppContext, *, user_id: UUID, locale: Locale, photo_urls: list[str]
) -> AiDraftPublic:
    # A session of its own, so that no connection is held while the model works.
    async with context.database.open_read_session() as db_session:
        photo_ids = await resolve_media_urls(
            db_session, urls=photo_urls, owner_id=user_id, purpose=MediaPurpose.LISTING
        )
    photos = [await read_thumbnail(context.settings.media_directory, photo_id) for photo_id in photo_ids]
    try:
        draft = await context.adapters.vision_model.draft_listing(photos=photos, locale=locale)
    except VisionModelUnavailableError as error:
        raise AiUnavailableError("The vision model returned no draft") from error
    return AiDraftPublic.model_validate(draft)
