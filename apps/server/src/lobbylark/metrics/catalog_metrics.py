"""The hourly stock metric and the three daily sales metrics of the tracked limiteds."""

from datetime import datetime, timedelta

from sqlmodel import Session, and_, col, func, select

from lobbylark.catalog.models import CatalogItem, CatalogSaleDay, ItemKind
from lobbylark.metrics.aggregation import ContributionQuery
from lobbylark.metrics.definitions import MetricKey
from lobbylark.metrics.measured_metrics import (
    MetricWindow,
    create_hourly_window,
    update_measured_metrics,
)
from lobbylark.metrics.models import MetricState
from lobbylark.metrics.price_index import PRICE_RATIO_CONTRIBUTIONS, select_basket_if_too_small
from lobbylark.metrics.steps import HISTORY_DAY_COUNT, Step, add_steps, truncate_to_step

IS_TRACKED_LIMITED = and_(CatalogItem.is_limited, col(CatalogItem.search_rank).is_not(None))

STOCK_CONTRIBUTIONS = ContributionQuery(
    sql=f"""
    WITH tracked_limited AS (
        SELECT item_id, remaining, fetched_at FROM catalog_item
        WHERE is_limited AND search_rank IS NOT NULL
    ),
    item_hour AS (
        (
            SELECT DISTINCT ON (item_id, started_at) item_id,
                date_trunc('hour', sampled_at) AS started_at, sampled_at, catalog_sample.remaining
            FROM catalog_sample JOIN tracked_limited USING (item_id)
            WHERE sampled_at >= :since AND sampled_at < :latest
            ORDER BY item_id, started_at, sampled_at DESC
        )
        -- The latest hour comes from `catalog_item`, where a failed search keeps its last stock.
        UNION ALL
        SELECT item_id, :latest, fetched_at, remaining FROM tracked_limited
    )
    SELECT '{MetricKey.IN_STOCK_LIMITED_COUNT}' AS metric_key, started_at, item_id AS subject_id,
        (coalesce(remaining, 0) > 0)::int AS numerator, NULL::float AS denominator,
        sampled_at >= started_at AS is_sampled
    FROM item_hour
    """
)

# Every day is computed over the same items, and a fetched day without a row had no sales.
SALES_CONTRIBUTIONS = ContributionQuery(
    sql=f"""
    SELECT metric_key, started_at, item.item_id AS subject_id, numerator,
        NULL::float AS denominator, true AS is_sampled
    FROM catalog_item AS item
    CROSS JOIN generate_series(:since, :latest, interval '1 day') AS started_at
    LEFT JOIN catalog_sale_day AS sale
        ON sale.item_id = item.item_id AND sale_date = date(started_at)
        AND sale_date >= date(:since),
    LATERAL (VALUES
        ('{MetricKey.TRADING_VOLUME}', coalesce(average_price::float * sale_count, 0)),
        ('{MetricKey.UGC_SALE_COUNT}',
            CASE WHEN kind = '{ItemKind.UGC}' THEN coalesce(sale_count, 0) END)
    ) AS figure (metric_key, numerator)
    WHERE is_limited AND search_rank IS NOT NULL AND sales_fetched_at IS NOT NULL
    """
)

DAILY_QUERIES = (
    (SALES_CONTRIBUTIONS, (MetricKey.TRADING_VOLUME, MetricKey.UGC_SALE_COUNT)),
    (PRICE_RATIO_CONTRIBUTIONS, (MetricKey.LIMITED_PRICE_INDEX,)),
)


def update_stock_metric(*, session: Session, lookback: timedelta = timedelta(0)) -> None:
    """Store the hour of the latest sample, and recompute the `lookback` before that hour."""
    fetched_at = session.scalar(select(func.max(CatalogItem.fetched_at)).where(IS_TRACKED_LIMITED))
    if fetched_at is None:
        return
    update_measured_metrics(
        session=session,
        query=STOCK_CONTRIBUTIONS,
        keys=[MetricKey.IN_STOCK_LIMITED_COUNT],
        window=create_hourly_window(fetched_at=fetched_at, lookback=lookback),
    )


def update_sales_metrics(*, session: Session) -> None:
    """Recompute the days up to the last one whose sales were fetched for every tracked limited."""
    sales_fetched_at = col(CatalogItem.sales_fetched_at)
    oldest_fetched_at, has_unfetched_item = session.exec(
        select(func.min(sales_fetched_at), func.bool_or(sales_fetched_at.is_(None))).where(
            IS_TRACKED_LIMITED,
            # An item without a collectible ID has no sales to fetch.
            col(CatalogItem.collectible_item_id).is_not(None),
        )
    ).one()
    if oldest_fetched_at is None or has_unfetched_item:
        return
    state = session.get(MetricState, MetricKey.TRADING_VOLUME)
    latest = _find_last_complete_day(
        session=session, oldest_fetched_at=oldest_fetched_at, state=state
    )
    # An item that returns to the searches has old sales until its next successful fetch.
    if state is not None and latest < state.started_at:
        return
    window = MetricWindow(
        step=Step.DAY,
        since=add_steps(latest, Step.DAY, 1 - HISTORY_DAY_COUNT),
        previous=add_steps(latest, Step.DAY, -1),
        latest=latest,
        fetched_at=oldest_fetched_at,
    )
    select_basket_if_too_small(session=session, latest=latest)
    for query, keys in DAILY_QUERIES:
        update_measured_metrics(session=session, query=query, keys=keys, window=window)


def _find_last_complete_day(
    *, session: Session, oldest_fetched_at: datetime, state: MetricState | None
) -> datetime:
    """Roblox adds a day's sales some hours after midnight, so a fetch can precede them.

    If even the oldest fetch returned sales for its previous day, every later fetch did too.
    """
    previous_day = add_steps(truncate_to_step(oldest_fetched_at, Step.DAY), Step.DAY, -1)
    is_already_published = state is not None and state.started_at >= previous_day
    sale_count = session.exec(
        select(func.count())
        .select_from(CatalogSaleDay)
        .join(CatalogItem)
        .where(
            CatalogItem.sales_fetched_at == oldest_fetched_at,
            CatalogSaleDay.sale_date == previous_day.date(),
        )
    ).one()
    if is_already_published or sale_count > 0:
        return previous_day
    return add_steps(previous_day, Step.DAY, -1)
