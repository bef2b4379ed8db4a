"""The API's item IDs: an asset's number, or "bundle-<number>"."""

from typing import Annotated

from pydantic import StringConstraints

BUNDLE_PREFIX = "bundle-"
ITEM_ID_PATTERN = rf"(?:{BUNDLE_PREFIX})?[1-9][0-9]{{0,17}}"

ItemId = Annotated[str, StringConstraints(pattern=rf"^{ITEM_ID_PATTERN}$")]


def format_item_id(*, roblox_id: int, is_bundle: bool) -> str:
    return f"{BUNDLE_PREFIX}{roblox_id}" if is_bundle else str(roblox_id)


def is_bundle_id(item_id: str) -> bool:
    return item_id.startswith(BUNDLE_PREFIX)


def parse_roblox_id(item_id: str) -> int:
    return int(item_id.removeprefix(BUNDLE_PREFIX))
