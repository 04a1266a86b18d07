from uuid import uuid4

from sqlalchemy import insert

from komshu.models.listings import Listing
from tests.support.factory import KADIKOY

WHOLE_WORLD = {"north": 90, "south": -90, "east": 180, "west": -180}


async def search_list(client, user, origin=KADIKOY, **params):
    return await client.get("/listings", params=origin._asdict() | params, headers=user.headers)


async def search_map(client, user, origin=KADIKOY, **params):
    return await client.get(
        "/listings/map", params=origin._asdict() | WHOLE_WORLD | params, headers=user.headers
    )


async def search_all_pages(client, user, origin=KADIKOY, **params):
    items, page = [], 1
    while True:
        body = (await search_list(client, user, origin, page=page, **params)).json()
        items += body["items"]
        if not body["hasMore"]:
            return items
        page += 1


async def insert_listings_at(context, owner, points):
    """Insert an active listing without photos at each point, and return the points by listing id."""
    points_by_id = {str(uuid4()): point for point in points}
    shared_values = {
        "owner_id": owner.id,
        "title": "Chair",
        "description": "",
        "search_text": "chair ",
        "category": "other",
        "condition": "good",
        "mode": "swap",
        "status": "active",
        "area_name": "Kadıköy",
    }
    async with context.database.begin_transaction() as db_session:
        await db_session.execute(
            insert(Listing),
            [
                {"id": listing_id, "client_id": uuid4(), **point._asdict(), **shared_values}
                for listing_id, point in points_by_id.items()
            ],
        )
    return points_by_id
