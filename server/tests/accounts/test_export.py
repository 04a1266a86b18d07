from komshu.accounts.router import EXPORT_RATE_LIMIT
from komshu.core.clock import get_current_time
from komshu.models.enums import UserStatus
from komshu.models.notifications import MailThrottle
from tests.support import active_account
from tests.support.active_account import build_report_body
from tests.support.responses import get_refusal


async def export_account(client, user):
    return await client.get("/profile/export", headers=user.headers)


async def test_export_has_profile_with_home_and_email(client, account):
    profile = (await export_account(client, account.user)).json()["profile"]

    assert (profile["homeLat"], profile["email"]) == (active_account.HOME.lat, active_account.EMAIL)


async def test_active_account_has_records_of_every_kind(client, account):
    records = (await export_account(client, account.user)).json()["records"]

    assert [kind for kind, rows in records.items() if not rows] == []


async def test_new_account_has_no_records_of_other_users(client, factory, account):
    records = (await export_account(client, await factory.create_user())).json()["records"]

    assert [kind for kind, rows in records.items() if rows] == ["account", "sessions"]


async def test_record_order_does_not_depend_on_insertion_order(client, factory, user):
    for topic in ("b", "c", "a"):
        await factory.insert(MailThrottle(user_id=user.id, topic=topic, expires_at=get_current_time()))

    records = (await export_account(client, user)).json()["records"]

    assert [record["topic"] for record in records["recentMailTopics"]] == ["a", "b", "c"]


async def test_exported_photos_can_be_downloaded(client, account):
    photos = (await export_account(client, account.user)).json()["records"]["photos"]

    responses = [await client.get(photo["url"], headers=account.user.headers) for photo in photos]

    assert {response.status_code for response in responses} == {200}


async def test_export_does_not_reveal_who_reported_or_blocked_the_user(client, user, neighbor):
    await client.post("/reports", json=build_report_body("user", user.id), headers=neighbor.headers)
    await client.put(f"/users/{user.id}/block", headers=neighbor.headers)

    records = (await export_account(client, user)).json()["records"]

    assert records["reports"] == records["blocks"] == []


async def test_export_does_not_name_the_moderator(client, account, moderator):
    assert str(moderator.id) not in (await export_account(client, account.user)).text


async def test_banned_user_can_export(client, factory):
    user = await factory.create_user(status=UserStatus.BANNED)

    assert (await export_account(client, user)).status_code == 200


async def test_export_past_the_hourly_limit_is_refused(client, context, user):
    for _ in range(EXPORT_RATE_LIMIT.amount):
        context.rate_limiter.consume(EXPORT_RATE_LIMIT, action="export", key=user.id)

    assert get_refusal(await export_account(client, user)) == (429, "RATE_LIMITED")
