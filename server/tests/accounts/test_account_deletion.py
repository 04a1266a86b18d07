import asyncio

import pytest
from sqlalchemy import text

from komshu.media.storage import PhotoSize, get_photo_path
from komshu.media.urls import build_media_url
from komshu.models.enums import ListingStatus, Locale, ModerationReason, UserStatus
from komshu.models.listings import Listing
from komshu.models.media import Media
from komshu.models.moderation import Report
from komshu.models.offers import OfferStatus
from komshu.models.users import User
from tests.support import active_account
from tests.support.active_account import build_report_body, dump_database, send_chat_message
from tests.support.notifications import build_push_token, get_mails, get_pushes, register_device
from tests.support.offers import create_offer, get_item_statuses, get_offer_outcome, post_offer_action
from tests.support.responses import get_refusal


async def delete_account(client, user):
    (await client.delete("/profile", headers=user.headers)).raise_for_status()


async def sign_in(client):
    return await client.post("/auth/google", json={"idToken": "dev:mert"})


@pytest.fixture
async def google_user(client, factory):
    """A user who signed in through `sign_in` and finished Profile setup."""
    user = await factory.create_user(auth_id="dev:mert")
    await sign_in(client)
    return user


async def test_no_personal_value_remains_in_the_database(client, context, run_jobs, account):
    personal_values = [
        active_account.AUTH_ID,
        active_account.EMAIL,
        active_account.DISPLAY_NAME,
        active_account.AREA_NAME,
        active_account.MEETUP_PLACE,
        active_account.LISTING_DESCRIPTION,
        active_account.SEARCH_QUERY,
        *map(str, [*active_account.HOME, *active_account.PUBLIC_POINT, *active_account.SEARCH_ORIGIN]),
        build_push_token(account.user),
        str(account.user.session_id),
    ]
    dump_before = await dump_database(context)

    await delete_account(client, account.user)
    await run_jobs()

    dump_after = await dump_database(context)
    assert [value for value in personal_values if value not in dump_before] == []
    assert [value for value in personal_values if value.lower() in dump_after.lower()] == []


async def test_every_session_ends(client, factory, user):
    tablet_session = await factory.create_session(user.id)

    await delete_account(client, user)

    assert (await client.get("/profile", headers=tablet_session.headers)).status_code == 401


async def test_every_listing_is_removed(client, factory, account):
    await delete_account(client, account.user)

    listings = await factory.list_rows(Listing, Listing.owner_id == account.user.id)
    assert {listing.status for listing in listings} == {ListingStatus.REMOVED}


async def test_title_remains_only_where_an_offer_shows_it(client, factory, account):
    await delete_account(client, account.user)

    assert (await factory.get_row(Listing, account.listing.id)).title == ""
    assert (await factory.get_row(Listing, account.pending_offer.listing.id)).title == "Reading chair"


async def test_open_offers_are_cancelled(client, factory, account):
    await delete_account(client, account.user)

    offers = [account.pending_offer, account.accepted_offer, account.completed_offer]
    statuses = [(await get_offer_outcome(factory, offer))[0] for offer in offers]
    assert statuses == [OfferStatus.CANCELLED, OfferStatus.CANCELLED, OfferStatus.COMPLETED]


async def test_other_sides_item_is_released(client, factory, account):
    await delete_account(client, account.user)

    assert await get_item_statuses(factory, account.accepted_offer) == [
        ListingStatus.ACTIVE,
        ListingStatus.REMOVED,
    ]


async def test_other_sides_inbox_shows_a_deleted_user(client, account):
    await delete_account(client, account.user)

    conversations = (await client.get("/conversations", headers=account.partner.headers)).json()["items"]
    counterparts = [conversation["counterpart"] for conversation in conversations]
    assert [(user["isDeleted"], user["displayName"], user["avatarUrl"]) for user in counterparts] == [
        (True, None, None)
    ] * 3


async def test_messages_stay_readable_for_the_other_side(client, account):
    await delete_account(client, account.user)

    path = f"/conversations/{account.accepted_offer.conversation_id}/messages"
    messages = (await client.get(path, headers=account.partner.headers)).json()["items"]
    assert "Shall we swap?" in [message["body"] for message in messages]


async def test_review_stays_without_its_author(client, account):
    await delete_account(client, account.user)

    response = await client.get(f"/users/{account.partner.id}/reviews", headers=account.partner.headers)
    [review] = response.json()["items"]
    assert (review["stars"], review["author"]["displayName"]) == (4, None)


async def test_photos_are_no_longer_served(client, account):
    await delete_account(client, account.user)

    urls = [account.avatar_url, account.chat_photo_url, build_media_url(account.listing.cover_media_id)]
    assert [(await client.get(url, headers=account.partner.headers)).status_code for url in urls] == [404] * 3


async def test_photo_files_are_deleted(client, context, factory, run_jobs, account):
    photos = await factory.list_rows(Media, Media.owner_id == account.user.id)
    paths = [
        get_photo_path(context.settings.media_directory, photo.id, size)
        for photo in photos
        for size in PhotoSize
    ]

    await delete_account(client, account.user)
    await run_jobs()

    assert {path.exists() for path in paths} == {False}


async def test_queued_push_is_not_sent(client, factory, adapters, run_jobs, account):
    await send_chat_message(factory, account.accepted_offer, account.partner, body="See you tomorrow")

    await delete_account(client, account.user)
    await run_jobs()

    assert get_pushes(adapters, account.user) == []


async def test_deletion_leaves_no_job_about_the_user_in_the_queue(client, context, factory, user, neighbor):
    await create_offer(factory, sender=neighbor, owner=user)

    await delete_account(client, user)

    async with context.database.open_read_session() as db_session:
        payloads = await db_session.scalars(text("SELECT convert_from(payload, 'UTF8') FROM pgqueuer"))
    assert [payload for payload in payloads if str(user.id) in payload] == []


async def test_other_side_is_told_that_the_offer_is_cancelled(
    client, factory, adapters, run_jobs, user, neighbor
):
    await register_device(client, neighbor)
    await create_offer(factory, sender=neighbor, owner=user)

    await delete_account(client, user)
    await run_jobs()

    assert [push.body for push in get_pushes(adapters, neighbor)] == ["The offer was canceled."]


async def test_mail_confirms_deletion_in_users_language(client, factory, adapters, run_jobs):
    user = await factory.create_user(locale=Locale.TR)

    await delete_account(client, user)
    await run_jobs()

    assert [mail.subject for mail in get_mails(adapters, user)] == ["Komshu hesabın silindi"]


async def test_report_snapshot_stays_for_moderators_only(client, factory, user, neighbor, moderator):
    listing = await factory.create_listing(user, title="Air rifle")
    await client.post("/reports", json=build_report_body("listing", listing.id), headers=neighbor.headers)

    await delete_account(client, user)

    [report] = await factory.list_rows(Report)
    photo_url = build_media_url(listing.cover_media_id)
    assert report.snapshot_title == "Air rifle"
    assert (await client.get(photo_url, headers=moderator.headers)).status_code == 200
    assert (await client.get(photo_url, headers=neighbor.headers)).status_code == 404


async def test_signing_in_again_starts_a_new_account(client, google_user):
    await delete_account(client, google_user)

    assert (await sign_in(client)).json()["isNew"] is True


async def test_hash_of_google_id_is_erased_without_ban_or_report(client, factory, google_user):
    await delete_account(client, google_user)

    assert (await factory.get_row(User, google_user.id)).auth_id_hash is None


async def test_hash_of_google_id_is_kept_for_an_open_report(client, factory, google_user, neighbor):
    await client.post("/reports", json=build_report_body("user", google_user.id), headers=neighbor.headers)

    await delete_account(client, google_user)

    assert (await factory.get_row(User, google_user.id)).auth_id_hash is not None


async def test_ban_outlasts_deletion(client, factory, google_user):
    await factory.update_row(User, google_user.id, status=UserStatus.BANNED, ban_reason=ModerationReason.SCAM)

    await delete_account(client, google_user)

    assert get_refusal(await sign_in(client)) == (403, "USER_BANNED")


async def test_deletion_racing_with_acceptance_leaves_nothing_reserved(client, factory, user, neighbor):
    offer = await create_offer(factory, sender=neighbor, owner=user)

    await asyncio.gather(post_offer_action(client, offer, "accept", user), delete_account(client, neighbor))

    assert await get_item_statuses(factory, offer) == [ListingStatus.ACTIVE, ListingStatus.REMOVED]


async def test_parallel_deletions_send_one_mail(client, adapters, run_jobs, user):
    await asyncio.gather(*(client.delete("/profile", headers=user.headers) for _ in range(2)))
    await run_jobs()

    assert len(get_mails(adapters, user)) == 1
