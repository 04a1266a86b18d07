import asyncio
from uuid import uuid4

import pytest

from komshu.models.enums import ListingStatus
from komshu.models.listings import Listing
from komshu.models.offers import Offer
from tests.support.moderation import (
    ban_user,
    create_flagged_listing,
    create_report,
    decide_listing,
    decide_report,
    fetch_admin_items,
    fetch_listing,
    lift_ban,
    submit_listing,
)
from tests.support.notifications import get_mails
from tests.support.offers import create_accepted_offer, create_offer
from tests.support.responses import get_refusal


@pytest.fixture
def get_status(factory):
    async def get(model, row_id):
        return (await factory.get_row(model, row_id)).status

    return get


async def test_banned_user_is_refused_with_the_reason(client, user, moderator):
    await ban_user(client, moderator, user, reason="spam")

    response = await client.get("/profile", headers=user.headers)

    assert (*get_refusal(response), response.json()["banReason"]) == (403, "USER_BANNED", "spam")


async def test_ban_is_mailed(client, user, moderator, adapters, run_jobs):
    await ban_user(client, moderator, user)
    await run_jobs()

    assert len(get_mails(adapters, user)) == 1


async def test_ban_hides_the_users_listings(client, user, neighbor, moderator, listing):
    await ban_user(client, moderator, user)

    assert (await fetch_listing(client, neighbor, listing.id))["code"] == "LISTING_NOT_FOUND"


@pytest.mark.parametrize(
    ("status", "expected_status"),
    [
        ("active", "paused"),
        ("paused", "paused"),
        ("pending_review", "pending_review"),
        ("rejected", "rejected"),
        ("completed", "completed"),
    ],
)
async def test_ban_pauses_only_published_listings(
    client, factory, user, moderator, get_status, status, expected_status
):
    listing = await factory.create_listing(user, status=status)

    await ban_user(client, moderator, user)

    assert await get_status(Listing, listing.id) == expected_status


async def test_ban_cancels_sent_and_received_offers(client, factory, user, neighbor, moderator, get_status):
    offers = [
        await create_offer(factory, sender=user, owner=neighbor),
        await create_accepted_offer(factory, sender=neighbor, owner=user),
    ]

    await ban_user(client, moderator, user)

    assert [await get_status(Offer, offer.id) for offer in offers] == ["cancelled", "cancelled"]


async def test_ban_pauses_the_users_reserved_item(client, factory, user, neighbor, moderator, get_status):
    offer = await create_accepted_offer(factory, sender=neighbor, owner=user)

    await ban_user(client, moderator, user)

    assert await get_status(Listing, offer.listing.id) == "paused"


async def test_ban_releases_the_other_sides_item(client, factory, user, neighbor, moderator, get_status):
    offer = await create_accepted_offer(factory, sender=neighbor, owner=user)

    await ban_user(client, moderator, user)

    assert await get_status(Listing, offer.offered_listings[0].id) == "active"


async def test_ban_during_an_accept_leaves_nothing_reserved(client, factory, user, neighbor, moderator):
    offer = await create_offer(factory, sender=user, owner=neighbor)
    report_id = await create_report(client, neighbor, "user", user)

    await asyncio.gather(
        decide_report(client, moderator, report_id, "ban"),
        client.post(f"/offers/{offer.id}/accept", headers=neighbor.headers),
    )

    assert await factory.count_rows(Listing, Listing.status == ListingStatus.RESERVED) == 0


async def test_ban_during_an_approval_leaves_the_listing_paused(
    client, factory, user, moderator, second_moderator, get_status
):
    listing = await create_flagged_listing(factory, user)
    report_id = await create_report(client, moderator, "user", user)

    await asyncio.gather(
        decide_report(client, moderator, report_id, "ban"),
        decide_listing(client, second_moderator, listing, "approve"),
    )

    assert await get_status(Listing, listing.id) == "paused"


async def test_models_approval_pauses_a_banned_owners_listing(
    client, factory, user, moderator, run_jobs, get_status
):
    listing_id = await submit_listing(client, factory, user)
    await ban_user(client, moderator, user)

    await run_jobs()

    assert await get_status(Listing, listing_id) == "paused"


async def test_banned_user_cannot_be_banned_again(client, user, neighbor, moderator, listing):
    report_id = await create_report(client, neighbor, "listing", listing)
    await ban_user(client, moderator, user)

    response = await decide_report(client, moderator, report_id, "ban")

    assert get_refusal(response) == (409, "ALREADY_MODERATED")


async def test_reports_about_other_content_stay_open_after_a_ban(client, user, neighbor, moderator, listing):
    await create_report(client, neighbor, "listing", listing)

    await ban_user(client, moderator, user)

    [group] = await fetch_admin_items(client, moderator, "reports")
    assert (group["targetType"], group["targetUser"]["isBanned"]) == ("listing", True)


async def test_lifting_restores_the_session(client, user, moderator):
    await lift_ban(client, moderator, await ban_user(client, moderator, user))

    assert (await client.get("/profile", headers=user.headers)).status_code == 200


@pytest.mark.parametrize("status", ["active", "paused"])
async def test_lifting_restores_the_earlier_listing_status(
    client, factory, user, moderator, get_status, status
):
    listing = await factory.create_listing(user, status=status)

    await lift_ban(client, moderator, await ban_user(client, moderator, user))

    assert await get_status(Listing, listing.id) == status


async def test_lifting_publishes_a_listing_approved_during_the_ban(
    client, factory, user, moderator, get_status
):
    listing = await create_flagged_listing(factory, user)
    ban_id = await ban_user(client, moderator, user)
    await decide_listing(client, moderator, listing, "approve")

    await lift_ban(client, moderator, ban_id)

    assert await get_status(Listing, listing.id) == "active"


async def test_lifting_does_not_restore_a_listing_removed_during_the_ban(
    client, user, moderator, listing, get_status
):
    ban_id = await ban_user(client, moderator, user)
    await decide_report(
        client, moderator, await create_report(client, moderator, "listing", listing), "remove"
    )

    await lift_ban(client, moderator, ban_id)

    assert await get_status(Listing, listing.id) == "removed"


async def test_listing_can_be_decided_after_its_ban_is_lifted(client, factory, user, moderator):
    listing = await create_flagged_listing(factory, user)
    await decide_listing(client, moderator, listing, "ban")
    [ban] = await fetch_admin_items(client, moderator, "history")
    await lift_ban(client, moderator, ban["id"])

    response = await decide_listing(client, moderator, listing, "approve")

    assert response.status_code == 204


async def test_second_moderator_lifting_gets_a_conflict(client, user, moderator, second_moderator):
    ban_id = await ban_user(client, moderator, user)

    responses = await asyncio.gather(
        lift_ban(client, moderator, ban_id), lift_ban(client, second_moderator, ban_id)
    )

    assert sorted(response.status_code for response in responses) == [204, 409]


async def test_retried_lift_does_not_lift_a_later_ban(client, user, moderator):
    first_ban_id = await ban_user(client, moderator, user)
    await lift_ban(client, moderator, first_ban_id)
    await ban_user(client, moderator, user)

    await lift_ban(client, moderator, first_ban_id)

    assert (await client.get("/profile", headers=user.headers)).status_code == 403


async def test_unknown_ban_is_not_found(client, moderator):
    assert get_refusal(await lift_ban(client, moderator, uuid4())) == (404, "NOT_FOUND")
