"""Fictional games whose counters are a function of time."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from random import Random
from typing import NamedTuple

from dev.roblox.records import GameRecord
from dev.sample.vocabulary import get_combination, load_vocabulary
from dev.sample.waves import DAY_SECONDS, HOUR_SECONDS, Curve, create_random_wave, create_wave

VOCABULARY = load_vocabulary("games.toml")
FIRST_UNIVERSE_ID = 7_100_000_001
FIRST_PLACE_ID = 126_000_000_000_001
FIRST_UNLISTED_INDEX = 900_000
TOP_PLAYER_COUNT = 210_000
LATEST_CREATION_TIME = datetime(2025, 10, 1, tzinfo=UTC)
SATURDAY_EVENING = datetime(2026, 1, 3, 19, tzinfo=UTC).timestamp()
MATURE_RATINGS = {"Grim Harbor": (18, "restricted"), "Last Outpost": (16, "moderate")}
DEFAULT_RATINGS = [(0, "minimal")] * 6 + [(0, "mild")] * 3 + [(13, "moderate")]
TAGGED_SHARE = 0.2


class GameCounters(NamedTuple):
    playing: int
    visits: int
    up_votes: int
    down_votes: int


@dataclass(frozen=True, kw_only=True)
class SampleGame:
    record: GameRecord
    players: Curve
    session_seconds: float
    favorites_per_visit: float
    like_ratio: Curve
    update_interval: timedelta

    def get_counters(self, timestamp: float) -> GameCounters:
        # Little's law: each visit accounts for one session of player time.
        created_timestamp = self.record.created.timestamp()
        player_seconds = (
            self.players.get_antiderivative(timestamp) - self.players.mean * created_timestamp
        )
        visits = int(player_seconds / self.session_seconds)
        vote_count = visits // 2_000
        up_votes = int(vote_count * self.like_ratio.get_value(timestamp))
        playing = round(self.players.get_value(timestamp))
        return GameCounters(playing, visits, up_votes, vote_count - up_votes)

    def get_last_update_time(self, now: datetime) -> datetime:
        return now - (now - self.record.created) % self.update_interval

    def update_record(self, now: datetime) -> None:
        record = self.record
        counters = self.get_counters(now.timestamp())
        record.playing, record.visits, record.up_votes, record.down_votes = counters
        record.favorites = int(record.visits * self.favorites_per_visit)
        record.updated = self.get_last_update_time(now)


def create_sample_games(game_count: int) -> list[SampleGame]:
    """Create `game_count` games in the charts, most played first, and then the unlisted ones."""
    games = [_create_charted_game(index, game_count) for index in range(game_count)]
    for index, (name, glyph_name, genre) in enumerate(VOCABULARY["unlisted"]):
        record = _create_record(FIRST_UNLISTED_INDEX + index, name, glyph_name, genre)
        games.append(_create_game(record, mean_player_count=3 + 4 * index))
    return games


def _create_charted_game(index: int, game_count: int) -> SampleGame:
    record = _create_record(index, *_get_identity(index))
    genre_slug = record.genre_l1.lower().replace("&", "and").replace(" ", "-")
    record.chart_ids = [f"trending-in-{genre_slug}"]
    if index < 100:
        record.chart_ids.append("top-playing-now")
    earning_rank = round((index + 1) * Random(f"earning/{index}").uniform(0.5, 2))
    if earning_rank <= game_count // 2:
        record.chart_ids.append("top-earning")
        record.chart_ranks["top-earning"] = earning_rank
    return _create_game(record, mean_player_count=TOP_PLAYER_COUNT / (1 + index / 4) ** 1.3 + 20)


def _get_identity(index: int) -> tuple[str, str, str]:
    featured = VOCABULARY["featured"]
    if index < len(featured):
        name, glyph_name, genre = featured[index]
        return name, glyph_name, genre
    (subject, glyph_name), (pattern, genre), suffix = get_combination(
        index - len(featured), VOCABULARY["subjects"], VOCABULARY["patterns"]
    )
    random = Random(f"tag/{index}")
    tag = random.choice(VOCABULARY["tags"]) if random.random() < TAGGED_SHARE else "{}"
    return tag.format(pattern.format(subject) + suffix), glyph_name, genre


def _create_record(index: int, name: str, glyph_name: str, genre: str) -> GameRecord:
    random = Random(name)
    genre_l1, genre_l2 = genre.split("/")
    minimum_age, content_maturity = MATURE_RATINGS.get(name) or random.choice(DEFAULT_RATINGS)
    return GameRecord(
        universe_id=FIRST_UNIVERSE_ID + index,
        place_id=FIRST_PLACE_ID + index,
        name=name,
        glyph_name=glyph_name,
        creator_name=random.choice(VOCABULARY["studios"]),
        genre_l1=genre_l1,
        genre_l2=genre_l2,
        minimum_age=minimum_age,
        content_maturity=content_maturity,
        created=LATEST_CREATION_TIME - timedelta(hours=random.randrange(500 * 24)),
        chart_ids=[],
    )


def _create_game(record: GameRecord, *, mean_player_count: float) -> SampleGame:
    random = Random(record.universe_id)
    peak_timestamp = SATURDAY_EVENING + random.uniform(-2, 2) * HOUR_SECONDS
    waves = (
        create_wave(random.uniform(0.24, 0.34), period_days=1, peak_timestamp=peak_timestamp),
        create_wave(0.13, period_days=7, peak_timestamp=peak_timestamp + DAY_SECONDS / 3),
        create_random_wave(random, 0.2, period_days=30),
        create_random_wave(random, 0.1, period_days=4),
        create_random_wave(random, 0.03, period_days=0.3),
    )
    like_wave = create_random_wave(random, 0.002, period_days=20)
    return SampleGame(
        record=record,
        players=Curve(mean_player_count, waves),
        session_seconds=random.uniform(10, 21) * 60,
        favorites_per_visit=random.uniform(0.0012, 0.0018),
        like_ratio=Curve(random.uniform(0.78, 0.97), (like_wave,)),
        update_interval=timedelta(days=random.randrange(5, 16)),
    )
