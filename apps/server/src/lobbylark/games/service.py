"""Builds the game list and a game's detail from stored data."""

from datetime import datetime, timedelta
from typing import NamedTuple

from sqlmodel import Session, col, func, select

from lobbylark.errors import NotFoundError
from lobbylark.games.insights import Reading, estimate_session_minutes
from lobbylark.games.models import Game, GameDailyRollup, GameHourlyRollup, GameSample, GameUpdate
from lobbylark.games.schemas import (
    GameDetail,
    GameHistory,
    GameList,
    GameState,
    GameSummary,
    PlayerPoint,
)
from lobbylark.games.tracking import renew_tracking

RECENT_PERIOD = timedelta(hours=24)
HISTORY_PERIOD = timedelta(days=30)
SESSION_ESTIMATE_PERIOD = timedelta(days=7)


class HourlyRollup(NamedTuple):
    started_at: datetime
    sampled_at: datetime
    playing: int
    peak_playing: int
    visits: int


class GameNotFoundError(NotFoundError):
    code = "game_not_found"

    def __init__(self, *, universe_id: int) -> None:
        super().__init__(f"universe_id={universe_id} is not stored")


def build_game_list(*, session: Session) -> GameList:
    statement = select(Game).where(col(Game.rank).is_not(None)).order_by(col(Game.rank))
    # The connection returns plain rows, which load several times faster than `Game` instances.
    rows = session.connection().execute(statement).all()
    summaries = [GameSummary.model_validate(row._asdict()) for row in rows]
    fetched_at = max((summary.fetched_at for summary in summaries), default=None)
    return GameList(games=summaries, fetched_at=fetched_at)


def load_game(*, session: Session, universe_id: int) -> Game:
    game = session.get(Game, universe_id)
    if game is None:
        raise GameNotFoundError(universe_id=universe_id)
    return game


def build_game_detail(*, session: Session, game: Game, now: datetime) -> GameDetail:
    """Each request for a tracked game postpones its expiry."""
    return GameDetail(
        game=GameState.model_validate(game),
        history=build_game_history(session=session, game=game),
        is_tracked=renew_tracking(session=session, universe_id=game.universe_id, now=now),
    )


def build_game_history(*, session: Session, game: Game) -> GameHistory:
    rollups = list_hourly_rollups(session=session, game=game)
    readings = [
        Reading(rollup.sampled_at, rollup.playing, rollup.visits)
        for rollup in rollups
        if rollup.started_at >= game.fetched_at - SESSION_ESTIMATE_PERIOD
    ]
    return GameHistory(
        recent_points=list_recent_points(session=session, game=game),
        hourly_points=[PlayerPoint(at=row.started_at, playing=row.playing) for row in rollups],
        update_times=list_update_times(session=session, game=game),
        peak_playing=max((rollup.peak_playing for rollup in rollups), default=game.playing),
        record_playing=find_record_playing(session=session, game=game),
        average_session_minutes=estimate_session_minutes(readings),
    )


def list_hourly_rollups(*, session: Session, game: Game) -> list[HourlyRollup]:
    # Plain tuples, because building 720 model instances would dominate the request.
    columns = [getattr(GameHourlyRollup, name) for name in HourlyRollup._fields]
    rows = session.exec(
        select(*columns)
        .where(GameHourlyRollup.universe_id == game.universe_id)
        .where(GameHourlyRollup.started_at >= game.fetched_at - HISTORY_PERIOD)
        .order_by(col(GameHourlyRollup.started_at))
    )
    return [HourlyRollup(*row) for row in rows]


def list_recent_points(*, session: Session, game: Game) -> list[PlayerPoint]:
    rows = session.exec(
        select(GameSample.sampled_at, GameSample.playing)
        .where(GameSample.universe_id == game.universe_id)
        .where(GameSample.sampled_at >= game.fetched_at - RECENT_PERIOD)
        .order_by(col(GameSample.sampled_at))
    )
    return [PlayerPoint(at=sampled_at, playing=playing) for sampled_at, playing in rows]


def list_update_times(*, session: Session, game: Game) -> list[datetime]:
    return list(
        session.exec(
            select(GameUpdate.updated_at)
            .where(GameUpdate.universe_id == game.universe_id)
            .where(GameUpdate.updated_at >= game.fetched_at - HISTORY_PERIOD)
            .order_by(col(GameUpdate.updated_at))
        )
    )


def find_record_playing(*, session: Session, game: Game) -> int:
    statement = select(func.max(GameDailyRollup.peak_playing)).where(
        GameDailyRollup.universe_id == game.universe_id
    )
    return session.exec(statement).one() or game.playing
