from datetime import timedelta

from lobbylark.catalog.jobs import refresh_catalog
from lobbylark.games.jobs import refresh_games
from lobbylark.metrics.jobs import refresh_catalog_metrics, refresh_game_metrics
from lobbylark.refresh.versions import DataTopic
from tests.refresh.support import publish_change


def sample_games(context, *, after=timedelta(0)):
    context.clock.advance(after)
    refresh_games(context)
    refresh_game_metrics(context)


def sample_catalog(context, *, after=timedelta(0)):
    context.clock.advance(after)
    refresh_catalog(context)
    refresh_catalog_metrics(context)


def get_metric(client, key):
    publish_change(client, DataTopic.METRICS)
    return client.get(f"/metrics/{key}").json()


def get_related_values(client, key, title):
    sections = get_metric(client, key)["relatedSections"]
    figures = next(section["figures"] for section in sections if section["title"] == title)
    return {figure["label"]: figure["value"] for figure in figures}
