from http import HTTPStatus
from pathlib import Path

from fastapi import APIRouter, BackgroundTasks, Request
from fastapi.responses import HTMLResponse

from roomwright.accounts.password_reset import service
from roomwright.accounts.password_reset.schemas import (
    PasswordResetConfirmation,
    PasswordResetRequest,
)
from roomwright.accounts.schemas import SessionResponse
from roomwright.accounts.sessions import start_session
from roomwright.dependencies import AppServices, AppSettings, DatabaseSession
from roomwright.pages import create_page_html, fill_template
from roomwright.rate_limits import AppRateLimiter, ClientAddress

PAGE_FILE = Path(__file__).with_name("open_app.html")

router = APIRouter()


@router.post("/auth/password-reset", status_code=HTTPStatus.NO_CONTENT)
def request_password_reset(
    body: PasswordResetRequest,
    request: Request,
    background_tasks: BackgroundTasks,
    settings: AppSettings,
    services: AppServices,
    limiter: AppRateLimiter,
    address: ClientAddress,
) -> None:
    """Mail a reset link.

    The account is looked up after the response is sent, so neither the response nor its duration
    depends on whether the account exists.
    """
    limiter.count_attempt("password reset", address, settings.password_reset_limit_per_address)
    limiter.count_attempt("password reset", body.email, settings.password_reset_limit_per_account)
    background_tasks.add_task(
        service.send_reset_link, request.app.state.engine, settings, services.mailer, body.email
    )


@router.post("/auth/password-reset/confirm")
def confirm_password_reset(
    body: PasswordResetConfirmation,
    session: DatabaseSession,
    settings: AppSettings,
    limiter: AppRateLimiter,
    address: ClientAddress,
) -> SessionResponse:
    """Set the password, end every session of the account and start a new one."""
    limiter.count_attempt("sign-in", address, settings.sign_in_limit_per_address)
    user = service.reset_password(session, body.token, body.new_password)
    limiter.clear_attempts("sign-in", user.email, settings.sign_in_limit_per_account)
    return start_session(session, settings, user)


@router.get(service.PAGE_PATH, include_in_schema=False)
def get_reset_page() -> HTMLResponse:
    """Serve the page that opens the app: mail clients do not follow `roomwright://` links."""
    return HTMLResponse(create_page_html("Reset your password", fill_template(PAGE_FILE)))
