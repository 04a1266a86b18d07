"""Gives Deniz favorites in each availability, a match of each kind, saved searches and two meetups."""

from calendar import SATURDAY
from datetime import datetime, time, timedelta, timezone

from dev.seed.context import Json, SeedContext
from dev.seed.offers import ACCEPTED_OFFER, DemoOffer, send_offer
from komshu.core.clock import get_current_time

ISTANBUL_TIME_ZONE = timezone(timedelta(hours=3))

# The listings' desired categories turn the keyboard and Can's favorite into matches too.
FAVORITE_ITEMS_BY_ACCOUNT = {
    "deniz": ["retro-camera", "teddy-bear", "bellows-camera", "toolbox", "cactus", "keyboard", "armchair"],
    "elif": ["tent"],
    "can": ["tent"],
}
SAVED_SEARCHES: list[Json] = [
    {"q": "bike", "radius": 10},
    {"category": ["books", "toys"], "radius": 3},
    {"category": ["home_garden"], "mode": "donation", "radius": 5},
]
PLANT_REQUEST = DemoOffer(
    "deniz", "selin", "zebra-plant", [], "It would love my kitchen window.", timedelta(hours=4)
)


async def seed_matching(seed: SeedContext) -> None:
    await seed_favorites(seed)
    await seed_saved_searches(seed)
    await seed_confirmed_meetup(seed)
    await seed_proposed_meetup(seed)


async def seed_favorites(seed: SeedContext) -> None:
    listing_ids = seed.listing_ids
    for account_name, item_names in FAVORITE_ITEMS_BY_ACCOUNT.items():
        for item_name in item_names:
            await seed.request(account_name, "PUT", f"/favorites/{listing_ids[item_name]}")
    await seed.request("anna", "POST", f"/listings/{listing_ids['retro-camera']}/pause")


async def seed_saved_searches(seed: SeedContext) -> None:
    profile = await seed.request("deniz", "GET", "/profile")
    home = {"lat": profile["homeLat"], "lng": profile["homeLng"], "areaName": profile["areaName"]}
    for filters in SAVED_SEARCHES:
        await seed.request("deniz", "POST", "/saved-searches", home | filters)


async def seed_confirmed_meetup(seed: SeedContext) -> None:
    listing_id = seed.listing_ids[ACCEPTED_OFFER.item_name]
    listing = await seed.request("deniz", "GET", f"/listings/{listing_id}")
    path = f"/offers/{listing['viewerOffer']['id']}/meetup"
    proposal = {"scheduledAt": get_next_saturday_at(hour=11).isoformat(), "placeName": "Kadıköy ferry pier"}
    meetup = await seed.request("deniz", "PUT", path, proposal)
    await seed.request(ACCEPTED_OFFER.owner_name, "POST", f"{path}/confirm", {"version": meetup["version"]})


async def seed_proposed_meetup(seed: SeedContext) -> None:
    offer = await send_offer(seed, PLANT_REQUEST, owner_actions=["accept"])
    proposal = {"scheduledAt": get_next_saturday_at(hour=15).isoformat(), "placeName": "Üsküdar metro exit"}
    await seed.request(PLANT_REQUEST.owner_name, "PUT", f"/offers/{offer['id']}/meetup", proposal)


def get_next_saturday_at(*, hour: int) -> datetime:
    today = get_current_time().astimezone(ISTANBUL_TIME_ZONE).date()
    day_count = (SATURDAY - today.weekday()) % 7 or 7
    return datetime.combine(today + timedelta(days=day_count), time(hour), ISTANBUL_TIME_ZONE)
