import re
from datetime import timedelta

import limits
import pytest
from sqlmodel import select

from lobbylark.accounts.tokens import create_access_token
from lobbylark.installs import service
from lobbylark.installs.jobs import delete_expired_rows
from lobbylark.installs.models import Install
from tests.installs.support import register_install


def test_registration_returns_an_eight_character_code_without_look_alikes(client):
    response = client.post("/installs")

    assert response.status_code == 201
    assert re.fullmatch(r"[^01258BILOSZ]{8}", response.json()["referralCode"])


def test_token_is_not_stored(client, session):
    token = client.post("/installs").json()["installToken"]

    assert token not in session.exec(select(Install)).one().model_dump_json()


def test_code_collision_generates_another_code(client, monkeypatch):
    codes = iter(["CCCCCCCC", "CCCCCCCC", "DDDDDDDD"])
    monkeypatch.setattr(service, "generate_referral_code", lambda: next(codes))
    register_install(client)

    assert register_install(client).referral_code == "DDDDDDDD"


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer x"}, {"Authorization": "x"}])
def test_missing_or_unknown_token_is_refused(client, headers):
    response = client.get("/referrals", headers=headers)

    assert (response.status_code, response.json()["code"]) == (401, "invalid_install_token")


def test_account_token_is_refused_as_an_install_token(client, session, settings, clock):
    register_install(client)
    install_id = session.exec(select(Install.id)).one()
    token = create_access_token(settings=settings, sign_in_id=install_id, now=clock.get_now())

    response = client.get("/referrals", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 401


def test_registration_is_limited_to_600_an_hour(client, context):
    limit = limits.parse("600/hour")
    for _ in range(599):
        context.rate_limiter.count_request(limit=limit, scope="installs", client_key="testclient")

    assert [client.post("/installs").status_code for _ in range(2)] == [201, 429]


def test_install_expires_after_180_idle_days(client, session, clock):
    install = register_install(client)
    clock.advance(timedelta(days=181))

    delete_expired_rows(session=session, now=clock.get_now())
    session.commit()

    assert client.get("/referrals", headers=install.headers).status_code == 401


def test_request_postpones_expiry(client, session, clock):
    install = register_install(client)
    clock.advance(timedelta(days=100))
    client.get("/referrals", headers=install.headers)
    clock.advance(timedelta(days=100))

    delete_expired_rows(session=session, now=clock.get_now())
    session.commit()

    assert client.get("/referrals", headers=install.headers).status_code == 200
