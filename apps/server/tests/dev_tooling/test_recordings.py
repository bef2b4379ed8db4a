import json

from dev.roblox.recordings import load_recordings
from tests.roblox.support import DETAILS_ROW

RANKINGS = """sort_id,rank,universe_id,player_count,content_maturity,minimum_age
top-earning,2,7,900,mild,0
top-earning,1,8,500,,
"""


def test_charts_replay_in_rank_order(tmp_path, roblox, roblox_client):
    (tmp_path / "explore_sort_rankings.csv").write_text(RANKINGS)
    roblox.dataset = load_recordings(tmp_path)

    games = roblox_client.fetch_charts().charts["top-earning"]

    assert [game.universe_id for game in games] == [8, 7]


def test_only_recorded_games_have_details(tmp_path, roblox, roblox_client):
    (tmp_path / "explore_sort_rankings.csv").write_text(RANKINGS)
    (tmp_path / "games_details.json").write_text(json.dumps({"data": [DETAILS_ROW | {"id": 7}]}))
    roblox.dataset = load_recordings(tmp_path)

    games = roblox_client.fetch_game_details([7, 8]).rows

    assert [game.name for game in games.values()] == ["Pet Town"]
