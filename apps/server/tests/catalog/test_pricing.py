from datetime import date, timedelta

import pytest

from lobbylark.catalog.models import PriceType
from lobbylark.catalog.pricing import (
    DailySales,
    Offer,
    compute_change_pct,
    compute_median_price,
    compute_sale_change_pct,
    count_sales_at_inflated_price,
    select_offer,
    select_resale_days,
)

TODAY = date(2027, 1, 10)


def build_day(*, days_ago=1, price=1000, sale_count=10):
    return DailySales(TODAY - timedelta(days=days_ago), price, sale_count)


def build_resale_offer(price):
    return Offer(price=price, price_type=PriceType.RESALE)


@pytest.mark.parametrize(
    ("is_on_sale", "remaining", "resale_price", "expected_offer"),
    [
        (True, None, None, Offer(price=50, price_type=PriceType.LIST)),
        (True, 3, 900, Offer(price=50, price_type=PriceType.LIST)),
        (True, 0, 900, build_resale_offer(900)),
        (False, 3, 900, build_resale_offer(900)),
        (True, 0, None, Offer(price=None, price_type=None)),
        (False, None, None, Offer(price=None, price_type=None)),
    ],
)
def test_offer_is_the_list_price_then_the_resale_price_then_none(
    is_on_sale, remaining, resale_price, expected_offer
):
    offer = select_offer(
        list_price=50, is_on_sale=is_on_sale, remaining=remaining, resale_price=resale_price
    )

    assert offer == expected_offer


def test_resale_days_leave_out_the_list_price_and_free_claims():
    days = [build_day(price=0), build_day(price=95), build_day(price=400)]

    assert select_resale_days(days, list_price=95) == [build_day(price=400)]


@pytest.mark.parametrize(("list_price", "mixed_price"), [(95, 101), (0, 7), (3000, 2994)])
def test_resale_days_leave_out_creator_days_with_a_few_resales(list_price, mixed_price):
    days = [build_day(price=list_price), build_day(price=mixed_price)]

    assert select_resale_days(days, list_price=list_price) == []


def test_resales_near_the_list_price_count_once_the_creator_stops_selling():
    days = [build_day(price=990)]

    assert select_resale_days(days, list_price=1000) == days


def test_median_weighs_each_day_by_its_sales():
    days = [build_day(price=1000, sale_count=10), build_day(price=4000, sale_count=1)]

    assert compute_median_price(days) == 1000


def test_median_of_no_sales_is_unknown():
    assert compute_median_price([]) is None


@pytest.mark.parametrize(("earlier_price", "later_price"), [(0, 50), (50, 0), (None, 5), (5, None)])
def test_change_from_or_to_free_or_off_sale_is_unknown(earlier_price, later_price):
    assert compute_change_pct(earlier_price=earlier_price, later_price=later_price) is None


def test_sale_change_compares_the_last_three_days_with_the_seven_before():
    days = [
        build_day(days_ago=11, price=1, sale_count=999),
        build_day(days_ago=10, price=1000),
        build_day(days_ago=3, price=1226),
    ]

    assert compute_sale_change_pct(days, end_date=TODAY) == 22.6


@pytest.mark.parametrize(("earlier_count", "recent_count"), [(9, 10), (10, 9)])
def test_sale_change_needs_ten_sales_in_each_period(earlier_count, recent_count):
    days = [
        build_day(days_ago=4, sale_count=earlier_count),
        build_day(days_ago=1, price=2000, sale_count=recent_count),
    ]

    assert compute_sale_change_pct(days, end_date=TODAY) is None


@pytest.mark.parametrize(("price", "expected_count"), [(1999, None), (2000, 0)])
def test_price_is_inflated_from_twice_the_median(price, expected_count):
    assert count_sales_at_inflated_price(build_resale_offer(price), [build_day()]) == expected_count


@pytest.mark.parametrize(("sale_count", "expected_count"), [(9, 9), (10, None)])
def test_ten_sales_near_the_price_clear_the_warning(sale_count, expected_count):
    days = [build_day(sale_count=100), build_day(price=3000, sale_count=sale_count)]

    assert count_sales_at_inflated_price(build_resale_offer(4000), days) == expected_count


def test_list_price_is_never_inflated():
    offer = Offer(price=9000, price_type=PriceType.LIST)

    assert count_sales_at_inflated_price(offer, [build_day()]) is None
