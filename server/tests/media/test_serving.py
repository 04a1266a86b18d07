import asyncio
from uuid import uuid4

from komshu.media.storage import delete_photo_files
from komshu.media.urls import build_media_url, build_thumbnail_url
from komshu.models.enums import MediaPurpose
from tests.support.responses import get_refusal


async def test_listing_thumbnail_is_public_and_cached_for_long(client, factory, user):
    media = await factory.create_media(user)

    response = await client.get(build_thumbnail_url(media.id))

    assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"


async def test_chat_photo_is_cached_privately(client, factory, user):
    response = await client.get(
        await factory.create_media_url(user, MediaPurpose.MESSAGE), headers=user.headers
    )

    assert response.headers["Cache-Control"].startswith("private")


async def test_more_chat_photos_than_pooled_connections_load_at_once(client, context, factory, user):
    url = await factory.create_media_url(user, MediaPurpose.MESSAGE)
    request_count = 2 * context.database.read_engine.pool.size()

    responses = await asyncio.gather(*(client.get(url, headers=user.headers) for _ in range(request_count)))

    assert {response.status_code for response in responses} == {200}


async def test_chat_photo_is_not_served_anonymously(client, factory, user):
    response = await client.get(await factory.create_media_url(user, MediaPurpose.MESSAGE))

    assert get_refusal(response) == (404, "MEDIA_NOT_FOUND")


async def test_hidden_photo_is_not_served_to_its_owner(client, factory, user):
    media = await factory.create_media(user, is_hidden=True)

    assert (await client.get(build_media_url(media.id), headers=user.headers)).status_code == 404


async def test_hidden_photo_is_served_to_a_moderator(client, factory, user, moderator):
    media = await factory.create_media(user, is_hidden=True)

    assert (await client.get(build_media_url(media.id), headers=moderator.headers)).status_code == 200


async def test_unreported_chat_photo_is_not_served_to_a_moderator(client, factory, user, moderator):
    url = await factory.create_media_url(user, MediaPurpose.MESSAGE)

    assert (await client.get(url, headers=moderator.headers)).status_code == 404


async def test_photo_whose_file_is_missing_is_not_found(client, context, factory, user):
    media = await factory.create_media(user)
    await delete_photo_files(context.settings.media_directory, media.id)

    assert get_refusal(await client.get(build_media_url(media.id))) == (404, "MEDIA_NOT_FOUND")


async def test_unknown_photo_is_not_found(client):
    assert get_refusal(await client.get(build_media_url(uuid4()))) == (404, "MEDIA_NOT_FOUND")
