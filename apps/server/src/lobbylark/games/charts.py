"""Chart memberships, and the ranked set that they define."""

from sqlmodel import Session, col, delete, func, select, update

from lobbylark.database import upsert_rows
from lobbylark.games.models import ChartEntry, Game
from lobbylark.games.ranking import RankingInput, rank_games
from lobbylark.roblox.charts import TOP_EARNING_CHART_ID, ChartsResult
from lobbylark.roblox.payloads import ChartGame

RESTRICTED_MATURITY = "restricted"
RESTRICTED_MINIMUM_AGE = 18


def store_chart_entries(*, session: Session, result: ChartsResult) -> None:
    """Replace the fetched charts. After an error, the other charts keep their last membership."""
    statement = delete(ChartEntry)
    if result.error:
        statement = statement.where(col(ChartEntry.chart_id).in_(result.charts))
    session.exec(statement)
    rows = [
        {"chart_id": chart_id, "universe_id": game.universe_id, "rank": rank}
        for chart_id, games in result.charts.items()
        for rank, game in enumerate(games, start=1)
    ]
    upsert_rows(session=session, model=ChartEntry, rows=rows)


def list_charted_universe_ids(*, session: Session) -> list[int]:
    """Chart leaders come first, so that a refresh which is cut short still covers them."""
    universe_id = col(ChartEntry.universe_id)
    statement = select(universe_id).group_by(universe_id)
    return list(session.exec(statement.order_by(func.min(ChartEntry.rank), universe_id)))


def store_ranking(*, session: Session, chart_games: dict[int, ChartGame]) -> None:
    """Rank every charted game by its stored counters, and store the ratings in `chart_games`."""
    is_charted = col(Game.universe_id).in_(select(ChartEntry.universe_id))
    session.exec(
        update(Game)
        .where(col(Game.rank).is_not(None), ~is_charted)
        .values(rank=None, earnings_index=None, top_earning_rank=None)
    )
    counters = session.exec(
        select(Game.universe_id, Game.playing, Game.visits, Game.favorites).where(is_charted)
    )
    top_earning_ranks = find_top_earning_ranks(session=session)
    rows = [
        ranked_game._asdict()
        | {"top_earning_rank": top_earning_ranks.get(ranked_game.universe_id)}
        | build_rating_columns(chart_games.get(ranked_game.universe_id))
        for ranked_game in rank_games(RankingInput(*row) for row in counters)
    ]
    session.bulk_update_mappings(Game, rows)


def find_top_earning_ranks(*, session: Session) -> dict[int, int]:
    statement = select(ChartEntry.universe_id, ChartEntry.rank).where(
        ChartEntry.chart_id == TOP_EARNING_CHART_ID
    )
    return dict(session.exec(statement).all())


def build_rating_columns(game: ChartGame | None) -> dict[str, int | str | None]:
    """A game whose charts all failed in this cycle keeps its stored rating."""
    if game is None:
        return {}
    # The list response has no maturity field, so the age has to express "restricted" too.
    is_restricted = game.content_maturity == RESTRICTED_MATURITY
    return {
        "minimum_age": RESTRICTED_MINIMUM_AGE if is_restricted else game.minimum_age,
        "content_maturity": game.content_maturity,
    }
