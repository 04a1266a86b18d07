"""Guards the properties that keep the list query at a few milliseconds on a large table."""

from random import Random

import pytest
from sqlalchemy import text

from komshu.core.geo import Point
from komshu.core.pagination import PAGE_SIZE
from komshu.discovery.list_search import bind_list_search
from komshu.discovery.schemas import ListSearch
from komshu.discovery.statements import select_nearest_cards
from tests.support.discovery import insert_listings_at
from tests.support.factory import KADIKOY
from tests.support.query_plans import analyze_tables, explain_statement, list_plan_nodes

COUNTRYSIDE = Point(39.0, 35.0)


@pytest.fixture
async def explain_search(context, factory, user, neighbor):
    random = Random(1)
    points = [Point(random.gauss(KADIKOY.lat, 0.03), random.gauss(KADIKOY.lng, 0.03)) for _ in range(3000)]
    await insert_listings_at(context, neighbor, points)
    await factory.create_block(blocker=user, blocked=await factory.create_user())
    await analyze_tables(context)

    async def explain(origin):
        shape, parameters = bind_list_search(ListSearch(**origin._asdict(), radius=50), viewer_id=user.id)
        return list_plan_nodes(await explain_statement(context, select_nearest_cards(shape), parameters))

    return explain


def get_listings_scan(nodes):
    return next(node for node in nodes if node.get("Relation Name") == "listings")


async def test_first_page_stops_reading_after_one_page_of_rows(explain_search):
    scan = get_listings_scan(await explain_search(KADIKOY))

    assert scan["Index Name"] == "ix_listings_nearest"
    assert scan["Actual Rows"] <= PAGE_SIZE + 2


async def test_no_sort_lies_under_the_inner_limit(explain_search):
    inner_limit = [node for node in await explain_search(KADIKOY) if node["Node Type"] == "Limit"][-1]

    assert [node for node in list_plan_nodes(inner_limit) if "Sort" in node["Node Type"]] == []


async def test_search_in_an_empty_area_reads_no_rows(explain_search):
    scan = get_listings_scan(await explain_search(COUNTRYSIDE))

    assert scan["Actual Rows"] + scan["Rows Removed by Filter"] == 0


async def test_connections_plan_for_each_set_of_values(context):
    async with context.database.search_engine.connect() as connection:
        assert await connection.scalar(text("SHOW plan_cache_mode")) == "force_custom_plan"
