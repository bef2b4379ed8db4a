"""Keeps the dev server's database in step with the stand-in and the clock."""

from dataclasses import dataclass, field
from threading import RLock

from sqlalchemy import text
from sqlmodel import Session, col, delete, func, select

from dev.roblox.records import Dataset
from dev.sample.dataset import SampleDataset
from dev.sample.history import fill_history_gaps
from lobbylark.accounts.models import Account, SignIn, SignInChallenge
from lobbylark.catalog.item_ids import is_bundle_id, parse_roblox_id
from lobbylark.catalog.jobs import refresh_catalog
from lobbylark.catalog.sales import MAX_SALES_ITEM_COUNT, get_due_items
from lobbylark.context import Context
from lobbylark.errors import NotFoundError
from lobbylark.games.jobs import refresh_games
from lobbylark.games.models import Game, GameSample, TrackedGame
from lobbylark.installs.models import Install
from lobbylark.metrics.jobs import backfill_hourly_metrics
from lobbylark.refresh.cycle import run_refresh_cycle
from lobbylark.refresh.lock import hold_refresh_lock
from lobbylark.refresh.versions import DataTopic, increment_data_version

# Their other rows follow by foreign key.
ROBLOX_TABLE_NAMES = (
    "game",
    "chart_entry",
    "catalog_item",
    "thumbnail",
    "metric_point",
    "metric_state",
    "related_figure_set",
    "source_status",
    "finished_cycle",
)


def delete_user_data(context: Context) -> None:
    """Delete what installs and accounts created; their other rows follow by foreign key."""
    with Session(context.engine) as session, session.begin():
        for model in (Install, SignIn, SignInChallenge, Account, TrackedGame):
            session.exec(delete(model))
        session.exec(delete(Game).where(col(Game.rank).is_(None)))


@dataclass(kw_only=True)
class StandInData:
    context: Context
    dataset: Dataset
    has_history: bool
    starts_empty: bool
    _lock: RLock = field(default_factory=RLock)

    def load_initial_data(self) -> None:
        if not self.starts_empty:
            self.refresh_data()

    def refresh_data(self) -> None:
        """Run a real refresh cycle, after filling in the sample history up to the clock's time."""
        with self._lock:
            if self._has_future_samples():
                self._clear_data()
            if self.has_history and isinstance(self.dataset, SampleDataset):
                with hold_refresh_lock(self.context.engine, should_wait=True):
                    self._fill_history(self.dataset)
            run_refresh_cycle(self.context)

    def set_item_price(self, item_id: str, price: int | None) -> None:
        key = ("Bundle" if is_bundle_id(item_id) else "Asset", parse_roblox_id(item_id))
        if key not in self.dataset.items:
            raise NotFoundError(f"The stand-in has no item_id={item_id}")
        with self._lock:
            self.dataset.price_overrides[key] = price
            self.refresh_data()

    def reset_data(self) -> None:
        """Rebuild the data if a set price or a moved clock has left rows in it."""
        with self._lock:
            if self.starts_empty or self.dataset.price_overrides or self._has_future_samples():
                self.dataset.clear_price_overrides()
                self._clear_data()
                self.load_initial_data()

    def _has_future_samples(self) -> bool:
        with Session(self.context.engine) as session:
            latest_time = session.scalar(select(func.max(GameSample.sampled_at)))
        return latest_time is not None and latest_time > self.context.clock.get_now()

    def _clear_data(self) -> None:
        with (
            hold_refresh_lock(self.context.engine, should_wait=True),
            Session(self.context.engine) as session,
            session.begin(),
        ):
            # TRUNCATE locks out readers, and can deadlock with a list that is being rebuilt.
            for table_name in ROBLOX_TABLE_NAMES:
                session.connection().execute(text(f"DELETE FROM {table_name}"))
            if self.starts_empty:
                for topic in DataTopic:
                    increment_data_version(session=session, topic=topic)

    def _fill_history(self, dataset: SampleDataset) -> None:
        context = self.context
        # History rows refer to games and items, which the real jobs create.
        refresh_games(context)
        # A cycle fetches only some sale histories, and the daily metrics need all of them.
        for _ in range(len(dataset.items) // MAX_SALES_ITEM_COUNT + 1):
            refresh_catalog(context)
            with Session(context.engine) as session:
                if not get_due_items(session=session, now=context.clock.get_now()):
                    break
        with Session(context.engine) as session, session.begin():
            if fill_history_gaps(session=session, dataset=dataset, now=context.clock.get_now()):
                # Without statistics, PostgreSQL plans the backfill as if the tables were empty.
                session.connection().execute(text("ANALYZE"))
                backfill_hourly_metrics(session=session)
