from functools import partial
from typing import Annotated

from fastapi import APIRouter, Path, Query, Request, Response

from lobbylark.catalog import detail, service, tracking
from lobbylark.catalog.item_ids import ITEM_ID_PATTERN, ItemId
from lobbylark.catalog.schemas import CatalogSegment, ItemDetail, ItemList
from lobbylark.dependencies import CurrentTime, DatabaseSession
from lobbylark.refresh.list_cache import NOT_MODIFIED_RESPONSES, CachedList
from lobbylark.refresh.versions import DataTopic

MAX_PRICE_ID_COUNT = 200

SEGMENT_LISTS = {
    segment: CachedList(
        topic=DataTopic.CATALOG, build_body=partial(service.build_segment_list, segment=segment)
    )
    for segment in CatalogSegment
}

CommaSeparatedItemIds = Annotated[
    str,
    Query(
        description=f"1 to {MAX_PRICE_ID_COUNT} item IDs, separated by commas",
        pattern=rf"^{ITEM_ID_PATTERN}(?:,{ITEM_ID_PATTERN}){{0,{MAX_PRICE_ID_COUNT - 1}}}$",
    ),
]

router = APIRouter(tags=["catalog"])


@router.get("/catalog", response_model=ItemList, responses=NOT_MODIFIED_RESPONSES)
async def list_items(request: Request, kind: CatalogSegment) -> Response:
    return await SEGMENT_LISTS[kind].create_response(request)


@router.get("/catalog/prices")
def list_item_prices(
    ids: CommaSeparatedItemIds, session: DatabaseSession, now: CurrentTime
) -> ItemList:
    """Return the known items among `ids`, and keep their prices fresh for 30 days."""
    item_ids = ids.split(",")
    tracking.mark_items_requested(session=session, item_ids=item_ids, now=now)
    return service.build_price_list(session=session, item_ids=item_ids)


@router.get("/catalog/{itemId}")
def get_item(
    item_id: Annotated[ItemId, Path(alias="itemId")], session: DatabaseSession, now: CurrentTime
) -> ItemDetail:
    return detail.build_item_detail(session=session, item_id=item_id, now=now)
