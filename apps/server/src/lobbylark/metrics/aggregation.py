"""Aggregates per-game or per-item contributions into values and like-for-like changes."""

from collections import defaultdict
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import text
from sqlmodel import Session

Series = dict[datetime, float]

# The sum of the numerators for a total, and the ratio of the two sums for a weighted mean.
POOLED_VALUE_SQL = "sum(numerator) / nullif(coalesce(sum(denominator), 1), 0)"

_SERIES_SQL = """
WITH contribution AS ({contributions})
SELECT metric_key, started_at, {value} FROM contribution
WHERE started_at >= :since AND numerator IS NOT NULL
GROUP BY metric_key, started_at
"""

_PAIRED_SERIES_SQL = """
WITH contribution AS ({contributions}),
candidate AS (
    SELECT *, count(*) OVER (PARTITION BY metric_key, subject_id) AS sample_count
    FROM contribution
    WHERE started_at IN (:since, :latest) AND numerator IS NOT NULL AND is_sampled
)
SELECT metric_key, started_at, {value} FROM candidate
WHERE sample_count = 2
GROUP BY metric_key, started_at
"""


@dataclass(frozen=True, kw_only=True)
class ContributionQuery:
    """`sql` selects what each subject (a game or an item) contributes from :since to :latest.

    Its columns are metric_key, started_at, subject_id, numerator, denominator and is_sampled.
    `is_sampled` is false for a subject that failed to refresh and keeps its last counters.
    """

    sql: str
    value_sql: str = POOLED_VALUE_SQL

    def compute_series(
        self, *, session: Session, since: datetime, latest: datetime
    ) -> Mapping[str, Series]:
        """Map each metric key to its values. A key without values maps to an empty series."""
        return self._execute_template(_SERIES_SQL, session=session, since=since, latest=latest)

    def compute_changes(
        self, *, session: Session, previous: datetime, latest: datetime
    ) -> dict[str, float | None]:
        """Map each metric key to its % change over the subjects sampled at both times."""
        paired_series = self._execute_template(
            _PAIRED_SERIES_SQL, session=session, since=previous, latest=latest
        )
        return {
            metric_key: compute_change_pct(series.get(previous), series.get(latest))
            for metric_key, series in paired_series.items()
        }

    def _execute_template(
        self, template: str, *, session: Session, since: datetime, latest: datetime
    ) -> Mapping[str, Series]:
        statement = text(template.format(contributions=self.sql, value=self.value_sql))
        rows = session.connection().execute(statement, {"since": since, "latest": latest})
        series_by_key: dict[str, Series] = defaultdict(dict)
        for metric_key, started_at, value in rows:
            if value is not None:
                series_by_key[metric_key][started_at] = float(value)
        return series_by_key


def compute_change_pct(previous_value: float | None, latest_value: float | None) -> float | None:
    if not previous_value or latest_value is None:
        return None
    return (latest_value / previous_value - 1) * 100
