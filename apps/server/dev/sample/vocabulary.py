"""Reads the word lists from which sample names are composed."""

import tomllib
from collections.abc import Sequence
from pathlib import Path
from typing import Any, TypeVar

FirstT = TypeVar("FirstT")
SecondT = TypeVar("SecondT")


def load_vocabulary(file_name: str) -> dict[str, Any]:
    return tomllib.loads(Path(__file__).with_name(file_name).read_text(encoding="utf-8"))


def get_combination(
    index: int, first: Sequence[FirstT], second: Sequence[SecondT]
) -> tuple[FirstT, SecondT, str]:
    """Return a pair and a name suffix that no other `index` has. The lengths must be coprime."""
    edition = index // (len(first) * len(second)) + 1
    suffix = f" {edition}" if edition > 1 else ""
    return first[index % len(first)], second[index % len(second)], suffix
