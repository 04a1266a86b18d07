"""Deleting the account while a report is open does not let its owner escape a ban."""

from types import SimpleNamespace

import pytest

from komshu.models.users import User
from tests.support.moderation import create_report, decide_report, fetch_admin_items, lift_ban
from tests.support.responses import get_refusal


async def post_sign_in(client):
    return await client.post("/auth/google", json={"idToken": "dev:reported"})


async def sign_in(client):
    headers = {"Authorization": f"Bearer {(await post_sign_in(client)).json()['token']}"}
    profile = (await client.get("/profile", headers=headers)).json()
    return SimpleNamespace(id=profile["id"], headers=headers)


async def lift_latest_ban(client, moderator):
    [ban] = await fetch_admin_items(client, moderator, "history")
    await lift_ban(client, moderator, ban["id"])


@pytest.fixture
async def first_account(client):
    return await sign_in(client)


@pytest.fixture
async def report_id(client, neighbor, first_account):
    """An open report about an account that was deleted afterward."""
    report_id = await create_report(client, neighbor, "user", first_account)
    (await client.delete("/profile", headers=first_account.headers)).raise_for_status()
    return report_id


async def test_ban_refuses_a_later_sign_in(client, moderator, report_id):
    await decide_report(client, moderator, report_id, "ban")

    assert get_refusal(await post_sign_in(client)) == (403, "USER_BANNED")


async def test_ban_reaches_the_new_account(client, moderator, report_id):
    new_account = await sign_in(client)

    await decide_report(client, moderator, report_id, "ban")

    assert get_refusal(await client.get("/profile", headers=new_account.headers)) == (403, "USER_BANNED")


async def test_lifting_reaches_the_new_account(client, moderator, report_id):
    new_account = await sign_in(client)
    await decide_report(client, moderator, report_id, "ban")

    await lift_latest_ban(client, moderator)

    assert (await client.get("/profile", headers=new_account.headers)).status_code == 200


async def test_lifting_allows_a_later_sign_in(client, moderator, report_id):
    await decide_report(client, moderator, report_id, "ban")

    await lift_latest_ban(client, moderator)

    assert (await post_sign_in(client)).status_code == 200


@pytest.mark.parametrize("action", ["dismiss", "remove"])
async def test_resolution_without_a_ban_erases_the_hash(
    client, factory, moderator, first_account, report_id, action
):
    await decide_report(client, moderator, report_id, action)

    assert (await factory.get_row(User, first_account.id)).auth_id_hash is None


async def test_lifting_erases_the_hash(client, factory, moderator, first_account, report_id):
    await decide_report(client, moderator, report_id, "ban")

    await lift_latest_ban(client, moderator)

    assert (await factory.get_row(User, first_account.id)).auth_id_hash is None
