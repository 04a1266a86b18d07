import pytest

from dev.fakes.vision import UNRECOGNIZED_PHOTO_DRAFTS
from komshu.models.enums import Locale
from tests.support.responses import get_refusal


async def request_draft(client, user, photo_url):
    return await client.post("/listings/ai-draft", json={"photoUrls": [photo_url]}, headers=user.headers)


@pytest.mark.parametrize("locale", list(Locale))
async def test_draft_is_in_the_language_of_the_user(client, factory, locale):
    user = await factory.create_user(locale=locale)

    response = await request_draft(client, user, await factory.create_media_url(user))

    assert response.json()["title"] == UNRECOGNIZED_PHOTO_DRAFTS[locale].title


async def test_failing_model_is_unavailable(client, factory, adapters, user):
    adapters.vision_model.draft_availability = "failing"

    response = await request_draft(client, user, await factory.create_media_url(user))

    assert get_refusal(response) == (503, "AI_UNAVAILABLE")


async def test_photo_of_another_user_is_refused(client, factory, user, neighbor):
    response = await request_draft(client, user, await factory.create_media_url(neighbor))

    assert get_refusal(response) == (404, "MEDIA_NOT_FOUND")


async def test_no_connection_is_held_while_the_model_works(
    client, context, factory, adapters, user, monkeypatch
):
    checked_out_counts = []

    async def record_connections(*, photos, locale):
        engines = (context.database.read_engine, context.database.write_engine)
        checked_out_counts.extend(engine.pool.checkedout() for engine in engines)
        return UNRECOGNIZED_PHOTO_DRAFTS[locale]

    monkeypatch.setattr(adapters.vision_model, "draft_listing", record_connections)

    await request_draft(client, user, await factory.create_media_url(user))

    assert checked_out_counts == [0, 0]
