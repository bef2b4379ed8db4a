"""Generation and normalisation of referral codes."""

import secrets
import unicodedata

# No characters that resemble each other (0 O, 1 I L, 2 Z, 5 S, 8 B), and no A, E, I, O or U,
# so that a code does not spell a word.
CODE_ALPHABET = "34679CDFHJKMNPQRTWXY"
CODE_LENGTH = 8

# Control (tabs, line breaks), format (zero-width), dash and space characters.
IGNORED_UNICODE_CATEGORIES = frozenset({"Cc", "Cf", "Pd", "Zs"})


def generate_referral_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def normalize_referral_code(text: str) -> str:
    """Remove differences of case, character width, spaces and hyphens."""
    return "".join(
        character
        for character in unicodedata.normalize("NFKC", text).upper()
        if unicodedata.category(character) not in IGNORED_UNICODE_CATEGORIES
    )
