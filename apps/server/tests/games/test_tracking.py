from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlmodel import select

from dev.roblox.faults import Fault
from lobbylark.games import tracking
from lobbylark.games.models import GameSample


@pytest.fixture
def track_place(client):
    headers = {"Authorization": f"Bearer {client.post('/installs').json()['installToken']}"}
    return lambda place_id: client.post(
        "/games/track", json={"placeId": str(place_id)}, headers=headers
    )


@pytest.fixture
def small_game(roblox):
    return roblox.add_game(name="My First Obby", playing=3, chart_ids=[])


def get_error(response):
    return response.status_code, response.json()["code"]


def test_needs_an_install_token(client):
    assert client.post("/games/track", json={"placeId": "1"}).status_code == 401


def test_returns_the_game_with_its_first_sample(track_place, small_game):
    detail = track_place(small_game.place_id).json()

    assert detail["isTracked"]
    assert (detail["game"]["name"], detail["game"]["earningsIndex"]) == ("My First Obby", None)
    assert [point["playing"] for point in detail["history"]["hourlyPoints"]] == [3]


def test_the_icon_is_available_at_once(track_place, small_game, client):
    track_place(small_game.place_id)

    assert client.get(f"/images/games/{small_game.universe_id}").status_code == 200


def test_a_tracked_game_is_sampled_outside_the_ranked_set(
    track_place, small_game, run_refresh, list_ranked_games, session
):
    track_place(small_game.place_id)

    run_refresh()

    assert list_ranked_games() == []
    assert session.exec(select(GameSample.is_ranked)).all() == [False, False]


def test_a_ranked_game_is_returned_without_a_lookup(track_place, roblox, run_refresh):
    game = roblox.add_game()
    run_refresh()

    detail = track_place(game.place_id).json()

    assert not detail["isTracked"]
    assert roblox.get_call_count("place_universe") == 0


def test_an_unknown_place_answers_404(track_place):
    assert get_error(track_place(987654)) == (404, "place_not_found")


def test_a_moderated_game_answers_404(track_place, small_game):
    small_game.is_restricted = True

    assert get_error(track_place(small_game.place_id)) == (404, "place_not_found")


@pytest.mark.parametrize("endpoint_name", ["place_universe", "game_details"])
def test_a_roblox_failure_answers_503(track_place, small_game, roblox, endpoint_name):
    roblox.inject_fault(endpoint_name, Fault.SERVER_ERROR, count=None)

    assert get_error(track_place(small_game.place_id)) == (503, "roblox_unavailable")


def test_concurrent_requests_stay_within_the_cap(track_place, roblox, monkeypatch):
    monkeypatch.setattr(tracking, "MAX_TRACKED_GAME_COUNT", 2)
    place_ids = [roblox.add_game(chart_ids=[]).place_id for _ in range(5)]

    with ThreadPoolExecutor() as executor:
        status_codes = [response.status_code for response in executor.map(track_place, place_ids)]

    assert sorted(status_codes) == [200, 200, 409, 409, 409]


def test_an_install_has_a_daily_lookup_limit(track_place, small_game):
    for _ in range(tracking.LOOKUP_LIMIT.amount):
        track_place(987654)

    assert get_error(track_place(small_game.place_id)) == (429, "rate_limited")


def test_tracking_expires_after_30_idle_days(track_place, small_game, run_refresh, get_detail):
    track_place(small_game.place_id)

    run_refresh(timedelta(days=31))

    assert not get_detail(small_game)["isTracked"]


def test_a_request_postpones_the_expiry(track_place, small_game, run_refresh, get_detail):
    track_place(small_game.place_id)
    run_refresh(timedelta(days=20))
    get_detail(small_game)

    run_refresh(timedelta(days=20))

    assert get_detail(small_game)["isTracked"]
