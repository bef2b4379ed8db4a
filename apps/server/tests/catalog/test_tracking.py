from datetime import timedelta

import pytest

from dev.roblox.faults import Fault
from lobbylark.catalog import tracking
from lobbylark.catalog.router import MAX_PRICE_ID_COUNT
from lobbylark.refresh.models import SourceStatus
from tests.catalog.support import add_sold_out_limited, get_item, list_names, run_refresh


@pytest.fixture
def watched_item(client, roblox):
    """A limited at 1,000 that a phone asked about before it left the searches."""
    add_sold_out_limited(roblox, name="Best seller", creator_id=1)
    item = add_sold_out_limited(roblox, lowest_resale_price=1000)
    run_refresh(client)
    request_prices(client, [item.id])
    item.is_listed = False
    return item


def request_prices(client, item_ids):
    return client.get("/catalog/prices", params={"ids": ",".join(map(str, item_ids))})


def test_prices_leave_out_unknown_ids(client, watched_item):
    items = request_prices(client, [watched_item.id, "bundle-404"]).json()["items"]

    assert [(item["itemId"], item["price"]) for item in items] == [(str(watched_item.id), 1000)]


@pytest.mark.parametrize("item_ids", [[], ["x"], [1, ""], range(1, MAX_PRICE_ID_COUNT + 2)])
def test_empty_malformed_or_long_id_list_is_refused(client, item_ids):
    assert request_prices(client, item_ids).status_code == 422


def test_longest_id_list_is_accepted(client):
    assert request_prices(client, range(1, MAX_PRICE_ID_COUNT + 1)).status_code == 200


def test_watched_item_stays_fresh_outside_the_lists(client, watched_item):
    watched_item.lowest_resale_price = 1160

    run_refresh(client)

    assert get_item(client, watched_item)["price"] == 1160
    assert list_names(client, "limited") == ["Best seller"]


def test_watched_item_at_the_list_price_follows_that_price(client, roblox):
    item = roblox.add_item(price=100)
    run_refresh(client)
    request_prices(client, [item.id])
    item.is_listed, item.price = False, 116

    run_refresh(client)

    body = get_item(client, item)
    assert (body["price"], body["priceType"]) == (116, "list")


def test_tracking_ends_thirty_days_after_the_last_request(client, watched_item):
    watched_item.lowest_resale_price = 1160

    run_refresh(client, after=tracking.TRACKING_DURATION)

    assert get_item(client, watched_item)["price"] == 1000


def test_new_request_resumes_tracking(client, watched_item):
    watched_item.lowest_resale_price = 1160
    run_refresh(client, after=tracking.TRACKING_DURATION)
    request_prices(client, [watched_item.id])

    run_refresh(client)

    assert get_item(client, watched_item)["price"] == 1160


def test_most_recently_requested_items_win_at_the_cap(client, roblox, watched_item, monkeypatch):
    monkeypatch.setattr(tracking, "MAX_TRACKED_ITEM_COUNT", 1)
    later_item = add_sold_out_limited(roblox, lowest_resale_price=1000)
    run_refresh(client, after=timedelta(hours=2))
    request_prices(client, [later_item.id])
    later_item.is_listed = False
    watched_item.lowest_resale_price = later_item.lowest_resale_price = 1160

    run_refresh(client)

    assert [get_item(client, item)["price"] for item in (watched_item, later_item)] == [1000, 1160]


@pytest.mark.parametrize("fault", list(Fault))
def test_failed_fetch_keeps_the_price_and_is_reported(client, roblox, session, watched_item, fault):
    roblox.inject_fault("marketplace_items", fault, count=None)

    run_refresh(client)

    assert [point["price"] for point in get_item(client, watched_item)["recentPrices"]] == [1000]
    assert session.get(SourceStatus, "catalog_watched_items").is_failing
