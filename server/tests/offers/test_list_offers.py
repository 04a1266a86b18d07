import pytest

from komshu.core.pagination import PAGE_SIZE
from tests.support.offers import create_offer, post_offer_action
from tests.support.responses import get_item_ids, get_refusal


@pytest.fixture
def get_offers(client, user):
    async def get(viewer=user, **parameters):
        return await client.get("/offers", params=parameters, headers=viewer.headers)

    return get


@pytest.fixture
async def sent_offer(factory, user, neighbor):
    return await create_offer(factory, sender=user, owner=neighbor)


async def test_received_direction_excludes_sent_offers(get_offers, pending_offer, sent_offer):
    assert get_item_ids(await get_offers(direction="received")) == [str(pending_offer.id)]


async def test_sent_direction_excludes_received_offers(get_offers, pending_offer, sent_offer):
    assert get_item_ids(await get_offers(direction="sent")) == [str(sent_offer.id)]


async def test_listing_filter_excludes_other_listings(get_offers, listing, pending_offer, sent_offer):
    assert get_item_ids(await get_offers(listingId=str(listing.id))) == [str(pending_offer.id)]


async def test_status_filter_excludes_other_statuses(get_offers, accepted_offer, sent_offer):
    assert get_item_ids(await get_offers(status="accepted")) == [str(accepted_offer.id)]


async def test_open_offer_precedes_a_newer_closed_one(get_offers, client, user, pending_offer, rival_offer):
    await post_offer_action(client, rival_offer, "decline", user)

    assert get_item_ids(await get_offers()) == [str(pending_offer.id), str(rival_offer.id)]


async def test_grouped_list_has_one_row_per_listing(get_offers, pending_offer, rival_offer):
    [row] = (await get_offers(isGrouped=True)).json()["items"]

    assert (row["id"], row["competingOfferCount"]) == (str(rival_offer.id), 1)


async def test_grouping_never_hides_a_sent_offer(get_offers, neighbor, pending_offer, rival_offer):
    assert get_item_ids(await get_offers(neighbor, isGrouped=True)) == [str(pending_offer.id)]


async def test_sender_does_not_see_the_competing_offer_count(
    get_offers, neighbor, pending_offer, rival_offer
):
    [row] = (await get_offers(neighbor)).json()["items"]

    assert row["competingOfferCount"] == 0


async def test_third_user_lists_no_offer_of_others(get_offers, rival, listing, pending_offer):
    assert get_item_ids(await get_offers(rival, listingId=str(listing.id))) == []


async def test_third_user_cannot_read_an_offer(client, rival, pending_offer):
    response = await client.get(f"/offers/{pending_offer.id}", headers=rival.headers)

    assert get_refusal(response) == (404, "OFFER_NOT_FOUND")


async def test_second_page_has_the_remaining_offer(get_offers, factory, user, neighbor, pending_offer):
    for _ in range(PAGE_SIZE):
        await create_offer(factory, sender=neighbor, owner=user)

    assert get_item_ids(await get_offers(page=2)) == [str(pending_offer.id)]
