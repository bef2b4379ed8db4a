from base64 import b64encode
from concurrent.futures import ThreadPoolExecutor

import pytest

from lobbylark.backups.schemas import MAX_BACKUP_REQUEST_BYTES
from tests.accounts.support import (
    build_authorization,
    download_backup,
    get_error,
    sign_in_directly,
    upload_backup,
)


@pytest.fixture
def sam(context):
    return sign_in_directly(context)


@pytest.fixture
def alex(context):
    return sign_in_directly(context, "alex@example.com")


def test_new_account_has_no_backup(client, sam):
    assert get_error(download_backup(client, sam)) == (404, "backup_not_found")


def test_upload_is_returned_unchanged(client, sam):
    ciphertext = b64encode(bytes(range(256))).decode()
    upload_backup(client, sam, ciphertext=ciphertext)

    assert download_backup(client, sam).json() == {
        "ciphertext": ciphertext,
        "revision": 1,
        "updatedAt": "2027-01-10T12:00:00Z",
    }


def test_each_upload_increments_the_revision(client, sam):
    upload_backup(client, sam)

    response = upload_backup(client, sam, revision=1)

    assert (response.json()["revision"], response.headers["ETag"]) == (2, '"2"')


@pytest.mark.parametrize("revision", [0, 2])
def test_upload_with_another_revision_changes_nothing(client, sam, revision):
    upload_backup(client, sam, ciphertext="AAAA")

    response = upload_backup(client, sam, ciphertext="BBBB", revision=revision)

    assert get_error(response) == (412, "backup_conflict")
    assert download_backup(client, sam).json()["ciphertext"] == "AAAA"


def test_concurrent_uploads_of_one_revision_succeed_once(client, sam):
    with ThreadPoolExecutor(8) as executor:
        statuses = executor.map(lambda _: upload_backup(client, sam).status_code, range(8))

    assert sorted(statuses) == [200] + [412] * 7


def test_account_cannot_read_the_backup_of_another(client, sam, alex):
    upload_backup(client, sam)

    assert download_backup(client, alex).status_code == 404


def test_account_cannot_overwrite_the_backup_of_another(client, sam, alex):
    upload_backup(client, sam, ciphertext="AAAA")

    upload_backup(client, alex, ciphertext="BBBB", revision=0)
    upload_backup(client, alex, ciphertext="BBBB", revision=1)

    assert download_backup(client, sam).json()["ciphertext"] == "AAAA"


@pytest.mark.parametrize("ciphertext", ["", "A", "!!!!", "é", "AA\0A", b"A\xed\xa0\x80"])
def test_empty_or_malformed_ciphertext_is_refused(client, sam, ciphertext):
    assert get_error(upload_backup(client, sam, ciphertext=ciphertext)) == (422, "invalid_request")


def test_url_encoded_form_is_refused(client, sam):
    headers = build_authorization(sam.access_token) | {"If-Match": '"0"'}

    response = client.put("/backup", data={"ciphertext": "AAAA"}, headers=headers)

    assert get_error(response) == (422, "invalid_request")


def test_malformed_if_match_is_refused(client, sam):
    assert get_error(upload_backup(client, sam, revision="*")) == (422, "invalid_request")


def test_body_just_under_the_limit_is_accepted(client, sam):
    ciphertext = "A" * (MAX_BACKUP_REQUEST_BYTES - 1024)

    assert upload_backup(client, sam, ciphertext=ciphertext).status_code == 200


def test_body_over_the_limit_is_refused(client, sam):
    response = upload_backup(client, sam, ciphertext="A" * MAX_BACKUP_REQUEST_BYTES)

    assert get_error(response) == (413, "payload_too_large")
