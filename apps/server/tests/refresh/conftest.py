import pytest

from tests.refresh.support import add_roblox_records


@pytest.fixture
def games(roblox, clock):
    """The stand-in's games. It also has an item for every catalog endpoint."""
    return add_roblox_records(roblox, clock)
