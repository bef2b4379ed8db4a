import shutil
from collections import Counter

import pytest
from fastapi.testclient import TestClient

from lobbylark.operator_config.loader import ConfigFileError
from lobbylark.operator_config.service import load_operator_config
from lobbylark.settings import SERVER_DIRECTORY


@pytest.fixture
def config_directory(tmp_path):
    return shutil.copytree(SERVER_DIRECTORY / "config", tmp_path / "config")


@pytest.fixture
def setting_overrides(config_directory):
    return {"config_directory": config_directory}


def replace_text(path, old_text, new_text):
    text = path.read_text(encoding="utf-8")
    path.write_text(text.replace(old_text, new_text, 1), encoding="utf-8")


def test_default_has_seven_missions_of_ten_coins(client):
    missions = client.get("/config").json()["missions"]

    assert [mission["coins"] for mission in missions] == [10] * 7


def test_default_has_eleven_achievements_in_each_of_six_categories(client):
    achievements = client.get("/config").json()["achievements"]

    assert list(Counter(entry["category"] for entry in achievements).values()) == [11] * 6


def test_default_achievements_have_distinct_titles(client):
    achievements = client.get("/config").json()["achievements"]

    assert len({entry["title"] for entry in achievements}) == 66


def test_xp_follows_the_tier(client):
    achievements = client.get("/config").json()["achievements"]

    assert {(entry["tier"], entry["xp"]) for entry in achievements} == {
        ("Bronze", 10),
        ("Silver", 25),
        ("Gold", 50),
        ("Platinum", 100),
    }


def test_edited_file_is_served_after_a_start(app, config_directory):
    replace_text(config_directory / "missions.toml", "Scout 3 games", "Look around")

    with TestClient(app) as client:
        assert client.get("/config").json()["missions"][0]["title"] == "Look around"


def test_invalid_file_stops_the_start(app, config_directory):
    replace_text(config_directory / "missions.toml", "coins = 10", "coins = 0")

    with pytest.raises(ConfigFileError, match=r"missions\.toml"), TestClient(app):
        pass


@pytest.mark.parametrize(
    ("file_name", "old_text", "new_text", "expected_problem"),
    [
        ("missions.toml", "coins = 10", "coins = -1", "missions[0].coins"),
        ("missions.toml", "coins = 10", "coins = true", "missions[0].coins"),
        ("missions.toml", "coins = 10", "coin = 10", "missions[0].coin: Extra inputs"),
        ("missions.toml", "coins = 10", "coins = ", "is not valid TOML"),
        ("missions.toml", 'id = "scout"', 'id = "log"', "id=log occurs 2 times"),
        ("offers.toml", "[1, 3, 5, 7]", "[8]", "offers[0].weekdays[0]"),
        ("achievements.toml", 'tier = "Bronze"', 'tier = "Wood"', "achievements[0].tier"),
        ("achievements.toml", '"First Look"', '" "', "achievements[0].title"),
        ("creator.toml", "end_date = 2025-09-05", "", "no end_date, found 2"),
        ("creator.toml", "end_date = ", "start_date = 2026-01-01\nend_date = ", "is not after"),
    ],
)
def test_error_names_the_file_and_field(
    config_directory, file_name, old_text, new_text, expected_problem
):
    replace_text(config_directory / file_name, old_text, new_text)

    with pytest.raises(ConfigFileError) as error:
        load_operator_config(config_directory)

    assert file_name in str(error.value)
    assert expected_problem in str(error.value)


@pytest.mark.parametrize(
    ("key", "expected_problem"),
    [("missions", "no mission has id=checkin"), ("offers", "no offer has 1 in weekdays")],
)
def test_empty_list_is_refused(config_directory, key, expected_problem):
    (config_directory / f"{key}.toml").write_text(f"{key} = []")

    with pytest.raises(ConfigFileError, match=expected_problem):
        load_operator_config(config_directory)


def test_missing_file_is_named(config_directory):
    (config_directory / "offers.toml").unlink()

    with pytest.raises(ConfigFileError, match=r"offers\.toml: cannot be read"):
        load_operator_config(config_directory)


def test_byte_order_mark_and_crlf_make_no_difference(config_directory):
    expected_config = load_operator_config(config_directory)
    path = config_directory / "missions.toml"
    path.write_text(path.read_text(encoding="utf-8"), encoding="utf-8-sig", newline="\r\n")

    assert load_operator_config(config_directory) == expected_config
