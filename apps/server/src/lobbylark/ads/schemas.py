from typing import Annotated

from pydantic import AfterValidator, Field

from lobbylark.games.genres import Genre
from lobbylark.operator_config.loader import require_unique_ids
from lobbylark.schemas import ApiModel


class SponsorCard(ApiModel):
    id: str = Field(pattern=r"^[a-z0-9_-]{1,48}$")
    sponsor_name: str = Field(min_length=1, max_length=24)
    title: str = Field(min_length=1, max_length=28)
    description: str = Field(min_length=1, max_length=60)
    link: str = Field(
        pattern=r"^(/|https://)[^\s/]\S*$", description="A route of the app, or an HTTPS URL"
    )


class ConfiguredCard(SponsorCard):
    genres: list[Genre] = Field(default_factory=list)


def require_untargeted_card(cards: list[ConfiguredCard]) -> list[ConfiguredCard]:
    if all(card.genres for card in cards):
        raise ValueError("at least one card must have no genres")
    return cards


class AdsFile(ApiModel):
    cards: Annotated[
        list[ConfiguredCard],
        AfterValidator(require_unique_ids),
        AfterValidator(require_untargeted_card),
    ]
