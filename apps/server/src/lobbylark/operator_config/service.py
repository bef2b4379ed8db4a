"""Loads the files behind `GET /config`, and checks the rules that span their entries."""

from pathlib import Path
from typing import Annotated

from pydantic import AfterValidator, BaseModel

from lobbylark.operator_config.loader import load_config_file, require_unique_ids
from lobbylark.operator_config.schemas import (
    Achievement,
    CreatorConfig,
    Mission,
    MissionId,
    Offer,
    OperatorConfig,
)

ISO_WEEKDAYS = range(1, 8)


def require_every_mission(missions: list[Mission]) -> list[Mission]:
    missing_ids = set(MissionId) - {mission.id for mission in missions}
    if missing_ids:
        raise ValueError(f"no mission has id={min(missing_ids)}")
    return missions


def require_offer_on_every_weekday(offers: list[Offer]) -> list[Offer]:
    for weekday in ISO_WEEKDAYS:
        if not any(weekday in offer.weekdays for offer in offers):
            raise ValueError(f"no offer has {weekday} in weekdays")
    return offers


class MissionsFile(BaseModel):
    missions: Annotated[
        list[Mission], AfterValidator(require_unique_ids), AfterValidator(require_every_mission)
    ]


class OffersFile(BaseModel):
    offers: Annotated[
        list[Offer],
        AfterValidator(require_unique_ids),
        AfterValidator(require_offer_on_every_weekday),
    ]


class AchievementsFile(BaseModel):
    achievements: Annotated[list[Achievement], AfterValidator(require_unique_ids)]


def load_creator_config(config_directory: Path) -> CreatorConfig:
    return load_config_file(config_directory / "creator.toml", CreatorConfig)


def load_operator_config(config_directory: Path) -> OperatorConfig:
    missions_file = load_config_file(config_directory / "missions.toml", MissionsFile)
    offers_file = load_config_file(config_directory / "offers.toml", OffersFile)
    achievements_file = load_config_file(config_directory / "achievements.toml", AchievementsFile)
    return OperatorConfig(
        missions=missions_file.missions,
        offers=offers_file.offers,
        achievements=achievements_file.achievements,
        creator=load_creator_config(config_directory),
    )
