"""Gives Deniz a blocked user, and a chat with someone who has since deleted their account."""

from datetime import timedelta
from uuid import uuid4

from dev.seed.context import SeedContext, backdate

HOME = {"areaName": "Kadıköy", "homeLat": 40.9941, "homeLng": 29.0378}


async def seed_safety(seed: SeedContext) -> None:
    with backdate(timedelta(days=30)):
        await seed_blocked_user(seed)
        await seed_deleted_user(seed)


async def seed_blocked_user(seed: SeedContext) -> None:
    await seed.create_account("kerem", HOME | {"displayName": "Kerem U."})
    await seed.request("deniz", "PUT", f"/users/{seed.accounts['kerem'].id}/block")


async def seed_deleted_user(seed: SeedContext) -> None:
    await seed.create_account("lale", HOME | {"displayName": "Lale G."})
    listing = await seed.create_listing("lale", "pine-seedling", {"mode": "donation"})
    offer = {
        "clientId": str(uuid4()),
        "listingId": listing["id"],
        "message": "I have just the window for it.",
    }
    await seed.request("deniz", "POST", "/offers", offer)
    await seed.request("lale", "DELETE", "/profile")
