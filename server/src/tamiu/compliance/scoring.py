from collections.abc import Collection
from enum import StrEnum

FAIR_MIN_SCORE = 70
EXCELLENT_MIN_SCORE = 85


class ScoreBand(StrEnum):
    RED = "red"
    AMBER = "amber"
    GREEN = "green"


def compute_overall(scores: Collection[int]) -> int:
    """Return the mean, rounded half up. `round` would send 84.5 to 84."""
    return (2 * sum(scores) + len(scores)) // (2 * len(scores))


def get_band(score: int) -> ScoreBand:
    if score >= EXCELLENT_MIN_SCORE:
        return ScoreBand.GREEN
    return ScoreBand.AMBER if score >= FAIR_MIN_SCORE else ScoreBand.RED


def count_points_to_next_band(score: int) -> int | None:
    thresholds = (FAIR_MIN_SCORE, EXCELLENT_MIN_SCORE)
    return next((threshold - score for threshold in thresholds if score < threshold), None)
