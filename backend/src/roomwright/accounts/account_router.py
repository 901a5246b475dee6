"""The caller's own account."""

from http import HTTPStatus

from fastapi import APIRouter

from roomwright.accounts import service, sessions
from roomwright.accounts.dependencies import CurrentSessionId, CurrentUser
from roomwright.accounts.passwords import verify_password
from roomwright.accounts.schemas import AccountUpdate, PasswordChangeRequest, User
from roomwright.dependencies import AppSettings, DatabaseSession
from roomwright.errors import ApiError, ErrorCode
from roomwright.rate_limits import AppRateLimiter

router = APIRouter(prefix="/account")


@router.get("")
def get_account(user: CurrentUser) -> User:
    return User.model_validate(user)


@router.patch("")
def update_account(body: AccountUpdate, user: CurrentUser) -> User:
    user.sqlmodel_update(body.model_dump(exclude_none=True, by_alias=False))
    return User.model_validate(user)


@router.delete("", status_code=HTTPStatus.NO_CONTENT)
def delete_account(user: CurrentUser, session: DatabaseSession) -> None:
    service.delete_user(session, user)


@router.post("/password", status_code=HTTPStatus.NO_CONTENT)
def change_password(
    body: PasswordChangeRequest,
    user: CurrentUser,
    session_id: CurrentSessionId,
    session: DatabaseSession,
    settings: AppSettings,
    limiter: AppRateLimiter,
) -> None:
    """Replace the password and end every other session of the account."""
    limiter.count_attempt("password change", str(user.id), settings.sign_in_limit_per_account)
    # With the lock, a concurrent reset cannot be overwritten by a holder of the old password.
    session.refresh(user, with_for_update={"key_share": True})
    if not verify_password(body.current_password, user.password_hash):
        raise ApiError(ErrorCode.WRONG_PASSWORD, "currentPassword is incorrect.")
    service.set_password(session, user, body.new_password)
    sessions.revoke_user_sessions(session, user, except_id=session_id)
