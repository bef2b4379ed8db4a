"""Writes the history that the server would have stored, had it polled the sample data all along."""

from collections.abc import Iterable, Sequence
from datetime import UTC, datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, func, select

from dev.sample.dataset import SampleDataset
from dev.sample.games import SampleGame
from dev.sample.items import SampleItem
from lobbylark.catalog.detail import RECENT_PRICES_DURATION
from lobbylark.catalog.item_ids import format_item_id
from lobbylark.catalog.models import CatalogItem, CatalogSample
from lobbylark.games.history import SAMPLE_RETENTION, roll_up_samples
from lobbylark.games.models import Game, GameHourlyRollup, GameSample, GameUpdate

HISTORY_DURATION = timedelta(days=31)
SAMPLE_INTERVAL = timedelta(minutes=10)
HOUR = timedelta(hours=1)
EPOCH = datetime(2000, 1, 1, tzinfo=UTC)
COUNTER_COLUMNS = "playing, visits, up_votes, down_votes, is_ranked"


def fill_history_gaps(*, session: Session, dataset: SampleDataset, now: datetime) -> bool:
    """Fill the past intervals that have no row at all. Return whether there were any."""
    ranked_ids = set(session.exec(select(Game.universe_id).where(col(Game.rank).is_not(None))))
    games = [game for game in dataset.sample_games if game.record.universe_id in ranked_ids]
    start_time, sample_start_time = now - HISTORY_DURATION, now - SAMPLE_RETENTION + HOUR
    game_hours = _find_gaps(session, GameHourlyRollup.started_at, start_time, sample_start_time)
    game_times = _find_gaps(
        session, GameSample.sampled_at, sample_start_time, now, interval=SAMPLE_INTERVAL
    )
    recent_start_time = now - RECENT_PRICES_DURATION - HOUR
    item_times = _find_gaps(session, CatalogSample.sampled_at, start_time, recent_start_time)
    item_times += _find_gaps(
        session, CatalogSample.sampled_at, recent_start_time, now, interval=SAMPLE_INTERVAL
    )
    if game_hours or game_times:
        _copy_game_hours(session, games, game_hours)
        _copy_game_samples(session, games, game_times)
        roll_up_samples(session=session, since=min(game_hours + game_times))
        _insert_game_updates(session, games, now)
    _copy_item_samples(session, dataset.sample_items, item_times)
    return bool(game_hours or game_times or item_times)


def _find_gaps(
    session: Session,
    time_column: datetime,
    start_time: datetime,
    end_time: datetime,
    *,
    interval: timedelta = HOUR,
) -> list[datetime]:
    """Return the start of each finished `interval` in which `time_column` has no value."""
    query = select(func.date_bin(interval, time_column, EPOCH))
    filled_times = set(session.exec(query.distinct()))
    indexes = range((start_time - EPOCH) // interval, (end_time - EPOCH) // interval)
    return [time for index in indexes if (time := EPOCH + index * interval) not in filled_times]


def _copy_game_hours(session: Session, games: list[SampleGame], hours: list[datetime]) -> None:
    def build_row(game: SampleGame, hour: datetime) -> Sequence[object]:
        sampled_at = hour + HOUR - SAMPLE_INTERVAL
        last = game.get_counters(sampled_at.timestamp())
        first_playing = round(game.players.get_value(hour.timestamp()))
        counters = ((first_playing + last.playing) // 2, *last[1:], True)
        peak_playing = max(first_playing, last.playing)
        return game.record.universe_id, hour, sampled_at, peak_playing, *counters

    columns = f"universe_id, started_at, sampled_at, peak_playing, {COUNTER_COLUMNS}"
    rows = (build_row(game, hour) for hour in hours for game in games)
    _copy_rows(session, f"game_hourly_rollup ({columns})", rows)


def _copy_game_samples(session: Session, games: list[SampleGame], times: list[datetime]) -> None:
    rows = (
        (game.record.universe_id, time, *game.get_counters(time.timestamp()), True)
        for time in times
        for game in games
    )
    _copy_rows(session, f"game_sample (universe_id, sampled_at, {COUNTER_COLUMNS})", rows)


def _insert_game_updates(session: Session, games: list[SampleGame], now: datetime) -> None:
    rows = [
        {
            "universe_id": game.record.universe_id,
            "updated_at": game.get_last_update_time(now) - index * game.update_interval,
        }
        for game in games
        for index in range(HISTORY_DURATION // game.update_interval)
    ]
    session.connection().execute(insert(GameUpdate).on_conflict_do_nothing(), rows)


def _copy_item_samples(session: Session, items: list[SampleItem], times: list[datetime]) -> None:
    def build_row(item_id: str, time: datetime) -> Sequence[object]:
        item = items_by_id[item_id]
        state = item.get_state(time.timestamp())
        remaining = state.units_available if item.record.is_limited else None
        return item_id, time, item.get_displayed_price(state), remaining

    items_by_id = {
        format_item_id(roblox_id=item.record.id, is_bundle=item.record.item_type == "Bundle"): item
        for item in items
    }
    stored_ids = sorted(items_by_id.keys() & session.exec(select(CatalogItem.item_id)))
    rows = (build_row(item_id, time) for time in times for item_id in stored_ids)
    _copy_rows(session, "catalog_sample (item_id, sampled_at, price, remaining)", rows)


def _copy_rows(session: Session, target: str, rows: Iterable[Sequence[object]]) -> None:
    cursor = session.connection().connection.cursor()
    with cursor.copy(f"COPY {target} FROM STDIN") as copy:
        for row in rows:
            copy.write_row(row)
