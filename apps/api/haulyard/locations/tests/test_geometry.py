import math

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from haulyard.locations.geometry import EARTH_RADIUS_KM, calculate_distance_km

positions = st.tuples(st.floats(-90, 90), st.floats(-180, 180))


def build_unit_vector(lat, lng):
    lat, lng = math.radians(lat), math.radians(lng)
    return math.cos(lat) * math.cos(lng), math.cos(lat) * math.sin(lng), math.sin(lat)


@settings(derandomize=True, deadline=None, database=None)
@given(positions, positions)
def test_distance_equals_arc_over_chord(first, second):
    chord = math.dist(build_unit_vector(*first), build_unit_vector(*second))
    expected_km = 2 * EARTH_RADIUS_KM * math.asin(min(1, chord / 2))

    assert calculate_distance_km(*first, *second) == pytest.approx(expected_km, abs=0.001)


def test_distance_crosses_180th_meridian():
    distance_km = calculate_distance_km(-41.2866, 174.7756, -43.9535, -176.5597)

    assert distance_km == pytest.approx(767, abs=2)
