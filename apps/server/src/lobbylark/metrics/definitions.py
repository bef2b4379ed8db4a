"""The 12 metrics, in card order, with the text that users read."""

from dataclasses import dataclass
from enum import StrEnum

from lobbylark.metrics.schemas import MeasurementType, MetricUnit
from lobbylark.metrics.steps import Step

TOP_GAME_COUNT = 5


class MetricKey(StrEnum):
    TOP_GAMES_CCU = "top_games_ccu"
    ACTIVE_PLAYER_COUNT = "active_player_count"
    AVERAGE_SESSION_MINUTES = "average_session_minutes"
    TRADING_VOLUME = "trading_volume"
    LIMITED_PRICE_INDEX = "limited_price_index"
    UGC_SALE_COUNT = "ugc_sale_count"
    HOURS_PLAYED = "hours_played"
    VISITS_PER_HOUR = "visits_per_hour"
    LIKE_RATIO = "like_ratio"
    IN_STOCK_LIMITED_COUNT = "in_stock_limited_count"
    CREATOR_PAYOUTS = "creator_payouts"
    CASH_OUT_RATE = "cash_out_rate"


class RelatedGroup(StrEnum):
    """The member name is the stored key, and the value is the section's title."""

    GENRE_PLAYERS = "Players by genre"
    GENRE_LIKES = "Likes by genre"
    GAME_COUNTS = "Ranked games"
    GAME_TOTALS = "All time, in ranked games"
    LIMITED_STOCK = "Limiteds we track"
    LIMITED_PRICES = "Limited prices"
    AUDIENCE = "All of Roblox, as published"
    PAYOUT_TOTALS = "Paid to creators"
    DEVEX_RATES = "Rates for 1 earned Robux"


@dataclass(frozen=True, kw_only=True)
class MetricDefinition:
    key: MetricKey
    label: str
    unit: MetricUnit
    measurement_type: MeasurementType
    spark_step: Step
    method: str
    related_groups: tuple[RelatedGroup, ...]


METRIC_DEFINITIONS = (
    MetricDefinition(
        key=MetricKey.TOP_GAMES_CCU,
        label="Top games by CCU",
        unit=MetricUnit.PLAYERS,
        measurement_type=MeasurementType.MEASURED,
        spark_step=Step.HOUR,
        method="CCU means people playing at the same time. We add up the players in the five "
        "busiest games, every 10 minutes. The change compares these same games with 24 hours ago.",
        related_groups=(RelatedGroup.GAME_COUNTS,),
    ),
    MetricDefinition(
        key=MetricKey.ACTIVE_PLAYER_COUNT,
        label="Active players",
        unit=MetricUnit.PLAYERS,
        measurement_type=MeasurementType.MEASURED,
        spark_step=Step.HOUR,
        method="We add up the people playing each game in Roblox's charts, every 10 minutes. "
        "Games outside the charts aren't counted, so the total for all of Roblox is higher.",
        related_groups=(
            RelatedGroup.GENRE_PLAYERS,
            RelatedGroup.GAME_COUNTS,
            RelatedGroup.AUDIENCE,
        ),
    ),
    MetricDefinition(
        key=MetricKey.AVERAGE_SESSION_MINUTES,
        label="Average session",
        unit=MetricUnit.MINUTES,
        measurement_type=MeasurementType.ESTIMATE,
        spark_step=Step.HOUR,
        method="How long one visit to one game lasts. We divide the minutes played in the last "
        "24 hours by the new visits in that time. It takes at least 6 hours of data.",
        related_groups=(RelatedGroup.GAME_TOTALS, RelatedGroup.AUDIENCE),
    ),
    MetricDefinition(
        key=MetricKey.TRADING_VOLUME,
        label="Trading volume",
        unit=MetricUnit.ROBUX,
        measurement_type=MeasurementType.ESTIMATE,
        spark_step=Step.DAY,
        method="For each best-selling limited we track, we multiply the day's average price by "
        "the copies sold, then add them up. Item-for-item trades and spending inside games aren't "
        "counted. A day appears once all of its sales are in.",
        related_groups=(RelatedGroup.LIMITED_PRICES, RelatedGroup.LIMITED_STOCK),
    ),
    MetricDefinition(
        key=MetricKey.LIMITED_PRICE_INDEX,
        label="Economy trend",
        unit=MetricUnit.INDEX,
        measurement_type=MeasurementType.ESTIMATE,
        spark_step=Step.DAY,
        method="We follow a fixed basket of Roblox-made limiteds that sold out long ago and still "
        "sell often. 100 is their usual price when we picked them, so 105 means the typical item "
        "now sells for 5% more. We use real sales, never asking prices.",
        related_groups=(RelatedGroup.LIMITED_PRICES,),
    ),
    MetricDefinition(
        key=MetricKey.UGC_SALE_COUNT,
        label="User-made sales",
        unit=MetricUnit.COPIES,
        measurement_type=MeasurementType.MEASURED,
        spark_step=Step.DAY,
        method="Copies sold in a day of the best-selling user-made limiteds we track, including "
        "resales and free claims. Roblox doesn't share sales of unlimited items. A day appears "
        "once all of its sales are in.",
        related_groups=(RelatedGroup.LIMITED_STOCK,),
    ),
    MetricDefinition(
        key=MetricKey.HOURS_PLAYED,
        label="Hours played",
        unit=MetricUnit.HOURS,
        measurement_type=MeasurementType.ESTIMATE,
        spark_step=Step.HOUR,
        method="All the time spent in ranked games in the last 24 hours. We multiply each game's "
        "average number of players by 24. A game counts once we have 18 hours of data for it.",
        related_groups=(RelatedGroup.GENRE_PLAYERS, RelatedGroup.AUDIENCE),
    ),
    MetricDefinition(
        key=MetricKey.VISITS_PER_HOUR,
        label="Visits per hour",
        unit=MetricUnit.VISITS,
        measurement_type=MeasurementType.MEASURED,
        spark_step=Step.HOUR,
        method="Roblox counts a visit each time someone joins a game. We measure how fast that "
        "count has grown in all ranked games over the last hour or two.",
        related_groups=(RelatedGroup.GAME_TOTALS,),
    ),
    MetricDefinition(
        key=MetricKey.LIKE_RATIO,
        label="Like ratio",
        unit=MetricUnit.PERCENT,
        measurement_type=MeasurementType.MEASURED,
        spark_step=Step.HOUR,
        method="The share of votes that are thumbs up in ranked games. A game with more people "
        "playing counts for more.",
        related_groups=(RelatedGroup.GENRE_LIKES,),
    ),
    MetricDefinition(
        key=MetricKey.IN_STOCK_LIMITED_COUNT,
        label="Limiteds in stock",
        unit=MetricUnit.ITEMS,
        measurement_type=MeasurementType.MEASURED,
        spark_step=Step.HOUR,
        method="How many of the best-selling limiteds we track still have copies left from their "
        "creator. We check every 10 minutes.",
        related_groups=(RelatedGroup.LIMITED_STOCK, RelatedGroup.LIMITED_PRICES),
    ),
    MetricDefinition(
        key=MetricKey.CREATOR_PAYOUTS,
        label="Creator payouts",
        unit=MetricUnit.USD,
        measurement_type=MeasurementType.PUBLISHED,
        spark_step=Step.QUARTER,
        method="What creators earned through Roblox's Developer Exchange in three months. Roblox "
        "reports it four times a year, so the figure stays the same between reports.",
        related_groups=(RelatedGroup.PAYOUT_TOTALS, RelatedGroup.AUDIENCE),
    ),
    MetricDefinition(
        key=MetricKey.CASH_OUT_RATE,
        label="Cash-out rate",
        unit=MetricUnit.USD_PER_ROBUX,
        measurement_type=MeasurementType.PUBLISHED,
        spark_step=Step.MONTH,
        method="The standard amount that Roblox pays a creator for each Robux earned by making "
        "games or items. Roblox sets it and rarely changes it. Playing doesn't earn Robux.",
        related_groups=(RelatedGroup.DEVEX_RATES,),
    ),
)
