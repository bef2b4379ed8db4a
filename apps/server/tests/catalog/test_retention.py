from datetime import timedelta

import pytest
from sqlmodel import select

from lobbylark.catalog.models import CatalogItem, CatalogSample, ItemKind
from lobbylark.catalog.retention import HISTORY_RETENTION, delete_expired_rows


def add_item(session, **overrides):
    defaults = {
        "item_id": "1",
        "name": "Crown",
        "creator_name": "Maker",
        "kind": ItemKind.UGC,
        "is_limited": False,
    }
    session.add(CatalogItem(**(defaults | overrides)))
    session.flush()


@pytest.mark.parametrize(
    ("age", "expected_prices"),
    [
        (timedelta(hours=47), [0, 10, 60, 70]),
        (timedelta(hours=51), [10, 70]),
        (timedelta(days=36), [70]),
        (timedelta(days=401), []),
    ],
)
def test_samples_are_thinned_with_age(session, clock, age, expected_prices):
    now = clock.get_now()
    add_item(session, fetched_at=now)
    for minutes in (0, 10, 60, 70):
        sampled_at = now - age + timedelta(minutes=minutes)
        session.add(CatalogSample(item_id="1", sampled_at=sampled_at, price=minutes))
    session.flush()

    delete_expired_rows(session=session, now=now)

    assert sorted(session.exec(select(CatalogSample.price))) == expected_prices


def test_item_expires_unless_a_phone_still_asks_for_it(session, clock):
    now = clock.get_now()
    fetched_at = now - HISTORY_RETENTION - timedelta(days=1)
    add_item(session, item_id="1", fetched_at=fetched_at)
    add_item(session, item_id="2", fetched_at=fetched_at, requested_at=now)

    delete_expired_rows(session=session, now=now)

    assert session.exec(select(CatalogItem.item_id)).all() == ["2"]
