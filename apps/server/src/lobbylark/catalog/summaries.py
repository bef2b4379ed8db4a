"""Derives each item's % change, sparkline and inflation warning, so that reads compute nothing."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import update
from sqlmodel import Session, col, select

from lobbylark.catalog import history, pricing
from lobbylark.catalog.models import CatalogItem
from lobbylark.catalog.pricing import DailySales, Offer

SPARK_DAY_COUNT = 14
# An item that has not been fetched for this long has no new input.
ACTIVE_DURATION = timedelta(days=1)


def update_summaries(
    *, session: Session, now: datetime, item_ids: Sequence[str] | None = None
) -> None:
    """Update `item_ids`, or by default every item that was fetched recently."""
    condition = (
        col(CatalogItem.fetched_at) >= now - ACTIVE_DURATION
        if item_ids is None
        else col(CatalogItem.item_id).in_(item_ids)
    )
    statement = select(CatalogItem).where(condition).execution_options(populate_existing=True)
    items = session.exec(statement).all()
    summaries = _build_summaries(session=session, items=items)
    changed_rows = [
        {"item_id": item.item_id, **summary}
        for item, summary in zip(items, summaries, strict=True)
        if any(getattr(item, name) != value for name, value in summary.items())
    ]
    session.exec(update(CatalogItem), params=changed_rows)


def _build_summaries(*, session: Session, items: Sequence[CatalogItem]) -> list[dict[str, object]]:
    sale_days = history.get_sale_days(
        session=session,
        item_ids=[item.item_id for item in items if item.is_limited],
        day_count=pricing.MEDIAN_DAY_COUNT,
    )
    unsold_ids = [item.item_id for item in items if item.item_id not in sale_days]
    closing_prices = history.get_closing_prices(
        session=session, item_ids=unsold_ids, day_count=SPARK_DAY_COUNT
    )
    day_ago_prices = history.get_day_ago_prices(session=session, item_ids=unsold_ids)
    return [
        _summarize_sales(item, sale_days[item.item_id], item.sales_fetched_at)
        if item.item_id in sale_days and item.sales_fetched_at
        else _summarize_samples(item, closing_prices[item.item_id], day_ago_prices[item.item_id])
        for item in items
    ]


def _summarize_sales(
    item: CatalogItem, days: Sequence[DailySales], sales_fetched_at: datetime
) -> dict[str, object]:
    resale_days = pricing.select_resale_days(days, list_price=item.list_price)
    paid_days = [day for day in days if day.average_price > 0]
    spark_days = history.fill_sale_days(
        days, sales_fetched_at=sales_fetched_at, day_count=SPARK_DAY_COUNT
    )
    offer = Offer(price=item.price, price_type=item.price_type)
    return {
        "change_pct": pricing.compute_sale_change_pct(
            resale_days, end_date=sales_fetched_at.date()
        ),
        "spark": [day.average_price if day else None for day in spark_days.values()],
        "median_sale_price": pricing.compute_median_price(paid_days),
        "high_price_sale_count": pricing.count_sales_at_inflated_price(offer, paid_days),
    }


def _summarize_samples(
    item: CatalogItem, closing_prices: list[int | None], day_ago_price: int | None
) -> dict[str, object]:
    change_pct = pricing.compute_change_pct(earlier_price=day_ago_price, later_price=item.price)
    return {
        # A limited's asking price alone is not a movement.
        "change_pct": None if item.is_limited else change_pct,
        "spark": closing_prices,
        "median_sale_price": None,
        "high_price_sale_count": None,
    }
