"""The stand-in's catalogue search, marketplace details and resale data."""

import json

import httpx

from dev.roblox.records import Dataset, ItemRecord
from dev.roblox.wire import RefusedRequestError, get_page

ALLOWED_LIMITS = ("10", "28", "30", "60", "120")
MAX_MARKETPLACE_ID_COUNT = 30


def search_catalog(dataset: Dataset, request: httpx.Request) -> object:
    params = request.url.params
    limit = params.get("Limit", "10")
    if limit not in ALLOWED_LIMITS:
        raise RefusedRequestError(f"Allowed values: {', '.join(ALLOWED_LIMITS)}")
    items = [item for item in dataset.items.values() if _matches_search(item, params)]
    # Cheap items sell best: unlimited ones come first, and those made by Roblox last.
    items.sort(key=lambda item: (item.is_limited, item.is_made_by_roblox))
    page, next_cursor = get_page(
        items, token=params.get("Cursor"), page_size=int(limit), scope=str(params.remove("Cursor"))
    )
    return {
        "keyword": None,
        "previousPageCursor": None,
        "nextPageCursor": next_cursor,
        "data": [_format_listing(item) for item in page],
    }


def get_marketplace_items(dataset: Dataset, request: httpx.Request) -> object:
    ids = json.loads(request.content)["itemIds"]
    if len(ids) > MAX_MARKETPLACE_ID_COUNT or len(set(ids)) < len(ids):
        return []
    items = (item for item in dataset.items.values() if item.collectible_item_id in ids)
    return [_format_marketplace_item(item) for item in items]


def get_resale_data(dataset: Dataset, request: httpx.Request) -> object:
    collectible_item_id = request.url.path.split("/")[-2]
    items = (i for i in dataset.items.values() if i.collectible_item_id == collectible_item_id)
    item = next(items, None)
    if item is None:
        raise RefusedRequestError("NotFound", status_code=404)
    sales = sorted(item.sales, key=lambda sale: sale.date, reverse=True)
    return {
        "priceDataPoints": [{"value": s.price, "date": f"{s.date}T00:00:00Z"} for s in sales],
        "volumeDataPoints": [{"value": s.volume, "date": f"{s.date}T00:00:00Z"} for s in sales],
        "recentAveragePrice": item.recent_average_price,
    }


def _matches_search(item: ItemRecord, params: httpx.QueryParams) -> bool:
    return (
        item.is_listed
        and (item.is_limited or params.get("SalesTypeFilter") != "2")
        and params.get("CreatorTargetId") in (None, str(item.creator_id))
        and (item.lowest_price is not None or params.get("IncludeNotForSale") == "true")
    )


def _format_listing(item: ItemRecord) -> object:
    restriction = "Limited" if item.is_made_by_roblox else "Collectible"
    row = {
        "id": item.id,
        "itemType": item.item_type,
        "assetType": item.asset_type if item.item_type == "Asset" else None,
        "bundleType": 1 if item.item_type == "Bundle" else None,
        "name": item.name,
        "description": item.description,
        "itemRestrictions": [restriction] if item.is_limited else [],
        "creatorType": "User",
        "creatorTargetId": item.creator_id,
        "creatorName": item.creator_name,
        "price": None if item.is_off_sale and not item.is_limited else item.price,
        "priceStatus": "Off Sale" if item.is_off_sale else None,
        "lowestPrice": item.lowest_price,
        "lowestResalePrice": item.lowest_resale_price or 0,
        "unitsAvailableForConsumption": item.units_available,
        "favoriteCount": item.favorite_count,
        "collectibleItemId": item.collectible_item_id,
        "totalQuantity": item.total_quantity,
        "hasResellers": bool(item.lowest_resale_price),
        "isOffSale": item.is_off_sale or None,
    }
    # Roblox omits the keys that do not apply.
    return {key: value for key, value in row.items() if value is not None}


def _format_marketplace_item(item: ItemRecord) -> object:
    return {
        "collectibleItemId": item.collectible_item_id,
        "itemTargetId": item.id,
        "itemType": 1 if item.item_type == "Asset" else 2,
        "itemRestrictions": None,
        "name": item.name,
        "price": item.price,
        "lowestPrice": item.lowest_price,
        "lowestResalePrice": item.lowest_resale_price or 0,
        "hasResellers": bool(item.lowest_resale_price),
        "unitsAvailableForConsumption": item.units_available,
        "assetStock": item.total_quantity,
        "errorCode": None,
    }
