import httpx
import pytest

from lobbylark.roblox.errors import RobloxError
from lobbylark.roblox.http import MAX_IMAGE_BYTES

CDN_URL = "https://tr.rbxcdn.com/180DAY-Game-7/256/256/Image/Png/noFilter"


def test_game_icon_downloads(roblox, roblox_client):
    roblox.add_game(universe_id=7)

    image = roblox_client.download_image(roblox_client.fetch_game_icon_urls([7]).rows[7])

    assert (image.media_type, image.content[:4]) == ("image/png", b"\x89PNG")


def test_pending_thumbnail_has_no_url(roblox, roblox_client):
    roblox.add_game(universe_id=7, thumbnail_state="Pending")

    result = roblox_client.fetch_game_icon_urls([7])

    assert (result.rows, result.error) == ({}, None)


def test_asset_and_bundle_with_one_id_have_separate_thumbnails(roblox, roblox_client):
    roblox.add_item(id=7, item_type="Asset")
    roblox.add_item(id=7, item_type="Bundle")

    asset_url = roblox_client.fetch_asset_thumbnail_urls([7]).rows[7]
    bundle_url = roblox_client.fetch_bundle_thumbnail_urls([7]).rows[7]

    assert asset_url != bundle_url


@pytest.mark.parametrize(
    "image_url",
    [
        "https://example.test/a.png",
        "http://tr.rbxcdn.com/a.png",
        "https://tr.rbxcdn.com:8443/a.png",
        "https://tr.rbxcdn.com.example.test/a.png",
        "https://tr.rbxcdn.com@example.test/a.png",
        "https://tr.rbxcdn.com:port/a.png",
        "",
    ],
)
def test_url_outside_the_cdn_is_refused_without_a_request(create_client, image_url):
    requests = []

    with pytest.raises(RobloxError, match="refused"):
        create_client(requests.append).download_image(image_url)

    assert requests == []


@pytest.mark.parametrize("setting_overrides", [{"roblox_base_url": "http://stand-in.test:81"}])
@pytest.mark.parametrize("origin", ["https://tr.rbxcdn.com", "http://stand-in.test:81"])
def test_base_url_serves_images(roblox, roblox_client, origin):
    roblox.add_game(universe_id=7)

    roblox_client.download_image(f"{origin}/180DAY-Game-7/a")

    assert roblox.calls[0].request.url == "http://stand-in.test:81/180DAY-Game-7/a"


def test_redirect_is_not_followed(create_client):
    client = create_client(lambda _: httpx.Response(302, headers={"location": CDN_URL}))

    with pytest.raises(RobloxError, match="status_code=302"):
        client.download_image(CDN_URL)


def test_oversized_image_is_refused(create_client):
    client = create_client(lambda _: httpx.Response(200, content=bytes(MAX_IMAGE_BYTES + 1)))

    with pytest.raises(RobloxError, match="max_bytes"):
        client.download_image(CDN_URL)


def test_html_is_not_an_image(create_client):
    client = create_client(lambda _: httpx.Response(200, html="<p>Maintenance</p>"))

    with pytest.raises(RobloxError, match="text/html"):
        client.download_image(CDN_URL)


def test_body_that_trickles_in_times_out(create_client, clock):
    def send_slowly():
        while True:
            clock.sleep(1)
            yield b"x"

    client = create_client(lambda _: httpx.Response(200, content=send_slowly()))

    with pytest.raises(RobloxError, match="ReadTimeout"):
        client.download_image(CDN_URL)
