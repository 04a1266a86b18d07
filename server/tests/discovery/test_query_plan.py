"""Guards the properties that keep the list query at a few milliseconds on a large table."""

from random import Random

import pytest
from sqlalchemy import event, text

from komshu.core.geo import Point
from komshu.core.pagination import PAGE_SIZE
from komshu.core.search_pool import FORCE_CUSTOM_PLANS
from komshu.discovery import list_search
from komshu.discovery.list_search import bind_list_search, fetch_possibly_rare_rows
from komshu.discovery.schemas import ListSearch
from komshu.discovery.statements import select_nearest_cards
from tests.support.discovery import insert_listings_at, search_list, search_map
from tests.support.factory import KADIKOY
from tests.support.query_plans import analyze_tables, count_listing_reads, explain_statement, list_plan_nodes

COUNTRYSIDE = Point(39.0, 35.0)


@pytest.fixture(autouse=True)
async def insert_city_listings(context, factory, user, neighbor):
    random = Random(1)
    points = [Point(random.gauss(KADIKOY.lat, 0.03), random.gauss(KADIKOY.lng, 0.03)) for _ in range(3000)]
    await insert_listings_at(context, neighbor, points)
    await factory.create_block(blocker=user, blocked=await factory.create_user())
    await analyze_tables(context)


@pytest.fixture
def explain_search(context, user):
    async def explain(origin):
        shape, parameters = bind_list_search(ListSearch(**origin._asdict(), radius=50), viewer_id=user.id)
        return list_plan_nodes(await explain_statement(context, select_nearest_cards(shape), parameters))

    return explain


@pytest.fixture
def search_statements(context):
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    engine = context.database.search_pool.engine.sync_engine
    event.listen(engine, "before_cursor_execute", record_statement)
    yield statements
    event.remove(engine, "before_cursor_execute", record_statement)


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


@pytest.mark.parametrize("origin", [KADIKOY, COUNTRYSIDE])
async def test_cached_plan_reads_at_most_one_page_of_rows(context, user, origin):
    search = ListSearch(**origin._asdict(), radius=50)
    shape, parameters = bind_list_search(search, viewer_id=user.id)

    async with context.database.write_engine.begin() as connection:
        await connection.execute(text("SET LOCAL plan_cache_mode = force_generic_plan"))
        initial_count = await count_listing_reads(connection)
        await connection.execute(select_nearest_cards(shape), parameters)

        assert await count_listing_reads(connection) - initial_count <= PAGE_SIZE + 2


async def test_repeated_unfiltered_page_stops_being_planned(client, context, user):
    # A new connection, because PostgreSQL's choice and its counters depend on a connection's earlier runs.
    await context.database.search_pool.engine.dispose()
    # PostgreSQL considers a cached plan after five runs.
    for _ in range(10):
        await search_list(client, user)

    [(cached_run_count,)] = await context.database.search_pool.fetch_rows(
        text("SELECT sum(generic_plans) FROM pg_prepared_statements WHERE statement LIKE :pattern"),
        {"pattern": "%WITH TIES%"},
    )
    assert cached_run_count > 0


async def test_rare_word_uses_its_index_instead_of_scanning_the_radius(context, user, monkeypatch):
    monkeypatch.setattr(list_search, "SCAN_ROW_LIMIT", 100)
    search = ListSearch(**KADIKOY._asdict(), radius=50, q="bisiklet")
    shape, parameters = bind_list_search(search, viewer_id=user.id)

    async with context.database.search_pool.connect_with_custom_plans() as connection:
        initial_count = await count_listing_reads(connection)
        await fetch_possibly_rare_rows(connection, search, shape, parameters)

        assert await count_listing_reads(connection) - initial_count < 3 * list_search.SCAN_ROW_LIMIT


async def test_unfiltered_page_takes_one_statement(client, user, search_statements):
    await search_list(client, user)

    assert len(search_statements) == 1


@pytest.mark.parametrize(
    ("send_search", "filters"),
    [(search_list, {"q": "bisiklet"}), (search_list, {"category": "tools"}), (search_map, {})],
)
async def test_search_whose_best_plan_varies_is_planned_for_its_values(
    client, user, search_statements, send_search, filters
):
    await send_search(client, user, **filters)

    assert search_statements[0] == FORCE_CUSTOM_PLANS.text
