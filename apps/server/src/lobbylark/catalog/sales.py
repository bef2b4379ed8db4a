"""Chooses which limiteds get their sale history fetched next, and stores the histories."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import update
from sqlmodel import Session, col, or_, select

from lobbylark.catalog.models import CatalogItem, CatalogSaleDay
from lobbylark.catalog.retention import HISTORY_RETENTION
from lobbylark.catalog.summaries import ACTIVE_DURATION
from lobbylark.database import upsert_rows
from lobbylark.roblox.batches import BatchResult
from lobbylark.roblox.payloads import ResaleData

MAX_SALES_ITEM_COUNT = 55
# Roblox adds yesterday's point at an undocumented hour, so one fetch a day is not enough.
SALES_REFRESH_INTERVAL = timedelta(hours=6)
# Roblox returns the whole history. Days further before the previous fetch are not written again.
REVISION_PERIOD = timedelta(days=7)


def get_due_items(*, session: Session, now: datetime) -> dict[str, CatalogItem]:
    """Key the items by collectible item ID, least recently attempted first."""
    midnight = now.replace(hour=0, minute=0, second=0, microsecond=0)
    fetched_at = col(CatalogItem.sales_fetched_at)
    items = session.exec(
        select(CatalogItem)
        .where(
            col(CatalogItem.is_limited),
            col(CatalogItem.collectible_item_id).is_not(None),
            CatalogItem.fetched_at >= now - ACTIVE_DURATION,
            or_(fetched_at.is_(None), fetched_at < max(midnight, now - SALES_REFRESH_INTERVAL)),
        )
        .order_by(col(CatalogItem.sales_attempted_at).nulls_first(), col(CatalogItem.search_rank))
        .limit(MAX_SALES_ITEM_COUNT)
    )
    return {item.collectible_item_id: item for item in items if item.collectible_item_id}


def store_sales(
    *,
    session: Session,
    items: Sequence[CatalogItem],
    result: BatchResult[str, ResaleData],
    fetched_at: datetime,
) -> None:
    item_rows, day_rows = [], []
    for item in items:
        row: dict[str, object] = {"item_id": item.item_id, "sales_attempted_at": fetched_at}
        if item.collectible_item_id not in result.failed_ids:
            row["sales_fetched_at"] = fetched_at
        if resale_data := result.rows.get(item.collectible_item_id or ""):
            row["recent_average_price"] = resale_data.recent_average_price
            day_rows += _build_day_rows(item, resale_data, fetched_at=fetched_at)
        item_rows.append(row)
    session.exec(update(CatalogItem), params=item_rows)
    upsert_rows(session=session, model=CatalogSaleDay, rows=day_rows)


def _build_day_rows(
    item: CatalogItem, resale_data: ResaleData, *, fetched_at: datetime
) -> list[dict[str, object]]:
    # Without a stored median, the earlier fetches may have found nothing: write everything.
    start_time = (
        item.sales_fetched_at - REVISION_PERIOD
        if item.sales_fetched_at and item.median_sale_price is not None
        else fetched_at - HISTORY_RETENTION
    )
    return [
        {
            "item_id": item.item_id,
            "sale_date": day.sale_date,
            "average_price": day.average_price,
            "sale_count": day.volume,
        }
        for day in resale_data.days
        if start_time.date() <= day.sale_date < fetched_at.date()
    ]
