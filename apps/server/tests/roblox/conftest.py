import httpx
import pytest

from lobbylark.roblox.client import create_roblox_client


@pytest.fixture
def database_url():
    """The client uses no database, so none is created."""
    return "postgresql://localhost/unused"


@pytest.fixture
def create_client(settings, clock):
    """Create a client whose requests go to `handle_request`, for replies the stand-in lacks."""

    def create_client(handle_request):
        transport = httpx.MockTransport(handle_request)
        return create_roblox_client(settings=settings, clock=clock, transport=transport)

    return create_client
