from hypothesis import given
from hypothesis.strategies import builds, floats

from komshu.core.geo import Point, calculate_destination, calculate_distance_m
from komshu.users.public_point import choose_public_point
from tests.support.factory import KADIKOY


@given(home=builds(Point, floats(-89.9, 89.9), floats(-180, 180)))
def test_public_point_is_100_to_300_m_from_home(home):
    distance_m = calculate_distance_m(home, choose_public_point(home, current_point=None))

    assert 100 <= round(distance_m) <= 300


def test_public_point_is_kept_while_home_is_within_300_m():
    current_point = calculate_destination(KADIKOY, bearing=90, distance_m=299)

    assert choose_public_point(KADIKOY, current_point=current_point) == current_point


def test_public_point_is_redrawn_when_home_moves_beyond_300_m():
    current_point = calculate_destination(KADIKOY, bearing=90, distance_m=301)

    assert choose_public_point(KADIKOY, current_point=current_point) != current_point
