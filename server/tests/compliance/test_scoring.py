from decimal import ROUND_HALF_UP, Decimal

import pytest
from hypothesis import given, strategies

from tamiu.compliance.scoring import compute_overall, get_band


def test_half_rounds_up():
    assert compute_overall([84, 85]) == 85


@given(strategies.lists(strategies.integers(0, 100), min_size=1, max_size=8))
def test_overall_is_the_mean_rounded_half_up(scores):
    expected = (Decimal(sum(scores)) / len(scores)).quantize(1, ROUND_HALF_UP)

    assert compute_overall(scores) == expected


@pytest.mark.parametrize(
    ("score", "expected"), [(69, "red"), (70, "amber"), (84, "amber"), (85, "green")]
)
def test_band_changes_at_70_and_85(score, expected):
    assert get_band(score) == expected
