"""The thumbnail steps of the refresh cycle."""

from datetime import datetime, timedelta

from sqlmodel import Session, col, delete, select

from lobbylark.catalog.item_ids import parse_roblox_id
from lobbylark.catalog.models import CatalogItem
from lobbylark.context import Context
from lobbylark.games.models import Game
from lobbylark.images.models import Thumbnail, ThumbnailKind
from lobbylark.images.thumbnails import get_item_thumbnail_kind, update_thumbnail_urls
from lobbylark.refresh.sources import record_source_outcome

URL_MAX_AGE = timedelta(days=1)
URL_RETENTION = timedelta(days=35)


def refresh_thumbnails(context: Context) -> None:
    with Session(context.engine) as session:
        due_ids_by_kind = find_due_target_ids(session=session, now=context.clock.get_now())
    errors = [
        update_thumbnail_urls(context=context, roblox=context.roblox, kind=kind, target_ids=ids)
        for kind, ids in due_ids_by_kind.items()
    ]
    record_source_outcome(context, "thumbnails", next(filter(None, errors), None))


def find_due_target_ids(*, session: Session, now: datetime) -> dict[ThumbnailKind, set[int]]:
    """Return the recently refreshed games and items whose URL is missing or old."""
    cutoff = now - URL_MAX_AGE
    ids_by_kind: dict[ThumbnailKind, set[int]] = {kind: set() for kind in ThumbnailKind}
    ids_by_kind[ThumbnailKind.GAME].update(
        session.exec(select(Game.universe_id).where(Game.fetched_at > cutoff))
    )
    for item_id in session.exec(select(CatalogItem.item_id).where(CatalogItem.fetched_at > cutoff)):
        ids_by_kind[get_item_thumbnail_kind(item_id)].add(parse_roblox_id(item_id))
    fresh_keys = select(Thumbnail.kind, Thumbnail.target_id).where(Thumbnail.fetched_at > cutoff)
    for kind, target_id in session.exec(fresh_keys):
        ids_by_kind[ThumbnailKind(kind)].discard(target_id)
    return ids_by_kind


def delete_expired_rows(*, session: Session, now: datetime) -> None:
    session.exec(delete(Thumbnail).where(col(Thumbnail.fetched_at) < now - URL_RETENTION))
