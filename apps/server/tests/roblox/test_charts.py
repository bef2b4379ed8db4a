import pytest

from dev.roblox.faults import Fault


def get_ids(games):
    return [game.universe_id for game in games]


def test_charts_on_every_listing_page_are_returned(roblox, roblox_client):
    chart_ids = [f"chart-{number}" for number in range(14)]
    roblox.add_game(chart_ids=chart_ids)

    result = roblox_client.fetch_charts()

    assert (list(result.charts), result.error) == (chart_ids, None)


@pytest.mark.parametrize("chart_id", ["top-earning", "most-popular"])
def test_every_page_of_a_chart_is_returned_in_rank_order(roblox, roblox_client, chart_id):
    games = [roblox.add_game(chart_ids=[chart_id]) for _ in range(250)]

    assert get_ids(roblox_client.fetch_charts().charts[chart_id]) == get_ids(games)


def test_sponsored_games_are_dropped(roblox, roblox_client):
    roblox.add_game(is_sponsored=True)
    game = roblox.add_game()

    assert get_ids(roblox_client.fetch_charts().charts["top-playing-now"]) == [game.universe_id]


def test_chart_with_a_failed_page_is_left_out(roblox, roblox_client):
    for _ in range(150):
        roblox.add_game(chart_ids=["top-earning"])
    roblox.add_game(chart_ids=["top-rated"])
    roblox.inject_fault("chart_content", Fault.SERVER_ERROR, skip_count=1)

    result = roblox_client.fetch_charts()

    assert (list(result.charts), result.error.status_code) == (["top-rated"], 500)


@pytest.mark.parametrize("fault", Fault)
def test_failed_listing_page_keeps_the_earlier_charts(roblox, roblox_client, fault):
    roblox.add_game(chart_ids=[f"chart-{number}" for number in range(8)])
    roblox.inject_fault("charts", fault, skip_count=1)

    result = roblox_client.fetch_charts()

    assert len(result.charts) == 5
    assert "endpoint=charts" in str(result.error)


def test_listing_without_charts_is_an_error(roblox_client):
    assert str(roblox_client.fetch_charts().error) == "endpoint=charts returned no charts"
