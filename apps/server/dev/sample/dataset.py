"""The stand-in's sample data. The same sizes and time always give the same records."""

from datetime import datetime

from dev.roblox.records import Dataset
from dev.sample.games import create_sample_games
from dev.sample.items import create_sample_items


class SampleDataset(Dataset):
    def __init__(self, *, game_count: int, item_count: int) -> None:
        super().__init__()
        self.sample_games = create_sample_games(game_count)
        self.sample_items = create_sample_items(item_count)
        self.games = {game.record.universe_id: game.record for game in self.sample_games}
        self.items = {(i.record.item_type, i.record.id): i.record for i in self.sample_items}
        self._minute: datetime | None = None

    def update_records(self, now: datetime) -> None:
        minute = now.replace(second=0, microsecond=0)
        if minute != self._minute:
            self._update_counters(minute)
        super().update_records(now)

    def _update_counters(self, minute: datetime) -> None:
        is_new_day = self._minute is None or self._minute.date() != minute.date()
        self._minute = minute
        for game in self.sample_games:
            game.update_record(minute)
        for item in self.sample_items:
            item.update_record(minute)
            if is_new_day:
                item.update_sales(minute.date())
