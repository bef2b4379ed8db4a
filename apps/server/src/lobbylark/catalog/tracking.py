"""Remembers which items phones ask about, so that they stay fresh outside the searches."""

from collections.abc import Collection, Sequence
from datetime import datetime, timedelta

from sqlalchemy import update
from sqlmodel import Session, col, or_, select

from lobbylark.catalog.models import CatalogItem

MAX_TRACKED_ITEM_COUNT = 600
TRACKING_DURATION = timedelta(days=30)
# Phones ask after every refresh. Most of those requests write nothing.
RENEWAL_INTERVAL = timedelta(hours=1)


def mark_items_requested(*, session: Session, item_ids: Sequence[str], now: datetime) -> None:
    """Unknown IDs are ignored, so callers cannot add rows."""
    requested_at = col(CatalogItem.requested_at)
    # A row that the refresh job is writing is skipped; the phone's next request marks it.
    due_ids = (
        select(CatalogItem.item_id)
        .where(
            col(CatalogItem.item_id).in_(item_ids),
            or_(requested_at.is_(None), requested_at <= now - RENEWAL_INTERVAL),
        )
        .with_for_update(skip_locked=True, key_share=True)
    )
    session.exec(
        update(CatalogItem).where(col(CatalogItem.item_id).in_(due_ids)).values(requested_at=now)
    )


def get_tracked_items(
    *, session: Session, excluded_ids: Collection[str], now: datetime
) -> dict[str, CatalogItem]:
    """Key the most recently requested items by collectible item ID."""
    items = session.exec(
        select(CatalogItem)
        .where(
            col(CatalogItem.requested_at) > now - TRACKING_DURATION,
            col(CatalogItem.collectible_item_id).is_not(None),
            col(CatalogItem.item_id).not_in(excluded_ids),
        )
        .order_by(col(CatalogItem.requested_at).desc(), CatalogItem.item_id)
        .limit(MAX_TRACKED_ITEM_COUNT)
    )
    return {item.collectible_item_id: item for item in items if item.collectible_item_id}
