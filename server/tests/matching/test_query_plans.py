"""Guards the properties that keep matches and search alerts independent of the size of their tables."""

from random import Random

from komshu.core.geo import Point, convert_to_ecef
from komshu.matching.match_query import RANKED_MATCHES
from komshu.matching.saved_searches import build_saved_search
from komshu.matching.schemas import SavedSearchCreate
from komshu.matching.search_alerts import SELECT_DUE_SEARCH_IDS, bind_listing
from tests.support.discovery import insert_listings_at
from tests.support.factory import KADIKOY
from tests.support.matching import build_search_body, create_mutual_match, create_saved_search
from tests.support.query_plans import analyze_tables, explain_statement, list_plan_nodes

ROW_COUNT = 2000


async def insert_distant_searches(context, user):
    random = Random(1)
    points = [Point(random.uniform(36, 40), random.uniform(32, 44)) for _ in range(ROW_COUNT)]
    bodies = [SavedSearchCreate.model_validate(build_search_body(**point._asdict())) for point in points]
    async with context.database.begin_transaction() as db_session:
        db_session.add_all(build_saved_search(body, user_id=user.id) for body in bodies)


def list_scans(plan, table_name):
    return [node for node in list_plan_nodes(plan) if node.get("Relation Name") == table_name]


def count_rows_read(scans):
    return sum(
        (scan["Actual Rows"] + scan.get("Rows Removed by Filter", 0)) * scan["Actual Loops"] for scan in scans
    )


async def test_alert_reads_only_the_searches_around_the_listing(context, factory, user, neighbor):
    await insert_distant_searches(context, user)
    await create_saved_search(factory, user)
    listing = await factory.create_listing(neighbor)
    await analyze_tables(context)

    plan = await explain_statement(context, SELECT_DUE_SEARCH_IDS, bind_listing(listing))

    assert "ix_saved_searches_bounding_box" in [node.get("Index Name") for node in list_plan_nodes(plan)]
    assert count_rows_read(list_scans(plan, "saved_searches")) == 1


async def test_matches_do_not_read_nearby_listings_without_a_favorite(context, factory, user, neighbor):
    await insert_listings_at(context, await factory.create_user(), [KADIKOY] * ROW_COUNT)
    await create_mutual_match(factory, user, neighbor)
    await analyze_tables(context)

    plan = await explain_statement(
        context, RANKED_MATCHES, {"viewer_id": user.id, "origin_ecef": convert_to_ecef(KADIKOY)}
    )

    assert count_rows_read(list_scans(plan, "listings")) < 20
