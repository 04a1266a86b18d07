"""Gives Deniz a blocked user, and a chat with someone who has since deleted their account."""

from datetime import timedelta
from uuid import uuid4

from dev.seed.neighborhood import Neighborhood, backdate

HOME = {"areaName": "Kadıköy", "homeLat": 40.9941, "homeLng": 29.0378}


async def seed_safety(neighborhood: Neighborhood) -> None:
    with backdate(timedelta(days=30)):
        await seed_blocked_user(neighborhood)
        await seed_deleted_user(neighborhood)


async def seed_blocked_user(neighborhood: Neighborhood) -> None:
    await neighborhood.create_account("kerem", HOME | {"displayName": "Kerem U."})
    await neighborhood.request("deniz", "PUT", f"/users/{neighborhood.accounts['kerem'].id}/block")


async def seed_deleted_user(neighborhood: Neighborhood) -> None:
    await neighborhood.create_account("lale", HOME | {"displayName": "Lale G."})
    listing = await neighborhood.create_listing("lale", "pine-seedling", {"mode": "donation"})
    offer = {
        "clientId": str(uuid4()),
        "listingId": listing["id"],
        "message": "I have just the window for it.",
    }
    await neighborhood.request("deniz", "POST", "/offers", offer)
    await neighborhood.request("lale", "DELETE", "/profile")
