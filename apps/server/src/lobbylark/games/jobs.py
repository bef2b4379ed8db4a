"""The games steps of the refresh cycle. No transaction is open while Roblox is called."""

from collections.abc import Iterable
from datetime import datetime

from sqlmodel import Session, col, delete, select

from lobbylark.context import Context
from lobbylark.games import charts, tracking
from lobbylark.games.history import HOURLY_RETENTION, delete_expired_history
from lobbylark.games.models import Game, TrackedGame
from lobbylark.games.observations import Observation, store_observations
from lobbylark.refresh.sources import record_source_outcome
from lobbylark.roblox.payloads import ChartGame, GameVotes


def refresh_games(context: Context) -> None:
    chart_games = refresh_charts(context)
    observations = fetch_observations(context, chart_games)
    # One transaction, so that no reader sees new counters with the old ranking.
    with Session(context.engine) as session, session.begin():
        store_observations(session=session, observations=observations, now=context.clock.get_now())
        charts.store_ranking(session=session, chart_games=chart_games)


def refresh_charts(context: Context) -> dict[int, ChartGame]:
    """Store the chart memberships, and return the fetched rows by universe ID."""
    result = context.roblox.fetch_charts()
    with Session(context.engine) as session, session.begin():
        charts.store_chart_entries(session=session, result=result)
    record_source_outcome(context, "game_charts", result.error)
    return {game.universe_id: game for games in result.charts.values() for game in games}


def fetch_observations(context: Context, chart_games: dict[int, ChartGame]) -> list[Observation]:
    with Session(context.engine) as session:
        charted_ids = charts.list_charted_universe_ids(session=session)
        tracked_ids = tracking.list_tracked_universe_ids(session=session)
    details = context.roblox.fetch_game_details(charted_ids + tracked_ids)
    record_source_outcome(context, "game_details", details.error)
    votes = collect_votes(context, details.rows, chart_games)
    ranked_ids = set(charted_ids)
    return [
        Observation(details=row, votes=votes.get(universe_id), is_ranked=universe_id in ranked_ids)
        for universe_id, row in details.rows.items()
    ]


def collect_votes(
    context: Context, universe_ids: Iterable[int], chart_games: dict[int, ChartGame]
) -> dict[int, GameVotes]:
    """Chart rows carry votes, so only the remaining games cost a request."""
    chart_votes = {
        game.universe_id: GameVotes.model_construct(
            universe_id=game.universe_id,
            up_votes=game.total_up_votes,
            down_votes=game.total_down_votes,
        )
        for game in chart_games.values()
        if game.total_up_votes is not None and game.total_down_votes is not None
    }
    result = context.roblox.fetch_game_votes(
        universe_id for universe_id in universe_ids if universe_id not in chart_votes
    )
    record_source_outcome(context, "game_votes", result.error)
    return chart_votes | result.rows


def delete_expired_rows(*, session: Session, now: datetime) -> None:
    delete_expired_history(session=session, now=now)
    tracking.delete_idle_tracking(session=session, now=now)
    # A game that returns to the charts within this period continues its history.
    session.exec(
        delete(Game).where(
            col(Game.rank).is_(None),
            col(Game.fetched_at) < now - HOURLY_RETENTION,
            col(Game.universe_id).not_in(select(TrackedGame.universe_id)),
        )
    )
