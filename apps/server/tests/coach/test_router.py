import uuid
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import date, timedelta

import pytest
from sqlmodel import select

from lobbylark.coach.jobs import delete_expired_rows
from lobbylark.coach.models import DailyPicksUsage
from lobbylark.coach.router import get_reason_generator

IDEMPOTENCY_KEY = str(uuid.UUID(int=1, version=4))


def get_remaining_count(response):
    return response.json()["remainingRegenerationCount"]


def exhaust_quota(request_picks):
    for _ in range(6):
        request_picks().raise_for_status()


def test_returns_one_reason_per_game_in_request_order(request_picks):
    reasons = request_picks(universeIds=["3", "1", "2"]).json()["reasons"]

    assert [reason["universeId"] for reason in reasons] == ["3", "1", "2"]


def test_default_reasons_are_not_marked_as_model_generated(request_picks):
    reasons = request_picks().json()["reasons"]

    assert {reason["isModelGenerated"] for reason in reasons} == {False}


def test_first_request_is_free_and_each_regeneration_is_counted(request_picks):
    bodies = [request_picks().json() for _ in range(6)]

    assert [body["remainingRegenerationCount"] for body in bodies] == [5, 4, 3, 2, 1, 0]
    assert [body["regenCountToday"] for body in bodies] == [0, 1, 2, 3, 4, 5]


def test_sixth_regeneration_is_refused_with_a_reason(request_picks):
    exhaust_quota(request_picks)

    response = request_picks()

    assert (response.status_code, response.json()["code"]) == (429, "regeneration_limit_reached")


def test_next_local_date_has_its_own_quota(request_picks):
    exhaust_quota(request_picks)

    assert get_remaining_count(request_picks(localDate="2027-01-11")) == 5


def test_another_install_has_its_own_quota(request_picks, client):
    exhaust_quota(request_picks)
    other_token = client.post("/installs").json()["installToken"]

    assert get_remaining_count(request_picks(token=other_token)) == 5


def test_retry_returns_the_same_response(request_picks):
    first_response = request_picks(idempotencyKey=IDEMPOTENCY_KEY)

    assert request_picks(idempotencyKey=IDEMPOTENCY_KEY).json() == first_response.json()


def test_retry_succeeds_after_the_quota_is_exhausted(request_picks):
    for _ in range(5):
        request_picks()
    request_picks(idempotencyKey=IDEMPOTENCY_KEY)

    assert get_remaining_count(request_picks(idempotencyKey=IDEMPOTENCY_KEY)) == 0


def test_reused_key_with_other_games_is_counted(request_picks):
    request_picks(idempotencyKey=IDEMPOTENCY_KEY)

    response = request_picks(idempotencyKey=IDEMPOTENCY_KEY, universeIds=["4"])

    assert get_remaining_count(response) == 4


def test_20_concurrent_regenerations_succeed_five_times(request_picks):
    request_picks()

    with ThreadPoolExecutor(max_workers=20) as executor:
        responses = list(executor.map(lambda _: request_picks(), range(20)))

    assert Counter(response.status_code for response in responses) == {200: 5, 429: 15}


def test_20_concurrent_retries_are_counted_once(request_picks):
    with ThreadPoolExecutor(max_workers=20) as executor:
        responses = executor.map(lambda _: request_picks(idempotencyKey=IDEMPOTENCY_KEY), range(20))

    assert {get_remaining_count(response) for response in responses} == {5}


def test_unknown_game_is_refused(request_picks):
    response = request_picks(universeIds=["1", "999"])

    assert (response.status_code, response.json()["code"]) == (404, "pick_not_found")


def test_request_whose_generator_fails_is_not_counted(request_picks, app):
    class FailingGenerator:
        async def generate_reasons(self, **_arguments):
            raise RuntimeError("generator failure")

    app.dependency_overrides[get_reason_generator] = FailingGenerator
    with pytest.raises(RuntimeError, match="generator failure"):
        request_picks()
    app.dependency_overrides.clear()

    assert get_remaining_count(request_picks()) == 5


@pytest.mark.parametrize("local_date", ["2027-01-09", "2027-01-11"])
def test_local_date_of_another_time_zone_is_accepted(request_picks, local_date):
    assert request_picks(localDate=local_date).status_code == 200


@pytest.mark.parametrize("local_date", ["2027-01-08", "2027-01-12", "0001-01-01", "9999-12-31"])
def test_local_date_of_no_time_zone_is_refused(request_picks, local_date):
    response = request_picks(localDate=local_date)

    assert (response.status_code, response.json()["code"]) == (422, "local_date_out_of_range")


@pytest.mark.parametrize(
    "overrides",
    [
        {"universeIds": []},
        {"universeIds": ["1", "1"]},
        {"universeIds": ["1", "2", "3", "4"]},
        {"universeIds": ["9" * 19]},
        {"scores": {"grinding": 101, "trading": 0, "social": 0, "creative": 0}},
        {"idempotencyKey": "abc"},
    ],
)
def test_invalid_body_is_refused(request_picks, overrides):
    response = request_picks(**overrides)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


def test_unknown_install_token_is_refused(request_picks):
    assert request_picks(token="unknown").status_code == 401


def test_expiry_keeps_only_dates_that_a_request_can_name(request_picks, session, clock):
    request_picks(localDate="2027-01-09")
    request_picks(localDate="2027-01-10")

    delete_expired_rows(session=session, now=clock.get_now() + timedelta(days=1))

    assert session.exec(select(DailyPicksUsage.local_date)).all() == [date(2027, 1, 10)]
