from datetime import timedelta

import pytest
from sqlmodel import Session

from lobbylark.games.jobs import delete_expired_rows, refresh_games
from lobbylark.games.service import build_game_list


@pytest.fixture
def run_refresh(context, clock):
    """Advance the clock by `delay`, then run the games steps of one cycle."""

    def run(delay=timedelta(minutes=10)):
        clock.sleep(delay.total_seconds())
        refresh_games(context)
        with Session(context.engine) as session, session.begin():
            delete_expired_rows(session=session, now=clock.get_now())

    return run


@pytest.fixture
def list_ranked_games(engine):
    def list_games():
        with Session(engine) as session:
            return build_game_list(session=session).games

    return list_games


@pytest.fixture
def get_detail(client):
    return lambda game: client.get(f"/games/{game.universe_id}").json()
