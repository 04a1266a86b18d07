from komshu.core.clock import get_current_time
from komshu.models.enums import FlagCause, ListingStatus, ModerationReason


async def submit_listing(client, factory, owner, **overrides):
    """Create a listing through the API, which enqueues its review, and return its id."""
    body = await factory.build_listing_body(owner, **overrides)
    response = await client.post("/listings", json=body, headers=owner.headers)
    return response.json()["id"]


async def fetch_listing(client, viewer, listing_id):
    return (await client.get(f"/listings/{listing_id}", headers=viewer.headers)).json()


async def create_flagged_listing(factory, owner, **overrides):
    values = {
        "status": ListingStatus.PENDING_REVIEW,
        "flag_cause": FlagCause.NEEDS_REVIEW,
        "flagged_at": get_current_time(),
    }
    return await factory.create_listing(owner, **values | overrides)


async def create_rejected_listing(factory, owner, **overrides):
    values = {"status": ListingStatus.REJECTED, "moderation_reason": ModerationReason.WEAPONS}
    return await factory.create_listing(owner, **values | overrides)


async def post_report(client, reporter, target_type, target, **overrides):
    body = {"targetType": target_type, "targetId": str(target.id), "reason": "scam"} | overrides
    return await client.post("/reports", json=body, headers=reporter.headers)


async def create_report(client, reporter, target_type, target, **overrides):
    """File a report through the API, which captures its snapshot, and return its id."""
    response = await post_report(client, reporter, target_type, target, **overrides)
    return response.raise_for_status().json()["id"]


def build_decision(action, reason):
    return {"action": action} if action in ("approve", "dismiss") else {"action": action, "reason": reason}


async def decide_report(client, moderator, report_id, action, *, reason="scam"):
    return await client.post(
        f"/admin/reports/{report_id}/decision", json=build_decision(action, reason), headers=moderator.headers
    )


async def decide_listing(client, moderator, listing, action, *, reason="counterfeits"):
    body = build_decision(action, reason) | {"version": listing.version}
    return await client.post(f"/admin/listings/{listing.id}/decision", json=body, headers=moderator.headers)


async def fetch_admin_items(client, moderator, list_name):
    response = await client.get(f"/admin/{list_name}", headers=moderator.headers)
    return response.raise_for_status().json()["items"]


async def ban_user(client, moderator, user, *, reason="scam"):
    """Report and ban the user, and return the id of the ban's history entry."""
    report_id = await create_report(client, moderator, "user", user)
    (await decide_report(client, moderator, report_id, "ban", reason=reason)).raise_for_status()
    return (await fetch_admin_items(client, moderator, "history"))[0]["id"]


async def lift_ban(client, moderator, ban_id):
    return await client.post(f"/admin/bans/{ban_id}/lift", headers=moderator.headers)
