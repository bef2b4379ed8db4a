from datetime import timedelta

import pytest

from lobbylark.refresh.sources import record_source_error, record_source_success
from lobbylark.roblox.errors import RobloxError


def test_server_that_never_refreshed_is_degraded(client):
    assert client.get("/health").json()["status"] == "degraded"


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(30, "ok"), (31, "degraded")])
def test_source_goes_stale_after_thirty_minutes(context, client, age_minutes, expected_status):
    record_source_success(context, "game_details")

    context.clock.advance(timedelta(minutes=age_minutes))

    health = client.get("/health").json()
    assert health["status"] == expected_status
    assert health["sources"][0]["ageSeconds"] == age_minutes * 60


def test_error_keeps_the_time_of_the_last_success(context, client):
    record_source_success(context, "game_details")
    context.clock.advance(timedelta(minutes=10))

    record_source_error(context, "game_details", RobloxError("games", "hung"))

    assert client.get("/health").json()["sources"] == [
        {
            "name": "game_details",
            "isStale": True,
            "succeededAt": "2027-01-10T12:00:00Z",
            "ageSeconds": 600,
            "failedAt": "2027-01-10T12:10:00Z",
            "lastError": "RobloxError: endpoint=games hung",
        }
    ]


def test_text_of_an_internal_error_stays_private(context, client):
    record_source_error(context, "games_job", RuntimeError("internal detail"))

    assert client.get("/health").json()["sources"][0]["lastError"] == "RuntimeError"
