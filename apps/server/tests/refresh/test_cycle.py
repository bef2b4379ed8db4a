from datetime import timedelta

import pytest
from sqlmodel import Session

from lobbylark.refresh import cycle
from lobbylark.refresh.cycle import CycleStep, run_refresh_cycle, run_refresh_cycle_if_due
from lobbylark.refresh.lock import hold_refresh_lock
from lobbylark.refresh.versions import DataTopic, get_data_versions


@pytest.fixture
def run_times(monkeypatch):
    """The start time of each cycle, which here has a single recording step."""
    run_times = []
    step = CycleStep("recorder", lambda context: run_times.append(context.clock.get_now()))
    monkeypatch.setattr(cycle, "CYCLE_STEPS", [step])
    return run_times


def raise_unexpected_error(_context):
    raise RuntimeError("internal detail")


def test_healthy_cycle_reports_no_failing_source(games, context):
    assert run_refresh_cycle(context) == []


@pytest.mark.parametrize(("elapsed_minutes", "expected_run_count"), [(9, 1), (10, 2)])
def test_each_interval_has_one_cycle(run_times, context, elapsed_minutes, expected_run_count):
    run_refresh_cycle_if_due(context)
    context.clock.advance(timedelta(minutes=elapsed_minutes))

    run_refresh_cycle_if_due(context)

    assert len(run_times) == expected_run_count


def test_manual_cycle_runs_when_not_due(run_times, context):
    run_refresh_cycle_if_due(context)

    run_refresh_cycle(context)

    assert len(run_times) == 2


def test_scheduled_cycle_is_skipped_while_the_lock_is_held(run_times, context):
    with hold_refresh_lock(context.engine, should_wait=True):
        run_refresh_cycle_if_due(context)

    assert run_times == []


def test_failing_step_does_not_stop_the_next(run_times, context):
    cycle.CYCLE_STEPS.insert(0, CycleStep("broken", raise_unexpected_error))

    failing_sources = run_refresh_cycle(context)

    assert (failing_sources, len(run_times)) == (["broken"], 1)


def test_games_are_published_before_the_catalog_is_fetched(games, context, monkeypatch):
    search_catalog = context.roblox.search_catalog
    versions_at_search = []

    def record_versions(*arguments, **options):
        with Session(context.engine) as session:
            versions_at_search.append(get_data_versions(session=session))
        return search_catalog(*arguments, **options)

    monkeypatch.setattr(context.roblox, "search_catalog", record_versions)

    run_refresh_cycle(context)

    assert versions_at_search[0] == {DataTopic.GAMES: 1, DataTopic.METRICS: 1, DataTopic.CATALOG: 0}
