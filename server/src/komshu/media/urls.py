"""Media URLs are paths on the API's origin."""

from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

UUID_PATTERN = "[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}"

MediaUrl = Annotated[str, StringConstraints(pattern=rf"^/media/{UUID_PATTERN}\.jpg$")]


def build_media_url(media_id: UUID) -> str:
    return f"/media/{media_id}.jpg"


def build_thumbnail_url(media_id: UUID | None) -> str | None:
    return f"/media/thumbnails/{media_id}.jpg" if media_id else None


def parse_media_url(url: MediaUrl) -> UUID:
    return UUID(url.removeprefix("/media/").removesuffix(".jpg"))
