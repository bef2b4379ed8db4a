from datetime import timedelta

import pytest
from sqlmodel import delete

from dev.roblox.faults import Fault
from lobbylark.metrics.jobs import backfill_hourly_metrics
from lobbylark.metrics.models import MetricPoint
from tests.metrics.support import get_metric, get_related_values, sample_games

HOUR = timedelta(hours=1)
DAY = timedelta(hours=24)
DETAILS_BATCH_SIZE = 50


def play_for_hours(context, game, *, hour_count, hours_per_sample=1, visits_per_hour=4_000):
    for _ in range(hour_count // hours_per_sample):
        game.visits += visits_per_hour * hours_per_sample
        sample_games(context, after=hours_per_sample * HOUR)


@pytest.fixture
def game(roblox, context):
    """A game with 1,000 players and one sample."""
    game = roblox.add_game(playing=1_000)
    sample_games(context)
    return game


def test_active_players_sums_the_ranked_games(roblox, context, client):
    roblox.add_game(playing=900)
    roblox.add_game(playing=100)

    sample_games(context)

    assert get_metric(client, "active_player_count")["value"] == 1_000


def test_top_games_sums_the_five_busiest(roblox, context, client):
    for playing in (1, 20, 300, 4_000, 50_000, 600_000):
        roblox.add_game(playing=playing)

    sample_games(context)

    assert get_metric(client, "top_games_ccu")["value"] == 654_320


def test_like_ratio_is_weighted_by_players(roblox, context, client):
    roblox.add_game(playing=300, up_votes=9, down_votes=1)
    roblox.add_game(playing=100, up_votes=500, down_votes=500)
    roblox.add_game(playing=5_000, up_votes=0, down_votes=0)

    sample_games(context)

    assert get_metric(client, "like_ratio")["value"] == 80


def test_change_compares_with_24_hours_earlier(game, context, client):
    game.playing = 1_100

    sample_games(context, after=DAY)

    assert get_metric(client, "active_player_count")["changePct"] == 10


def test_change_is_unknown_without_a_sample_within_an_hour_of_yesterday(game, context, client):
    sample_games(context, after=DAY + 2 * HOUR)

    assert get_metric(client, "active_player_count")["changePct"] is None


@pytest.mark.parametrize("key", ["active_player_count", "top_games_ccu", "like_ratio"])
def test_game_that_enters_the_charts_is_not_a_change(game, roblox, context, client, key):
    roblox.add_game(playing=50_000, up_votes=1, down_votes=1)

    sample_games(context, after=DAY)

    assert get_metric(client, key)["changePct"] == 0


def test_failed_batch_shows_no_false_drop(roblox, context, client):
    for _ in range(2 * DETAILS_BATCH_SIZE):
        roblox.add_game(playing=10)
    sample_games(context)
    roblox.inject_fault("game_details", Fault.SERVER_ERROR, skip_count=1)

    sample_games(context, after=DAY)

    metric = get_metric(client, "active_player_count")
    assert (metric["value"], metric["changePct"]) == (1_000, 0)


def test_hour_without_a_sample_is_a_gap(game, context, client):
    game.playing = 880

    sample_games(context, after=2 * HOUR)

    assert get_metric(client, "active_player_count")["spark"][-3:] == [1_000, None, 880]


def test_failed_refresh_adds_no_point(game, roblox, context, client):
    roblox.inject_fault("game_details", Fault.SERVER_ERROR)

    sample_games(context, after=HOUR)

    assert get_metric(client, "active_player_count")["spark"][-2:] == [None, 1_000]


def test_visits_per_hour_divides_by_the_time_between_samples(game, context, client):
    game.visits += 9_000

    sample_games(context, after=1.5 * HOUR)

    assert get_metric(client, "visits_per_hour")["value"] == 6_000


def test_falling_visit_count_gives_no_rate(game, context, client):
    game.visits -= 1

    sample_games(context, after=HOUR)

    assert get_metric(client, "visits_per_hour")["value"] is None


@pytest.mark.parametrize(("hour_count", "expected_minutes"), [(5, None), (6, 15)])
def test_average_session_needs_six_hours(game, context, client, hour_count, expected_minutes):
    play_for_hours(context, game, hour_count=hour_count)

    assert get_metric(client, "average_session_minutes")["value"] == expected_minutes


def test_average_session_skips_a_gap_above_twelve_hours(game, context, client):
    play_for_hours(context, game, hour_count=13, hours_per_sample=13, visits_per_hour=1)

    play_for_hours(context, game, hour_count=6, hours_per_sample=3)

    assert get_metric(client, "average_session_minutes")["value"] == 15


def test_hours_played_waits_for_eighteen_sampled_hours(game, context, client):
    play_for_hours(context, game, hour_count=17)

    assert get_metric(client, "hours_played")["spark"][-2:] == [None, 24_000]


def test_backfill_restores_the_points_that_cycles_wrote(game, context, client, session):
    play_for_hours(context, game, hour_count=8, hours_per_sample=2)
    expected_history = get_metric(client, "average_session_minutes")["history"]
    session.exec(delete(MetricPoint))

    backfill_hourly_metrics(session=session)
    session.commit()

    assert get_metric(client, "average_session_minutes")["history"] == expected_history


def test_related_figures_count_players_per_genre(roblox, context, client):
    roblox.add_game(playing=700, genre_l1="RPG")
    roblox.add_game(playing=200, genre_l1="Simulation")
    roblox.add_game(playing=100, genre_l1="RPG")

    sample_games(context)

    values = get_related_values(client, "active_player_count", "Players by genre")
    assert values == {"RPG": 800, "Simulator": 200}


def test_related_figures_count_games_above_ten_thousand_players(roblox, context, client):
    roblox.add_game(playing=10_000)
    roblox.add_game(playing=10_001)

    sample_games(context)

    values = get_related_values(client, "top_games_ccu", "Ranked games")
    assert values["Games above 10,000 players"] == 1
