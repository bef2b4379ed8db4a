import pytest

from lobbylark.games.ranking import (
    RankingInput,
    calculate_earnings_score,
    calculate_trend,
    rank_games,
)


def build_input(universe_id=1, *, playing=100, visits=1000, favorites=10):
    return RankingInput(universe_id, playing, visits, favorites)


def test_score_weights_players_by_favorites_per_visit():
    assert calculate_earnings_score(build_input(playing=200, visits=1000, favorites=50)) == 10_000


def test_score_treats_zero_visits_as_one():
    assert calculate_earnings_score(build_input(playing=2, visits=0, favorites=3)) == 6000


def test_index_spans_0_to_100_in_rank_order():
    games = [build_input(1, playing=100), build_input(2, playing=500), build_input(3, playing=200)]

    assert rank_games(games) == [(2, 1, 100), (3, 2, 25), (1, 3, 0)]


def test_equal_scores_all_get_100():
    ranked_games = rank_games([build_input(1), build_input(2)])

    assert [game.earnings_index for game in ranked_games] == [100, 100]


def test_ties_are_ordered_by_players_then_by_id():
    games = [build_input(3), build_input(2), build_input(9, playing=200, favorites=5)]

    assert [game.universe_id for game in rank_games(games)] == [9, 2, 3]


def test_an_empty_set_has_an_empty_ranking():
    assert rank_games([]) == []


def test_trend_is_the_change_in_percent():
    assert calculate_trend(playing=150, baseline_playing=200) == -25


@pytest.mark.parametrize("baseline_playing", [None, 0])
def test_trend_is_unknown_without_a_positive_baseline(baseline_playing):
    assert calculate_trend(playing=150, baseline_playing=baseline_playing) is None
