"""Data versions, through which one server process tells the others what changed."""

from collections.abc import Mapping
from enum import StrEnum

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, select

from lobbylark.refresh.models import DataVersion


class DataTopic(StrEnum):
    GAMES = "games"
    CATALOG = "catalog"
    METRICS = "metrics"


DataVersions = Mapping[DataTopic, int]


def increment_data_version(*, session: Session, topic: DataTopic) -> None:
    session.exec(
        insert(DataVersion)
        .values(topic=topic, version=1)
        .on_conflict_do_update(index_elements=["topic"], set_={"version": DataVersion.version + 1})
    )


def get_data_versions(*, session: Session) -> DataVersions:
    stored_versions = dict(session.exec(select(DataVersion.topic, DataVersion.version)).all())
    return {topic: stored_versions.get(topic, 0) for topic in DataTopic}
