"""Builds the metric responses from the tables that the jobs write."""

from datetime import datetime

from sqlmodel import Session, col, func, select

from lobbylark.games.models import Game
from lobbylark.metrics.definitions import METRIC_DEFINITIONS, TOP_GAME_COUNT, MetricDefinition
from lobbylark.metrics.models import MetricPoint, MetricState, RelatedFigureSet
from lobbylark.metrics.schemas import (
    MeasurementType,
    Metric,
    MetricDetail,
    MetricHistoryPoint,
    MetricList,
    RelatedFigure,
    RelatedSection,
    TopGame,
)
from lobbylark.metrics.steps import HISTORY_DAY_COUNT, SPARK_POINT_COUNT, Step, list_step_starts

VALUE_DECIMAL_COUNT = 4
CHANGE_DECIMAL_COUNT = 1
HISTORY_POINT_COUNTS = {Step.HOUR: HISTORY_DAY_COUNT * 24, Step.DAY: HISTORY_DAY_COUNT}


def build_metric_list(*, session: Session) -> MetricList:
    metrics = [_build_metric(session=session, definition=item) for item in METRIC_DEFINITIONS]
    hourly_sample_times = [
        metric.updated_at
        for metric in metrics
        if metric.spark_step is Step.HOUR and metric.updated_at
    ]
    return MetricList(
        metrics=metrics,
        top_games=_list_top_games(session=session),
        fetched_at=min(hourly_sample_times, default=None),
    )


def build_metric_detail(*, session: Session, definition: MetricDefinition) -> MetricDetail:
    metric = _build_metric(session=session, definition=definition)
    state = session.get(MetricState, definition.key)
    is_published = definition.measurement_type is MeasurementType.PUBLISHED
    history_step = Step.DAY if is_published else definition.spark_step
    return MetricDetail(
        **dict(metric),
        method=definition.method,
        source=state.source if state else None,
        history=_list_history(session=session, key=definition.key, step=history_step),
        history_step=history_step,
        long_history=(
            _list_history(session=session, key=definition.key, step=definition.spark_step)
            if is_published
            else []
        ),
        related_sections=_list_related_sections(session=session, definition=definition),
    )


def _build_metric(*, session: Session, definition: MetricDefinition) -> Metric:
    state = session.get(MetricState, definition.key)
    spark: list[float | None] = [None] * SPARK_POINT_COUNT
    if state:
        points = _list_points(
            session=session,
            key=definition.key,
            step=definition.spark_step,
            last_start=state.started_at,
            point_count=SPARK_POINT_COUNT,
        )
        spark = [point.value for point in points]
    return Metric(
        key=definition.key,
        label=definition.label,
        unit=definition.unit,
        measurement_type=definition.measurement_type,
        value=spark[-1],
        change_pct=_round_optional(state.change_pct, CHANGE_DECIMAL_COUNT) if state else None,
        spark=spark,
        spark_step=definition.spark_step,
        period_started_at=state.started_at if state else None,
        updated_at=state.updated_at if state else None,
    )


def _list_history(*, session: Session, key: str, step: Step) -> list[MetricHistoryPoint]:
    """List the charted steps that end with the last stored point, or none without points."""
    last_start = session.scalar(
        select(func.max(MetricPoint.started_at)).where(
            MetricPoint.metric_key == key, MetricPoint.step == step
        )
    )
    if last_start is None:
        return []
    point_count = HISTORY_POINT_COUNTS.get(step, SPARK_POINT_COUNT)
    return _list_points(
        session=session, key=key, step=step, last_start=last_start, point_count=point_count
    )


def _list_points(
    *, session: Session, key: str, step: Step, last_start: datetime, point_count: int
) -> list[MetricHistoryPoint]:
    """List `point_count` consecutive steps. A step without a stored point has a null value."""
    step_starts = list_step_starts(last_start=last_start, step=step, step_count=point_count)
    query = select(MetricPoint.started_at, MetricPoint.value).where(
        MetricPoint.metric_key == key,
        MetricPoint.step == step,
        MetricPoint.started_at >= step_starts[0],
    )
    values = dict(session.exec(query).all())
    return [
        MetricHistoryPoint(at=start, value=_round_optional(values.get(start), VALUE_DECIMAL_COUNT))
        for start in step_starts
    ]


def _list_top_games(*, session: Session) -> list[TopGame]:
    games = session.exec(
        select(Game)
        .where(col(Game.rank).is_not(None))
        .order_by(col(Game.playing).desc(), col(Game.universe_id))
        .limit(TOP_GAME_COUNT)
    )
    return [
        TopGame(
            universe_id=str(game.universe_id),
            name=game.name,
            genre=game.genre,
            playing=game.playing,
        )
        for game in games
    ]


def _list_related_sections(
    *, session: Session, definition: MetricDefinition
) -> list[RelatedSection]:
    return [
        RelatedSection(
            title=group.value,
            figures=[RelatedFigure.model_validate(figure) for figure in figure_set.figures],
        )
        for group in definition.related_groups
        if (figure_set := session.get(RelatedFigureSet, group.name)) and figure_set.figures
    ]


def _round_optional(value: float | None, decimal_count: int) -> float | None:
    # Adding 0.0 turns a rounded -0.0 into 0.0.
    return None if value is None else round(value, decimal_count) + 0.0
