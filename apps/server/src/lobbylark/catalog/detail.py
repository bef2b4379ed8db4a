"""Builds one item's detail, with a year of daily prices and a day of samples."""

from datetime import datetime, timedelta
from itertools import dropwhile

from sqlmodel import Session, col, select

from lobbylark.catalog import history
from lobbylark.catalog.models import CatalogItem, CatalogSample
from lobbylark.catalog.schemas import DailyPrice, ItemDetail, PriceHistorySource, SampledPrice
from lobbylark.catalog.service import build_item_summary
from lobbylark.errors import NotFoundError

HISTORY_DAY_COUNT = 365
RECENT_PRICES_DURATION = timedelta(hours=24)
# Samples are 10 minutes apart. A longer interval than this is drawn as a gap.
MAX_SAMPLE_INTERVAL = timedelta(minutes=25)


class ItemNotFoundError(NotFoundError):
    code = "item_not_found"

    def __init__(self, *, item_id: str) -> None:
        super().__init__(f"item_id={item_id} is not in the catalog")


def build_item_detail(*, session: Session, item_id: str, now: datetime) -> ItemDetail:
    item = session.get(CatalogItem, item_id)
    if item is None:
        raise ItemNotFoundError(item_id=item_id)
    sale_history = _get_sale_history(session=session, item=item)
    daily_prices = sale_history or _get_sample_history(session=session, item=item)
    yesterday = now.date() - timedelta(days=1)
    return ItemDetail(
        **dict(build_item_summary(item)),
        yesterday_sale_count=next(
            (day.sale_count for day in sale_history if day.at == yesterday), None
        ),
        price_history_source=(
            PriceHistorySource.SALES if sale_history else PriceHistorySource.SAMPLES
        ),
        price_history=list(dropwhile(lambda day: day.price is None, daily_prices)),
        recent_prices=_get_recent_prices(session=session, item=item),
    )


def _get_sale_history(*, session: Session, item: CatalogItem) -> list[DailyPrice]:
    days = history.get_sale_days(
        session=session, item_ids=[item.item_id], day_count=HISTORY_DAY_COUNT
    ).get(item.item_id)
    if days is None or item.sales_fetched_at is None:
        return []
    filled_days = history.fill_sale_days(
        days, sales_fetched_at=item.sales_fetched_at, day_count=HISTORY_DAY_COUNT
    )
    return [
        DailyPrice(at=sale_date, price=day.average_price, sale_count=day.sale_count)
        if day
        else DailyPrice(at=sale_date, price=None, sale_count=0)
        for sale_date, day in filled_days.items()
    ]


def _get_sample_history(*, session: Session, item: CatalogItem) -> list[DailyPrice]:
    prices = history.get_closing_prices(
        session=session, item_ids=[item.item_id], day_count=HISTORY_DAY_COUNT
    )[item.item_id]
    dates = history.list_dates_until(item.fetched_at.date(), day_count=HISTORY_DAY_COUNT)
    return [
        DailyPrice(at=sample_date, price=price, sale_count=None)
        for sample_date, price in zip(dates, prices, strict=True)
    ]


def _get_recent_prices(*, session: Session, item: CatalogItem) -> list[SampledPrice]:
    samples = session.exec(
        select(CatalogSample.sampled_at, CatalogSample.price)
        .where(
            CatalogSample.item_id == item.item_id,
            CatalogSample.sampled_at >= item.fetched_at - RECENT_PRICES_DURATION,
        )
        .order_by(col(CatalogSample.sampled_at))
    )
    points: list[SampledPrice] = []
    for sampled_at, price in samples:
        if points and sampled_at - points[-1].at > MAX_SAMPLE_INTERVAL:
            midpoint = points[-1].at + (sampled_at - points[-1].at) / 2
            points.append(SampledPrice(at=midpoint, price=None))
        points.append(SampledPrice(at=sampled_at, price=price))
    return points
