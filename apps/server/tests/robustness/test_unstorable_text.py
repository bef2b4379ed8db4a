"""PostgreSQL cannot store NUL, and UTF-8 cannot encode a lone surrogate."""

import json
from urllib.parse import quote, urlencode

import pytest

# Revoking an unknown token succeeds, and tests/backups covers the one body that is not JSON.
EXCLUDED_LABELS = {"POST /auth/revoke", "PUT /backup"}


def generate_variants(arguments, text):
    """Yield a copy of `arguments` for each of its fields, with `text` in that field."""
    for location in arguments.keys() - {"headers"}:
        for name, value in arguments[location].items():
            replacement = [text] if isinstance(value, list) else text
            yield name, arguments | {location: arguments[location] | {name: replacement}}


def send_request(client, operation, arguments):
    """Encode the request here, because httpx refuses to encode a lone surrogate."""
    path_parameters = {
        name: quote(value, errors="surrogatepass")
        for name, value in arguments.get("path_parameters", {}).items()
    }
    query = urlencode(arguments.get("query", {}), errors="surrogatepass")
    return client.request(
        operation.method,
        f"{operation.path.format(**path_parameters)}?{query}",
        content=json.dumps(arguments.get("body")),
        headers=arguments.get("headers", {}) | {"Content-Type": "application/json"},
    )


@pytest.mark.parametrize("text", ["a\0b@example.com", "a\ud800b@example.com"], ids=ascii)
def test_text_is_refused_in_every_field(client, operations, valid_arguments, subtests, text):
    for operation in operations:
        if operation.label in EXCLUDED_LABELS:
            continue
        for name, arguments in generate_variants(valid_arguments.get(operation.label, {}), text):
            with subtests.test(f"{operation.label} {name}"):
                assert send_request(client, operation, arguments).is_client_error
