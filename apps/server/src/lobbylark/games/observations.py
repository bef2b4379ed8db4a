"""Stores what Roblox reported about games: their latest state and a history sample."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import ARRAY, BigInteger, any_, literal
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, delete

from lobbylark.database import upsert_rows
from lobbylark.games.genres import map_genre
from lobbylark.games.history import HOURLY_RETENTION, find_trend_baselines, roll_up_samples
from lobbylark.games.models import Game, GameSample, GameUpdate
from lobbylark.games.ranking import calculate_trend
from lobbylark.roblox.payloads import GameDetails, GameVotes

# Half of the refresh interval: a cycle that is run again replaces its samples.
MIN_SAMPLE_INTERVAL = timedelta(minutes=5)


@dataclass(frozen=True, kw_only=True)
class Observation:
    details: GameDetails
    votes: GameVotes | None
    is_ranked: bool


def store_observations(
    *, session: Session, observations: Sequence[Observation], now: datetime
) -> None:
    if not observations:
        return
    # Whole seconds keep the responses short.
    sampled_at = now.replace(microsecond=0)
    store_games(session=session, observations=observations, fetched_at=sampled_at)
    store_samples(session=session, observations=observations, sampled_at=sampled_at)
    store_updates(session=session, observations=observations, now=now)


def store_games(
    *, session: Session, observations: Sequence[Observation], fetched_at: datetime
) -> None:
    baselines = find_trend_baselines(session=session, now=fetched_at)
    rows_with_votes, rows_without_votes = [], []
    for observation in observations:
        details, votes = observation.details, observation.votes
        row = build_game_row(details, baselines.get(details.universe_id), fetched_at)
        if votes:
            rows_with_votes.append(row | votes.model_dump(include={"up_votes", "down_votes"}))
        else:
            rows_without_votes.append(row)
    # A row without vote columns leaves the stored votes unchanged.
    for rows in (rows_with_votes, rows_without_votes):
        upsert_rows(session=session, model=Game, rows=rows)


def build_game_row(
    details: GameDetails, baseline_playing: int | None, fetched_at: datetime
) -> dict[str, object]:
    return {
        "universe_id": details.universe_id,
        "place_id": details.root_place_id,
        "name": details.name,
        "genre": map_genre(genre_l1=details.genre_l1, genre_l2=details.genre_l2),
        "roblox_genre": details.genre_l1,
        "roblox_subgenre": details.genre_l2,
        "playing": details.playing,
        "visits": details.visits,
        "favorites": details.favorited_count,
        "trend_24h": calculate_trend(playing=details.playing, baseline_playing=baseline_playing),
        "fetched_at": fetched_at,
    }


def store_samples(
    *, session: Session, observations: Sequence[Observation], sampled_at: datetime
) -> None:
    universe_ids = [observation.details.universe_id for observation in observations]
    replaced_since = sampled_at - MIN_SAMPLE_INTERVAL
    session.exec(
        delete(GameSample)
        .where(col(GameSample.sampled_at).between(replaced_since, sampled_at))
        .where(col(GameSample.universe_id) == any_(literal(universe_ids, ARRAY(BigInteger))))
    )
    rows = [build_sample_row(observation, sampled_at) for observation in observations]
    upsert_rows(session=session, model=GameSample, rows=rows)
    roll_up_samples(session=session, since=replaced_since, universe_ids=universe_ids)


def build_sample_row(observation: Observation, sampled_at: datetime) -> dict[str, object]:
    details, votes = observation.details, observation.votes
    return {
        "universe_id": details.universe_id,
        "sampled_at": sampled_at,
        "playing": details.playing,
        "visits": details.visits,
        "up_votes": votes.up_votes if votes else None,
        "down_votes": votes.down_votes if votes else None,
        "is_ranked": observation.is_ranked,
    }


def store_updates(*, session: Session, observations: Sequence[Observation], now: datetime) -> None:
    rows = [
        {"universe_id": observation.details.universe_id, "updated_at": observation.details.updated}
        for observation in observations
        if observation.details.updated >= now - HOURLY_RETENTION
    ]
    if rows:
        session.connection().execute(insert(GameUpdate).on_conflict_do_nothing(), rows)
