"""A stand-in for Apple's token and revocation endpoints, written from their documentation."""

from secrets import token_urlsafe
from urllib.parse import parse_qsl

import httpx2
import jwt
from joserfc.jwk import ECKey

from dev.social_provider import CLIENT_ID, LocalSocialProvider
from roomwright.accounts.social.apple_tokens import APPLE_ORIGIN, AppleTokenClient
from roomwright.accounts.social.providers import SocialProviderName

TEAM_ID = "LOCALTEAM1"
KEY_ID = "LOCALKEY01"


class LocalAppleTokenServer:
    def __init__(self, provider: LocalSocialProvider, redirect_uri: str) -> None:
        self.is_reachable = True
        self.subject_by_refresh_token: dict[str, str] = {}
        self._subject_by_code: dict[str, str] = {}
        self._provider = provider
        self._redirect_uri = redirect_uri
        self._key = ECKey.generate_key("P-256")

    def create_client(self, team_id: str = TEAM_ID) -> AppleTokenClient:
        transport = httpx2.MockTransport(self._handle_request)
        return AppleTokenClient(
            httpx2.Client(base_url=APPLE_ORIGIN, transport=transport),
            client_id=CLIENT_ID,
            team_id=team_id,
            key_id=KEY_ID,
            private_key=self._key.as_pem(private=True).decode(),
        )

    def issue_code(self, subject: str) -> str:
        code = token_urlsafe()
        self._subject_by_code[code] = subject
        return code

    def _handle_request(self, request: httpx2.Request) -> httpx2.Response:
        if not self.is_reachable:
            raise httpx2.ConnectError("is_reachable is False.")
        form = dict(parse_qsl(request.content.decode()))
        if form["client_id"] != CLIENT_ID or not self._is_valid_secret(form["client_secret"]):
            return httpx2.Response(400, json={"error": "invalid_client"})
        if (request.url.path, form.get("grant_type")) == ("/auth/token", "authorization_code"):
            return self._exchange_code(form)
        if (request.url.path, form.get("token_type_hint")) == ("/auth/revoke", "refresh_token"):
            self.subject_by_refresh_token.pop(form["token"], None)
            return httpx2.Response(200)
        return httpx2.Response(400, json={"error": "invalid_request"})

    def _is_valid_secret(self, secret: str) -> bool:
        try:
            token = jwt.decode_complete(
                secret,
                jwt.PyJWK(self._key.as_dict(private=False)),
                ["ES256"],
                options={"require": ["iat", "exp"]},
                audience=APPLE_ORIGIN,
                issuer=TEAM_ID,
            )
        except jwt.InvalidTokenError:
            return False
        return (token["header"]["kid"], token["payload"]["sub"]) == (KEY_ID, CLIENT_ID)

    def _exchange_code(self, form: dict[str, str]) -> httpx2.Response:
        subject = self._subject_by_code.pop(form["code"], None)
        if subject is None or form["redirect_uri"] != self._redirect_uri:
            return httpx2.Response(400, json={"error": "invalid_grant"})
        refresh_token = token_urlsafe()
        self.subject_by_refresh_token[refresh_token] = subject
        id_token = self._provider.issue_id_token(SocialProviderName.APPLE, "", sub=subject)
        return httpx2.Response(200, json={"id_token": id_token, "refresh_token": refresh_token})
