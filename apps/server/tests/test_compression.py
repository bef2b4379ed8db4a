import pytest

from dev.sample.dataset import SampleDataset
from dev.sample.items import FIRST_ITEM_ID
from lobbylark.app import LIST_PATHS
from lobbylark.catalog.jobs import refresh_catalog


@pytest.mark.parametrize("path", sorted(LIST_PATHS))
def test_a_route_that_skips_the_middleware_compresses_its_own_body(client, path):
    response = client.get(path, params={"kind": "limited"})

    assert response.headers["Content-Encoding"] == "gzip"


def test_a_detail_is_compressed(client, context, roblox):
    roblox.dataset = SampleDataset(game_count=1, item_count=2)
    refresh_catalog(context)

    response = client.get(f"/catalog/{FIRST_ITEM_ID + 1}")

    assert response.headers["Content-Encoding"] == "gzip"
