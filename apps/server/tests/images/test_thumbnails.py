from datetime import timedelta

import pytest
from fastapi.testclient import TestClient
from sqlmodel import select

from dev.roblox.faults import Fault
from lobbylark.app import create_app
from lobbylark.catalog.item_ids import format_item_id
from lobbylark.catalog.jobs import refresh_catalog
from lobbylark.games.jobs import refresh_games
from lobbylark.images import service
from lobbylark.images.jobs import delete_expired_rows, refresh_thumbnails
from lobbylark.images.models import Thumbnail

DAY_SECONDS = timedelta(days=1).total_seconds()


@pytest.fixture
def game(roblox):
    return roblox.add_game()


@pytest.fixture
def get_icon(client, game):
    return lambda: client.get(f"/images/games/{game.universe_id}")


def refresh_icons(context):
    refresh_games(context)
    refresh_thumbnails(context)


def test_serves_a_game_icon_that_clients_may_cache(context, get_icon):
    refresh_icons(context)

    response = get_icon()

    assert response.headers["Content-Type"].startswith("image/")
    assert response.headers["Cache-Control"] == "public, max-age=86400"


@pytest.mark.parametrize("item_type", ["Asset", "Bundle"])
def test_serves_an_item_thumbnail(context, client, roblox, item_type):
    item = roblox.add_item(item_type=item_type)
    refresh_catalog(context)
    refresh_thumbnails(context)

    item_id = format_item_id(roblox_id=item.id, is_bundle=item_type == "Bundle")

    assert client.get(f"/images/items/{item_id}").status_code == 200


def test_downloads_an_image_once(context, roblox, get_icon):
    refresh_icons(context)

    assert get_icon().content == get_icon().content
    assert roblox.get_call_count("image") == 1


def test_an_unknown_id_causes_no_call_to_roblox(client, roblox):
    assert client.get("/images/games/5").json()["code"] == "image_not_found"
    assert not roblox.calls


def test_a_pending_icon_is_fetched_again(context, game, get_icon):
    game.thumbnail_state = "Pending"
    refresh_icons(context)
    assert get_icon().status_code == 404

    game.thumbnail_state = "Completed"
    refresh_icons(context)
    assert get_icon().status_code == 200


def test_a_url_is_looked_up_once_a_day(context, roblox, clock, game):
    refresh_icons(context)
    refresh_icons(context)
    clock.sleep(DAY_SECONDS)
    refresh_icons(context)

    assert roblox.get_call_count("game_icons") == 2


def test_a_blocked_icon_is_no_longer_served(context, clock, game, get_icon):
    refresh_icons(context)
    game.thumbnail_state = "Blocked"
    clock.sleep(DAY_SECONDS)

    refresh_icons(context)

    assert get_icon().status_code == 404


def test_a_failed_lookup_keeps_the_icon(context, roblox, clock, get_icon):
    refresh_icons(context)
    roblox.inject_fault("game_icons", Fault.SERVER_ERROR, count=None)
    clock.sleep(DAY_SECONDS)

    refresh_icons(context)

    assert get_icon().status_code == 200


def test_a_failed_download_is_not_cached(context, roblox, get_icon):
    refresh_icons(context)
    roblox.inject_fault("image", Fault.HTML, count=1)

    assert [get_icon().status_code, get_icon().status_code] == [503, 200]


def test_an_unwritable_cache_does_not_stop_the_response(context, settings, get_icon):
    refresh_icons(context)
    settings.image_cache_directory.symlink_to("missing-target")

    assert get_icon().status_code == 200


def test_an_unused_url_expires(context, clock, session, game):
    refresh_icons(context)

    delete_expired_rows(session=session, now=clock.get_now() + timedelta(days=36))

    assert session.exec(select(Thumbnail)).all() == []


def test_a_request_without_a_download_slot_times_out(context, game, monkeypatch):
    monkeypatch.setattr(service, "MAX_CONCURRENT_DOWNLOAD_COUNT", 0)
    monkeypatch.setattr(service, "QUEUE_TIMEOUT_SECONDS", 0.01)
    refresh_icons(context)

    with TestClient(create_app(context)) as client:
        response = client.get(f"/images/games/{game.universe_id}")

    assert response.json()["code"] == "image_unavailable"
