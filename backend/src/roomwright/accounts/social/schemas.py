from typing import Annotated

from pydantic import BaseModel, StringConstraints

from roomwright.accounts.models import Units
from roomwright.accounts.schemas import Email, Token
from roomwright.accounts.social.providers import SocialProviderName
from roomwright.schemas import SINGLE_LINE_PATTERN, ApiModel

# The alphabet and length of a PKCE verifier or challenge (RFC 7636).
PkceValue = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9._~-]{43,128}$")]
ShortText = Annotated[str, StringConstraints(max_length=255, pattern=SINGLE_LINE_PATTERN)]


class SocialProviderList(ApiModel):
    providers: list[SocialProviderName]


class SocialSignInRequest(ApiModel):
    provider: SocialProviderName
    id_token: Token
    code_verifier: PkceValue
    # Required for Apple.
    authorization_code: Token | None = None
    # These two are used only when the sign-in creates the account.
    display_name: ShortText | None
    units: Units


class IdentityClaims(BaseModel):
    """The claims of a verified ID token. Apple sends `email_verified` as a string."""

    sub: ShortText
    nonce: str
    exp: int
    email: Email | None = None
    email_verified: bool = False
    name: ShortText | None = None


class AppleName(ApiModel):
    first_name: ShortText = ""
    last_name: ShortText = ""


class AppleUser(ApiModel):
    """The JSON in the `user` field of Apple's first callback for an account."""

    name: AppleName = AppleName()
