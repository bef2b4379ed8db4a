from datetime import datetime
from enum import StrEnum

from pydantic import Field

from lobbylark.refresh.versions import DataTopic
from lobbylark.schemas import ApiModel


class HealthStatus(StrEnum):
    OK = "ok"
    DEGRADED = "degraded"


class SourceHealth(ApiModel):
    name: str
    is_stale: bool
    succeeded_at: datetime | None
    age_seconds: int | None = Field(description="The time since `succeededAt`")
    failed_at: datetime | None
    last_error: str | None = Field(description="Kept after the source recovers")


class Health(ApiModel):
    status: HealthStatus = Field(description="Degraded if a source is stale or none has run")
    stale_sources: list[str]
    last_cycle_finished_at: datetime | None
    sources: list[SourceHealth]


class RefreshEvent(ApiModel):
    changed_topics: list[DataTopic]
