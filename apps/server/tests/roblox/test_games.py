import httpx
import pytest

from dev.roblox.faults import Fault
from tests.roblox.support import DETAILS_ROW, add_games


def test_large_numbers_are_exact(roblox, roblox_client):
    roblox.add_game(universe_id=7, place_id=126_821_001_007_479, visits=60_000_000_000)

    game = roblox_client.fetch_game_details([7]).rows[7]

    assert (game.root_place_id, game.visits) == (126_821_001_007_479, 60_000_000_000)


def test_details_are_fetched_in_batches_of_50(roblox, roblox_client):
    result = roblox_client.fetch_game_details(add_games(roblox, 120))

    assert (len(result.rows), roblox.get_call_count("game_details")) == (120, 3)


def test_placeholder_row_is_missing_but_not_failed(roblox, roblox_client):
    game = roblox.add_game(is_restricted=True)

    result = roblox_client.fetch_game_details([game.universe_id])

    assert (result.rows, result.failed_ids, result.error) == ({}, [], None)


@pytest.mark.parametrize("fields", [{"playing": -1}, {"visits": 2**63}, {"name": None}])
def test_invalid_row_is_dropped_alone(create_client, fields):
    rows = [DETAILS_ROW, DETAILS_ROW | {"id": 2} | fields]
    client = create_client(lambda _: httpx.Response(200, json={"data": rows}))

    assert list(client.fetch_game_details([1, 2]).rows) == [1]


def test_batch_of_only_invalid_rows_is_an_error(create_client):
    client = create_client(lambda _: httpx.Response(200, json={"data": [{"id": 1}]}))

    assert "no valid GameDetails" in str(client.fetch_game_details([1]).error)


def test_nul_characters_are_removed_from_text(roblox, roblox_client):
    roblox.add_game(universe_id=7, name="Pet\x00 Town")

    assert roblox_client.fetch_game_details([7]).rows[7].name == "Pet Town"


def test_blank_subgenre_is_none(roblox, roblox_client):
    roblox.add_game(universe_id=7, genre_l1="RPG", genre_l2="")

    game = roblox_client.fetch_game_details([7]).rows[7]

    assert (game.genre_l1, game.genre_l2) == ("RPG", None)


@pytest.mark.parametrize("fault", [fault for fault in Fault if fault is not Fault.RATE_LIMITED])
def test_failed_batch_keeps_the_other_batches(roblox, roblox_client, fault):
    ids = add_games(roblox, 150)
    roblox.inject_fault("game_details", fault, skip_count=1, count=1)

    result = roblox_client.fetch_game_details(ids)

    assert (list(result.rows), result.failed_ids) == (ids[:50] + ids[100:], ids[50:100])
    assert "endpoint=game_details" in str(result.error)


def test_three_consecutive_failures_end_the_fetch(roblox, roblox_client):
    ids = add_games(roblox, 300)
    roblox.inject_fault("game_details", Fault.HANG)

    result = roblox_client.fetch_game_details(ids)

    assert (result.failed_ids, roblox.get_call_count("game_details")) == (ids, 3)


def test_votes_are_joined_by_id(roblox, roblox_client):
    roblox.add_game(universe_id=7, up_votes=70)
    roblox.add_game(universe_id=8, up_votes=80)

    assert roblox_client.fetch_game_votes([7, 8]).rows[7].up_votes == 70


def test_place_resolves_to_its_universe(roblox, roblox_client):
    roblox.add_game(universe_id=7, place_id=70)

    assert roblox_client.fetch_universe_id(70) == 7


def test_unknown_place_has_no_universe(roblox_client):
    assert roblox_client.fetch_universe_id(70) is None
