"""The two metrics, and the related figures, that come from operator files."""

from datetime import UTC, date, datetime, time, timedelta

from sqlmodel import Session

from lobbylark.metrics.aggregation import Series, compute_change_pct
from lobbylark.metrics.definitions import MetricKey, RelatedGroup
from lobbylark.metrics.models import MetricState
from lobbylark.metrics.published_figures import (
    PublishedFigures,
    QuarterlyFigure,
    find_latest_figure,
)
from lobbylark.metrics.schemas import MetricUnit
from lobbylark.metrics.steps import (
    HISTORY_DAY_COUNT,
    SPARK_POINT_COUNT,
    Step,
    add_steps,
    list_step_starts,
    truncate_to_step,
)
from lobbylark.metrics.storage import FigureRow, replace_points, store_related_figures, store_state
from lobbylark.operator_config.schemas import DevexRate

QUARTERS_PER_YEAR = 4
EARLIEST_TIME = datetime(2000, 1, 1, tzinfo=UTC)


def update_published_metrics(
    *, session: Session, figures: PublishedFigures, rates: list[DevexRate], now: datetime
) -> None:
    today = now.date()
    fees = [fee for fee in figures.developer_exchange_fees_usd if fee.checked_date <= today]
    if fees:
        _store_creator_payouts(session=session, fees=fees, now=now)
    _store_cash_out_rate(session=session, rates=rates, source=figures.devex_rate_source, now=now)
    rows_by_group: dict[RelatedGroup, list[FigureRow]] = {
        RelatedGroup.AUDIENCE: _list_audience_rows(figures, today),
        RelatedGroup.PAYOUT_TOTALS: [
            (fee.quarter_label, fee.value, MetricUnit.USD)
            for fee in reversed(fees[-QUARTERS_PER_YEAR:])
        ],
        RelatedGroup.DEVEX_RATES: [
            (rate.label, rate.usd_per_robux, MetricUnit.USD_PER_ROBUX) for rate in rates
        ],
    }
    store_related_figures(session=session, rows_by_group=rows_by_group)


def _store_creator_payouts(*, session: Session, fees: list[QuarterlyFigure], now: datetime) -> None:
    latest_fee = fees[-1]
    checked_date = latest_fee.checked_date
    _store_published_metric(
        session=session,
        key=MetricKey.CREATOR_PAYOUTS,
        step=Step.QUARTER,
        series={fee.started_at: fee.value for fee in fees},
        daily_series={
            day_start: fee.value
            for day_start in _list_recent_starts(now, Step.DAY, HISTORY_DAY_COUNT)
            if (fee := find_latest_figure(fees, day_start.date()))
        },
        latest=latest_fee.started_at,
        source=f"{latest_fee.source}, read {checked_date:%B} {checked_date.day}, {checked_date:%Y}",
        updated_at=datetime.combine(checked_date, time(), UTC),
    )


def _store_cash_out_rate(
    *, session: Session, rates: list[DevexRate], source: str, now: datetime
) -> None:
    month_starts = _list_recent_starts(now, Step.MONTH, SPARK_POINT_COUNT)
    _store_published_metric(
        session=session,
        key=MetricKey.CASH_OUT_RATE,
        step=Step.MONTH,
        series={
            month_start: rate
            for month_start in month_starts
            if (rate := _find_standard_rate(rates, _get_last_elapsed_date(month_start, now)))
        },
        daily_series={
            day_start: rate
            for day_start in _list_recent_starts(now, Step.DAY, HISTORY_DAY_COUNT)
            if (rate := _find_standard_rate(rates, day_start.date()))
        },
        latest=month_starts[-1],
        source=source,
        updated_at=truncate_to_step(now, Step.DAY),
    )


def _store_published_metric(
    *,
    session: Session,
    key: MetricKey,
    step: Step,
    series: Series,
    daily_series: Series,
    latest: datetime,
    source: str,
    updated_at: datetime,
) -> None:
    """`daily_series` holds the figure that applied on each day, for the 7- and 30-day charts."""
    for point_step, points in ((step, series), (Step.DAY, daily_series)):
        replace_points(
            session=session, key=key, step=point_step, series=points, since=EARLIEST_TIME
        )
    state = MetricState(
        metric_key=key,
        started_at=latest,
        change_pct=compute_change_pct(series.get(add_steps(latest, step, -1)), series.get(latest)),
        updated_at=updated_at,
        source=source,
    )
    store_state(session=session, state=state)


def _list_audience_rows(figures: PublishedFigures, today: date) -> list[FigureRow]:
    candidates = (
        ("Daily users", figures.daily_active_users, MetricUnit.PLAYERS),
        ("Hours played", figures.hours_engaged, MetricUnit.HOURS),
    )
    return [
        (f"{label}, {figure.quarter_label}", figure.value, unit)
        for label, quarterly_figures, unit in candidates
        if (figure := find_latest_figure(quarterly_figures, today))
    ]


def _list_recent_starts(now: datetime, step: Step, step_count: int) -> list[datetime]:
    last_start = truncate_to_step(now, step)
    return list_step_starts(last_start=last_start, step=step, step_count=step_count)


def _get_last_elapsed_date(month_start: datetime, now: datetime) -> date:
    return min(add_steps(month_start, Step.MONTH, 1) - timedelta(days=1), now).date()


def _find_standard_rate(rates: list[DevexRate], on_date: date) -> float | None:
    matching_rates = (
        rate.usd_per_robux
        for rate in rates
        if rate.is_standard
        and (rate.start_date or date.min) <= on_date < (rate.end_date or date.max)
    )
    return next(matching_rates, None)
