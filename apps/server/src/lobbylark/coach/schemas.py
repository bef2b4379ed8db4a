"""The request and response bodies of `POST /coach/picks`."""

from datetime import date
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, field_validator

from lobbylark.schemas import ApiModel, RobloxId

MAX_PICK_COUNT = 3

Score = Annotated[int, Field(ge=0, le=100)]


class Dimension(StrEnum):
    GRINDING = "grinding"
    TRADING = "trading"
    SOCIAL = "social"
    CREATIVE = "creative"


class DnaScores(ApiModel):
    grinding: Score
    trading: Score
    social: Score
    creative: Score

    def group_by_dimension(self) -> dict[Dimension, int]:
        return {Dimension(name): score for name, score in self}


class PicksRequest(ApiModel):
    scores: DnaScores
    universe_ids: list[RobloxId] = Field(min_length=1, max_length=MAX_PICK_COUNT)
    local_date: date
    idempotency_key: UUID = Field(
        description="A retry with the same key and the same games is not counted again."
    )

    @field_validator("universe_ids")
    @classmethod
    def reject_duplicate_ids(cls, universe_ids: list[str]) -> list[str]:
        if len(set(universe_ids)) != len(universe_ids):
            raise ValueError("universeIds contains a duplicate")
        return universe_ids


class PickReason(ApiModel):
    universe_id: str
    text: str
    is_model_generated: bool


class PicksResponse(ApiModel):
    reasons: list[PickReason]
    regen_count_today: int
    remaining_regeneration_count: int
