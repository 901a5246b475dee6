"""A local OpenID Connect provider with its own keys, standing in for Google and Apple."""

import time
from html import escape
from secrets import token_urlsafe
from typing import Any
from uuid import uuid4

import jwt
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from joserfc.jwk import KeySet, RSAKey

from roomwright.accounts.social.providers import SocialProvider, SocialProviderName

CLIENT_ID = "roomwright-local"
ROUTE_PREFIX = "/dev/social"
TOKEN_LIFETIME_SECONDS = 600

CONSENT_PAGE = """\
<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Local sign-in provider</title>
<h1>Local stand-in for {name}</h1>
<form method="post" action="{redirect_uri}">
  <input type="hidden" name="state" value="{state}">
  <button name="id_token" value="{id_token}">Continue as {email}</button>
  <button name="error" value="access_denied">Cancel</button>
</form>
"""


class LocalKeyClient(jwt.PyJWKClient):
    """Serves a key set from memory."""

    def __init__(self, key_set: KeySet) -> None:
        super().__init__("http://localhost/unused", cache_jwk_set=False)
        self._key_set = key_set

    def fetch_data(self) -> Any:
        return self._key_set.as_dict(private=False)


def get_issuer(name: SocialProviderName) -> str:
    return f"https://{name}.example.com"


def get_test_email(name: SocialProviderName) -> str:
    return f"{name}@example.com"


class LocalSocialProvider:
    def __init__(self) -> None:
        self._key = RSAKey.generate_key(2048, {"kid": uuid4().hex, "use": "sig", "alg": "RS256"})

    def create_providers(self) -> dict[SocialProviderName, SocialProvider]:
        """Return the value for `Services.social_providers`."""
        return {
            name: SocialProvider(
                client_id=CLIENT_ID,
                authorization_url=f"{ROUTE_PREFIX}/{name}/authorize",
                scope="openid email profile",
                issuers=(get_issuer(name),),
                key_client=LocalKeyClient(KeySet([self._key])),
            )
            for name in SocialProviderName
        }

    def issue_id_token(self, provider: SocialProviderName, nonce: str, /, **overrides: Any) -> str:
        """Sign a token for the provider's test user. An override of None omits that claim."""
        now = int(time.time())
        claims = {
            "iss": get_issuer(provider),
            "aud": CLIENT_ID,
            "sub": f"{provider}-test-user",
            "iat": now,
            "exp": now + TOKEN_LIFETIME_SECONDS,
            "nonce": nonce,
            "email": get_test_email(provider),
            "email_verified": True,
            "name": f"{provider.title()} Tester",
        } | overrides
        return jwt.encode(
            {claim: value for claim, value in claims.items() if value is not None},
            jwt.PyJWK(self._key.as_dict(private=True)),
            "RS256",
            headers={"kid": self._key.kid},
        )

    def create_router(self) -> APIRouter:
        router = APIRouter(prefix=ROUTE_PREFIX, include_in_schema=False)

        @router.get("/{name}/authorize")
        def get_consent_page(
            name: SocialProviderName, redirect_uri: str, state: str, nonce: str
        ) -> HTMLResponse:
            return HTMLResponse(
                CONSENT_PAGE.format(
                    name=name.title(),
                    email=get_test_email(name),
                    redirect_uri=escape(redirect_uri),
                    state=escape(state),
                    id_token=self.issue_id_token(name, nonce),
                )
            )

        @router.post("/{name}/grant")
        def create_grant(name: SocialProviderName) -> dict[str, str | None]:
            """Skip the redirects, for the browser preview, which cannot open the app's scheme."""
            code_verifier = token_urlsafe()
            id_token = self.issue_id_token(name, create_s256_code_challenge(code_verifier))
            return {"idToken": id_token, "codeVerifier": code_verifier, "displayName": None}

        return router
