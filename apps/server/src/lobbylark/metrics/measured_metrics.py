"""Computes and stores the metrics that come from the server's own samples."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlmodel import Session

from lobbylark.games.history import TREND_PERIOD
from lobbylark.metrics.aggregation import ContributionQuery
from lobbylark.metrics.definitions import MetricKey
from lobbylark.metrics.models import MetricState
from lobbylark.metrics.steps import Step, truncate_to_step
from lobbylark.metrics.storage import replace_points, store_state


@dataclass(frozen=True, kw_only=True)
class MetricWindow:
    """The steps from `since` to `latest`. The change compares `latest` with `previous`."""

    step: Step
    since: datetime
    previous: datetime
    latest: datetime
    fetched_at: datetime


def create_hourly_window(*, fetched_at: datetime, lookback: timedelta) -> MetricWindow:
    latest = truncate_to_step(fetched_at, Step.HOUR)
    return MetricWindow(
        step=Step.HOUR,
        since=latest - lookback,
        previous=latest - TREND_PERIOD,
        latest=latest,
        fetched_at=fetched_at,
    )


def update_measured_metrics(
    *,
    session: Session,
    query: ContributionQuery,
    keys: Iterable[MetricKey],
    window: MetricWindow,
    change_overrides: Mapping[str, float | None] | None = None,
) -> None:
    series_by_key = query.compute_series(session=session, since=window.since, latest=window.latest)
    changes = query.compute_changes(session=session, previous=window.previous, latest=window.latest)
    changes.update(change_overrides or {})
    for key in keys:
        replace_points(
            session=session,
            key=key,
            step=window.step,
            series=series_by_key[key],
            since=window.since,
        )
        state = MetricState(
            metric_key=key,
            started_at=window.latest,
            change_pct=changes.get(key),
            updated_at=window.fetched_at,
        )
        store_state(session=session, state=state)
