from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from tests.accounts.support import EMAIL, get_error, sign_in_directly

MINUTE = timedelta(minutes=1)


def post_email(client, email=EMAIL):
    return client.post("/auth/codes", json={"email": email})


def test_code_is_emailed_to_the_address(client, mailbox):
    post_email(client)

    [message] = mailbox.messages
    assert message["To"] == EMAIL
    assert f"Your Lobbylark code is {mailbox.last_code}" in message.get_payload()


def test_codes_differ_between_requests(request_code):
    codes = {request_code(f"player{index}@example.com") for index in range(3)}

    assert len(codes) > 1


def test_known_and_unknown_addresses_get_the_same_response(client, context):
    sign_in_directly(context, "known@example.com")

    known = post_email(client, "known@example.com")
    unknown = post_email(client, "unknown@example.com")

    assert (known.status_code, known.json()) == (unknown.status_code, unknown.json())


@pytest.mark.parametrize(
    "email",
    [
        "",
        "sam",
        "sam@example",
        "a@example.com,b@example.com",
        "sam@example.com\r\nBcc: b@c.com",
        "=?utf-8?q?=0A?=@example.com",
        "=?utf-8?q?alex?=@example.com",
    ],
)
def test_malformed_address_is_refused(client, mailbox, email):
    assert get_error(post_email(client, email)) == (422, "invalid_request")
    assert mailbox.messages == []


def test_second_send_within_a_minute_is_refused(client, clock):
    post_email(client)
    clock.advance(timedelta(seconds=59))

    response = post_email(client)

    assert get_error(response) == (429, "code_sent_recently")
    assert response.headers["Retry-After"] == "1"


def test_concurrent_requests_send_one_email(client, mailbox):
    with ThreadPoolExecutor(10) as executor:
        list(executor.map(lambda _: post_email(client), range(10)))

    assert len(mailbox.messages) == 1


def test_sixth_send_within_an_hour_is_refused(client, clock, request_code):
    for _ in range(5):
        request_code(EMAIL)
        clock.advance(MINUTE)

    assert get_error(post_email(client)) == (429, "too_many_codes")


def test_send_limit_ends_an_hour_after_the_oldest_send(client, clock, request_code):
    for _ in range(5):
        request_code(EMAIL)
        clock.advance(MINUTE)
    clock.advance(55 * MINUTE)

    assert post_email(client).status_code == 202


def test_client_is_limited_across_addresses(client):
    for _ in range(200):
        post_email(client, "not an address")

    assert get_error(post_email(client)) == (429, "rate_limited")


def test_smtp_failure_is_a_named_error(client, mailbox):
    mailbox.is_refusing = True

    assert get_error(post_email(client)) == (503, "mail_delivery_failed")


def test_smtp_failure_can_be_retried_at_once(client, mailbox):
    mailbox.is_refusing = True
    post_email(client)
    mailbox.is_refusing = False

    assert post_email(client).status_code == 202


def test_smtp_failure_keeps_the_previous_code(client, clock, mailbox, request_code):
    code = request_code(EMAIL)
    clock.advance(MINUTE)
    mailbox.is_refusing = True
    post_email(client)

    assert client.post("/auth/tokens", json={"email": EMAIL, "code": code}).status_code == 200


@pytest.mark.parametrize(
    "smtp_overrides", [{"smtp_security": "starttls"}, {"smtp_security": "tls"}]
)
def test_required_encryption_never_falls_back_to_plain_text(client, mailbox):
    assert get_error(post_email(client)) == (503, "mail_delivery_failed")
    assert mailbox.messages == []


@pytest.mark.parametrize("smtp_overrides", [{"smtp_host": None}])
def test_sign_in_is_unavailable_without_an_smtp_host(client):
    assert get_error(post_email(client)) == (503, "mail_not_configured")
