import logging
from base64 import b64decode
from dataclasses import replace

import pytest
from fastapi.testclient import TestClient
from pydantic import SecretStr

from lobbylark.accounts.keys import AccountSecretChangedError
from lobbylark.app import create_app
from lobbylark.database import TableModel
from tests.accounts.support import EMAIL, sign_in_directly


def read_stored_values(engine):
    """Return every value in the database as bytes."""
    with engine.connect() as connection:
        return [
            value if isinstance(value, bytes) else str(value).encode()
            for table in TableModel.metadata.sorted_tables
            for row in connection.execute(table.select())
            for value in row
        ]


def start_server(context, **setting_updates):
    settings = context.settings.model_copy(update=setting_updates)
    with TestClient(create_app(replace(context, settings=settings))) as client:
        return client.get("/ads")


def test_database_holds_no_address_token_or_key(client, engine, request_code):
    body = {"email": EMAIL, "code": request_code(EMAIL)}
    sign_in = client.post("/auth/tokens", json=body).raise_for_status().json()

    dump = b"\n".join(read_stored_values(engine))

    assert EMAIL.encode() not in dump
    assert sign_in["refreshToken"].encode() not in dump
    assert b64decode(sign_in["backupKey"]) not in dump


def test_pending_code_is_stored_only_as_a_hash(engine, request_code):
    code = request_code(EMAIL)

    stored_values = read_stored_values(engine)

    assert code.encode() not in stored_values
    assert any(value.startswith(b"$argon2id$") for value in stored_values)


def test_smtp_failure_is_logged_without_the_address(client, mailbox, caplog):
    caplog.set_level(logging.DEBUG, logger="lobbylark")
    mailbox.is_refusing = True

    client.post("/auth/codes", json={"email": EMAIL})

    assert "SMTP delivery failed" in caplog.text
    assert EMAIL not in caplog.text


def test_accounts_have_different_backup_keys(context):
    alex = sign_in_directly(context, "alex@example.com")

    assert sign_in_directly(context).backup_key != alex.backup_key


def test_server_refuses_to_start_with_a_changed_account_secret(context):
    start_server(context)

    with pytest.raises(AccountSecretChangedError):
        start_server(context, account_secret=SecretStr("b" * 32))


def test_server_starts_with_a_rotated_token_secret(context):
    start_server(context)

    assert start_server(context, token_secret=SecretStr("u" * 32)).status_code == 200


def test_production_server_has_no_route_that_reveals_a_code(client, request_code):
    request_code(EMAIL)

    assert client.get("/dev/sign-in-code", params={"email": EMAIL}).status_code == 404
