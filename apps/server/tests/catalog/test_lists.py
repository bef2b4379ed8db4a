from datetime import timedelta

import pytest

from dev.roblox.faults import Fault
from lobbylark.refresh.models import SourceStatus
from tests.catalog.support import (
    add_sold_out_limited,
    build_sales,
    get_item,
    list_names,
    run_refresh,
)


def test_new_server_lists_no_items(client):
    assert client.get("/catalog?kind=limited").json() == {"items": [], "fetchedAt": None}


def test_unknown_kind_is_refused(client):
    assert client.get("/catalog?kind=hats").status_code == 422


def test_user_made_limiteds_are_in_both_segments(client, roblox):
    add_sold_out_limited(roblox, name="Official", creator_id=1)
    add_sold_out_limited(roblox, name="Collectible")
    roblox.add_item(name="Shirt")

    run_refresh(client)

    assert list_names(client, "limited") == ["Official", "Collectible"]
    assert list_names(client, "ugc") == ["Collectible", "Shirt"]


def test_unlimited_item_made_by_roblox_is_not_stored(client, roblox):
    item = roblox.add_item(creator_id=1)

    run_refresh(client)

    assert get_item(client, item)["code"] == "item_not_found"


def test_bundle_and_asset_with_the_same_number_are_two_items(client, roblox):
    roblox.add_item(id=7, name="Hat")
    roblox.add_item(id=7, name="Robot", item_type="Bundle")

    run_refresh(client)

    assert client.get("/catalog/7").json()["name"] == "Hat"
    assert client.get("/catalog/bundle-7").json()["name"] == "Robot"


def test_large_id_and_price_round_trip_exactly(client, roblox):
    item = add_sold_out_limited(roblox, id=139_868_485_129_975, lowest_resale_price=68_686_868_686)

    run_refresh(client)

    body = get_item(client, item)
    assert (body["itemId"], body["price"]) == ("139868485129975", 68_686_868_686)


def test_movers_are_ranked_by_the_absolute_change_of_sale_prices(client, roblox, clock):
    for name, recent_price in [("Flat", 1000), ("Riser", 1100), ("Faller", 700)]:
        sales = build_sales(clock, prices=[1000] * 7 + [recent_price] * 3)
        add_sold_out_limited(roblox, name=name, sales=sales)

    run_refresh(client)

    assert list_names(client, "movers") == ["Faller", "Riser"]


def test_one_expensive_sale_does_not_make_a_mover(client, roblox, clock):
    sales = build_sales(clock, prices=[1000] * 30)[:-1] + build_sales(
        clock, prices=[31_000], volume=1
    )
    add_sold_out_limited(roblox, sales=sales, recent_average_price=4000)

    run_refresh(client)

    assert list_names(client, "movers") == []


def test_asking_price_alone_does_not_make_a_mover(client, roblox):
    item = add_sold_out_limited(roblox)
    run_refresh(client)
    item.lowest_resale_price = 9_000_000

    run_refresh(client, after=timedelta(days=1))

    assert list_names(client, "movers") == []


def test_item_that_leaves_the_searches_leaves_the_list(client, roblox):
    roblox.add_item(name="Stays")
    item = roblox.add_item(name="Leaves")
    run_refresh(client)
    item.is_listed = False

    run_refresh(client)

    assert list_names(client, "ugc") == ["Stays"]


@pytest.mark.parametrize("fault", list(Fault))
def test_failed_search_keeps_the_list_and_is_reported(client, roblox, session, fault):
    add_sold_out_limited(roblox, name="Crown", creator_id=1)
    run_refresh(client)
    roblox.inject_fault("catalog_search", fault, count=None)

    run_refresh(client)

    assert list_names(client, "limited") == ["Crown"]
    assert session.get(SourceStatus, "catalog_search").is_failing


def test_refresh_after_a_failed_search_recovers(client, roblox, session):
    add_sold_out_limited(roblox, name="Crown", creator_id=1)
    roblox.inject_fault("catalog_search", Fault.SERVER_ERROR, count=None)
    run_refresh(client)
    roblox.clear_faults()

    run_refresh(client)

    assert list_names(client, "limited") == ["Crown"]
    assert not session.get(SourceStatus, "catalog_search").is_failing
