"""Reads an operator's TOML file into a validated model."""

import tomllib
from collections import Counter
from collections.abc import Sequence
from pathlib import Path
from typing import Protocol, TypeVar

from pydantic import BaseModel, ValidationError
from pydantic_core import ErrorDetails

ModelT = TypeVar("ModelT", bound=BaseModel)


class ConfigFileError(Exception):
    def __init__(self, *, path: Path, problems: Sequence[str]) -> None:
        super().__init__("\n".join(f"{path}: {problem}" for problem in problems))


def load_config_file(path: Path, model: type[ModelT]) -> ModelT:
    """Parse `path` as `model`. Keys are snake_case, and an unknown key is an error."""
    try:
        document = tomllib.loads(path.read_text(encoding="utf-8-sig"))
        return model.model_validate(document, extra="forbid", by_alias=False, by_name=True)
    except ValidationError as error:
        problems = [describe_problem(details) for details in error.errors()]
    except OSError as error:
        problems = [f"cannot be read: {error.strerror}"]
    except (UnicodeDecodeError, tomllib.TOMLDecodeError) as error:
        problems = [f"is not valid TOML: {error}"]
    raise ConfigFileError(path=path, problems=problems)


def describe_problem(details: ErrorDetails) -> str:
    """Return text such as `offers[2].goal: Input should be greater than 0`."""
    parts = (f"[{part}]" if isinstance(part, int) else f".{part}" for part in details["loc"])
    field_path = "".join(parts).removeprefix(".") or "top level"
    return f"{field_path}: {details['msg']}"


class Identified(Protocol):
    @property
    def id(self) -> str: ...


IdentifiedT = TypeVar("IdentifiedT", bound=Identified)


def require_unique_ids(entries: list[IdentifiedT]) -> list[IdentifiedT]:
    """An `AfterValidator` for a list of tables that each have an `id`."""
    for entry_id, entry_count in Counter(entry.id for entry in entries).items():
        if entry_count > 1:
            raise ValueError(f"id={entry_id} occurs {entry_count} times")
    return entries
