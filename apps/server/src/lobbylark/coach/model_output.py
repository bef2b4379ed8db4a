"""The checks that a model's text must pass before a user sees it."""

import re
import unicodedata

from lobbylark.coach.reasons import MAX_REASON_LENGTH

LINK_PATTERN = re.compile(r"://|\w\.[a-z]{2,}|@\w", re.IGNORECASE)
MARKUP_PATTERN = re.compile(r"[<>{}`*#\n]")
NUMBER_WORD_PATTERN = re.compile(
    r"\b(two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|\w+teen|twenty|thirty|forty"
    r"|fifty|sixty|seventy|eighty|ninety|(dozen|hundred|thousand|million|billion)s?|percent)\b",
    re.IGNORECASE,
)
# Playing earns nothing, so any mention of currency or earning is refused.
MONEY_PATTERN = re.compile(r"bux|\$|\b(earn\w*|money|cash|payouts?)\b", re.IGNORECASE)


def find_output_violation(*, text: str, game_name: str) -> str | None:
    """Return the name of the first rule that `text` breaks, or `None`."""
    # NFKC folds look-alike forms, such as full-width letters, into those that the patterns match.
    text, game_name = (unicodedata.normalize("NFKC", each) for each in (text, game_name))
    # A name may contain a number. It is untrusted, so the other rules apply to it too.
    text_without_name = re.sub(rf"(?<!\w){re.escape(game_name)}(?!\w)", "", text, count=1)
    is_broken_by_rule = {
        "length": not 0 < len(text) <= MAX_REASON_LENGTH,
        "digit": any(character.isnumeric() for character in text_without_name),
        "number_word": NUMBER_WORD_PATTERN.search(text_without_name),
        "link": LINK_PATTERN.search(text),
        "markup": MARKUP_PATTERN.search(text),
        "money": MONEY_PATTERN.search(text),
    }
    return next((rule for rule, is_broken in is_broken_by_rule.items() if is_broken), None)
