from datetime import timedelta

from sqlmodel import select

from lobbylark.games.models import Game, GameSample


def test_ranks_each_distinct_unsponsored_chart_game(roblox, run_refresh, list_ranked_games):
    roblox.add_game(name="Second", playing=100, chart_ids=["top-playing-now", "top-rated"])
    roblox.add_game(name="First", playing=900, chart_ids=["top-rated"])
    roblox.add_game(name="Advert", is_sponsored=True)
    roblox.add_game(name="Unlisted", chart_ids=[])

    run_refresh()

    assert [game.name for game in list_ranked_games()] == ["First", "Second"]


def test_keeps_the_top_earning_rank(roblox, run_refresh, list_ranked_games):
    roblox.add_game(playing=100, chart_ids=["top-earning"])
    roblox.add_game(playing=200, chart_ids=["top-earning"])
    roblox.add_game(playing=300)

    run_refresh()

    assert [game.top_earning_rank for game in list_ranked_games()] == [None, 2, 1]


def test_a_renamed_game_stays_one_game(roblox, run_refresh, list_ranked_games):
    game = roblox.add_game(name="[🎃 UPD] Pet Town")
    run_refresh()
    game.name = "[❄️] Pet Town"

    run_refresh()

    assert [game.name for game in list_ranked_games()] == ["[❄️] Pet Town"]


def test_a_restricted_game_is_rated_for_adults(roblox, run_refresh, list_ranked_games):
    roblox.add_game(content_maturity="restricted", minimum_age=0)

    run_refresh()

    assert list_ranked_games()[0].minimum_age == 18


def test_the_trend_compares_with_a_day_earlier(roblox, run_refresh, list_ranked_games):
    game = roblox.add_game(playing=300)
    run_refresh()
    game.playing = 400

    run_refresh(timedelta(hours=24))

    assert list_ranked_games()[0].trend_24h == 33.3


def test_chart_rows_supply_the_votes(roblox, run_refresh, session):
    roblox.add_game(up_votes=90, down_votes=10)

    run_refresh()

    assert session.exec(select(GameSample.up_votes, GameSample.down_votes)).all() == [(90, 10)]
    assert roblox.get_call_count("game_votes") == 0


def test_a_repeated_cycle_replaces_its_sample(roblox, run_refresh, session):
    game = roblox.add_game(playing=900)
    run_refresh()
    game.playing = 880

    run_refresh(timedelta(minutes=1))

    assert session.exec(select(GameSample.playing)).all() == [880]


def test_a_game_that_leaves_the_charts_leaves_the_ranking(roblox, run_refresh, list_ranked_games):
    roblox.add_game(name="Stays")
    game = roblox.add_game(name="Leaves", chart_ids=["top-playing-now", "top-rated"])
    run_refresh()
    game.chart_ids = []

    run_refresh()

    assert [game.name for game in list_ranked_games()] == ["Stays"]


def test_a_game_is_deleted_35_days_after_it_leaves_the_charts(roblox, run_refresh, session):
    roblox.add_game(name="Stays")
    game = roblox.add_game(name="Leaves")
    run_refresh()
    game.chart_ids = []

    run_refresh(timedelta(days=34))
    assert len(session.exec(select(Game.name)).all()) == 2

    run_refresh(timedelta(days=2))
    assert session.exec(select(Game.name)).all() == ["Stays"]
