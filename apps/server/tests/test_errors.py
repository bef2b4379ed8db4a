import pytest
from fastapi.testclient import TestClient
from sqlalchemy.exc import OperationalError

from lobbylark.body_limit import DEFAULT_MAX_BODY_BYTES
from lobbylark.dependencies import limit_client_rate
from lobbylark.schemas import ApiModel


class NoteBody(ApiModel):
    note_text: str


@pytest.fixture
def client(app):
    @app.post("/notes", dependencies=[limit_client_rate(scope="notes", rate="2/hour")])
    def create_note(body: NoteBody):
        return body

    @app.get("/crash")
    def raise_unexpected_error():
        raise RuntimeError("internal detail")

    @app.get("/outage")
    def raise_database_error():
        raise OperationalError("SELECT 1", None, ConnectionError())

    return TestClient(app, raise_server_exceptions=False)


def test_unknown_path_has_the_error_shape(client):
    assert client.get("/unknown").json() == {"code": "not_found", "message": "Not Found"}


def test_invalid_body_names_the_field(client):
    response = client.post("/notes", json={})

    assert response.json() == {
        "code": "invalid_request",
        "message": "body.noteText: Field required",
    }


def test_oversized_body_is_refused(client):
    response = client.post("/notes", json={"noteText": "x" * DEFAULT_MAX_BODY_BYTES})

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


def test_request_over_the_rate_limit_is_refused(client):
    responses = [client.post("/notes", json={"noteText": "x"}) for _ in range(3)]

    assert [response.status_code for response in responses] == [200, 200, 429]


def test_unexpected_error_hides_its_detail(client):
    response = client.get("/crash")

    assert response.json()["code"] == "internal_error"
    assert "internal detail" not in response.text


def test_database_outage_answers_503(client):
    assert client.get("/outage").status_code == 503
