"""The metrics steps of the refresh cycle. Each writes in one transaction."""

from datetime import datetime, timedelta

from sqlmodel import Session, col, delete

from lobbylark.context import Context
from lobbylark.metrics.catalog_metrics import update_sales_metrics, update_stock_metric
from lobbylark.metrics.game_metrics import update_game_metrics
from lobbylark.metrics.models import MetricPoint
from lobbylark.metrics.published_figures import load_published_figures
from lobbylark.metrics.published_metrics import update_published_metrics
from lobbylark.metrics.related_figures import update_catalog_figures, update_game_figures
from lobbylark.metrics.steps import HISTORY_DAY_COUNT, Step
from lobbylark.operator_config.service import load_creator_config

POINT_RETENTION = timedelta(days=35)


def refresh_game_metrics(context: Context) -> None:
    with Session(context.engine) as session, session.begin():
        update_game_metrics(session=session)
        update_game_figures(session=session)


def refresh_catalog_metrics(context: Context) -> None:
    with Session(context.engine) as session, session.begin():
        update_stock_metric(session=session)
        update_sales_metrics(session=session)
        update_catalog_figures(session=session, now=context.clock.get_now())


def refresh_published_metrics(context: Context) -> None:
    config_directory = context.settings.config_directory
    with Session(context.engine) as session, session.begin():
        update_published_metrics(
            session=session,
            figures=load_published_figures(config_directory),
            rates=load_creator_config(config_directory).devex_rates,
            now=context.clock.get_now(),
        )


def backfill_hourly_metrics(*, session: Session) -> None:
    """Recompute every charted hour from stored history. A cycle writes only the latest hour."""
    lookback = timedelta(days=HISTORY_DAY_COUNT)
    update_game_metrics(session=session, lookback=lookback)
    update_stock_metric(session=session, lookback=lookback)


def delete_expired_rows(*, session: Session, now: datetime) -> None:
    session.exec(
        delete(MetricPoint).where(
            col(MetricPoint.step).in_([Step.HOUR, Step.DAY]),
            col(MetricPoint.started_at) < now - POINT_RETENTION,
        )
    )
