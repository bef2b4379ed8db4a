from datetime import timedelta

import pytest

from tests.catalog.support import add_sold_out_limited, build_sales, get_item, run_refresh

ONE_DAY = timedelta(days=1)


def get_prices(points):
    return [point["price"] for point in points]


@pytest.mark.parametrize("item_id", ["0", "abc", "bundle-", "1" * 19])
def test_malformed_id_is_refused(client, item_id):
    assert client.get(f"/catalog/{item_id}").status_code == 422


def test_day_without_sales_is_a_gap(client, roblox, clock):
    first_day, _, last_day = build_sales(clock, prices=[900, 1, 880], volume=4)
    item = add_sold_out_limited(roblox, sales=[first_day, last_day])

    run_refresh(client)

    assert get_item(client, item)["priceHistory"] == [
        {"at": "2027-01-07", "price": 900, "saleCount": 4},
        {"at": "2027-01-08", "price": None, "saleCount": 0},
        {"at": "2027-01-09", "price": 880, "saleCount": 4},
    ]


def test_detail_has_the_recent_average_and_the_sales_of_yesterday(client, roblox, clock):
    sales = build_sales(clock, prices=[900], volume=41)
    item = add_sold_out_limited(roblox, sales=sales, recent_average_price=2870)

    run_refresh(client)

    body = get_item(client, item)
    assert (body["recentAveragePrice"], body["yesterdaySaleCount"]) == (2870, 41)


def test_item_without_sales_gets_a_history_from_samples(client, roblox):
    item = roblox.add_item(price=100)
    run_refresh(client)
    item.price = 120

    run_refresh(client, after=ONE_DAY)

    body = get_item(client, item)
    assert body["priceHistorySource"] == "samples"
    assert get_prices(body["priceHistory"]) == [100, 120]
    assert body["spark"] == [None] * 12 + [100, 120]
    assert body["changePct"] == 20


def test_change_is_unknown_without_a_sample_from_a_day_earlier(client, roblox):
    item = roblox.add_item(price=100)
    run_refresh(client)
    item.price = 120

    run_refresh(client, after=timedelta(hours=22))

    assert get_item(client, item)["changePct"] is None


def test_off_sale_item_has_no_price_and_no_change(client, roblox):
    item = roblox.add_item(price=100)
    run_refresh(client)
    item.is_off_sale = True

    run_refresh(client, after=ONE_DAY)

    body = get_item(client, item)
    assert (body["price"], body["priceType"], body["changePct"]) == (None, None, None)


def test_off_sale_period_is_a_gap(client, roblox):
    item = roblox.add_item(price=100)

    for is_off_sale in (False, True, False):
        item.is_off_sale = is_off_sale
        run_refresh(client)

    assert get_prices(get_item(client, item)["recentPrices"]) == [100, None, 100]


def test_missed_refreshes_are_a_gap(client, roblox):
    item = roblox.add_item(price=100)
    run_refresh(client)

    run_refresh(client, after=timedelta(hours=2))

    assert get_prices(get_item(client, item)["recentPrices"]) == [100, None, 100]


def test_free_item_that_gets_a_price_has_no_change(client, roblox):
    item = roblox.add_item(price=0)
    run_refresh(client)
    item.price = 50

    run_refresh(client, after=ONE_DAY)

    body = get_item(client, item)
    assert (get_prices(body["priceHistory"]), body["changePct"]) == ([0, 50], None)


def test_warning_appears_in_the_refresh_that_raises_the_asking_price(client, roblox, clock):
    item = add_sold_out_limited(roblox, sales=build_sales(clock, prices=[1000] * 30))
    run_refresh(client)
    assert get_item(client, item)["inflationWarning"] is None
    item.lowest_resale_price = 4000

    run_refresh(client)

    assert get_item(client, item)["inflationWarning"] == {"medianPrice": 1000, "saleCount": 0}
