"""Thins old price samples, and deletes history and items that nothing shows any more."""

from datetime import datetime, timedelta
from typing import Literal

from sqlalchemy import delete, text
from sqlmodel import Session, col, or_

from lobbylark.catalog.models import CatalogItem, CatalogSaleDay, CatalogSample

FULL_RESOLUTION_RETENTION = timedelta(hours=48)
HOURLY_RETENTION = timedelta(days=35)
HISTORY_RETENTION = timedelta(days=400)
# Thinning reads only this much before its cutoff, so its cost does not grow with the history.
# Samples that it skips after a longer outage are thinned by the next stage, or expire.
THINNING_LOOKBACK = timedelta(days=2)

THIN_SAMPLES_STATEMENT = text("""
    DELETE FROM catalog_sample WHERE ctid = ANY(ARRAY(
        SELECT ctid FROM (
            SELECT ctid, row_number() OVER (
                PARTITION BY date_trunc(:unit, sampled_at), item_id ORDER BY sampled_at DESC
            ) AS recency
            FROM catalog_sample
            WHERE sampled_at >= :start_time AND sampled_at < :end_time
        ) AS ranked
        WHERE recency > 1
    ))
""")


def delete_expired_rows(*, session: Session, now: datetime) -> None:
    _thin_samples(session=session, unit="hour", end_time=now - FULL_RESOLUTION_RETENTION)
    _thin_samples(session=session, unit="day", end_time=now - HOURLY_RETENTION)
    cutoff = now - HISTORY_RETENTION
    requested_at = col(CatalogItem.requested_at)
    session.exec(delete(CatalogSample).where(col(CatalogSample.sampled_at) < cutoff))
    session.exec(delete(CatalogSaleDay).where(col(CatalogSaleDay.sale_date) < cutoff.date()))
    session.exec(
        delete(CatalogItem).where(
            col(CatalogItem.fetched_at) < cutoff,
            or_(requested_at.is_(None), requested_at < cutoff),
        )
    )


def _thin_samples(*, session: Session, unit: Literal["hour", "day"], end_time: datetime) -> None:
    """Keep each item's last sample of every `unit` before `end_time`."""
    session.connection().execute(
        THIN_SAMPLES_STATEMENT,
        {"unit": unit, "start_time": end_time - THINNING_LOOKBACK, "end_time": end_time},
    )
