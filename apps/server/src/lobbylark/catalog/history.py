"""Reads an item's price series from the history tables."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date, datetime, timedelta

from sqlalchemy import text
from sqlmodel import Session

from lobbylark.catalog.pricing import DailySales

DAY_AGO_TOLERANCE = timedelta(hours=1)

SALE_DAYS_QUERY = text("""
    SELECT item_id, sale_date, average_price, sale_count
    FROM catalog_item JOIN catalog_sale_day USING (item_id)
    WHERE item_id = ANY(:item_ids)
      AND sale_date >= sales_fetched_at::date - :day_count
      AND sale_date < sales_fetched_at::date
    ORDER BY item_id, sale_date
""")

# One index probe per item and day, so the cost does not depend on the number of samples.
CLOSING_PRICES_QUERY = text("""
    SELECT item_id, ARRAY(
        SELECT (
            SELECT price FROM catalog_sample AS sample
            WHERE sample.item_id = item.item_id
              AND sampled_at >= day_start AND sampled_at < day_start + interval '1 day'
            ORDER BY sampled_at DESC LIMIT 1
        )
        FROM generate_series(
            date_trunc('day', fetched_at) - (:day_count - 1) * interval '1 day',
            fetched_at,
            interval '1 day'
        ) AS day_start
        ORDER BY day_start
    )
    FROM catalog_item AS item
    WHERE item_id = ANY(:item_ids)
""")

DAY_AGO_PRICES_QUERY = text("""
    SELECT item_id, (
        SELECT price FROM catalog_sample AS sample
        WHERE sample.item_id = item.item_id
          AND sampled_at BETWEEN day_ago - :tolerance AND day_ago + :tolerance
        ORDER BY abs(extract(epoch FROM sampled_at - day_ago)) LIMIT 1
    )
    FROM catalog_item AS item, LATERAL (SELECT fetched_at - interval '1 day' AS day_ago) AS times
    WHERE item_id = ANY(:item_ids)
""")


def get_sale_days(
    *, session: Session, item_ids: Sequence[str], day_count: int
) -> dict[str, list[DailySales]]:
    """Return the sales of the `day_count` dates before each item's last fetch of sales."""
    rows = session.connection().execute(
        SALE_DAYS_QUERY, {"item_ids": list(item_ids), "day_count": day_count}
    )
    days_by_item_id = defaultdict(list)
    for item_id, *columns in rows.all():
        days_by_item_id[item_id].append(DailySales(*columns))
    return dict(days_by_item_id)


def get_closing_prices(
    *, session: Session, item_ids: Sequence[str], day_count: int
) -> dict[str, list[int | None]]:
    """Return the last sampled price of each UTC date, up to the date of each item's last fetch."""
    rows = session.connection().execute(
        CLOSING_PRICES_QUERY, {"item_ids": list(item_ids), "day_count": day_count}
    )
    return dict(rows.all())


def get_day_ago_prices(*, session: Session, item_ids: Sequence[str]) -> dict[str, int | None]:
    """Return the price sampled nearest to 24 hours before each item's last fetch."""
    rows = session.connection().execute(
        DAY_AGO_PRICES_QUERY, {"item_ids": list(item_ids), "tolerance": DAY_AGO_TOLERANCE}
    )
    return dict(rows.all())


def list_dates_until(last_date: date, *, day_count: int) -> list[date]:
    return [last_date - timedelta(days=offset) for offset in reversed(range(day_count))]


def fill_sale_days(
    days: Sequence[DailySales], *, sales_fetched_at: datetime, day_count: int
) -> dict[date, DailySales | None]:
    """Map each of the `day_count` dates before the fetch to its sales, or to None."""
    days_by_date = {day.sale_date: day for day in days}
    last_date = sales_fetched_at.date() - timedelta(days=1)
    dates = list_dates_until(last_date, day_count=day_count)
    return {sale_date: days_by_date.get(sale_date) for sale_date in dates}
