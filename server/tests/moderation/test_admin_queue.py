from datetime import timedelta
from uuid import uuid4

import pytest

from komshu.core.clock import get_current_time
from komshu.core.pagination import PAGE_SIZE
from komshu.media.urls import build_media_url
from komshu.models.enums import FlagCause, ListingStatus
from komshu.models.listings import ListingPhoto
from komshu.moderation.queue.reports import MAX_REPORTS_PER_GROUP
from tests.support.moderation import (
    ban_user,
    create_flagged_listing,
    create_rejected_listing,
    create_report,
    decide_listing,
    fetch_admin_items,
)
from tests.support.responses import get_refusal


def get_time_ago(**elapsed_time):
    return get_current_time() - timedelta(**elapsed_time)


def get_titles(items):
    return [item["content"]["title"] for item in items]


@pytest.mark.parametrize("name", ["counts", "reports", "flagged-listings", "rejected-listings", "history"])
async def test_user_cannot_read_the_queue(client, user, name):
    response = await client.get(f"/admin/{name}", headers=user.headers)

    assert get_refusal(response) == (403, "FORBIDDEN")


@pytest.mark.parametrize("path", ["listings/{}/decision", "reports/{}/decision", "bans/{}/lift"])
async def test_user_cannot_decide(client, user, path):
    response = await client.post(f"/admin/{path.format(uuid4())}", json={}, headers=user.headers)

    assert get_refusal(response) == (403, "FORBIDDEN")


async def test_counts_are_reported_targets_and_flagged_listings(
    client, factory, user, neighbor, moderator, listing
):
    await create_report(client, neighbor, "listing", listing)
    await create_report(client, moderator, "listing", listing)
    await create_flagged_listing(factory, user)
    await create_flagged_listing(factory, neighbor)
    await create_rejected_listing(factory, user)

    response = await client.get("/admin/counts", headers=moderator.headers)

    assert response.json() == {"reportCount": 1, "flaggedCount": 2}


async def test_flagged_listings_are_oldest_first(client, factory, user, moderator):
    await create_flagged_listing(factory, user, title="Newer", flagged_at=get_time_ago(hours=1))
    await create_flagged_listing(factory, user, title="Older", flagged_at=get_time_ago(hours=2))

    assert get_titles(await fetch_admin_items(client, moderator, "flagged-listings")) == ["Older", "Newer"]


async def test_flagged_listing_shows_its_text_and_photos(client, factory, user, moderator):
    listing = await create_flagged_listing(factory, user, title="Gloves", description="Worn logo.")

    [item] = await fetch_admin_items(client, moderator, "flagged-listings")

    content = item["content"]
    assert (content["title"], content["text"]) == ("Gloves", "Worn logo.")
    assert [photo["url"] for photo in content["photos"]] == [build_media_url(listing.cover_media_id)]


async def test_each_flagged_listing_has_its_own_photos_in_order(client, factory, user, moderator):
    expected_urls = []
    for _ in range(2):
        listing = await create_flagged_listing(factory, user)
        second_photo, third_photo = [await factory.create_media(user) for _ in range(2)]
        await factory.insert(ListingPhoto(listing_id=listing.id, position=2, media_id=third_photo.id))
        await factory.insert(ListingPhoto(listing_id=listing.id, position=1, media_id=second_photo.id))
        photo_ids = [listing.cover_media_id, second_photo.id, third_photo.id]
        expected_urls.append([build_media_url(photo_id) for photo_id in photo_ids])

    items = await fetch_admin_items(client, moderator, "flagged-listings")

    assert [[photo["url"] for photo in item["content"]["photos"]] for item in items] == expected_urls


async def test_flagged_listings_are_paged(client, factory, user, moderator):
    for _ in range(PAGE_SIZE + 1):
        await create_flagged_listing(factory, user)

    page = (await client.get("/admin/flagged-listings?page=2", headers=moderator.headers)).json()

    assert (len(page["items"]), page["hasMore"]) == (1, False)


async def test_banned_owners_listings_leave_the_queue(client, factory, user, moderator):
    await create_flagged_listing(factory, user)

    await ban_user(client, moderator, user)

    assert await fetch_admin_items(client, moderator, "flagged-listings") == []


async def test_rejected_listings_are_newest_first(client, factory, user, moderator):
    await create_rejected_listing(factory, user, title="Older", updated_at=get_time_ago(hours=2))
    await create_rejected_listing(factory, user, title="Newer", updated_at=get_time_ago(hours=1))

    assert get_titles(await fetch_admin_items(client, moderator, "rejected-listings")) == ["Newer", "Older"]


async def test_rejected_tab_omits_appeals_and_moderators_rejections(client, factory, user, moderator):
    await create_flagged_listing(factory, user, status=ListingStatus.REJECTED, flag_cause=FlagCause.APPEALED)
    await create_rejected_listing(factory, user, is_rejected_by_moderator=True)

    assert await fetch_admin_items(client, moderator, "rejected-listings") == []


@pytest.mark.parametrize(("action", "expected_count"), [("remove", 1), ("send_back", 0)])
async def test_only_removals_count_against_the_owner(
    client, factory, user, moderator, action, expected_count
):
    await decide_listing(client, moderator, await create_flagged_listing(factory, user), action)
    await create_flagged_listing(factory, user)

    [item] = await fetch_admin_items(client, moderator, "flagged-listings")

    assert item["owner"]["removalCount"] == expected_count


async def test_reports_are_grouped_by_target_oldest_first(client, user, neighbor, moderator, listing):
    await create_report(client, neighbor, "listing", listing)
    await create_report(client, neighbor, "user", user)
    await create_report(client, moderator, "listing", listing)

    groups = await fetch_admin_items(client, moderator, "reports")

    assert [(group["targetType"], group["reportCount"]) for group in groups] == [("listing", 2), ("user", 1)]


async def test_group_shows_each_reporter_reason_and_note(client, neighbor, moderator, listing):
    await create_report(client, neighbor, "listing", listing, reason="offensive", note="Rude title.")

    [group] = await fetch_admin_items(client, moderator, "reports")

    [report] = group["reports"]
    assert (report["reporter"]["displayName"], report["reason"], report["note"]) == (
        "Elif",
        "offensive",
        "Rude title.",
    )


async def test_group_shows_each_distinct_snapshot_once(client, factory, user, neighbor, moderator, listing):
    await create_report(client, neighbor, "listing", listing)
    await create_report(client, moderator, "listing", listing)
    await client.patch(f"/listings/{listing.id}", json={"title": "Chair"}, headers=user.headers)
    await create_report(client, await factory.create_user(), "listing", listing)

    [group] = await fetch_admin_items(client, moderator, "reports")

    assert [snapshot["title"] for snapshot in group["snapshots"]] == ["Tent", "Chair"]


async def test_large_group_lists_only_its_oldest_reports(client, factory, moderator, listing):
    report_ids = [
        await create_report(client, await factory.create_user(), "listing", listing)
        for _ in range(MAX_REPORTS_PER_GROUP + 1)
    ]

    [group] = await fetch_admin_items(client, moderator, "reports")

    assert [report["id"] for report in group["reports"]] == report_ids[:MAX_REPORTS_PER_GROUP]


async def test_report_pages_count_targets(client, factory, user, neighbor, moderator):
    for _ in range(PAGE_SIZE + 1):
        listing = await factory.create_listing(user)
        await create_report(client, neighbor, "listing", listing)
        await create_report(client, moderator, "listing", listing)

    page = (await client.get("/admin/reports", headers=moderator.headers)).json()

    assert (len(page["items"]), page["hasMore"]) == (PAGE_SIZE, True)
