from datetime import timedelta

import pytest
import time_machine

from komshu.core.clock import get_current_time
from komshu.media.jobs import delete_unreferenced_media
from komshu.models.media import Media


@pytest.fixture
def clean_up(context, run_jobs):
    async def clean_up_after(*, days):
        with time_machine.travel(get_current_time() + timedelta(days=days)):
            await delete_unreferenced_media(context)
        await run_jobs()

    return clean_up_after


async def test_upload_unused_for_7_days_is_deleted_with_its_files(context, clean_up, factory, user):
    await factory.create_media(user)

    await clean_up(days=8)

    assert await factory.count_rows(Media) == 0
    assert list(context.settings.media_directory.rglob("*.jpg")) == []


async def test_recent_unused_upload_is_kept(clean_up, factory, user):
    await factory.create_media(user)

    await clean_up(days=6)

    assert await factory.count_rows(Media) == 1


async def test_listing_photo_is_kept(clean_up, factory, user):
    await factory.create_listing(user)

    await clean_up(days=8)

    assert await factory.count_rows(Media) == 1


@pytest.mark.parametrize(("days_after_removal", "expected_count"), [(6, 1), (8, 0)])
async def test_photo_of_a_removed_listing_lasts_7_more_days(
    client, clean_up, factory, user, days_after_removal, expected_count
):
    listing = await factory.create_listing(user)
    await clean_up(days=30)
    await client.delete(f"/listings/{listing.id}", headers=user.headers)
    await clean_up(days=31)

    await clean_up(days=31 + days_after_removal)

    assert await factory.count_rows(Media) == expected_count
