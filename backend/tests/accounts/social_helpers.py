from secrets import token_urlsafe
from urllib.parse import parse_qsl

from authlib.oauth2.rfc7636 import create_s256_code_challenge

from roomwright.accounts.social.providers import SocialProviderName

GOOGLE = SocialProviderName.GOOGLE
APPLE = SocialProviderName.APPLE


def create_grant(provider, name=GOOGLE, /, **claims):
    code_verifier = token_urlsafe()
    return {
        "provider": name,
        "idToken": provider.issue_id_token(
            name, create_s256_code_challenge(code_verifier), **claims
        ),
        "codeVerifier": code_verifier,
    }


def exchange_grant(client, grant):
    return client.post("/auth/social", json={"displayName": None, "units": "imperial"} | grant)


def post_callback(client, **form):
    response = client.post("/auth/social/callback", data=form, follow_redirects=False)
    address, _, query = response.headers["Location"].partition("?")
    assert address == "roomwright://social-sign-in"
    return dict(parse_qsl(query))
