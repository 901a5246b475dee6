"""Registration, sign-in and the session's tokens."""

from http import HTTPStatus

from fastapi import APIRouter

from roomwright.accounts import service, sessions
from roomwright.accounts.schemas import (
    LoginRequest,
    RefreshTokenRequest,
    RegisterRequest,
    SessionResponse,
    TokenPair,
)
from roomwright.accounts.tokens import decode_refresh_token
from roomwright.dependencies import AppSettings, DatabaseSession
from roomwright.rate_limits import AppRateLimiter, ClientAddress

router = APIRouter(prefix="/auth")


@router.post("/register", status_code=HTTPStatus.CREATED)
def register_user(
    body: RegisterRequest,
    session: DatabaseSession,
    settings: AppSettings,
    limiter: AppRateLimiter,
    address: ClientAddress,
) -> SessionResponse:
    limiter.count_attempt("registration", address, settings.registration_limit_per_address)
    user = service.create_user(
        session,
        email=body.email,
        password=body.password,
        display_name=body.display_name,
        units=body.units,
    )
    return sessions.start_session(session, settings, user)


@router.post("/login")
def log_in(
    body: LoginRequest,
    session: DatabaseSession,
    settings: AppSettings,
    limiter: AppRateLimiter,
    address: ClientAddress,
) -> SessionResponse:
    limiter.count_attempt("sign-in", address, settings.sign_in_limit_per_address)
    # Counted before the check, so that concurrent guesses cannot exceed the limit.
    limiter.count_attempt("sign-in", body.email, settings.sign_in_limit_per_account)
    user = service.authenticate_user(session, body.email, body.password)
    limiter.clear_attempts("sign-in", body.email, settings.sign_in_limit_per_account)
    return sessions.start_session(session, settings, user)


@router.post("/refresh")
def refresh_tokens(
    body: RefreshTokenRequest, session: DatabaseSession, settings: AppSettings
) -> TokenPair:
    return sessions.refresh_session(session, settings, body.refresh_token)


@router.post("/logout", status_code=HTTPStatus.NO_CONTENT)
def log_out(body: RefreshTokenRequest, session: DatabaseSession, settings: AppSettings) -> None:
    sessions.revoke_session(session, decode_refresh_token(settings, body.refresh_token).session_id)
