from datetime import timedelta

from dev.roblox.records import SaleRecord
from lobbylark.catalog.jobs import refresh_catalog
from lobbylark.refresh.versions import DataTopic
from tests.refresh.support import publish_change

REFRESH_INTERVAL = timedelta(minutes=10)


def add_sold_out_limited(roblox, **overrides):
    defaults = {
        "price": 50,
        "total_quantity": 500,
        "units_available": 0,
        "lowest_resale_price": 1000,
    }
    return roblox.add_item(**(defaults | overrides))


def build_sales(clock, *, prices, volume=10):
    """Build one sale day for each price, oldest first, ending yesterday."""
    today = clock.get_now().date()
    return [
        SaleRecord(date=today - timedelta(days=len(prices) - index), price=price, volume=volume)
        for index, price in enumerate(prices)
    ]


def run_refresh(client, *, after=REFRESH_INTERVAL):
    context = client.app.state.context
    context.clock.advance(after)
    refresh_catalog(context)
    publish_change(client, DataTopic.CATALOG)


def get_item(client, record):
    return client.get(f"/catalog/{record.id}").json()


def list_names(client, kind):
    return [item["name"] for item in client.get("/catalog", params={"kind": kind}).json()["items"]]
