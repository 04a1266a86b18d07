"""Compares both searches with a plain haversine calculation over random listings."""

from random import Random

import pytest

from komshu.core.geo import Point, calculate_destination, calculate_distance_m
from komshu.discovery import list_search
from komshu.discovery.map_search import MAX_PIN_COUNT
from tests.support.discovery import insert_listings_at, search_all_pages, search_map
from tests.support.factory import KADIKOY

ORIGINS = {
    "kadikoy": KADIKOY,
    "equator": Point(0, 0),
    "west_of_antimeridian": Point(-16.8, 179.99),
    "east_of_antimeridian": Point(65.0, -179.95),
    "near_pole": Point(89.95, 10),
}


def draw_points(origin, *, count, max_distance_m, seed):
    random = Random(seed)
    return [
        calculate_destination(
            origin, bearing=random.uniform(0, 360), distance_m=random.uniform(0, max_distance_m)
        )
        for _ in range(count)
    ]


@pytest.fixture(params=ORIGINS.values(), ids=ORIGINS)
def origin(request):
    return request.param


@pytest.fixture(params=[1, 10, 50])
def radius(request):
    return request.param


@pytest.fixture
async def expected_ids(context, neighbor, origin, radius):
    points = draw_points(origin, count=90, max_distance_m=radius * 1500, seed=f"{origin} {radius}")
    points_by_id = await insert_listings_at(context, neighbor, points)
    distances = sorted(
        (calculate_distance_m(origin, point), listing_id) for listing_id, point in points_by_id.items()
    )
    return [listing_id for distance_m, listing_id in distances if distance_m <= radius * 1000]


async def test_list_matches_haversine_order(client, user, origin, radius, expected_ids):
    items = await search_all_pages(client, user, origin, radius=radius)

    assert [item["id"] for item in items] == expected_ids


@pytest.mark.parametrize("scan_row_limit", [0, 30, 1000], ids=["filter_index", "both", "nearest_scan"])
@pytest.mark.parametrize("filters", [{"q": "chair"}, {"category": "other"}], ids=["text", "category"])
async def test_filtered_search_matches_haversine_order(
    client, user, origin, radius, expected_ids, monkeypatch, scan_row_limit, filters
):
    monkeypatch.setattr(list_search, "SCAN_ROW_LIMIT", scan_row_limit)

    items = await search_all_pages(client, user, origin, radius=radius, **filters)

    assert [item["id"] for item in items] == expected_ids


async def test_map_matches_haversine_order(client, user, origin, radius, expected_ids):
    response = await search_map(client, user, origin, radius=radius)

    assert [pin["id"] for pin in response.json()["pins"]] == expected_ids


async def test_listings_on_one_point_are_paged_without_duplicates(client, context, user, neighbor):
    points_by_id = await insert_listings_at(context, neighbor, [KADIKOY] * 65)

    items = await search_all_pages(client, user)

    assert [item["id"] for item in items] == sorted(points_by_id)


async def test_viewport_can_cross_the_antimeridian(client, context, user, neighbor):
    await insert_listings_at(context, neighbor, [Point(0, 179.99), Point(0, -179.99), Point(0, -179.95)])

    response = await search_map(client, user, Point(0, 180), west=179.98, east=-179.98)

    assert sorted(pin["lng"] for pin in response.json()["pins"]) == [-179.99, 179.99]


async def test_dense_area_is_clustered_over_the_whole_radius(client, context, user, neighbor):
    count = MAX_PIN_COUNT + 1
    await insert_listings_at(
        context, neighbor, draw_points(KADIKOY, count=count, max_distance_m=9000, seed=1)
    )

    response = await search_map(client, user, north=41.1, south=40.9, west=28.9, east=29.2)

    clusters = response.json()["clusters"]
    assert sum(cluster["count"] for cluster in clusters) == count
    assert (
        max(calculate_distance_m(KADIKOY, Point(cluster["lat"], cluster["lng"])) for cluster in clusters)
        > 8000
    )


async def test_list_map_and_detail_show_the_same_point(client, factory, user, neighbor):
    listing = await factory.create_listing(neighbor)

    views = [
        (await search_all_pages(client, user))[0],
        (await search_all_pages(client, user, q="chair"))[0],
        (await search_map(client, user)).json()["pins"][0],
        (await client.get(f"/listings/{listing.id}", headers=user.headers)).json(),
    ]

    assert {Point(view["lat"], view["lng"]) for view in views} == {listing.point}


async def test_cluster_lies_at_the_mean_of_its_listings(client, context, user, neighbor):
    points = [Point(KADIKOY.lat + offset, KADIKOY.lng + 2 * offset) for offset in (0, 0.002)]
    await insert_listings_at(context, neighbor, points * MAX_PIN_COUNT)

    [cluster] = (await search_map(client, user)).json()["clusters"]

    assert (cluster["lat"], cluster["lng"]) == pytest.approx((KADIKOY.lat + 0.001, KADIKOY.lng + 0.002))


async def test_cluster_position_weighs_each_point_by_its_listings(client, context, user, neighbor):
    northern_point = Point(KADIKOY.lat + 0.004, KADIKOY.lng)
    await insert_listings_at(context, neighbor, [KADIKOY, KADIKOY, KADIKOY, northern_point] * MAX_PIN_COUNT)

    [cluster] = (await search_map(client, user)).json()["clusters"]

    assert cluster["lat"] == pytest.approx(KADIKOY.lat + 0.001)


async def test_clusters_leave_out_the_corner_of_the_bounding_box(client, context, user, neighbor):
    # 8.9 km north and 8.4 km east.
    corner = Point(KADIKOY.lat + 0.08, KADIKOY.lng + 0.1)
    await insert_listings_at(context, neighbor, [KADIKOY, corner] * (MAX_PIN_COUNT + 1))

    [cluster] = (await search_map(client, user, radius=10)).json()["clusters"]

    assert cluster["count"] == MAX_PIN_COUNT + 1


async def test_pins_leave_out_the_corner_of_the_bounding_box(client, context, user, neighbor):
    await insert_listings_at(context, neighbor, [KADIKOY, Point(KADIKOY.lat + 0.08, KADIKOY.lng + 0.1)])

    [pin] = (await search_map(client, user, radius=10)).json()["pins"]

    assert Point(pin["lat"], pin["lng"]) == KADIKOY
