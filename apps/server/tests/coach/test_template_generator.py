from itertools import chain, product

import pytest

from lobbylark.coach import phrases
from lobbylark.coach.game_facts import GameFact
from lobbylark.coach.game_styles import (
    PREDICATE_ALTERNATIVES,
    STYLE_BY_GENRE,
    STYLE_BY_ROBLOX_GENRE,
)
from lobbylark.coach.model_output import find_output_violation
from lobbylark.coach.schemas import MAX_PICK_COUNT, Dimension
from lobbylark.coach.template_generator import TemplateReasonGenerator
from lobbylark.games.genres import Genre
from tests.coach.support import build_scores, generate_reasons
from tests.games.factories import build_game

OPENING_GROUPS = [
    *phrases.STRONGEST_DIMENSION_OPENINGS.values(),
    phrases.SECOND_DIMENSION_OPENINGS,
    phrases.CONTRAST_OPENINGS,
    phrases.ALL_ROUNDER_OPENINGS,
]
SENTENCE_GROUPS = [*phrases.FACT_SENTENCES.values(), phrases.TIP_SENTENCES]


def build_tycoon(**overrides):
    return build_game(genre=Genre.TYCOON, **overrides)


def generate_texts(games, **arguments):
    reasons = generate_reasons(TemplateReasonGenerator(), games=games, **arguments)
    return [reason.text for reason in reasons]


@pytest.mark.parametrize(
    ("scores", "expected_openings", "trait"),
    [
        ({"social": 80}, phrases.STRONGEST_DIMENSION_OPENINGS[Dimension.SOCIAL], None),
        ({"grinding": 80, "trading": 70}, phrases.SECOND_DIMENSION_OPENINGS, "trading"),
        ({"grinding": 80}, phrases.CONTRAST_OPENINGS, "grinding"),
        ({"grinding": 10}, phrases.ALL_ROUNDER_OPENINGS, None),
    ],
    ids=["strongest_dimension", "second_dimension", "no_strong_dimension", "all_rounder"],
)
def test_opening_states_how_the_game_suits_the_player(scores, expected_openings, trait):
    pet_game = build_game(roblox_subgenre="Pet Care")
    clause = "this pet game gives you pets to raise"

    [text] = generate_texts([pet_game], scores=build_scores(**scores))

    assert text.startswith(
        tuple(opening.format(game=clause, trait=trait) for opening in expected_openings)
    )


def test_describes_the_roblox_subgenre():
    [text] = generate_texts([build_game(genre=Genre.OTHER, roblox_subgenre="Dress Up")])

    assert "this dress-up game is all about your style" in text


def test_ends_with_the_most_notable_fact():
    [text] = generate_texts([build_tycoon(trend_24h=60, playing=9_000)])

    assert text.endswith(phrases.FACT_SENTENCES[GameFact.SURGING])


def test_game_without_a_notable_fact_ends_with_a_tip():
    [text] = generate_texts([build_tycoon(trend_24h=-30, playing=900, up_votes=None, rank=None)])

    assert text.endswith(phrases.TIP_SENTENCES)


def test_three_identical_games_share_no_sentence():
    texts = generate_texts([build_tycoon()] * 3)

    assert len({sentence for text in texts for sentence in text.split(". ")}) == 6


def test_wording_varies_with_the_seed():
    texts = {generate_texts([build_tycoon()], seed=str(seed))[0] for seed in range(20)}

    assert len(texts) >= 8


def test_every_group_has_a_phrase_for_each_pick():
    assert min(len(group) for group in OPENING_GROUPS + SENTENCE_GROUPS) >= MAX_PICK_COUNT


def test_every_possible_reason_passes_the_model_output_checks():
    styles = [*STYLE_BY_GENRE.values(), *STYLE_BY_ROBLOX_GENRE.values()]
    clauses = [
        f"this {style.noun} {predicate}"
        for style in styles
        for predicate in (style.predicate, *PREDICATE_ALTERNATIVES.get(style, ()))
    ]
    all_sentences = list(chain(*SENTENCE_GROUPS))
    # Only the length rule spans both sentences, so each opening is paired with the longest.
    openings = [
        opening.format(game=clause, trait="grinding")
        for opening, clause in product(chain(*OPENING_GROUPS), clauses)
    ]
    texts = [f"{opening} {max(all_sentences, key=len)}" for opening in openings] + all_sentences

    assert [text for text in texts if find_output_violation(text=text, game_name="Game")] == []
