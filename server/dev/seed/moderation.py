from datetime import timedelta
from uuid import uuid4

from dev.seed.context import Json, SeedContext, backdate
from komshu.integrations.vision import Decision, Verdict
from komshu.models.enums import ModerationReason

REPORTED_ACCOUNTS = {"burak": "Burak S.", "reseller": "Best Deals Outlet"}
COUNTERFEIT_SUSPICION = Verdict(Decision.NEEDS_REVIEW, ModerationReason.COUNTERFEITS)
WEAPON_REJECTION = Verdict(Decision.REJECT, ModerationReason.WEAPONS)


async def seed_moderation(seed: SeedContext) -> None:
    with backdate(timedelta(days=9)):
        for account_name, display_name in REPORTED_ACCOUNTS.items():
            profile = {
                "displayName": display_name,
                "areaName": "Maltepe",
                "homeLat": 40.935,
                "homeLng": 29.13,
            }
            await seed.create_account(account_name, profile)
    await seed_history(seed)
    await seed_queued_listings(seed)
    await seed_open_reports(seed)


async def seed_history(seed: SeedContext) -> None:
    with backdate(timedelta(days=6)):
        listing = await create_moderated_listing(
            seed, "burak", "knit-sneakers", COUNTERFEIT_SUSPICION, title="Designer sneakers, replica"
        )
        await decide_listing(seed, listing, {"action": "remove", "reason": "counterfeits"})
    with backdate(timedelta(days=4)):
        listing = await create_moderated_listing(
            seed, "selin", "compact-camera", Verdict(Decision.NEEDS_REVIEW), title="Compact camera"
        )
        await decide_listing(seed, listing, {"action": "approve"})
    with backdate(timedelta(days=2)):
        reseller_id = str(seed.accounts["reseller"].id)
        report = await create_report(seed, "mert", "user", reseller_id, {"reason": "other"})
        await seed.request(
            "moderator",
            "POST",
            f"/admin/reports/{report['id']}/decision",
            {"action": "ban", "reason": "spam"},
        )


async def seed_queued_listings(seed: SeedContext) -> None:
    with backdate(timedelta(hours=5)):
        await create_moderated_listing(
            seed, "anna", "boxing-gloves", COUNTERFEIT_SUSPICION, title="Boxing gloves, 12 oz"
        )
    with backdate(timedelta(hours=3)):
        listing = await create_moderated_listing(
            seed, "selin", "garden-trowel", WEAPON_REJECTION, title="Garden trowel"
        )
        await seed.request("selin", "POST", f"/listings/{listing['id']}/appeal")
    with backdate(timedelta(hours=1)):
        description = "Bir yaz giyildi. Ara: 0532 000 00 00"
        await seed.create_listing("emre", "knit-sneakers", {"description": description})


async def seed_open_reports(seed: SeedContext) -> None:
    with backdate(timedelta(hours=20)):
        laptop = await seed.create_listing("burak", "laptop")
        details = {"reason": "scam", "note": "He asked me for a deposit before I could see it."}
        await create_report(seed, "selin", "listing", laptop["id"], details)
    with backdate(timedelta(hours=7)):
        details = {"reason": "scam", "note": "Aynı fotoğrafı bir satış sitesinde gördüm."}
        await create_report(seed, "zeynep", "listing", laptop["id"], details)
    with backdate(timedelta(hours=2)):
        message_id = await send_payment_request(seed)
        await create_report(seed, "anna", "message", message_id, {"reason": "scam"})


async def send_payment_request(seed: SeedContext) -> str:
    body = {
        "clientId": str(uuid4()),
        "listingId": seed.listing_ids["moving-boxes"],
        "message": "My courier can collect these. Just send 150 TL for the insurance first.",
    }
    offer = await seed.request("burak", "POST", "/offers", body)
    messages = await seed.request("anna", "GET", f"/conversations/{offer['conversationId']}/messages")
    return str(messages["items"][0]["id"])


async def create_moderated_listing(
    seed: SeedContext, account_name: str, item_name: str, verdict: Verdict, *, title: str
) -> Json:
    seed.adapters.vision_model.verdicts_by_title[title] = verdict
    return await seed.create_listing(account_name, item_name, {"title": title})


async def decide_listing(seed: SeedContext, listing: Json, decision: Json) -> None:
    body = decision | {"version": listing["version"]}
    await seed.request("moderator", "POST", f"/admin/listings/{listing['id']}/decision", body)


async def create_report(
    seed: SeedContext, account_name: str, target_type: str, target_id: str, details: Json
) -> Json:
    body = {"targetType": target_type, "targetId": target_id} | details
    return await seed.request(account_name, "POST", "/reports", body)
