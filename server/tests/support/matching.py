from dataclasses import dataclass

from komshu.matching.saved_searches import build_saved_search
from komshu.matching.schemas import SavedSearchCreate
from komshu.models.listings import Listing
from komshu.models.matching import Favorite
from tests.support.factory import KADIKOY


@dataclass(frozen=True)
class ListingPair:
    own_listing: Listing
    other_listing: Listing


async def create_favorite(factory, user, listing, **overrides):
    return await factory.insert(Favorite(user_id=user.id, listing_id=listing.id, **overrides))


async def create_mutual_match(factory, user, neighbor, **other_listing_overrides):
    """Create a listing for each of the two, and the other one's favorite of it."""
    own_listing = await factory.create_listing(user, title="Tent")
    other_listing = await factory.create_listing(neighbor, **other_listing_overrides)
    await create_favorite(factory, user, other_listing)
    await create_favorite(factory, neighbor, own_listing)
    return ListingPair(own_listing, other_listing)


def build_search_body(**overrides):
    return {"lat": KADIKOY.lat, "lng": KADIKOY.lng, "areaName": "Kadıköy", "radius": 10} | overrides


async def create_saved_search(factory, user, **overrides):
    body = SavedSearchCreate.model_validate(build_search_body(**overrides))
    return await factory.insert(build_saved_search(body, user_id=user.id))
