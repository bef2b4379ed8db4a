import pytest
from fastapi.testclient import TestClient

from dev.app import create_dev_app
from dev.clock import OffsetClock
from dev.data import StandInData
from dev.router import DevControls
from dev.sample.dataset import SampleDataset
from dev.sample.items import FIRST_ITEM_ID
from dev.smtp_sink import SmtpSink, serve_smtp_sink

ITEM_ID = "88000000001"
DAY_SECONDS = 24 * 60 * 60


@pytest.fixture
def clock():
    return OffsetClock()


@pytest.fixture
def smtp_sink():
    return SmtpSink()


@pytest.fixture
def setting_overrides(smtp_sink):
    with serve_smtp_sink(smtp_sink) as port:
        yield {
            "smtp_host": "127.0.0.1",
            "smtp_port": port,
            "smtp_security": "none",
            "smtp_sender": "sign-in@lobbylark.test",
        }


@pytest.fixture
def data(context, roblox):
    roblox.dataset = SampleDataset(game_count=3, item_count=2)
    return StandInData(
        context=context, dataset=roblox.dataset, has_history=False, starts_empty=False
    )


@pytest.fixture
def client(context, clock, smtp_sink, data):
    controls = DevControls(clock=clock, smtp_sink=smtp_sink, data=data, database_url=None)
    with TestClient(create_dev_app(context, controls)) as client:
        yield client


def get_price(client):
    return client.get(f"/catalog/{ITEM_ID}").json()["price"]


def get_trends(client):
    return [game["trend24h"] for game in client.get("/games").json()["games"]]


@pytest.mark.parametrize("price", [116, 0, None])
def test_set_price_reaches_the_api(client, price):
    client.put(f"/dev/items/{ITEM_ID}/price", json={"price": price})

    assert get_price(client) == price


def test_price_of_an_unknown_item_is_refused(client):
    assert client.put("/dev/items/1/price", json={"price": 1}).status_code == 404


def test_reset_restores_a_price(client):
    client.put(f"/dev/items/{ITEM_ID}/price", json={"price": 116})

    client.post("/dev/reset")

    assert get_price(client) == 100


def test_reset_deletes_installs(client):
    headers = {"Authorization": f"Bearer {client.post('/installs').json()['installToken']}"}

    client.post("/dev/reset")

    assert client.get("/referrals", headers=headers).status_code == 401


def test_reset_empties_a_server_that_started_empty(client, data):
    data.starts_empty = True
    client.post("/dev/refresh")

    client.post("/dev/reset")

    assert client.get("/games").json()["games"] == []


def test_reset_removes_samples_from_the_future(client):
    client.post("/dev/refresh")
    client.put("/dev/clock", json={"offsetSeconds": DAY_SECONDS})
    client.post("/dev/refresh")

    client.post("/dev/reset")

    assert get_trends(client) == [None, None, None]


def test_refresh_fills_the_history_up_to_a_moved_clock(client, data):
    data.has_history = True
    client.post("/dev/refresh")
    client.put("/dev/clock", json={"offsetSeconds": 5 * DAY_SECONDS})

    client.post("/dev/refresh")

    assert [trend is not None for trend in get_trends(client)] == [True, True, True]


def test_the_last_day_of_sample_prices_has_no_gap(client, data):
    data.has_history = True

    client.post("/dev/refresh")

    points = client.get(f"/catalog/{FIRST_ITEM_ID}").json()["recentPrices"]
    assert {point["price"] for point in points} == {100}


def test_failing_mode_spares_the_dev_routes(client):
    client.put("/dev/server-mode", json={"mode": "failing"})

    assert client.get("/games").status_code == 503
    assert client.get("/dev/state").json()["serverMode"] == "failing"


def test_code_from_the_sink_signs_in(client):
    client.post("/auth/codes", json={"email": "sam@example.com"})
    code = client.get("/dev/sign-in-code", params={"email": "Sam@Example.com"}).json()["code"]

    response = client.post("/auth/tokens", json={"email": "sam@example.com", "code": code})

    assert response.status_code == 200


def test_browser_preview_can_read_the_etag(client):
    response = client.get("/games", headers={"Origin": "http://localhost:8081"})

    assert response.headers["Access-Control-Expose-Headers"] == "ETag, Retry-After"


def test_dev_routes_are_not_in_openapi(app, context, clock, smtp_sink):
    controls = DevControls(clock=clock, smtp_sink=smtp_sink, data=None, database_url=None)

    dev_app = create_dev_app(context, controls).app

    assert dev_app.openapi()["paths"].keys() == app.openapi()["paths"].keys()
