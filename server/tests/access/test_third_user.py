"""`user` is a third_user here: signed in, but party to nothing of `account`."""

from uuid import uuid4

import pytest

from komshu.media.urls import build_media_url
from komshu.models.chat import Message, MessageKind
from komshu.models.enums import ListingStatus
from komshu.models.matching import SavedSearch
from tests.access.operations import OPERATIONS, get_path_values
from tests.support.active_account import build_meetup_body, build_report_body, dump_database
from tests.support.offers import build_offer_body
from tests.support.responses import get_refusal

OWNER_OR_PARTICIPANT_OPERATIONS = [
    operation
    for operation in OPERATIONS
    if operation.path_parameter_names & {"offer_id", "conversation_id"}
    or (operation.path.startswith("/listings/{listing_id}") and operation.method != "GET")
]
VALID_BODIES = {
    "PATCH /listings/{listing_id}": {"title": "Mine now"},
    "POST /offers/{offer_id}/counter-offer": {"clientId": str(uuid4()), "listingId": str(uuid4())},
    "PUT /offers/{offer_id}/meetup": build_meetup_body(),
    "POST /offers/{offer_id}/meetup/confirm": {"version": 1},
}


@pytest.mark.parametrize("operation", OWNER_OR_PARTICIPANT_OPERATIONS, ids=str)
async def test_third_user_gets_404_and_changes_nothing(client, context, account, user, operation):
    dump_before = await dump_database(context)

    response = await operation.send_request(
        client,
        headers=user.headers,
        path_values=get_path_values(account),
        body=VALID_BODIES.get(str(operation)),
    )

    assert response.status_code == 404
    assert await dump_database(context) == dump_before


async def test_third_users_lists_are_empty(client, account, user):
    paths = ["/offers", "/conversations", "/favorites", "/matches", "/saved-searches", "/profile/listings"]

    responses = {path: await client.get(path, headers=user.headers) for path in paths}

    assert [path for path, response in responses.items() if response.json()["items"]] == []


async def test_third_user_cannot_list_the_offers_on_a_listing(client, account, user):
    params = {"listingId": str(account.pending_offer.listing.id)}

    assert (await client.get("/offers", params=params, headers=user.headers)).json()["items"] == []


@pytest.mark.parametrize(
    "status", [ListingStatus.PENDING_REVIEW, ListingStatus.REJECTED, ListingStatus.PAUSED]
)
async def test_third_user_cannot_read_an_unpublished_listing(client, factory, neighbor, user, status):
    listing = await factory.create_listing(neighbor, status=status)

    assert (await client.get(f"/listings/{listing.id}", headers=user.headers)).status_code == 404


async def test_third_user_cannot_offer_anothers_listing(client, factory, account, user):
    body = build_offer_body(await factory.create_listing(account.partner), [account.listing])

    response = await client.post("/offers", json=body, headers=user.headers)

    assert response.json()["code"] == "INVALID_OFFER_ITEM"


async def test_third_user_cannot_review_the_swap(client, account, user):
    body = {"offerId": str(account.completed_offer.id), "stars": 1}

    assert get_refusal(await client.post("/reviews", json=body, headers=user.headers)) == (
        404,
        "OFFER_NOT_FOUND",
    )


async def test_third_user_cannot_report_a_message(client, factory, account, user):
    [message] = await factory.list_rows(Message, Message.kind == MessageKind.IMAGE)

    response = await client.post(
        "/reports", json=build_report_body("message", message.id), headers=user.headers
    )

    assert get_refusal(response) == (404, "MESSAGE_NOT_FOUND")


async def test_third_user_cannot_delete_a_saved_search(client, factory, account, user):
    await client.delete(f"/saved-searches/{account.saved_search_id}", headers=user.headers)

    assert await factory.count_rows(SavedSearch) == 1


async def test_chat_photo_is_served_only_to_participants(client, account, user, moderator):
    viewer_headers = [account.partner.headers, user.headers, moderator.headers, {}]

    responses = [await client.get(account.chat_photo_url, headers=headers) for headers in viewer_headers]

    assert [response.status_code for response in responses] == [200, 404, 404, 404]


async def test_third_user_cannot_list_with_anothers_photo(client, factory, account, user):
    body = await factory.build_listing_body(user, photoUrls=[build_media_url(account.listing.cover_media_id)])

    response = await client.post("/listings", json=body, headers=user.headers)

    assert response.json()["code"] == "MEDIA_NOT_FOUND"


async def test_third_user_cannot_take_anothers_avatar(client, account, user):
    response = await client.patch("/profile", json={"avatarUrl": account.avatar_url}, headers=user.headers)

    assert response.json()["code"] == "MEDIA_NOT_FOUND"


@pytest.mark.parametrize("field_name", ["id", "role", "status", "ratingCount"])
async def test_profile_update_accepts_no_server_owned_field(client, neighbor, user, field_name):
    response = await client.patch("/profile", json={field_name: str(neighbor.id)}, headers=user.headers)

    assert get_refusal(response) == (422, "VALIDATION_FAILED")
