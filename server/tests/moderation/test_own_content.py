"""A moderator is an ordinary user where their own content is concerned."""

import pytest

from komshu.models.users import User
from tests.support.moderation import (
    create_flagged_listing,
    create_rejected_listing,
    create_report,
    decide_listing,
    decide_report,
    fetch_admin_items,
)
from tests.support.responses import get_refusal


@pytest.fixture
async def report_id(client, factory, user, moderator):
    """A report about the moderator. Each listing tab also holds one listing of theirs."""
    await create_flagged_listing(factory, moderator)
    await create_rejected_listing(factory, moderator)
    return await create_report(client, user, "user", moderator)


@pytest.mark.usefixtures("report_id")
@pytest.mark.parametrize("tab", ["reports", "flagged-listings", "rejected-listings"])
async def test_own_content_is_not_listed(client, moderator, tab):
    assert await fetch_admin_items(client, moderator, tab) == []


@pytest.mark.usefixtures("report_id")
@pytest.mark.parametrize("tab", ["reports", "flagged-listings", "rejected-listings"])
async def test_own_content_is_listed_for_another_moderator(client, second_moderator, tab):
    assert len(await fetch_admin_items(client, second_moderator, tab)) == 1


@pytest.mark.usefixtures("report_id")
async def test_own_content_is_not_counted(client, moderator):
    response = await client.get("/admin/counts", headers=moderator.headers)

    assert response.json() == {"reportCount": 0, "flaggedCount": 0}


@pytest.mark.parametrize("action", ["dismiss", "remove", "ban"])
async def test_report_about_oneself_cannot_be_decided(client, moderator, report_id, action):
    response = await decide_report(client, moderator, report_id, action)

    assert get_refusal(response) == (422, "CANNOT_TARGET_SELF")


@pytest.mark.parametrize("action", ["approve", "send_back", "remove", "ban"])
async def test_own_listing_cannot_be_decided(client, factory, moderator, action):
    listing = await create_flagged_listing(factory, moderator)

    response = await decide_listing(client, moderator, listing, action)

    assert get_refusal(response) == (422, "CANNOT_TARGET_SELF")


async def test_report_about_ones_deleted_account_is_not_listed(client, factory, user, moderator):
    earlier_account = await factory.create_user(auth_id_hash="shared-hash")
    await create_report(client, user, "user", earlier_account)
    await client.delete("/profile", headers=earlier_account.headers)
    await factory.update_row(User, moderator.id, auth_id_hash="shared-hash")

    assert await fetch_admin_items(client, moderator, "reports") == []
