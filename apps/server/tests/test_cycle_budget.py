"""A whole refresh cycle against a stand-in that enforces Roblox's rate limits."""

from datetime import timedelta

import httpx
import pytest
from sqlmodel import func, select

from dev.sample.dataset import SampleDataset
from lobbylark.catalog.models import CatalogItem, ItemKind
from lobbylark.catalog.tracking import MAX_TRACKED_ITEM_COUNT
from lobbylark.games.models import Game, TrackedGame
from lobbylark.games.tracking import MAX_TRACKED_GAME_COUNT
from lobbylark.refresh.cycle import CYCLE_INTERVAL_MINUTES, run_refresh_cycle
from lobbylark.roblox.client import create_roblox_client
from tests.games.factories import build_game

GAME_COUNT = 1_100
ITEM_COUNT = 600
# The searches read only their first pages, so the catalog holds more items than are stored.
CATALOG_ITEM_COUNT = 800
RESPONSE_SECONDS = 0.5
CYCLE_INTERVAL = timedelta(minutes=CYCLE_INTERVAL_MINUTES)


@pytest.fixture
def setting_overrides():
    return {"roblox_request_interval_factor": 1}


@pytest.fixture
def roblox_client(settings, clock, roblox):
    def respond_with_latency(request):
        response = roblox.handle_request(request)
        clock.sleep(RESPONSE_SECONDS)
        return response

    roblox.dataset = SampleDataset(game_count=GAME_COUNT, item_count=CATALOG_ITEM_COUNT)
    roblox.enforce_rate_limits()
    transport = httpx.MockTransport(respond_with_latency)
    return create_roblox_client(settings=settings, clock=clock, transport=transport)


def measure_cycle(context):
    start_time = context.clock.get_now()
    assert run_refresh_cycle(context) == []
    return context.clock.get_now() - start_time


def count_rows(session, model):
    return session.exec(select(func.count()).select_from(model)).one()


def track_most_games(session, roblox, now):
    for _ in range(MAX_TRACKED_GAME_COUNT):
        universe_id = roblox.add_game(chart_ids=[]).universe_id
        session.add(build_game(universe_id=universe_id, rank=None, fetched_at=now))
        session.flush()
        session.add(TrackedGame(universe_id=universe_id, requested_at=now))


def watch_most_items(session, roblox, now):
    for _ in range(MAX_TRACKED_ITEM_COUNT):
        item = roblox.add_item(is_listed=False)
        session.add(
            CatalogItem(
                item_id=str(item.id),
                collectible_item_id=item.collectible_item_id,
                name=item.name,
                creator_name=item.creator_name,
                kind=ItemKind.UGC,
                is_limited=False,
                fetched_at=now,
                requested_at=now,
            )
        )


def test_cycle_at_real_size_fits_the_limits_and_the_interval(context, roblox, session):
    duration = measure_cycle(context)

    assert count_rows(session, Game) == GAME_COUNT
    assert count_rows(session, CatalogItem) >= ITEM_COUNT
    assert {call.status_code for call in roblox.calls} == {200}
    assert duration < CYCLE_INTERVAL


def test_cycle_with_the_most_tracked_games_and_items_still_fits(context, roblox, session, clock):
    track_most_games(session, roblox, clock.get_now())
    watch_most_items(session, roblox, clock.get_now())
    session.commit()

    duration = measure_cycle(context)

    assert roblox.get_call_count("game_details") == (GAME_COUNT + MAX_TRACKED_GAME_COUNT) / 50
    assert roblox.get_call_count("marketplace_items") == MAX_TRACKED_ITEM_COUNT / 30
    assert {call.status_code for call in roblox.calls} == {200}
    assert duration < CYCLE_INTERVAL
