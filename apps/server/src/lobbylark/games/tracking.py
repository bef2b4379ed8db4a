"""Games outside the charts that are refreshed because a user asked for them."""

from datetime import datetime, timedelta
from uuid import UUID

import limits
from sqlmodel import Session, col, delete, func, select, update

from lobbylark.context import Context
from lobbylark.database import upsert_rows
from lobbylark.errors import ConflictError, NotFoundError, ServiceUnavailableError
from lobbylark.games.models import Game, TrackedGame
from lobbylark.games.observations import Observation, store_observations
from lobbylark.images.models import ThumbnailKind
from lobbylark.images.thumbnails import update_thumbnail_urls
from lobbylark.roblox.client import RobloxClient
from lobbylark.roblox.errors import RobloxError

# With about 1,100 chart games, the details of this many more still fit one refresh cycle.
MAX_TRACKED_GAME_COUNT = 500
MAX_IDLE_DURATION = timedelta(days=30)
LOOKUP_LIMIT = limits.parse("20/day")
TRACKING_LOCK_KEY = (2002, 1)


class PlaceNotFoundError(NotFoundError):
    code = "place_not_found"

    def __init__(self, *, place_id: int) -> None:
        super().__init__(f"place_id={place_id} belongs to no available game")


class TrackingFullError(ConflictError):
    code = "tracking_full"

    def __init__(self) -> None:
        super().__init__(f"max_tracked_game_count={MAX_TRACKED_GAME_COUNT} is reached")


class RobloxUnavailableError(ServiceUnavailableError):
    code = "roblox_unavailable"

    def __init__(self, error: RobloxError) -> None:
        super().__init__(str(error))


def track_place(*, context: Context, session: Session, place_id: int, install_id: UUID) -> Game:
    """Return the game that owns `place_id`, which is ranked or tracked afterwards."""
    if game := find_refreshed_game(session=session, place_id=place_id):
        return game
    context.rate_limiter.count_request(
        limit=LOOKUP_LIMIT, scope="game_lookup", client_key=str(install_id)
    )
    # Each commit releases the connection and the lock before the next call to Roblox.
    session.commit()
    roblox = context.roblox.for_request_handler()
    observation = fetch_observation(roblox=roblox, place_id=place_id)
    game = start_tracking(session=session, observation=observation, now=context.clock.get_now())
    session.commit()
    # If this fails, the next refresh cycle fetches the icon.
    update_thumbnail_urls(
        context=context, roblox=roblox, kind=ThumbnailKind.GAME, target_ids=[game.universe_id]
    )
    return game


def find_refreshed_game(*, session: Session, place_id: int) -> Game | None:
    """Return the game with this root place if it is ranked or tracked already."""
    is_tracked = col(Game.universe_id).in_(select(TrackedGame.universe_id))
    statement = select(Game).where(
        Game.place_id == place_id, col(Game.rank).is_not(None) | is_tracked
    )
    return session.exec(statement).first()


def fetch_observation(*, roblox: RobloxClient, place_id: int) -> Observation:
    """`place_id` may be any place of the game, not only its root place."""
    try:
        universe_id = roblox.fetch_universe_id(place_id)
    except RobloxError as error:
        raise RobloxUnavailableError(error) from error
    if universe_id is None:
        raise PlaceNotFoundError(place_id=place_id)
    details = roblox.fetch_game_details([universe_id])
    if details.error:
        raise RobloxUnavailableError(details.error)
    if universe_id not in details.rows:
        raise PlaceNotFoundError(place_id=place_id)
    votes = roblox.fetch_game_votes([universe_id]).rows.get(universe_id)
    return Observation(details=details.rows[universe_id], votes=votes, is_ranked=False)


def start_tracking(*, session: Session, observation: Observation, now: datetime) -> Game:
    universe_id = observation.details.universe_id
    # The lock makes the count and the insert atomic across server processes.
    session.exec(select(func.pg_advisory_xact_lock(*TRACKING_LOCK_KEY))).one()
    if game := find_refreshed_game(session=session, place_id=observation.details.root_place_id):
        return game
    if session.exec(select(func.count()).select_from(TrackedGame)).one() >= MAX_TRACKED_GAME_COUNT:
        raise TrackingFullError
    store_observations(session=session, observations=[observation], now=now)
    row = {"universe_id": universe_id, "requested_at": now}
    upsert_rows(session=session, model=TrackedGame, rows=[row])
    return session.get_one(Game, universe_id)


def renew_tracking(*, session: Session, universe_id: int, now: datetime) -> bool:
    """Postpone the expiry of a tracked game, and return whether the game is tracked."""
    statement = update(TrackedGame).where(col(TrackedGame.universe_id) == universe_id)
    return session.exec(statement.values(requested_at=now)).rowcount > 0


def list_tracked_universe_ids(*, session: Session) -> list[int]:
    return list(
        session.exec(select(TrackedGame.universe_id).order_by(col(TrackedGame.universe_id)))
    )


def delete_idle_tracking(*, session: Session, now: datetime) -> None:
    session.exec(delete(TrackedGame).where(col(TrackedGame.requested_at) < now - MAX_IDLE_DURATION))
