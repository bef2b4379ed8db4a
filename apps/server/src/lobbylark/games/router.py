from typing import Annotated

from fastapi import APIRouter, Path, Request, Response

from lobbylark.dependencies import AppContext, CurrentTime, DatabaseSession, limit_client_rate
from lobbylark.games import service, tracking
from lobbylark.games.schemas import GameDetail, GameList, TrackGameRequest
from lobbylark.installs.dependencies import CurrentInstall
from lobbylark.refresh.list_cache import NOT_MODIFIED_RESPONSES, CachedList
from lobbylark.refresh.versions import DataTopic
from lobbylark.schemas import RobloxId

GAME_LIST = CachedList(topic=DataTopic.GAMES, build_body=service.build_game_list)

router = APIRouter(tags=["games"])


@router.get("/games", response_model=GameList, responses=NOT_MODIFIED_RESPONSES)
async def list_games(request: Request) -> Response:
    return await GAME_LIST.create_response(request)


@router.get("/games/{universeId}")
def get_game(
    universe_id: Annotated[RobloxId, Path(alias="universeId")],
    session: DatabaseSession,
    now: CurrentTime,
) -> GameDetail:
    game = service.load_game(session=session, universe_id=int(universe_id))
    return service.build_game_detail(session=session, game=game, now=now)


@router.post("/games/track", dependencies=[limit_client_rate(scope="track_game", rate="300/day")])
def track_game(
    body: TrackGameRequest,
    context: AppContext,
    session: DatabaseSession,
    install: CurrentInstall,
    now: CurrentTime,
) -> GameDetail:
    game = tracking.track_place(
        context=context, session=session, place_id=int(body.place_id), install_id=install.id
    )
    return service.build_game_detail(session=session, game=game, now=now)
