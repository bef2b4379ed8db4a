from datetime import UTC, datetime, timedelta
from statistics import fmean

import pytest

from dev.roblox.art import load_glyphs
from dev.sample.dataset import SampleDataset

NOW = datetime(2027, 1, 10, 12, tzinfo=UTC)


def create_dataset(*, game_count=60, item_count=60):
    dataset = SampleDataset(game_count=game_count, item_count=item_count)
    dataset.update_records(NOW)
    return dataset


@pytest.fixture(scope="module")
def records():
    dataset = SampleDataset(game_count=1_100, item_count=600)
    return [*dataset.games.values(), *dataset.items.values()]


def test_names_are_distinct(records):
    assert len({record.name for record in records}) == len(records)


def test_every_glyph_exists(records):
    assert {record.glyph_name for record in records} <= load_glyphs().keys()


def test_records_are_deterministic():
    first, second = create_dataset(), create_dataset()

    assert (first.games, first.items) == (second.games, second.items)


def test_visits_imply_sessions_of_about_15_minutes():
    games = create_dataset().sample_games
    timestamps = [(NOW + timedelta(hours=hour)).timestamp() for hour in range(25)]
    days = [[game.get_counters(timestamp) for timestamp in timestamps] for game in games]

    player_minutes = sum(fmean(point.playing for point in day) * 24 * 60 for day in days)
    visit_count = sum(day[-1].visits - day[0].visits for day in days)

    assert player_minutes / visit_count == pytest.approx(15, abs=2)


def test_history_uses_the_price_that_the_stand_in_serves():
    items = create_dataset().sample_items

    prices = [item.get_displayed_price(item.get_state(NOW.timestamp())) for item in items]

    assert prices == [item.record.lowest_price for item in items]
