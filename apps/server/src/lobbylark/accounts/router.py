from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from http import HTTPStatus

from fastapi import APIRouter, FastAPI
from fastapi.concurrency import run_in_threadpool

from lobbylark.accounts import codes, service
from lobbylark.accounts.dependencies import CurrentAccountId
from lobbylark.accounts.keys import verify_account_secret
from lobbylark.accounts.schemas import (
    RefreshTokenBody,
    SignInCodeCreate,
    SignInCodeReceipt,
    SignInCreate,
    SignInPublic,
    TokenPair,
)
from lobbylark.context import Context
from lobbylark.dependencies import (
    AppContext,
    CurrentTime,
    DatabaseSession,
    limit_client_rate,
    limit_concurrency,
)

# Sending and verifying a code each occupy a worker thread and 19 MiB of memory.
MAX_CONCURRENT_CODE_REQUESTS = 4


@asynccontextmanager
async def verify_secret_at_startup(app: FastAPI) -> AsyncIterator[None]:
    context: Context = app.state.context
    await run_in_threadpool(verify_account_secret, engine=context.engine, settings=context.settings)
    yield


router = APIRouter(
    tags=["accounts"],
    lifespan=verify_secret_at_startup,
    dependencies=[limit_client_rate(scope="accounts", rate="600/minute")],
)


@router.post(
    "/auth/codes",
    status_code=HTTPStatus.ACCEPTED,
    dependencies=[
        limit_client_rate(scope="sign_in_codes", rate="200/hour"),
        limit_concurrency(MAX_CONCURRENT_CODE_REQUESTS),
    ],
)
def send_sign_in_code(
    body: SignInCodeCreate, session: DatabaseSession, context: AppContext, now: CurrentTime
) -> SignInCodeReceipt:
    codes.send_code(session=session, settings=context.settings, email=body.email, now=now)
    return SignInCodeReceipt(resend_after_seconds=codes.RESEND_INTERVAL_SECONDS)


@router.post(
    "/auth/tokens",
    dependencies=[
        limit_client_rate(scope="sign_in_attempts", rate="600/hour"),
        limit_concurrency(MAX_CONCURRENT_CODE_REQUESTS),
    ],
)
def create_sign_in(
    body: SignInCreate, session: DatabaseSession, context: AppContext, now: CurrentTime
) -> SignInPublic:
    codes.consume_code(
        session=session, settings=context.settings, email=body.email, code=body.code, now=now
    )
    return service.create_sign_in(
        session=session, settings=context.settings, email=body.email, now=now
    )


@router.post("/auth/refresh")
def refresh_tokens(
    body: RefreshTokenBody, session: DatabaseSession, context: AppContext, now: CurrentTime
) -> TokenPair:
    return service.rotate_tokens(
        session=session, settings=context.settings, refresh_token=body.refresh_token, now=now
    )


@router.post("/auth/revoke", status_code=HTTPStatus.NO_CONTENT)
def revoke_sign_in(body: RefreshTokenBody, session: DatabaseSession) -> None:
    service.revoke_sign_in(session=session, refresh_token=body.refresh_token)


@router.delete("/account", status_code=HTTPStatus.NO_CONTENT)
def delete_account(account_id: CurrentAccountId, session: DatabaseSession) -> None:
    service.delete_account(session=session, account_id=account_id)
