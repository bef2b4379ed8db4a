from datetime import timedelta

import pytest
from sqlmodel import func, select

from lobbylark.accounts.jobs import INACTIVE_ACCOUNT_LIFETIME, delete_expired_rows
from lobbylark.accounts.models import Account, SignIn, SignInChallenge
from lobbylark.accounts.service import SIGN_IN_LIFETIME
from lobbylark.backups.models import Backup
from tests.accounts.support import (
    EMAIL,
    build_authorization,
    download_backup,
    get_error,
    sign_in_directly,
    upload_backup,
)


def delete_account(client, sign_in):
    return client.delete("/account", headers=build_authorization(sign_in.access_token))


def count_rows(session, model):
    return session.exec(select(func.count()).select_from(model)).one()


def test_deletion_removes_the_account_and_its_backup(client, context, session):
    sign_in = sign_in_directly(context)
    upload_backup(client, sign_in)

    delete_account(client, sign_in)

    assert (count_rows(session, Account), count_rows(session, Backup)) == (0, 0)


def test_deletion_tells_another_phone_why_it_is_signed_out(client, context):
    other_phone = sign_in_directly(context)

    delete_account(client, sign_in_directly(context))

    refresh = client.post("/auth/refresh", json={"refreshToken": other_phone.refresh_token})
    assert get_error(refresh) == (401, "account_deleted")
    assert get_error(upload_backup(client, other_phone)) == (401, "account_deleted")


def test_deletion_keeps_the_backup_of_another_account(client, context):
    alex = sign_in_directly(context, "alex@example.com")
    upload_backup(client, alex)

    delete_account(client, sign_in_directly(context))

    assert download_backup(client, alex).status_code == 200


def test_old_token_does_not_reach_a_new_account_with_the_same_address(client, context):
    old_sign_in = sign_in_directly(context)
    delete_account(client, old_sign_in)

    upload_backup(client, sign_in_directly(context))

    assert get_error(download_backup(client, old_sign_in)) == (401, "account_deleted")


@pytest.mark.parametrize(
    ("model", "lifetime"),
    [
        (SignInChallenge, timedelta(hours=1)),
        (SignIn, SIGN_IN_LIFETIME),
        (Account, INACTIVE_ACCOUNT_LIFETIME),
    ],
)
def test_row_is_deleted_when_its_lifetime_ends(context, session, request_code, model, lifetime):
    request_code(EMAIL)
    sign_in_directly(context)
    expiry_time = context.clock.get_now() + lifetime

    delete_expired_rows(session=session, now=expiry_time - timedelta(seconds=1))
    row_count_before_expiry = count_rows(session, model)
    delete_expired_rows(session=session, now=expiry_time)

    assert (row_count_before_expiry, count_rows(session, model)) == (1, 0)


def test_refresh_counts_as_account_activity(client, clock, context, session):
    sign_in = sign_in_directly(context)
    expiry_time = clock.get_now() + INACTIVE_ACCOUNT_LIFETIME
    clock.advance(timedelta(days=1))
    client.post("/auth/refresh", json={"refreshToken": sign_in.refresh_token})

    delete_expired_rows(session=session, now=expiry_time)

    assert count_rows(session, Account) == 1
