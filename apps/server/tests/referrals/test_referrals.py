from datetime import timedelta

import pytest
from sqlmodel import select

from lobbylark.installs.jobs import delete_expired_rows
from lobbylark.referrals.models import Referral
from tests.installs.support import register_install, send_concurrently

FULL_WIDTH_OFFSET = 0xFEE0


@pytest.fixture
def inviter(client):
    return register_install(client)


@pytest.fixture
def invitee(client):
    return register_install(client)


def redeem_code(client, install, code):
    return client.post("/referrals/redeem", json={"code": code}, headers=install.headers)


def get_completed_count(client, install):
    return client.get("/referrals", headers=install.headers).json()["completedCount"]


def test_new_install_has_seven_days_to_redeem(client, invitee):
    assert client.get("/referrals", headers=invitee.headers).json() == {
        "referralCode": invitee.referral_code,
        "completedCount": 0,
        "hasRedeemed": False,
        "redeemableUntil": "2027-01-17T12:00:00Z",
    }


def test_redemption_counts_for_the_inviter(client, inviter, invitee):
    response = redeem_code(client, invitee, inviter.referral_code)

    assert (response.status_code, response.json()["hasRedeemed"]) == (201, True)
    assert (get_completed_count(client, inviter), get_completed_count(client, invitee)) == (1, 0)


@pytest.mark.parametrize(
    "retype_code",
    [
        pytest.param(str.lower, id="lower case"),
        pytest.param(lambda code: f" {code[:4]} {code[4:]}\n", id="white space"),
        pytest.param(lambda code: f"{code[:4]}-{code[4:]}", id="hyphen"),
        pytest.param(lambda code: f"{code[:4]}\N{EN DASH}{code[4:]}", id="en dash"),
        pytest.param(
            lambda code: "".join(chr(ord(letter) + FULL_WIDTH_OFFSET) for letter in code),
            id="full width",
        ),
    ],
)
def test_code_is_normalised(client, inviter, invitee, retype_code):
    assert redeem_code(client, invitee, retype_code(inviter.referral_code)).status_code == 201


def test_own_code_is_refused(client, invitee):
    assert redeem_code(client, invitee, invitee.referral_code).json()["code"] == "referral_code_own"


@pytest.mark.parametrize("code", ["AAAAAAAA", "", "\0", "' OR 1=1 --"])
def test_unknown_code_is_refused(client, invitee, code):
    assert redeem_code(client, invitee, code).json()["code"] == "referral_code_unknown"


def test_second_code_is_refused(client, inviter, invitee):
    redeem_code(client, invitee, inviter.referral_code)

    response = redeem_code(client, invitee, register_install(client).referral_code)

    assert response.json()["code"] == "referral_already_redeemed"


def test_code_is_accepted_one_second_before_seven_days(client, clock, inviter, invitee):
    clock.advance(timedelta(days=7, seconds=-1))

    assert redeem_code(client, invitee, inviter.referral_code).status_code == 201


def test_code_is_refused_at_seven_days(client, clock, inviter, invitee):
    clock.advance(timedelta(days=7))

    response = redeem_code(client, invitee, inviter.referral_code)

    assert response.json()["code"] == "referral_window_closed"
    assert get_completed_count(client, inviter) == 0


def test_20_concurrent_redemptions_succeed_once(client, inviter, invitee):
    responses = send_concurrently(
        lambda _: redeem_code(client, invitee, inviter.referral_code), request_count=20
    )

    assert sorted(response.status_code for response in responses) == [201] + [409] * 19
    assert get_completed_count(client, inviter) == 1


def test_concurrent_redemptions_of_one_code_all_count(client, inviter):
    invitees = [register_install(client) for _ in range(10)]

    send_concurrently(
        lambda index: redeem_code(client, invitees[index], inviter.referral_code), request_count=10
    )

    assert get_completed_count(client, inviter) == 10


@pytest.fixture
def expired_invitee(client, session, clock, inviter, invitee):
    redeem_code(client, invitee, inviter.referral_code)
    clock.advance(timedelta(days=181))
    get_completed_count(client, inviter)
    delete_expired_rows(session=session, now=clock.get_now())
    session.commit()


@pytest.mark.usefixtures("expired_invitee")
def test_count_does_not_fall_when_an_invitee_expires(client, inviter):
    assert get_completed_count(client, inviter) == 1


@pytest.mark.usefixtures("expired_invitee")
def test_referral_row_expires_with_its_invitee(session):
    assert session.exec(select(Referral)).all() == []
