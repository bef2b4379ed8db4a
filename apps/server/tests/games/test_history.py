from datetime import UTC, datetime, timedelta

import pytest
from sqlmodel import select

from lobbylark.games.history import delete_expired_history, find_trend_baselines, roll_up_samples
from lobbylark.games.models import GameDailyRollup, GameHourlyRollup, GameSample
from tests.games.factories import add_game, add_sample

NOON = datetime(2027, 1, 10, 12, tzinfo=UTC)


@pytest.fixture(autouse=True)
def game(session):
    return add_game(session)


def add_samples(session, playing_by_minute):
    for minute, playing in playing_by_minute.items():
        add_sample(session, sampled_at=NOON + timedelta(minutes=minute), playing=playing)


def test_an_hour_has_the_mean_and_peak_of_the_samples_that_exist(session):
    add_samples(session, {0: 900, 20: 880})

    roll_up_samples(session=session, since=NOON)

    rollup = session.exec(select(GameHourlyRollup)).one()
    assert (rollup.started_at, rollup.playing, rollup.peak_playing) == (NOON, 890, 900)


def test_an_hour_has_the_last_known_counters(session):
    add_sample(session, sampled_at=NOON, visits=10, up_votes=7, down_votes=1)
    add_sample(session, sampled_at=NOON + timedelta(minutes=10), visits=15)

    roll_up_samples(session=session, since=NOON)

    rollup = session.exec(select(GameHourlyRollup)).one()
    assert (rollup.visits, rollup.up_votes, rollup.down_votes) == (15, 7, 1)


def test_a_later_rollup_includes_the_earlier_samples_of_its_hour(session):
    add_samples(session, {0: 100})
    roll_up_samples(session=session, since=NOON)
    add_samples(session, {30: 300})

    roll_up_samples(session=session, since=NOON + timedelta(minutes=30))

    assert session.exec(select(GameHourlyRollup.playing)).all() == [200]


def test_a_day_weights_its_hours_equally_and_keeps_the_highest_sample(session):
    add_samples(session, {0: 100, 10: 500, 60: 100})

    roll_up_samples(session=session, since=NOON)

    rollup = session.exec(select(GameDailyRollup)).one()
    assert (rollup.playing, rollup.peak_playing) == (200, 500)


@pytest.mark.parametrize(
    ("age", "expected_row_counts"),
    [
        (timedelta(hours=48), [1, 1, 1]),
        (timedelta(hours=49), [0, 1, 1]),
        (timedelta(days=36), [0, 0, 1]),
    ],
)
def test_older_history_is_kept_at_a_lower_resolution(session, age, expected_row_counts):
    add_samples(session, {0: 100})
    roll_up_samples(session=session, since=NOON)

    delete_expired_history(session=session, now=NOON + age)

    models = (GameSample, GameHourlyRollup, GameDailyRollup)
    assert [len(session.exec(select(model)).all()) for model in models] == expected_row_counts


def test_the_baseline_is_the_sample_nearest_to_24_hours_earlier(session):
    add_samples(session, {-40: 1, -10: 2, 20: 3})

    assert find_trend_baselines(session=session, now=NOON + timedelta(hours=24)) == {1: 2}


def test_a_sample_over_an_hour_off_is_no_baseline(session):
    add_samples(session, {-61: 1, 61: 2})

    assert find_trend_baselines(session=session, now=NOON + timedelta(hours=24)) == {}
