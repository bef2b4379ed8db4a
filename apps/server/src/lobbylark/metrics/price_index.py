"""The economy trend: the median price ratio of a fixed basket of limiteds made by Roblox."""

from datetime import datetime

from sqlalchemy import text
from sqlmodel import Session, col, delete, func, select

from lobbylark.catalog.models import CatalogItem, ItemKind
from lobbylark.metrics.aggregation import ContributionQuery
from lobbylark.metrics.definitions import MetricKey
from lobbylark.metrics.models import PriceIndexMember

MIN_BASKET_SIZE = 5
MIN_DAILY_MEMBER_COUNT = 3
SOLD_OUT_DAY_COUNT = 60
BASE_PERIOD_DAY_COUNT = 30
MIN_SALE_DAY_COUNT = 15

PRICE_RATIO_CONTRIBUTIONS = ContributionQuery(
    sql=f"""
    SELECT '{MetricKey.LIMITED_PRICE_INDEX}' AS metric_key, sale_date::timestamptz AS started_at,
        item_id AS subject_id, 100 * average_price / base_price AS numerator, true AS is_sampled
    FROM price_index_member JOIN catalog_item USING (item_id) JOIN catalog_sale_day USING (item_id)
    WHERE search_rank IS NOT NULL AND sale_date BETWEEN date(:since) AND date(:latest)
    """,
    value_sql=f"""
    CASE WHEN count(*) >= {MIN_DAILY_MEMBER_COUNT}
        THEN percentile_cont(0.5) WITHIN GROUP (ORDER BY numerator) END
    """,
)

# Roblox reports no sell-out date. An item counts as long sold out when its sales began before
# the period, and no day of the period was free or at the list price.
_INSERT_BASKET_SQL = f"""
INSERT INTO price_index_member (item_id, base_price)
SELECT item_id, percentile_cont(0.5) WITHIN GROUP (ORDER BY average_price)
    FILTER (WHERE age_days < {BASE_PERIOD_DAY_COUNT})
FROM catalog_item JOIN catalog_sale_day USING (item_id),
    LATERAL (SELECT date(:latest) - sale_date AS age_days) AS _
WHERE kind = '{ItemKind.LIMITED}' AND search_rank IS NOT NULL AND coalesce(remaining, 0) = 0
GROUP BY item_id
HAVING max(age_days) >= {SOLD_OUT_DAY_COUNT}
    AND count(*) FILTER (WHERE age_days < {BASE_PERIOD_DAY_COUNT}) >= {MIN_SALE_DAY_COUNT}
    AND count(*) FILTER (
        WHERE age_days < {SOLD_OUT_DAY_COUNT} AND average_price IN (0, list_price)
    ) = 0
"""


def count_tracked_members(*, session: Session) -> int:
    return session.exec(
        select(func.count())
        .select_from(PriceIndexMember)
        .join(CatalogItem)
        .where(col(CatalogItem.search_rank).is_not(None))
    ).one()


def select_basket_if_too_small(*, session: Session, latest: datetime) -> None:
    """Keep the basket and its base prices while `MIN_BASKET_SIZE` members are still tracked."""
    if count_tracked_members(session=session) >= MIN_BASKET_SIZE:
        return
    session.exec(delete(PriceIndexMember))
    session.connection().execute(text(_INSERT_BASKET_SQL), {"latest": latest})
