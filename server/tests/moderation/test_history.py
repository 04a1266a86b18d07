from tests.support.moderation import (
    ban_user,
    create_flagged_listing,
    decide_listing,
    fetch_admin_items,
    lift_ban,
)


async def test_entry_shows_who_did_what_to_whom(client, factory, user, moderator):
    listing = await create_flagged_listing(factory, user, title="Boxing gloves")
    await decide_listing(client, moderator, listing, "remove", reason="counterfeits")

    [entry] = await fetch_admin_items(client, moderator, "history")

    assert (entry["moderator"]["displayName"], entry["targetUser"]["displayName"]) == ("Moderator", "Deniz")
    assert (entry["kind"], entry["listingTitle"], entry["reason"]) == (
        "remove",
        "Boxing gloves",
        "counterfeits",
    )


async def test_history_is_newest_first(client, user, moderator):
    await lift_ban(client, moderator, await ban_user(client, moderator, user))

    entries = await fetch_admin_items(client, moderator, "history")

    assert [entry["kind"] for entry in entries] == ["lift_ban", "ban"]


async def test_only_the_ban_in_force_can_be_lifted(client, user, moderator):
    await lift_ban(client, moderator, await ban_user(client, moderator, user))
    await ban_user(client, moderator, user)

    entries = await fetch_admin_items(client, moderator, "history")

    assert [entry["canLiftBan"] for entry in entries] == [True, False, False]
