"""The interface behind which the reasons of picks are written."""

from collections.abc import Sequence
from typing import Protocol

from lobbylark.coach.schemas import Dimension, DnaScores, PickReason
from lobbylark.games.models import Game

MAX_REASON_LENGTH = 160
# Scores this close together describe an all-rounder, who has no strongest dimension.
MAX_BALANCED_SCORE_RANGE = 10


class ReasonGenerator(Protocol):
    async def generate_reasons(
        self, *, games: Sequence[Game], scores: DnaScores, seed: str
    ) -> list[PickReason]:
        """Return one reason per game, in order. `seed` selects among equivalent wordings."""
        ...


def list_strong_dimensions(scores: DnaScores) -> list[Dimension]:
    """Return the dimensions above the mean score, strongest first; none for an all-rounder."""
    score_by_dimension = scores.group_by_dimension()
    values = score_by_dimension.values()
    if max(values) - min(values) <= MAX_BALANCED_SCORE_RANGE:
        return []
    mean_score = sum(values) / len(values)
    dimensions = sorted(Dimension, key=score_by_dimension.__getitem__, reverse=True)
    return [dimension for dimension in dimensions if score_by_dimension[dimension] > mean_score]
