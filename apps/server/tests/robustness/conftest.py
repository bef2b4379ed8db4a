import uuid
from contextlib import ExitStack

import pytest
import schemathesis

from dev.main import start_smtp_sink
from dev.smtp_sink import SmtpSink
from lobbylark.accounts.codes import send_code
from lobbylark.backups.service import save_backup
from lobbylark.installs.service import register_install
from lobbylark.refresh.cycle import run_refresh_cycle
from lobbylark.settings import SERVER_DIRECTORY
from tests.accounts.support import EMAIL, build_authorization, sign_in_directly
from tests.refresh.support import add_roblox_records


@pytest.fixture
def smtp_sink():
    return SmtpSink()


@pytest.fixture
def setting_overrides(smtp_sink):
    with ExitStack() as stack:
        yield start_smtp_sink(stack, smtp_sink)


@pytest.fixture
def operations(app):
    """The operations of openapi.json, called in process. /events never ends, so it is left out."""
    schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")
    schema.app = app
    return [result.ok() for result in schema.exclude(path="/events").get_all_operations()]


@pytest.fixture
def valid_arguments(context, roblox, session, smtp_sink):
    """Store data, and map each operation that takes input to `Case` arguments that succeed."""
    now = context.clock.get_now()
    universe_id = str(add_roblox_records(roblox, context.clock)[0].universe_id)
    item_id = str(next(iter(roblox.dataset.items.values())).id)
    unlisted_game = roblox.add_game(chart_ids=[])
    run_refresh_cycle(context)

    sign_in = sign_in_directly(context)
    account_headers = build_authorization(sign_in.access_token)
    deleted_sign_in = sign_in_directly(context, "deleted@example.com")
    revoked_sign_in = sign_in_directly(context)
    send_code(session=session, settings=context.settings, email=EMAIL, now=now)
    save_backup(
        session=session, account_id=sign_in.user_id, ciphertext=b"x", expected_revision=0, now=now
    )
    inviter = register_install(session=session, now=now)
    install_headers = build_authorization(register_install(session=session, now=now).install_token)
    session.commit()

    picks_body = {
        "scores": {"grinding": 100, "trading": 0, "social": 0, "creative": 0},
        "universeIds": [universe_id],
        "localDate": str(now.date()),
        "idempotencyKey": str(uuid.uuid4()),
    }
    return {
        "GET /games/{universeId}": {"path_parameters": {"universeId": universe_id}},
        "POST /games/track": {
            "headers": install_headers,
            "body": {"placeId": str(unlisted_game.place_id)},
        },
        "GET /metrics/{key}": {"path_parameters": {"key": "active_player_count"}},
        "GET /catalog": {"query": {"kind": "limited"}},
        "GET /catalog/prices": {"query": {"ids": item_id}},
        "GET /catalog/{itemId}": {"path_parameters": {"itemId": item_id}},
        "GET /images/games/{universeId}": {"path_parameters": {"universeId": universe_id}},
        "GET /images/items/{itemId}": {"path_parameters": {"itemId": item_id}},
        "GET /ads": {"query": {"genre": "RPG"}},
        "GET /referrals": {"headers": install_headers},
        "POST /referrals/redeem": {
            "headers": install_headers,
            "body": {"code": inviter.referral_code},
        },
        "POST /offers/{offer_id}/confirm": {
            "headers": install_headers,
            "path_parameters": {"offer_id": "stat_check"},
            "body": {"localDate": str(now.date())},
        },
        "POST /coach/picks": {"headers": install_headers, "body": picks_body},
        "POST /auth/codes": {"body": {"email": "alex@example.com"}},
        "POST /auth/tokens": {"body": {"email": EMAIL, "code": smtp_sink.last_code}},
        "POST /auth/refresh": {"body": {"refreshToken": sign_in.refresh_token}},
        "POST /auth/revoke": {"body": {"refreshToken": revoked_sign_in.refresh_token}},
        "DELETE /account": {"headers": build_authorization(deleted_sign_in.access_token)},
        "GET /backup": {"headers": account_headers},
        "PUT /backup": {
            "headers": account_headers | {"If-Match": '"1"'},
            "body": {"ciphertext": "AAEC"},
        },
    }
