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
