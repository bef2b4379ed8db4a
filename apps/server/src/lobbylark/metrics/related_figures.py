"""The measured figures that Metric Detail shows below a chart."""

from datetime import datetime

from sqlalchemy import text
from sqlmodel import Session

from lobbylark.games.genres import Genre
from lobbylark.metrics.definitions import TOP_GAME_COUNT, RelatedGroup
from lobbylark.metrics.price_index import count_tracked_members
from lobbylark.metrics.schemas import MetricUnit
from lobbylark.metrics.storage import FigureRow, store_related_figures

LARGE_GAME_PLAYER_COUNT = 10_000

_GENRE_SQL = """
SELECT genre, sum(playing) AS playing,
    sum(playing * like_pct) / nullif(sum(playing) FILTER (WHERE like_pct IS NOT NULL), 0)
        AS like_pct
FROM game, LATERAL (SELECT 100.0 * up_votes / nullif(up_votes + down_votes, 0) AS like_pct) AS _
WHERE rank IS NOT NULL
GROUP BY genre ORDER BY playing DESC
"""

_GAME_TOTALS_SQL = f"""
SELECT count(*) AS game_count,
    count(*) FILTER (WHERE playing > {LARGE_GAME_PLAYER_COUNT}) AS large_game_count,
    100.0 * sum(playing) FILTER (WHERE player_rank <= {TOP_GAME_COUNT}) / nullif(sum(playing), 0)
        AS top_share_pct,
    sum(visits) AS visits,
    sum(favorites) AS favorites
FROM (
    SELECT *, row_number() OVER (ORDER BY playing DESC) AS player_rank
    FROM game WHERE rank IS NOT NULL
) AS ranked_game
HAVING count(*) > 0
"""

_LIMITED_TOTALS_SQL = """
SELECT count(*) AS limited_count,
    count(*) FILTER (WHERE remaining = 0) AS sold_out_count,
    count(*) FILTER (WHERE remaining = 0 AND item_id IN (
        SELECT item_id FROM catalog_sample
        WHERE sampled_at >= :now - interval '24 hours' AND remaining > 0
    )) AS recent_sell_out_count,
    sum(remaining) AS remaining,
    percentile_cont(0.5) WITHIN GROUP (ORDER BY nullif(recent_average_price, 0)) AS median_price
FROM catalog_item
WHERE is_limited AND search_rank IS NOT NULL
HAVING count(*) > 0
"""


def update_game_figures(*, session: Session) -> None:
    totals = session.connection().execute(text(_GAME_TOTALS_SQL)).one_or_none()
    if totals is None:
        return
    genres = session.connection().execute(text(_GENRE_SQL)).all()
    rows_by_group: dict[RelatedGroup, list[FigureRow]] = {
        RelatedGroup.GENRE_PLAYERS: [
            (Genre[row.genre].value, row.playing, MetricUnit.PLAYERS) for row in genres
        ],
        RelatedGroup.GENRE_LIKES: [
            (Genre[row.genre].value, row.like_pct, MetricUnit.PERCENT) for row in genres
        ],
        RelatedGroup.GAME_COUNTS: [
            ("Games in the charts", totals.game_count, MetricUnit.GAMES),
            (
                f"Games above {LARGE_GAME_PLAYER_COUNT:,} players",
                totals.large_game_count,
                MetricUnit.GAMES,
            ),
            ("Share of players in the top five", totals.top_share_pct, MetricUnit.PERCENT),
        ],
        RelatedGroup.GAME_TOTALS: [
            ("Visits", totals.visits, MetricUnit.VISITS),
            ("Favorites", totals.favorites, MetricUnit.FAVORITES),
        ],
    }
    store_related_figures(session=session, rows_by_group=rows_by_group)


def update_catalog_figures(*, session: Session, now: datetime) -> None:
    totals = session.connection().execute(text(_LIMITED_TOTALS_SQL), {"now": now}).one_or_none()
    if totals is None:
        return
    basket_size = count_tracked_members(session=session) or None
    rows_by_group: dict[RelatedGroup, list[FigureRow]] = {
        RelatedGroup.LIMITED_STOCK: [
            ("Limiteds", totals.limited_count, MetricUnit.ITEMS),
            ("Sold out", totals.sold_out_count, MetricUnit.ITEMS),
            ("Sell-outs seen in the last 24 hours", totals.recent_sell_out_count, MetricUnit.ITEMS),
            ("Copies left", totals.remaining, MetricUnit.COPIES),
        ],
        RelatedGroup.LIMITED_PRICES: [
            ("Median sale price", totals.median_price, MetricUnit.ROBUX),
            ("Items in the economy trend basket", basket_size, MetricUnit.ITEMS),
        ],
    }
    store_related_figures(session=session, rows_by_group=rows_by_group)
