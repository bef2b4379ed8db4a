import shutil

import pytest
from fastapi.testclient import TestClient

from lobbylark.metrics.jobs import refresh_published_metrics
from lobbylark.metrics.published_figures import load_published_figures
from lobbylark.operator_config.loader import ConfigFileError
from lobbylark.settings import SERVER_DIRECTORY
from tests.metrics.support import get_metric


@pytest.fixture
def config_directory(tmp_path):
    return shutil.copytree(SERVER_DIRECTORY / "config", tmp_path / "config")


@pytest.fixture
def setting_overrides(config_directory):
    return {"config_directory": config_directory}


def format_fee(*, quarter, value=100, checked_date="2026-12-01"):
    return f"""
    [[developer_exchange_fees_usd]]
    quarter = "{quarter}"
    value = {value}
    checked_date = {checked_date}
    source = "Report for {quarter}"
    """


def write_fees(config_directory, *fees):
    content = 'devex_rate_source = "Documentation"\n' + "".join(fees)
    (config_directory / "published_figures.toml").write_text(content)


def test_payouts_show_the_latest_quarter_with_its_source(config_directory, context, client):
    fees = [format_fee(quarter="2026-Q2", value=90), format_fee(quarter="2026-Q1", value=100)]
    write_fees(config_directory, *fees)

    refresh_published_metrics(context)

    metric = get_metric(client, "creator_payouts")
    assert (metric["value"], metric["changePct"]) == (90, -10)
    assert metric["periodStartedAt"] == "2026-04-01T00:00:00Z"
    assert metric["source"] == "Report for 2026-Q2, read December 1, 2026"


def test_missing_quarter_is_a_gap_without_a_change(config_directory, context, client):
    write_fees(config_directory, format_fee(quarter="2025-Q4"), format_fee(quarter="2026-Q2"))

    refresh_published_metrics(context)

    metric = get_metric(client, "creator_payouts")
    assert (metric["spark"][-3:], metric["changePct"]) == ([100, None, 100], None)


def test_daily_history_changes_on_the_checked_date(config_directory, context, client):
    new_fee = format_fee(quarter="2026-Q3", value=120, checked_date="2027-01-09")
    write_fees(config_directory, format_fee(quarter="2026-Q2"), new_fee)

    refresh_published_metrics(context)

    history = get_metric(client, "creator_payouts")["history"]
    assert [point["value"] for point in history[-3:]] == [100, 120, 120]


def test_cash_out_rate_follows_the_dated_standard_rates(context, client):
    refresh_published_metrics(context)

    history = get_metric(client, "cash_out_rate")["longHistory"]

    rates = {point["at"][:7]: point["value"] for point in history}
    assert (rates["2025-08"], rates["2025-09"], rates["2027-01"]) == (0.0035, 0.0038, 0.0038)


@pytest.mark.parametrize(
    ("fees", "expected_problem"),
    [
        ([format_fee(quarter="2026-Q5")], r"\[0\].quarter"),
        ([format_fee(quarter="2026-Q1", value=-1)], r"\[0\].value"),
        ([format_fee(quarter="2026-Q1", value="inf")], r"\[0\].value"),
        ([format_fee(quarter="2026-Q4")], "is before 2026-Q4 ended"),
        ([format_fee(quarter="2026-Q1")] * 2, "quarter=2026-Q1 occurs more than once"),
    ],
)
def test_invalid_entry_is_named(config_directory, fees, expected_problem):
    write_fees(config_directory, *fees)

    with pytest.raises(ConfigFileError, match=expected_problem):
        load_published_figures(config_directory)


def test_invalid_file_stops_the_server_at_start_up(config_directory, app):
    write_fees(config_directory)

    with pytest.raises(ConfigFileError), TestClient(app):
        pass
