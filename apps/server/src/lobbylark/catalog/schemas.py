"""The response bodies of the catalog routes."""

from datetime import date, datetime
from enum import StrEnum

from lobbylark.catalog.models import ItemKind, PriceType
from lobbylark.schemas import ApiModel


class CatalogSegment(StrEnum):
    LIMITED = "limited"
    UGC = "ugc"
    MOVERS = "movers"


class PriceHistorySource(StrEnum):
    SALES = "sales"
    SAMPLES = "samples"


class InflationWarning(ApiModel):
    """The 30-day median sale price, and how many of those sales came near the asking price."""

    median_price: int
    sale_count: int


class ItemSummary(ApiModel):
    item_id: str
    name: str
    creator_name: str
    kind: ItemKind
    is_limited: bool
    price: int | None
    price_type: PriceType | None
    recent_average_price: int | None
    change_pct: float | None
    spark: list[int | None]
    remaining: int | None
    total: int | None
    inflation_warning: InflationWarning | None
    fetched_at: datetime


class ItemList(ApiModel):
    items: list[ItemSummary]
    fetched_at: datetime | None


class DailyPrice(ApiModel):
    """One UTC date. `saleCount` is null when the price comes from this server's samples."""

    at: date
    price: int | None
    sale_count: int | None


class SampledPrice(ApiModel):
    at: datetime
    price: int | None


class ItemDetail(ItemSummary):
    yesterday_sale_count: int | None
    price_history_source: PriceHistorySource
    price_history: list[DailyPrice]
    recent_prices: list[SampledPrice]
