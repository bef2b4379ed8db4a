"""The command-line options that choose the stand-in's data."""

from pathlib import Path
from typing import Annotated

import typer

from dev.roblox.recordings import load_recordings
from dev.roblox.records import Dataset
from dev.sample.dataset import SampleDataset

DEFAULT_GAME_COUNT = 300
DEFAULT_ITEM_COUNT = 200

GameCountOption = Annotated[int, typer.Option(min=1, help="The number of sample games.")]
ItemCountOption = Annotated[int, typer.Option(min=1, help="The number of sample items.")]
RecordingsOption = Annotated[
    Path | None,
    typer.Option(exists=True, file_okay=False, help="Replay this directory of recordings."),
]


def create_dataset(*, game_count: int, item_count: int, recordings: Path | None) -> Dataset:
    if recordings is not None:
        return load_recordings(recordings)
    return SampleDataset(game_count=game_count, item_count=item_count)
