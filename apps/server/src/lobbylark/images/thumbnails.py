"""Looks up thumbnail URLs on Roblox, and stores them."""

from collections.abc import Collection

from sqlmodel import Session, col, delete

from lobbylark.catalog.item_ids import is_bundle_id
from lobbylark.context import Context
from lobbylark.database import upsert_rows
from lobbylark.images.models import Thumbnail, ThumbnailKind
from lobbylark.roblox.client import RobloxClient
from lobbylark.roblox.errors import RobloxError

FETCH_URLS_BY_KIND = {
    ThumbnailKind.GAME: RobloxClient.fetch_game_icon_urls,
    ThumbnailKind.ASSET: RobloxClient.fetch_asset_thumbnail_urls,
    ThumbnailKind.BUNDLE: RobloxClient.fetch_bundle_thumbnail_urls,
}


def get_item_thumbnail_kind(item_id: str) -> ThumbnailKind:
    return ThumbnailKind.BUNDLE if is_bundle_id(item_id) else ThumbnailKind.ASSET


def update_thumbnail_urls(
    *, context: Context, roblox: RobloxClient, kind: ThumbnailKind, target_ids: Collection[int]
) -> RobloxError | None:
    """Store the batches that succeed, and return the last error."""
    result = FETCH_URLS_BY_KIND[kind](roblox, target_ids)
    now = context.clock.get_now()
    rows = [
        {"kind": kind, "target_id": target_id, "url": url, "fetched_at": now}
        for target_id, url in result.rows.items()
    ]
    # Roblox answered without a URL: the image is pending, or moderation has blocked it.
    withheld_ids = set(target_ids).difference(result.rows, result.failed_ids)
    with Session(context.engine) as session, session.begin():
        upsert_rows(session=session, model=Thumbnail, rows=rows)
        session.exec(
            delete(Thumbnail).where(
                col(Thumbnail.kind) == kind, col(Thumbnail.target_id).in_(withheld_ids)
            )
        )
    return result.error


def find_thumbnail_url(*, context: Context, kind: ThumbnailKind, target_id: int) -> str | None:
    with Session(context.engine) as session:
        thumbnail = session.get(Thumbnail, {"kind": kind, "target_id": target_id})
    return thumbnail.url if thumbnail else None
