"""Streams need a real server, since the test client waits for a response to end."""

import asyncio
import socket
import threading
from contextlib import contextmanager

import httpx
import pytest
import uvicorn

from lobbylark.refresh import events
from lobbylark.refresh.events import EventStreams, TooManyStreamsError
from lobbylark.refresh.list_cache import ListCache
from lobbylark.refresh.version_watcher import VersionWatcher
from lobbylark.refresh.versions import DataTopic, increment_data_version

READ_TIMEOUT_SECONDS = 30


@pytest.fixture
def server_url(app):
    server = uvicorn.Server(uvicorn.Config(app, log_config=None, timeout_graceful_shutdown=1))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        thread = threading.Thread(target=server.run, args=[[listener]])
        thread.start()
        yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        server.should_exit = True
        thread.join()


@pytest.fixture
def watcher(engine):
    return VersionWatcher(engine=engine, list_cache=ListCache(engine))


def read_event(lines):
    return list(iter(lambda: next(lines), ""))


@contextmanager
def open_stream(server_url):
    url = f"{server_url}/events"
    with httpx.stream("GET", url, timeout=READ_TIMEOUT_SECONDS, trust_env=False) as response:
        lines = response.iter_lines()
        assert read_event(lines)[0] == "event: ready"
        yield lines


def commit_change(session, topic):
    increment_data_version(session=session, topic=topic)
    session.commit()


def test_change_in_the_database_is_announced_with_its_topic(server_url, session):
    with open_stream(server_url) as lines:
        commit_change(session, DataTopic.CATALOG)

        assert read_event(lines) == ["event: refresh", 'data: {"changedTopics":["catalog"]}']


def test_open_streams_hold_no_database_connection(server_url, engine):
    with open_stream(server_url), open_stream(server_url):
        # The version poll may be using one connection at this moment.
        assert engine.pool.checkedout() <= 1


def test_stream_over_the_limit_is_refused(server_url, monkeypatch):
    monkeypatch.setattr(events, "MAX_STREAM_COUNT", 1)

    with open_stream(server_url):
        response = httpx.get(f"{server_url}/events", trust_env=False)

    assert (response.status_code, response.json()["code"]) == (503, "too_many_streams")


def test_closed_stream_frees_exactly_its_slot(watcher, monkeypatch):
    monkeypatch.setattr(events, "MAX_STREAM_COUNT", 1)
    streams = EventStreams(watcher)

    with streams.open_stream():
        pass

    with streams.open_stream(), pytest.raises(TooManyStreamsError), streams.open_stream():
        pass


def test_slow_subscriber_gets_missed_changes_as_one_item(watcher, session):
    async def read_after_two_changes():
        changes = watcher.subscribe_to_changes()
        for topic in (DataTopic.GAMES, DataTopic.METRICS):
            commit_change(session, topic)
            await watcher.poll_versions()
        return await anext(changes)

    assert asyncio.run(read_after_two_changes()) == [DataTopic.GAMES, DataTopic.METRICS]
