import socket
import uuid

import httpx
import psycopg
import pytest
from sqlalchemy import make_url
from sqlmodel import select
from typer.testing import CliRunner

from dev.databases import build_database_url, create_database_if_missing, drop_database
from dev.roblox.faults import Fault
from dev.roblox.server import serve_stand_in
from lobbylark.cli import cli
from lobbylark.games.models import Game
from tests.server_process import build_environment, run_server_process


@pytest.fixture
def environment(engine, database_url, roblox, tmp_path):
    roblox.add_game(name="Pet Town")
    roblox.add_item(creator_id=1, total_quantity=10)
    with serve_stand_in(roblox) as base_url:
        yield build_environment(
            database_url=database_url, IMAGE_CACHE_DIRECTORY=str(tmp_path), ROBLOX_BASE_URL=base_url
        )


@pytest.fixture
def run_command(environment):
    return lambda command, **overrides: CliRunner().invoke(
        cli, command, env=environment | overrides
    )


@pytest.fixture
def unmigrated_database_url():
    database_name = f"lobbylark_test_{uuid.uuid4().hex}"
    create_database_if_missing(database_name)
    yield build_database_url(database_name)
    drop_database(database_name)


def get_error_line(result):
    assert result.exit_code == 1
    (line,) = result.output.splitlines()
    return line


def test_refresh_stores_games(run_command, session):
    result = run_command("refresh")

    assert (result.exit_code, session.exec(select(Game.name)).all()) == (0, ["Pet Town"])


def test_refresh_names_a_failing_source(run_command, roblox):
    roblox.inject_fault("game_details", Fault.NOT_FOUND)

    result = run_command("refresh")

    assert result.exit_code == 1
    assert "failing sources: game_details" in result.output


def test_serve_refuses_to_start_without_secrets(run_command):
    line = get_error_line(run_command("serve", TOKEN_SECRET=None, ACCOUNT_SECRET=None))

    assert "TOKEN_SECRET is not set; ACCOUNT_SECRET is not set" in line


def test_short_secret_is_refused_without_being_printed(run_command):
    line = get_error_line(run_command("serve", TOKEN_SECRET="hunter2"))

    assert "TOKEN_SECRET is invalid" in line
    assert "hunter2" not in line


def test_serve_refuses_a_sender_without_an_address(run_command):
    assert "SMTP_SENDER is invalid" in get_error_line(run_command("serve", SMTP_SENDER="Lobbylark"))


def test_serve_refuses_a_changed_account_secret(run_command):
    run_command("refresh")

    assert "ACCOUNT_SECRET" in get_error_line(run_command("serve", ACCOUNT_SECRET="b" * 32))


@pytest.mark.parametrize("command", ["migrate", "refresh", "serve"])
def test_unreachable_database_names_the_setting(run_command, command):
    # A port that is bound but not listening refuses connections.
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        database_url = f"postgresql://127.0.0.1:{closed_socket.getsockname()[1]}/lobbylark"
        result = run_command(command, DATABASE_URL=database_url)

    assert "Start it, or set DATABASE_URL" in get_error_line(result)


def test_unmigrated_database_names_the_command(run_command, unmigrated_database_url):
    line = get_error_line(run_command("serve", DATABASE_URL=unmigrated_database_url))

    assert "Run `lobbylark migrate`" in line


def test_migrate_prepares_a_new_database(run_command, unmigrated_database_url):
    run_command("migrate", DATABASE_URL=unmigrated_database_url)

    assert run_command("refresh", DATABASE_URL=unmigrated_database_url).exit_code == 0


def test_missing_config_names_the_file(run_command, tmp_path):
    line = get_error_line(run_command("serve", CONFIG_DIRECTORY=str(tmp_path)))

    assert ".toml: cannot be read" in line


def test_database_error_is_one_line(run_command, database_url):
    url = make_url(database_url).update_query_dict({"sslmod": "require"})

    result = run_command("migrate", DATABASE_URL=url.render_as_string(hide_password=False))

    assert "sslmod" in get_error_line(result)


def test_migrate_refuses_a_database_of_a_newer_version(run_command, unmigrated_database_url):
    with psycopg.connect(unmigrated_database_url) as connection:
        connection.execute("CREATE TABLE alembic_version AS SELECT 'future' AS version_num")

    line = get_error_line(run_command("migrate", DATABASE_URL=unmigrated_database_url))

    assert "Use the version that last migrated" in line


def test_serve_logs_no_client_address(environment):
    with run_server_process(environment) as server:
        response = httpx.get(f"{server.url}/health", headers={"X-Forwarded-For": "203.0.113.7"})

    log = "".join(server.log_lines)
    assert response.status_code == 200
    assert "203.0.113.7" not in log
    assert "127.0.0.1" not in log


def test_serve_ignores_the_worker_count_that_a_host_sets(environment):
    with run_server_process(environment | {"WEB_CONCURRENCY": "2"}) as server:
        assert httpx.get(f"{server.url}/health").status_code == 200
