"""Turns a game's counters into facts without numbers, which both generators write from."""

from enum import StrEnum

from lobbylark.games.models import Game

MIN_SURGING_TREND_PCT = 25
MIN_RISING_TREND_PCT = 5
MIN_HUGE_CROWD_PLAYER_COUNT = 50_000
MIN_BUSY_PLAYER_COUNT = 5_000
MAX_SMALL_CROWD_PLAYER_COUNT = 500
MIN_WELL_RATED_LIKE_RATIO = 0.9
MIN_WELL_RATED_VOTE_COUNT = 100
MAX_LEADING_RANK = 50


class GameFact(StrEnum):
    """Each value is the wording that a model receives."""

    SURGING = "far more players than this time yesterday"
    RISING = "more players than this time yesterday"
    HUGE_CROWD = "a very large crowd is playing now"
    BUSY = "plenty of people are playing now"
    SMALL_CROWD = "a small crowd is playing now"
    WELL_RATED = "nearly all ratings are thumbs up"
    LEADING = "near the top of this app's Radar ranking"


def is_well_rated(game: Game) -> bool:
    if game.up_votes is None or game.down_votes is None:
        return False
    vote_count = game.up_votes + game.down_votes
    return (
        vote_count >= MIN_WELL_RATED_VOTE_COUNT
        and game.up_votes >= vote_count * MIN_WELL_RATED_LIKE_RATIO
    )


def list_game_facts(game: Game) -> list[GameFact]:
    """Return the facts that hold for `game`, the most notable first."""
    trend_pct = game.trend_24h or 0
    is_true_by_fact = {
        GameFact.SURGING: trend_pct >= MIN_SURGING_TREND_PCT,
        GameFact.HUGE_CROWD: game.playing >= MIN_HUGE_CROWD_PLAYER_COUNT,
        GameFact.RISING: MIN_RISING_TREND_PCT <= trend_pct < MIN_SURGING_TREND_PCT,
        GameFact.WELL_RATED: is_well_rated(game),
        GameFact.LEADING: game.rank is not None and game.rank <= MAX_LEADING_RANK,
        GameFact.BUSY: MIN_BUSY_PLAYER_COUNT <= game.playing < MIN_HUGE_CROWD_PLAYER_COUNT,
        GameFact.SMALL_CROWD: 0 < game.playing <= MAX_SMALL_CROWD_PLAYER_COUNT,
    }
    return [fact for fact, is_true in is_true_by_fact.items() if is_true]
