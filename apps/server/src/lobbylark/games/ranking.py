"""The earnings index, the rank order and the 24-hour trend."""

from collections.abc import Iterable
from typing import NamedTuple

MAX_EARNINGS_INDEX = 100.0


class RankingInput(NamedTuple):
    universe_id: int
    playing: int
    visits: int
    favorites: int


class RankedGame(NamedTuple):
    universe_id: int
    rank: int
    earnings_index: float


def calculate_earnings_score(game: RankingInput) -> float:
    return game.playing * game.favorites * 1000 / max(game.visits, 1)


def rank_games(games: Iterable[RankingInput]) -> list[RankedGame]:
    """Order by score, then `playing`, then ID, and min-max normalise the scores."""
    ordered_games = sorted(
        games, key=lambda game: (-calculate_earnings_score(game), -game.playing, game.universe_id)
    )
    scores = [calculate_earnings_score(game) for game in ordered_games]
    return [
        RankedGame(
            universe_id=game.universe_id,
            rank=index + 1,
            earnings_index=normalize_score(
                scores[index], min_score=scores[-1], max_score=scores[0]
            ),
        )
        for index, game in enumerate(ordered_games)
    ]


def normalize_score(score: float, *, min_score: float, max_score: float) -> float:
    if min_score == max_score:
        return MAX_EARNINGS_INDEX
    return (score - min_score) / (max_score - min_score) * MAX_EARNINGS_INDEX


def calculate_trend(*, playing: int, baseline_playing: int | None) -> float | None:
    """Return the change in percent, or None when the baseline is missing or 0."""
    if not baseline_playing:
        return None
    return (playing - baseline_playing) / baseline_playing * 100
