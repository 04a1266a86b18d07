from functools import partial

import pytest

from komshu.integrations.vision import Decision, Verdict, VisionModelUnavailableError
from komshu.models.enums import ListingStatus, ModerationReason
from tests.support.moderation import create_flagged_listing, fetch_listing, submit_listing
from tests.support.notifications import get_pushes, register_device

APPROVAL = Verdict(Decision.APPROVE)
REJECTION = Verdict(Decision.REJECT, ModerationReason.WEAPONS)
SUSPICION = Verdict(Decision.NEEDS_REVIEW, ModerationReason.COUNTERFEITS)


@pytest.fixture
def review_listing(client, factory, user, run_jobs):
    """Submit a listing, run its review, and return it as its owner sees it."""

    async def review(**overrides):
        listing_id = await submit_listing(client, factory, user, **overrides)
        await run_jobs()
        return await fetch_listing(client, user, listing_id)

    return review


@pytest.fixture
def review_photos(review_listing, factory, user, adapters):
    """Review a listing with one photo per model reply. A reply that is an exception is raised."""

    async def review(*replies):
        remaining_replies = iter(replies)

        async def moderate_listing(**_):
            reply = next(remaining_replies)
            if isinstance(reply, Exception):
                raise reply
            return reply

        adapters.vision_model.moderate_listing = moderate_listing
        return await review_listing(photoUrls=[await factory.create_media_url(user) for _ in replies])

    return review


def interrupt_first_review(adapters, action):
    """Run `action` while the model works on its first request, which it approves. Later requests fail."""
    original_method = adapters.vision_model.moderate_listing
    adapters.vision_model.moderation_availability = "failing"

    async def moderate_listing(**_):
        adapters.vision_model.moderate_listing = original_method
        await action()
        return APPROVAL

    adapters.vision_model.moderate_listing = moderate_listing


async def test_approved_listing_becomes_active(review_listing):
    listing = await review_listing()

    assert listing["status"] == "active"


@pytest.mark.parametrize(
    ("description", "expected_reason"),
    [
        ("0532 000 00 00", "phone_number"),
        ("\uff10\uff15\uff13\uff12 \uff10\uff10\uff10 \uff10\uff10 \uff10\uff10", "phone_number"),
        ("05\u200b32 0\u200b00 00 0\u200b0", "phone_number"),
        ("Call +44 20 7946 0958", "phone_number"),
        ("ornek[.]com", "link"),
        ("deniz@example.com", "email"),
        ("TR33 0006 1005 1978 6457 8413 26", "iban"),
    ],
)
async def test_contact_detail_is_rejected_with_its_reason(review_listing, description, expected_reason):
    listing = await review_listing(description=description)

    assert (listing["status"], listing["moderationReason"]) == ("rejected", expected_reason)


async def test_contact_detail_in_title_is_rejected(review_listing):
    listing = await review_listing(title="Koltuk 0532 000 00 00")

    assert listing["status"] == "rejected"


async def test_contact_detail_is_rejected_without_the_model(review_listing, adapters):
    await review_listing(description="0532 000 00 00")

    assert adapters.vision_model.moderation_requests == []


@pytest.mark.parametrize(
    "text",
    [
        "+12 parça",
        "120x60x75 cm",
        "36-38-40 beden",
        "05.10.2021",
        "ISBN 978-975-07-1853-3",
        "temiz.az kullanıldı",
        "VB.NET kitabı",
    ],
)
async def test_text_that_resembles_a_contact_detail_passes(review_listing, text):
    listing = await review_listing(title=text, description=text)

    assert listing["status"] == "active"


@pytest.mark.parametrize(
    "title", ["hot glue gun", "silikon tabancası", "Burgundy scarf", "kedi taşıma çantası"]
)
async def test_no_keyword_rule_overrides_the_model(review_listing, title):
    listing = await review_listing(title=title)

    assert listing["status"] == "active"


async def test_model_receives_the_text_with_each_photo(review_listing, factory, user, adapters):
    photo_urls = [await factory.create_media_url(user) for _ in range(3)]

    await review_listing(title="Tent", description="Sleeps two.", photoUrls=photo_urls)

    requests = adapters.vision_model.moderation_requests
    assert [(request.title, request.description) for request in requests] == [("Tent", "Sleeps two.")] * 3


async def test_rejection_of_any_photo_rejects_the_listing(review_photos):
    listing = await review_photos(APPROVAL, SUSPICION, REJECTION)

    assert (listing["status"], listing["moderationReason"]) == ("rejected", "weapons")


async def test_doubt_about_any_photo_waits_for_a_moderator(review_photos):
    listing = await review_photos(APPROVAL, SUSPICION, APPROVAL)

    assert (listing["status"], listing["isWaitingForModerator"]) == ("pending_review", True)


async def test_suspicion_is_hidden_from_the_owner(review_photos):
    listing = await review_photos(SUSPICION)

    assert listing["moderationReason"] is None


async def test_unchecked_photo_prevents_approval(review_photos):
    listing = await review_photos(APPROVAL, VisionModelUnavailableError())

    assert (listing["status"], listing["isWaitingForModerator"]) == ("pending_review", False)


async def test_rejection_is_pushed_to_the_owner(review_photos, client, user, adapters):
    await register_device(client, user)

    listing = await review_photos(REJECTION)

    pushed_data = [push.data for push in get_pushes(adapters, user)]
    assert pushed_data == [{"screen": "listing", "listingId": listing["id"]}]


async def test_verdict_does_not_apply_to_a_later_version(client, factory, user, adapters, run_jobs):
    listing_id = await submit_listing(client, factory, user)
    edit = partial(client.patch, f"/listings/{listing_id}", json={"title": "Rifle"}, headers=user.headers)
    interrupt_first_review(adapters, edit)

    await run_jobs()

    assert (await fetch_listing(client, user, listing_id))["status"] == "pending_review"


async def test_verdict_does_not_restore_a_deleted_listing(client, factory, user, adapters, run_jobs):
    listing_id = await submit_listing(client, factory, user)
    interrupt_first_review(adapters, partial(client.delete, f"/listings/{listing_id}", headers=user.headers))

    await run_jobs()

    assert (await fetch_listing(client, user, listing_id))["code"] == "LISTING_NOT_FOUND"


async def test_superseded_version_is_not_sent_to_the_model(client, factory, user, adapters, run_jobs):
    listing_id = await submit_listing(client, factory, user)
    await client.patch(f"/listings/{listing_id}", json={"title": "Armchair"}, headers=user.headers)

    await run_jobs()

    assert [request.title for request in adapters.vision_model.moderation_requests] == ["Armchair"]


async def test_approval_returns_an_edited_paused_listing_to_paused(client, factory, user, run_jobs):
    listing = await factory.create_listing(user, status=ListingStatus.PAUSED)
    await client.patch(f"/listings/{listing.id}", json={"title": "Armchair"}, headers=user.headers)

    await run_jobs()

    assert (await fetch_listing(client, user, listing.id))["status"] == "paused"


async def test_edited_flagged_listing_stays_with_the_moderator(client, factory, user, run_jobs):
    listing = await create_flagged_listing(factory, user)
    await client.patch(f"/listings/{listing.id}", json={"title": "Armchair"}, headers=user.headers)

    await run_jobs()

    assert (await fetch_listing(client, user, listing.id))["isWaitingForModerator"] is True
