from datetime import timedelta

import pytest
from sqlalchemy import event

from tests.games.factories import add_game


def test_a_new_server_lists_no_games(client):
    assert client.get("/games").json() == {"games": [], "fetchedAt": None}


def test_a_summary_has_string_ids_exact_counters_and_one_decimal(client, session):
    add_game(
        session,
        place_id=126821001007479,
        visits=60_000_000_000,
        roblox_genre="Simulation",
        earnings_index=86.54,
        trend_24h=-2.26,
    )

    assert client.get("/games").json()["games"] == [
        {
            "universeId": "1",
            "placeId": "126821001007479",
            "name": "Pet Town",
            "genre": "Simulator",
            "robloxGenre": "Simulation",
            "minimumAge": None,
            "playing": 900,
            "visits": 60_000_000_000,
            "favorites": 10_000,
            "earningsIndex": 86.5,
            "trend24h": -2.3,
            "topEarningRank": None,
            "fetchedAt": "2027-01-10T12:00:00Z",
        }
    ]


def test_an_unchanged_list_answers_304(client, session):
    add_game(session)
    etag = client.get("/games").headers["ETag"]

    assert client.get("/games", headers={"If-None-Match": etag}).status_code == 304


def test_an_unknown_game_answers_404(client):
    response = client.get("/games/5")

    assert (response.status_code, response.json()["code"]) == (404, "game_not_found")


@pytest.mark.parametrize("universe_id", ["0", "-1", "abc", "9" * 19])
def test_a_malformed_id_answers_422(client, universe_id):
    assert client.get(f"/games/{universe_id}").status_code == 422


def test_recent_points_are_the_samples_of_24_hours(roblox, run_refresh, get_detail):
    game = roblox.add_game()
    for playing in (700, 900, 880):
        game.playing = playing
        run_refresh(timedelta(hours=13))

    points = get_detail(game)["history"]["recentPoints"]

    assert points == [
        {"at": "2027-01-11T14:00:00Z", "playing": 900},
        {"at": "2027-01-12T03:00:00Z", "playing": 880},
    ]


def test_the_peak_covers_30_days_and_the_record_all_days(roblox, run_refresh, get_detail):
    game = roblox.add_game()
    for playing in (5000, 900, 880):
        game.playing = playing
        run_refresh(timedelta(days=20))

    history = get_detail(game)["history"]

    assert history["peakPlaying"] == 900
    assert history["recordPlaying"] == 5000


def test_each_creator_update_is_listed_once(roblox, run_refresh, get_detail, clock):
    game = roblox.add_game(updated=clock.get_now())
    run_refresh()
    run_refresh()
    game.updated = clock.get_now()
    run_refresh()

    update_times = get_detail(game)["history"]["updateTimes"]

    assert update_times == ["2027-01-10T12:00:00Z", "2027-01-10T12:20:00Z"]


def test_the_session_length_comes_from_the_history(roblox, run_refresh, get_detail):
    game = roblox.add_game(playing=100, visits=0)
    run_refresh()
    game.visits = 2400
    run_refresh(timedelta(hours=6))

    assert get_detail(game)["history"]["averageSessionMinutes"] == 15


def test_the_query_count_does_not_grow_with_the_history(roblox, run_refresh, get_detail, engine):
    game = roblox.add_game()
    for _ in range(8):
        run_refresh(timedelta(hours=5))
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(engine, "before_cursor_execute", record_statement)
    get_detail(game)
    event.remove(engine, "before_cursor_execute", record_statement)

    assert len([statement for statement in statements if "game" in statement]) == 6
