from sqlmodel import Session, select

from roomwright.accounts.models import SocialIdentity, User
from roomwright.accounts.service import create_user
from roomwright.accounts.social.schemas import IdentityClaims, SocialSignInRequest
from roomwright.errors import ApiError, ErrorCode
from roomwright.limits import MAX_DISPLAY_NAME_LENGTH

# Collaborators see the name, so it is not derived from the e-mail address.
DEFAULT_DISPLAY_NAME = "Roomwright user"


def find_or_create_user(
    session: Session, request: SocialSignInRequest, claims: IdentityClaims
) -> User:
    """Return the user of the provider's subject.

    An address that already has an account raises `EMAIL_TAKEN` and is never linked: registration
    does not prove ownership of an address, so the two may be different people.
    """
    user = session.exec(
        select(User)
        .join(SocialIdentity)
        .where(SocialIdentity.provider == request.provider, SocialIdentity.subject == claims.sub)
    ).first()
    if user is not None:
        return user
    if claims.email is None or not claims.email_verified:
        raise ApiError(ErrorCode.INVALID_SOCIAL_TOKEN, "idToken has no verified email.")
    name = (claims.name or request.display_name or "").strip() or DEFAULT_DISPLAY_NAME
    user = create_user(
        session,
        email=claims.email,
        password=None,
        display_name=name[:MAX_DISPLAY_NAME_LENGTH],
        units=request.units,
    )
    session.add(SocialIdentity(provider=request.provider, subject=claims.sub, user_id=user.id))
    return user
