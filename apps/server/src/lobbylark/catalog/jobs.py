"""The catalog's step of the refresh cycle. No transaction is open while it waits for Roblox."""

from collections.abc import Collection
from datetime import datetime

from sqlmodel import Session

from lobbylark.catalog import listings, sales, tracking
from lobbylark.catalog.listings import ItemRow
from lobbylark.catalog.retention import delete_expired_rows
from lobbylark.catalog.summaries import update_summaries
from lobbylark.context import Context
from lobbylark.refresh.sources import record_source_outcome
from lobbylark.roblox.catalog import CatalogQuery
from lobbylark.roblox.errors import RobloxError

__all__ = ["delete_expired_rows", "refresh_catalog"]

# A page holds 120 items, and the searches overlap.
SEARCH_PAGE_COUNTS = {
    CatalogQuery.ROBLOX_LIMITEDS: 1,
    CatalogQuery.BESTSELLING_LIMITEDS: 6,
    CatalogQuery.BESTSELLING_ITEMS: 1,
}


def refresh_catalog(context: Context) -> None:
    _refresh_prices(context)
    _refresh_sales(context)


def _refresh_prices(context: Context) -> None:
    now = context.clock.get_now()
    results = {
        query: context.roblox.search_catalog(query, max_page_count=page_count)
        for query, page_count in SEARCH_PAGE_COUNTS.items()
    }
    listed_rows = listings.build_listed_rows(results, fetched_at=now)
    watched_rows, watched_error = _fetch_watched_rows(context, listed_ids=listed_rows, now=now)
    complete_queries = [query for query, result in results.items() if result.error is None]
    with Session(context.engine) as session, session.begin():
        listings.store_listed_rows(
            session=session, rows=listed_rows, complete_queries=complete_queries
        )
        listings.store_watched_rows(session=session, rows=watched_rows)
        update_summaries(session=session, now=now)
    search_error = next((result.error for result in results.values() if result.error), None)
    record_source_outcome(context, "catalog_search", search_error)
    record_source_outcome(context, "catalog_watched_items", watched_error)


def _fetch_watched_rows(
    context: Context, *, listed_ids: Collection[str], now: datetime
) -> tuple[list[ItemRow], RobloxError | None]:
    with Session(context.engine) as session:
        items = tracking.get_tracked_items(session=session, excluded_ids=listed_ids, now=now)
    result = context.roblox.fetch_marketplace_items(items)
    rows = [
        listings.build_watched_row(items[collectible_item_id], listing, fetched_at=now)
        for collectible_item_id, listing in result.rows.items()
    ]
    return rows, result.error


def _refresh_sales(context: Context) -> None:
    now = context.clock.get_now()
    with Session(context.engine) as session:
        items = sales.get_due_items(session=session, now=now)
    result = context.roblox.fetch_resale_data(items)
    item_ids = [item.item_id for item in items.values()]
    with Session(context.engine) as session, session.begin():
        error = sales.store_sales(session=session, items=items, result=result, fetched_at=now)
        update_summaries(session=session, now=now, item_ids=item_ids)
    record_source_outcome(context, "catalog_sales", error)
