"""Field types and row-by-row validation for Roblox's payloads, which can change without notice."""

import logging
import re
from collections.abc import Sequence
from typing import Annotated, TypeVar

from pydantic import AfterValidator, BaseModel, BeforeValidator, ConfigDict, Field, ValidationError
from pydantic.alias_generators import to_camel

from lobbylark.roblox.endpoints import Endpoint
from lobbylark.roblox.errors import RobloxError

logger = logging.getLogger(__name__)

# Larger values would overflow a BIGINT column once they are summed.
MAX_INTEGER = 10**18 - 1
UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")


def _remove_unstorable_characters(text: str) -> str:
    """PostgreSQL's text type holds neither NUL nor an unpaired surrogate."""
    return UNSTORABLE_CHARACTERS.sub("", text)


Id = Annotated[int, Field(gt=0, le=MAX_INTEGER)]
Count = Annotated[int, Field(ge=0, le=MAX_INTEGER)]
Amount = Annotated[float, Field(ge=0, le=MAX_INTEGER)]
Text = Annotated[str, AfterValidator(_remove_unstorable_characters)]
# Roblox sends an unset label as "", as null, or not at all.
OptionalText = Annotated[Text | None, BeforeValidator(lambda value: value or None)]
CollectibleItemId = Annotated[str, Field(pattern=r"^[0-9a-fA-F-]{36}$")]


class Payload(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, allow_inf_nan=False, frozen=True
    )


PayloadT = TypeVar("PayloadT", bound=BaseModel)


def parse_body(endpoint: Endpoint, model: type[PayloadT], body: object) -> PayloadT:
    try:
        return model.model_validate(body)
    except ValidationError as error:
        raise RobloxError(endpoint.name, f"returned an invalid {model.__name__}") from error


def parse_rows(endpoint: Endpoint, model: type[PayloadT], rows: Sequence[object]) -> list[PayloadT]:
    """Drop each invalid row. Raise if all are invalid, which means that the format has changed."""
    valid_rows = []
    for row in rows:
        try:
            valid_rows.append(model.model_validate(row))
        except ValidationError as error:
            field_path = error.errors()[0]["loc"]
            logger.warning("Dropped a row of endpoint=%s for field=%s", endpoint.name, field_path)
    if rows and not valid_rows:
        raise RobloxError(endpoint.name, f"returned no valid {model.__name__}")
    return valid_rows
