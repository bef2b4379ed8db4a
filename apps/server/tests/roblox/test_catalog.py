from datetime import date

import pytest

from dev.roblox.faults import Fault
from dev.roblox.records import SaleRecord
from lobbylark.roblox.catalog import CatalogQuery
from lobbylark.roblox.payloads import SaleDay


def add_items(roblox, count):
    return [roblox.add_item().collectible_item_id for _ in range(count)]


def search_items(roblox_client, query=CatalogQuery.BESTSELLING_ITEMS):
    return roblox_client.search_catalog(query, max_page_count=2)


def fetch_resale_data(roblox_client, item):
    return roblox_client.fetch_resale_data([item.collectible_item_id]).rows[
        item.collectible_item_id
    ]


def test_search_stops_at_max_page_count(roblox, roblox_client):
    add_items(roblox, 300)

    assert len({listing.id for listing in search_items(roblox_client).listings}) == 240


@pytest.mark.parametrize("fault", Fault)
def test_failed_search_page_keeps_the_earlier_pages(roblox, roblox_client, fault):
    add_items(roblox, 300)
    roblox.inject_fault("catalog_search", fault, skip_count=1)

    result = search_items(roblox_client)

    assert len(result.listings) == 120
    assert "endpoint=catalog_search" in str(result.error)


def test_roblox_limiteds_exclude_other_items(roblox, roblox_client):
    roblox.add_item(creator_id=1)
    roblox.add_item(creator_name="Roblox", total_quantity=10)
    limited = roblox.add_item(creator_id=1, total_quantity=10)

    (listing,) = search_items(roblox_client, CatalogQuery.ROBLOX_LIMITEDS).listings

    assert (listing.id, listing.is_made_by_roblox, listing.is_limited) == (limited.id, True, True)


def test_off_sale_item_has_no_prices(roblox, roblox_client):
    roblox.add_item(is_off_sale=True)

    (listing,) = search_items(roblox_client).listings

    assert (listing.is_on_sale, listing.price, listing.lowest_resale_price) == (False, None, None)


def test_free_item_is_on_sale(roblox, roblox_client):
    roblox.add_item(price=0)

    (listing,) = search_items(roblox_client).listings

    assert (listing.is_on_sale, listing.price) == (True, 0)


def test_marketplace_batches_are_small_and_without_duplicates(roblox, roblox_client):
    ids = add_items(roblox, 70)

    result = roblox_client.fetch_marketplace_items(ids[:1] + ids)

    assert (list(result.rows), result.error) == (ids, None)


def test_empty_marketplace_response_is_a_failure(roblox, roblox_client):
    ids = add_items(roblox, 1)
    roblox.inject_fault("marketplace_items", Fault.EMPTY_LIST)

    assert roblox_client.fetch_marketplace_items(ids).failed_ids == ids


def test_sale_days_are_oldest_first_without_filler_points(roblox, roblox_client):
    sales = [(date(2027, 1, 1), 90, 2), (date(2027, 1, 2), 0, 0), (date(2027, 1, 3), 110, 4)]
    item = roblox.add_item(sales=[SaleRecord(*sale) for sale in sales])

    assert fetch_resale_data(roblox_client, item).days == [
        SaleDay(sale_date=date(2027, 1, 1), average_price=90, volume=2),
        SaleDay(sale_date=date(2027, 1, 3), average_price=110, volume=4),
    ]


@pytest.mark.parametrize(
    ("sent_price", "expected_price"), [(4287.4, 4287), (0, None), (None, None)]
)
def test_recent_average_price_is_rounded_or_unknown(
    roblox, roblox_client, sent_price, expected_price
):
    item = roblox.add_item(recent_average_price=sent_price)

    assert fetch_resale_data(roblox_client, item).recent_average_price == expected_price


def test_404_for_one_item_means_no_resale_data(roblox, roblox_client):
    ids = add_items(roblox, 5)
    roblox.inject_fault("resale_data", Fault.NOT_FOUND, count=1)

    result = roblox_client.fetch_resale_data(ids)

    assert (list(result.rows), result.error) == (ids[1:], None)


def test_404_for_every_item_is_a_failure(roblox, roblox_client):
    ids = add_items(roblox, 5)
    roblox.inject_fault("resale_data", Fault.NOT_FOUND)

    assert roblox_client.fetch_resale_data(ids).failed_ids == ids
