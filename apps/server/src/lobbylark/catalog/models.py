"""Catalog items, their daily sales as Roblox reports them, and this server's own price samples."""

from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import ARRAY, BigInteger, String
from sqlmodel import Field

from lobbylark.database import TableModel


class ItemKind(StrEnum):
    LIMITED = "limited"  # A limited that Roblox made.
    UGC = "ugc"  # Any user-made item, limited or not.


class PriceType(StrEnum):
    LIST = "list"
    RESALE = "resale"


class CatalogItem(TableModel, table=True):
    __tablename__ = "catalog_item"

    # An asset's number, or "bundle-<number>": the two ID spaces overlap.
    item_id: str = Field(primary_key=True)
    collectible_item_id: str | None = None
    name: str
    creator_name: str
    kind: ItemKind = Field(sa_type=String)
    is_limited: bool

    # The creator's price, which stays set after the item sells out.
    list_price: int | None = Field(default=None, sa_type=BigInteger)
    # What a buyer pays now. Both are null while the item is off sale.
    price: int | None = Field(default=None, sa_type=BigInteger)
    price_type: PriceType | None = Field(default=None, sa_type=String)
    # Both are null for an item with unlimited copies.
    remaining: int | None = Field(default=None, sa_type=BigInteger)
    total: int | None = Field(default=None, sa_type=BigInteger)
    fetched_at: datetime

    # Both are null after the item leaves the best-seller searches.
    search_name: str | None = None
    search_rank: int | None = None
    # When a phone last asked for the price. Which phone asked is not stored.
    requested_at: datetime | None = None

    recent_average_price: int | None = Field(default=None, sa_type=BigInteger)
    # `catalog_sale_day` is complete for every UTC date before this time's date.
    sales_fetched_at: datetime | None = None
    # Orders the rotation, so that an item whose history always fails does not block the others.
    sales_attempted_at: datetime | None = None

    # Derived from the two history tables at the end of each refresh.
    change_pct: float | None = None
    spark: list[int | None] | None = Field(default=None, sa_type=ARRAY(BigInteger))
    median_sale_price: int | None = Field(default=None, sa_type=BigInteger)
    # The recent sales near `price`. Null unless the price is inflated.
    high_price_sale_count: int | None = Field(default=None, sa_type=BigInteger)


class CatalogSaleDay(TableModel, table=True):
    """The sales of one limited on one UTC date. A date without sales has no row."""

    __tablename__ = "catalog_sale_day"

    item_id: str = Field(primary_key=True, foreign_key="catalog_item.item_id", ondelete="CASCADE")
    sale_date: date = Field(primary_key=True, index=True)
    # Includes the creator's own sales, so it is 0 on a day of free claims.
    average_price: int = Field(sa_type=BigInteger)
    sale_count: int = Field(sa_type=BigInteger)


class CatalogSample(TableModel, table=True):
    """An item's price and stock in one refresh. An item that was not fetched has no row."""

    __tablename__ = "catalog_sample"

    item_id: str = Field(primary_key=True, foreign_key="catalog_item.item_id", ondelete="CASCADE")
    sampled_at: datetime = Field(primary_key=True, index=True)
    price: int | None = Field(default=None, sa_type=BigInteger)
    remaining: int | None = Field(default=None, sa_type=BigInteger)
