from datetime import timedelta

import pytest

from dev.roblox.faults import Fault
from lobbylark.catalog.sales import MAX_SALES_ITEM_COUNT, SALES_REFRESH_INTERVAL
from lobbylark.refresh.models import SourceStatus
from tests.catalog.support import add_sold_out_limited, build_sales, get_item, run_refresh


def test_rotation_fetches_each_limited_once_within_the_budget(client, roblox, clock):
    for _ in range(MAX_SALES_ITEM_COUNT + 2):
        add_sold_out_limited(roblox, sales=build_sales(clock, prices=[900]))
    call_counts = []

    for _ in range(3):
        run_refresh(client)
        call_counts.append(roblox.get_call_count("resale_data"))

    assert call_counts == [MAX_SALES_ITEM_COUNT, MAX_SALES_ITEM_COUNT + 2, MAX_SALES_ITEM_COUNT + 2]


def test_unlimited_item_has_no_sales_to_fetch(client, roblox):
    roblox.add_item()

    run_refresh(client)

    assert roblox.get_call_count("resale_data") == 0


def test_new_day_is_fetched_right_after_midnight(client, roblox, clock):
    item = add_sold_out_limited(roblox, sales=build_sales(clock, prices=[900]))
    run_refresh(client, after=timedelta(hours=11, minutes=55))
    clock.advance(timedelta(minutes=10))
    item.sales = build_sales(clock, prices=[900, 950])

    run_refresh(client)

    assert [day["price"] for day in get_item(client, item)["priceHistory"]] == [900, 950]


@pytest.mark.parametrize("fault", list(Fault))
def test_failed_fetch_keeps_the_history_and_is_reported(client, roblox, clock, session, fault):
    item = add_sold_out_limited(roblox, sales=build_sales(clock, prices=[1000] * 7 + [1100] * 3))
    run_refresh(client)
    roblox.inject_fault("resale_data", fault, count=None)

    run_refresh(client, after=timedelta(days=3))

    body = get_item(client, item)
    assert (len(body["priceHistory"]), body["changePct"]) == (10, 10)
    assert body["yesterdaySaleCount"] is None
    assert session.get(SourceStatus, "catalog_sales").is_failing


def test_failed_fetch_is_repeated_in_the_next_refresh(client, roblox, clock):
    item = add_sold_out_limited(roblox, sales=build_sales(clock, prices=[900]))
    roblox.inject_fault("resale_data", Fault.SERVER_ERROR, count=None)
    run_refresh(client)
    roblox.clear_faults()

    run_refresh(client)

    assert get_item(client, item)["priceHistorySource"] == "sales"


def test_revised_day_replaces_the_stored_one(client, roblox, clock):
    item = add_sold_out_limited(roblox, sales=build_sales(clock, prices=[900], volume=3))
    run_refresh(client)
    item.sales = build_sales(clock, prices=[900], volume=8)

    run_refresh(client, after=SALES_REFRESH_INTERVAL + timedelta(minutes=10))

    assert get_item(client, item)["yesterdaySaleCount"] == 8
