import pytest

from lobbylark.coach.model_output import find_output_violation


@pytest.mark.parametrize(
    ("text", "expected_rule"),
    [
        ("", "length"),
        ("a" * 161, "length"),
        ("It has 500 players.", "digit"),
        ("It has \N{FULLWIDTH DIGIT FIVE} worlds.", "digit"),
        ("It has \N{ARABIC-INDIC DIGIT FIVE} worlds.", "digit"),
        ("Millions love it.", "number_word"),
        ("See https://example.test for codes.", "link"),
        ("Codes are on example.test today.", "link"),
        ("Message @someone for codes.", "link"),
        ("<think>The user wants</think>", "markup"),
        ("Play it for free ROBUX!", "money"),
        ("You will earn more here.", "money"),
    ],
)
def test_names_the_broken_rule(text, expected_rule):
    assert find_output_violation(text=text, game_name="Pet Town") == expected_rule


def test_accepts_a_digit_in_the_game_name():
    text = "[🎃] 99 Lanterns suits your creative side."

    assert find_output_violation(text=text, game_name="[🎃] 99 Lanterns") is None


def test_numeric_game_name_does_not_hide_another_number():
    assert find_output_violation(text="9 has 999 players.", game_name="9") == "digit"


def test_refuses_a_link_in_the_game_name():
    assert find_output_violation(text="Try example.test", game_name="example.test") == "link"
