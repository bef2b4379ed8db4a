"""Builds the item lists from stored rows."""

from collections.abc import Sequence

from sqlalchemy import func
from sqlmodel import Session, col, select

from lobbylark.catalog.models import CatalogItem, ItemKind
from lobbylark.catalog.schemas import CatalogSegment, InflationWarning, ItemList, ItemSummary

MAX_MOVER_COUNT = 100


def build_segment_list(*, session: Session, segment: CatalogSegment) -> ItemList:
    search_rank = col(CatalogItem.search_rank)
    listed_items = select(CatalogItem).where(search_rank.is_not(None))
    limiteds = listed_items.where(col(CatalogItem.is_limited))
    statements = {
        CatalogSegment.LIMITED: limiteds.order_by(search_rank),
        CatalogSegment.UGC: listed_items.where(CatalogItem.kind == ItemKind.UGC).order_by(
            search_rank
        ),
        CatalogSegment.MOVERS: limiteds.where(CatalogItem.change_pct != 0)
        .order_by(func.abs(CatalogItem.change_pct).desc())
        .limit(MAX_MOVER_COUNT),
    }
    return _build_item_list(session.exec(statements[segment].order_by(CatalogItem.item_id)).all())


def build_price_list(*, session: Session, item_ids: Sequence[str]) -> ItemList:
    """Unknown IDs are left out."""
    statement = select(CatalogItem).where(col(CatalogItem.item_id).in_(item_ids))
    return _build_item_list(session.exec(statement.order_by(CatalogItem.item_id)).all())


def build_item_summary(item: CatalogItem) -> ItemSummary:
    warning = None
    if item.median_sale_price is not None and item.high_price_sale_count is not None:
        warning = InflationWarning(
            median_price=item.median_sale_price, sale_count=item.high_price_sale_count
        )
    return ItemSummary.model_validate(
        dict(item) | {"spark": item.spark or [], "inflation_warning": warning}
    )


def _build_item_list(items: Sequence[CatalogItem]) -> ItemList:
    return ItemList(
        items=[build_item_summary(item) for item in items],
        fetched_at=max((item.fetched_at for item in items), default=None),
    )
