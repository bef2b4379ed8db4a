"""The default generator: one sentence links the player to the game, and one states a fact."""

from collections.abc import Sequence
from random import Random

from lobbylark.coach import phrases
from lobbylark.coach.game_facts import list_game_facts
from lobbylark.coach.game_styles import PREDICATE_ALTERNATIVES, GameStyle, get_game_style
from lobbylark.coach.reasons import list_strong_dimensions
from lobbylark.coach.schemas import Dimension, DnaScores, PickReason
from lobbylark.games.models import Game


class PhraseSelector:
    """Selects at random, and avoids repeating itself within one response."""

    def __init__(self, seed: str) -> None:
        self._random = Random(seed)
        self._used_phrases: set[str] = set()

    def select_phrase(self, *groups: Sequence[str]) -> str:
        """Select from the first of the least used `groups`, preferring an unused phrase."""
        group = min(groups, key=lambda group: len(self._used_phrases.intersection(group)))
        unused_phrases = [phrase for phrase in group if phrase not in self._used_phrases]
        phrase = self._random.choice(unused_phrases or group)
        self._used_phrases.add(phrase)
        return phrase


def compose_opening(
    *, style: GameStyle, strong_dimensions: Sequence[Dimension], selector: PhraseSelector
) -> str:
    predicate = selector.select_phrase((style.predicate, *PREDICATE_ALTERNATIVES.get(style, ())))
    game_clause = f"this {style.noun} {predicate}"
    if not strong_dimensions:
        return selector.select_phrase(phrases.ALL_ROUNDER_OPENINGS).format(game=game_clause)

    strongest = strong_dimensions[0]
    suited = next((each for each in strong_dimensions if each in style.dimensions), None)
    openings: Sequence[str]
    if suited is strongest:
        openings = phrases.STRONGEST_DIMENSION_OPENINGS[strongest]
    elif suited is None:
        openings = phrases.CONTRAST_OPENINGS
    else:
        openings = phrases.SECOND_DIMENSION_OPENINGS
    return selector.select_phrase(openings).format(game=game_clause, trait=suited or strongest)


def compose_fact_sentence(*, game: Game, selector: PhraseSelector) -> str:
    groups = [phrases.FACT_SENTENCES[fact] for fact in list_game_facts(game)]
    return selector.select_phrase(*(groups or [phrases.TIP_SENTENCES]))


class TemplateReasonGenerator:
    async def generate_reasons(
        self, *, games: Sequence[Game], scores: DnaScores, seed: str
    ) -> list[PickReason]:
        selector = PhraseSelector(seed)
        strong_dimensions = list_strong_dimensions(scores)
        reasons = []
        for game in games:
            opening = compose_opening(
                style=get_game_style(game), strong_dimensions=strong_dimensions, selector=selector
            )
            text = f"{opening} {compose_fact_sentence(game=game, selector=selector)}"
            reasons.append(
                PickReason(universe_id=str(game.universe_id), text=text, is_model_generated=False)
            )
        return reasons
