"""The parts of Roblox's responses that the server uses."""

from dataclasses import dataclass
from datetime import date
from typing import Annotated, Literal

from pydantic import AwareDatetime, BeforeValidator, Field

from lobbylark.roblox.validation import CollectibleItemId, Count, Id, OptionalText, Payload, Text

ROBLOX_USER_ID = 1
LIMITED_RESTRICTIONS = frozenset({"Limited", "LimitedUnique", "Collectible"})

# Roblox sends 0 when nobody lists the item.
ResalePrice = Annotated[Count | None, BeforeValidator(lambda value: value or None)]


class ChartGame(Payload):
    universe_id: Id
    total_up_votes: Count | None = None
    total_down_votes: Count | None = None
    is_sponsored: bool = False
    minimum_age: Annotated[int, Field(ge=0, le=99)] | None = None
    content_maturity: OptionalText = None


class GameDetails(Payload):
    universe_id: Id = Field(alias="id")
    root_place_id: Id
    name: Text
    playing: Count
    visits: Count
    favorited_count: Count
    updated: AwareDatetime
    genre_l1: OptionalText = Field(None, alias="genre_l1")
    genre_l2: OptionalText = Field(None, alias="genre_l2")


class GameVotes(Payload):
    universe_id: Id = Field(alias="id")
    up_votes: Count
    down_votes: Count


class Thumbnail(Payload):
    target_id: Id
    state: str
    image_url: OptionalText = None


class CatalogListing(Payload):
    """A search result. Assets and bundles have separate ID spaces: the key is (item_type, id)."""

    id: Id
    item_type: Literal["Asset", "Bundle"]
    name: Text
    creator_type: Text
    creator_target_id: Count
    creator_name: Text
    item_restrictions: list[str] | None = None
    collectible_item_id: CollectibleItemId | None = None
    price: Count | None = None
    price_status: OptionalText = None
    lowest_resale_price: ResalePrice = None
    total_quantity: Count = 0
    units_available: Count = Field(0, alias="unitsAvailableForConsumption")
    is_off_sale: bool | None = None

    @property
    def is_made_by_roblox(self) -> bool:
        return self.creator_type == "User" and self.creator_target_id == ROBLOX_USER_ID

    @property
    def is_limited(self) -> bool:
        has_restriction = not LIMITED_RESTRICTIONS.isdisjoint(self.item_restrictions or ())
        return has_restriction or self.total_quantity > 0

    @property
    def is_on_sale(self) -> bool:
        """Whether the creator offers the item, regardless of stock."""
        return self.price is not None and not self.is_off_sale and self.price_status != "Off Sale"


class MarketplaceItem(Payload):
    """The prices and stock of an item. This endpoint has no documented off-sale flag."""

    collectible_item_id: CollectibleItemId
    price: Count | None = None
    lowest_price: Count | None = None
    lowest_resale_price: ResalePrice = None
    total_quantity: Count = Field(0, alias="assetStock")
    units_available: Count = Field(0, alias="unitsAvailableForConsumption")


@dataclass(frozen=True, kw_only=True)
class SaleDay:
    """The sales of one UTC day, including the creator's original sales and free claims."""

    sale_date: date
    average_price: int
    volume: int


@dataclass(frozen=True, kw_only=True)
class ResaleData:
    recent_average_price: int | None
    # Oldest first. Days without sales are absent.
    days: list[SaleDay]
