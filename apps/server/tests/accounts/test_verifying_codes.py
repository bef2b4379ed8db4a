from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from tests.accounts.support import EMAIL, get_error

MINUTE = timedelta(minutes=1)


def submit_code(client, code, email=EMAIL):
    return client.post("/auth/tokens", json={"email": email, "code": code})


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def submit_wrong_codes(client, *, code, attempt_count):
    for _ in range(attempt_count):
        submit_code(client, build_wrong_code(code))


@pytest.fixture
def ten_failures(client, clock, request_code):
    for _ in range(2):
        submit_wrong_codes(client, code=request_code(EMAIL), attempt_count=5)
        clock.advance(MINUTE)


def test_emailed_code_signs_in(client, request_code):
    response = submit_code(client, request_code(EMAIL))

    assert set(response.json()) == {"accessToken", "refreshToken", "userId", "backupKey"}


def test_code_with_a_space_is_accepted(client, request_code):
    code = request_code(EMAIL)

    assert submit_code(client, f"{code[:3]} {code[3:]}").status_code == 200


def test_case_and_spaces_in_the_address_reach_the_same_account(client, clock, request_code):
    first = submit_code(client, request_code(EMAIL)).json()
    clock.advance(MINUTE)

    second = submit_code(client, request_code(" Sam@Example.com "), " Sam@Example.com ").json()

    assert (second["userId"], second["backupKey"]) == (first["userId"], first["backupKey"])


def test_wrong_code_is_refused(client, request_code):
    response = submit_code(client, build_wrong_code(request_code(EMAIL)))

    assert get_error(response) == (401, "wrong_code")


def test_code_of_another_address_is_refused(client, request_code):
    assert submit_code(client, request_code(EMAIL), "alex@example.com").status_code == 401


@pytest.mark.parametrize("code", ["000000", "111111", "123456"])
def test_no_code_works_before_one_is_sent(client, code):
    assert get_error(submit_code(client, code)) == (401, "code_expired")


def test_code_works_once(client, request_code):
    code = request_code(EMAIL)
    submit_code(client, code)

    assert get_error(submit_code(client, code)) == (401, "code_expired")


def test_twenty_concurrent_uses_of_one_code_succeed_once(client, request_code):
    code = request_code(EMAIL)

    with ThreadPoolExecutor(20) as executor:
        statuses = executor.map(lambda _: submit_code(client, code).status_code, range(20))

    assert sorted(statuses) == [200] + [401] * 19


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 401)])
def test_code_is_valid_for_ten_minutes(client, clock, request_code, age_seconds, expected_status):
    code = request_code(EMAIL)
    clock.advance(timedelta(seconds=age_seconds))

    assert submit_code(client, code).status_code == expected_status


def test_new_code_cancels_the_old_one(client, clock, monkeypatch, request_code):
    random_numbers = iter([1, 2])
    monkeypatch.setattr("secrets.randbelow", lambda _: next(random_numbers))
    old_code = request_code(EMAIL)
    clock.advance(MINUTE)
    request_code(EMAIL)

    assert get_error(submit_code(client, old_code)) == (401, "wrong_code")


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_allows_five_attempts(client, request_code, failure_count, expected_status):
    code = request_code(EMAIL)
    submit_wrong_codes(client, code=code, attempt_count=failure_count)

    assert submit_code(client, code).status_code == expected_status


def test_concurrent_wrong_codes_get_five_attempts_in_total(client, request_code):
    wrong_code = build_wrong_code(request_code(EMAIL))

    with ThreadPoolExecutor(20) as executor:
        errors = list(executor.map(lambda _: get_error(submit_code(client, wrong_code)), range(20)))

    assert errors.count((401, "wrong_code")) == 5


@pytest.mark.usefixtures("ten_failures")
def test_new_code_does_not_reset_the_hourly_failure_limit(client, request_code):
    assert get_error(submit_code(client, request_code(EMAIL))) == (429, "too_many_wrong_codes")


@pytest.mark.usefixtures("ten_failures")
def test_failure_limit_ends_after_an_hour(client, clock, request_code):
    clock.advance(timedelta(hours=1))

    assert submit_code(client, request_code(EMAIL)).status_code == 200
