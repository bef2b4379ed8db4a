from datetime import timedelta

from sqlmodel import func, select

from lobbylark.metrics.jobs import delete_expired_rows
from lobbylark.metrics.models import MetricPoint
from lobbylark.refresh.cycle import run_refresh_cycle
from tests.metrics.support import get_metric, sample_games


def test_server_without_data_lists_twelve_unknown_metrics(client):
    metrics = client.get("/metrics").json()["metrics"]

    assert [(metric["value"], metric["spark"]) for metric in metrics] == [(None, [None] * 24)] * 12


def test_one_sample_invents_no_trend(roblox, context, client):
    roblox.add_game()
    roblox.add_item(total_quantity=100, units_available=5)
    run_refresh_cycle(context)

    metrics = client.get("/metrics").json()["metrics"]

    hourly_metrics = [metric for metric in metrics if metric["sparkStep"] == "hour"]
    assert [metric["changePct"] for metric in hourly_metrics] == [None] * 7
    assert [metric["spark"][:-1] for metric in hourly_metrics] == [[None] * 23] * 7


def test_list_names_the_five_busiest_games(roblox, context, client):
    for playing in (3, 1, 6, 2, 5, 4):
        roblox.add_game(name=f"Game with {playing}", playing=playing)
    sample_games(context)

    top_games = client.get("/metrics").json()["topGames"]

    assert [game["playing"] for game in top_games] == [6, 5, 4, 3, 2]


def test_hourly_history_has_a_point_for_each_hour_of_thirty_days(roblox, context, client):
    roblox.add_game(playing=900)
    sample_games(context)

    history = get_metric(client, "active_player_count")["history"]

    assert len(history) == 30 * 24
    assert history[-1] == {"at": "2027-01-10T12:00:00Z", "value": 900}


def test_unknown_key_answers_404(client):
    assert client.get("/metrics/unknown").status_code == 404


def test_points_expire_after_35_days(roblox, context, clock, session):
    roblox.add_game()
    sample_games(context)

    delete_expired_rows(session=session, now=clock.get_now() + timedelta(days=36))

    assert session.scalar(select(func.count()).select_from(MetricPoint)) == 0
