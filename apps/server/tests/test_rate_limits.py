import limits
import pytest

from lobbylark.rate_limits import get_client_key


@pytest.mark.parametrize(
    ("first_host", "second_host", "is_same_client"),
    [
        ("203.0.113.7", "203.0.113.8", False),
        ("2001:db8:0:1::1", "2001:db8:0:1:ffff::2", True),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", False),
        ("::ffff:203.0.113.7", "203.0.113.7", True),
    ],
)
def test_client_is_an_ipv4_address_or_an_ipv6_network(first_host, second_host, is_same_client):
    assert (get_client_key(first_host) == get_client_key(second_host)) is is_same_client


def test_database_routes_are_limited_to_6000_a_minute(client, context):
    limit = limits.parse("6000/minute")
    for _ in range(5_999):
        context.rate_limiter.count_request(limit=limit, scope="database", client_key="testclient")

    assert [client.get("/health").status_code for _ in range(2)] == [200, 429]
