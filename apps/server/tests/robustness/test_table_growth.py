from sqlmodel import func, select

from lobbylark.accounts.jobs import INACTIVE_ACCOUNT_LIFETIME
from lobbylark.database import TableModel
from lobbylark.refresh.cycle import EXPIRY_JOBS

# Only start-up and the refresh cycle add rows to these.
SERVER_WRITTEN_TABLE_NAMES = {
    "catalog_item",
    "chart_entry",
    "data_version",
    "finished_cycle",
    "metric_point",
    "metric_state",
    "price_index_member",
    "related_figure_set",
    "secret_fingerprint",
    "source_status",
}


def count_rows_by_table(session):
    return {
        table.name: session.scalar(select(func.count()).select_from(table))
        for table in TableModel.metadata.sorted_tables
    }


def test_every_row_that_a_request_adds_expires(operations, valid_arguments, session, clock):
    for operation in operations:
        operation.Case(**valid_arguments.get(operation.label, {})).call()

    for delete_expired_rows in EXPIRY_JOBS.values():
        delete_expired_rows(session=session, now=clock.get_now() + INACTIVE_ACCOUNT_LIFETIME)

    remaining_counts = {
        name: row_count
        for name, row_count in count_rows_by_table(session).items()
        if row_count and name not in SERVER_WRITTEN_TABLE_NAMES
    }
    # The two ranked games remain, and the tracked one does not.
    assert remaining_counts == {"game": 2, "game_daily_rollup": 2}
