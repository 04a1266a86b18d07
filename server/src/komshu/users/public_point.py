"""Each user has one public point, which all their listings carry.

Drawing a point per listing would let anyone average the pins to find the home.
"""

from random import SystemRandom

from komshu.core.geo import Point, calculate_destination, calculate_distance_m

MIN_OFFSET_M = 100
MAX_OFFSET_M = 300


def choose_public_point(home: Point, *, current_point: Point | None) -> Point:
    if current_point and calculate_distance_m(home, current_point) <= MAX_OFFSET_M:
        return current_point
    random = SystemRandom()
    return calculate_destination(
        home, bearing=random.uniform(0, 360), distance_m=random.uniform(MIN_OFFSET_M, MAX_OFFSET_M)
    )
