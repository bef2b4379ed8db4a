from collections.abc import Sequence
from datetime import datetime
from uuid import UUID, uuid5

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import Engine
from sqlmodel import Session, col, select

from lobbylark.coach import quota
from lobbylark.coach.reasons import ReasonGenerator
from lobbylark.coach.schemas import PicksRequest, PicksResponse
from lobbylark.errors import NotFoundError
from lobbylark.games.models import Game


class PickNotFoundError(NotFoundError):
    code = "pick_not_found"

    def __init__(self, *, universe_id: str) -> None:
        super().__init__(f"universeId={universe_id} matches no game")


def load_games(*, session: Session, universe_ids: Sequence[str]) -> list[Game]:
    statement = select(Game).where(col(Game.universe_id).in_(map(int, universe_ids)))
    game_by_id = {str(game.universe_id): game for game in session.exec(statement)}
    for universe_id in universe_ids:
        if universe_id not in game_by_id:
            raise PickNotFoundError(universe_id=universe_id)
    return [game_by_id[universe_id] for universe_id in universe_ids]


async def create_picks(
    *,
    engine: Engine,
    generator: ReasonGenerator,
    install_id: UUID,
    request: PicksRequest,
    now: datetime,
) -> PicksResponse:
    """Each database step has its own session, so that none is held while `generator` runs."""
    quota.validate_local_date(local_date=request.local_date, now=now)
    # The games are part of the ID, so that reusing a key for other games is a new request.
    request_id = uuid5(request.idempotency_key, ",".join(request.universe_ids))
    claim = quota.QuotaClaim(
        install_id=install_id, local_date=request.local_date, request_id=request_id
    )

    def load_games_within_quota() -> list[Game]:
        with Session(engine) as session:
            quota.check_quota(session=session, claim=claim)
            return load_games(session=session, universe_ids=request.universe_ids)

    def consume_quota() -> int:
        with Session(engine) as session, session.begin():
            return quota.consume_quota(session=session, claim=claim)

    games = await run_in_threadpool(load_games_within_quota)
    reasons = await generator.generate_reasons(
        games=games, scores=request.scores, seed=f"{install_id}:{request_id}"
    )
    # The request is counted last, so that one which fails does not count.
    regeneration_count = await run_in_threadpool(consume_quota)
    return PicksResponse(
        reasons=reasons,
        regen_count_today=regeneration_count,
        remaining_regeneration_count=quota.MAX_REGENERATION_COUNT - regeneration_count,
    )
