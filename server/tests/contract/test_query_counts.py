"""No paged route runs more SQL statements for a longer page."""

from dataclasses import dataclass

from sqlalchemy import Engine, event

from tests.access.operations import OPENAPI, OPERATIONS
from tests.support.chat import send_text
from tests.support.matching import create_mutual_match, create_saved_search
from tests.support.moderation import (
    create_flagged_listing,
    create_rejected_listing,
    create_report,
    decide_listing,
)
from tests.support.offers import create_completed_offer, create_offer


@dataclass(frozen=True)
class PageMeasurement:
    item_count: int
    query_count: int


def is_paged(operation):
    responses = OPENAPI["paths"][operation.path][operation.method.lower()]["responses"]
    schema = responses.get("200", {}).get("content", {}).get("application/json", {}).get("schema", {})
    schema_name = schema.get("$ref", "").rpartition("/")[2]
    return "hasMore" in OPENAPI["components"]["schemas"].get(schema_name, {}).get("properties", {})


PAGED_OPERATIONS = [operation for operation in OPERATIONS if is_paged(operation)]


async def add_items_to_every_list(client, factory, offer):
    """Extend the lists of `offer.owner` with new neighbors, so that no lookup is answered from a cache."""
    viewer, neighbor = offer.owner, await factory.create_user()
    await create_mutual_match(factory, viewer, neighbor)
    await create_saved_search(factory, viewer)
    await factory.create_block(blocker=viewer, blocked=await factory.create_user())
    await factory.create_listing(offer.sender)
    await send_text(factory, offer, offer.sender)

    completed_offer = await create_completed_offer(factory, sender=neighbor, owner=viewer)
    await client.post(
        "/reviews", json={"offerId": str(completed_offer.id), "stars": 5}, headers=neighbor.headers
    )

    await create_rejected_listing(factory, neighbor)
    await create_report(
        client, await factory.create_user(), "listing", await factory.create_listing(neighbor)
    )
    await create_flagged_listing(factory, neighbor)
    await decide_listing(client, viewer, await create_flagged_listing(factory, neighbor), "approve")


async def measure_page(client, context, operation, offer):
    path_values = {
        "user_id": offer.owner.id,
        "listing_id": offer.offered_listings[0].id,
        "offer_id": offer.id,
        "conversation_id": offer.conversation_id,
    }
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement)
    try:
        response = await operation.send_request(client, headers=offer.owner.headers, path_values=path_values)
    finally:
        event.remove(Engine, "before_cursor_execute", record_statement)
    return PageMeasurement(len(response.raise_for_status().json()["items"]), len(statements))


async def measure_pages(client, context, offer):
    return {
        str(operation): await measure_page(client, context, operation, offer)
        for operation in PAGED_OPERATIONS
    }


def test_every_route_with_a_page_parameter_counts_as_paged():
    paths = {
        path
        for path, definitions in OPENAPI["paths"].items()
        for parameter in definitions.get("get", {}).get("parameters", [])
        if parameter["name"] == "page"
    }

    assert paths - {operation.path for operation in PAGED_OPERATIONS} == set()


async def test_query_count_does_not_grow_with_the_page_size(client, context, factory, moderator, neighbor):
    offer = await create_offer(factory, sender=neighbor, owner=moderator)
    await add_items_to_every_list(client, factory, offer)
    short_pages = await measure_pages(client, context, offer)
    for _ in range(2):
        await add_items_to_every_list(client, factory, offer)

    long_pages = await measure_pages(client, context, offer)

    uncovered_routes = [
        route for route, page in long_pages.items() if not 0 < short_pages[route].item_count < page.item_count
    ]
    assert uncovered_routes == [], "add_items_to_every_list must add an item to these routes"
    assert {route: page.query_count for route, page in long_pages.items()} == {
        route: page.query_count for route, page in short_pages.items()
    }
