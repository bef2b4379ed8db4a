from collections.abc import Sequence
from datetime import datetime

from lobbylark.ads.schemas import ConfiguredCard
from lobbylark.games.genres import Genre

ROTATION_INTERVAL_SECONDS = 3600


def choose_card(
    *, cards: Sequence[ConfiguredCard], genre: Genre | None, now: datetime
) -> ConfiguredCard:
    """Rotate by the time alone, so that nothing about the caller has to be remembered."""
    eligible_cards = [card for card in cards if not card.genres or genre in card.genres]
    rotation_index = int(now.timestamp()) // ROTATION_INTERVAL_SECONDS
    return eligible_cards[rotation_index % len(eligible_cards)]
