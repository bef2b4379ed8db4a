"""Writes computed series, latest states and related figures."""

from collections.abc import Iterable, Mapping
from datetime import datetime

from sqlmodel import Session, col, delete

from lobbylark.database import upsert_rows
from lobbylark.metrics.aggregation import Series
from lobbylark.metrics.definitions import MetricKey, RelatedGroup
from lobbylark.metrics.models import MetricPoint, MetricState, RelatedFigureSet
from lobbylark.metrics.schemas import MetricUnit, RelatedFigure
from lobbylark.metrics.steps import Step

FigureRow = tuple[str, float | None, MetricUnit]


def replace_points(
    *, session: Session, key: MetricKey, step: Step, series: Series, since: datetime
) -> None:
    """Make `series` the only points of `key` and `step` from `since` on."""
    session.exec(
        delete(MetricPoint).where(
            col(MetricPoint.metric_key) == key,
            col(MetricPoint.step) == step,
            col(MetricPoint.started_at) >= since,
        )
    )
    rows = [
        {"metric_key": key, "step": step, "started_at": started_at, "value": value}
        for started_at, value in series.items()
    ]
    upsert_rows(session=session, model=MetricPoint, rows=rows)


def store_state(*, session: Session, state: MetricState) -> None:
    upsert_rows(session=session, model=MetricState, rows=[state.model_dump()])


def store_related_figures(
    *, session: Session, rows_by_group: Mapping[RelatedGroup, Iterable[FigureRow]]
) -> None:
    """Store (label, value, unit) rows, leaving out those whose value is unknown."""
    figure_sets = [
        {
            "group_name": group.name,
            "figures": [
                RelatedFigure(label=label, value=value, unit=unit).model_dump(mode="json")
                for label, value, unit in rows
                if value is not None
            ],
        }
        for group, rows in rows_by_group.items()
    ]
    upsert_rows(session=session, model=RelatedFigureSet, rows=figure_sets)
