"""The games and items that the stand-in serves. Changing a record changes its next response."""

import uuid
from dataclasses import dataclass, field, replace
from datetime import UTC, date, datetime


@dataclass(kw_only=True)
class GameRecord:
    universe_id: int
    place_id: int
    name: str
    description: str = ""
    creator_name: str = "Sample Studio"
    playing: int = 1_000
    visits: int = 1_000_000
    favorites: int = 10_000
    up_votes: int = 900
    down_votes: int = 100
    genre_l1: str = "Simulation"
    genre_l2: str = ""
    minimum_age: int = 0
    content_maturity: str = "minimal"
    created: datetime = datetime(2025, 1, 1, tzinfo=UTC)
    updated: datetime = datetime(2026, 1, 1, tzinfo=UTC)
    chart_ids: list[str] = field(default_factory=lambda: ["top-playing-now"])
    # Games without a rank in a chart are listed in the order in which they were added.
    chart_ranks: dict[str, int] = field(default_factory=dict)
    is_sponsored: bool = False
    is_restricted: bool = False
    thumbnail_state: str = "Completed"
    glyph_name: str | None = None


@dataclass(frozen=True)
class SaleRecord:
    date: date
    price: int
    volume: int


@dataclass(kw_only=True)
class ItemRecord:
    id: int
    name: str
    item_type: str = "Asset"
    asset_type: int = 8
    collectible_item_id: str = ""
    description: str = ""
    creator_id: int = 2
    creator_name: str = "Sample Maker"
    price: int | None = 100
    is_off_sale: bool = False
    lowest_resale_price: int | None = None
    # 0 means unlimited.
    total_quantity: int = 0
    units_available: int = 0
    favorite_count: int = 100
    # An item that is not listed appears in no search, but can still be requested by ID.
    is_listed: bool = True
    recent_average_price: float | None = None
    sales: list[SaleRecord] = field(default_factory=list)
    thumbnail_state: str = "Completed"
    glyph_name: str | None = None

    def __post_init__(self) -> None:
        default_id = uuid.uuid5(uuid.NAMESPACE_OID, f"{self.item_type}/{self.id}")
        self.collectible_item_id = self.collectible_item_id or str(default_id)

    @property
    def is_limited(self) -> bool:
        return self.total_quantity > 0

    @property
    def is_made_by_roblox(self) -> bool:
        return self.creator_id == 1

    @property
    def is_sold_by_creator(self) -> bool:
        return not self.is_off_sale and (not self.is_limited or self.units_available > 0)

    @property
    def lowest_price(self) -> int | None:
        return self.price if self.is_sold_by_creator else self.lowest_resale_price or None

    def copy_with_displayed_price(self, price: int | None) -> "ItemRecord":
        if self.is_limited and self.units_available == 0:
            return replace(self, lowest_resale_price=price)
        return replace(self, price=price, is_off_sale=price is None)


class Dataset:
    def __init__(self) -> None:
        self.games: dict[int, GameRecord] = {}
        # Keyed by (item_type, id), since assets and bundles have separate ID spaces.
        self.items: dict[tuple[str, int], ItemRecord] = {}
        # Prices that stay in place while time passes. None takes the item off sale.
        self.price_overrides: dict[tuple[str, int], int | None] = {}
        self._original_items: dict[tuple[str, int], ItemRecord] = {}

    def update_records(self, now: datetime) -> None:
        """Called before each response. Subclasses first set their counters for `now`."""
        for key, price in list(self.price_overrides.items()):
            original = self._original_items.setdefault(key, self.items[key])
            self.items[key] = original.copy_with_displayed_price(price)

    def clear_price_overrides(self) -> None:
        self.price_overrides.clear()
        self.items.update(self._original_items)
