from datetime import timedelta

import pytest

from dev.roblox.faults import Fault
from lobbylark.metrics.price_index import MIN_BASKET_SIZE, SOLD_OUT_DAY_COUNT
from tests.catalog.support import add_sold_out_limited, build_sales
from tests.metrics.support import get_metric, get_related_values, sample_catalog

DAY = timedelta(hours=24)
ROBLOX_CREATOR_ID = 1
STEADY_PRICES = [1_000] * (SOLD_OUT_DAY_COUNT + 1)


def add_roblox_limited(roblox, clock, *, prices, volume=10):
    sales = build_sales(clock, prices=prices, volume=volume)
    return add_sold_out_limited(roblox, creator_id=ROBLOX_CREATOR_ID, sales=sales)


@pytest.fixture
def basket(roblox, clock):
    return [add_roblox_limited(roblox, clock, prices=STEADY_PRICES) for _ in range(MIN_BASKET_SIZE)]


def test_stock_counts_only_limiteds_with_copies_left(roblox, context, client):
    roblox.add_item(total_quantity=100, units_available=1)
    roblox.add_item(total_quantity=0)
    add_sold_out_limited(roblox)

    sample_catalog(context)

    assert get_metric(client, "in_stock_limited_count")["value"] == 1


def test_stock_change_leaves_out_newly_tracked_items(roblox, context, client):
    selling_item = roblox.add_item(total_quantity=100, units_available=1)
    roblox.add_item(total_quantity=100, units_available=50)
    sample_catalog(context)
    selling_item.units_available = 0
    roblox.add_item(total_quantity=100, units_available=100)

    sample_catalog(context, after=DAY)

    metric = get_metric(client, "in_stock_limited_count")
    assert (metric["value"], metric["changePct"]) == (2, -50)


def test_sell_out_counts_only_an_item_that_was_seen_in_stock(roblox, context, client):
    selling_item = roblox.add_item(total_quantity=100, units_available=1)
    add_sold_out_limited(roblox)
    sample_catalog(context)
    selling_item.units_available = 0

    sample_catalog(context, after=timedelta(hours=1))

    values = get_related_values(client, "in_stock_limited_count", "Limiteds we track")
    assert values["Sell-outs seen in the last 24 hours"] == 1


def test_trading_volume_sums_price_times_units(roblox, clock, context, client):
    add_roblox_limited(roblox, clock, prices=[100, 200], volume=10)
    add_sold_out_limited(roblox, sales=build_sales(clock, prices=[500, 500], volume=2))

    sample_catalog(context)

    metric = get_metric(client, "trading_volume")
    assert (metric["spark"][-2:], metric["changePct"]) == ([2_000, 3_000], 50)


def test_user_made_sales_leave_out_items_made_by_roblox(roblox, clock, context, client):
    add_roblox_limited(roblox, clock, prices=[100], volume=10)
    add_sold_out_limited(roblox, sales=build_sales(clock, prices=[0], volume=7))

    sample_catalog(context)

    assert get_metric(client, "ugc_sale_count")["value"] == 7


def test_daily_total_waits_until_every_item_is_fetched(roblox, clock, context, client):
    add_roblox_limited(roblox, clock, prices=[100])
    add_roblox_limited(roblox, clock, prices=[100])
    roblox.inject_fault("resale_data", Fault.SERVER_ERROR, skip_count=1)

    sample_catalog(context)

    assert get_metric(client, "trading_volume")["value"] is None


def test_returning_item_whose_fetch_fails_keeps_the_latest_day(roblox, clock, context, client):
    steady_item, returning_item = (
        add_roblox_limited(roblox, clock, prices=[100]) for _ in range(2)
    )
    sample_catalog(context)
    returning_item.is_listed = False
    clock.advance(20 * DAY)
    steady_item.sales = build_sales(clock, prices=[700], volume=10)
    sample_catalog(context)
    returning_item.is_listed = True
    roblox.inject_fault("resale_data", Fault.SERVER_ERROR)

    sample_catalog(context, after=timedelta(minutes=10))

    assert get_metric(client, "trading_volume")["value"] == 7_000


def test_day_that_roblox_has_not_added_yet_is_not_a_zero(roblox, clock, context, client):
    add_roblox_limited(roblox, clock, prices=[100], volume=10)
    sample_catalog(context)

    sample_catalog(context, after=timedelta(hours=12, minutes=10))

    assert get_metric(client, "trading_volume")["value"] == 1_000


def test_price_index_is_the_median_ratio(roblox, clock, context, client):
    for last_price in (900, 1_000, 1_050, 1_100, 90_000):
        add_roblox_limited(roblox, clock, prices=[*STEADY_PRICES, last_price])

    sample_catalog(context)

    metric = get_metric(client, "limited_price_index")
    assert (metric["value"], metric["changePct"]) == (105, 5)


def test_price_index_keeps_its_base_prices(basket, clock, context, client):
    sample_catalog(context)
    clock.advance(20 * DAY)
    for item in basket:
        item.sales = build_sales(clock, prices=[*STEADY_PRICES, *[2_000] * 20])

    sample_catalog(context)

    assert get_metric(client, "limited_price_index")["value"] == 200


@pytest.mark.parametrize(
    "prices", [[1_000] * 20, [*STEADY_PRICES, 50, 1_000]], ids=["new", "sold at the list price"]
)
def test_basket_leaves_out_recently_sold_out_items(basket, roblox, clock, context, client, prices):
    add_roblox_limited(roblox, clock, prices=prices)

    sample_catalog(context)

    values = get_related_values(client, "limited_price_index", "Limited prices")
    assert values["Items in the economy trend basket"] == len(basket)


def test_price_index_is_unknown_with_too_few_items(roblox, clock, context, client):
    add_roblox_limited(roblox, clock, prices=STEADY_PRICES)

    sample_catalog(context)

    assert get_metric(client, "limited_price_index")["value"] is None
