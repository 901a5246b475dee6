"""Creates, finds and authenticates users."""

from sqlalchemy.exc import IntegrityError
from sqlmodel import Session, col, delete, select

from roomwright.accounts.models import PasswordResetToken, Units, User
from roomwright.accounts.passwords import hash_password, verify_password
from roomwright.errors import ApiError, ErrorCode


def normalize_email(email: str) -> str:
    return email.strip().lower()


def create_user(
    session: Session, *, email: str, password: str | None, display_name: str, units: Units
) -> User:
    user = User(
        email=normalize_email(email),
        display_name=display_name,
        units=units,
        password_hash=None if password is None else hash_password(password),
    )
    try:
        with session.begin_nested():
            session.add(user)
    except IntegrityError:
        raise ApiError(ErrorCode.EMAIL_TAKEN, "An account with this email exists.") from None
    return user


def find_user_by_email(session: Session, email: str) -> User | None:
    return session.exec(select(User).where(User.email == normalize_email(email))).first()


def authenticate_user(session: Session, email: str, password: str) -> User:
    # The shared lock makes a concurrent password change wait, and so revoke this sign-in too.
    user = session.exec(
        select(User).where(User.email == normalize_email(email)).with_for_update(read=True)
    ).first()
    is_valid = verify_password(password, user.password_hash if user else None)
    if user is None or not is_valid:
        raise ApiError(ErrorCode.INVALID_CREDENTIALS, "The email or password is incorrect.")
    return user


def set_password(session: Session, user: User, password: str) -> None:
    """Replace the password of `user` and invalidate their reset links."""
    user.password_hash = hash_password(password)
    session.flush()
    session.exec(delete(PasswordResetToken).where(col(PasswordResetToken.user_id) == user.id))


def delete_user(session: Session, user: User) -> None:
    """Delete `user`. The foreign keys cascade to everything that they own."""
    session.exec(delete(User).where(col(User.id) == user.id))
