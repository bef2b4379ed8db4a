"""The six hourly metrics of the ranked games."""

from datetime import datetime, timedelta

from sqlmodel import Session, col, func, select

from lobbylark.games.history import TREND_PERIOD, TREND_TOLERANCE
from lobbylark.games.insights import MAX_SAMPLE_GAP, MIN_OBSERVED_DURATION
from lobbylark.games.models import Game, GameSample
from lobbylark.metrics.aggregation import ContributionQuery
from lobbylark.metrics.definitions import TOP_GAME_COUNT, MetricKey
from lobbylark.metrics.measured_metrics import create_hourly_window, update_measured_metrics

MAX_GAP_SECONDS = int(MAX_SAMPLE_GAP.total_seconds())
MIN_SESSION_SECONDS = int(MIN_OBSERVED_DURATION.total_seconds())
MIN_HOURS_PLAYED_COVERAGE = 18
MIN_VISIT_RATE_MINUTES = 30

PLAYER_COUNT_KEYS = (MetricKey.TOP_GAMES_CCU, MetricKey.ACTIVE_PLAYER_COUNT)
GAME_METRIC_KEYS = (
    *PLAYER_COUNT_KEYS,
    MetricKey.VISITS_PER_HOUR,
    MetricKey.LIKE_RATIO,
    MetricKey.AVERAGE_SESSION_MINUTES,
    MetricKey.HOURS_PLAYED,
)

HOURLY_CONTRIBUTIONS = ContributionQuery(
    sql=f"""
    WITH reading AS (
        SELECT universe_id, started_at, sampled_at, playing, visits, up_votes, down_votes
        FROM game_hourly_rollup
        WHERE is_ranked AND started_at < :latest
            AND started_at >= :since - interval '24 hours {MAX_GAP_SECONDS} seconds'
        -- The latest hour comes from `game`, where a failed batch keeps its last counters.
        UNION ALL
        SELECT universe_id, :latest, fetched_at, playing, visits, up_votes, down_votes
        FROM game WHERE rank IS NOT NULL
    ),
    reading_interval AS (
        SELECT *,
            visits - lag(visits) OVER by_game AS new_visits,
            date_part('epoch', sampled_at - lag(sampled_at) OVER by_game)::bigint AS seconds,
            playing + lag(playing) OVER by_game AS twice_mean_playing
        FROM reading
        WINDOW by_game AS (PARTITION BY universe_id ORDER BY started_at)
    ),
    game_hour AS (
        SELECT universe_id, started_at, sampled_at, playing, up_votes, down_votes,
            sum(new_visits) FILTER (WHERE is_usable) OVER recent AS recent_visits,
            sum(seconds) FILTER (WHERE is_usable) OVER recent AS recent_seconds,
            sum(new_visits) FILTER (WHERE is_usable) OVER last_day AS day_visits,
            sum(seconds) FILTER (WHERE is_usable) OVER last_day AS day_seconds,
            sum(twice_mean_playing * seconds / 2) FILTER (WHERE is_usable) OVER last_day
                AS day_player_seconds,
            sum(playing) OVER last_day AS day_playing_sum,
            count(*) OVER last_day AS day_hour_count
        FROM reading_interval,
            LATERAL (SELECT new_visits >= 0 AND seconds <= {MAX_GAP_SECONDS} AS is_usable) AS _
        WINDOW by_game AS (PARTITION BY universe_id ORDER BY started_at),
            recent AS (by_game ROWS 1 PRECEDING),
            last_day AS (by_game RANGE interval '23 hours' PRECEDING)
    ),
    ranked_game_hour AS (
        SELECT *, row_number() OVER (PARTITION BY started_at ORDER BY playing DESC) AS player_rank
        FROM game_hour WHERE started_at >= :since
    )
    SELECT metric_key, started_at, universe_id AS subject_id, numerator, denominator,
        sampled_at >= started_at AS is_sampled
    FROM ranked_game_hour, LATERAL (VALUES
        ('{MetricKey.ACTIVE_PLAYER_COUNT}', playing::float, NULL::float),
        ('{MetricKey.TOP_GAMES_CCU}',
            CASE WHEN player_rank <= {TOP_GAME_COUNT} THEN playing END, NULL),
        ('{MetricKey.LIKE_RATIO}',
            playing::float * 100 * up_votes / nullif(up_votes + down_votes, 0), playing),
        ('{MetricKey.VISITS_PER_HOUR}',
            CASE WHEN recent_seconds >= {MIN_VISIT_RATE_MINUTES} * 60
                THEN recent_visits::float * 3600 / recent_seconds END, NULL),
        ('{MetricKey.AVERAGE_SESSION_MINUTES}',
            CASE WHEN day_seconds >= {MIN_SESSION_SECONDS} AND day_visits > 0
                THEN day_player_seconds::float / 60 END, day_visits),
        ('{MetricKey.HOURS_PLAYED}',
            CASE WHEN day_hour_count >= {MIN_HOURS_PLAYED_COVERAGE}
                THEN day_playing_sum::float * 24 / day_hour_count END, NULL)
    ) AS figure (metric_key, numerator, denominator)
    """
)

# Player counts move by several percent within an hour, so their change compares two samples
# instead of hourly means. Both sides of the top games' change use the latest top games.
SAMPLE_CONTRIBUTIONS = ContributionQuery(
    sql=f"""
    WITH ranked_game AS (
        SELECT universe_id, row_number() OVER (ORDER BY playing DESC, universe_id) AS player_rank
        FROM game WHERE rank IS NOT NULL
    )
    SELECT metric_key, sampled_at AS started_at, universe_id AS subject_id, numerator,
        NULL::float AS denominator, true AS is_sampled
    FROM game_sample JOIN ranked_game USING (universe_id), LATERAL (VALUES
        ('{MetricKey.ACTIVE_PLAYER_COUNT}', playing),
        ('{MetricKey.TOP_GAMES_CCU}', CASE WHEN player_rank <= {TOP_GAME_COUNT} THEN playing END)
    ) AS figure (metric_key, numerator)
    WHERE sampled_at IN (:since, :latest)
    """
)


def update_game_metrics(*, session: Session, lookback: timedelta = timedelta(0)) -> None:
    """Store the hour of the latest sample, and recompute the `lookback` before that hour."""
    fetched_at = session.scalar(
        select(func.max(Game.fetched_at)).where(col(Game.rank).is_not(None))
    )
    if fetched_at is None:
        return
    update_measured_metrics(
        session=session,
        query=HOURLY_CONTRIBUTIONS,
        keys=GAME_METRIC_KEYS,
        window=create_hourly_window(fetched_at=fetched_at, lookback=lookback),
        change_overrides=_compute_player_count_changes(session=session, fetched_at=fetched_at),
    )


def _compute_player_count_changes(
    *, session: Session, fetched_at: datetime
) -> dict[str, float | None]:
    previous = _find_nearest_sample_time(session=session, target_time=fetched_at - TREND_PERIOD)
    if previous is None:
        return dict.fromkeys(PLAYER_COUNT_KEYS)
    changes = SAMPLE_CONTRIBUTIONS.compute_changes(
        session=session, previous=previous, latest=fetched_at
    )
    return {key: changes.get(key) for key in PLAYER_COUNT_KEYS}


def _find_nearest_sample_time(*, session: Session, target_time: datetime) -> datetime | None:
    sample_times = session.exec(
        select(GameSample.sampled_at)
        .where(
            GameSample.is_ranked,
            col(GameSample.sampled_at).between(
                target_time - TREND_TOLERANCE, target_time + TREND_TOLERANCE
            ),
        )
        .distinct()
    )
    return min(sample_times, key=lambda time: abs(time - target_time), default=None)
