from datetime import timedelta

import pytest
from sqlmodel import select

from lobbylark.offers.jobs import delete_expired_rows
from lobbylark.offers.models import OfferConfirmation
from tests.installs.support import register_install, send_concurrently

# The test clock starts on this Sunday at 12:00 UTC.
TODAY = "2027-01-10"


@pytest.fixture
def confirm_offer(client):
    headers = register_install(client).headers

    def send_request(offer_id="stat_check", local_date=TODAY):
        path = f"/offers/{offer_id}/confirm"
        return client.post(path, json={"localDate": local_date}, headers=headers)

    return send_request


def test_listed_offer_is_confirmed(confirm_offer):
    assert confirm_offer().json() == {
        "offerId": "stat_check",
        "localDate": TODAY,
        "confirmedAt": "2027-01-10T12:00:00Z",
    }


def test_repeat_returns_the_first_confirmation(confirm_offer, clock):
    first_body = confirm_offer().json()
    clock.advance(timedelta(hours=1))

    assert confirm_offer().json() == first_body


def test_20_concurrent_confirmations_store_one_row(confirm_offer, session):
    responses = send_concurrently(lambda _: confirm_offer(), request_count=20)

    assert {response.status_code for response in responses} == {200}
    assert len(session.exec(select(OfferConfirmation)).all()) == 1


def test_late_confirmation_keeps_its_original_date(confirm_offer, clock):
    clock.advance(timedelta(days=30))

    assert confirm_offer().json()["localDate"] == TODAY


def test_date_of_a_time_zone_ahead_of_utc_is_accepted(confirm_offer):
    assert confirm_offer(local_date="2027-01-11").status_code == 200


@pytest.mark.parametrize("local_date", ["2027-01-13", "2026-12-09", "0001-01-01", "9999-12-31"])
def test_date_out_of_range_is_refused(confirm_offer, local_date):
    assert confirm_offer(local_date=local_date).json()["code"] == "offer_date_out_of_range"


def test_unknown_offer_is_refused(confirm_offer):
    assert confirm_offer(offer_id="retired").json()["code"] == "offer_not_found"


def test_offer_of_another_weekday_is_refused(confirm_offer):
    assert confirm_offer(offer_id="deep_scout").json()["code"] == "offer_unavailable"


def test_confirmation_requires_an_install_token(client):
    assert client.post("/offers/stat_check/confirm", json={"localDate": TODAY}).status_code == 401


@pytest.mark.parametrize(("age_days", "expected_row_count"), [(30, 1), (31, 0)])
def test_confirmation_expires_after_30_days(
    confirm_offer, session, clock, age_days, expected_row_count
):
    confirm_offer()

    delete_expired_rows(session=session, now=clock.get_now() + timedelta(days=age_days))

    assert len(session.exec(select(OfferConfirmation)).all()) == expected_row_count
