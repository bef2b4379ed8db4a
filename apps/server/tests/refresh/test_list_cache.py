import asyncio

import pytest
from fastapi import Request
from sqlalchemy.exc import OperationalError

from lobbylark.refresh.list_cache import CachedList, ListCache
from lobbylark.refresh.versions import DataTopic
from lobbylark.schemas import ApiModel
from tests.refresh.support import poll_versions, publish_change


class NameList(ApiModel):
    game_names: list[str]


class FakeBuilder:
    def __init__(self):
        self.names = ["Pet Town"]
        self.call_count = 0
        self.is_database_down = False

    def __call__(self, *, session):
        self.call_count += 1
        if self.is_database_down:
            raise OperationalError("SELECT 1", None, ConnectionError())
        return NameList(game_names=self.names)


@pytest.fixture
def builder(app):
    builder = FakeBuilder()
    cached_list = CachedList(topic=DataTopic.GAMES, build_body=builder)

    @app.get("/names")
    async def list_names(request: Request):
        return await cached_list.create_response(request)

    return builder


def test_list_is_built_once_per_version(builder, client):
    client.get("/names")
    poll_versions(client)
    client.get("/names")

    assert builder.call_count == 1


def test_concurrent_first_requests_share_one_build(builder, engine):
    cached_list = CachedList(topic=DataTopic.GAMES, build_body=builder)
    cache = ListCache(engine)

    async def request_concurrently():
        await asyncio.gather(*(cache.get_body(cached_list) for _ in range(5)))

    asyncio.run(request_concurrently())

    assert builder.call_count == 1


def test_new_version_replaces_the_list(builder, client):
    client.get("/names")
    builder.names = ["Sky Farm"]

    publish_change(client, DataTopic.GAMES)

    assert client.get("/names").json() == {"gameNames": ["Sky Farm"]}


def test_version_of_another_topic_rebuilds_nothing(builder, client):
    client.get("/names")

    publish_change(client, DataTopic.CATALOG)

    assert builder.call_count == 1


def test_matching_etag_answers_304_without_a_body(builder, client):
    etag = client.get("/names").headers["ETag"]

    response = client.get("/names", headers={"If-None-Match": f'"other", {etag}'})

    assert (response.status_code, response.content) == (304, b"")


def test_changed_content_invalidates_the_etag(builder, client):
    etag = client.get("/names").headers["ETag"]
    builder.names = ["Sky Farm"]

    publish_change(client, DataTopic.GAMES)

    assert client.get("/names", headers={"If-None-Match": etag}).status_code == 200


@pytest.mark.parametrize(
    ("accept_encoding", "expected_encoding"),
    [
        ("gzip", "gzip"),
        ("br, GZIP;q=0.5", "gzip"),
        ("identity", None),
        ("gzip;q=0, br", None),
        ("br, gzip; q=0.0", None),
    ],
)
def test_encoding_follows_accept_encoding(builder, client, accept_encoding, expected_encoding):
    response = client.get("/names", headers={"Accept-Encoding": accept_encoding})

    assert response.headers.get("Content-Encoding") == expected_encoding
    assert response.json() == {"gameNames": ["Pet Town"]}


def test_failed_rebuild_keeps_the_last_list(builder, client):
    client.get("/names")
    builder.is_database_down = True

    publish_change(client, DataTopic.GAMES)

    assert client.get("/names").json() == {"gameNames": ["Pet Town"]}


def test_failed_first_build_is_retried_by_the_next_request(builder, client):
    builder.is_database_down = True
    first_response = client.get("/names")
    builder.is_database_down = False

    assert (first_response.status_code, client.get("/names").status_code) == (503, 200)


def test_topic_is_announced_only_once_its_list_is_rebuilt(builder, client):
    client.get("/names")
    changes = client.app_state["version_watcher"].subscribe_to_changes()
    builder.is_database_down = True
    publish_change(client, DataTopic.GAMES)
    publish_change(client, DataTopic.CATALOG)
    topics_while_failing = client.portal.call(changes.__anext__)
    builder.is_database_down = False

    poll_versions(client)

    assert topics_while_failing == [DataTopic.CATALOG]
    assert client.portal.call(changes.__anext__) == [DataTopic.GAMES]
