import asyncio
from datetime import timedelta

import pytest
import time_machine

from komshu.core.clock import get_current_time
from komshu.listings.job_types import ListingPayload
from komshu.matching.search_alerts import ALERT_INTERVAL
from komshu.models.matching import SavedSearch
from komshu.models.users import User
from komshu.notifications import service as notification_service
from komshu.workflows.listing_activation import announce_active_listing
from tests.support.factory import KADIKOY, get_point_north_of_kadikoy
from tests.support.matching import create_saved_search
from tests.support.notifications import build_push_token, get_pushes, register_device
from tests.support.responses import get_item_ids


@pytest.fixture(autouse=True)
async def register_user_device(client, user):
    await register_device(client, user)


@pytest.fixture
def announce_listing(context, factory, neighbor, run_jobs):
    async def announce(owner=neighbor, **overrides):
        listing = await factory.create_listing(owner, **overrides)
        await announce_active_listing(context, ListingPayload(listing_id=listing.id))
        await run_jobs()
        return listing

    return announce


async def test_approval_of_a_fitting_listing_sends_an_alert_that_opens_it(
    client, adapters, factory, user, neighbor, run_jobs
):
    await create_saved_search(factory, user, q="chair")
    body = await factory.build_listing_body(neighbor, title="Reading chair")

    response = await client.post("/listings", json=body, headers=neighbor.headers)
    await run_jobs()

    [push] = get_pushes(adapters, user)
    assert push.data == {"screen": "listing", "listingId": response.json()["id"]}


@pytest.mark.parametrize(
    ("filters", "listing_values", "is_fit"),
    [
        ({}, {}, True),
        ({"radius": 5}, {"point": get_point_north_of_kadikoy(4990)}, True),
        ({"radius": 5}, {"point": get_point_north_of_kadikoy(5010)}, False),
        ({"category": ["books", "toys"]}, {"category": "toys"}, True),
        ({"category": ["books", "toys"]}, {"category": "tools"}, False),
        ({"mode": "donation"}, {"mode": "donation"}, True),
        ({"mode": "donation"}, {"mode": "swap"}, False),
        ({"q": "canta"}, {"title": "Deri Çanta"}, True),
        ({"q": "kitap"}, {"description": "Çocuk kitabı"}, True),
        ({"q": "chairs"}, {"title": "Chair"}, True),
        ({"q": "oyun"}, {"title": "Koyun"}, False),
        ({"q": "blue chair"}, {"title": "Chair, blue"}, True),
        ({"q": "blue chair"}, {"title": "Red chair"}, False),
        ({"q": "c%r"}, {"title": "Chair"}, False),
    ],
)
async def test_alert_and_discover_agree_on_what_fits(
    client, adapters, factory, user, announce_listing, filters, listing_values, is_fit
):
    await create_saved_search(factory, user, **filters)

    await announce_listing(**listing_values)

    response = await client.get("/listings", params=KADIKOY._asdict() | filters, headers=user.headers)
    assert bool(get_pushes(adapters, user)) == bool(get_item_ids(response)) == is_fit


async def test_own_listing_sends_no_alert(adapters, factory, user, announce_listing):
    await create_saved_search(factory, user)

    await announce_listing(owner=user)

    assert get_pushes(adapters, user) == []


async def test_listing_that_is_no_longer_active_sends_no_alert(adapters, factory, user, announce_listing):
    await create_saved_search(factory, user)

    await announce_listing(status="paused")

    assert get_pushes(adapters, user) == []


async def test_listing_of_a_blocked_user_does_not_use_up_the_alert(adapters, factory, user, announce_listing):
    blocked_user = await factory.create_user()
    await factory.create_block(blocker=user, blocked=blocked_user)
    await create_saved_search(factory, user)

    await announce_listing(owner=blocked_user, title="Hidden lamp")
    await announce_listing(title="Visible lamp")

    assert [push.title for push in get_pushes(adapters, user)] == ["Visible lamp"]


async def test_alerts_toggle_turns_the_alert_off(adapters, factory, user, announce_listing):
    await create_saved_search(factory, user)
    await factory.update_row(User, user.id, push_alerts=False)

    await announce_listing()

    assert get_pushes(adapters, user) == []


@pytest.mark.parametrize(
    ("elapsed_time", "expected_count"), [(ALERT_INTERVAL - timedelta(minutes=1), 1), (ALERT_INTERVAL, 2)]
)
async def test_search_alerts_at_most_once_in_four_hours(
    adapters, factory, user, announce_listing, elapsed_time, expected_count
):
    await create_saved_search(factory, user)
    await announce_listing()

    with time_machine.travel(get_current_time() + elapsed_time):
        await announce_listing()

    assert len(get_pushes(adapters, user)) == expected_count


async def test_interval_applies_to_each_search_separately(adapters, factory, user, announce_listing):
    await create_saved_search(factory, user, q="tent")
    await create_saved_search(factory, user, q="lamp")

    await announce_listing(title="Tent")
    await announce_listing(title="Lamp")

    assert len(get_pushes(adapters, user)) == 2


async def test_listing_that_fits_two_searches_sends_one_alert(adapters, factory, user, announce_listing):
    await create_saved_search(factory, user, q="blue")
    await create_saved_search(factory, user, q="tent")

    await announce_listing(title="Blue tent")

    assert len(get_pushes(adapters, user)) == 1


async def test_listings_approved_in_parallel_send_one_alert(
    context, adapters, factory, user, neighbor, run_jobs
):
    await create_saved_search(factory, user)
    listings = [await factory.create_listing(neighbor) for _ in range(3)]

    await asyncio.gather(
        *(announce_active_listing(context, ListingPayload(listing_id=listing.id)) for listing in listings)
    )
    await run_jobs()

    assert len(get_pushes(adapters, user)) == 1


async def test_approving_an_edit_sends_no_alert(
    client, adapters, factory, user, neighbor, announce_listing, run_jobs
):
    listing = await announce_listing()
    await create_saved_search(factory, user)

    await client.patch(f"/listings/{listing.id}", json={"title": "Armchair"}, headers=neighbor.headers)
    await run_jobs()

    assert get_pushes(adapters, user) == []


@pytest.fixture
async def searchers(client, factory):
    users = [await factory.create_user() for _ in range(3)]
    for searcher in users:
        await register_device(client, searcher)
        await create_saved_search(factory, searcher)
    return users


async def test_alert_reaches_every_user_across_batches(adapters, announce_listing, monkeypatch, searchers):
    monkeypatch.setattr(notification_service, "SEARCH_ALERT_BATCH_SIZE", 2)

    await announce_listing()

    assert [len(get_pushes(adapters, searcher)) for searcher in searchers] == [1, 1, 1]


async def test_token_that_the_push_service_rejects_costs_only_its_own_alert(
    adapters, announce_listing, searchers
):
    adapters.push_sender.rejected_tokens.add(build_push_token(searchers[0]))

    await announce_listing()

    assert [len(get_pushes(adapters, searcher)) for searcher in searchers] == [0, 1, 1]


async def test_account_deletion_keeps_the_queued_alerts_of_other_users(
    adapters, client, context, factory, neighbor, run_jobs, searchers
):
    listing = await factory.create_listing(neighbor)
    await announce_active_listing(context, ListingPayload(listing_id=listing.id))

    await client.delete("/profile", headers=searchers[0].headers)
    await run_jobs()

    assert [len(get_pushes(adapters, searcher)) for searcher in searchers] == [0, 1, 1]


async def test_search_stored_by_the_first_release_still_alerts(adapters, announce_listing, factory, user):
    await create_saved_search(factory, user, q="chair")
    [search] = await factory.list_rows(SavedSearch)
    await factory.update_row(SavedSearch, search.id, word_patterns=[["chair%", "% chair%"]])

    await announce_listing(title="Chair")

    assert len(get_pushes(adapters, user)) == 1
