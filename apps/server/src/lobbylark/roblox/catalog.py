"""Catalogue search, and the prices and sale history of single items."""

from dataclasses import dataclass, field
from datetime import UTC
from enum import Enum, auto
from http import HTTPStatus
from urllib.parse import quote

from pydantic import AwareDatetime, RootModel

from lobbylark.roblox.endpoints import CATALOG_SEARCH, MARKETPLACE_ITEMS, RESALE_DATA
from lobbylark.roblox.errors import RobloxError
from lobbylark.roblox.http import QueryParams, RobloxHttp
from lobbylark.roblox.payloads import (
    ROBLOX_USER_ID,
    CatalogListing,
    MarketplaceItem,
    ResaleData,
    SaleDay,
)
from lobbylark.roblox.validation import Amount, Payload, parse_body, parse_rows

SEARCH_PAGE_SIZE = 120
SORT_TYPE_BESTSELLING = 2
SALES_TYPE_ALL = 1
SALES_TYPE_LIMITEDS = 2
AGGREGATION_DAY = 1
AGGREGATION_WEEK = 3


class CatalogQuery(Enum):
    ROBLOX_LIMITEDS = auto()
    BESTSELLING_LIMITEDS = auto()
    BESTSELLING_ITEMS = auto()


COMMON_SEARCH_PARAMS: QueryParams = {
    "SortType": SORT_TYPE_BESTSELLING,
    "Limit": SEARCH_PAGE_SIZE,
    # Only a search result says that an item has gone off sale.
    "IncludeNotForSale": "true",
}
SEARCH_FILTERS: dict[CatalogQuery, QueryParams] = {
    CatalogQuery.ROBLOX_LIMITEDS: {
        "SalesTypeFilter": SALES_TYPE_LIMITEDS,
        "SortAggregation": AGGREGATION_WEEK,
        "CreatorType": "User",
        "CreatorTargetId": ROBLOX_USER_ID,
    },
    CatalogQuery.BESTSELLING_LIMITEDS: {
        "SalesTypeFilter": SALES_TYPE_LIMITEDS,
        "SortAggregation": AGGREGATION_DAY,
    },
    CatalogQuery.BESTSELLING_ITEMS: {
        "SalesTypeFilter": SALES_TYPE_ALL,
        "SortAggregation": AGGREGATION_DAY,
    },
}


@dataclass
class SearchResult:
    """`listings` holds the pages before the failure, best-selling first."""

    listings: list[CatalogListing] = field(default_factory=list)
    error: RobloxError | None = None


class SearchPage(Payload):
    data: list[object]
    next_page_cursor: str | None = None


class ResalePoint(Payload):
    value: Amount
    date: AwareDatetime


class ResaleBody(Payload):
    price_data_points: list[object]
    volume_data_points: list[object]
    recent_average_price: Amount | None = None


def search_catalog(http: RobloxHttp, query: CatalogQuery, *, max_page_count: int) -> SearchResult:
    result = SearchResult()
    params = {**COMMON_SEARCH_PARAMS, **SEARCH_FILTERS[query]}
    try:
        for _ in range(max_page_count):
            body = http.fetch_json(CATALOG_SEARCH, params=params)
            page = parse_body(CATALOG_SEARCH, SearchPage, body)
            if not page.data:
                raise RobloxError(CATALOG_SEARCH.name, f"returned no items for query={query.name}")
            result.listings += parse_rows(CATALOG_SEARCH, CatalogListing, page.data)
            if not page.next_page_cursor:
                break
            params["Cursor"] = page.next_page_cursor
    except RobloxError as error:
        result.error = error
    return result


def fetch_marketplace_batch(http: RobloxHttp, ids: list[str]) -> dict[str, MarketplaceItem]:
    body = http.fetch_json(MARKETPLACE_ITEMS, body={"itemIds": ids})
    rows = parse_body(MARKETPLACE_ITEMS, RootModel[list[object]], body).root
    # This endpoint reports a refused request as 200 with an empty list.
    if not rows:
        raise RobloxError(MARKETPLACE_ITEMS.name, "returned no rows")
    items = parse_rows(MARKETPLACE_ITEMS, MarketplaceItem, rows)
    return {item.collectible_item_id: item for item in items}


def fetch_resale_batch(http: RobloxHttp, ids: list[str]) -> dict[str, ResaleData]:
    (collectible_item_id,) = ids
    try:
        body = http.fetch_json(RESALE_DATA, path_id=quote(collectible_item_id, safe=""))
    except RobloxError as error:
        if error.status_code in (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND):
            return {}
        raise
    return {collectible_item_id: _convert_resale_body(parse_body(RESALE_DATA, ResaleBody, body))}


def _convert_resale_body(body: ResaleBody) -> ResaleData:
    price_points = parse_rows(RESALE_DATA, ResalePoint, body.price_data_points)
    prices = {point.date: point.value for point in price_points}
    days = {}
    for point in parse_rows(RESALE_DATA, ResalePoint, body.volume_data_points):
        # Some histories contain filler points with a volume of 0.
        if point.value >= 1 and point.date in prices:
            sale_date = point.date.astimezone(UTC).date()
            days[sale_date] = SaleDay(
                sale_date=sale_date,
                average_price=round(prices[point.date]),
                volume=round(point.value),
            )
    return ResaleData(
        recent_average_price=round(body.recent_average_price or 0) or None,
        days=[days[sale_date] for sale_date in sorted(days)],
    )
