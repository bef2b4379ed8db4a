"""Rollups, retention and trend baselines of the game samples."""

from datetime import datetime, timedelta

from sqlalchemy import text
from sqlalchemy.dialects.postgresql import distinct_on
from sqlmodel import Session, col, delete, func, select

from lobbylark.games.models import GameHourlyRollup, GameSample, GameUpdate

SAMPLE_RETENTION = timedelta(hours=48)
HOURLY_RETENTION = timedelta(days=35)
TREND_PERIOD = timedelta(hours=24)
TREND_TOLERANCE = timedelta(hours=1)

ROLLUP_STATEMENT = """
INSERT INTO {target_table}
    (universe_id, started_at, playing, peak_playing,
     visits, up_votes, down_votes, is_ranked, sampled_at)
SELECT
    universe_id,
    date_trunc(:period, sampled_at) AS period_started_at,
    round(avg(playing)),
    max({peak_column}),
    (array_agg(visits ORDER BY sampled_at DESC))[1],
    (array_agg(up_votes ORDER BY sampled_at DESC) FILTER (WHERE up_votes IS NOT NULL))[1],
    (array_agg(down_votes ORDER BY sampled_at DESC) FILTER (WHERE down_votes IS NOT NULL))[1],
    bool_or(is_ranked),
    max(sampled_at)
FROM {source_table}
WHERE {time_column} >= date_trunc(:period, :since)
    AND (CAST(:universe_ids AS bigint[]) IS NULL OR universe_id = ANY(:universe_ids))
GROUP BY universe_id, period_started_at
ON CONFLICT (universe_id, started_at) DO UPDATE SET
    playing = excluded.playing,
    peak_playing = excluded.peak_playing,
    visits = excluded.visits,
    up_votes = excluded.up_votes,
    down_votes = excluded.down_votes,
    is_ranked = excluded.is_ranked,
    sampled_at = excluded.sampled_at
"""

HOURLY_ROLLUP_STATEMENT = text(
    ROLLUP_STATEMENT.format(
        target_table="game_hourly_rollup",
        source_table="game_sample",
        time_column="sampled_at",
        peak_column="playing",
    )
).bindparams(period="hour")

DAILY_ROLLUP_STATEMENT = text(
    ROLLUP_STATEMENT.format(
        target_table="game_daily_rollup",
        source_table="game_hourly_rollup",
        time_column="started_at",
        peak_column="peak_playing",
    )
).bindparams(period="day")


def roll_up_samples(
    *, session: Session, since: datetime, universe_ids: list[int] | None = None
) -> None:
    """Rewrite the hours and days from those that contain `since`, by default for every game."""
    for statement in (HOURLY_ROLLUP_STATEMENT, DAILY_ROLLUP_STATEMENT):
        session.connection().execute(statement, {"since": since, "universe_ids": universe_ids})


def find_trend_baselines(*, session: Session, now: datetime) -> dict[int, int]:
    """Map each universe ID to `playing` of its sample nearest to `TREND_PERIOD` before `now`."""
    target_time = now - TREND_PERIOD
    sampled_at = col(GameSample.sampled_at)
    statement = (
        select(GameSample.universe_id, GameSample.playing)
        .ext(distinct_on(col(GameSample.universe_id)))
        .where(sampled_at.between(target_time - TREND_TOLERANCE, target_time + TREND_TOLERANCE))
        .order_by(
            col(GameSample.universe_id), func.abs(func.extract("epoch", sampled_at - target_time))
        )
    )
    return dict(session.exec(statement).all())


def delete_expired_history(*, session: Session, now: datetime) -> None:
    session.exec(delete(GameSample).where(col(GameSample.sampled_at) < now - SAMPLE_RETENTION))
    cutoff = now - HOURLY_RETENTION
    session.exec(delete(GameHourlyRollup).where(col(GameHourlyRollup.started_at) < cutoff))
    session.exec(delete(GameUpdate).where(col(GameUpdate.updated_at) < cutoff))
