from datetime import UTC, datetime, timedelta

from lobbylark.games.insights import Reading, estimate_session_minutes

START_TIME = datetime(2027, 1, 1, tzinfo=UTC)


def build_readings(visits_by_hour, *, playing=100):
    return [
        Reading(START_TIME + timedelta(hours=hour), playing, visits)
        for hour, visits in visits_by_hour.items()
    ]


def test_divides_player_minutes_by_new_visits():
    assert estimate_session_minutes(build_readings({0: 0, 3: 1200, 6: 2400})) == 15


def test_needs_six_hours_of_readings():
    assert estimate_session_minutes(build_readings({0: 0, 5: 2000})) is None


def test_needs_twenty_new_visits():
    assert estimate_session_minutes(build_readings({0: 0, 6: 19}, playing=1)) is None


def test_skips_a_gap_above_twelve_hours():
    assert estimate_session_minutes(build_readings({0: 0, 6: 2400, 19: 900_000})) == 15


def test_skips_an_interval_in_which_visits_fall():
    assert estimate_session_minutes(build_readings({0: 9000, 1: 0, 7: 2400})) == 15
