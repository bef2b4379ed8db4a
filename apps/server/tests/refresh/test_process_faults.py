"""Killed servers and lost database connections."""

import json
import signal
import subprocess
import sys
from dataclasses import replace
from datetime import timedelta

import pytest
from sqlalchemy import event
from sqlmodel import func, select

from lobbylark.database import create_database_engine
from lobbylark.games.models import GameSample
from lobbylark.refresh.cycle import run_refresh_cycle, run_refresh_cycle_if_due
from lobbylark.refresh.lock import hold_refresh_lock
from lobbylark.settings import SERVER_DIRECTORY
from tests.refresh.support import call_before_sample_commit, list_ranking, terminate_connections

PROCESS_TIMEOUT_SECONDS = 30
FIRST_RANKING = [("Pet Town", 900), ("Sky Farm", 100)]
SECOND_RANKING = [("Sky Farm", 5_000), ("Pet Town", 900)]


@pytest.fixture(autouse=True)
def _first_cycle(games, context):
    """Store `FIRST_RANKING`. The next cycle is then due, and fetches `SECOND_RANKING`."""
    run_refresh_cycle(context)
    games[1].playing = 5_000
    context.clock.advance(timedelta(minutes=10))


@pytest.fixture
def paused_server(settings, clock):
    """Another process, which holds the refresh lock and has written half of a refresh."""
    server_settings = settings.model_dump(mode="json") | {
        "token_secret": settings.token_secret.get_secret_value(),
        "account_secret": settings.account_secret.get_secret_value(),
        "roblox_polling_enabled": True,
    }
    arguments = [json.dumps(server_settings), clock.get_now().isoformat()]
    command = [sys.executable, "-m", "tests.refresh.paused_server", *arguments]
    with subprocess.Popen(command, cwd=SERVER_DIRECTORY, stdout=subprocess.PIPE) as process:
        try:
            assert process.stdout.readline() == b"paused\n"
            yield process
        finally:
            process.kill()


def kill_server(process, engine):
    process.kill()
    # Returns once PostgreSQL has noticed the closed connection.
    with hold_refresh_lock(engine, should_wait=True):
        pass


def count_samples(session):
    return session.scalar(select(func.count()).select_from(GameSample))


def test_killed_server_leaves_no_partial_refresh(paused_server, engine, client, session):
    kill_server(paused_server, engine)

    assert (list_ranking(client), count_samples(session)) == (FIRST_RANKING, 2)


def test_second_server_takes_over_only_after_the_polling_one_dies(
    paused_server, context, client, session
):
    run_refresh_cycle_if_due(context)
    ranking_while_alive = list_ranking(client)
    kill_server(paused_server, context.engine)

    run_refresh_cycle_if_due(context)

    assert ranking_while_alive == FIRST_RANKING
    assert (list_ranking(client), count_samples(session)) == (SECOND_RANKING, 4)


def test_shutdown_does_not_wait_for_the_cycle(paused_server):
    paused_server.send_signal(signal.SIGINT)

    assert paused_server.wait(PROCESS_TIMEOUT_SECONDS) == 0


@pytest.fixture
def interrupted_cycle_result(context, database_url):
    """The result of a cycle that loses every connection inside the games transaction."""
    engine = create_database_engine(database_url)
    call_before_sample_commit(engine, lambda: terminate_connections(database_url))
    failing_sources = run_refresh_cycle(replace(context, engine=engine))
    engine.dispose()
    return failing_sources


def test_terminated_connections_fail_only_the_running_step(interrupted_cycle_result, client):
    assert (interrupted_cycle_result, list_ranking(client)) == (["games_job"], FIRST_RANKING)


def test_next_cycle_recovers_from_terminated_connections(
    interrupted_cycle_result, context, client, session
):
    context.clock.advance(timedelta(minutes=10))

    run_refresh_cycle_if_due(context)

    assert (list_ranking(client), count_samples(session)) == (SECOND_RANKING, 4)


@pytest.fixture
def disconnect_database(engine, database_url):
    """Return a function after which every connection attempt fails."""

    def use_missing_database(_dialect, _record, _arguments, options):
        options["dbname"] = "lobbylark_missing"

    def disconnect_database():
        event.listen(engine, "do_connect", use_missing_database)
        terminate_connections(database_url)

    yield disconnect_database
    event.remove(engine, "do_connect", use_missing_database)


def test_lists_are_served_while_the_database_is_down(client, disconnect_database):
    list_ranking(client)

    disconnect_database()

    assert (list_ranking(client), client.get("/health").status_code) == (FIRST_RANKING, 503)
