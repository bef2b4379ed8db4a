from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import httpx
import pytest

from dev.roblox.faults import Fault
from lobbylark.roblox.catalog import CatalogQuery
from lobbylark.roblox.endpoints import CATALOG_SEARCH, GAME_DETAILS, GAME_VOTES
from lobbylark.roblox.errors import RobloxError
from lobbylark.roblox.http import get_pause_seconds
from lobbylark.roblox.pacing import RequestPacer
from tests.roblox.support import add_games


@pytest.fixture
def setting_overrides():
    return {"roblox_request_interval_factor": 1}


@pytest.fixture
def get_elapsed_seconds(clock):
    start_time = clock.get_now()
    return lambda: (clock.get_now() - start_time) / timedelta(seconds=1)


@pytest.mark.parametrize(
    ("setting_overrides", "expected_seconds"),
    [({"roblox_request_interval_factor": factor}, 14 * factor) for factor in (0, 1, 2)],
)
def test_batches_are_spaced_by_the_interval_times_the_factor(
    roblox, roblox_client, get_elapsed_seconds, expected_seconds
):
    roblox_client.fetch_game_details(add_games(roblox, 150))

    assert get_elapsed_seconds() == expected_seconds


@pytest.mark.parametrize("setting_overrides", [{"roblox_request_interval_factor": 0}])
def test_stand_in_refuses_a_client_without_spacing(roblox, roblox_client):
    roblox.enforce_rate_limits()

    roblox_client.fetch_game_details(add_games(roblox, 550))

    assert [call.status_code for call in roblox.calls] == [200] * 10 + [429, 200]


def test_rate_limited_batch_is_retried_and_the_fetch_resumes(roblox, roblox_client):
    roblox.inject_fault("game_details", Fault.RATE_LIMITED, skip_count=2, count=1)

    result = roblox_client.fetch_game_details(add_games(roblox, 200))

    assert (len(result.rows), result.error) == (200, None)


def test_second_429_ends_the_fetch(roblox, roblox_client):
    ids = add_games(roblox, 200)
    roblox.inject_fault("game_details", Fault.RATE_LIMITED, skip_count=1)

    result = roblox_client.fetch_game_details(ids)

    assert (result.failed_ids, roblox.get_call_count("game_details")) == (ids[50:], 3)


def test_retry_waits_for_the_rate_limit_to_reset(roblox, roblox_client, get_elapsed_seconds):
    roblox.add_item()
    roblox.inject_fault("catalog_search", Fault.RATE_LIMITED, count=1)

    roblox_client.search_catalog(CatalogQuery.BESTSELLING_ITEMS, max_page_count=1)

    assert get_elapsed_seconds() == 19


@pytest.mark.parametrize(
    ("endpoint", "headers", "expected_seconds"),
    [
        (CATALOG_SEARCH, {"retry-after": "5", "x-ratelimit-reset": "19"}, 19),
        (CATALOG_SEARCH, {"retry-after": "30", "x-ratelimit-reset": "19"}, 30),
        (CATALOG_SEARCH, {"retry-after": "soon"}, 60),
        (CATALOG_SEARCH, {"retry-after": "999999999"}, 600),
        (GAME_DETAILS, {"x-ratelimit-reset": "3"}, 60),
    ],
)
def test_pause_follows_the_headers_within_bounds(endpoint, headers, expected_seconds):
    assert get_pause_seconds(endpoint, httpx.Headers(headers)) == expected_seconds


def test_request_handler_does_not_queue_behind_the_batches(
    roblox, roblox_client, get_elapsed_seconds
):
    ids = add_games(roblox, 50)
    roblox_client.fetch_game_details(ids)

    result = roblox_client.for_request_handler().fetch_game_details(ids[:1])

    assert (len(result.rows), get_elapsed_seconds()) == (1, 0)


def test_request_handler_is_refused_at_once_during_a_pause(
    roblox, roblox_client, get_elapsed_seconds
):
    handler_client = roblox_client.for_request_handler()
    roblox.inject_fault("game_votes", Fault.RATE_LIMITED, count=1)
    handler_client.fetch_game_votes([1])

    result = handler_client.fetch_game_votes([1])

    assert "has no slot" in str(result.error)
    assert (roblox.get_call_count("game_votes"), get_elapsed_seconds()) == (1, 0)


def test_calls_continue_after_the_clock_is_set_back(roblox, roblox_client, clock):
    ids = add_games(roblox, 1)
    roblox_client.fetch_game_votes(ids)
    clock.advance(timedelta(hours=-1))

    assert roblox_client.fetch_game_votes(ids).error is None


def test_concurrent_callers_get_separate_slots(clock, monkeypatch):
    waits = []
    monkeypatch.setattr(clock, "sleep", waits.append)
    pacer = RequestPacer(clock=clock, interval_factor=1)

    with ThreadPoolExecutor(8) as executor:
        calls = [
            executor.submit(pacer.wait_for_slot, GAME_VOTES, max_wait_seconds=2) for _ in range(8)
        ]

    assert sorted(waits) == [0, 1, 2]
    assert sum(isinstance(call.exception(), RobloxError) for call in calls) == 5
