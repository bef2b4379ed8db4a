import pytest

from lobbylark.coach.game_facts import GameFact, list_game_facts
from tests.games.factories import build_game

UNREMARKABLE_FIELDS = {"playing": 1000, "trend_24h": None, "up_votes": None, "rank": None}


@pytest.mark.parametrize(
    ("fields", "expected_facts"),
    [
        ({}, []),
        ({"trend_24h": -40}, []),
        ({"trend_24h": 4.9}, []),
        ({"trend_24h": 5}, [GameFact.RISING]),
        ({"trend_24h": 25}, [GameFact.SURGING]),
        ({"playing": 0}, []),
        ({"playing": 500}, [GameFact.SMALL_CROWD]),
        ({"playing": 5_000}, [GameFact.BUSY]),
        ({"playing": 50_000}, [GameFact.HUGE_CROWD]),
        ({"up_votes": 90, "down_votes": 10}, [GameFact.WELL_RATED]),
        ({"up_votes": 89, "down_votes": 11}, []),
        ({"up_votes": 3, "down_votes": 0}, []),
        ({"rank": 50}, [GameFact.LEADING]),
        ({"rank": 51}, []),
    ],
)
def test_lists_only_facts_that_the_counters_support(fields, expected_facts):
    assert list_game_facts(build_game(**UNREMARKABLE_FIELDS | fields)) == expected_facts
