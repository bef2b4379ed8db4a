"""Converts Roblox's listings to `catalog_item` rows, and stores them with a price sample."""

from collections.abc import Mapping, Sequence
from dataclasses import asdict
from datetime import datetime

from sqlalchemy import update
from sqlmodel import Session, col

from lobbylark.catalog.item_ids import format_item_id
from lobbylark.catalog.models import CatalogItem, CatalogSample, ItemKind, PriceType
from lobbylark.catalog.pricing import select_offer
from lobbylark.database import upsert_rows
from lobbylark.roblox.catalog import CatalogQuery, SearchResult
from lobbylark.roblox.payloads import CatalogListing, MarketplaceItem

ItemRow = dict[str, object]


def build_listed_rows(
    results: Mapping[CatalogQuery, SearchResult], *, fetched_at: datetime
) -> dict[str, ItemRow]:
    """Key the rows by item ID. An item in several searches belongs to the first of them."""
    rows: dict[str, ItemRow] = {}
    for query, result in results.items():
        for rank, listing in enumerate(result.listings, start=1):
            item_id = format_item_id(roblox_id=listing.id, is_bundle=listing.item_type == "Bundle")
            # An unlimited item made by Roblox belongs to neither kind.
            if item_id in rows or (listing.is_made_by_roblox and not listing.is_limited):
                continue
            rows[item_id] = {
                "item_id": item_id,
                "search_name": query.name,
                "search_rank": rank,
                "fetched_at": fetched_at,
                **_build_identity_columns(listing),
                **_build_price_columns(listing, is_on_sale=listing.is_on_sale),
            }
    return rows


def build_watched_row(
    item: CatalogItem, listing: MarketplaceItem, *, fetched_at: datetime
) -> ItemRow:
    # This endpoint has no off-sale flag. The creator still sells the item if the cheapest offer
    # is the list price, or if a reseller undercuts an item that was on sale before.
    is_on_sale = listing.lowest_price == listing.price or (
        bool(listing.lowest_price) and item.price_type == PriceType.LIST
    )
    return {
        "item_id": item.item_id,
        "fetched_at": fetched_at,
        **_build_price_columns(listing, is_on_sale=is_on_sale),
    }


def store_listed_rows(
    *, session: Session, rows: Mapping[str, ItemRow], complete_queries: Sequence[CatalogQuery]
) -> None:
    """A search that is not in `complete_queries` keeps the items that it had."""
    session.exec(
        update(CatalogItem)
        .where(col(CatalogItem.search_name).in_([query.name for query in complete_queries]))
        .where(col(CatalogItem.item_id).not_in(rows))
        .values(search_name=None, search_rank=None)
    )
    upsert_rows(session=session, model=CatalogItem, rows=list(rows.values()))
    _store_samples(session=session, rows=list(rows.values()))


def store_watched_rows(*, session: Session, rows: Sequence[ItemRow]) -> None:
    session.exec(update(CatalogItem), params=rows)
    _store_samples(session=session, rows=rows)


def _store_samples(*, session: Session, rows: Sequence[ItemRow]) -> None:
    samples = [
        {
            "item_id": row["item_id"],
            "sampled_at": row["fetched_at"],
            "price": row["price"],
            "remaining": row["remaining"],
        }
        for row in rows
    ]
    upsert_rows(session=session, model=CatalogSample, rows=samples)


def _build_identity_columns(listing: CatalogListing) -> ItemRow:
    return {
        "collectible_item_id": listing.collectible_item_id,
        "name": listing.name,
        "creator_name": listing.creator_name,
        "kind": ItemKind.LIMITED if listing.is_made_by_roblox else ItemKind.UGC,
        "is_limited": listing.is_limited,
    }


def _build_price_columns(listing: CatalogListing | MarketplaceItem, *, is_on_sale: bool) -> ItemRow:
    total = listing.total_quantity or None
    remaining = None if total is None else min(listing.units_available, total)
    offer = select_offer(
        list_price=listing.price,
        is_on_sale=is_on_sale,
        remaining=remaining,
        resale_price=listing.lowest_resale_price,
    )
    return {"list_price": listing.price, "total": total, "remaining": remaining, **asdict(offer)}
