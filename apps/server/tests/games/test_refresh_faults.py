from datetime import timedelta
from unittest.mock import Mock

import pytest
from sqlmodel import func, select

from dev.roblox.faults import Fault
from lobbylark.games import charts
from lobbylark.games.models import Game, GameSample
from lobbylark.refresh.models import SourceStatus


def add_games(roblox, game_count, **overrides):
    return [roblox.add_game(**overrides) for _ in range(game_count)]


def count_samples(session):
    return session.exec(select(func.count()).select_from(GameSample)).one()


@pytest.mark.parametrize("fault", Fault)
@pytest.mark.parametrize("endpoint_name", ["charts", "chart_content", "game_details"])
def test_a_failing_endpoint_removes_no_game(
    roblox, run_refresh, list_ranked_games, endpoint_name, fault
):
    add_games(roblox, 2, chart_ids=["top-earning"])
    run_refresh()
    roblox.inject_fault(endpoint_name, fault, count=None)

    run_refresh()

    assert [game.top_earning_rank for game in list_ranked_games()] == [1, 2]


def test_a_long_outage_removes_no_ranked_game(roblox, run_refresh, list_ranked_games):
    add_games(roblox, 2)
    run_refresh()
    roblox.inject_fault("game_details", Fault.SERVER_ERROR, count=None)

    run_refresh(timedelta(days=60))

    assert len(list_ranked_games()) == 2


def test_only_the_failing_source_is_reported(roblox, run_refresh, session):
    add_games(roblox, 2)
    run_refresh()
    roblox.inject_fault("charts", Fault.NOT_FOUND, count=None)

    run_refresh()

    failing_names = session.exec(select(SourceStatus.name).where(SourceStatus.is_failing)).all()
    assert failing_names == ["game_charts"]


def test_counters_stay_fresh_while_the_charts_fail(roblox, run_refresh, list_ranked_games):
    record = roblox.add_game(playing=900, minimum_age=13)
    run_refresh()
    record.playing = 880
    roblox.inject_fault("charts", Fault.NOT_FOUND, count=None)

    run_refresh()

    [game] = list_ranked_games()
    assert (game.playing, game.minimum_age) == (880, 13)


def test_stored_votes_survive_when_no_source_has_votes(roblox, run_refresh, session):
    roblox.add_game(up_votes=90)
    run_refresh()
    roblox.inject_fault("charts", Fault.SERVER_ERROR, count=None)
    roblox.inject_fault("game_votes", Fault.SERVER_ERROR, count=None)

    run_refresh()

    assert session.exec(select(Game.up_votes)).one() == 90


def test_a_rate_limited_batch_is_retried(roblox, run_refresh, session):
    add_games(roblox, 160)
    roblox.inject_fault("game_details", Fault.RATE_LIMITED, skip_count=2, count=1)

    run_refresh()

    assert count_samples(session) == 160


def test_a_failed_batch_keeps_its_counters_and_gets_no_sample(
    roblox, run_refresh, list_ranked_games, session
):
    records = add_games(roblox, 60, playing=900)
    run_refresh()
    for record in records:
        record.playing = 880
    roblox.inject_fault("game_details", Fault.SERVER_ERROR, skip_count=1, count=None)

    run_refresh()

    assert sorted(game.playing for game in list_ranked_games()) == [880] * 50 + [900] * 10
    assert count_samples(session) == 60 + 50


def test_a_placeholder_row_changes_nothing(roblox, run_refresh, list_ranked_games, session):
    record = roblox.add_game(name="Pet Town", playing=900)
    run_refresh()
    record.is_restricted = True

    run_refresh()

    assert [game.name for game in list_ranked_games()] == ["Pet Town"]
    assert session.exec(select(GameSample.playing)).all() == [900]


def test_a_failure_while_ranking_stores_no_counters(roblox, run_refresh, session, monkeypatch):
    record = roblox.add_game(playing=900)
    run_refresh()
    record.playing = 880
    monkeypatch.setattr(charts, "store_ranking", Mock(side_effect=ConnectionError))

    with pytest.raises(ConnectionError):
        run_refresh()

    assert session.exec(select(Game.playing)).all() == [900]
    assert count_samples(session) == 1
