import threading
import uuid

import pytest

from tests.coach.model_stand_in import ModelStandIn
from tests.coach.support import build_scores
from tests.games.factories import build_game


@pytest.fixture
def model_stand_in():
    with ModelStandIn() as server:
        threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.is_responding.set()
        server.shutdown()


@pytest.fixture
def request_picks(client, session):
    """Store games 1 to 4, and return a function that requests picks as one install."""
    session.add_all(build_game(universe_id=universe_id) for universe_id in range(1, 5))
    session.commit()
    default_token = client.post("/installs").json()["installToken"]

    def request_picks(*, token=default_token, **overrides):
        body = {
            "scores": build_scores(grinding=100).model_dump(),
            "universeIds": ["1", "2", "3"],
            "localDate": "2027-01-10",
            "idempotencyKey": str(uuid.uuid4()),
        }
        headers = {"Authorization": f"Bearer {token}"}
        return client.post("/coach/picks", json=body | overrides, headers=headers)

    return request_picks
