"""The parts of `GET /config`. The operator's files use the same models."""

from datetime import date
from enum import StrEnum
from typing import Annotated, Self

from pydantic import AfterValidator, Field, StringConstraints, computed_field, model_validator

from lobbylark.operator_config.loader import require_unique_ids
from lobbylark.schemas import ApiModel

Identifier = Annotated[str, StringConstraints(pattern=r"^[a-z0-9][a-z0-9_-]{0,47}$")]
Title = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=48)]
Description = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=240)]
Goal = Annotated[int, Field(strict=True, ge=1, le=1_000_000)]
IsoWeekday = Annotated[int, Field(strict=True, ge=1, le=7)]


class MissionId(StrEnum):
    CHECKIN = "checkin"
    OFFER = "offer"
    INVITE = "invite"
    SCOUT = "scout"
    COACH = "coach"
    SHARE = "share"
    LOG = "log"


class Mission(ApiModel):
    id: MissionId
    title: Title
    description: Description
    coins: int = Field(strict=True, ge=1, le=1000)


class Offer(ApiModel):
    id: Identifier
    title: Title
    description: Description
    task_key: Identifier
    goal: Goal
    weekdays: list[IsoWeekday] = Field(min_length=1, description="1 is Monday and 7 is Sunday")


class AchievementCategory(StrEnum):
    EXPLORE = "explore"
    COACH = "coach"
    MISSIONS = "missions"
    SOCIAL = "social"
    CREATOR = "creator"
    STATS = "stats"


class AchievementTier(StrEnum):
    BRONZE = "Bronze"
    SILVER = "Silver"
    GOLD = "Gold"
    PLATINUM = "Platinum"


XP_BY_TIER = {
    AchievementTier.BRONZE: 10,
    AchievementTier.SILVER: 25,
    AchievementTier.GOLD: 50,
    AchievementTier.PLATINUM: 100,
}


class Achievement(ApiModel):
    id: Identifier
    category: AchievementCategory
    tier: AchievementTier
    title: Title
    description: Description
    progress_metric_key: Identifier
    goal: Goal

    @computed_field  # type: ignore[prop-decorator]  # mypy has no support for decorated properties.
    @property
    def xp(self) -> int:
        return XP_BY_TIER[self.tier]


class DevexRate(ApiModel):
    id: Identifier
    label: Title
    description: Description
    usd_per_robux: float = Field(gt=0, lt=1)
    start_date: date | None = None
    end_date: date | None = Field(default=None, description="The first date without this rate")
    is_standard: bool = False

    @model_validator(mode="after")
    def require_ordered_dates(self) -> Self:
        if self.start_date and self.end_date and self.end_date <= self.start_date:
            raise ValueError(f"end_date={self.end_date} is not after start_date={self.start_date}")
        return self


def require_one_current_standard_rate(rates: list[DevexRate]) -> list[DevexRate]:
    rate_count = sum(rate.is_standard and rate.end_date is None for rate in rates)
    if rate_count != 1:
        raise ValueError(f"expected 1 rate with is_standard and no end_date, found {rate_count}")
    return rates


class CashOutStep(ApiModel):
    id: Identifier
    title: Title
    description: Description


class CreatorConfig(ApiModel):
    devex_rates: Annotated[
        list[DevexRate],
        AfterValidator(require_unique_ids),
        AfterValidator(require_one_current_standard_rate),
    ]
    cash_out_steps: Annotated[
        list[CashOutStep], Field(min_length=1), AfterValidator(require_unique_ids)
    ]


class OperatorConfig(ApiModel):
    missions: list[Mission]
    offers: list[Offer]
    achievements: list[Achievement]
    creator: CreatorConfig
