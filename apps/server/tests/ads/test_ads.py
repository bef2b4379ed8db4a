from datetime import timedelta

import pytest

from lobbylark.ads.schemas import AdsFile
from lobbylark.operator_config.loader import ConfigFileError, load_config_file

CARD = """
[[cards]]
id = "card"
sponsor_name = "Sponsor"
title = "Title"
description = "Description"
"""


def collect_daily_card_ids(client, clock, **params):
    card_ids = set()
    for _ in range(24):
        card_ids.add(client.get("/ads", params=params).json()["id"])
        clock.advance(timedelta(hours=1))
    return card_ids


def test_request_without_a_genre_rotates_through_the_untargeted_cards(client, clock):
    assert collect_daily_card_ids(client, clock) == {"coach", "missions", "achievements"}


@pytest.mark.parametrize(("genre", "is_shown"), [("Tycoon", True), ("RPG", False)])
def test_targeted_card_is_shown_only_for_its_genres(client, clock, genre, is_shown):
    assert ("number_fans" in collect_daily_card_ids(client, clock, genre=genre)) is is_shown


def test_response_omits_the_targeting(client):
    assert set(client.get("/ads").json()) == {"id", "sponsorName", "title", "description", "link"}


@pytest.mark.parametrize(
    ("remaining_keys", "expected_problem"),
    [
        ('link = "http://example.com"', r"cards\[0\].link"),
        ('link = "//example.com"', r"cards\[0\].link"),
        ('link = "/coach"\ngenres = ["RPG"]', "at least one card must have no genres"),
    ],
)
def test_invalid_file_names_the_problem(tmp_path, remaining_keys, expected_problem):
    path = tmp_path / "ads.toml"
    path.write_text(CARD + remaining_keys)

    with pytest.raises(ConfigFileError, match=expected_problem):
        load_config_file(path, AdsFile)
