from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import jwt
import pytest

from lobbylark.accounts.service import SIGN_IN_LIFETIME
from tests.accounts.support import (
    build_authorization,
    download_backup,
    get_error,
    sign_in_directly,
    upload_backup,
)


@pytest.fixture
def sign_in(client, context):
    sign_in = sign_in_directly(context)
    upload_backup(client, sign_in)
    return sign_in


def refresh_tokens(client, refresh_token):
    return client.post("/auth/refresh", json={"refreshToken": refresh_token})


def use_access_token(client, access_token):
    return client.get("/backup", headers=build_authorization(access_token))


def revoke_sign_in(client, sign_in):
    return client.post("/auth/revoke", json={"refreshToken": sign_in.refresh_token})


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(899, 200), (900, 401)])
def test_access_token_lasts_fifteen_minutes(client, clock, sign_in, age_seconds, expected_status):
    clock.advance(timedelta(seconds=age_seconds))

    assert download_backup(client, sign_in).status_code == expected_status


@pytest.mark.parametrize(
    ("key", "algorithm"), [(None, "none"), (jwt.Key.load("x" * 32, "HS256"), "HS256")]
)
def test_token_with_another_key_or_algorithm_is_refused(client, sign_in, key, algorithm):
    claims = jwt.decode(sign_in.access_token, options={"verify_signature": False})

    response = use_access_token(client, jwt.encode(claims, key, algorithm))

    assert get_error(response) == (401, "invalid_access_token")


def test_install_token_is_not_an_access_token(client):
    install_token = client.post("/installs").json()["installToken"]

    assert get_error(use_access_token(client, install_token)) == (401, "invalid_access_token")


def test_install_token_is_not_a_refresh_token(client):
    install_token = client.post("/installs").json()["installToken"]

    assert get_error(refresh_tokens(client, install_token)) == (401, "sign_in_expired")


def test_refresh_replaces_an_expired_access_token(client, clock, sign_in):
    clock.advance(timedelta(days=1))

    tokens = refresh_tokens(client, sign_in.refresh_token).json()

    assert use_access_token(client, tokens["accessToken"]).status_code == 200


def test_refresh_can_be_retried_after_a_lost_response(client, sign_in):
    refresh_tokens(client, sign_in.refresh_token)

    tokens = refresh_tokens(client, sign_in.refresh_token).json()

    assert refresh_tokens(client, tokens["refreshToken"]).status_code == 200


def test_concurrent_refreshes_get_the_same_successor(client, sign_in):
    with ThreadPoolExecutor(5) as executor:
        responses = executor.map(lambda _: refresh_tokens(client, sign_in.refresh_token), range(5))

    assert len({response.json()["refreshToken"] for response in responses}) == 1


def test_refresh_token_ends_when_its_successor_is_used(client, sign_in):
    successor = refresh_tokens(client, sign_in.refresh_token).json()["refreshToken"]
    refresh_tokens(client, successor)

    assert get_error(refresh_tokens(client, sign_in.refresh_token)) == (401, "sign_in_expired")


def test_unused_sign_in_expires(client, clock, sign_in):
    clock.advance(SIGN_IN_LIFETIME)

    assert get_error(refresh_tokens(client, sign_in.refresh_token)) == (401, "sign_in_expired")


def test_refresh_extends_the_sign_in(client, clock, sign_in):
    clock.advance(SIGN_IN_LIFETIME - timedelta(days=1))
    successor = refresh_tokens(client, sign_in.refresh_token).json()["refreshToken"]
    clock.advance(timedelta(days=2))

    assert refresh_tokens(client, successor).status_code == 200


def test_sign_out_ends_both_tokens_at_once(client, sign_in):
    revoke_sign_in(client, sign_in)

    assert get_error(download_backup(client, sign_in)) == (401, "sign_in_expired")
    assert get_error(refresh_tokens(client, sign_in.refresh_token)) == (401, "sign_in_expired")


def test_sign_out_keeps_other_phones_signed_in(client, context, sign_in):
    revoke_sign_in(client, sign_in_directly(context))

    assert download_backup(client, sign_in).status_code == 200
