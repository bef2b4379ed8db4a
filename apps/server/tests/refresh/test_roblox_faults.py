"""Each fault at each Roblox endpoint, through a whole cycle."""

from datetime import timedelta

import pytest
from sqlmodel import select

from dev.roblox.faults import Fault
from lobbylark.catalog.jobs import refresh_catalog
from lobbylark.catalog.models import CatalogItem, CatalogSaleDay
from lobbylark.games.jobs import refresh_games
from lobbylark.games.models import Game, TrackedGame
from lobbylark.images.models import Thumbnail
from lobbylark.refresh.cycle import run_refresh_cycle

SOURCE_BY_ENDPOINT = {
    "charts": "game_charts",
    "game_details": "game_details",
    "game_votes": "game_votes",
    "game_icons": "thumbnails",
    "asset_thumbnails": "thumbnails",
    "bundle_thumbnails": "thumbnails",
    "catalog_search": "catalog_search",
    "marketplace_items": "catalog_watched_items",
    "resale_data": "catalog_sales",
}
# Long enough that thumbnails and sale histories are due again.
REFETCH_INTERVAL = timedelta(hours=25)


@pytest.fixture
def refreshed_client(games, roblox, context, client, session):
    """A client after a healthy cycle. The next cycle calls every endpoint."""
    watched_item = roblox.add_item()
    # An empty answer is a fault only for a batch of several IDs.
    for _ in range(2):
        roblox.add_item(item_type="Bundle")
    # Only games outside the charts need the votes endpoint.
    unlisted_games = [roblox.add_game(), roblox.add_game()]
    run_refresh_cycle(context)
    for game in unlisted_games:
        game.chart_ids = []
        session.add(TrackedGame(universe_id=game.universe_id, requested_at=context.clock.get_now()))
    session.commit()
    refresh_games(context)
    client.get("/catalog/prices", params={"ids": str(watched_item.id)}).raise_for_status()
    watched_item.is_listed = False
    refresh_catalog(context)
    context.clock.advance(REFETCH_INTERVAL)
    return client


def read_stored_data(session):
    queries = (
        select(Game.universe_id, Game.name, Game.rank, Game.playing),
        select(CatalogItem.item_id, CatalogItem.price, CatalogItem.search_rank),
        select(CatalogSaleDay.item_id, CatalogSaleDay.sale_date, CatalogSaleDay.sale_count),
        select(Thumbnail.kind, Thumbnail.target_id),
    )
    return [set(session.exec(query)) for query in queries]


@pytest.mark.parametrize("fault", list(Fault))
@pytest.mark.parametrize("endpoint_name", SOURCE_BY_ENDPOINT)
def test_cycle_survives_the_fault(refreshed_client, roblox, context, session, endpoint_name, fault):
    expected_data = read_stored_data(session)
    roblox.inject_fault(endpoint_name, fault)

    run_refresh_cycle(context)
    stored_data = read_stored_data(session)
    stale_sources = refreshed_client.get("/health").json()["staleSources"]
    roblox.clear_faults()
    context.clock.advance(timedelta(minutes=10))

    assert stored_data == expected_data
    assert stale_sources == [SOURCE_BY_ENDPOINT[endpoint_name]]
    assert run_refresh_cycle(context) == []
