from collections.abc import Callable
from datetime import timedelta

import psycopg
from fastapi.testclient import TestClient
from sqlalchemy import Engine, event
from sqlmodel import Session

from dev.roblox.records import SaleRecord
from lobbylark.refresh.versions import DataTopic, increment_data_version
from lobbylark.roblox.client import MIN_RESALE_OUTAGE_ITEM_COUNT


def poll_versions(client: TestClient) -> None:
    """Do now what the server does once a second."""
    client.portal.call(client.app_state["version_watcher"].poll_versions)


def publish_change(client: TestClient, topic: DataTopic) -> None:
    """Make the server behind `client` rebuild the lists of `topic`, as a cycle does."""
    with Session(client.app.state.context.engine) as session, session.begin():
        increment_data_version(session=session, topic=topic)
    poll_versions(client)


def add_roblox_records(roblox, clock):
    """Add two ranked games and some limiteds, and return the games."""
    yesterday = clock.get_now().date() - timedelta(days=1)
    # With fewer limiteds, empty sale histories are not an outage.
    for _ in range(MIN_RESALE_OUTAGE_ITEM_COUNT):
        roblox.add_item(creator_id=1, total_quantity=100, sales=[SaleRecord(yesterday, 100, 5)])
    return [
        roblox.add_game(name="Pet Town", playing=900),
        roblox.add_game(name="Sky Farm", playing=100),
    ]


def list_ranking(client: TestClient) -> list[tuple[str, int]]:
    poll_versions(client)
    return [(game["name"], game["playing"]) for game in client.get("/games").json()["games"]]


def terminate_connections(database_url: str) -> None:
    with psycopg.connect(database_url, autocommit=True) as connection:
        connection.execute(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
            " WHERE datname = current_database() AND pid <> pg_backend_pid()"
            " AND backend_type = 'client backend'"
        )


def call_before_sample_commit(engine: Engine, callback: Callable[[], None]) -> None:
    """Call `callback` inside each transaction that has just written game samples."""

    @event.listens_for(engine, "after_cursor_execute")
    def check_statement(_connection, _cursor, statement, *_arguments):
        if statement.lstrip().startswith("INSERT INTO game_sample"):
            callback()
