"""Fetches many IDs in batches, and keeps the batches that succeed."""

from collections.abc import Callable, Iterable, Mapping
from dataclasses import dataclass, field
from typing import Generic, TypeVar

from lobbylark.roblox.endpoints import Endpoint
from lobbylark.roblox.errors import RobloxError
from lobbylark.roblox.http import is_rate_limited

# Bounds the time that an endpoint which is down can take from a refresh cycle.
MAX_CONSECUTIVE_FAILURE_COUNT = 3

KeyT = TypeVar("KeyT")
RowT = TypeVar("RowT")


@dataclass
class BatchResult(Generic[KeyT, RowT]):
    """An ID in neither `rows` nor `failed_ids` is one for which Roblox has no usable row."""

    rows: dict[KeyT, RowT] = field(default_factory=dict)
    failed_ids: list[KeyT] = field(default_factory=list)
    error: RobloxError | None = None


def fetch_in_batches(
    endpoint: Endpoint,
    ids: Iterable[KeyT],
    fetch_batch: Callable[[list[KeyT]], Mapping[KeyT, RowT]],
) -> BatchResult[KeyT, RowT]:
    result: BatchResult[KeyT, RowT] = BatchResult()
    unique_ids = list(dict.fromkeys(ids))
    failure_count = 0
    for start_index in range(0, len(unique_ids), endpoint.batch_size):
        batch = unique_ids[start_index : start_index + endpoint.batch_size]
        try:
            rows = fetch_batch(batch)
        except RobloxError as error:
            result.error = error
            failure_count += 1
            if is_rate_limited(error) or failure_count == MAX_CONSECUTIVE_FAILURE_COUNT:
                result.failed_ids += unique_ids[start_index:]
                break
            result.failed_ids += batch
        else:
            result.rows.update({key: rows[key] for key in batch if key in rows})
            failure_count = 0
    return result
