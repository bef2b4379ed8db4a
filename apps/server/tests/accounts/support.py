"""Helpers for tests that need a signed-in account."""

from sqlmodel import Session

from lobbylark.accounts.service import create_sign_in

EMAIL = "sam@example.com"


def sign_in_directly(context, email=EMAIL):
    """Sign in without the email exchange."""
    with Session(context.engine) as session, session.begin():
        return create_sign_in(
            session=session, settings=context.settings, email=email, now=context.clock.get_now()
        )


def build_authorization(token):
    return {"Authorization": f"Bearer {token}"}


def upload_backup(client, sign_in, *, ciphertext="AAEC", revision=0):
    return client.put(
        "/backup",
        files={"ciphertext": (None, ciphertext)},
        headers=build_authorization(sign_in.access_token) | {"If-Match": f'"{revision}"'},
    )


def download_backup(client, sign_in):
    return client.get("/backup", headers=build_authorization(sign_in.access_token))


def get_error(response):
    return response.status_code, response.json()["code"]
