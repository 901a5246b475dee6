import secrets
from datetime import UTC, datetime, timedelta
from hashlib import sha256

from sqlalchemy import Engine
from sqlmodel import Session, col, select

from roomwright.accounts.models import PasswordResetToken, User
from roomwright.accounts.service import find_user_by_email, set_password
from roomwright.accounts.sessions import revoke_user_sessions
from roomwright.database import create_session
from roomwright.errors import ApiError, ErrorCode
from roomwright.mail.mailer import Mail, Mailer
from roomwright.settings import Settings

TOKEN_LIFETIME = timedelta(hours=1)
PAGE_PATH = "/reset-password"

MAIL_TEXT = """\
Hello,

Someone asked to reset the password of your Roomwright account. To choose a
new one, open this link on the phone that has Roomwright:

{link}

The link works once, for one hour. If it wasn't you who asked, you can ignore
this e-mail: your password stays as it is.

Roomwright
"""


def hash_token(token: str) -> str:
    return sha256(token.encode()).hexdigest()


def create_reset_token(session: Session, user: User) -> str:
    token = secrets.token_urlsafe()
    session.add(
        PasswordResetToken(
            token_hash=hash_token(token),
            user_id=user.id,
            expires_at=datetime.now(UTC) + TOKEN_LIFETIME,
        )
    )
    return token


def send_reset_link(engine: Engine, settings: Settings, mailer: Mailer, email: str) -> None:
    """Mail a reset link to `email` if it has an account."""
    with create_session(engine) as session:
        user = find_user_by_email(session, email)
        if user is None:
            return
        token = create_reset_token(session, user)
        session.commit()
    # Browsers do not send the fragment, which keeps the token out of access logs.
    link = f"{settings.get_public_url(PAGE_PATH)}#{token}"
    mailer.send_mail(
        Mail(
            recipient=user.email,
            subject="Reset your Roomwright password",
            text=MAIL_TEXT.format(link=link),
        )
    )


def reset_password(session: Session, token: str, new_password: str) -> User:
    """Spend `token`, set its user's password and end all of their sessions."""
    token_query = select(PasswordResetToken.user_id).where(
        PasswordResetToken.token_hash == hash_token(token),
        PasswordResetToken.expires_at > datetime.now(UTC),
    )
    user = session.exec(
        select(User).where(col(User.id).in_(token_query)).with_for_update(key_share=True)
    ).first()
    # A concurrent reset may have spent the token while this one waited for the user's lock.
    if user is None or session.exec(token_query).first() is None:
        raise ApiError(ErrorCode.INVALID_RESET_TOKEN, "The token is unknown, used or expired.")
    set_password(session, user, new_password)
    revoke_user_sessions(session, user)
    return user
