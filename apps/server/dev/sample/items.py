"""Fictional catalog items whose prices, stock and sales are a function of time."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from enum import StrEnum, auto
from random import Random
from statistics import fmean
from typing import NamedTuple

from dev.roblox.records import ItemRecord, SaleRecord
from dev.sample.vocabulary import get_combination, load_vocabulary
from dev.sample.waves import DAY_SECONDS, Curve, create_random_wave

VOCABULARY = load_vocabulary("items.toml")
FIRST_ITEM_ID = 88_000_000_001
SALE_DAY_COUNT = 90
FEATURED_SALE_DAY_COUNT = 365
ASKING_MARKUP = 1.04
INFLATED_MARKUP = 3.4
# The stock runs down and returns in a cycle, so that some items are always in stock.
STOCK_CYCLE_SECONDS = 70 * DAY_SECONDS
IN_STOCK_SHARE = 0.85
DISCOUNT_FACTOR = 0.8


class Profile(StrEnum):
    CLASSIC = auto()  # A limited made by Roblox, sold out long ago.
    INFLATED = auto()  # A classic whose asking price is far above its sales.
    UNAVAILABLE = auto()  # A classic that nobody lists or buys.
    SOLD_OUT = auto()  # A user-made limited that is only resold.
    IN_STOCK = auto()  # A user-made limited that its creator still sells.
    UNLIMITED = auto()  # A user-made item with occasional discounts.
    BUNDLE = auto()
    FIXED_PRICE = auto()
    FREE = auto()
    OFF_SALE = auto()


ROBLOX_PROFILES = {Profile.CLASSIC, Profile.INFLATED, Profile.UNAVAILABLE}
RESOLD_PROFILES = {Profile.CLASSIC, Profile.INFLATED, Profile.SOLD_OUT}
LIMITED_PROFILES = ROBLOX_PROFILES | {Profile.SOLD_OUT, Profile.IN_STOCK}
PRICE_RANGES = {
    Profile.CLASSIC: (900, 40_000),
    Profile.SOLD_OUT: (200, 2_500),
    Profile.FREE: (0, 0),
}
DEFAULT_PRICE_RANGE = (45, 400)


class ItemState(NamedTuple):
    list_price: int
    resale_price: int | None
    units_available: int


@dataclass(frozen=True, kw_only=True)
class SampleItem:
    record: ItemRecord
    profile: Profile
    list_price: int
    market_price: Curve
    daily_volume: Curve
    stock_offset_seconds: float
    sale_day_count: int

    def get_state(self, timestamp: float) -> ItemState:
        market_price = self.market_price.get_value(timestamp)
        if self.profile in RESOLD_PROFILES:
            markup = INFLATED_MARKUP if self.profile is Profile.INFLATED else ASKING_MARKUP
            return ItemState(self.list_price, round(market_price * markup), 0)
        if self.profile is Profile.IN_STOCK:
            cycle_share = (timestamp + self.stock_offset_seconds) / STOCK_CYCLE_SECONDS % 1
            units = max(0, int(self.record.total_quantity * (1 - cycle_share / IN_STOCK_SHARE)))
            return ItemState(self.list_price, None if units else round(market_price * 1.5), units)
        if self.profile is Profile.UNLIMITED and market_price < self.market_price.mean * 0.92:
            return ItemState(round(self.list_price * DISCOUNT_FACTOR), None, 0)
        return ItemState(self.list_price, None, 0)

    def get_displayed_price(self, state: ItemState) -> int | None:
        is_in_stock = state.units_available > 0 or not self.record.is_limited
        is_on_sale = is_in_stock and self.profile is not Profile.OFF_SALE
        return state.list_price if is_on_sale else state.resale_price

    def update_record(self, now: datetime) -> None:
        record = self.record
        state = self.get_state(now.timestamp())
        record.price, record.lowest_resale_price, record.units_available = state
        record.is_off_sale = self.profile in ROBLOX_PROFILES or self.profile is Profile.OFF_SALE

    def update_sales(self, today: date) -> None:
        if self.profile not in RESOLD_PROFILES and self.profile is not Profile.IN_STOCK:
            return
        dates = (today - timedelta(days=age) for age in range(1, self.sale_day_count + 1))
        sales = [sale for sale in map(self._create_sale, dates) if sale.volume > 0]
        self.record.sales = sales
        self.record.recent_average_price = fmean(sale.price for sale in sales[:7])

    def _create_sale(self, sale_date: date) -> SaleRecord:
        timestamp = datetime.combine(sale_date, time(12), UTC).timestamp()
        state = self.get_state(timestamp)
        price = self.get_displayed_price(state) or 0
        if self.profile in RESOLD_PROFILES:
            price = round(self.market_price.get_value(timestamp))
        return SaleRecord(sale_date, price, int(self.daily_volume.get_value(timestamp)))


def create_sample_items(item_count: int) -> list[SampleItem]:
    return [_create_item(index, *_get_identity(index)) for index in range(item_count)]


def _get_identity(index: int) -> tuple[str, str, Profile, int]:
    featured = VOCABULARY["featured"]
    if index < len(featured):
        name, glyph_name, profile_name, price = featured[index]
        return name, glyph_name, Profile(profile_name), price
    style, (noun, glyph_name), suffix = get_combination(
        index, VOCABULARY["styles"], VOCABULARY["objects"]
    )
    profile = Profile(VOCABULARY["profiles"][index % len(VOCABULARY["profiles"])])
    price = Random(f"price/{index}").randint(*PRICE_RANGES.get(profile, DEFAULT_PRICE_RANGE))
    name = f"{style} {noun}{' Set' if profile is Profile.BUNDLE else ''}{suffix}"
    return name, glyph_name, profile, price // 5 * 5


def _create_item(
    index: int, name: str, glyph_name: str, profile: Profile, price: int
) -> SampleItem:
    random = Random(name)
    is_made_by_roblox = profile in ROBLOX_PROFILES
    total_quantity = random.choice((500, 2_500, 5_000, 12_000, 30_000))
    record = ItemRecord(
        id=FIRST_ITEM_ID + index,
        item_type="Bundle" if profile is Profile.BUNDLE else "Asset",
        name=name,
        glyph_name=glyph_name,
        creator_id=1 if is_made_by_roblox else 2,
        creator_name="Roblox" if is_made_by_roblox else random.choice(VOCABULARY["creators"]),
        total_quantity=total_quantity if profile in LIMITED_PROFILES else 0,
        favorite_count=random.randrange(200, 90_000),
    )
    price_waves = ((0.2, 110), (0.12, 24), (0.03, 6), (0.015, 2.6))
    volume_waves = ((0.35, 7), (0.3, 2.7), (0.2, 40))
    is_featured = index < len(VOCABULARY["featured"])
    return SampleItem(
        record=record,
        profile=profile,
        list_price=max(5, price // 100 * 5) if profile in RESOLD_PROFILES else price,
        market_price=_create_curve(random, price, price_waves),
        # Expensive items sell less often.
        daily_volume=_create_curve(random, 2 + 2_500 / (price + 100) ** 0.5, volume_waves),
        stock_offset_seconds=random.uniform(0, STOCK_CYCLE_SECONDS),
        sale_day_count=FEATURED_SALE_DAY_COUNT if is_featured else SALE_DAY_COUNT,
    )


def _create_curve(random: Random, mean: float, waves: tuple[tuple[float, float], ...]) -> Curve:
    """Each of `waves` is (amplitude, period_days)."""
    return Curve(
        mean, tuple(create_random_wave(random, size, period_days=days) for size, days in waves)
    )
