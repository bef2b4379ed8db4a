"""The rules for an item's price, its % change and the inflation warning."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from typing import NamedTuple

from lobbylark.catalog.models import PriceType

RECENT_DAY_COUNT = 3
EARLIER_DAY_COUNT = 7
MIN_CHANGE_SALE_COUNT = 10
LIST_PRICE_TOLERANCE_PCT = 10
MIN_LIST_PRICE_TOLERANCE = 10

MEDIAN_DAY_COUNT = 30
INFLATED_MEDIAN_MULTIPLE = 2
# A sale supports the current price when it reaches this share of it.
SUPPORTING_PRICE_PCT = 75
MIN_SUPPORTING_SALE_COUNT = 10


class DailySales(NamedTuple):
    sale_date: date
    average_price: int
    sale_count: int


@dataclass(frozen=True, kw_only=True)
class Offer:
    """What a buyer pays now. Both fields are None while the item is off sale."""

    price: int | None
    price_type: PriceType | None


def select_offer(
    *, list_price: int | None, is_on_sale: bool, remaining: int | None, resale_price: int | None
) -> Offer:
    """`remaining` is None for an item with unlimited copies."""
    if is_on_sale and list_price is not None and remaining != 0:
        return Offer(price=list_price, price_type=PriceType.LIST)
    if resale_price is not None:
        return Offer(price=resale_price, price_type=PriceType.RESALE)
    return Offer(price=None, price_type=None)


def select_resale_days(days: Sequence[DailySales], *, list_price: int | None) -> list[DailySales]:
    """Leave out the days of the creator's own sales and of free claims.

    A few resales among them lift a day's average slightly: to 97 at a list price of 95, or to 2
    on a day of free claims. While the creator sells, such days are left out too.
    """
    creator_prices = {day.average_price for day in days} & {0, list_price or 0}
    return [day for day in days if not any(_is_near_price(day, price) for price in creator_prices)]


def _is_near_price(day: DailySales, price: int) -> bool:
    tolerance = max(MIN_LIST_PRICE_TOLERANCE, price * LIST_PRICE_TOLERANCE_PCT / 100)
    return abs(day.average_price - price) <= tolerance


def count_sales(days: Sequence[DailySales]) -> int:
    return sum(day.sale_count for day in days)


def compute_median_price(days: Sequence[DailySales]) -> int | None:
    """Return the price of the middle sale, taking each sale at its day's average price."""
    remaining_count = count_sales(days) / 2
    for day in sorted(days, key=lambda day: day.average_price):
        remaining_count -= day.sale_count
        if remaining_count <= 0:
            return day.average_price
    return None


def compute_change_pct(*, earlier_price: int | None, later_price: int | None) -> float | None:
    """A change from or to "Free" or "Off sale" is not a percentage."""
    if not earlier_price or not later_price:
        return None
    return round((later_price - earlier_price) * 100 / earlier_price, 1)


def compute_sale_change_pct(days: Sequence[DailySales], *, end_date: date) -> float | None:
    """Compare the median prices of the two periods that end before `end_date`."""
    recent_start = end_date - timedelta(days=RECENT_DAY_COUNT)
    earlier_start = recent_start - timedelta(days=EARLIER_DAY_COUNT)
    recent_days = [day for day in days if recent_start <= day.sale_date < end_date]
    earlier_days = [day for day in days if earlier_start <= day.sale_date < recent_start]
    if min(count_sales(recent_days), count_sales(earlier_days)) < MIN_CHANGE_SALE_COUNT:
        return None
    return compute_change_pct(
        earlier_price=compute_median_price(earlier_days),
        later_price=compute_median_price(recent_days),
    )


def count_sales_at_inflated_price(offer: Offer, days: Sequence[DailySales]) -> int | None:
    """Return how many sales of `days` came near an inflated asking price, or None if it is sound.

    The median alone is not enough: in the month after a sell-out, it still reflects the
    creator's cheap original sales, although many buyers pay the higher resale price.
    """
    median_price = compute_median_price(days)
    price = offer.price
    if offer.price_type != PriceType.RESALE or price is None or median_price is None:
        return None
    if price < median_price * INFLATED_MEDIAN_MULTIPLE:
        return None
    sale_count = count_sales(
        [day for day in days if day.average_price * 100 >= price * SUPPORTING_PRICE_PCT]
    )
    return sale_count if sale_count < MIN_SUPPORTING_SALE_COUNT else None
