"""Chooses which limiteds get their sale history fetched next, and stores the histories."""

from collections.abc import Iterable, Mapping
from datetime import datetime, timedelta

from sqlalchemy import exists, update
from sqlmodel import Session, col, or_, select

from lobbylark.catalog.models import CatalogItem, CatalogSaleDay
from lobbylark.catalog.retention import HISTORY_RETENTION
from lobbylark.catalog.summaries import ACTIVE_DURATION
from lobbylark.database import upsert_rows
from lobbylark.roblox.batches import BatchResult
from lobbylark.roblox.endpoints import RESALE_DATA
from lobbylark.roblox.errors import RobloxError
from lobbylark.roblox.payloads import ResaleData, SaleDay

MAX_SALES_ITEM_COUNT = 55
# Roblox adds yesterday's point at an undocumented hour, so one fetch a day is not enough.
SALES_REFRESH_INTERVAL = timedelta(hours=6)
# Roblox returns the whole history. Days further before the previous fetch are not written again.
REVISION_PERIOD = timedelta(days=7)

NO_RESALE_DATA = ResaleData(recent_average_price=None, days=[])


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
    items: Mapping[str, CatalogItem],
    result: BatchResult[str, ResaleData],
    fetched_at: datetime,
) -> RobloxError | None:
    """Store the histories of `items`, which are keyed as `result` is. Return the last error."""
    ids_with_history = _get_ids_with_history(session=session, items=items.values())
    item_rows, day_rows = [], []
    error = result.error
    for collectible_item_id, item in items.items():
        row: dict[str, object] = {"item_id": item.item_id, "sales_attempted_at": fetched_at}
        item_rows.append(row)
        if collectible_item_id in result.failed_ids:
            continue
        resale_data = result.rows.get(collectible_item_id, NO_RESALE_DATA)
        has_history = item.item_id in ids_with_history
        # Past sales cannot disappear. Accepting this answer would record days without sales.
        if has_history and not resale_data.days:
            error = RobloxError(RESALE_DATA.name, f"lost the history of item_id={item.item_id}")
            continue
        row["sales_fetched_at"] = fetched_at
        row["recent_average_price"] = resale_data.recent_average_price
        start_time = (
            item.sales_fetched_at - REVISION_PERIOD
            if has_history and item.sales_fetched_at
            else fetched_at - HISTORY_RETENTION
        )
        day_rows += [
            _build_day_row(item, day)
            for day in resale_data.days
            if start_time.date() <= day.sale_date < fetched_at.date()
        ]
    session.exec(update(CatalogItem), params=item_rows)
    upsert_rows(session=session, model=CatalogSaleDay, rows=day_rows)
    return error


def _get_ids_with_history(*, session: Session, items: Iterable[CatalogItem]) -> set[str]:
    statement = select(CatalogItem.item_id).where(
        col(CatalogItem.item_id).in_([item.item_id for item in items]),
        exists().where(col(CatalogSaleDay.item_id) == CatalogItem.item_id),
    )
    return set(session.exec(statement))


def _build_day_row(item: CatalogItem, day: SaleDay) -> dict[str, object]:
    return {
        "item_id": item.item_id,
        "sale_date": day.sale_date,
        "average_price": day.average_price,
        "sale_count": day.volume,
    }
