import asyncio
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from komshu.media.router import MAX_UPLOAD_BODY_BYTES, UPLOAD_RATE_LIMIT
from komshu.models.media import Media
from komshu.workflows.account_deletion import delete_account
from tests.support.factory import build_jpeg
from tests.support.locks import wait_for_lock_waiter
from tests.support.responses import get_refusal


@pytest.fixture
def upload_photo(client, user):
    return lambda content, **fields: client.post(
        "/media", files={"file": content}, data=fields, headers=user.headers
    )


def build_geotagged_jpeg():
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (40.0, 59.0, 25.0)
    buffer = BytesIO()
    Image.new("RGB", (64, 48)).save(buffer, "JPEG", exif=exif)
    return buffer.getvalue()


async def test_uploaded_photo_is_served_at_its_url(client, upload_photo):
    url = (await upload_photo(build_jpeg((2000, 1000)))).json()["url"]

    response = await client.get(url)

    assert Image.open(BytesIO(response.content)).size == (1600, 800)


@pytest.mark.parametrize("purpose", ["listing", "avatar", "message"])
async def test_no_stored_file_has_exif_data(context, upload_photo, purpose):
    await upload_photo(build_geotagged_jpeg(), purpose=purpose)

    stored_files = [path.read_bytes() for path in context.settings.media_directory.rglob("*.jpg")]
    assert [dict(Image.open(BytesIO(content)).getexif()) for content in stored_files] == [{}, {}]


async def test_non_image_is_refused_and_not_stored(upload_photo, factory):
    response = await upload_photo(b"not a photo")

    assert response.is_client_error
    assert await factory.count_rows(Media) == 0


async def test_body_over_the_limit_is_refused(upload_photo):
    assert get_refusal(await upload_photo(bytes(MAX_UPLOAD_BODY_BYTES))) == (413, "BODY_TOO_LARGE")


async def test_upload_past_the_hourly_limit_is_refused(context, upload_photo, user):
    for _ in range(UPLOAD_RATE_LIMIT.amount):
        context.rate_limiter.consume(UPLOAD_RATE_LIMIT, action="upload", key=user.id)

    assert get_refusal(await upload_photo(build_jpeg())) == (429, "RATE_LIMITED")


async def test_unwritable_media_directory_gives_a_clear_error(context, upload_photo, factory):
    context.settings.media_directory.write_text("a file where the directory should be")

    assert get_refusal(await upload_photo(build_jpeg())) == (503, "MEDIA_STORAGE_UNAVAILABLE")
    assert await factory.count_rows(Media) == 0


async def test_upload_during_account_deletion_is_not_stored(context, upload_photo, factory, user):
    async with context.database.begin_transaction() as db_session:
        await delete_account(db_session, user_id=user.id)
        upload_task = asyncio.create_task(upload_photo(build_jpeg()))
        await wait_for_lock_waiter(context)

    assert get_refusal(await upload_task) == (401, "UNAUTHENTICATED")
    assert await factory.count_rows(Media) == 0
