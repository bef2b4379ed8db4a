"""Figures derived from one game's counters and history."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from itertools import pairwise
from typing import NamedTuple

MIN_OBSERVED_DURATION = timedelta(hours=6)
MAX_SAMPLE_GAP = timedelta(hours=12)
MIN_NEW_VISIT_COUNT = 20


class Reading(NamedTuple):
    sampled_at: datetime
    playing: int
    visits: int


def estimate_session_minutes(readings: Sequence[Reading]) -> float | None:
    """Divide player-minutes by new visits (Little's law). `readings` is in time order."""
    observed_duration = timedelta()
    player_minutes = 0.0
    new_visit_count = 0
    for earlier, later in pairwise(readings):
        duration = later.sampled_at - earlier.sampled_at
        if duration > MAX_SAMPLE_GAP or later.visits < earlier.visits:
            continue
        observed_duration += duration
        player_minutes += (earlier.playing + later.playing) / 2 * (duration / timedelta(minutes=1))
        new_visit_count += later.visits - earlier.visits
    if observed_duration < MIN_OBSERVED_DURATION or new_visit_count < MIN_NEW_VISIT_COUNT:
        return None
    return player_minutes / new_visit_count
