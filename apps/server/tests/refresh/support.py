from fastapi.testclient import TestClient
from sqlmodel import Session

from lobbylark.refresh.versions import DataTopic, increment_data_version


def poll_versions(client: TestClient) -> None:
    """Do now what the server does once a second."""
    client.portal.call(client.app_state["version_watcher"].poll_versions)


def publish_change(client: TestClient, topic: DataTopic) -> None:
    """Make the server behind `client` rebuild the lists of `topic`, as a cycle does."""
    with Session(client.app.state.context.engine) as session, session.begin():
        increment_data_version(session=session, topic=topic)
    poll_versions(client)
