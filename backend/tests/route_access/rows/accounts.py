from uuid import uuid4

from tests.route_access.table import Row, allow_everyone, allow_signed_in, send_json

PKCE_VALUE = "v" * 43

# The routes under /auth take their credentials from the body. No header may stand in for them.
ROWS = [
    Row("GET", "/health", allow_everyone()),
    Row("GET", "/health/ready", allow_everyone()),
    Row("GET", "/openapi.json", allow_everyone()),
    Row("POST", "/auth/register", allow_everyone(422), options=send_json({})),
    Row("POST", "/auth/login", allow_everyone(422), options=send_json({})),
    Row("POST", "/auth/refresh", allow_everyone(401), options=send_json({"refreshToken": "x"})),
    Row("POST", "/auth/logout", allow_everyone(401), options=send_json({"refreshToken": "x"})),
    Row(
        "POST",
        "/auth/password-reset",
        allow_everyone(204),
        options=lambda scenario: {"json": {"email": f"{uuid4().hex}@example.com"}},
    ),
    Row(
        "POST",
        "/auth/password-reset/confirm",
        allow_everyone(400),
        options=send_json({"token": "x", "newPassword": "new password"}),
    ),
    Row("GET", "/reset-password", allow_everyone()),
    Row("GET", "/auth/providers", allow_everyone()),
    Row(
        "GET",
        "/auth/social/{name}/authorize",
        allow_everyone(404),
        prepare=lambda scenario: {"name": "google"},
        options=lambda scenario: {"params": {"state": "x", "code_challenge": PKCE_VALUE}},
    ),
    Row(
        "POST",
        "/auth/social/callback",
        allow_everyone(303),
        options=lambda scenario: {"data": {"state": "x"}},
    ),
    Row("POST", "/auth/social", allow_everyone(422), options=send_json({})),
    Row("GET", "/account", allow_signed_in()),
    Row("PATCH", "/account", allow_signed_in(), options=send_json({"units": "imperial"})),
    Row("DELETE", "/account", allow_signed_in(204)),
    Row("POST", "/account/password", allow_signed_in(422), options=send_json({})),
]
