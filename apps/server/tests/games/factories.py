from datetime import UTC, datetime

from lobbylark.games.genres import Genre
from lobbylark.games.models import Game, GameSample


def build_game(**overrides) -> Game:
    defaults = {
        "universe_id": 1,
        "place_id": 101,
        "name": "Pet Town",
        "genre": Genre.SIMULATOR,
        "playing": 900,
        "visits": 1_000_000,
        "favorites": 10_000,
        "rank": 1,
        "earnings_index": 100,
        "fetched_at": datetime(2027, 1, 10, 12, tzinfo=UTC),
    }
    return Game(**defaults | overrides)


def add_game(session, **overrides) -> Game:
    game = build_game(**overrides)
    session.add(game)
    session.commit()
    return game


def add_sample(session, **overrides) -> GameSample:
    sample = GameSample(**{"universe_id": 1, "playing": 900, "visits": 1_000_000} | overrides)
    session.add(sample)
    session.commit()
    return sample
