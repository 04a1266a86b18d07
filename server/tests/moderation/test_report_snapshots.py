import pytest

from komshu.media.jobs import delete_unreferenced_media
from komshu.media.urls import build_media_url
from komshu.models.enums import MediaPurpose
from komshu.models.moderation import Report
from komshu.moderation.jobs import delete_expired_reports
from tests.support.moderation import create_report, decide_report, fetch_admin_items


@pytest.fixture
async def report_id(client, neighbor, listing):
    return await create_report(client, neighbor, "listing", listing)


@pytest.fixture
def fetch_snapshots(client, moderator):
    async def fetch():
        [group] = await fetch_admin_items(client, moderator, "reports")
        return group["snapshots"]

    return fetch


@pytest.mark.usefixtures("report_id")
async def test_snapshot_survives_an_edit(client, factory, user, listing, fetch_snapshots):
    update = {"title": "Chair", "description": "", "photoUrls": [await factory.create_media_url(user)]}

    await client.patch(f"/listings/{listing.id}", json=update, headers=user.headers)

    [snapshot] = await fetch_snapshots()
    assert (snapshot["title"], snapshot["text"]) == ("Tent", "Sleeps two.")
    assert [photo["url"] for photo in snapshot["photos"]] == [build_media_url(listing.cover_media_id)]


@pytest.mark.usefixtures("report_id")
async def test_photo_of_a_deleted_listing_survives_the_clean_up(client, user, moderator, listing, run_after):
    await client.delete(f"/listings/{listing.id}", headers=user.headers)

    await run_after(delete_unreferenced_media, days=0)
    await run_after(delete_unreferenced_media, days=8)

    response = await client.get(build_media_url(listing.cover_media_id), headers=moderator.headers)
    assert response.status_code == 200


@pytest.mark.usefixtures("report_id")
async def test_snapshot_survives_account_deletion(client, user, fetch_snapshots):
    (await client.delete("/profile", headers=user.headers)).raise_for_status()

    [snapshot] = await fetch_snapshots()
    assert (snapshot["title"], len(snapshot["photos"])) == ("Tent", 1)


async def test_user_snapshot_has_the_name_and_avatar(client, factory, user, neighbor, fetch_snapshots):
    avatar_url = await factory.create_media_url(user, MediaPurpose.AVATAR)
    await client.patch("/profile", json={"avatarUrl": avatar_url}, headers=user.headers)

    await create_report(client, neighbor, "user", user)

    [snapshot] = await fetch_snapshots()
    assert (snapshot["title"], snapshot["photos"][0]["url"]) == ("Deniz", avatar_url)


async def test_message_snapshot_has_the_body(client, neighbor, message, fetch_snapshots):
    await create_report(client, neighbor, "message", message)

    assert await fetch_snapshots() == [{"title": None, "text": message.body, "photos": []}]


async def test_moderator_can_view_a_reported_chat_photo(
    client, neighbor, moderator, photo_message, fetch_snapshots
):
    await create_report(client, neighbor, "message", photo_message)

    [snapshot] = await fetch_snapshots()
    response = await client.get(snapshot["photos"][0]["url"], headers=moderator.headers)
    assert response.status_code == 200


async def test_moderator_cannot_view_an_unreported_chat_photo(client, moderator, photo_message):
    response = await client.get(build_media_url(photo_message.media_id), headers=moderator.headers)

    assert response.status_code == 404


@pytest.mark.parametrize(("elapsed_days", "expected_count"), [(29, 1), (30, 0)])
async def test_report_is_erased_30_days_after_resolution(
    client, factory, moderator, report_id, run_after, elapsed_days, expected_count
):
    await decide_report(client, moderator, report_id, "dismiss")

    await run_after(delete_expired_reports, days=elapsed_days)

    assert await factory.count_rows(Report) == expected_count


@pytest.mark.usefixtures("report_id")
async def test_open_report_is_never_erased(factory, run_after):
    await run_after(delete_expired_reports, days=365)

    assert await factory.count_rows(Report) == 1


async def test_erasure_deletes_the_files_of_removed_content(
    client, context, moderator, report_id, run_after, run_jobs
):
    await decide_report(client, moderator, report_id, "remove")

    await run_after(delete_expired_reports, days=30)
    await run_jobs()

    assert list(context.settings.media_directory.rglob("*.jpg")) == []


async def test_erasure_keeps_a_photo_that_is_still_listed(
    client, moderator, listing, report_id, run_after, run_jobs
):
    await decide_report(client, moderator, report_id, "dismiss")

    await run_after(delete_expired_reports, days=30)
    await run_jobs()

    assert (await client.get(build_media_url(listing.cover_media_id))).status_code == 200
