import asyncio
from uuid import uuid4

import pytest

from komshu.media.urls import build_media_url
from komshu.models.chat import Message
from komshu.models.enums import MediaPurpose
from komshu.models.listings import Listing
from komshu.models.offers import Offer
from tests.support.moderation import create_report, decide_report, fetch_admin_items, fetch_listing
from tests.support.notifications import get_mails
from tests.support.offers import create_accepted_offer, create_offer
from tests.support.responses import get_refusal

ACTIONS = ["dismiss", "remove", "ban"]


@pytest.fixture
async def report_id(client, neighbor, listing):
    return await create_report(client, neighbor, "listing", listing)


@pytest.fixture
def report_and_remove(client, neighbor, moderator):
    async def remove(target_type, target):
        report_id = await create_report(client, neighbor, target_type, target)
        (await decide_report(client, moderator, report_id, "remove")).raise_for_status()

    return remove


@pytest.mark.parametrize("action", ACTIONS)
@pytest.mark.usefixtures("report_id")
async def test_decision_resolves_the_whole_group(client, factory, moderator, listing, action):
    await create_report(client, await factory.create_user(), "listing", listing)
    [group] = await fetch_admin_items(client, moderator, "reports")

    await decide_report(client, moderator, group["lastReportId"], action)

    assert await fetch_admin_items(client, moderator, "reports") == []


async def test_dismissal_leaves_the_listing_active(client, neighbor, moderator, listing, report_id):
    await decide_report(client, moderator, report_id, "dismiss")

    assert (await fetch_listing(client, neighbor, listing.id))["status"] == "active"


async def test_dismissal_keeps_a_report_that_the_moderator_has_not_seen(
    client, factory, moderator, listing, report_id
):
    later_report_id = await create_report(client, await factory.create_user(), "listing", listing)

    await decide_report(client, moderator, report_id, "dismiss")

    [group] = await fetch_admin_items(client, moderator, "reports")
    assert [report["id"] for report in group["reports"]] == [later_report_id]


async def test_target_can_be_reported_again_after_a_dismissal(
    client, neighbor, moderator, listing, report_id
):
    await decide_report(client, moderator, report_id, "dismiss")

    assert await create_report(client, neighbor, "listing", listing) != report_id


async def test_listing_removal_cancels_its_accepted_offer(factory, user, neighbor, report_and_remove):
    offer = await create_accepted_offer(factory, sender=neighbor, owner=user)

    await report_and_remove("listing", offer.listing)

    assert (await factory.get_row(Offer, offer.id)).status == "cancelled"


async def test_listing_removal_releases_the_other_item(factory, user, neighbor, report_and_remove):
    offer = await create_accepted_offer(factory, sender=neighbor, owner=user)

    await report_and_remove("listing", offer.listing)

    assert (await factory.get_row(Listing, offer.offered_listings[0].id)).status == "active"


async def test_removal_hides_a_reported_photo_that_was_since_replaced(
    client, factory, user, moderator, listing, report_id
):
    update = {"photoUrls": [await factory.create_media_url(user)]}
    await client.patch(f"/listings/{listing.id}", json=update, headers=user.headers)

    await decide_report(client, moderator, report_id, "remove")

    assert (await client.get(build_media_url(listing.cover_media_id))).status_code == 404


async def test_removal_counts_although_the_owner_deleted_the_listing(
    client, user, neighbor, moderator, listing, report_id
):
    await client.delete(f"/listings/{listing.id}", headers=user.headers)

    await decide_report(client, moderator, report_id, "remove")

    await create_report(client, neighbor, "user", user)
    [group] = await fetch_admin_items(client, moderator, "reports")
    assert group["targetUser"]["removalCount"] == 1


async def test_message_removal_erases_the_body(factory, message, report_and_remove):
    await report_and_remove("message", message)

    removed_message = await factory.get_row(Message, message.id)
    assert (removed_message.is_removed, removed_message.body) == (True, "")


async def test_removed_opening_message_leaves_the_offer_too(
    client, factory, user, neighbor, report_and_remove
):
    offer = await create_offer(factory, sender=user, owner=neighbor, message="Pay me first.")
    [opening_message] = await factory.list_rows(Message)

    await report_and_remove("message", opening_message)

    assert (await client.get(f"/offers/{offer.id}", headers=neighbor.headers)).json()["message"] is None


async def test_removed_chat_photo_is_hidden_from_the_recipient(
    client, neighbor, photo_message, report_and_remove
):
    await report_and_remove("message", photo_message)

    response = await client.get(build_media_url(photo_message.media_id), headers=neighbor.headers)
    assert response.status_code == 404


async def test_profile_removal_erases_the_name_and_avatar(client, factory, user, report_and_remove):
    avatar_url = await factory.create_media_url(user, MediaPurpose.AVATAR)
    await client.patch("/profile", json={"avatarUrl": avatar_url}, headers=user.headers)

    await report_and_remove("user", user)

    profile = (await client.get("/profile", headers=user.headers)).json()
    assert (profile["displayName"], profile["avatarUrl"]) == (None, None)


async def test_profile_removal_hides_the_reported_and_the_current_avatar(
    client, factory, user, neighbor, moderator
):
    avatar_urls = [await factory.create_media_url(user, MediaPurpose.AVATAR) for _ in range(2)]
    await client.patch("/profile", json={"avatarUrl": avatar_urls[0]}, headers=user.headers)
    report_id = await create_report(client, neighbor, "user", user)
    await client.patch("/profile", json={"avatarUrl": avatar_urls[1]}, headers=user.headers)

    await decide_report(client, moderator, report_id, "remove")

    responses = [await client.get(url, headers=neighbor.headers) for url in avatar_urls]
    assert [response.status_code for response in responses] == [404, 404]


async def test_removal_is_mailed_to_the_author(user, message, adapters, run_jobs, report_and_remove):
    await report_and_remove("message", message)
    await run_jobs()

    [mail] = get_mails(adapters, user)
    assert "message" in mail.subject.lower()


@pytest.mark.parametrize("first_action", ACTIONS)
@pytest.mark.parametrize("second_action", ACTIONS)
async def test_second_moderator_gets_a_conflict(
    client, moderator, second_moderator, report_id, first_action, second_action
):
    await decide_report(client, moderator, report_id, first_action)

    response = await decide_report(client, second_moderator, report_id, second_action)

    assert get_refusal(response) == (409, "ALREADY_MODERATED")


async def test_report_resolved_with_its_group_gives_a_conflict(
    client, moderator, second_moderator, listing, report_id
):
    later_report_id = await create_report(client, moderator, "listing", listing)
    await decide_report(client, moderator, later_report_id, "dismiss")

    response = await decide_report(client, second_moderator, report_id, "remove")

    assert get_refusal(response) == (409, "ALREADY_MODERATED")


async def test_one_of_two_parallel_decisions_wins(client, moderator, second_moderator, report_id):
    responses = await asyncio.gather(
        decide_report(client, moderator, report_id, "dismiss"),
        decide_report(client, second_moderator, report_id, "ban"),
    )

    assert sorted(response.status_code for response in responses) == [204, 409]


async def test_retried_decision_succeeds(client, moderator, report_id):
    await decide_report(client, moderator, report_id, "remove")

    response = await decide_report(client, moderator, report_id, "remove")

    assert response.status_code == 204


async def test_unknown_report_is_not_found(client, moderator):
    response = await decide_report(client, moderator, uuid4(), "dismiss")

    assert get_refusal(response) == (404, "NOT_FOUND")
